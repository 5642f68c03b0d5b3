import {isOutsideTimes} from '../sharedRules/validityPeriod.js';
import type {LocalTime} from '../common/localTime.js';
import type {Queryable} from '../db/pool.js';
import {createSearchName} from '../sharedRules/searchText.js';
import type {CardFields} from './cardFields.js';

/** In an update, an undefined `encryptedPin` keeps the stored one. */
type CardRow = CardFields & {encryptedPin?: Buffer | null};

type LevelAssignment = {cardId: string; accessLevelId: string};

/** Reads the result of `serializeRows` from $1. */
const INPUT_ROWS = `jsonb_to_recordset($1) AS input (
  id uuid, number text, "firstName" text, "lastName" text, "searchName" text, state text,
  "validFrom" date, "validFromTime" text, "expiresOn" date, "expiryTime" text, "isOutsideTimes" boolean,
  department text, email text, notes text, "suspensionReason" text, "encryptedPin" text, "isPinSet" boolean
)`;

function serializeRows(cards: CardRow[], localTime: LocalTime): string {
  return JSON.stringify(
    cards.map(card => ({
      ...card,
      searchName: createSearchName(card.firstName, card.lastName),
      isOutsideTimes: isOutsideTimes(card, localTime),
      encryptedPin: card.encryptedPin?.toString('hex'),
      isPinSet: card.encryptedPin !== undefined,
    })),
  );
}

export async function insertCards(
  transaction: Queryable,
  cards: CardRow[],
  localTime: LocalTime,
): Promise<void> {
  await transaction.query(
    `INSERT INTO cards (id, number, first_name, last_name, search_name, state,
       valid_from, valid_from_time, expires_on, expiry_time, is_outside_times,
       department, email, notes, suspension_reason, encrypted_pin, updated_at, created_at)
     SELECT id, number, "firstName", "lastName", "searchName", state,
       "validFrom", "validFromTime", "expiresOn", "expiryTime", "isOutsideTimes",
       department, email, notes, "suspensionReason", decode("encryptedPin", 'hex'), $2, $2
     FROM ${INPUT_ROWS}`,
    [serializeRows(cards, localTime), new Date()],
  );
  await insertLevelAssignments(transaction, cards.flatMap(listAssignments));
}

/**
 * Leaves the cards' levels to `replaceLevelAssignments`. An edit that keeps the state and the period may queue
 * nothing, so it keeps is_outside_times, by which timeLimits.ts finds a time that has just passed.
 */
export async function updateCards(
  transaction: Queryable,
  cards: CardRow[],
  localTime: LocalTime,
): Promise<void> {
  // The planner expects 100 input rows; $3 keeps it on the primary key for any number.
  await transaction.query(
    `UPDATE cards
     SET number = input.number, first_name = "firstName", last_name = "lastName", search_name = "searchName",
       state = input.state, valid_from = "validFrom", valid_from_time = "validFromTime",
       expires_on = "expiresOn", expiry_time = "expiryTime",
       is_outside_times = CASE
         WHEN (cards.state, valid_from, valid_from_time, expires_on, expiry_time)
           IS DISTINCT FROM (input.state, "validFrom", "validFromTime", "expiresOn", "expiryTime")
         THEN "isOutsideTimes" ELSE is_outside_times END,
       department = input.department, email = input.email, notes = input.notes,
       suspension_reason = "suspensionReason", updated_at = $2, revision = revision + 1,
       encrypted_pin = CASE WHEN "isPinSet" THEN decode("encryptedPin", 'hex') ELSE encrypted_pin END,
       pin_revision = CASE WHEN "isPinSet" THEN revision + 1 ELSE pin_revision END,
       state_before_loss = CASE WHEN input.state = 'lost' THEN coalesce(nullif(cards.state, 'lost'), state_before_loss) END
     FROM ${INPUT_ROWS} WHERE cards.id = input.id AND cards.id = ANY($3)`,
    [serializeRows(cards, localTime), new Date(), cards.map(card => card.id)],
  );
}

export async function replaceLevelAssignments(
  transaction: Queryable,
  cards: CardFields[],
): Promise<void> {
  if (cards.length === 0) {
    return;
  }
  const assignments = cards.flatMap(listAssignments);
  await transaction.query(
    `DELETE FROM card_access_levels WHERE card_id = ANY($1)
       AND (card_id, access_level_id) NOT IN (SELECT * FROM unnest($2::uuid[], $3::uuid[]))`,
    [
      cards.map(card => card.id),
      assignments.map(assignment => assignment.cardId),
      assignments.map(assignment => assignment.accessLevelId),
    ],
  );
  await insertLevelAssignments(transaction, assignments);
}

/** Locks the rows until the transaction ends, and returns the revision of each card that exists. */
export async function lockCardRows(
  transaction: Queryable,
  cardIds: string[],
): Promise<Map<string, number>> {
  const {rows} = await transaction.query<{id: string; revision: number}>(
    'SELECT id, revision FROM cards WHERE id = ANY($1) FOR UPDATE',
    [cardIds],
  );
  return new Map(rows.map(row => [row.id, row.revision]));
}

export async function incrementCardRevisions(
  transaction: Queryable,
  cardIds: string[],
): Promise<void> {
  await transaction.query(
    'UPDATE cards SET revision = revision + 1, updated_at = $2 WHERE id = ANY($1)',
    [cardIds, new Date()],
  );
}

export async function deleteCardRow(
  transaction: Queryable,
  cardId: string,
): Promise<void> {
  await transaction.query('DELETE FROM cards WHERE id = $1', [cardId]);
  await transaction.query('DELETE FROM card_usage WHERE card_id = $1', [
    cardId,
  ]);
}

export async function insertLevelAssignments(
  transaction: Queryable,
  assignments: LevelAssignment[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO card_access_levels (card_id, access_level_id, search_name)
     SELECT *, (SELECT search_name FROM cards WHERE id = card_id)
     FROM unnest($1::uuid[], $2::uuid[]) AS assignment (card_id, access_level_id)
     ON CONFLICT DO NOTHING`,
    [
      assignments.map(assignment => assignment.cardId),
      assignments.map(assignment => assignment.accessLevelId),
    ],
  );
}

export async function deleteLevelAssignments(
  transaction: Queryable,
  accessLevelId: string,
  cardIds: string[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM card_access_levels WHERE access_level_id = $1 AND card_id = ANY($2)',
    [accessLevelId, cardIds],
  );
}

function listAssignments(card: CardFields): LevelAssignment[] {
  return card.accessLevelIds.map(accessLevelId => ({
    cardId: card.id,
    accessLevelId,
  }));
}
