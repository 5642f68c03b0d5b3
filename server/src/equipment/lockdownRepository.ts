import type {Queryable} from '../db/pool.js';
import type {Lockdown} from './lockdownSchemas.js';

export async function findLockdowns(database: Queryable): Promise<Lockdown[]> {
  const {rows} = await database.query<
    Omit<Lockdown, 'startedAt'> & {startedAt: Date}
  >(
    `SELECT lockdowns.id, site_id AS "siteId", sites.name AS "siteName",
       started_at AS "startedAt", started_by AS "startedBy", card_policy AS "cardPolicy", true AS "isRecorded"
     FROM lockdowns JOIN sites ON sites.id = site_id
     ORDER BY started_at`,
  );
  return rows.map(row => ({...row, startedAt: row.startedAt.toISOString()}));
}

export async function saveLockdown(
  transaction: Queryable,
  {id, siteId, startedAt, startedBy, cardPolicy}: Lockdown,
): Promise<void> {
  await transaction.query(
    `INSERT INTO lockdowns (id, site_id, started_at, started_by, card_policy) VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (id) DO UPDATE SET card_policy = excluded.card_policy`,
    [id, siteId, startedAt, startedBy, cardPolicy],
  );
}

export async function deleteLockdown(
  transaction: Queryable,
  lockdownId: string,
): Promise<void> {
  await transaction.query('DELETE FROM lockdowns WHERE id = $1', [lockdownId]);
}
