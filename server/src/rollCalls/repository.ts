import type {SiteScope} from '../authorization/siteAccess.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';
import type {RollCall} from './schemas.js';

type RollCallRow = Omit<RollCall, 'since' | 'startedAt' | 'endedAt'> & {
  since: Date;
  startedAt: Date;
  endedAt: Date | null;
};

const ROLL_CALL_COLUMNS = `id, site_id AS "siteId", site_name AS "siteName", since,
  started_at AS "startedAt", started_by AS "startedBy", ended_at AS "endedAt", ended_by AS "endedBy",
  person_count AS "personCount", safe_count AS "safeCount", offline_door_names AS "offlineDoorNames", revision`;

export async function findRollCall(
  database: Queryable,
  id: string,
): Promise<RollCall | undefined> {
  const {rows} = await database.query<RollCallRow>({
    name: 'findRollCall',
    text: `SELECT ${ROLL_CALL_COLUMNS} FROM roll_calls WHERE id = $1`,
    values: [id],
  });
  return rows.map(convertRowToRollCall)[0];
}

/** Newest first. A null `limit` returns all. */
export async function findRollCalls(
  database: Queryable,
  {siteIds}: SiteScope,
  filter: {isRunning?: boolean; afterSortKey?: [string, string] | null},
  limit: number | null = null,
): Promise<RollCall[]> {
  const [startedAt, id] = filter.afterSortKey ?? [];
  const {rows} = await database.query<RollCallRow>(
    `SELECT ${ROLL_CALL_COLUMNS} FROM roll_calls
     WHERE ${createSiteCondition('site_id', '$1')} AND ($2::boolean IS NULL OR (ended_at IS NULL) = $2)
       AND ($3::timestamptz IS NULL OR (started_at, id) < ($3, $4))
     ORDER BY started_at DESC, id DESC LIMIT $5`,
    [siteIds, filter.isRunning, startedAt && new Date(startedAt), id, limit],
  );
  return rows.map(convertRowToRollCall);
}

/** The new roll call lists nobody: its `since` equals `startedAt`. */
export async function insertRollCall(
  transaction: Queryable,
  fields: Pick<RollCall, 'siteId' | 'siteName' | 'startedBy'>,
): Promise<RollCall> {
  const result = await transaction.query<RollCallRow>(
    `INSERT INTO roll_calls (site_id, site_name, started_by, started_at, since, last_event_id)
     SELECT $1, $2, $3, $4, $4, coalesce(max(id), 0) FROM events RETURNING ${ROLL_CALL_COLUMNS}`,
    [fields.siteId, fields.siteName, fields.startedBy, new Date()],
  );
  return convertRowToRollCall(getOnlyRow(result));
}

export async function updateRollCall(
  transaction: Queryable,
  rollCall: RollCall,
): Promise<void> {
  await transaction.query(
    `UPDATE roll_calls SET since = $2, ended_at = $3, ended_by = $4, person_count = $5, safe_count = $6,
       offline_door_names = $7, revision = $8 WHERE id = $1`,
    [
      rollCall.id,
      rollCall.since,
      rollCall.endedAt,
      rollCall.endedBy,
      rollCall.personCount,
      rollCall.safeCount,
      rollCall.offlineDoorNames,
      rollCall.revision,
    ],
  );
}

function convertRowToRollCall(row: RollCallRow): RollCall {
  return {
    ...row,
    since: row.since.toISOString(),
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
  };
}

export async function deleteRollCallsEndedBefore(
  database: Queryable,
  time: Date,
): Promise<void> {
  await database.query('DELETE FROM roll_calls WHERE ended_at < $1', [time]);
}
