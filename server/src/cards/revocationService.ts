import {z} from 'zod';
import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {convertToLocalTime} from '../common/localTime.js';
import {
  createKeysetPage,
  createSinglePage,
  decodeCursor,
  type Page,
} from '../common/pagination.js';
import {ProblemError} from '../common/problem.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import type {CardWriteContext} from './context.js';
import {
  deleteLostNumber,
  findLostNumberHolder,
} from './lostNumberRepository.js';
import {publishCardChange} from './messages.js';
import {getCard} from './readService.js';
import {findPendingRevocations} from './revocationRepository.js';
import type {
  CardRecovery,
  LostNumber,
  PendingRevocation,
} from './revocationSchemas.js';
import {cardNumberSchema, type Card} from './schemas.js';
import {requireCardSites} from './siteRules.js';
import {applyEdit} from './updateService.js';

export async function listLostNumbers(
  {database}: Pick<CardWriteContext, 'database'>,
  cardNumber: string,
): Promise<Page<LostNumber>> {
  const lostNumber = await findLostNumberHolder(database, cardNumber);
  return createSinglePage(lostNumber ? [lostNumber] : []);
}

/** A card that still has the number returns to its state from before the loss. A former number becomes free. */
export async function reportCardFound(
  actor: Actor,
  context: CardWriteContext,
  cardNumber: string,
): Promise<CardRecovery> {
  const recovery = await runCardTransaction(
    context.database,
    async transaction => {
      const lostNumber = await findLostNumberHolder(transaction, cardNumber);
      if (!lostNumber) {
        throw new ProblemError(
          'NOT_FOUND',
          `number ${cardNumber} is not reported lost`,
        );
      }
      const card = await releaseNumber(actor, context, transaction, lostNumber);
      return storeWriteResult(transaction, actor, {card});
    },
  );
  if (recovery.card) {
    publishCardChange(context, 'updated', [recovery.card.id], []);
  }
  return recovery;
}

async function releaseNumber(
  actor: Actor,
  context: CardWriteContext,
  transaction: Queryable,
  {number, cardId, cardholderName, isCardDeleted, restoredState}: LostNumber,
): Promise<Card | undefined> {
  if (restoredState) {
    const before = await getCard(context, cardId, transaction);
    const {card} = await applyEdit(actor, context, transaction, {
      action: 'reportCardFound',
      before,
      update: {...before, state: restoredState},
    });
    return card;
  }
  if (!isCardDeleted) {
    const card = await getCard(context, cardId, transaction);
    await requireCardSites(actor, transaction, card, 'every');
  }
  await deleteLostNumber(transaction, number);
  await insertAuditEntry(transaction, actor, {
    action: 'reportCardFound',
    targetId: cardId,
    targetName: cardholderName,
    after: {number},
  });
  return isCardDeleted ? undefined : getCard(context, cardId, transaction);
}

export async function listPendingRevocations(
  actor: Actor,
  {database, installation}: Pick<CardWriteContext, 'database' | 'installation'>,
  {cursor, limit}: {cursor?: string; limit: number},
): Promise<Page<PendingRevocation>> {
  const [afterNumber] = decodeCursor(cursor, z.tuple([cardNumberSchema])) ?? [
    '-1',
  ];
  const revocations = await findPendingRevocations(database, actor, {
    afterNumber,
    limit: limit + 1,
    localDate: convertToLocalTime(new Date(), installation.timeZone).date,
  });
  return createKeysetPage(revocations, limit, ({number}) => [number]);
}
