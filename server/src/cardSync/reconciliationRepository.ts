import {getOnlyRow, type Queryable} from '../db/pool.js';
import {
  buildControllerGrants,
  buildSyncItemColumns,
  CHUNK_SIZE,
  FROM_CARD_GRANTS,
  type SyncItem,
} from './syncItem.js';

export type ReconciliationChunk = {
  hasDifferences: boolean;
  /** Empty once every required card has been compared. */
  items: SyncItem[];
};

const WITH_CONTROLLER_GRANTS = buildControllerGrants('$1');

/** True for a row of `card_credentials AS cards` that controller $1 must hold. */
const IS_REQUIRED = `EXISTS (SELECT ${FROM_CARD_GRANTS})`;

/** A reconciliation in progress continues from its position, and then runs once more. */
export async function insertReconciliations(
  database: Queryable,
  controllerIds: string[],
): Promise<void> {
  await database.query(
    `INSERT INTO card_reconciliations (controller_id) SELECT DISTINCT unnest($1::text[])
     ON CONFLICT (controller_id) DO UPDATE SET is_repeat_required = true`,
    [controllerIds],
  );
}

export async function findReconciliationChunk(
  database: Queryable,
  controllerId: string,
): Promise<ReconciliationChunk | null> {
  const {rows} = await database.query<{
    lastValue: string;
    hasDifferences: boolean;
  }>(
    `SELECT last_number_value AS "lastValue", has_differences AS "hasDifferences"
     FROM card_reconciliations WHERE controller_id = $1`,
    [controllerId],
  );
  const [reconciliation] = rows;
  if (!reconciliation) {
    return null;
  }
  const {rows: items} = await database.query<SyncItem>(
    `${WITH_CONTROLLER_GRANTS}
     SELECT ${buildSyncItemColumns('$1')}
     FROM (
       SELECT number_value, id AS card_id FROM card_credentials AS cards
       WHERE number_value > $2 AND ${IS_REQUIRED} ORDER BY number_value LIMIT $3
     ) AS item
     JOIN card_credentials AS cards ON cards.id = item.card_id
     ORDER BY item.number_value`,
    [controllerId, reconciliation.lastValue, CHUNK_SIZE],
  );
  return {hasDifferences: reconciliation.hasDifferences, items};
}

export async function saveReconciliationProgress(
  database: Queryable,
  controllerId: string,
  lastNumberValue: string,
): Promise<void> {
  await database.query(
    'UPDATE card_reconciliations SET last_number_value = $2 WHERE controller_id = $1',
    [controllerId, lastNumberValue],
  );
}

export async function markDifferencesFound(
  database: Queryable,
  controllerId: string,
): Promise<void> {
  await database.query(
    'UPDATE card_reconciliations SET has_differences = true WHERE controller_id = $1',
    [controllerId],
  );
}

/** Deletes the reconciliation, or rewinds it when `isRepeatRequired` or its own row asks for that. */
export async function endReconciliation(
  database: Queryable,
  controllerId: string,
  isRepeatRequired: boolean,
): Promise<void> {
  // A card with an unreadable PIN was left as the controller held it.
  await database.query(
    `UPDATE controllers SET reconciled_device = coalesce(device, 'null')
     WHERE id = $1 AND reconciled_device IS DISTINCT FROM coalesce(device, 'null')
       AND NOT EXISTS (SELECT FROM card_sync_failures WHERE controller_id = $1 AND reason = 'pinUnreadable')`,
    [controllerId],
  );
  await database.query(
    'DELETE FROM card_reconciliations WHERE controller_id = $1 AND NOT is_repeat_required AND NOT $2',
    [controllerId, isRepeatRequired],
  );
  await database.query(
    `UPDATE card_reconciliations
     SET last_number_value = DEFAULT, has_differences = DEFAULT, is_repeat_required = DEFAULT
     WHERE controller_id = $1`,
    [controllerId],
  );
}

/** Counts the required cards that the controller certainly holds: those that neither failed nor wait in its queue. */
export async function countSyncedCards(
  database: Queryable,
  controllerId: string,
): Promise<number> {
  const result = await database.query<{count: number}>(
    `${WITH_CONTROLLER_GRANTS}
     SELECT count(*)::integer FROM (
       SELECT number_value FROM card_credentials AS cards WHERE ${IS_REQUIRED}
       EXCEPT SELECT number_value FROM card_sync_failures WHERE controller_id = $1
       EXCEPT SELECT number_value FROM card_sync_tasks JOIN card_sync_items USING (batch_id)
         WHERE controller_id = $1 AND number_value > last_number_value
     ) AS synced_cards`,
    [controllerId],
  );
  return getOnlyRow(result).count;
}

/** Returns those of `cardNumbers` that must open nothing on the controller. */
export async function findUnexpectedNumbers(
  database: Queryable,
  controllerId: string,
  cardNumbers: string[],
): Promise<string[]> {
  const {rows} = await database.query<{cardNumber: string}>(
    `${WITH_CONTROLLER_GRANTS}
     SELECT card_number AS "cardNumber" FROM unnest($2::numeric[]) AS card_number
     WHERE NOT EXISTS (SELECT FROM card_credentials AS cards WHERE number_value = card_number AND ${IS_REQUIRED})`,
    [controllerId, cardNumbers],
  );
  return rows.map(row => row.cardNumber);
}
