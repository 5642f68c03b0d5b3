import {randomUUID} from 'node:crypto';
import {findCardCreatorId, insertAuditEntries} from '../audit/repository.js';
import {requirePermission, type Actor} from '../authorization/actor.js';
import {enqueueCards} from '../cardSync/queueRepository.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {encryptPin} from '../secrets/pinEncryption.js';
import {createCardAuditTarget, createCardSnapshot} from './audit.js';
import {listLevelIds, requireValidPeriod} from './cardFields.js';
import {
  getLevelNames,
  requireAvailableNumber,
  requireSupportedPin,
} from './checks.js';
import type {CardWriteContext} from './context.js';
import {publishCardChange} from './messages.js';
import {getCard, getLocalTime} from './readService.js';
import type {Card, NewCard} from './schemas.js';
import {requireCardChangeSites} from './siteRules.js';
import {insertCards} from './writeRepository.js';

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
      await requireAvailableNumber(actor, transaction, input.number);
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
    return storeWriteResult(
      transaction,
      actor,
      await getCard(context, newCard.id, transaction),
    );
  });
  publishCardChange(context, 'created', [card.id], card.accessLevelIds);
  return card;
}

export async function storeCards(
  actor: Actor,
  context: CardWriteContext,
  transaction: Queryable,
  cards: IdentifiedCard[],
  action: 'createCard' | 'importCard',
): Promise<void> {
  const levelIds = listLevelIds(cards);
  if (levelIds.length > 0) {
    requirePermission(actor, 'levels.assign');
  }
  await requireCardChangeSites(
    actor,
    transaction,
    cards.map(after => ({before: null, after})),
  );
  for (const card of cards) {
    requireSupportedPin(context.adapters, card.pin);
    requireValidPeriod(card);
  }
  const levelNames = await getLevelNames(transaction, levelIds);
  await insertCards(
    transaction,
    cards.map(({pin, ...card}) => ({
      ...card,
      encryptedPin: pin
        ? encryptPin(context.config.pinEncryptionKey, card.id, pin)
        : null,
    })),
    getLocalTime(context),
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
