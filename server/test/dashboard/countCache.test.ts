import {afterEach, beforeEach, describe, expect, it, vi} from 'vitest';
import {createCountCache} from '../../src/dashboard/countCache.js';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

describe('the count cache', () => {
  it.each([
    ['recounts a small table at once', 1999, 0, 7],
    ['reuses a large count within a second', 2000, 999, 2000],
    ['recounts a large table after a second', 2000, 1000, 7],
    ['recounts after the clock is set back', 2000, -60_000, 7],
  ])('%s', async (_, firstCount, elapsedMs, expectedCount) => {
    const cache = createCountCache();
    await cache.getCount('cards', async () => firstCount);
    vi.setSystemTime(Date.now() + elapsedMs);

    const count = await cache.getCount('cards', async () => 7);

    expect(count).toBe(expectedCount);
  });

  it('keeps the counts of different keys apart', async () => {
    const cache = createCountCache();
    await cache.getCount('cards', async () => 5000);

    const count = await cache.getCount('events', async () => 9000);

    expect(count).toBe(9000);
  });
});
