import {useTranslation} from 'react-i18next';
import {HolidayPicker} from '../../components/calendar';
import {PendingScreen} from '../../components/editor';
import {useSites} from '../../queries/sites';
import {useHolidayCountries} from '../../queries/calendar';

export function PublicHolidaysScreen() {
  const {t} = useTranslation();
  const countries = useHolidayCountries();
  const sites = useSites();
  return countries.data && sites.data ? (
    <HolidayPicker countries={countries.data} sites={sites.data} />
  ) : (
    <PendingScreen
      title={t('calendar.holidays.add')}
      queries={[countries, sites]}
    />
  );
}
