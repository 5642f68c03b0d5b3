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
