import {DateTime} from 'luxon';
import {z} from 'zod';
import {convertToLocalTime} from '../common/localTime.js';
import {dateSchema} from '../common/schemas.js';
import type {DateOrder} from './schemas.js';
import {findMonth} from './vocabulary.js';

export type DateRules = {dateOrder: DateOrder; timeZone: string};

/** A null `date` is never. `time` is absent for a whole day. */
type DateResult =
  | {date: string | null; time?: string}
  | {problemCode: 'invalidDate' | 'ambiguousDate'};
type DateParts = Record<'year' | 'month' | 'day', string>;

const MAX_DATE_LENGTH = 50;
/** Other systems write never as 9999-12-31 or 4712-12-31. */
const MIN_NEVER_DATE = '3000';
/** Systems and spreadsheets append these to a date that has no time. */
const WHOLE_DAY_TIMES = ['00:00', '23:59'];

const TIME_SUFFIX =
  /(?:T|,? )(\d\d?):(\d\d)(?::\d\d(?:\.\d+)?)? ?([AP]M)? ?(Z|UTC|[+-]\d\d(?::?\d\d)?)?$/i;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const PART_SEPARATOR = /(?:\bde\b|[\s/.,-])+/;

const INVALID_RESULT = {problemCode: 'invalidDate'} as const;
const isoDateSchema = z.iso.date();

/** Accepts any spelling with a four-digit year that has exactly one reading. A time without an offset is local. */
export function parseDate(
  text: string,
  {dateOrder, timeZone}: DateRules,
): DateResult {
  if (text.length > MAX_DATE_LENGTH) {
    return INVALID_RESULT;
  }
  const readings = listReadings(text.replace(TIME_SUFFIX, ''), dateOrder);
  const [date, ...otherDates] = new Set(readings.flatMap(formatValidDate));
  if (date === undefined) {
    return INVALID_RESULT;
  }
  if (date >= MIN_NEVER_DATE) {
    return {date: null};
  }
  if (otherDates.length > 0) {
    return {problemCode: 'ambiguousDate'};
  }
  const result = applyTime(date, text, timeZone);
  return result && dateSchema.safeParse(result.date).success
    ? result
    : INVALID_RESULT;
}

function applyTime(date: string, text: string, timeZone: string) {
  const [, hourText = '0', minute = '00', meridiem, offset] =
    TIME_SUFFIX.exec(text.toUpperCase()) ?? [];
  const hour = meridiem
    ? (Number(hourText) % 12) + (meridiem === 'PM' ? 12 : 0)
    : Number(hourText);
  if (Number(hourText) > (meridiem ? 12 : 23) || Number(minute) > 59) {
    return undefined;
  }
  const time = `${String(hour).padStart(2, '0')}:${minute}`;
  if (WHOLE_DAY_TIMES.includes(time)) {
    return {date};
  }
  if (!offset) {
    return {date, time};
  }
  const instant = DateTime.fromISO(
    `${date}T${time}${offset.replace('UTC', 'Z')}`,
  );
  const localTime = convertToLocalTime(instant.toJSDate(), timeZone);
  return WHOLE_DAY_TIMES.includes(localTime.timeOfDay)
    ? {date: localTime.date}
    : {date: localTime.date, time: localTime.timeOfDay};
}

function listReadings(text: string, dateOrder: DateOrder): DateParts[] {
  const [first = '', second = '', third = '', ...extraParts] = text
    .replace(COMPACT_DATE, '$1-$2-$3')
    .split(PART_SEPARATOR);
  if (extraParts.length > 0) {
    return [];
  }
  if (/^\d{4}$/.test(first)) {
    return [{year: first, month: second, day: third}];
  }
  const dayFirst = {year: third, month: second, day: first};
  const monthFirst = {year: third, month: first, day: second};
  const hasMonthName = /\D/.test(first + second);
  return dateOrder && !hasMonthName
    ? [{dayFirst, monthFirst}[dateOrder]]
    : [dayFirst, monthFirst];
}

/** Returns no element for an impossible date. */
function formatValidDate({year, month, day}: DateParts): string[] {
  const monthNumber = /^\d+$/.test(month) ? month : String(findMonth(month));
  const date = `${year}-${monthNumber.padStart(2, '0')}-${day.padStart(2, '0')}`;
  return isoDateSchema.safeParse(date).success ? [date] : [];
}
