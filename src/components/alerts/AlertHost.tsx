import {useOpenEventsArea} from '../events/useOpenEventsArea';
import {AlarmBanner} from './AlarmBanner';
import {useNewAlarms} from './useNewAlarms';
import {useOpenAlert} from './useOpenAlert';
import {usePushAlerts} from './usePushAlerts';

/** Render it after the navigator, which must be mounted before a press that launched the app is delivered. */
export function AlertHost() {
  const openAlert = useOpenAlert();
  const openEventsArea = useOpenEventsArea();
  const {alarms, clearAlarms} = useNewAlarms();
  usePushAlerts();

  const highestPriority = alarms.reduce(
    (priority, alarm) => Math.max(priority, alarm.priority),
    0,
  );
  const topAlarm = alarms.find(alarm => alarm.priority === highestPriority);
  if (!topAlarm) {
    return null;
  }
  return (
    <AlarmBanner
      alarm={topAlarm}
      alarmCount={alarms.length}
      onDismiss={clearAlarms}
      onPress={() => {
        clearAlarms();
        if (alarms.length === 1) {
          openAlert(topAlarm.id);
        } else {
          openEventsArea({isUnacknowledged: true});
        }
      }}
    />
  );
}
