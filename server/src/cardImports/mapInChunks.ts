import {setImmediate} from 'node:timers/promises';

const ITEMS_PER_ITERATION = 25;

/** Yields to the event loop between chunks, so that 20,000 rows delay no door command. */
export async function mapInChunks<Item, Result>(
  items: Item[],
  convertItem: (item: Item) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    if (results.push(convertItem(item)) % ITEMS_PER_ITERATION === 0) {
      await setImmediate();
    }
  }
  return results;
}
