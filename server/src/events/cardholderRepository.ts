import {getOnlyRow, type Queryable} from '../db/pool.js';
import {createFullSearchName} from '../sharedRules/searchText.js';

/** A name that events have for a card. */
export type EventCardholder = {cardId: string; name: string};

const BATCH_SIZE = 2000;
const SAMPLE_PERCENTAGE = 2;

export function createSearchPatterns(searchWords: string[]): string[] {
  return searchWords.map(word => `%${word}%`);
}

/** Extrapolates from a sample, because counting thousands of matches takes longer than the search. */
export async function estimateMatchCount(
  database: Queryable,
  searchWords: string[],
): Promise<number> {
  const result = await database.query<{count: number}>(
    `SELECT count(*)::integer FROM event_cardholders TABLESAMPLE SYSTEM (${SAMPLE_PERCENTAGE}) REPEATABLE (0)
     WHERE search_name LIKE ALL ($1)`,
    [createSearchPatterns(searchWords)],
  );
  return (getOnlyRow(result).count * 100) / SAMPLE_PERCENTAGE;
}

/** Returns the names that the trigger of events has added, and that have no search_name yet. A null `limit` returns all. */
export async function findUnindexedCardholders(
  database: Queryable,
  limit: number | null,
): Promise<EventCardholder[]> {
  const {rows} = await database.query<EventCardholder>(
    `SELECT card_id AS "cardId", name FROM event_cardholders WHERE search_name IS NULL ORDER BY card_id LIMIT $1`,
    [limit],
  );
  return rows;
}

export async function indexNewCardholders(database: Queryable): Promise<void> {
  for (;;) {
    const rows = await findUnindexedCardholders(database, BATCH_SIZE);
    if (rows.length === 0) {
      return;
    }
    await database.query(
      `UPDATE event_cardholders AS cardholder SET search_name = computed.search_name
       FROM unnest($1::uuid[], $2::text[], $3::text[]) AS computed (card_id, name, search_name)
       WHERE (cardholder.card_id, cardholder.name) = (computed.card_id, computed.name)`,
      [
        rows.map(row => row.cardId),
        rows.map(row => row.name),
        rows.map(row => createFullSearchName(row.name)),
      ],
    );
  }
}

const IS_ORPHANED = `(SELECT true FROM events
  WHERE card_id = cardholder.card_id AND cardholder_name = cardholder.name LIMIT 1) IS NULL`;

/** Returns the cards with a name that no event has any more. */
export async function findOrphanedCardIds(
  database: Queryable,
): Promise<string[]> {
  const {rows} = await database.query<{cardId: string}>(
    `SELECT card_id AS "cardId" FROM event_cardholders AS cardholder WHERE ${IS_ORPHANED}`,
  );
  return rows.map(row => row.cardId);
}

/** `transaction` must hold the event writer lock, or a concurrent event could lose its name. */
export async function deleteOrphanedCardholders(
  transaction: Queryable,
  cardIds: string[],
): Promise<void> {
  await transaction.query(
    `DELETE FROM event_cardholders AS cardholder WHERE card_id = ANY($1) AND ${IS_ORPHANED}`,
    [cardIds],
  );
}
