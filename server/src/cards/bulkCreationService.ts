import {randomUUID} from 'node:crypto';
import type {Actor} from '../authorization/actor.js';
import {runBulkCardTransaction} from '../cardSync/transaction.js';
import {ProblemError} from '../common/problem.js';
import {isIntegrityViolation, type Queryable} from '../db/pool.js';
import {CARDS_PER_STATEMENT, enqueueByLevel} from './bulkQueue.js';
import {listLevelIds, type CardFields} from './cardFields.js';
import type {CardWriteContext} from './context.js';
import {storeCards} from './creationService.js';
import {publishCardChange} from './messages.js';
import {findLostNumber} from './readRepository.js';
import type {NewCard} from './schemas.js';

/**
 * Creates all of the cards or none, while other card changes go on. `getNewCards` checks
 * the numbers, and runs again when one of those changes took a number or deleted a level.
 */
export async function createCardsInBulk(
  actor: Actor,
  context: CardWriteContext,
  getNewCards: (transaction: Queryable) => Promise<NewCard[]>,
): Promise<CardFields[]> {
  const createCards = () =>
    runBulkCardTransaction(context.database, async (transaction, lockCards) => {
      const inputs = await getNewCards(transaction);
      const cards = await storeInChunks(actor, context, transaction, inputs);
      await enqueueByLevel(
        transaction,
        cards.map(card => ({card, cause: 'bulkLoad'})),
        lockCards,
      );
      return cards;
    });

  const cards = await createCards().catch((error: unknown) => {
    if (!isIntegrityViolation(error)) {
      throw error;
    }
    return createCards();
  });
  const cardIds = cards.map(card => card.id);
  publishCardChange(context, 'created', cardIds, listLevelIds(cards));
  return cards;
}

async function storeInChunks(
  actor: Actor,
  context: CardWriteContext,
  transaction: Queryable,
  inputs: NewCard[],
): Promise<CardFields[]> {
  const cards: CardFields[] = [];
  for (let index = 0; index < inputs.length; index += CARDS_PER_STATEMENT) {
    const chunk = inputs
      .slice(index, index + CARDS_PER_STATEMENT)
      .map(input => ({...input, id: randomUUID()}));
    await storeCards(actor, context, transaction, chunk, 'importCard');
    // No constraint covers a number that was enrolled and reported lost since the check.
    const lostNumber = await findLostNumber(
      transaction,
      chunk.map(card => card.number),
    );
    if (lostNumber) {
      throw new ProblemError(
        'CARD_NUMBER_REPORTED_LOST',
        `number ${lostNumber} was reported lost during the import`,
      );
    }
    cards.push(...chunk);
  }
  return cards;
}
