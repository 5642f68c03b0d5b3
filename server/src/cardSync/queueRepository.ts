import {getOnlyRow, type Queryable} from '../db/pool.js';

/** A controller takes the lowest value first, and equal values in the order queued. */
const PRIORITY_BY_CAUSE = {
  /** An edit that may take access away from specific cards. */
  revocation: 0,
  enrollment: 1,
  levelChange: 2,
  bulkLoad: 3,
} as const;

type SyncCause = keyof typeof PRIORITY_BY_CAUSE;

/** Queues the numbers of `cards` for every controller on which one of `accessLevelIds` grants access. */
export async function enqueueCards(
  transaction: Queryable,
  cause: SyncCause,
  cards: {id: string; number: string}[],
  accessLevelIds: string[],
): Promise<void> {
  const {rows} = await transaction.query<{id: string}>(
    'SELECT DISTINCT controller_id AS id FROM access_level_controllers WHERE access_level_id = ANY($1)',
    [accessLevelIds],
  );
  if (rows.length === 0 || cards.length === 0) {
    return;
  }
  const controllerIds = rows.map(row => row.id);
  await transaction.query(
    `INSERT INTO card_sync_items (batch_id, number_value, card_id)
     SELECT DISTINCT $1::bigint, * FROM unnest($2::numeric[], $3::uuid[])`,
    [
      await insertBatchTasks(transaction, cause, controllerIds),
      cards.map(card => card.number),
      cards.map(card => card.id),
    ],
  );
}

/** Queues a level's cards for each controller on which its grants differ from those last queued. */
export async function enqueueLevelChange(
  transaction: Queryable,
  accessLevelId: string,
): Promise<void> {
  const controllerIds = await updateLevelControllers(
    transaction,
    accessLevelId,
  );
  if (controllerIds.length > 0) {
    await enqueueMembers(
      transaction,
      'levelChange',
      [accessLevelId],
      controllerIds,
    );
  }
}

/** Queues every card that `controllerId` should hold. */
export async function enqueueControllerReload(
  transaction: Queryable,
  controllerId: string,
): Promise<void> {
  const {rows} = await transaction.query<{id: string}>(
    'SELECT access_level_id AS id FROM access_level_controllers WHERE controller_id = $1',
    [controllerId],
  );
  const accessLevelIds = rows.map(row => row.id);
  await enqueueMembers(transaction, 'bulkLoad', accessLevelIds, [controllerId]);
}

/** Takes active cards only. A card in another state is off the controllers, or its removal is already queued. */
async function enqueueMembers(
  transaction: Queryable,
  cause: SyncCause,
  accessLevelIds: string[],
  controllerIds: string[],
): Promise<void> {
  const {rowCount} = await transaction.query(
    'SELECT FROM access_levels WHERE id = ANY($1) AND card_count > 0',
    [accessLevelIds],
  );
  if (rowCount === 0) {
    return;
  }
  await transaction.query(
    `INSERT INTO card_sync_items (batch_id, number_value, card_id)
     SELECT $1, number_value, id FROM cards
     WHERE state = 'active'
       AND id IN (SELECT card_id FROM card_access_levels WHERE access_level_id = ANY($2))`,
    [await insertBatchTasks(transaction, cause, controllerIds), accessLevelIds],
  );
}

/** Returns the id of the new batch. */
async function insertBatchTasks(
  transaction: Queryable,
  cause: SyncCause,
  controllerIds: string[],
): Promise<string> {
  const result = await transaction.query<{batchId: string}>(
    `INSERT INTO card_sync_tasks (batch_id, priority, controller_id)
     SELECT (SELECT nextval('card_sync_batch_sequence')), $1, unnest($2::text[])
     RETURNING batch_id AS "batchId"`,
    [PRIORITY_BY_CAUSE[cause], controllerIds],
  );
  return getOnlyRow(result).batchId;
}

/** Stores the level's current grants per controller, and returns the controllers whose grants changed. */
async function updateLevelControllers(
  transaction: Queryable,
  accessLevelId: string,
): Promise<string[]> {
  const {rows} = await transaction.query<{id: string}>(
    `WITH current_grants AS (
       SELECT controller_id, jsonb_object_agg(access_point_id, intervals) AS grants
       FROM access_grants WHERE access_level_id = $1 GROUP BY controller_id
     ), deleted AS (
       DELETE FROM access_level_controllers
       WHERE access_level_id = $1 AND controller_id NOT IN (SELECT controller_id FROM current_grants)
       RETURNING controller_id
     ), upserted AS (
       INSERT INTO access_level_controllers AS stored (access_level_id, controller_id, grants)
       SELECT $1, controller_id, grants FROM current_grants
       ON CONFLICT (access_level_id, controller_id) DO UPDATE SET grants = excluded.grants
       WHERE stored.grants <> excluded.grants
       RETURNING controller_id
     )
     SELECT controller_id AS id FROM deleted UNION ALL SELECT controller_id FROM upserted`,
    [accessLevelId],
  );
  return rows.map(row => row.id);
}
