import {getOnlyRow, type Queryable} from '../db/pool.js';
import {normalizeLevelName} from './levelName.js';
import type {
  AccessLevelEntry,
  AccessLevelSummary,
  DisabledEntry,
  NewAccessLevel,
} from './schemas.js';

/** Names by level id. */
export type LevelNames = Map<string, string>;

/** Site ids by level id. */
export type LevelSites = Map<string, string[]>;

export type StoredLevelSummary = Omit<AccessLevelSummary, 'otherSites'> & {
  siteIds: string[];
};

export type StoredLevel = StoredLevelSummary & {
  entries: {siteId: string; entry: AccessLevelEntry}[];
  disabledEntries: {siteId: string; entry: DisabledEntry}[];
};

const SUMMARY_COLUMNS = `id, name, is_responder AS "isResponder", door_count AS "doorCount", floor_count AS "floorCount",
  card_count AS "cardCount", revision, site_ids AS "siteIds",
  (SELECT count(*)::int FROM disabled_level_entries WHERE access_level_id = id) AS "disabledEntryCount"`;

export async function findAccessLevels(
  database: Queryable,
): Promise<StoredLevelSummary[]> {
  const {rows} = await database.query<StoredLevelSummary>(
    `SELECT ${SUMMARY_COLUMNS} FROM access_levels ORDER BY normalized_name`,
  );
  return rows;
}

export async function findAccessLevel(
  database: Queryable,
  accessLevelId: string,
): Promise<StoredLevel | undefined> {
  const {rows} = await database.query<StoredLevel>(
    `SELECT ${SUMMARY_COLUMNS}, (
       SELECT coalesce(json_agg(json_build_object('siteId', site_id, 'entry', json_build_object(
         'targetType', access_point_type, 'targetId', access_point_id, 'scheduleId', schedule_id
       )) ORDER BY access_point_type, access_point_id), '[]')
       FROM access_grants JOIN access_points ON access_points.id = access_point_id WHERE access_level_id = $1
     ) AS entries, (
       SELECT coalesce(json_agg(json_build_object('siteId', site_id, 'entry', json_build_object(
         'targetType', target_type, 'targetId', target_id, 'targetName', target_name,
         'scheduleId', schedule_id, 'scheduleName', schedule_name, 'isTargetMissing', is_target_missing
       )) ORDER BY target_type, target_name), '[]')
       FROM disabled_level_entries WHERE access_level_id = $1
     ) AS "disabledEntries"
     FROM access_levels WHERE id = $1`,
    [accessLevelId],
  );
  return rows[0];
}

export async function findLevelNames(
  database: Queryable,
  accessLevelIds: string[],
): Promise<LevelNames> {
  const {rows} = await database.query<{id: string; name: string}>(
    'SELECT id, name FROM access_levels WHERE id = ANY($1)',
    [accessLevelIds],
  );
  return new Map(rows.map(({id, name}) => [id, name]));
}

export async function findLevelSites(database: Queryable): Promise<LevelSites> {
  const {rows} = await database.query<{id: string; siteIds: string[]}>(
    'SELECT id, site_ids AS "siteIds" FROM access_levels',
  );
  return new Map(rows.map(({id, siteIds}) => [id, siteIds]));
}

export async function countLevelCards(
  database: Queryable,
  accessLevelId: string,
): Promise<number> {
  const {rows} = await database.query<{count: number}>(
    'SELECT card_count AS count FROM access_levels WHERE id = $1',
    [accessLevelId],
  );
  return rows[0]?.count ?? 0;
}

export async function findLevelIdByName(
  database: Queryable,
  name: string,
): Promise<string | undefined> {
  const {rows} = await database.query<{id: string}>(
    'SELECT id FROM access_levels WHERE normalized_name = $1',
    [normalizeLevelName(name)],
  );
  return rows[0]?.id;
}

export async function insertAccessLevel(
  transaction: Queryable,
  {name, isResponder = false, entries}: NewAccessLevel,
): Promise<string> {
  const result = await transaction.query<{id: string}>(
    'INSERT INTO access_levels (name, normalized_name, is_responder) VALUES ($1, $2, $3) RETURNING id',
    [name, normalizeLevelName(name), isResponder],
  );
  const {id} = getOnlyRow(result);
  await replaceEntries(transaction, id, entries);
  return id;
}

export async function updateAccessLevelRow(
  transaction: Queryable,
  accessLevelId: string,
  {name, isResponder, entries}: NewAccessLevel,
): Promise<void> {
  await transaction.query(
    `UPDATE access_levels
     SET name = $2, normalized_name = $3, is_responder = coalesce($4, is_responder), revision = revision + 1
     WHERE id = $1`,
    [accessLevelId, name, normalizeLevelName(name), isResponder],
  );
  await replaceEntries(transaction, accessLevelId, entries);
}

export async function deleteAccessLevelRow(
  transaction: Queryable,
  accessLevelId: string,
): Promise<void> {
  await transaction.query('DELETE FROM access_levels WHERE id = $1', [
    accessLevelId,
  ]);
}

export async function updateTargetSummary(
  transaction: Queryable,
  accessLevelId: string,
): Promise<void> {
  await transaction.query(
    `UPDATE access_levels SET (door_count, floor_count) = (
       SELECT count(*) FILTER (WHERE access_point_type = 'door'),
         count(*) FILTER (WHERE access_point_type = 'floor')
       FROM access_grants WHERE access_level_id = $1
     ), site_ids = ARRAY(
       SELECT site_id FROM access_level_entries JOIN access_points ON access_points.id = access_point_id
       WHERE access_level_id = $1
       UNION SELECT site_id FROM disabled_level_entries WHERE access_level_id = $1
     )
     WHERE id = $1`,
    [accessLevelId],
  );
}

export async function deleteDisabledEntryRows(
  transaction: Queryable,
  accessLevelId: string,
  targetIds: string[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM disabled_level_entries WHERE access_level_id = $1 AND target_id = ANY($2)',
    [accessLevelId, targetIds],
  );
}

async function replaceEntries(
  transaction: Queryable,
  accessLevelId: string,
  entries: AccessLevelEntry[],
): Promise<void> {
  await deleteDisabledEntryRows(
    transaction,
    accessLevelId,
    entries.map(entry => entry.targetId),
  );
  const values = [
    accessLevelId,
    entries.map(entry => entry.targetId),
    entries.map(entry => entry.scheduleId),
  ];
  // An unchanged entry keeps its row, and with it granted_at.
  await transaction.query(
    `DELETE FROM access_level_entries WHERE access_level_id = $1
       AND (access_point_id, schedule_id) NOT IN (SELECT * FROM unnest($2::text[], $3::text[]))`,
    values,
  );
  await transaction.query(
    `INSERT INTO access_level_entries (access_level_id, access_point_id, schedule_id)
     SELECT $1::uuid, * FROM unnest($2::text[], $3::text[]) ON CONFLICT DO NOTHING`,
    values,
  );
}
