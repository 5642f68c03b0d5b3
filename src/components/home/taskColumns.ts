const MIN_TILE_WIDTH = 168;
const MAX_COLUMN_COUNT = 4;
/** The grid's width on the smallest phones, where tiles omit their icons. */
const MIN_TWO_COLUMN_WIDTH = 280;

/** Returns the fewest columns that give the fewest rows, so that the rows are about equally full. `gridWidth` is at a font scale of 1. */
export function getColumnCount(tileCount: number, gridWidth: number): number {
  if (gridWidth < MIN_TWO_COLUMN_WIDTH) {
    return 1;
  }
  const fittingCount = Math.max(2, Math.floor(gridWidth / MIN_TILE_WIDTH));
  const rowCount = Math.ceil(
    tileCount / Math.min(fittingCount, MAX_COLUMN_COUNT),
  );
  return Math.ceil(tileCount / rowCount);
}
