import {convertToLocalTime} from '../common/localTime.js';
import {ProblemError} from '../common/problem.js';

/** Whole days in the installation's time zone. Both are inclusive. */
export type Period = {from: string; to: string};

/** Returns the part of `period` from the day of `recordsStart` on, and refuses a period that has no such part. */
export function getCoveredPeriod(
  {from, to}: Period,
  recordsStart: Date | null,
  timeZone: string,
): Period {
  const firstDate = recordsStart
    ? convertToLocalTime(recordsStart, timeZone).date
    : from;
  if (to < firstDate) {
    throw new ProblemError(
      'PERIOD_BEFORE_HISTORY',
      `to (${to}) is before the start of the history on ${firstDate}`,
      {historyStartDate: firstDate},
    );
  }
  return {from: from < firstDate ? firstDate : from, to};
}
