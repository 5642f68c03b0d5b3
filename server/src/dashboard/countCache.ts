const MIN_CACHED_COUNT = 2000;
const MAX_AGE_MS = 1000;

export type CountCache = ReturnType<typeof createCountCache>;

/** The cost of counting rows grows with the result, so a large count is reused for a second. A small one is always current. */
export function createCountCache() {
  const entriesByKey = new Map<string, {count: number; time: number}>();

  async function getCount(
    key: string,
    countRows: () => Promise<number>,
  ): Promise<number> {
    const time = Date.now();
    const entry = entriesByKey.get(key);
    // The absolute value also expires an entry after the clock is set back.
    if (entry && Math.abs(time - entry.time) < MAX_AGE_MS) {
      return entry.count;
    }
    const count = await countRows();
    if (count >= MIN_CACHED_COUNT) {
      entriesByKey.set(key, {count, time});
    }
    return count;
  }

  return {getCount};
}
