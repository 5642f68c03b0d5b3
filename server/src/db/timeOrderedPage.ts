import {z} from 'zod';
import {decodeCursor, pageQuerySchema} from '../common/pagination.js';
import {numericIdSchema, timestampSchema} from '../common/schemas.js';

const sortKeySchema = z.tuple([timestampSchema, numericIdSchema]);

/** The query parameters of a list that is ordered by (time, id), newest first. */
export const timeOrderedQuerySchema = z
  .strictObject({
    ...pageQuerySchema.shape,
    from: timestampSchema.optional().describe('Inclusive'),
    to: timestampSchema.optional().describe('Inclusive'),
  })
  .refine(({from, to}) => !from || !to || new Date(from) <= new Date(to), {
    path: ['to'],
    message: 'Must not be before from',
  });

export const timeOrderSchema = z.enum(['newestFirst', 'oldestFirst']);

type TimeOrderedQuery = z.output<typeof timeOrderedQuerySchema> & {
  order?: z.output<typeof timeOrderSchema>;
};

export function getTimeSortKey(item: {time: string; id: string}): string[] {
  return [item.time, item.id];
}

/**
 * Collects the WHERE conditions of such a list, starting with its time range and cursor.
 * An absent filter adds no condition, so the planner can choose the index of those present.
 */
export function createTimeOrderedFilter({
  from,
  to,
  cursor,
  order,
}: TimeOrderedQuery) {
  const isAscending = order === 'oldestFirst';
  const conditions = ['true'];
  const values: unknown[] = [];

  /** Returns the placeholder of `value`. */
  function bindValue(value: unknown): string {
    return `$${values.push(value)}`;
  }

  function addComparison(column: string, operator: string, value: unknown) {
    if (value !== undefined) {
      conditions.push(`${column} ${operator} ${bindValue(value)}`);
    }
  }

  // PostgreSQL rejects an offset beyond 15:59 in text, which ISO 8601 allows.
  addComparison('time', '>=', from && new Date(from));
  addComparison('time', '<=', to && new Date(to));
  const sortKey = decodeCursor(cursor, sortKeySchema);
  if (sortKey) {
    const [time, id] = sortKey;
    conditions.push(
      `(time, id) ${isAscending ? '>' : '<'} (${bindValue(new Date(time))}, ${bindValue(id)})`,
    );
  }
  const orderClause = isAscending
    ? 'ORDER BY time, id'
    : 'ORDER BY time DESC, id DESC';
  return {orderClause, conditions, values, bindValue, addComparison};
}
