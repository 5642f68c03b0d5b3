import {addDaysToDate} from '../../domain/localTime';

/** `month` is YYYY-MM. */
export function addMonths(month: string, monthCount: number): string {
  const date = new Date(`${month}-01T00:00:00Z`);
  date.setUTCMonth(date.getUTCMonth() + monthCount);
  return date.toISOString().slice(0, 7);
}

/** Returns whole weeks of dates, with those of the adjoining months. `firstWeekday` 0 is Sunday. */
export function listMonthWeeks(
  month: string,
  firstWeekday: number,
): string[][] {
  const firstDate = `${month}-01`;
  const leadingDayCount =
    (new Date(firstDate).getUTCDay() - firstWeekday + 7) % 7;
  const weeks: string[][] = [];
  for (
    let weekStart = addDaysToDate(firstDate, -leadingDayCount);
    weekStart.slice(0, 7) <= month;
    weekStart = addDaysToDate(weekStart, 7)
  ) {
    weeks.push(listWeekDates(weekStart));
  }
  return weeks;
}

function listWeekDates(firstDate: string): string[] {
  return Array.from({length: 7}, (_, dayIndex) =>
    addDaysToDate(firstDate, dayIndex),
  );
}
