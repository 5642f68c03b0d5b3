import {ipKeyGenerator} from 'express-rate-limit';
import {LRUCache} from 'lru-cache';
import pLimit, {type LimitFunction} from 'p-limit';
import {ProblemError} from '../common/problem.js';

const WINDOW_MS = 60_000;
const MAX_ADDRESS_COUNT = 10_000;
/** Each hash takes 19 MB and one of libuv's four threads; two stay free for other addresses and for files. */
const MAX_RUNNING_COUNT = 2;
const MAX_WAITING_COUNT = 1000;
/** Wrong credentials and a locked account. Full seats and server faults say nothing about a password. */
const FAILURE_STATUSES = [401, 423];

export type SignInLimiter = ReturnType<typeof createSignInLimiter>;

/**
 * Limits the failed sign-ins of each client address, or of each known device. A whole shift may sign in from one address,
 * so attempts wait for their turn, and no more run at once than the address may still fail.
 */
export function createSignInLimiter(maxFailuresPerMinute: number) {
  const queuesByAddress = new LRUCache<string, LimitFunction>({
    max: MAX_ADDRESS_COUNT,
  });
  // The window starts with an address's first failure.
  const failureCountsByAddress = new LRUCache<string, number>({
    max: MAX_ADDRESS_COUNT,
    ttl: WINDOW_MS,
    noUpdateTTL: true,
  });

  const getFailureCount = (key: string) => failureCountsByAddress.get(key) ?? 0;

  function getConcurrency(key: string): number {
    const remainingCount = maxFailuresPerMinute - getFailureCount(key);
    return Math.max(1, Math.min(MAX_RUNNING_COUNT, remainingCount));
  }

  function requireFailuresBelowLimit(key: string) {
    if (getFailureCount(key) >= maxFailuresPerMinute) {
      const remainingMs = failureCountsByAddress.getRemainingTTL(key);
      throw new ProblemError(
        'TOO_MANY_REQUESTS',
        `${maxFailuresPerMinute} sign-ins from this address failed within a minute`,
        {retryAfterSeconds: Math.ceil(remainingMs / 1000)},
      );
    }
  }

  async function runAttempt<Result>(
    address: string,
    attempt: () => Promise<Result>,
  ): Promise<Result> {
    // An IPv6 client can choose any address of its subnet.
    const key = ipKeyGenerator(address);
    const queue = queuesByAddress.get(key) ?? pLimit(getConcurrency(key));
    queuesByAddress.set(key, queue);
    if (queue.pendingCount >= MAX_WAITING_COUNT) {
      throw new ProblemError(
        'TOO_MANY_REQUESTS',
        `${MAX_WAITING_COUNT} sign-ins from this address are waiting`,
      );
    }
    return queue(async () => {
      try {
        requireFailuresBelowLimit(key);
        return await attempt();
      } catch (error) {
        if (
          error instanceof ProblemError &&
          FAILURE_STATUSES.includes(error.status)
        ) {
          failureCountsByAddress.set(key, getFailureCount(key) + 1);
        }
        throw error;
      } finally {
        queue.concurrency = getConcurrency(key);
      }
    });
  }

  return {runAttempt};
}
