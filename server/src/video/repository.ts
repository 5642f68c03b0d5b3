import type {SiteScope} from '../authorization/siteAccess.js';
import type {Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';

/** Returns undefined unless the event exists within `scope` and is linked to the camera. */
export async function findCameraEventTime(
  database: Queryable,
  cameraId: string,
  eventId: string,
  scope: SiteScope,
): Promise<Date | undefined> {
  const {rows} = await database.query<{time: Date}>(
    `SELECT time FROM events WHERE id = $1 AND camera_id = $2 AND ${createSiteCondition('site_id', '$3')}`,
    [eventId, cameraId, scope.siteIds],
  );
  return rows[0]?.time;
}
