import {convertToLocalTime} from '../common/localTime.js';
import {isScheduleActive, type Schedule} from '../schedules/schedule.js';
import {findScheduleEnd} from '../schedules/scheduleEnd.js';

/** A period in which an access point is open without an operator's command. A null `endsAt` has no end. */
export type PlannedUnlock = {endsAt: Date | null};

/** Returns a function that finds the planned unlock in progress. Schedules change on the minute, so it computes each once a minute. */
export function createUnlockPlan(timeZone: string) {
  const unlocksBySchedule = new Map<Schedule, PlannedUnlock | null>();
  let cachedMinute: number | undefined;

  return function findPlannedUnlock(
    schedule: Schedule | null,
    now: Date,
  ): PlannedUnlock | null {
    const minute = Math.floor(now.getTime() / 60_000);
    if (minute !== cachedMinute) {
      cachedMinute = minute;
      unlocksBySchedule.clear();
    }
    if (schedule && !unlocksBySchedule.has(schedule)) {
      unlocksBySchedule.set(
        schedule,
        isScheduleActive(schedule, convertToLocalTime(now, timeZone))
          ? {endsAt: findScheduleEnd(schedule, now, timeZone)}
          : null,
      );
    }
    return (schedule && unlocksBySchedule.get(schedule)) ?? null;
  };
}
