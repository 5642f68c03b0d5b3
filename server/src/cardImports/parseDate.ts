import {dateSchema} from '../common/schemas.js';
import type {DateOrder} from './schemas.js';
import {findMonth} from './vocabulary.js';

type DateResult =
  {date: string} | {problemCode: 'invalidDate' | 'ambiguousDate'};
type DateParts = Record<'year' | 'month' | 'day', string>;

const MAX_DATE_LENGTH = 40;

/** A spreadsheet appends midnight to a date. Any other time is refused, because validity is in whole days. */
const MIDNIGHT_SUFFIX = /[T ](0?0:00(:00(\.0+)?)?Z?|12:00(:00)? ?AM)$/i;
const COMPACT_DATE = /^(\d{4})(\d\d)(\d\d)$/;
const PART_SEPARATOR = /(?:\bde\b|[\s/.,-])+/;

/** Accepts any spelling with a four-digit year that has exactly one reading. */
export function parseDate(text: string, dateOrder: DateOrder): DateResult {
  const readings =
    text.length > MAX_DATE_LENGTH ? [] : listReadings(text, dateOrder);
  const [date, ...otherDates] = new Set(readings.flatMap(formatValidDate));
  if (date === undefined) {
    return {problemCode: 'invalidDate'};
  }
  return otherDates.length > 0 ? {problemCode: 'ambiguousDate'} : {date};
}

function listReadings(text: string, dateOrder: DateOrder): DateParts[] {
  const [first = '', second = '', third = '', ...extraParts] = text
    .replace(MIDNIGHT_SUFFIX, '')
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
  return dateSchema.safeParse(date).success ? [date] : [];
}
