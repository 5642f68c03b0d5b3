import type {TFunction} from 'i18next';
import {hasErrorCode} from '../../api/apiError';
import {getErrorText, type ErrorText} from '../../i18n/errorText';

export function getSaveErrorText(t: TFunction, error: unknown): ErrorText {
  if (hasErrorCode(error, 'UNKNOWN_CALENDAR_TARGET')) {
    return t('calendar.errors.unknownTarget', {returnObjects: true});
  }
  return hasErrorCode(error, 'TOO_MANY_CALENDAR_ENTRIES')
    ? t('calendar.errors.tooManyEntries', {returnObjects: true})
    : getErrorText(t, error);
}
