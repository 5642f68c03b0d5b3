import {getOnlyRow, type Queryable} from '../db/pool.js';

export async function countEnrolledNumbers(
  database: Queryable,
  cardNumbers: string[],
): Promise<number> {
  const result = await database.query<{count: number}>(
    'SELECT count(*)::integer FROM cards WHERE number_value = ANY($1)',
    [cardNumbers],
  );
  return getOnlyRow(result).count;
}
