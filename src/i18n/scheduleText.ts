import type {TFunction} from 'i18next';
import {useTranslation} from 'react-i18next';
import type {Schedule} from '../api/accessPoints';
import type {Schemas} from '../api/types';
import {WEEKDAYS} from '../generated/weeklySchedule';
import type {Formatter} from './formatter';
import {useFormatter} from './useFormatter';

type DateLocale = Formatter['dateLocale'];
type Interval = Schemas['ScheduleInterval'];

export const DATE_FNS_DAYS = {
  mon: 1,
  tue: 2,
  wed: 3,
  thu: 4,
  fri: 5,
  sat: 6,
  sun: 0,
} as const;
const MIN_RANGE_DAY_COUNT = 3;

/** "on weekdays, 08:00 to 18:00", to stand inside a sentence. */
export function describeSchedule(
  t: TFunction,
  dateLocale: DateLocale,
  {intervals}: Pick<Schedule, 'intervals'>,
): string {
  const wholeDays = intervals.filter(isWholeDay).flatMap(({days}) => days);
  if (new Set(wholeDays).size === WEEKDAYS.length) {
    return t('schedules.always');
  }
  if (intervals.length === 0) {
    return t('schedules.never');
  }
  return intervals
    .map(
      interval =>
        `${describeDays(t, dateLocale, interval)}, ${describeHours(t, interval)}`,
    )
    .join(t('schedules.separator'));
}

/** Returns a function that gives a schedule's hours as a line of its own: "On weekdays, 08:00 to 18:00". */
export function useFormatSchedule(): (
  schedule: Pick<Schedule, 'intervals'>,
) => string {
  const {t} = useTranslation();
  const {dateLocale} = useFormatter();
  return schedule =>
    describeSchedule(t, dateLocale, schedule).replace(/^./, letter =>
      letter.toUpperCase(),
    );
}

function isWholeDay({start, end}: Interval): boolean {
  return start === '00:00' && end === '24:00';
}

function describeHours(t: TFunction, interval: Interval): string {
  const {start, end} = interval;
  if (isWholeDay(interval)) {
    return t('schedules.allDay');
  }
  return t(start < end ? 'schedules.hours' : 'schedules.overnight', {
    start,
    end,
  });
}

function describeDays(
  t: TFunction,
  dateLocale: DateLocale,
  interval: Interval,
): string {
  const days = WEEKDAYS.filter(day => interval.days.includes(day));
  const dayList = days.join();
  if (days.length === WEEKDAYS.length) {
    return t('schedules.everyDay');
  }
  if (dayList === 'mon,tue,wed,thu,fri') {
    return t('schedules.weekdays');
  }
  if (dayList === 'sat,sun') {
    return t('schedules.weekends');
  }
  const names = days.map(day =>
    dateLocale.localize.day(DATE_FNS_DAYS[day], {width: 'wide'}),
  );
  const isRange =
    days.length >= MIN_RANGE_DAY_COUNT && WEEKDAYS.join().includes(dayList);
  return isRange
    ? t('schedules.dayRange', {first: names[0], last: names[names.length - 1]})
    : t('schedules.days', {days: names.join(', ')});
}
