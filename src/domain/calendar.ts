import type {
  CalendarEntry,
  NewCalendarEntry,
  PublicHoliday,
} from '../api/calendar';
import type {Permission} from '../api/types';
import type {DateRange} from './dateRange';
import {
  addDaysToDate,
  convertFromLocalDateTime,
  convertToLocalDateTime,
} from './localTime';

/** Any one of them lets an operator read the calendar. */
export const CALENDAR_PERMISSIONS: Permission[] = [
  'calendar.edit',
  'doors.view',
  'elevators.view',
  'levels.view',
];

export const ENTRY_KINDS = ['closed', 'cardsOnly', 'unlocked'] as const;

export type EntryKind = CalendarEntry['kind'];

/** In epoch milliseconds. `endMs` is exclusive. */
export function getEntryPeriod(entry: NewCalendarEntry, timeZone: string) {
  const getDayStartMs = (date: string) =>
    convertFromLocalDateTime({date, time: '00:00'}, timeZone).getTime();
  return entry.kind === 'closed'
    ? {
        startMs: getDayStartMs(entry.firstDate),
        endMs: getDayStartMs(addDaysToDate(entry.lastDate, 1)),
      }
    : {startMs: Date.parse(entry.startsAt), endMs: Date.parse(entry.endsAt)};
}

/** An entry that ends at midnight does not include the day that starts then. */
export function getEntryDates(
  entry: NewCalendarEntry,
  timeZone: string,
): DateRange {
  return entry.kind === 'closed'
    ? {from: entry.firstDate, to: entry.lastDate}
    : {
        from: convertToLocalDateTime(entry.startsAt, timeZone).date,
        to: convertToLocalDateTime(Date.parse(entry.endsAt) - 1, timeZone).date,
      };
}

export function sortEntries(
  entries: CalendarEntry[],
  timeZone: string,
): CalendarEntry[] {
  return entries
    .map(entry => ({entry, ...getEntryPeriod(entry, timeZone)}))
    .sort((first, second) => first.startMs - second.startMs)
    .map(({entry}) => entry);
}

export function hasEntryEnded(
  entry: CalendarEntry,
  timeZone: string,
  nowMs: number,
): boolean {
  return getEntryPeriod(entry, timeZone).endMs <= nowMs;
}

export function listEntriesInRange(
  entries: CalendarEntry[],
  range: DateRange,
  timeZone: string,
): CalendarEntry[] {
  return entries.filter(entry => {
    const {from, to} = getEntryDates(entry, timeZone);
    return from <= range.to && range.from <= to;
  });
}

/** True when each of `siteIds` already has one closed entry that covers `holiday`. */
export function isHolidayClosed(
  holiday: PublicHoliday,
  siteIds: string[],
  entries: CalendarEntry[],
): boolean {
  const closedSiteIds = entries.flatMap(entry =>
    entry.kind === 'closed' &&
    entry.firstDate <= holiday.firstDate &&
    holiday.lastDate <= entry.lastDate
      ? entry.siteIds
      : [],
  );
  return siteIds.length > 0 && siteIds.every(id => closedSiteIds.includes(id));
}

type ControlledTarget = {
  id: string;
  siteId: string;
  overrideMode: 'controlled' | 'open' | null;
  isLockedDown: boolean;
};

/** The targets of `entry` whose current override or lockdown would outrank it with the opposite mode. */
export function listOverriddenTargetIds(
  entry: NewCalendarEntry,
  targets: ControlledTarget[],
): string[] {
  return targets
    .filter(({overrideMode, isLockedDown}) =>
      entry.kind === 'unlocked'
        ? overrideMode === 'controlled' || isLockedDown
        : overrideMode === 'open',
    )
    .filter(({id, siteId}) =>
      entry.kind === 'closed'
        ? entry.siteIds.includes(siteId)
        : entry.accessPointIds.includes(id),
    )
    .map(({id}) => id);
}

/** The input of the public holiday picker. */
export type HolidayChoice = {
  source: {country: string | undefined; region: string; year: number};
  siteIds: string[];
  checkedIds: string[];
};
