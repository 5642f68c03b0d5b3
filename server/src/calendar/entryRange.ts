import {getDayEnd, getDayStart} from '../common/localTime.js';
import type {NewCalendarEntry} from './schemas.js';

/** `end` is exclusive. */
export type TimeRange = {start: Date; end: Date};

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
