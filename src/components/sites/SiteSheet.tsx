import {useTranslation} from 'react-i18next';
import {useSiteCounts} from '../../queries/dashboard';
import {useSelectedSite} from '../../queries/sites';
import {joinDetails} from '../../utils/text';
import {OptionSheet} from '../common';

type Props = {isVisible: boolean; onClose: () => void};

export function SiteSheet(sheetProps: Props) {
  const {t} = useTranslation();
  const {site, sites, selectSite} = useSelectedSite();
  const siteCounts = useSiteCounts().data?.sites;

  function describeSite(id: string) {
    const {events, doors} = siteCounts?.find(({siteId}) => siteId === id) ?? {};
    const alarmCount = events?.unacknowledgedAlarmCount ?? 0;
    const doorCount = doors?.attentionCount ?? 0;
    return (
      joinDetails(
        alarmCount > 0 && t('home.alarmCount', {count: alarmCount}),
        doorCount > 0 && t('home.attentionDoorCount', {count: doorCount}),
      ) || undefined
    );
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('home.siteSelector.title')}
      message={t('home.siteSelector.message')}
      options={[
        {value: null, title: t('home.siteSelector.allSites')},
        ...sites.map(({id, name}) => ({
          value: id,
          title: name,
          subtitle: describeSite(id),
        })),
      ]}
      value={site?.id ?? null}
      onChange={selectSite}
    />
  );
}
