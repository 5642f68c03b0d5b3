import {DateTime} from 'luxon';

/** An instant in the installation's time zone. `weekdayIndex` 0 is Monday. */
export type LocalTime = {date: string; weekdayIndex: number; timeOfDay: string};

export function convertToLocalTime(time: Date, timeZone: string): LocalTime {
  const localTime = DateTime.fromJSDate(time, {zone: timeZone}).setLocale(
    'en-US',
  );
  return {
    date: localTime.toFormat('yyyy-MM-dd'),
    weekdayIndex: localTime.weekday - 1,
    timeOfDay: localTime.toFormat('HH:mm'),
  };
}

export function getDayStart(date: string, timeZone: string): Date {
  return DateTime.fromISO(date, {zone: timeZone}).toJSDate();
}

/** Exclusive: the start of the next day. */
export function getDayEnd(date: string, timeZone: string): Date {
  return DateTime.fromISO(date, {zone: timeZone})
    .plus({days: 1})
    .startOf('day')
    .toJSDate();
}
