import type {Queryable} from '../../src/db/pool.js';

export async function hasQueuedTasks(database: Queryable): Promise<boolean> {
  const {rows} = await database.query(
    'SELECT FROM card_sync_tasks UNION ALL SELECT FROM card_reconciliations LIMIT 1',
  );
  return rows.length > 0;
}
