import {useTranslation} from 'react-i18next';
import {useFormatter} from '../../i18n/useFormatter';
import {useDashboardCounts} from '../../queries/dashboard';
import {useConnectionStatus} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {joinDetails} from '../../utils/text';
import {Banner, Skeleton, SkeletonBlock} from '../common';
import {getEventTitle} from './eventPresentation';
import {useOpenEventsArea} from './useOpenEventsArea';

/** The count of unacknowledged alarms with the latest one. It opens their list. */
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
  const {unacknowledgedAlarmCount, latestUnacknowledgedAlarm: alarm} =
    data.events;
  return alarm ? (
    <Banner
      tone="critical"
      icon="alarm"
      title={t('home.alarmCount', {count: unacknowledgedAlarmCount})}
      message={joinDetails(
        getEventTitle(t, alarm),
        alarm.message,
        formatTimeAndDate(alarm.time),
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
