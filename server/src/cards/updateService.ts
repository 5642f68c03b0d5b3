import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {ProblemError} from '../common/problem.js';
import {requireCurrentRevision} from '../common/revision.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {createCardAuditTarget, createCardSnapshot} from './audit.js';
import {isRenumbered} from './cardNumber.js';
import {getLevelNames, requireAvailableNumber} from './checks.js';
import type {CardWriteContext} from './context.js';
import {canOpenDoors, prepareEdit, storeEdits} from './edit.js';
import {releaseSpares} from './loanRelease.js';
import {
  insertLostNumber,
  updateDeletedCardholderName,
} from './lostNumberRepository.js';
import {publishCardChange} from './messages.js';
import {getCard} from './readService.js';
import {enqueueWithRevocations} from './revocationQueue.js';
import type {Card, CardReplacement, CardUpdate} from './schemas.js';
import {requireCardChangeSites} from './siteRules.js';
import {deleteCardRow} from './writeRepository.js';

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
    {isRevocation: update.state !== 'active'},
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
    {isRevocation: true},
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
      await requireCardChangeSites(actor, transaction, [
        {before: card, after: null},
      ]);
      const levelNames = await getLevelNames(transaction, card.accessLevelIds);
      await releaseSpares(transaction, [card]);
      await deleteCardRow(transaction, card.id);
      if (card.state === 'lost') {
        await insertLostNumber(transaction, card);
      }
      await updateDeletedCardholderName(
        transaction,
        card.id,
        createCardAuditTarget(card).targetName,
      );
      await enqueueWithRevocations(
        transaction,
        'revocation',
        [card],
        [card].filter(canOpenDoors),
      );
      await insertAuditEntry(transaction, actor, {
        action: 'deleteCard',
        ...createCardAuditTarget(card),
        before: createCardSnapshot(card, levelNames),
      });
      await storeWriteResult(transaction, actor, null);
      return card;
    },
    {isRevocation: true},
  );
  publishCardChange(context, 'deleted', [id], accessLevelIds);
}

export async function applyEdit(
  actor: Actor,
  context: CardWriteContext,
  transaction: Queryable,
  {action, before, update}: CardEdit,
): Promise<{card: Card; changedLevelIds: string[]}> {
  requireCurrentRevision(before.revision, update.revision);
  const edit = prepareEdit(actor, context, before, update);
  const {after, changedLevelIds} = edit;
  await requireAvailableNumber(actor, transaction, after.number, after.id);
  await storeEdits(actor, context, transaction, [edit], action);

  const isLoss =
    action === 'replaceCard' ||
    before.state === 'lost' ||
    after.state === 'lost';
  if (isLoss && isRenumbered(before, after)) {
    await insertLostNumber(transaction, before);
  }
  if (edit.syncCause) {
    await enqueueWithRevocations(
      transaction,
      edit.syncCause,
      [before, after],
      edit.isRevocation ? [before] : [],
    );
  }
  return {card: await getCard(context, after.id, transaction), changedLevelIds};
}
