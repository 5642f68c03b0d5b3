import {DateTime} from 'luxon';
import {convertToLocalTime} from '../common/localTime.js';
import {isScheduleActive, type Schedule} from './schedule.js';

/** Returns the first time after `time` at which an active `schedule` is inactive, or null when it runs round the clock. */
export function findScheduleEnd(
  schedule: Schedule,
  time: Date,
  timeZone: string,
): Date | null {
  const today = DateTime.fromJSDate(time, {zone: timeZone}).startOf('day');
  const endTimes = [
    ...new Set(schedule.intervals.map(({end}) => end)),
  ].toSorted();
  for (let dayCount = 0; dayCount <= 7; dayCount++) {
    const date = today.plus({days: dayCount}).toISODate();
    const end = endTimes
      // The hour that repeats when daylight saving ends has two instants.
      .flatMap((endTime): DateTime[] =>
        DateTime.fromISO(`${date}T${endTime}`, {
          zone: timeZone,
        }).getPossibleOffsets(),
      )
      .map(candidate => candidate.toJSDate())
      .find(
        candidate =>
          candidate > time &&
          !isScheduleActive(schedule, convertToLocalTime(candidate, timeZone)),
      );
    if (end) {
      return end;
    }
  }
  return null;
}
