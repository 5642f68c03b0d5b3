import {findLevelNames} from '../accessLevels/repository.js';
import type {AccessLevel, AssignmentChange} from '../accessLevels/schemas.js';
import {getAccessLevel, getEditableLevel} from '../accessLevels/service.js';
import {insertAuditEntries} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {enqueueCards} from '../cardSync/queueRepository.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {createCardAuditTarget, createCardSnapshot} from './audit.js';
import type {CardWriteContext} from './context.js';
import {publishCardChange} from './messages.js';
import {findCards, type StoredCard} from './readRepository.js';
import {MAX_LEVELS_PER_CARD} from './schemas.js';
import {
  deleteLevelAssignments,
  incrementCardRevisions,
  insertLevelAssignments,
} from './writeRepository.js';

/** Adds and removes cards atomically. A card that is already as requested is left untouched. */
export async function changeAssignments(
  actor: Actor,
  context: CardWriteContext,
  accessLevelId: string,
  change: AssignmentChange,
): Promise<AccessLevel> {
  const {level, cardIds} = await runCardTransaction(
    context.database,
    async transaction => {
      const {
        level: {id},
      } = await getEditableLevel(actor, transaction, accessLevelId);
      const changedCards = [
        ...(await addCards(transaction, id, change.addCardIds)),
        ...(await removeCards(transaction, id, change.removeCardIds)),
      ];
      const changedCardIds = changedCards.map(card => card.id);
      // An open card editor must not overwrite this change with the levels that it read.
      await incrementCardRevisions(transaction, changedCardIds);
      await auditAssignments(transaction, actor, id, changedCards);
      return {
        level: await storeWriteResult(
          transaction,
          actor,
          await getAccessLevel(actor, transaction, id),
        ),
        cardIds: changedCardIds,
      };
    },
  );
  publishCardChange(context, 'updated', cardIds, [level.id]);
  return level;
}

async function addCards(
  transaction: Queryable,
  accessLevelId: string,
  cardIds: string[],
): Promise<StoredCard[]> {
  const cards = await findCards(transaction, cardIds);
  if (cards.length < cardIds.length) {
    const unknownId = cardIds.find(id => !cards.some(card => card.id === id));
    throw new ProblemError('UNKNOWN_CARD', `No card has id "${unknownId}"`);
  }
  const addedCards = cards.filter(
    card => !card.accessLevelIds.includes(accessLevelId),
  );
  const fullCard = addedCards.find(
    card => card.accessLevelIds.length >= MAX_LEVELS_PER_CARD,
  );
  if (fullCard) {
    throw new ProblemError(
      'INVALID_REQUEST',
      `Card "${fullCard.id}" already has the maximum of ${MAX_LEVELS_PER_CARD} access levels`,
    );
  }
  await insertLevelAssignments(
    transaction,
    addedCards.map(card => ({cardId: card.id, accessLevelId})),
  );
  await enqueueCards(transaction, 'enrollment', addedCards, [accessLevelId]);
  return addedCards;
}

async function removeCards(
  transaction: Queryable,
  accessLevelId: string,
  cardIds: string[],
): Promise<StoredCard[]> {
  const cards = await findCards(transaction, cardIds);
  const removedCards = cards.filter(card =>
    card.accessLevelIds.includes(accessLevelId),
  );
  await deleteLevelAssignments(transaction, accessLevelId, cardIds);
  await enqueueCards(transaction, 'cardEdit', removedCards, [accessLevelId]);
  return removedCards;
}

/** `changedCards` hold their levels from before the change. */
async function auditAssignments(
  transaction: Queryable,
  actor: Actor,
  accessLevelId: string,
  changedCards: StoredCard[],
): Promise<void> {
  const levelNames = await findLevelNames(transaction, [
    accessLevelId,
    ...new Set(changedCards.flatMap(card => card.accessLevelIds)),
  ]);
  await insertAuditEntries(
    transaction,
    actor,
    changedCards.map(card => {
      const accessLevelIds = card.accessLevelIds.includes(accessLevelId)
        ? card.accessLevelIds.filter(id => id !== accessLevelId)
        : [...card.accessLevelIds, accessLevelId];
      return {
        action: 'updateCard',
        ...createCardAuditTarget(card),
        before: createCardSnapshot(card, levelNames),
        after: createCardSnapshot({...card, accessLevelIds}, levelNames),
      };
    }),
  );
}
