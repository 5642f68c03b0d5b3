export type Random = ReturnType<typeof createRandom>;

/** A linear congruential generator, so that every seeded database holds the same people. */
export function createRandom(seed: number) {
  let state = seed;

  /** From 0 (inclusive) to 1 (exclusive). */
  function drawFraction(): number {
    state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0;
    return state / 2 ** 32;
  }

  /** From `min` (inclusive) to `max` (exclusive). */
  function drawInteger(min: number, max: number): number {
    return min + Math.floor(drawFraction() * (max - min));
  }

  function pickItem<Item>(items: readonly Item[]): Item {
    const item = items[drawInteger(0, items.length)];
    if (item === undefined) {
      throw new RangeError('items is empty');
    }
    return item;
  }

  return {
    drawInteger,
    pickItem,
    drawBoolean: (probability: number) => drawFraction() < probability,
  };
}
