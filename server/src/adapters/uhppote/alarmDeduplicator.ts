import type {EquipmentEvent} from '../../events/equipmentEvent.js';
import type {EventType} from '../../events/eventTypes.js';

const DERIVED_TYPES: EventType[] = [
  'DoorForced',
  'DoorHeldOpen',
  'DoorClosed',
  'FireAlarm',
  'ForcedLockInput',
];
const SAME_ALARM_WINDOW_MS = 60_000;

type AlarmOrigin = 'derived' | 'logged';

/** A controller may log an event that the adapter also derives from its status. Only the first report is kept. */
export function createAlarmDeduplicator() {
  const lastReportsByAlarm = new Map<
    string,
    {origin: AlarmOrigin; time: number}
  >();

  return function isFirstReport(event: EquipmentEvent, origin: AlarmOrigin) {
    if (!DERIVED_TYPES.includes(event.type)) {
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
