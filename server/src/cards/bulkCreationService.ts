import {randomUUID} from 'node:crypto';
import type {Actor} from '../authorization/actor.js';
import {runBulkCardTransaction} from '../cardSync/transaction.js';
import {ProblemError} from '../common/problem.js';
import {isIntegrityViolation, type Queryable} from '../db/pool.js';
import {enqueueByLevel, splitByStatement} from './bulkQueue.js';
import {applyCardChanges, type CardChange} from './bulkUpdateService.js';
import {listLevelIds, type CardFields} from './cardFields.js';
import type {CardWriteContext} from './context.js';
import {storeCards} from './creationService.js';
import {publishCardChange} from './messages.js';
import {findLostNumber} from './readRepository.js';
import type {NewCard} from './schemas.js';

type BulkWrite<Result> = {
  newCards: NewCard[];
  cardChanges: CardChange[];
  result: Result;
};

/**
 * Creates and changes all of the cards or none, while other card changes go on. `planWrite` checks
 * the numbers, and runs again when one of those changes took a number, edited a card or deleted a level.
 */
export async function writeCardsInBulk<Result>(
  actor: Actor,
  context: CardWriteContext,
  planWrite: (transaction: Queryable) => Promise<BulkWrite<Result>>,
): Promise<Result> {
  const writeCards = () =>
    runBulkCardTransaction(context.database, async (transaction, lockCards) => {
      const {newCards, cardChanges, result} = await planWrite(transaction);
      const cards = await storeInChunks(actor, context, transaction, newCards);
      // Last, so that a revocation waits for a changed card's row as briefly as possible.
      const {queueEntries, changedLevelIds} = await applyCardChanges(
        actor,
        context,
        transaction,
        cardChanges,
      );
      await enqueueByLevel(
        transaction,
        [
          ...queueEntries,
          ...cards.map(card => ({card, cause: 'bulkLoad' as const})),
        ],
        lockCards,
      );
      return {result, cards, cardChanges, changedLevelIds};
    });

  const {result, cards, cardChanges, changedLevelIds} =
    await writeCards().catch((error: unknown) => {
      if (!isIntegrityViolation(error)) {
        throw error;
      }
      return writeCards();
    });
  const createdIds = cards.map(card => card.id);
  const updatedIds = cardChanges.map(({before}) => before.id);
  publishCardChange(context, 'created', createdIds, listLevelIds(cards));
  publishCardChange(context, 'updated', updatedIds, changedLevelIds);
  return result;
}

async function storeInChunks(
  actor: Actor,
  context: CardWriteContext,
  transaction: Queryable,
  inputs: NewCard[],
): Promise<CardFields[]> {
  const cards: CardFields[] = [];
  for (const chunkInputs of splitByStatement(inputs)) {
    const chunk = chunkInputs.map(input => ({...input, id: randomUUID()}));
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
