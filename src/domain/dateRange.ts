import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {startOfQuarter} from 'date-fns/startOfQuarter';
import {MINUTE_MS} from '../utils/durations';
import {addDaysToDate, convertFromLocalDateTime} from './localTime';

/** Whole days in local time as YYYY-MM-DD. Both are inclusive. */
export type DateRange = {from: string; to: string};

export const DATE_RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'last30Days',
  'thisMonth',
  'lastMonth',
  'lastQuarter',
  'lastYear',
] as const;

export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number];

export function getPresetRange(
  preset: DateRangePreset,
  today: string,
): DateRange {
  switch (preset) {
    case 'today':
      return {from: today, to: today};
    case 'yesterday':
      return getPresetRange('today', addDaysToDate(today, -1));
    case 'last7Days':
      return {from: addDaysToDate(today, -6), to: today};
    case 'last30Days':
      return {from: addDaysToDate(today, -29), to: today};
    case 'thisMonth':
      return {from: getFirstOfMonth(today), to: today};
    case 'lastMonth':
      return getPresetRange(
        'thisMonth',
        addDaysToDate(getFirstOfMonth(today), -1),
      );
    case 'lastQuarter': {
      const to = addDaysToDate(getFirstOfQuarter(today), -1);
      return {from: getFirstOfQuarter(to), to};
    }
    case 'lastYear': {
      const year = Number(today.slice(0, 4)) - 1;
      return {from: `${year}-01-01`, to: `${year}-12-31`};
    }
  }
}

export function findMatchingPreset(
  {from, to}: DateRange,
  today: string,
): DateRangePreset | undefined {
  return DATE_RANGE_PRESETS.find(preset => {
    const range = getPresetRange(preset, today);
    return range.from === from && range.to === to;
  });
}

function getFirstOfQuarter(date: string): string {
  return format(startOfQuarter(parseISO(date)), 'yyyy-MM-dd');
}

/** The first instant of the minute or second `time` (HH:mm or HH:mm:ss) in local time, or without it of the day. */
export function getRangeStart(
  date: string,
  time: string | null,
  timeZone: string,
): string {
  return convertFromLocalDateTime(
    {date, time: time ?? '00:00'},
    timeZone,
  ).toISOString();
}

/** The last millisecond of the minute `time` (HH:mm) in local time, or without it of the day. */
export function getRangeEnd(
  date: string,
  time: string | null,
  timeZone: string,
): string {
  const exclusiveEndMs =
    time === null
      ? Date.parse(getRangeStart(addDaysToDate(date, 1), null, timeZone))
      : Date.parse(getRangeStart(date, time, timeZone)) +
        (time.length > 'HH:mm'.length ? 1000 : MINUTE_MS);
  return new Date(exclusiveEndMs - 1).toISOString();
}

function getFirstOfMonth(date: string): string {
  return `${date.slice(0, 8)}01`;
}
