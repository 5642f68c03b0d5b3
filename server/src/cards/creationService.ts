import {randomUUID} from 'node:crypto';
import {findCardCreatorId, insertAuditEntries} from '../audit/repository.js';
import {requirePermission, type Actor} from '../authorization/actor.js';
import {enqueueCards} from '../cardSync/queueRepository.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {ProblemError} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import {encryptPin} from '../secrets/pinEncryption.js';
import {createCardAuditTarget, createCardSnapshot} from './audit.js';
import {getLevelNames, requireAvailableNumber} from './checks.js';
import type {CardWriteContext} from './context.js';
import {publishCardChange} from './messages.js';
import {getCard} from './readService.js';
import type {Card, NewCard} from './schemas.js';
import {insertCards, type CardFields} from './writeRepository.js';

type IdentifiedCard = NewCard & {id: string};

/** An `input.id` that `actor` has used is a retry: it returns the stored card, or NOT_FOUND once that is deleted. */
export async function createCard(
  actor: Actor,
  context: CardWriteContext,
  input: NewCard,
): Promise<Card> {
  const newCard = {...input, id: input.id ?? randomUUID()};
  const card = await runCardTransaction(context.database, async transaction => {
    const creatorId = await findCardCreatorId(transaction, newCard.id);
    if (creatorId === undefined) {
      await requireAvailableNumber(transaction, input.number);
      await storeCards(actor, context, transaction, [newCard], 'createCard');
      await enqueueCards(
        transaction,
        'enrollment',
        [newCard],
        input.accessLevelIds,
      );
    } else if (creatorId !== actor.operatorId) {
      throw new ProblemError(
        'CARD_ID_IN_USE',
        `Another operator created the card with id "${newCard.id}"`,
      );
    }
    return getCard(context, newCard.id, transaction);
  });
  publishCardChange(context, 'created', [card.id], card.accessLevelIds);
  return card;
}

/** Creates all of the cards or none. `getNewCards` runs under the write lock, so the numbers that it finds free stay free. */
export async function createCardsInBulk(
  actor: Actor,
  context: CardWriteContext,
  getNewCards: (transaction: Queryable) => Promise<NewCard[]>,
): Promise<CardFields[]> {
  const cards = await runCardTransaction(
    context.database,
    async transaction => {
      const inputs = await getNewCards(transaction);
      const newCards = inputs.map(input => ({...input, id: randomUUID()}));
      await storeCards(actor, context, transaction, newCards, 'importCard');
      for (const levelId of listLevelIds(newCards)) {
        const members = newCards.filter(card =>
          card.accessLevelIds.includes(levelId),
        );
        await enqueueCards(transaction, 'bulkLoad', members, [levelId]);
      }
      return newCards;
    },
  );
  const cardIds = cards.map(card => card.id);
  publishCardChange(context, 'created', cardIds, listLevelIds(cards));
  return cards;
}

async function storeCards(
  actor: Actor,
  {config}: CardWriteContext,
  transaction: Queryable,
  cards: IdentifiedCard[],
  action: 'createCard' | 'importCard',
): Promise<void> {
  const levelIds = listLevelIds(cards);
  if (levelIds.length > 0) {
    requirePermission(actor, 'levels.assign');
  }
  const levelNames = await getLevelNames(transaction, levelIds);
  await insertCards(
    transaction,
    cards.map(({pin, ...card}) => ({
      ...card,
      encryptedPin: pin
        ? encryptPin(config.pinEncryptionKey, card.id, pin)
        : null,
    })),
  );
  await insertAuditEntries(
    transaction,
    actor,
    cards.map(card => ({
      action,
      ...createCardAuditTarget(card),
      after: createCardSnapshot(
        {...card, hasPin: Boolean(card.pin)},
        levelNames,
      ),
    })),
  );
}

function listLevelIds(cards: NewCard[]): string[] {
  return [...new Set(cards.flatMap(card => card.accessLevelIds))];
}
