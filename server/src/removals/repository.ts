import type {Queryable} from '../db/pool.js';
import {
  listAccessPoints,
  type Installation,
} from '../installation/definition.js';
import type {Device} from '../installation/hardware.js';
import type {CheckedEntry, EntryBinding, StoredEntry} from './entryBinding.js';

export type AbsentController = {
  id: string;
  name: string;
  /** Null when no start has stored it. */
  device: Device | null;
  /** False until a server has started without the controller. */
  isRemoved: boolean;
  /** The sites of the doors and floors last stored with it. */
  siteIds: string[] | null;
};

/** Returns the disabled entries, and the enabled ones whose target or schedule is removed or absent from `installation`. */
export async function findAffectedEntries(
  database: Queryable,
  installation: Installation,
): Promise<StoredEntry[]> {
  const {rows} = await database.query<StoredEntry>(
    `SELECT access_level_id AS "accessLevelId", access_levels.name AS "accessLevelName",
       target_id AS "targetId", target_type AS "targetType", target_name AS "targetName",
       entry.site_id AS "siteId", entry.controller_id AS "controllerId", entry.relay_number AS "relayNumber",
       schedule_id AS "scheduleId", schedule_name AS "scheduleName", removed_intervals AS "removedIntervals",
       is_disabled AS "isDisabled", access_points.is_removed AS "isTargetRemoved",
       schedules.is_removed AS "isScheduleRemoved", schedules.intervals AS "storedIntervals"
     FROM (
       SELECT access_level_id, target_id, target_type, target_name, site_id, controller_id, relay_number,
         schedule_id, schedule_name, removed_intervals, true AS is_disabled
       FROM disabled_level_entries
       UNION ALL
       SELECT access_level_id, target.id, target.type, target.name, site_id, controller_id, relay_number,
         schedule_id, schedules.name, NULL, false
       FROM access_level_entries
       JOIN access_points AS target ON target.id = access_point_id
       JOIN schedules ON schedules.id = schedule_id
       WHERE target.is_removed OR schedules.is_removed OR target.id <> ALL($1) OR schedule_id <> ALL($2)
     ) AS entry
     JOIN access_levels ON access_levels.id = access_level_id
     JOIN access_points ON access_points.id = target_id
     JOIN schedules ON schedules.id = schedule_id`,
    [
      listAccessPoints(installation).map(({id}) => id),
      installation.schedules.map(({id}) => id),
    ],
  );
  return rows;
}

/** Deletes `entries`, whether they are enabled or disabled. */
export async function deleteEntries(
  transaction: Queryable,
  entries: EntryBinding[],
): Promise<void> {
  await transaction.query(
    `WITH entry AS (SELECT * FROM unnest($1::uuid[], $2::text[])), enabled AS (
       DELETE FROM access_level_entries WHERE (access_level_id, access_point_id) IN (SELECT * FROM entry)
     )
     DELETE FROM disabled_level_entries WHERE (access_level_id, target_id) IN (SELECT * FROM entry)`,
    [
      entries.map(entry => entry.accessLevelId),
      entries.map(entry => entry.targetId),
    ],
  );
}

export async function insertEnabledEntries(
  transaction: Queryable,
  entries: EntryBinding[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO access_level_entries (access_level_id, access_point_id, schedule_id)
     SELECT * FROM jsonb_to_recordset($1) AS entry ("accessLevelId" uuid, "targetId" text, "scheduleId" text)`,
    [JSON.stringify(entries)],
  );
}

export async function insertDisabledEntries(
  transaction: Queryable,
  entries: CheckedEntry[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO disabled_level_entries (access_level_id, target_id, target_type, target_name, site_id,
       controller_id, relay_number, schedule_id, schedule_name, removed_intervals, is_target_missing)
     SELECT * FROM jsonb_to_recordset($1) AS entry ("accessLevelId" uuid, "targetId" text, "targetType" text,
       "targetName" text, "siteId" text, "controllerId" text, "relayNumber" integer, "scheduleId" text,
       "scheduleName" text, "removedIntervals" jsonb, "isTargetMissing" boolean)`,
    [JSON.stringify(entries)],
  );
}

/** Makes an editor that read the levels earlier get a conflict, since its save would undo the change. */
export async function incrementLevelRevisions(
  transaction: Queryable,
  entries: EntryBinding[],
): Promise<void> {
  await transaction.query(
    'UPDATE access_levels SET revision = revision + 1 WHERE id = ANY($1)',
    [entries.map(entry => entry.accessLevelId)],
  );
}

/** Returns the controllers that `installation` lacks and that `site remove` has not marked as removed. */
export async function findAbsentControllers(
  database: Queryable,
  installation: Installation,
): Promise<AbsentController[]> {
  const {rows} = await database.query<AbsentController>(
    `SELECT id, name, device, is_removed AS "isRemoved",
       (SELECT array_agg(DISTINCT site_id) FROM access_points WHERE controller_id = controllers.id) AS "siteIds"
     FROM controllers
     WHERE id <> ALL($1) AND (NOT is_removed OR device IS NOT NULL) ORDER BY id`,
    [installation.controllers.map(({id}) => id)],
  );
  return rows;
}

/** Marks the controller as removed, and deletes its device, its queued cards and the log position of `deviceKey`. */
export async function markControllerRemoved(
  transaction: Queryable,
  controllerId: string,
  deviceKey: string | null,
): Promise<void> {
  await transaction.query(
    'UPDATE controllers SET is_removed = true, device = NULL, last_event_index = NULL WHERE id = $1',
    [controllerId],
  );
  await transaction.query(
    'DELETE FROM device_log_positions WHERE device_key = $1',
    [deviceKey],
  );
  await transaction.query(
    `WITH deleted_tasks AS (DELETE FROM card_sync_tasks WHERE controller_id = $1 RETURNING batch_id)
     DELETE FROM card_sync_items
     WHERE batch_id IN (SELECT batch_id FROM deleted_tasks)
       AND batch_id NOT IN (SELECT batch_id FROM card_sync_tasks WHERE controller_id <> $1)`,
    [controllerId],
  );
}
