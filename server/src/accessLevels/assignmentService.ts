import {insertAuditEntries} from '../audit/repository.js';
import type {Actor} from '../auth/actor.js';
import {createCardAuditTarget, createCardSnapshot} from '../cards/audit.js';
import {announceCardChange} from '../cards/messages.js';
import {findCards, type StoredCard} from '../cards/readRepository.js';
import {MAX_LEVELS_PER_CARD} from '../cards/schemas.js';
import {runCardTransaction} from '../cards/transaction.js';
import {
  deleteLevelAssignments,
  incrementCardRevisions,
  insertLevelAssignments,
} from '../cards/writeRepository.js';
import {enqueueCards} from '../cardSync/queueRepository.js';
import type {AppContext} from '../context.js';
import type {Queryable} from '../db/pool.js';
import {ProblemError} from '../http/problem.js';
import {findLevelNames} from './repository.js';
import type {AccessLevel, AssignmentChange} from './schemas.js';
import {getAccessLevel} from './service.js';

/** Adds and removes cards atomically. A card that is already as requested is left untouched. */
export async function changeAssignments(
  actor: Actor,
  context: AppContext,
  accessLevelId: string,
  change: AssignmentChange,
): Promise<AccessLevel> {
  const {level, cardIds} = await runCardTransaction(
    context.database,
    async transaction => {
      const {id} = await getAccessLevel(transaction, accessLevelId);
      const changedCards = [
        ...(await addCards(transaction, id, change.addCardIds)),
        ...(await removeCards(transaction, id, change.removeCardIds)),
      ];
      const changedCardIds = changedCards.map(card => card.id);
      // An open card editor must not overwrite this change with the levels that it read.
      await incrementCardRevisions(transaction, changedCardIds);
      await auditAssignments(transaction, actor, id, changedCards);
      return {
        level: await getAccessLevel(transaction, id),
        cardIds: changedCardIds,
      };
    },
  );
  announceCardChange(context, 'updated', cardIds, [level.id]);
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
  await enqueueCards(transaction, 'revocation', removedCards, [accessLevelId]);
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
