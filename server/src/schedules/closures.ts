import type {LocalTime} from '../common/localTime.js';
import {
  isExemptFromClosures,
  isScheduleActive,
  type Schedule,
} from './schedule.js';

/** A closed calendar entry: whole days, from 00:00 on `firstDate` to 24:00 on `lastDate` in local time. */
export type Closure = {
  id: string;
  name: string;
  siteIds: string[];
  firstDate: string;
  lastDate: string;
};

/** `closure` is set only when the schedule would be active without it. */
export type ScheduleState =
  {isActive: true} | {isActive: false; closure: Closure | null};

export function findClosure(
  closures: readonly Closure[],
  siteId: string,
  localDate: string,
): Closure | undefined {
  return closures.find(
    ({siteIds, firstDate, lastDate}) =>
      firstDate <= localDate &&
      localDate <= lastDate &&
      siteIds.includes(siteId),
  );
}

/** Applies to unlocking and to cards. A closed day also cuts off an interval that began the evening before. */
export function getScheduleState(
  schedule: Schedule,
  closures: readonly Closure[],
  siteId: string,
  localTime: LocalTime,
): ScheduleState {
  if (!isScheduleActive(schedule, localTime)) {
    return {isActive: false, closure: null};
  }
  const closure = findClosure(closures, siteId, localTime.date);
  return closure && !isExemptFromClosures(schedule)
    ? {isActive: false, closure}
    : {isActive: true};
}
