import {useRef, useState} from 'react';
import {
  hasErrorCode,
  isConnectionError,
  UnconfirmedWriteError,
} from '../api/apiError';
import {createWriteClient, type WriteClient} from '../api/writeClient';
import {useOpenDraft, useRestoredDraft} from '../hooks/useDraft';
import {useApi} from '../session/sessionScope';
import {createUuid} from '../utils/uuid';
import {useGuardedMutation} from './useGuardedMutation';

type WriteOptions<Result, Input> = {
  /** Unique among the open screens. The idempotency key survives an expired session under this name. */
  name: string;
  send: (api: WriteClient, input: Input) => Promise<Result>;
  /** Updates the cache. Also receives the result of an earlier attempt that had other input. */
  onSuccess?: (result: Result) => unknown;
  onError?: (error: Error, input: Input) => unknown;
};

export type Write<Result, Input> = ReturnType<typeof useWrite<Result, Input>>;

/** What an editor submits. `base` is the version that `values` started from, or undefined for a new record. */
export type FormSubmission<Stored, Values> = {
  base: Stored | undefined;
  values: Values;
};

/** A mutation that takes effect once: it ignores a double tap, and repeats its idempotency key until the outcome is known. */
export function useWrite<Result, Input = void>({
  name,
  send,
  onSuccess,
  onError,
}: WriteOptions<Result, Input>) {
  const api = useApi();
  const [unconfirmedKey, setUnconfirmedKey] = useState(
    useRestoredDraft(`write:${name}`),
  );
  useOpenDraft(`write:${name}`, unconfirmedKey);
  const isRetryRef = useRef(false);

  async function sendWithKey(input: Input): Promise<Result> {
    isRetryRef.current = unconfirmedKey !== undefined;
    const key = unconfirmedKey ?? createUuid();
    setUnconfirmedKey(key);
    try {
      return await send(createWriteClient(api, key), input);
    } catch (error) {
      throw hasErrorCode(
        error,
        'NETWORK_ERROR',
        'TIMEOUT',
        'UNEXPECTED_RESPONSE',
      )
        ? new UnconfirmedWriteError(error.code)
        : error;
    }
  }

  const mutation = useGuardedMutation({
    mutationFn: sendWithKey,
    onSuccess: result => onSuccess?.(result),
    onError(error, input) {
      const earlierResult = findEarlierResult<Result>(error);
      return earlierResult === undefined
        ? onError?.(error, input)
        : onSuccess?.(earlierResult);
    },
    onSettled(_result, error) {
      const isEarlierOutcomeUnknown =
        isRetryRef.current && isRefusedBeforeKeyLookup(error);
      if (!isOutcomeUnknown(error) && !isEarlierOutcomeUnknown) {
        setUnconfirmedKey(undefined);
      }
    },
  });

  return {
    ...mutation,
    /** True from a request until the server states its outcome. A change that arrives meanwhile may be this write's own. */
    isUnconfirmed: unconfirmedKey !== undefined,
    /** Clears the error. The next call repeats the key of an unconfirmed write. */
    clearError: mutation.reset,
    /** Clears the error, and makes the next call a new write. */
    reset() {
      mutation.reset();
      setUnconfirmedKey(undefined);
    },
  };
}

/** Returns the result of an attempt that took effect although its response was lost, when the retry had other input. */
export function findEarlierResult<Result>(error: unknown): Result | undefined {
  // The server scopes a key to one method and path, so the result has the type of the refused request's own.
  return hasErrorCode(error, 'IDEMPOTENCY_KEY_REUSED')
    ? (error.problem?.earlierResult as Result | undefined)
    : undefined;
}

/** SESSION_ENDED precedes the server's lookup of the key, so it says nothing about an earlier attempt. */
function isOutcomeUnknown(error: Error | null): boolean {
  return (
    isConnectionError(error) ||
    hasErrorCode(
      error,
      'UNEXPECTED_RESPONSE',
      'INTERNAL_ERROR',
      'DATABASE_UNAVAILABLE',
      'SESSION_ENDED',
    )
  );
}

function isRefusedBeforeKeyLookup(error: Error | null): boolean {
  return hasErrorCode(
    error,
    'NOT_PERMITTED',
    'INVALID_REQUEST',
    'BODY_TOO_LARGE',
  );
}
