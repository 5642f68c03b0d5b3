import {insertAuditEntry} from '../audit/repository.js';
import {requirePermission, type Actor} from '../authorization/actor.js';
import {enqueueCards} from '../cardSync/queueRepository.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {ProblemError} from '../common/problem.js';
import {requireCurrentRevision} from '../common/revision.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {encryptPin} from '../secrets/pinEncryption.js';
import {createCardAuditTarget, createCardSnapshot} from './audit.js';
import {getNumberValue} from './cardNumber.js';
import {
  getLevelNames,
  requireAvailableNumber,
  requireSupportedPin,
} from './checks.js';
import type {CardWriteContext} from './context.js';
import {
  insertLostNumber,
  updateDeletedCardholderName,
} from './lostNumberRepository.js';
import {publishCardChange} from './messages.js';
import {getCard} from './readService.js';
import {markRevocation} from './revocationRepository.js';
import type {Card, CardReplacement, CardUpdate} from './schemas.js';
import {
  deleteCardRow,
  updateCardFields,
  updateCardPin,
} from './writeRepository.js';

type CardEdit = {
  action: 'updateCard' | 'replaceCard' | 'reportCardFound';
  before: Card;
  update: CardUpdate;
};

/** Changing the state of a lost number counts as finding it, and is audited as such. */
export async function updateCard(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
  update: CardUpdate,
): Promise<Card> {
  const {card, changedLevelIds} = await runCardTransaction(
    context.database,
    async transaction => {
      const before = await getCard(context, cardId, transaction);
      const isFound =
        before.state === 'lost' &&
        update.state !== 'lost' &&
        !isRenumbered(before, update);
      const result = await applyEdit(actor, context, transaction, {
        action: isFound ? 'reportCardFound' : 'updateCard',
        before,
        update,
      });
      await storeWriteResult(transaction, actor, result.card);
      return result;
    },
  );
  publishCardChange(context, 'updated', [card.id], changedLevelIds);
  return card;
}

/** Gives the holder a new number and reserves the old one as lost. A suspension stays in force, also one from before the loss. */
export async function replaceCard(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
  {number, revision}: CardReplacement,
): Promise<Card> {
  const {card} = await runCardTransaction(
    context.database,
    async transaction => {
      const before = await getCard(context, cardId, transaction);
      const state =
        before.state === 'lost'
          ? (before.stateBeforeLoss ?? 'active')
          : before.state;
      const result = await applyEdit(actor, context, transaction, {
        action: 'replaceCard',
        before,
        update: {...before, number, state, revision},
      });
      if (!isRenumbered(before, {number})) {
        throw new ProblemError(
          'CARD_NUMBER_IN_USE',
          `number ${number} is the number being replaced`,
        );
      }
      await storeWriteResult(transaction, actor, result.card);
      return result;
    },
  );
  publishCardChange(context, 'updated', [card.id], []);
  return card;
}

export async function deleteCard(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
): Promise<void> {
  const {id, accessLevelIds} = await runCardTransaction(
    context.database,
    async transaction => {
      const card = await getCard(context, cardId, transaction);
      const levelNames = await getLevelNames(transaction, card.accessLevelIds);
      await deleteCardRow(transaction, card.id);
      if (card.state === 'lost') {
        await insertLostNumber(transaction, card);
      }
      await updateDeletedCardholderName(
        transaction,
        card.id,
        createCardAuditTarget(card).targetName,
      );
      const batchId = await enqueueCards(
        transaction,
        'revocation',
        [card],
        card.accessLevelIds,
      );
      if (batchId && canOpenDoors(card)) {
        await markRevocation(transaction, batchId, card);
      }
      await insertAuditEntry(transaction, actor, {
        action: 'deleteCard',
        ...createCardAuditTarget(card),
        before: createCardSnapshot(card, levelNames),
      });
      await storeWriteResult(transaction, actor, null);
      return card;
    },
  );
  publishCardChange(context, 'deleted', [id], accessLevelIds);
}

export async function applyEdit(
  actor: Actor,
  context: CardWriteContext,
  transaction: Queryable,
  edit: CardEdit,
): Promise<{card: Card; changedLevelIds: string[]}> {
  const {action, before} = edit;
  const {pin, revision, ...fields} = edit.update;
  const hasPin = pin === undefined ? before.hasPin : pin !== null;
  const after = {...fields, id: before.id, hasPin};
  const levelIds = [
    ...new Set([...before.accessLevelIds, ...after.accessLevelIds]),
  ];
  const changedLevelIds = levelIds.filter(
    id =>
      before.accessLevelIds.includes(id) !== after.accessLevelIds.includes(id),
  );

  requireCurrentRevision(before.revision, revision);
  if (changedLevelIds.length > 0) {
    requirePermission(actor, 'levels.assign');
  }
  requireSupportedPin(context.adapters, pin);
  await requireAvailableNumber(actor, transaction, after.number, after.id);
  const levelNames = await getLevelNames(transaction, levelIds);

  await updateCardFields(transaction, after);
  const isLoss =
    action === 'replaceCard' ||
    before.state === 'lost' ||
    after.state === 'lost';
  if (isLoss && isRenumbered(before, after)) {
    await insertLostNumber(transaction, before);
  }
  if (pin !== undefined) {
    const {pinEncryptionKey} = context.config;
    const encryptedPin =
      pin === null ? null : encryptPin(pinEncryptionKey, after.id, pin);
    await updateCardPin(transaction, after.id, encryptedPin);
  }
  const isRevocation =
    after.state !== 'active' || after.number !== before.number;
  const batchId =
    changedLevelIds.length > 0 || isCredentialOutdated(edit)
      ? await enqueueCards(
          transaction,
          isRevocation ? 'revocation' : 'cardEdit',
          [before, after],
          levelIds,
        )
      : null;
  await insertAuditEntry(transaction, actor, {
    action,
    ...createCardAuditTarget(after),
    before: createCardSnapshot(before, levelNames),
    after: {
      ...createCardSnapshot(after, levelNames),
      ...(before.hasPin && pin ? {isPinChanged: true} : {}),
    },
  });
  const card = await getCard(context, after.id, transaction);
  if (
    batchId &&
    canOpenDoors(before) &&
    (isRenumbered(before, card) || !canOpenDoors(card))
  ) {
    await markRevocation(transaction, batchId, before);
  }
  return {card, changedLevelIds};
}

function isRenumbered(before: Card, after: {number: string}): boolean {
  return getNumberValue(before.number) !== getNumberValue(after.number);
}

/** A controller that holds a card which is not yet valid admits it once it is. */
function canOpenDoors({displayState}: Card): boolean {
  return displayState === 'active' || displayState === 'notYetValid';
}

/** Controllers hold no names, so a corrected name does not wait for an offline one. */
function isCredentialOutdated({before, update}: CardEdit): boolean {
  return (
    before.syncStatus === 'failed' ||
    update.pin !== undefined ||
    update.number !== before.number ||
    update.state !== before.state ||
    update.validFrom !== before.validFrom ||
    update.expiresOn !== before.expiresOn
  );
}
