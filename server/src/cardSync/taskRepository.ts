import type {Queryable} from '../db/pool.js';
import {PRIORITY_BY_CAUSE} from './priorities.js';
import type {SyncFailureReason} from './schemas.js';
import {
  CHUNK_SIZE,
  SYNC_ITEM_COLUMNS,
  WITH_CONTROLLER_GRANTS,
  type SyncItem,
} from './syncItem.js';

/** The next items of one controller's task. */
export type SyncChunk = {
  controllerId: string;
  batchId: string;
  items: SyncItem[];
};

/** Returns each pair for which a task is queued. A reconciliation counts as a bulk load. */
export async function findQueuedPriorities(
  database: Queryable,
): Promise<{controllerId: string; priority: number}[]> {
  // One index probe per pair: an offline controller can have thousands of tasks.
  const {rows} = await database.query<{controllerId: string; priority: number}>(
    `SELECT id AS "controllerId", task.priority
     FROM controllers CROSS JOIN unnest($1::smallint[]) AS priorities (priority)
     CROSS JOIN LATERAL (
       SELECT priority FROM card_sync_tasks
       WHERE controller_id = controllers.id AND priority = priorities.priority
       ORDER BY batch_id LIMIT 1
     ) AS task
     WHERE EXISTS (SELECT FROM card_sync_tasks)
     UNION ALL SELECT controller_id, $2 FROM card_reconciliations`,
    [Object.values(PRIORITY_BY_CAUSE), PRIORITY_BY_CAUSE.bulkLoad],
  );
  return rows;
}

/** Reads the most urgent task that has one of `priorities`. */
export async function findNextChunk(
  database: Queryable,
  controllerId: string,
  priorities: number[],
): Promise<SyncChunk | null> {
  const tasks = await database.query<{batchId: string; lastValue: string}>(
    `SELECT batch_id AS "batchId", last_number_value AS "lastValue" FROM card_sync_tasks
     WHERE controller_id = $1 AND priority = ANY($2) ORDER BY priority, batch_id LIMIT 1`,
    [controllerId, priorities],
  );
  const [task] = tasks.rows;
  if (!task) {
    return null;
  }
  const {rows: items} = await database.query<SyncItem>(
    `${WITH_CONTROLLER_GRANTS}
     SELECT ${SYNC_ITEM_COLUMNS}
     FROM (
       SELECT number_value, card_id FROM card_sync_items
       WHERE batch_id = $2 AND number_value > $3 ORDER BY number_value LIMIT $4
     ) AS item
     LEFT JOIN cards ON cards.number_value = item.number_value AND state = 'active'
     ORDER BY item.number_value`,
    [controllerId, task.batchId, task.lastValue, CHUNK_SIZE],
  );
  return {controllerId, batchId: task.batchId, items};
}

/**
 * Records that the first `sentCount` items of `chunk` were sent. The last task of a
 * batch deletes the batch's items, so calls for one batch must not run concurrently.
 */
export async function saveTaskProgress(
  database: Queryable,
  {controllerId, batchId, items}: SyncChunk,
  sentCount: number,
): Promise<void> {
  if (sentCount === items.length && items.length < CHUNK_SIZE) {
    await database.query(
      `WITH deleted_task AS (DELETE FROM card_sync_tasks WHERE batch_id = $1 AND controller_id = $2)
       DELETE FROM card_sync_items
       WHERE batch_id = $1
         AND NOT EXISTS (SELECT FROM card_sync_tasks WHERE batch_id = $1 AND controller_id <> $2)`,
      [batchId, controllerId],
    );
  } else if (sentCount > 0) {
    await database.query(
      'UPDATE card_sync_tasks SET last_number_value = $3 WHERE batch_id = $1 AND controller_id = $2',
      [batchId, controllerId, items[sentCount - 1]?.numberValue],
    );
  }
}

/** A null `reason` clears the failure. */
export async function saveFailure(
  database: Queryable,
  controllerId: string,
  numberValue: string,
  reason: SyncFailureReason | null,
): Promise<void> {
  if (reason === null) {
    await database.query(
      'DELETE FROM card_sync_failures WHERE controller_id = $1 AND number_value = $2',
      [controllerId, numberValue],
    );
    return;
  }
  await database.query(
    `INSERT INTO card_sync_failures (controller_id, number_value, reason) VALUES ($1, $2, $3)
     ON CONFLICT (number_value, controller_id) DO UPDATE SET reason = excluded.reason`,
    [controllerId, numberValue, reason],
  );
}
