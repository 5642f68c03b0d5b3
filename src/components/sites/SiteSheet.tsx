import {useTranslation} from 'react-i18next';
import {useSiteCounts} from '../../queries/dashboard';
import {useSelectedSite} from '../../queries/sites';
import {useIsPermitted} from '../../session/sessionScope';
import {OptionSheet} from '../common';

type Props = {isVisible: boolean; onClose: () => void};

export function SiteSheet(sheetProps: Props) {
  const {t} = useTranslation();
  const {site, sites, selectSite} = useSelectedSite();
  const siteCounts = useSiteCounts().data?.sites;
  const canViewEvents = useIsPermitted('events.view');

  function describeSite(id: string) {
    const {events, doors} = siteCounts?.find(({siteId}) => siteId === id) ?? {};
    const alarmCount = events?.unacknowledgedAlarmCount ?? 0;
    const doorCount = doors?.attentionCount ?? 0;
    const lines = [
      alarmCount > 0 && t('home.alarmCount', {count: alarmCount}),
      doorCount > 0 && t('home.attentionDoorCount', {count: doorCount}),
    ];
    return lines.filter(Boolean).join('\n') || undefined;
  }

  return (
    <OptionSheet
      {...sheetProps}
      title={t('home.siteSelector.title')}
      message={canViewEvents ? t('home.siteSelector.message') : undefined}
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
