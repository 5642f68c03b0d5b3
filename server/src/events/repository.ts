import type {DenialReason} from '../access/decideAccess.js';
import {ALL_SITES, type SiteScope} from '../authorization/siteAccess.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';
import {buildKeyQuery, createEventFilter} from './keyQuery.js';
import type {
  AlarmComment,
  EventDetails,
  EventQuery,
  SecurityEvent,
} from './schemas.js';

export type EventRow = Omit<
  SecurityEvent,
  'comments' | 'time' | 'denialReason' | 'details' | 'ackAt'
> & {
  time: Date;
  denialReason: DenialReason | null;
  details: EventDetails | null;
  ackAt: Date | null;
  comments: AlarmComment[] | null;
};

// pg returns a bigint as a string; a float8 is exact up to 2^53.
export const EVENT_COLUMNS = `id, change_sequence::float8 AS "changeSequence", time, type, priority,
  source_type AS "sourceType", source_id AS "sourceId", source_name AS message, site_id AS "siteId",
  card_id AS "cardId", card_number AS "cardNumber", cardholder_name AS "cardholderName",
  (SELECT photo_id FROM cards WHERE cards.id = card_id) AS "cardPhotoId",
  denial_reason AS "denialReason", details, operator_name AS "operatorName", camera_id AS "cameraId",
  acknowledged_at IS NOT NULL AS acknowledged, acknowledged_at AS "ackAt",
  acknowledged_by AS "ackBy", acknowledgement_comment AS "ackComment", comments`;

/** Returns up to `query.limit + 1` events in `query.order`. Ignores `query.search`. */
export async function findEvents(
  database: Queryable,
  query: EventQuery,
  scope: SiteScope,
): Promise<SecurityEvent[]> {
  const filter = createEventFilter(query, scope);
  const keyQuery = buildKeyQuery(
    filter,
    (condition, orderClause) =>
      `(SELECT time, id FROM events WHERE ${condition} ${orderClause} LIMIT ${filter.limit})`,
  );
  const {rows} = await database.query<EventRow>(
    `SELECT ${EVENT_COLUMNS} FROM events
     WHERE id = ANY (ARRAY(SELECT id FROM (${keyQuery}) AS page)) ${filter.orderClause}`,
    filter.values,
  );
  return rows.map(convertRowToEvent);
}

/** Keeps the order of `ids`. */
export async function findEventsByIds(
  database: Queryable,
  ids: string[],
): Promise<SecurityEvent[]> {
  const {rows} = await database.query<EventRow>(
    `SELECT ${EVENT_COLUMNS} FROM events WHERE id = ANY($1) ORDER BY array_position($1, id)`,
    [ids],
  );
  return rows.map(convertRowToEvent);
}

export async function findEvent(
  database: Queryable,
  id: string,
): Promise<SecurityEvent | undefined> {
  const {rows} = await database.query<EventRow>(
    `SELECT ${EVENT_COLUMNS} FROM events WHERE id = $1`,
    [id],
  );
  return rows.map(convertRowToEvent)[0];
}

export async function findChangedEvents(
  database: Queryable,
  afterSequence: number,
  limit: number,
  {siteIds} = ALL_SITES,
): Promise<SecurityEvent[]> {
  const {rows} = await database.query<EventRow>(
    `SELECT ${EVENT_COLUMNS} FROM events
     WHERE change_sequence > $1 AND ${createSiteCondition('site_id', '$3')} ORDER BY change_sequence LIMIT $2`,
    [afterSequence, limit, siteIds],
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
      text: `SELECT greatest((SELECT max(change_sequence) FROM events), max_deleted_sequence)::float8 AS "changeSequence"
        FROM event_retention`,
    }),
  ).changeSequence;
}

export type Acknowledgement = {
  time: Date;
  operatorName: string;
  comment: string | null;
};

/** `transaction` must hold the event writer lock. */
export async function updateAcknowledgement(
  transaction: Queryable,
  id: string,
  acknowledgement: Acknowledgement,
): Promise<SecurityEvent> {
  const result = await transaction.query<EventRow>(
    `UPDATE events
     SET change_sequence = nextval('event_change_sequence'),
       acknowledged_at = $2, acknowledged_by = $3, acknowledgement_comment = $4
     WHERE id = $1 RETURNING ${EVENT_COLUMNS}`,
    [
      id,
      acknowledgement.time,
      acknowledgement.operatorName,
      acknowledgement.comment,
    ],
  );
  return convertRowToEvent(getOnlyRow(result));
}

/** `transaction` must hold the event writer lock. */
export async function appendComment(
  transaction: Queryable,
  id: string,
  comment: AlarmComment,
): Promise<SecurityEvent> {
  const result = await transaction.query<EventRow>(
    `UPDATE events
     SET change_sequence = nextval('event_change_sequence'), comments = coalesce(comments, '[]') || $2::jsonb
     WHERE id = $1 RETURNING ${EVENT_COLUMNS}`,
    [id, JSON.stringify([comment])],
  );
  return convertRowToEvent(getOnlyRow(result));
}

export function convertRowToEvent(row: EventRow): SecurityEvent {
  return {
    ...row,
    time: row.time.toISOString(),
    denialReason: row.denialReason ?? undefined,
    details: row.details ?? undefined,
    comments: row.comments ?? undefined,
    ackAt: row.ackAt?.toISOString() ?? null,
  };
}
