import type {Pool} from 'pg';
import {runInTransaction, type Queryable} from '../db/pool.js';
import type {SyncFailureReason} from './schemas.js';

const CHUNK_SIZE = 200;

/** A queued number, with the active card that has it now. */
export type SyncItem = {
  numberValue: string;
  /** The card that was queued; the number may have moved to `cardId` since. */
  queuedCardId: string;
  cardId: string | null;
  encryptedPin: Buffer | null;
  validFrom: string | null;
  expiresOn: string | null;
  /** Pairs on this controller only. Empty when the number must open nothing. */
  grants: [accessPointId: string, scheduleId: string][];
};

/** The next items of one controller's most urgent task. */
export type SyncChunk = {
  controllerId: string;
  batchId: string;
  items: SyncItem[];
};

export type SyncResult = {item: SyncItem; failure: SyncFailureReason | null};

export async function findNextChunk(
  database: Queryable,
  controllerId: string,
): Promise<SyncChunk | null> {
  const tasks = await database.query<{batchId: string; lastValue: string}>(
    `SELECT batch_id AS "batchId", last_number_value AS "lastValue" FROM card_sync_tasks
     WHERE controller_id = $1 ORDER BY priority, batch_id LIMIT 1`,
    [controllerId],
  );
  const [task] = tasks.rows;
  if (!task) {
    return null;
  }
  const {rows: items} = await database.query<SyncItem>(
    `WITH controller_grants AS MATERIALIZED (SELECT * FROM access_grants WHERE controller_id = $1)
     SELECT item.number_value AS "numberValue", item.card_id AS "queuedCardId", cards.id AS "cardId",
       encrypted_pin AS "encryptedPin", valid_from AS "validFrom", expires_on AS "expiresOn",
       ARRAY(
         SELECT DISTINCT ARRAY[access_point_id, schedule_id]
         FROM card_access_levels JOIN controller_grants USING (access_level_id)
         WHERE card_id = cards.id
       ) AS grants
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

/** Records `results`, which cover the first items of `chunk` in order, and drops what no controller needs any more. */
export function saveSyncResults(
  database: Pool,
  {controllerId, batchId, items}: SyncChunk,
  results: SyncResult[],
): Promise<void> {
  return runInTransaction(database, async transaction => {
    await replaceFailures(transaction, controllerId, results);
    const isTaskComplete =
      results.length === items.length && items.length < CHUNK_SIZE;
    if (isTaskComplete) {
      await deleteTask(transaction, batchId, controllerId);
    } else {
      await transaction.query(
        `UPDATE card_sync_tasks SET last_number_value = coalesce($3, last_number_value)
         WHERE batch_id = $1 AND controller_id = $2`,
        [batchId, controllerId, results.at(-1)?.item.numberValue],
      );
    }
  });
}

async function deleteTask(
  transaction: Queryable,
  batchId: string,
  controllerId: string,
): Promise<void> {
  await transaction.query(
    'DELETE FROM card_sync_tasks WHERE batch_id = $1 AND controller_id = $2',
    [batchId, controllerId],
  );
  await transaction.query(
    `DELETE FROM card_sync_items
     WHERE batch_id = $1 AND NOT EXISTS (SELECT FROM card_sync_tasks WHERE batch_id = $1)`,
    [batchId],
  );
}

async function replaceFailures(
  transaction: Queryable,
  controllerId: string,
  results: SyncResult[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM card_sync_failures WHERE controller_id = $1 AND number_value = ANY($2)',
    [controllerId, results.map(({item}) => item.numberValue)],
  );
  const failedResults = results.filter(({failure}) => failure !== null);
  if (failedResults.length > 0) {
    await transaction.query(
      `INSERT INTO card_sync_failures (controller_id, number_value, reason)
       SELECT $1::text, * FROM unnest($2::numeric[], $3::text[])`,
      [
        controllerId,
        failedResults.map(({item}) => item.numberValue),
        failedResults.map(({failure}) => failure),
      ],
    );
  }
}
