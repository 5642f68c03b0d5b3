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
import {publishCardChange} from './messages.js';
import {getCard} from './readService.js';
import type {Card, CardReplacement, CardUpdate} from './schemas.js';
import {
  deleteCardRow,
  insertReplacedNumber,
  updateCardFields,
  updateCardPin,
} from './writeRepository.js';

type CardEdit = {
  action: 'updateCard' | 'replaceCard';
  before: Card;
  update: CardUpdate;
};

export async function updateCard(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
  update: CardUpdate,
): Promise<Card> {
  const {card, changedLevelIds} = await runCardTransaction(
    context.database,
    async transaction =>
      applyEdit(actor, context, transaction, {
        action: 'updateCard',
        before: await getCard(context, cardId, transaction),
        update,
      }),
  );
  publishCardChange(context, 'updated', [card.id], changedLevelIds);
  return card;
}

/** Gives the holder a new number and reserves the old one as lost. A suspension stays in force. */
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
      const state = before.state === 'lost' ? 'active' : before.state;
      const result = await applyEdit(actor, context, transaction, {
        action: 'replaceCard',
        before,
        update: {...before, number, state, revision},
      });
      if (getNumberValue(number) === getNumberValue(before.number)) {
        throw new ProblemError(
          'CARD_NUMBER_IN_USE',
          `number ${number} is the number being replaced`,
        );
      }
      await insertReplacedNumber(transaction, before.id, before.number);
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
      await enqueueCards(
        transaction,
        'revocation',
        [card],
        card.accessLevelIds,
      );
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

async function applyEdit(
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
  await requireAvailableNumber(transaction, after.number, after.id);
  const levelNames = await getLevelNames(transaction, levelIds);

  await updateCardFields(transaction, after);
  if (pin !== undefined) {
    const {pinEncryptionKey} = context.config;
    const encryptedPin =
      pin === null ? null : encryptPin(pinEncryptionKey, after.id, pin);
    await updateCardPin(transaction, after.id, encryptedPin);
  }
  if (changedLevelIds.length > 0 || isCredentialOutdated(edit)) {
    const isRevocation =
      after.state !== 'active' || after.number !== before.number;
    await enqueueCards(
      transaction,
      isRevocation ? 'revocation' : 'cardEdit',
      [before, after],
      levelIds,
    );
  }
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
  await storeWriteResult(transaction, actor, card);
  return {card, changedLevelIds};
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
