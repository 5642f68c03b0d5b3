import * as yup from 'yup';
import type {CalendarEntry, NewCalendarEntry} from '../api/calendar';
import {findRangeProblem} from '../generated/calendarRange';
import {ENTRY_KINDS, type EntryKind} from './calendar';
import {mergeFields, mergeIds} from './formValues';
import {convertFromLocalDateTime, convertToLocalDateTime} from './localTime';

export const MAX_ENTRY_NAME_LENGTH = 60;

/** Has the fields of every kind, so that switching the kind loses no input. */
export type EntryFormValues = {
  name: string;
  kind: EntryKind;
  siteIds: string[];
  accessPointIds: string[];
  firstDate: string;
  lastDate: string;
  startTime: string;
  endTime: string;
};

export type ClockSource = {timeZone: string; getServerTime: () => number};

export function createEmptyValues(
  date: string,
  siteIds: string[],
): EntryFormValues {
  return {
    name: '',
    kind: 'closed',
    siteIds,
    accessPointIds: [],
    firstDate: date,
    lastDate: date,
    startTime: '18:00',
    endTime: '22:00',
  };
}

/** The fields that `entry` lacks come from `emptyValues`. */
export function getEntryFormValues(
  entry: CalendarEntry,
  emptyValues: EntryFormValues,
  timeZone: string,
): EntryFormValues {
  const values = {...emptyValues, name: entry.name, kind: entry.kind};
  if (entry.kind === 'closed') {
    const {siteIds, firstDate, lastDate} = entry;
    return {...values, siteIds, firstDate, lastDate};
  }
  const start = convertToLocalDateTime(entry.startsAt, timeZone);
  const end = convertToLocalDateTime(entry.endsAt, timeZone);
  return {
    ...values,
    accessPointIds: entry.accessPointIds,
    firstDate: start.date,
    lastDate: end.date,
    startTime: start.time.slice(0, 5),
    endTime: end.time.slice(0, 5),
  };
}

export function convertToEntry(
  values: EntryFormValues,
  timeZone: string,
): NewCalendarEntry {
  const {name, kind, siteIds, accessPointIds, firstDate, lastDate} = values;
  const getInstant = (date: string, time: string) =>
    convertFromLocalDateTime({date, time}, timeZone).toISOString();
  return kind === 'closed'
    ? {name, kind, siteIds, firstDate, lastDate}
    : {
        name,
        kind,
        accessPointIds,
        startsAt: getInstant(firstDate, values.startTime),
        endsAt: getInstant(lastDate, values.endTime),
      };
}

export function hasTargets({
  kind,
  siteIds,
  accessPointIds,
}: EntryFormValues): boolean {
  return (kind === 'closed' ? siteIds : accessPointIds).length > 0;
}

export function findEntryRangeProblem(
  values: EntryFormValues,
  {timeZone, getServerTime}: ClockSource,
) {
  const entry = convertToEntry(values, timeZone);
  const now = new Date(getServerTime());
  return findRangeProblem(
    entry.kind,
    entry.kind === 'closed'
      ? {
          start: entry.firstDate,
          end: entry.lastDate,
          now: convertToLocalDateTime(now, timeZone).date,
        }
      : {start: entry.startsAt, end: entry.endsAt, now: now.toISOString()},
  );
}

/** A one-day entry stays one day long, and the last day never precedes the first. */
export function getLastDateAfterMove(
  {firstDate, lastDate}: EntryFormValues,
  newFirstDate: string,
): string {
  return lastDate === firstDate || lastDate < newFirstDate
    ? newFirstDate
    : lastDate;
}

export function mergeEntryValues(
  base: EntryFormValues,
  edited: EntryFormValues,
  latest: EntryFormValues,
): EntryFormValues {
  return {
    ...mergeFields(base, edited, latest),
    siteIds: mergeIds(base.siteIds, edited.siteIds, latest.siteIds),
    accessPointIds: mergeIds(
      base.accessPointIds,
      edited.accessPointIds,
      latest.accessPointIds,
    ),
  };
}

/** The name's messages are translation keys. The range and the targets show their errors while they are edited. */
export function createEntryFormSchema(clock: ClockSource) {
  const idsSchema = yup.array(yup.string().required()).required();
  return yup.object({
    name: yup
      .string()
      .trim()
      .required('calendar.errors.nameRequired')
      .max(MAX_ENTRY_NAME_LENGTH, 'calendar.errors.nameTooLong'),
    kind: yup
      .string()
      .oneOf(ENTRY_KINDS)
      .required()
      .test('targets', (_kind, {parent}) => hasTargets(parent)),
    siteIds: idsSchema,
    accessPointIds: idsSchema,
    firstDate: yup.string().required(),
    lastDate: yup
      .string()
      .required()
      .test(
        'range',
        (_date, {parent}) => !findEntryRangeProblem(parent, clock),
      ),
    startTime: yup.string().required(),
    endTime: yup.string().required(),
  });
}
