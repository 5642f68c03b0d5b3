import type {Queryable} from '../db/pool.js';
import type {LostNumber} from './revocationSchemas.js';

/** Covers both the number of a card whose state is lost, and a card's former numbers. */
export async function findLostNumberHolder(
  database: Queryable,
  cardNumber: string,
): Promise<LostNumber | undefined> {
  const {rows} = await database.query<LostNumber>(
    `SELECT number, id AS "cardId", first_name || ' ' || last_name AS "cardholderName",
       false AS "isCardDeleted", coalesce(state_before_loss, 'active') AS "restoredState"
     FROM cards WHERE number_value = $1 AND state = 'lost'
     UNION ALL
     SELECT lost.number_value::text, card_id,
       coalesce(first_name || ' ' || last_name, deleted_cardholder_name, ''), cards.id IS NULL, NULL
     FROM lost_card_numbers AS lost LEFT JOIN cards ON cards.id = card_id
     WHERE lost.number_value = $1`,
    [cardNumber],
  );
  return rows[0];
}

export async function insertLostNumber(
  transaction: Queryable,
  card: {id: string; number: string},
): Promise<void> {
  await transaction.query(
    'INSERT INTO lost_card_numbers (card_id, number_value) VALUES ($1, $2)',
    [card.id, card.number],
  );
}

export async function updateDeletedCardholderName(
  transaction: Queryable,
  cardId: string,
  cardholderName: string,
): Promise<void> {
  await transaction.query(
    'UPDATE lost_card_numbers SET deleted_cardholder_name = $2 WHERE card_id = $1',
    [cardId, cardholderName],
  );
}

export async function deleteLostNumber(
  transaction: Queryable,
  cardNumber: string,
): Promise<void> {
  await transaction.query(
    'DELETE FROM lost_card_numbers WHERE number_value = $1',
    [cardNumber],
  );
}
