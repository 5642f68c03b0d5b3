import type {DenialReason} from '../access/decideAccess.js';
import type {Queryable} from '../db/pool.js';
import type {RollCall} from './schemas.js';

export type StoredSwipe = {
  personId: string;
  cardId: string | null;
  cardNumber: string;
  cardholderName: string | null;
  time: Date;
  sourceId: string;
  sourceName: string;
  isGranted: boolean;
  denialReason: DenialReason | null;
  /** The controller's clock was invalid or far ahead, and `time` is that of the arrival. */
  isTimeUnknown: boolean;
};

/** A duress code opens the door. */
const ENTRY_TYPES = "('AccessGranted', 'Duress')";

/** An event names the borrower of a spare, so all of a holder's numbers are one person. */
const PERSON_ID = `coalesce(card_id::text, 'number-' || ltrim(card_number, '0'))`;

/** `$2` is the current time. It caps that of a controller whose clock is ahead, which would outrank later swipes. */
const SWIPE_COLUMNS = `${PERSON_ID} AS "personId", card_id AS "cardId", card_number AS "cardNumber",
  cardholder_name AS "cardholderName", least(time, $2) AS time, source_id AS "sourceId", source_name AS "sourceName",
  type IN ${ENTRY_TYPES} AS "isGranted", denial_reason AS "denialReason",
  (coalesce(details ? 'controllerTime', false) OR time - interval '1 minute' > $2) AS "isTimeUnknown"`;

/** Returns each person's last entry from `since` to `until`, in the order of their names. */
export async function findLastEntries(
  database: Queryable,
  siteId: string,
  since: string,
  until: string | null,
): Promise<StoredSwipe[]> {
  const {rows} = await database.query<StoredSwipe>(
    `SELECT * FROM (
       SELECT DISTINCT ON (${PERSON_ID} COLLATE "C") ${SWIPE_COLUMNS} FROM events
       WHERE site_id = $1 AND type IN ${ENTRY_TYPES} AND card_number IS NOT NULL
         AND time >= $3 AND ($4::timestamptz IS NULL OR time < $4)
       ORDER BY ${PERSON_ID} COLLATE "C", events.time DESC, id DESC
     ) AS entries ORDER BY "cardholderName"`,
    [siteId, new Date(), since, until],
  );
  return rows;
}

/** Returns the site's swipes since the previous call, which `transaction` records. Event ids commit in ascending order. */
export async function takeNewSwipes(
  transaction: Queryable,
  {id, siteId}: RollCall,
): Promise<StoredSwipe[]> {
  // MATERIALIZED keeps the planner on the primary key. The site's indexes would read all of its events.
  const {rows} = await transaction.query<StoredSwipe>(
    `WITH new_events AS MATERIALIZED (
       SELECT * FROM events
       WHERE id > (SELECT last_event_id FROM roll_calls WHERE id = $1) AND id <= (SELECT max(id) FROM events)
     ), stored_position AS (
       UPDATE roll_calls SET last_event_id = (SELECT max(id) FROM new_events)
       WHERE id = $1 AND EXISTS (SELECT FROM new_events)
     )
     SELECT ${SWIPE_COLUMNS} FROM new_events
     WHERE site_id = $3 AND card_number IS NOT NULL AND (type IN ${ENTRY_TYPES} OR type = 'AccessDenied')
     ORDER BY id`,
    [id, new Date(), siteId],
  );
  return rows;
}
