import type {CardValidity, DenialReason} from '../access/decideAccess.js';
import type {Queryable} from '../db/pool.js';
import type {EventCheckpoint} from './equipmentEvent.js';
import type {EventType} from './eventTypes.js';
import type {EventDetails, SourceType} from './schemas.js';

export type NewEventRow = {
  time: Date;
  type: EventType;
  priority: number;
  sourceType: SourceType;
  sourceId: string;
  sourceName: string;
  siteId: string | null;
  cardId?: string;
  cardNumber?: string;
  cardholderName?: string;
  denialReason?: DenialReason;
  operatorName?: string;
  cameraId?: string;
  details?: EventDetails;
};

export type PresentedCard = CardValidity & {
  /** The element of `cardNumbers` that matched, which can differ from the card's own number in leading zeros. */
  presentedNumber: string;
  id: string;
  number: string;
  cardholderName: string;
  hasPin: boolean;
  grants: {accessPointId: string; scheduleId: string; isResponder: boolean}[];
};

export type WrittenEvent = {id: string} & Pick<
  NewEventRow,
  'time' | 'type' | 'priority' | 'sourceId' | 'siteId'
>;

/** `transaction` must hold the event writer lock. */
export async function insertEvents(
  transaction: Queryable,
  rows: NewEventRow[],
): Promise<WrittenEvent[]> {
  const result = await transaction.query<WrittenEvent>({
    name: 'insertEvents',
    text: `INSERT INTO events (change_sequence, time, type, priority, source_type, source_id, source_name,
         card_id, card_number, cardholder_name, denial_reason, operator_name, camera_id, details, site_id)
       SELECT nextval('event_change_sequence'), event.*
       FROM jsonb_to_recordset($1) AS event (time timestamptz, type text, priority smallint,
         "sourceType" text, "sourceId" text, "sourceName" text, "cardId" uuid, "cardNumber" text,
         "cardholderName" text, "denialReason" text, "operatorName" text, "cameraId" text, details jsonb,
         "siteId" text)
       RETURNING id, time, type, priority, source_id AS "sourceId", site_id AS "siteId"`,
    values: [JSON.stringify(rows)],
  });
  return result.rows;
}

/** Each card's `grants` are limited to `accessPointIds`. */
export async function findPresentedCards(
  database: Queryable,
  cardNumbers: string[],
  accessPointIds: string[],
): Promise<PresentedCard[]> {
  // LIMIT keeps each number an index lookup. A join may scan every card for a large
  // group, which delays the next group and makes it large too. The statement has no
  // name, because a plan cached for a few cards would keep scanning after an import.
  const {rows} = await database.query<PresentedCard>(
    `SELECT presented.number AS "presentedNumber", owner_id AS id,
         loan_number IS NOT NULL AND NOT is_spare AS "isPaused",
         CASE WHEN is_replaced OR is_spare THEN presented.number ELSE cards.number END AS number,
         coalesce(first_name || ' ' || last_name, (
           SELECT deleted_cardholder_name FROM lost_card_numbers WHERE number_value = presented.number::numeric
         )) AS "cardholderName",
         CASE WHEN is_replaced THEN 'lost' ELSE state END AS state,
         valid_from AS "validFrom", valid_from_time AS "validFromTime",
         expires_on AS "expiresOn", expiry_time AS "expiryTime", encrypted_pin IS NOT NULL AS "hasPin",
         ARRAY(
           SELECT json_build_object('accessPointId', access_point_id, 'scheduleId', schedule_id, 'isResponder', is_responder)
           FROM card_access_levels JOIN access_grants USING (access_level_id)
           WHERE card_id = cards.id AND access_point_id = ANY($2)
         ) AS grants
       FROM unnest($1::text[]) AS presented (number)
       CROSS JOIN LATERAL (
         SELECT cards.*, card_id AS owner_id, is_replaced, is_spare
         FROM card_numbers LEFT JOIN cards ON cards.id = card_id
         WHERE card_numbers.number_value = presented.number::numeric LIMIT 1
       ) AS cards`,
    [cardNumbers, accessPointIds],
  );
  return rows;
}

/** `checkpoints` has at most one element per controller. */
export async function updateCheckpoints(
  transaction: Queryable,
  checkpoints: EventCheckpoint[],
): Promise<void> {
  await transaction.query({
    name: 'updateCheckpoints',
    text: `UPDATE controllers SET last_event_index = "eventIndex"
       FROM jsonb_to_recordset($1) AS checkpoint ("controllerId" text, "eventIndex" bigint)
       WHERE id = "controllerId"`,
    values: [JSON.stringify(checkpoints)],
  });
}

export async function findLastEventIndex(
  database: Queryable,
  controllerId: string,
): Promise<number | null> {
  const {rows} = await database.query<{eventIndex: number | null}>(
    'SELECT last_event_index::float8 AS "eventIndex" FROM controllers WHERE id = $1',
    [controllerId],
  );
  return rows[0]?.eventIndex ?? null;
}
