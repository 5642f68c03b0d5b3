import {setImmediate} from 'node:timers/promises';
import {describe, expect, it, vi} from 'vitest';
import {createSignInLimiter} from '../../src/auth/rateLimiter.js';
import {ProblemError} from '../../src/common/problem.js';

const MAX_FAILURE_COUNT = 5;

async function succeedAttempt() {
  await setImmediate();
  return 'signedIn';
}

const createFailingAttempt = (code: ProblemError['code']) =>
  vi.fn(async (): Promise<string> => {
    await setImmediate();
    throw new ProblemError(code, 'Refused by the test');
  });

function createFixture() {
  const {runAttempt} = createSignInLimiter(MAX_FAILURE_COUNT);
  /** Resolves with the result or the problem code of each of `attemptCount` concurrent attempts. */
  return (
    attemptCount: number,
    attempt: () => Promise<string>,
    address = '192.0.2.1',
  ) =>
    Promise.all(
      Array.from({length: attemptCount}, () =>
        runAttempt(address, attempt).catch((error: ProblemError) => error.code),
      ),
    );
}

describe('sign-in limiter', () => {
  it('admits 200 concurrent correct sign-ins from one address', async () => {
    const runAttempts = createFixture();

    const results = await runAttempts(200, succeedAttempt);

    expect(new Set(results)).toEqual(new Set(['signedIn']));
  });

  it('verifies no more concurrent wrong passwords than the limit', async () => {
    const runAttempts = createFixture();
    const attempt = createFailingAttempt('INVALID_CREDENTIALS');

    await runAttempts(50, attempt);

    expect(attempt).toHaveBeenCalledTimes(MAX_FAILURE_COUNT);
  });

  it.each(['LICENSE_SEATS_FULL', 'DATABASE_UNAVAILABLE'] as const)(
    'does not count %s as a failure',
    async code => {
      const runAttempts = createFixture();
      await runAttempts(MAX_FAILURE_COUNT, createFailingAttempt(code));

      const results = await runAttempts(1, succeedAttempt);

      expect(results).toEqual(['signedIn']);
    },
  );

  it.each([
    ['another IPv4 address', '192.0.2.1', '192.0.2.2', 'signedIn'],
    ['its IPv6 subnet', '2001:db8::1', '2001:db8::2', 'TOO_MANY_REQUESTS'],
  ])(
    'after an address reaches the limit, answers %s accordingly',
    async (_description, failingAddress, otherAddress, expectedResult) => {
      const runAttempts = createFixture();
      const attempt = createFailingAttempt('ACCOUNT_LOCKED');
      await runAttempts(MAX_FAILURE_COUNT, attempt, failingAddress);

      const results = await runAttempts(1, succeedAttempt, otherAddress);

      expect(results).toEqual([expectedResult]);
    },
  );

  it('refuses the attempts that exceed the length of the queue', async () => {
    const runAttempts = createFixture();

    const results = await runAttempts(1100, succeedAttempt);

    expect(results.at(-1)).toBe('TOO_MANY_REQUESTS');
  });
});
