import type {AlarmGroup} from '../../src/api/alarms';
import type {SecurityEvent} from '../../src/api/events';
import {compareNewestFirst, getSeverity, isAlarm} from '../../src/domain/event';

const getGroupKey = ({sourceId, type}: SecurityEvent) => `${sourceId} ${type}`;

/** Acknowledged or not, in the order of `events`. */
export function listGroupAlarms(
  events: SecurityEvent[],
  alarm: SecurityEvent,
): SecurityEvent[] {
  return events.filter(
    event => isAlarm(event) && getGroupKey(event) === getGroupKey(alarm),
  );
}

/** Groups `events`, which are in order of id, as the server does. A group has the id of its first alarm. */
export function summarizeGroups(events: SecurityEvent[]): AlarmGroup[] {
  const alarmsByKey = new Map<string, SecurityEvent[]>();
  for (const alarm of events.filter(isAlarm)) {
    const key = getGroupKey(alarm);
    const alarms = alarmsByKey.get(key) ?? [];
    alarms.push(alarm);
    alarmsByKey.set(key, alarms);
  }
  return [...alarmsByKey.values()]
    .flatMap(summarizeGroup)
    .sort(
      (first, second) =>
        second.severity - first.severity ||
        compareNewestFirst(first.latestAlarm, second.latestAlarm),
    );
}

function summarizeGroup(alarms: SecurityEvent[]): AlarmGroup[] {
  const openAlarms = alarms
    .filter(alarm => !alarm.acknowledged)
    .sort(compareNewestFirst);
  const [latestAlarm] = openAlarms;
  if (!latestAlarm) {
    return [];
  }
  const {id, type, priority, sourceType, sourceId, siteId, time} = latestAlarm;
  return [
    {
      id: alarms[0]?.id ?? id,
      revision: Math.max(...alarms.map(alarm => alarm.changeSequence)),
      type,
      priority,
      severity: getSeverity(latestAlarm),
      sourceType,
      sourceId,
      sourceName: latestAlarm.message,
      siteId,
      count: openAlarms.length,
      firstTime: openAlarms.at(-1)?.time ?? time,
      lastTime: time,
      lastAlarmId: alarms.at(-1)?.id ?? id,
      wasGranted: openAlarms.some(alarm => alarm.details?.wasGranted),
      latestAlarm,
    },
  ];
}
