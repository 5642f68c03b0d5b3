import type {SiteScope} from '../authorization/siteAccess.js';
import type {Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';

type LevelGrant = {
  accessPointId: string;
  scheduleId: string;
  isResponder: boolean;
  accessLevelId: string;
  accessLevelName: string;
  levelAccessPointCount: number;
  levelSiteIds: string[];
};

/** Returns the grants of every level, ordered by the level's name. */
export async function findAccessPointGrants(
  database: Queryable,
  accessPointId: string,
): Promise<LevelGrant[]> {
  // Listing the levels makes each a primary key lookup. No index starts with access_point_id.
  const {rows} = await database.query<LevelGrant>({
    name: 'findAccessPointGrants',
    text: `SELECT access_point_id AS "accessPointId", access_level_id AS "accessLevelId",
         access_levels.name AS "accessLevelName", door_count + floor_count AS "levelAccessPointCount",
         access_levels.site_ids AS "levelSiteIds", schedule_id AS "scheduleId", access_levels.is_responder AS "isResponder"
       FROM access_grants
       JOIN access_levels ON access_levels.id = access_level_id
       WHERE access_level_id = ANY (ARRAY(SELECT id FROM access_levels)) AND access_point_id = $1
       ORDER BY normalized_name`,
    values: [accessPointId],
  });
  return rows;
}

export async function hasDeniedEvent(
  database: Queryable,
  cardId: string,
  scope: SiteScope,
): Promise<boolean> {
  const {rows} = await database.query(
    `SELECT FROM events WHERE card_id = $1 AND type = 'AccessDenied' AND ${createSiteCondition('site_id', '$2')} LIMIT 1`,
    [cardId, scope.siteIds],
  );
  return rows.length > 0;
}
