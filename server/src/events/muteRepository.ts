import {getOnlyRow, type Queryable} from '../db/pool.js';
import {MUTED_PRIORITY} from './eventTypes.js';
import type {AlarmMute} from './muteSchemas.js';

type MuteRow = Omit<AlarmMute, 'startedAt' | 'endsAt'> & {
  startedAt: Date;
  endsAt: Date;
};

const MUTE_COLUMNS = `id, source_id AS "sourceId", source_name AS "sourceName", site_ids AS "siteIds", type,
  reason, operator_name AS "operatorName", started_at AS "startedAt", ends_at AS "endsAt"`;

/** The mute that ends first comes first. */
export async function findActiveMutes(
  database: Queryable,
  time: Date,
): Promise<AlarmMute[]> {
  const {rows} = await database.query<MuteRow>({
    name: 'findActiveMutes',
    text: `SELECT ${MUTE_COLUMNS} FROM alarm_mutes WHERE ends_at > $1 ORDER BY ends_at, id`,
    values: [time],
  });
  return rows.map(convertRowToMute);
}

/** A mute that ends more than `maxDurationMs` after `time` is from before a backward step of the clock. */
export async function findExpiredMuteIds(
  database: Queryable,
  time: Date,
  maxDurationMs: number,
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>({
    name: 'findExpiredMuteIds',
    text: 'SELECT id FROM alarm_mutes WHERE ends_at <= $1 OR ends_at > $2',
    values: [time, new Date(time.getTime() + maxDurationMs)],
  });
  return rows.map(row => row.id);
}

/** Replaces the mute of the same source and type, which keeps its `id` and `startedAt`. */
export async function upsertMute(
  transaction: Queryable,
  mute: Omit<MuteRow, 'id'>,
): Promise<AlarmMute> {
  const result = await transaction.query<MuteRow>(
    `INSERT INTO alarm_mutes (source_id, type, source_name, site_ids, reason, operator_name, started_at, ends_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
     ON CONFLICT (source_id, type) DO UPDATE
       SET source_name = $3, site_ids = $4, reason = $5, operator_name = $6, ends_at = $8
     RETURNING ${MUTE_COLUMNS}`,
    [
      mute.sourceId,
      mute.type,
      mute.sourceName,
      mute.siteIds,
      mute.reason,
      mute.operatorName,
      mute.startedAt,
      mute.endsAt,
    ],
  );
  return convertRowToMute(getOnlyRow(result));
}

export async function deleteMutes(
  transaction: Queryable,
  ids: string[],
): Promise<AlarmMute[]> {
  const {rows} = await transaction.query<MuteRow>(
    `DELETE FROM alarm_mutes WHERE id = ANY ($1) RETURNING ${MUTE_COLUMNS}`,
    [ids],
  );
  return rows.map(convertRowToMute);
}

export async function hasMutedEvents(
  database: Queryable,
  {sourceId, type, startedAt}: AlarmMute,
): Promise<boolean> {
  const {rows} = await database.query(
    `SELECT FROM events WHERE source_id = $1 AND type = $2 AND priority = ${MUTED_PRIORITY}
       AND time >= $3::timestamptz - interval '5 seconds' LIMIT 1`,
    [sourceId, type, startedAt],
  );
  return rows.length > 0;
}

function convertRowToMute(row: MuteRow): AlarmMute {
  return {
    ...row,
    startedAt: row.startedAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
  };
}
