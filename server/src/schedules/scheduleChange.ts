import {DateTime} from 'luxon';
import {convertToLocalTime} from '../common/localTime.js';
import {isScheduleActive, type Schedule} from './schedule.js';

/** Returns the first time after `time` at which `schedule` starts or ends, or null when it never does. */
export function findScheduleChange(
  schedule: Schedule,
  time: Date,
  timeZone: string,
): Date | null {
  const isActiveAt = (instant: Date) =>
    isScheduleActive(schedule, convertToLocalTime(instant, timeZone));
  const isActive = isActiveAt(time);
  const today = DateTime.fromJSDate(time, {zone: timeZone}).startOf('day');
  const timesOfDay = [
    ...new Set(
      schedule.intervals.map(({start, end}) => (isActive ? end : start)),
    ),
  ].toSorted();
  for (let dayCount = 0; dayCount <= 7; dayCount++) {
    const date = today.plus({days: dayCount}).toISODate();
    const change = timesOfDay
      // The hour that repeats when daylight saving ends has two instants.
      .flatMap((timeOfDay): DateTime[] =>
        DateTime.fromISO(`${date}T${timeOfDay}`, {
          zone: timeZone,
        }).getPossibleOffsets(),
      )
      .map(candidate => candidate.toJSDate())
      .find(
        candidate => candidate > time && isActiveAt(candidate) !== isActive,
      );
    if (change) {
      return change;
    }
  }
  return null;
}
