import type {AccessPointMode} from '../adapters/accessControl.js';
import type {Queryable} from '../db/pool.js';

/** Interpolated into SQL. */
export type EquipmentTableName = 'access_points' | 'controllers' | 'partitions';

export type ReportedState<State> = {id: string; state: State; changedAt: Date};

type OverrideRow = {
  id: string;
  mode: AccessPointMode | null;
  unlockUntil: Date | null;
};

export async function findReportedStates<State>(
  database: Queryable,
  tableName: EquipmentTableName,
): Promise<ReportedState<State>[]> {
  const {rows} = await database.query<ReportedState<State>>(
    `SELECT id, reported_state AS state, reported_at AS "changedAt"
     FROM ${tableName} WHERE reported_state IS NOT NULL`,
  );
  return rows;
}

export async function updateReportedStates<State>(
  transaction: Queryable,
  tableName: EquipmentTableName,
  states: ReportedState<State>[],
): Promise<void> {
  await transaction.query(
    `UPDATE ${tableName} AS equipment
     SET reported_state = report.state, reported_at = report."changedAt"
     FROM jsonb_to_recordset($1) AS report (id text, state jsonb, "changedAt" timestamptz)
     WHERE equipment.id = report.id`,
    [JSON.stringify(states)],
  );
}

export async function findOverrides(
  database: Queryable,
): Promise<OverrideRow[]> {
  const {rows} = await database.query<OverrideRow>(
    `SELECT id, override_mode AS mode, unlock_until AS "unlockUntil"
     FROM access_points WHERE override_mode IS NOT NULL OR unlock_until IS NOT NULL`,
  );
  return rows;
}

export async function updateOverrides(
  transaction: Queryable,
  overrides: OverrideRow[],
): Promise<void> {
  await transaction.query(
    `UPDATE access_points
     SET override_mode = override.mode, unlock_until = override."unlockUntil"
     FROM jsonb_to_recordset($1) AS override (id text, mode text, "unlockUntil" timestamptz)
     WHERE access_points.id = override.id`,
    [JSON.stringify(overrides)],
  );
}

export async function clearOpeningOverrides(
  transaction: Queryable,
  siteId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE access_points SET override_mode = nullif(override_mode, 'open'), unlock_until = NULL
     WHERE site_id = $1 AND (override_mode = 'open' OR unlock_until IS NOT NULL)`,
    [siteId],
  );
}

/** Keeps a door that later reuses a removed id from inheriting its unlock. */
export async function clearRemovedOverrides(
  database: Queryable,
): Promise<void> {
  await database.query(
    'UPDATE access_points SET override_mode = NULL, unlock_until = NULL WHERE is_removed',
  );
}

export async function findLastGrantTimes(
  database: Queryable,
  doorIds: string[],
): Promise<Map<string, Date>> {
  const {rows} = await database.query<{id: string; time: Date}>(
    `SELECT id, time FROM unnest($1::text[]) AS door (id), LATERAL (
       SELECT time FROM events
       WHERE source_id = door.id AND type = 'AccessGranted' AND time <= $2
       ORDER BY time DESC LIMIT 1
     ) AS last_grant`,
    [doorIds, new Date()],
  );
  return new Map(rows.map(({id, time}) => [id, time]));
}
