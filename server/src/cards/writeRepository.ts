import type {Queryable} from '../db/pool.js';
import type {NewCard} from './schemas.js';
import {createSearchName} from '../sharedRules/searchText.js';

export type CardFields = Omit<NewCard, 'pin'> & {id: string};

type LevelAssignment = {cardId: string; accessLevelId: string};

export async function insertCards(
  transaction: Queryable,
  cards: (CardFields & {encryptedPin: Buffer | null})[],
): Promise<void> {
  await transaction.query(
    `INSERT INTO cards (id, number, first_name, last_name, search_name, state, valid_from, expires_on, encrypted_pin, updated_at)
     SELECT *, $10::timestamptz FROM unnest(
       $1::uuid[], $2::text[], $3::text[], $4::text[], $5::text[], $6::text[], $7::date[], $8::date[], $9::bytea[]
     )`,
    [
      cards.map(card => card.id),
      cards.map(card => card.number),
      cards.map(card => card.firstName),
      cards.map(card => card.lastName),
      cards.map(card => createSearchName(card.firstName, card.lastName)),
      cards.map(card => card.state),
      cards.map(card => card.validFrom),
      cards.map(card => card.expiresOn),
      cards.map(card => card.encryptedPin),
      new Date(),
    ],
  );
  await insertLevelAssignments(transaction, cards.flatMap(listAssignments));
}

export async function updateCardFields(
  transaction: Queryable,
  card: CardFields,
): Promise<void> {
  await transaction.query(
    `UPDATE cards
     SET number = $2, first_name = $3, last_name = $4, search_name = $5, state = $6,
       valid_from = $7, expires_on = $8, updated_at = $9, revision = revision + 1,
       state_before_loss = CASE WHEN $6 = 'lost' THEN coalesce(nullif(state, 'lost'), state_before_loss) END
     WHERE id = $1`,
    [
      card.id,
      card.number,
      card.firstName,
      card.lastName,
      createSearchName(card.firstName, card.lastName),
      card.state,
      card.validFrom,
      card.expiresOn,
      new Date(),
    ],
  );
  await transaction.query(
    'DELETE FROM card_access_levels WHERE card_id = $1 AND access_level_id <> ALL($2)',
    [card.id, card.accessLevelIds],
  );
  await insertLevelAssignments(transaction, listAssignments(card));
}

export async function updateCardPin(
  transaction: Queryable,
  cardId: string,
  encryptedPin: Buffer | null,
): Promise<void> {
  await transaction.query(
    'UPDATE cards SET encrypted_pin = $2, pin_revision = revision WHERE id = $1',
    [cardId, encryptedPin],
  );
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
