import {getOnlyRow, type Queryable} from '../db/pool.js';

export type LevelSchedule = {
  levelId: string;
  levelName: string;
  siteId: string;
  scheduleId: string;
};

/** The schedules with which the levels that have cards grant any of `accessPointIds`, largest level first. */
export async function findLevelSchedules(
  database: Queryable,
  accessPointIds: string[],
): Promise<LevelSchedule[]> {
  const {rows} = await database.query<LevelSchedule>(
    `SELECT level.id AS "levelId", level.name AS "levelName", site_id AS "siteId", schedule_id AS "scheduleId"
     FROM (
       SELECT DISTINCT access_level_id, access_points.site_id, schedule_id
       FROM access_grants JOIN access_points ON access_points.id = access_point_id
       WHERE access_point_id = ANY($1)
     ) AS grants
     JOIN access_levels AS level ON level.id = access_level_id
     WHERE level.card_count > 0
     ORDER BY level.card_count DESC, level.name`,
    [accessPointIds],
  );
  return rows;
}

/** Counts the cards valid on `date` that have one of `levelIds`, by whether they have one of `workingLevelIds`. */
export async function countCardsByOutcome(
  database: Queryable,
  {
    levelIds,
    workingLevelIds,
    date,
  }: {levelIds: string[]; workingLevelIds: string[]; date: string},
): Promise<{workingCount: number; refusedCount: number}> {
  return getOnlyRow(
    await database.query<{workingCount: number; refusedCount: number}>(
      `SELECT count(*) FILTER (WHERE is_working)::integer AS "workingCount",
         count(*) FILTER (WHERE NOT is_working)::integer AS "refusedCount"
       FROM (
         SELECT card_id, bool_or(access_level_id = ANY($2)) AS is_working
         FROM card_access_levels WHERE access_level_id = ANY($1) GROUP BY card_id
       ) AS holders
       JOIN cards ON cards.id = card_id
       WHERE state = 'active' AND coalesce(valid_from, $3) <= $3 AND coalesce(expires_on, $3) >= $3`,
      [levelIds, workingLevelIds, date],
    ),
  );
}
