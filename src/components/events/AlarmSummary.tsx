import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../i18n/useFormatter';
import {useDashboardCounts} from '../../queries/dashboard';
import {useConnectionStatus} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';
import {Banner, Skeleton, SkeletonBlock} from '../common';
import {
  getEventIcon,
  getEventTitle,
  getPriorityTone,
} from './eventPresentation';
import {useOpenEventsArea} from './useOpenEventsArea';

/** The worst unacknowledged alarm, and the count of all. It opens their list. */
export function AlarmSummary() {
  const {t} = useTranslation();
  const {formatTimeAndDate} = useFormatter();
  const openEventsArea = useOpenEventsArea();
  const {data, isPending} = useDashboardCounts();
  const isOffline = useConnectionStatus() === 'offline';

  if (!useIsPermitted('events.view')) {
    return null;
  }
  if (!data?.events) {
    return isPending ? (
      <Skeleton>
        <SkeletonBlock height={64} />
      </Skeleton>
    ) : null;
  }
  const {unacknowledgedAlarmCount, latestUnacknowledgedAlarm} = data.events;
  // An offline copy from before an upgrade has no `worstAlarm`.
  const alarm = data.events.worstAlarm ?? latestUnacknowledgedAlarm;
  return alarm ? (
    <Banner
      tone={getPriorityTone(alarm.priority)}
      icon={getEventIcon(alarm)}
      title={joinDetails(getEventTitle(t, alarm), alarm.message)}
      message={joinDetails(
        formatTimeAndDate(alarm.time),
        t('home.alarmCount', {count: unacknowledgedAlarmCount}),
      )}
      onPress={() => openEventsArea({isUnacknowledged: true})}
    />
  ) : (
    <Banner
      // Offline, the count may be outdated.
      tone={isOffline ? 'neutral' : 'secure'}
      icon="shieldCheck"
      title={t('events.noAlarms.title')}
      message={t(
        isOffline ? 'events.noAlarms.offline' : 'events.noAlarms.online',
      )}
      onPress={() => openEventsArea({types: 'alarms'})}
    />
  );
}
