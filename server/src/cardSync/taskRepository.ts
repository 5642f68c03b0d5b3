import type {Queryable} from '../db/pool.js';
import {PRIORITY_BY_CAUSE} from './priorities.js';
import type {SyncFailureReason} from './schemas.js';
import {
  buildControllerGrants,
  buildSyncItemColumns,
  CHUNK_SIZE,
  type SyncItem,
} from './syncItem.js';

/** The next items of one controller's task. */
export type SyncChunk = {batchId: string; items: SyncItem[]};

export type TaskProgress = {
  controllerId: string;
  batchId: string;
  /** The last number sent, or null when the task is complete. */
  lastNumberValue: string | null;
};

/** A task without further items yields one row whose `numberValue` is null. */
type ChunkRow = {controllerId: string; batchId: string} & (
  SyncItem | {numberValue: null}
);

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

/** Reads each controller's most urgent task that has one of `priorities`, and returns the chunks by controller id. */
export async function findNextChunks(
  database: Queryable,
  controllerIds: string[],
  priorities: number[],
): Promise<Map<string, SyncChunk>> {
  const {rows} = await database.query<ChunkRow>(
    `SELECT controller.id AS "controllerId", task.batch_id AS "batchId", chunk.*
     FROM unnest($1::text[]) AS controller (id)
     CROSS JOIN LATERAL (
       SELECT batch_id, last_number_value FROM card_sync_tasks
       WHERE controller_id = controller.id AND priority = ANY($2) ORDER BY priority, batch_id LIMIT 1
     ) AS task
     LEFT JOIN LATERAL (
       ${buildControllerGrants('controller.id')}
       SELECT ${buildSyncItemColumns('controller.id')}
       FROM (
         SELECT number_value, card_id FROM card_sync_items
         WHERE batch_id = task.batch_id AND number_value > task.last_number_value
         ORDER BY number_value LIMIT $3
       ) AS item
       LEFT JOIN LATERAL (
         SELECT * FROM card_credentials WHERE number_value = item.number_value LIMIT 1
       ) AS cards ON true
     ) AS chunk ON true
     ORDER BY chunk."numberValue"`,
    [controllerIds, priorities, CHUNK_SIZE],
  );
  const chunksByControllerId = new Map<string, SyncChunk>();
  for (const row of rows) {
    const chunk = chunksByControllerId.get(row.controllerId) ?? {
      batchId: row.batchId,
      items: [],
    };
    chunksByControllerId.set(row.controllerId, chunk);
    if (row.numberValue !== null) {
      chunk.items.push(row);
    }
  }
  return chunksByControllerId;
}

/** The last task of a batch deletes the batch's items, so calls for one batch must not run concurrently. */
export async function saveTaskProgress(
  database: Queryable,
  progress: TaskProgress[],
): Promise<void> {
  await database.query(
    `WITH progress AS (
       SELECT * FROM jsonb_to_recordset($1)
         AS progress ("controllerId" text, "batchId" bigint, "lastNumberValue" numeric)
     ), updated AS (
       UPDATE card_sync_tasks SET last_number_value = "lastNumberValue" FROM progress
       WHERE batch_id = "batchId" AND controller_id = "controllerId" AND "lastNumberValue" IS NOT NULL
     ), deleted AS (
       DELETE FROM card_sync_tasks USING progress
       WHERE batch_id = "batchId" AND controller_id = "controllerId" AND "lastNumberValue" IS NULL
       RETURNING batch_id
     )
     DELETE FROM card_sync_items WHERE batch_id = ANY (ARRAY(
       SELECT batch_id FROM deleted GROUP BY batch_id
       HAVING count(*) = (SELECT count(*) FROM card_sync_tasks WHERE batch_id = deleted.batch_id)
     ))`,
    [JSON.stringify(progress)],
  );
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
