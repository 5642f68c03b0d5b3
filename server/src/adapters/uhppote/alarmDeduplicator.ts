import type {EquipmentEvent} from '../../events/equipmentEvent.js';

const SAME_ALARM_WINDOW_MS = 60_000;

type AlarmOrigin = 'derived' | 'logged';

/** Some controllers log the door alarms that the adapter also derives. The first origin to report one wins. */
export function createAlarmDeduplicator() {
  const lastReportsByAlarm = new Map<
    string,
    {origin: AlarmOrigin; time: number}
  >();

  return function isFirstReport(event: EquipmentEvent, origin: AlarmOrigin) {
    if (event.type !== 'DoorForced' && event.type !== 'DoorHeldOpen') {
      return true;
    }
    const key = `${event.type} ${event.sourceId}`;
    const time = event.time.getTime();
    const lastReport = lastReportsByAlarm.get(key);
    if (
      lastReport &&
      lastReport.origin !== origin &&
      Math.abs(time - lastReport.time) < SAME_ALARM_WINDOW_MS
    ) {
      // One report accounts for one duplicate; a further alarm is a new one.
      lastReportsByAlarm.delete(key);
      return false;
    }
    lastReportsByAlarm.set(key, {origin, time});
    return true;
  };
}
