import type {Schemas} from './types';

export type ApiErrorCode =
  | Schemas['ProblemCode']
  | 'NETWORK_ERROR'
  | 'TIMEOUT'
  /** A response that Lintel's server did not write, such as a proxy's error page. */
  | 'UNEXPECTED_RESPONSE';

/** Unlike an axios error it holds no request, so logging it cannot reveal a token or a password. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    readonly problem?: Schemas['Problem'],
  ) {
    super(`API request failed with ${code}`);
  }
}

/** A write that got no response from the server, and is safe to send again with its idempotency key. */
export class UnconfirmedWriteError extends ApiError {}

export function hasErrorCode(
  error: unknown,
  ...codes: ApiErrorCode[]
): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}

/** True when no response arrived, so the server may or may not have processed the request. */
export function isConnectionError(error: unknown): boolean {
  return hasErrorCode(error, 'NETWORK_ERROR', 'TIMEOUT');
}
