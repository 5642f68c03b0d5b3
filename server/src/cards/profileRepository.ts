import type {SiteScope} from '../authorization/siteAccess.js';
import type {Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';
import type {UnknownCard, UnknownCardQuery} from './profileSchemas.js';

type LevelGrants = {
  id: string;
  name: string;
  grants: {scheduleId: string; doorNames: string[]; floorNames: string[]}[];
};

export async function findDepartments(
  database: Queryable,
  limit: number,
): Promise<string[]> {
  // The recursion probes the index once per department, where DISTINCT would read every card.
  const {rows} = await database.query<{name: string}>(
    `WITH RECURSIVE departments (name) AS (
       SELECT min(department) FROM cards
       UNION ALL
       SELECT (SELECT min(department) FROM cards WHERE department > name) FROM departments WHERE name IS NOT NULL
     )
     SELECT name FROM departments WHERE name IS NOT NULL LIMIT $1`,
    [limit],
  );
  return rows.map(row => row.name);
}

/** Lists only the doors and floors of `scope`. */
export async function findLevelGrants(
  database: Queryable,
  scope: SiteScope,
  accessLevelIds: string[],
): Promise<LevelGrants[]> {
  const {rows} = await database.query<LevelGrants>(
    `SELECT id, name, ARRAY(
       SELECT json_build_object(
         'scheduleId', schedule_id,
         'doorNames', coalesce(array_agg(point.name ORDER BY point.name) FILTER (WHERE point.type = 'door'), '{}'),
         'floorNames', coalesce(array_agg(point.name ORDER BY point.name) FILTER (WHERE point.type = 'floor'), '{}')
       )
       FROM access_grants
       JOIN access_points AS point ON point.id = access_point_id
       WHERE access_level_id = access_levels.id AND ${createSiteCondition('point.site_id', '$2')}
       GROUP BY schedule_id ORDER BY count(*) DESC, schedule_id
     ) AS grants
     FROM access_levels WHERE id = ANY($1) ORDER BY normalized_name`,
    [accessLevelIds, scope.siteIds],
  );
  return rows;
}

/**
 * Returns the doors and floors that the card opens, or opened before a revocation, whose controller has yet to receive
 * it. Where the card opens nothing on that controller any more, the lost doors are not stored, so it returns them all.
 */
export async function findUnsyncedAccessPointNames(
  database: Queryable,
  scope: SiteScope,
  card: {id: string; number: string; accessLevelIds: string[]},
): Promise<string[]> {
  const {rows} = await database.query<{name: string}>(
    `WITH pending AS (
       SELECT controller_id, revoked_access_point_ids
       FROM card_sync_items AS item JOIN card_sync_tasks AS task USING (batch_id)
       WHERE (item.card_id = $1 OR item.number_value = $4) AND task.last_number_value < item.number_value
       UNION ALL
       SELECT controller_id, '{}' FROM card_reconciliations
       WHERE has_differences AND (last_number_value < $4 OR is_repeat_required)
     ), granted AS (
       SELECT controller_id, access_point_id FROM access_grants WHERE access_level_id = ANY($2)
     )
     SELECT DISTINCT point.name
     FROM pending JOIN access_points AS point USING (controller_id)
     WHERE NOT point.is_removed AND ${createSiteCondition('point.site_id', '$3')}
       AND (point.id = ANY(revoked_access_point_ids) OR point.id IN (SELECT access_point_id FROM granted)
         OR revoked_access_point_ids IS NULL AND controller_id NOT IN (SELECT controller_id FROM granted))
     ORDER BY 1`,
    [card.id, card.accessLevelIds, scope.siteIds, card.number],
  );
  return rows.map(row => row.name);
}

/** Returns the earliest swipes of numbers that have no holder, then or now. */
export async function findUnknownCards(
  database: Queryable,
  scope: SiteScope,
  {doorId, since}: UnknownCardQuery,
  limit: number,
): Promise<UnknownCard[]> {
  // CASE keeps the cast from running on a number that a reader garbled.
  const {rows} = await database.query<{number: string; time: Date}>(
    `SELECT card_number AS number, time FROM events
     WHERE source_id = $1 AND type = 'AccessDenied' AND time >= $2 AND card_id IS NULL
       AND ${createSiteCondition('site_id', '$3')}
       AND CASE WHEN card_number ~ '^[0-9]{1,20}$'
         THEN NOT EXISTS (SELECT FROM card_numbers WHERE number_value = card_number::numeric) END
     ORDER BY time, id LIMIT $4`,
    [doorId, new Date(since), scope.siteIds, limit],
  );
  return rows.map(({number, time}) => ({
    doorId,
    number,
    time: time.toISOString(),
  }));
}
