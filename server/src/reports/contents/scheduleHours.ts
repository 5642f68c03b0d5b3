import {WEEKDAYS, type ScheduleInterval} from '../../schedules/schedule.js';
import type {ReportText} from '../text/index.js';

const MIN_RANGE_DAY_COUNT = 3;

/** "Mon–Fri 08:00–18:00; Sat, Sun 10:00–14:00" */
export function describeHours(
  intervals: ScheduleInterval[],
  text: ReportText['hours'],
): string {
  const descriptions = intervals.map(({days, start, end}) => {
    const orderedDays = WEEKDAYS.filter(day => days.includes(day));
    const names = orderedDays.map(day => text.weekdays[day]);
    const isRange =
      names.length >= MIN_RANGE_DAY_COUNT &&
      WEEKDAYS.join().includes(orderedDays.join());
    const dayText = isRange ? `${names[0]}–${names.at(-1)}` : names.join(', ');
    return `${dayText} ${start}–${end}`;
  });
  return descriptions.join('; ') || text.never;
}
