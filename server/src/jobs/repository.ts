import type {Queryable} from '../db/pool.js';

/** pg-boss documents its `job` table, and has no method that lists jobs by state. */
export async function findActiveJobIds(
  database: Queryable,
  queueName: string,
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    "SELECT id FROM pgboss.job WHERE name = $1 AND state = 'active'",
    [queueName],
  );
  return rows.map(row => row.id);
}
