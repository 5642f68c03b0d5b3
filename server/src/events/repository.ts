import type {DenialReason} from '../access/decideAccess.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import type {SiteEvent} from './schemas.js';

type EventRow = Omit<SiteEvent, 'time' | 'denialReason' | 'ackAt'> & {
  time: Date;
  denialReason: DenialReason | null;
  ackAt: Date | null;
};

// pg returns a bigint as a string; a float8 is exact up to 2^53.
const EVENT_COLUMNS = `id, change_sequence::float8 AS "changeSequence", time, type, priority,
  source_type AS "sourceType", source_id AS "sourceId", source_name AS message,
  card_id AS "cardId", card_number AS "cardNumber", cardholder_name AS "cardholderName",
  (SELECT photo_id FROM cards WHERE cards.id = card_id) AS "cardPhotoId",
  denial_reason AS "denialReason", operator_name AS "operatorName", camera_id AS "cameraId",
  acknowledged_at IS NOT NULL AS acknowledged, acknowledged_at AS "ackAt",
  acknowledged_by AS "ackBy", acknowledgement_comment AS "ackComment"`;

export async function findChangedEvents(
  database: Queryable,
  afterSequence: number,
  limit: number,
): Promise<SiteEvent[]> {
  const {rows} = await database.query<EventRow>(
    `SELECT ${EVENT_COLUMNS} FROM events WHERE change_sequence > $1 ORDER BY change_sequence LIMIT $2`,
    [afterSequence, limit],
  );
  return rows.map(convertRowToEvent);
}

/** Returns 0 when there are no events. */
export async function findLatestChangeSequence(
  database: Queryable,
): Promise<number> {
  return getOnlyRow(
    await database.query<{changeSequence: number}>({
      name: 'findLatestChangeSequence',
      text: 'SELECT coalesce(max(change_sequence), 0)::float8 AS "changeSequence" FROM events',
    }),
  ).changeSequence;
}

function convertRowToEvent(row: EventRow): SiteEvent {
  return {
    ...row,
    time: row.time.toISOString(),
    denialReason: row.denialReason ?? undefined,
    ackAt: row.ackAt?.toISOString() ?? null,
  };
}
