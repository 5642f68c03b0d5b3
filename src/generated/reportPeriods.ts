// Generated from server/src/sharedRules/reportPeriods.ts by "npm run generate". Do not edit.

export const REPORT_FREQUENCIES = ['daily', 'weekly', 'monthly'] as const;

export type ReportFrequency = (typeof REPORT_FREQUENCIES)[number];

/** Dates are `YYYY-MM-DD`, and both are inclusive. */
export type ReportPeriod = {from: string; to: string};

/** The local time, on the day after a period, at which its report runs. The delay lets the last events arrive. */
export const RUN_TIME_OF_DAY = '00:15';

/** Returns the day, the week from Monday or the month that contains `date`. */
export function getPeriod(
  frequency: ReportFrequency,
  date: string,
): ReportPeriod {
  switch (frequency) {
    case 'daily':
      return {from: date, to: date};
    case 'weekly': {
      const monday = addDays(date, -((new Date(date).getUTCDay() + 6) % 7));
      return {from: monday, to: addDays(monday, 6)};
    }
    case 'monthly': {
      const from = getMonthStart(date);
      return {from, to: addDays(getMonthStart(addDays(from, 31)), -1)};
    }
  }
}

export function getNextPeriod(
  frequency: ReportFrequency,
  date: string,
): ReportPeriod {
  return getPeriod(frequency, addDays(getPeriod(frequency, date).to, 1));
}

export function getPreviousPeriod(
  frequency: ReportFrequency,
  date: string,
): ReportPeriod {
  return getPeriod(frequency, addDays(getPeriod(frequency, date).from, -1));
}

function getMonthStart(date: string): string {
  return `${date.slice(0, 8)}01`;
}

export function addDays(date: string, dayCount: number): string {
  const result = new Date(date);
  result.setUTCDate(result.getUTCDate() + dayCount);
  return result.toISOString().slice(0, 10);
}
