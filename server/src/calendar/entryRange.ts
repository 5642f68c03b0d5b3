import {DateTime} from 'luxon';
import type {NewCalendarEntry} from './schemas.js';

/** `end` is exclusive. */
export type TimeRange = {start: Date; end: Date};

export function getDayStart(date: string, timeZone: string): Date {
  return DateTime.fromISO(date, {zone: timeZone}).toJSDate();
}

export function getDayEnd(date: string, timeZone: string): Date {
  return DateTime.fromISO(date, {zone: timeZone})
    .plus({days: 1})
    .startOf('day')
    .toJSDate();
}

export function getEntryRange(
  entry: NewCalendarEntry,
  timeZone: string,
): TimeRange {
  return entry.kind === 'closed'
    ? {
        start: getDayStart(entry.firstDate, timeZone),
        end: getDayEnd(entry.lastDate, timeZone),
      }
    : {start: new Date(entry.startsAt), end: new Date(entry.endsAt)};
}
