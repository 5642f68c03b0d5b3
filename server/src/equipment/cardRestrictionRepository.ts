import type {Queryable} from '../db/pool.js';

/** The controllers whose current device has had all its cards compared, and is not known to differ. */
export async function findReconciledControllerIds(
  database: Queryable,
): Promise<Set<string>> {
  const {rows} = await database.query<{id: string}>(
    `SELECT id FROM controllers
     WHERE reconciled_device = coalesce(device, 'null')
       AND id NOT IN (SELECT controller_id FROM card_reconciliations WHERE has_differences)`,
  );
  return new Set(rows.map(row => row.id));
}

export async function findPendingRestoreIds(
  database: Queryable,
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    'SELECT id FROM access_points WHERE is_card_restore_pending',
  );
  return rows.map(row => row.id);
}

export async function markRestoresPending(
  transaction: Queryable,
  siteId: string,
): Promise<void> {
  await transaction.query(
    'UPDATE access_points SET is_card_restore_pending = true WHERE site_id = $1',
    [siteId],
  );
}

export async function clearPendingRestores(
  database: Queryable,
  accessPointIds: string[],
): Promise<void> {
  await database.query(
    'UPDATE access_points SET is_card_restore_pending = false WHERE id = ANY($1)',
    [accessPointIds],
  );
}
