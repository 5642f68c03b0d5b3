import type {Queryable} from '../db/pool.js';

/** Returns undefined unless the event exists and is linked to the camera. */
export async function findCameraEventTime(
  database: Queryable,
  cameraId: string,
  eventId: string,
): Promise<Date | undefined> {
  const {rows} = await database.query<{time: Date}>(
    'SELECT time FROM events WHERE id = $1 AND camera_id = $2',
    [eventId, cameraId],
  );
  return rows[0]?.time;
}
