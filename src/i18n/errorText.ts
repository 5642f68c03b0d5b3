import type {ParseKeys, TFunction} from 'i18next';
import {
  hasErrorCode,
  isConnectionError,
  UnconfirmedWriteError,
} from '../api/apiError';

export type ErrorText = {title: string; message: string};

/** Describes the failures that any request can have. A screen handles its own problem codes first. */
export function getErrorText(t: TFunction, error: unknown): ErrorText {
  return t(`errors.${classifyError(error)}`, {returnObjects: true});
}

function classifyError(error: unknown) {
  if (error instanceof UnconfirmedWriteError) {
    return 'unconfirmed';
  }
  if (hasErrorCode(error, 'IDEMPOTENCY_KEY_REUSED')) {
    return 'earlierWrite';
  }
  if (isConnectionError(error)) {
    return 'unreachable';
  }
  if (hasErrorCode(error, 'DATABASE_NOT_WRITABLE')) {
    return 'notWritable';
  }
  if (hasErrorCode(error, 'NOT_PERMITTED')) {
    return 'notPermitted';
  }
  if (hasErrorCode(error, 'NOT_FOUND')) {
    return 'notFound';
  }
  return 'unexpected';
}

/** The messages of the yup schemas in src/domain/ are translation keys. */
export function getFieldErrorText(
  t: TFunction,
  error: {message?: string} | undefined,
): string | undefined {
  return error?.message ? t(error.message as ParseKeys) : undefined;
}
