import type {TFunction} from 'i18next';
import type {ApiError} from '../api/apiError';
import type {ErrorText} from './errorText';
import type {Formatter} from './formatter';

/** Describes the problem PERIOD_BEFORE_HISTORY. */
export function getHistoryStartText(
  t: TFunction,
  {formatDate}: Formatter,
  {problem}: ApiError,
): ErrorText {
  return {
    title: t('accessHolders.beforeHistory.title'),
    message: t('accessHolders.beforeHistory.message', {
      date: problem?.historyStartDate && formatDate(problem.historyStartDate),
    }),
  };
}
