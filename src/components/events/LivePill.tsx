import {useTranslation} from 'react-i18next';
import {useIsAnyEventListStale} from '../../queries/eventLists';
import {useIsOnline} from '../../session/connectionHooks';
import {StatusPill} from '../common';
import {ConnectionPill} from '../layout';

/** Says "Live" only while the socket is open and no event is missing. */
export function LivePill() {
  const {t} = useTranslation();
  const isStale = useIsAnyEventListStale();
  return useIsOnline() && isStale ? (
    <StatusPill label={t('events.notLive')} tone="warning" />
  ) : (
    <ConnectionPill connectedLabel={t('events.live')} />
  );
}
