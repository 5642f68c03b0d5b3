import {z} from 'zod';
import {ProblemError} from './problem.js';

export type Page<Item> = {items: Item[]; nextCursor: string | null};

export const pageQuerySchema = z.object({
  cursor: z.string().max(2000).optional(),
  limit: z.coerce.number().int().min(1).max(200).default(50),
});

export function createPageSchema<Item extends z.ZodType>(itemSchema: Item) {
  return z.object({
    items: z.array(itemSchema),
    nextCursor: z.string().nullable(),
  });
}

export function createSinglePage<Item>(items: Item[]): Page<Item> {
  return {items, nextCursor: null};
}

/** Builds a page from up to `limit + 1` rows; the extra row shows that another page exists. */
export function createKeysetPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => string[],
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastItem = items.at(-1);
  if (rows.length <= limit || !lastItem) {
    return createSinglePage(items);
  }
  return {
    items,
    nextCursor: Buffer.from(JSON.stringify(getSortKey(lastItem))).toString(
      'base64url',
    ),
  };
}

export function decodeCursor<SortKey>(
  cursor: string | undefined,
  sortKeySchema: z.ZodType<SortKey>,
): SortKey | null {
  if (cursor === undefined) {
    return null;
  }
  try {
    return sortKeySchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
  } catch {
    throw new ProblemError(
      'INVALID_REQUEST',
      'cursor is not a nextCursor value of this list',
    );
  }
}
