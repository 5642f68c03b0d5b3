import {getOnlyRow, type Queryable} from '../db/pool.js';
import {getPriority, PRIORITY_BY_CAUSE, type SyncCause} from './priorities.js';

type QueuedCard = {id: string; number: string};

/**
 * Queues the numbers of `cards`, and the spares lent to them, for every controller on which one of `accessLevelIds`
 * grants access. Returns the id of the batch, or null when nothing was queued.
 */
export async function enqueueCards(
  transaction: Queryable,
  cause: SyncCause,
  cards: QueuedCard[],
  accessLevelIds: string[],
): Promise<string | null> {
  if (cards.length === 0) {
    return null;
  }
  const controllerIds = await findAffectedControllerIds(
    transaction,
    cause === 'revocation' ? cards : [],
    accessLevelIds,
  );
  if (controllerIds.length === 0) {
    return null;
  }
  const batchId = await createBatchId(transaction);
  await insertBatchItems(transaction, batchId, cards);
  await insertBatchTasks(
    transaction,
    batchId,
    getPriority(cause, cards.length),
    controllerIds,
  );
  return batchId;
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
  if (controllerIds.length === 0) {
    return;
  }
  const batchId = await createBatchId(transaction);
  // A card without a credential is off the controllers, or its revocation is already queued.
  const {rowCount} = await transaction.query(
    `INSERT INTO card_sync_items (batch_id, number_value, card_id)
     SELECT $1, number_value, id FROM card_credentials
     WHERE id IN (SELECT card_id FROM card_access_levels WHERE access_level_id = $2)`,
    [batchId, accessLevelId],
  );
  if (rowCount !== 0) {
    await insertBatchTasks(
      transaction,
      batchId,
      PRIORITY_BY_CAUSE.bulkEdit,
      controllerIds,
    );
  }
}

/** A controller that a level has lost holds the level's cards until its background lane reaches them, so it counts for `revokedCards`. */
async function findAffectedControllerIds(
  transaction: Queryable,
  revokedCards: QueuedCard[],
  accessLevelIds: string[],
): Promise<string[]> {
  const {rows} = await transaction.query<{id: string}>(
    `SELECT controller_id AS id FROM access_level_controllers WHERE access_level_id = ANY($1)
     UNION
     SELECT controller_id FROM card_sync_items JOIN card_sync_tasks USING (batch_id)
     WHERE number_value = ANY($2::numeric[]) AND number_value > last_number_value`,
    [accessLevelIds, revokedCards.map(card => card.number)],
  );
  return rows.map(row => row.id);
}

async function createBatchId(transaction: Queryable): Promise<string> {
  const result = await transaction.query<{id: string}>(
    "SELECT nextval('card_sync_batch_sequence') AS id",
  );
  return getOnlyRow(result).id;
}

async function insertBatchItems(
  transaction: Queryable,
  batchId: string,
  cards: QueuedCard[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO card_sync_items (batch_id, number_value, card_id)
     SELECT DISTINCT ON (number_value) $1::bigint, * FROM (
       SELECT * FROM unnest($2::numeric[], $3::uuid[])
       UNION ALL SELECT loan_number, id FROM cards WHERE loan_number IS NOT NULL AND id = ANY($3)
     ) AS items (number_value, card_id)`,
    [batchId, cards.map(card => card.number), cards.map(card => card.id)],
  );
}

async function insertBatchTasks(
  transaction: Queryable,
  batchId: string,
  priority: number,
  controllerIds: string[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO card_sync_tasks (batch_id, priority, controller_id)
     SELECT $1, $2, unnest($3::text[])`,
    [batchId, priority, controllerIds],
  );
}

/** Stores the level's current grants per controller, and returns the controllers whose grants changed. No access point has the id "$isResponder". */
async function updateLevelControllers(
  transaction: Queryable,
  accessLevelId: string,
): Promise<string[]> {
  const {rows} = await transaction.query<{id: string}>(
    `WITH current_grants AS (
       SELECT access_grants.controller_id, jsonb_object_agg(
           access_point_id,
           CASE WHEN is_pin_required THEN jsonb_build_object('intervalsWithPin', intervals) ELSE intervals END
         ) || CASE WHEN bool_or(is_responder) THEN '{"$isResponder": true}'::jsonb ELSE '{}' END AS grants
       FROM access_grants JOIN access_points ON access_points.id = access_point_id
       WHERE access_level_id = $1 GROUP BY 1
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
