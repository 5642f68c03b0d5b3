import {useTranslation} from 'react-i18next';
import {HolidayPicker} from '../../components/calendar';
import {useSites} from '../../queries/sites';
import {useHolidayCountries} from '../../queries/calendar';
import {PendingScreen} from './PendingScreen';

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
