import {afterEach, beforeEach, expect, it, vi} from 'vitest';
import {
  getCardQueueDelayMs,
  getMailDelayMs,
} from '../../src/equipmentStatus/checkDelays.js';
import {startPeriodicCheck} from '../../src/equipmentStatus/periodicCheck.js';

const HOUR_MS = 3_600_000;

beforeEach(() => {
  vi.useFakeTimers();
});

afterEach(() => {
  vi.useRealTimers();
});

it('repeats a refused mail login once an hour', async () => {
  const runCheck = vi.fn(async () =>
    getMailDelayMs({state: 'fault', cause: 'mailLoginRefused'}),
  );
  startPeriodicCheck(runCheck, 1000, vi.fn());

  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(runCheck).toHaveBeenCalledTimes(2);
});

it('repeats a check that has failed', async () => {
  const runCheck = vi.fn().mockRejectedValue(new Error('Connection lost'));
  startPeriodicCheck(runCheck, 1000, vi.fn());

  await vi.advanceTimersByTimeAsync(1000);

  expect(runCheck).toHaveBeenCalledTimes(2);
});

it('does not repeat a check that was stopped during its run', async () => {
  const runCheck = vi.fn(async () => 1000);
  startPeriodicCheck(runCheck, 1000, vi.fn()).stop();

  await vi.advanceTimersByTimeAsync(HOUR_MS);

  expect(runCheck).toHaveBeenCalledTimes(1);
});

it.each([
  [1, 2000],
  [300, 15_000],
  [20_000, 60_000],
])(
  'follows a queue count of %d ms with a delay of %d ms',
  (durationMs, expectedMs) => {
    expect(getCardQueueDelayMs(durationMs)).toBe(expectedMs);
  },
);
