import type {Queryable} from '../db/pool.js';
import type {Card} from './schemas.js';

export type SyncState = Pick<Card, 'syncFailure'> & {isSyncPending: boolean};

/**
 * Returns SQL that is true while a matching task has yet to send a matching item. The tasks
 * of a removed controller stay queued in case it returns, but no card waits for them.
 *
 * The queue grows from empty to 100,000 items faster than its statistics follow. The aggregate
 * keeps the planner looking up items by index first, whatever the statistics say.
 */
function buildPendingCondition(itemCondition: string, taskCondition = 'true') {
  return `(
    SELECT coalesce(bool_or(EXISTS (
      SELECT FROM card_sync_tasks AS task
      WHERE task.batch_id = item.batch_id AND task.last_number_value < item.number_value
        AND task.controller_id NOT IN (SELECT id FROM controllers WHERE is_removed)
        AND ${taskCondition}
    )), false)
    FROM card_sync_items AS item WHERE ${itemCondition}
  )`;
}

/** True while a reconciliation that has found differences has yet to reach the card. */
const IS_AWAITING_RECONCILIATION = `(state = 'active' AND EXISTS (
  SELECT FROM card_reconciliations AS reconciliation
  WHERE has_differences AND (last_number_value < cards.number_value OR is_repeat_required)
    AND EXISTS (
      SELECT FROM card_access_levels JOIN access_level_controllers USING (access_level_id)
      WHERE card_id = cards.id AND controller_id = reconciliation.controller_id
    )
))`;

/** Selects a `SyncState` from cards. A failure is hidden while its controller has a newer write of that number queued. */
export const SYNC_STATE_COLUMNS = `
  ${buildPendingCondition('item.card_id = cards.id OR item.number_value = cards.number_value')}
    OR ${IS_AWAITING_RECONCILIATION} AS "isSyncPending",
  (
    SELECT json_build_object('reason', reason, 'controllerName', controllers.name)
    FROM card_sync_failures AS failure
    JOIN controllers ON controllers.id = failure.controller_id
    WHERE failure.number_value = coalesce(loan_number, cards.number_value) AND NOT controllers.is_removed
      AND NOT ${buildPendingCondition('item.number_value = failure.number_value', 'task.controller_id = failure.controller_id')}
    ORDER BY failure.controller_id LIMIT 1
  ) AS "syncFailure"`;

/** Selects a `SyncState` that is exact where `isSyncPending` is false, in a fraction of the planning time of SYNC_STATE_COLUMNS. */
export const PROVISIONAL_SYNC_STATE_COLUMNS = `NULL AS "syncFailure", coalesce(
  (SELECT true FROM card_reconciliations WHERE has_differences LIMIT 1),
  (SELECT count(*) > 0 FROM card_sync_items AS item WHERE item.card_id = cards.id OR item.number_value = cards.number_value)
    OR (SELECT count(*) > 0 FROM card_sync_failures AS failure WHERE failure.number_value = coalesce(loan_number, cards.number_value))
) AS "isSyncPending"`;

/** Makes the values of PROVISIONAL_SYNC_STATE_COLUMNS exact. Queries only when one of `cards` has queued work or a failure. */
export async function resolveSyncStates<Row extends SyncState & {id: string}>(
  database: Queryable,
  cards: Row[],
): Promise<Row[]> {
  const cardIds = cards.filter(card => card.isSyncPending).map(card => card.id);
  if (cardIds.length === 0) {
    return cards;
  }
  const statesByCardId = await findSyncStates(database, cardIds);
  return cards.map(card => ({...card, ...statesByCardId.get(card.id)}));
}

async function findSyncStates(database: Queryable, cardIds: string[]) {
  const {rows} = await database.query<SyncState & {id: string}>(
    `SELECT id, ${SYNC_STATE_COLUMNS} FROM cards WHERE id = ANY($1)`,
    [cardIds],
  );
  return new Map(rows.map(({id, ...state}) => [id, state]));
}
