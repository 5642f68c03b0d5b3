import {DateTime} from 'luxon';
import {convertToLocalTime} from '../../common/localTime.js';
import {
  getNextPeriod,
  getPeriod,
  getPreviousPeriod,
  RUN_TIME_OF_DAY,
  type ReportFrequency,
  type ReportPeriod,
} from '../../sharedRules/reportPeriods.js';

/** Bounds the mail that follows a long downtime or the restore of an old backup. */
const MAX_CATCH_UP_PERIOD_COUNT = 31;

type Timing = {frequency: ReportFrequency; nextPeriodStart: string};

export function getCurrentPeriod(
  frequency: ReportFrequency,
  timeZone: string,
): ReportPeriod {
  return getPeriod(frequency, convertToLocalTime(new Date(), timeZone).date);
}

export function getRunTime(
  frequency: ReportFrequency,
  period: ReportPeriod,
  timeZone: string,
): Date {
  const runDate = getNextPeriod(frequency, period.from).from;
  return DateTime.fromISO(`${runDate}T${RUN_TIME_OF_DAY}`, {
    zone: timeZone,
  }).toJSDate();
}

/** Returns the earliest period whose run time is still ahead. */
export function getUpcomingPeriod(
  frequency: ReportFrequency,
  timeZone: string,
): ReportPeriod {
  const current = getCurrentPeriod(frequency, timeZone);
  const previous = getPreviousPeriod(frequency, current.from);
  return getRunTime(frequency, previous, timeZone) > new Date()
    ? previous
    : current;
}

/** Returns as many days as `period` has, ending today. */
export function getLatestDays(
  {from, to}: ReportPeriod,
  timeZone: string,
): ReportPeriod {
  const today = convertToLocalTime(new Date(), timeZone).date;
  const startTime = Date.parse(today) - (Date.parse(to) - Date.parse(from));
  return {from: new Date(startTime).toISOString().slice(0, 10), to: today};
}

/** Returns the periods without a job whose run time is not after `now`, oldest first. */
export function listDuePeriods(
  {frequency, nextPeriodStart}: Timing,
  now: Date,
  timeZone: string,
): ReportPeriod[] {
  const periods: ReportPeriod[] = [];
  let period = getPreviousPeriod(
    frequency,
    convertToLocalTime(now, timeZone).date,
  );
  while (
    period.from >= nextPeriodStart &&
    periods.length < MAX_CATCH_UP_PERIOD_COUNT
  ) {
    if (getRunTime(frequency, period, timeZone) <= now) {
      periods.unshift(period);
    }
    period = getPreviousPeriod(frequency, period.from);
  }
  return periods;
}
