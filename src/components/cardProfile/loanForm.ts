import * as yup from 'yup';
import {cardFormSchema} from '../../domain/cardForm';
import {addDaysToDate, convertFromLocalDateTime} from '../../domain/localTime';
import {DAY_MS} from '../../utils/durations';

const MAX_LOAN_DURATION_MS = 31 * DAY_MS;

export const loanFormSchema = cardFormSchema.pick(['number']).shape({
  /** Null is the site's current date. */
  endDate: yup.string().nullable().defined(),
  /** Null is the midnight that ends `endDate`. */
  endTime: yup.string().nullable().defined(),
});

export type LoanFormValues = yup.InferType<typeof loanFormSchema>;

export function getLoanEnd(
  {endDate, endTime}: {endDate: string; endTime: string | null},
  timeZone: string,
): Date {
  return convertFromLocalDateTime(
    endTime === null
      ? {date: addDaysToDate(endDate, 1), time: '00:00'}
      : {date: endDate, time: endTime},
    timeZone,
  );
}

export function isLoanEndValid(end: Date, nowMs: number): boolean {
  const durationMs = end.getTime() - nowMs;
  return durationMs > 0 && durationMs <= MAX_LOAN_DURATION_MS;
}
