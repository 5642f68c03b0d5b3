import {DateTime} from 'luxon';
import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {enqueueCards} from '../cardSync/queueRepository.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {convertToLocalTime} from '../common/localTime.js';
import {ProblemError} from '../common/problem.js';
import {requireCurrentRevision} from '../common/revision.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {createCardAuditTarget} from './audit.js';
import {listLevelIds} from './cardFields.js';
import {isRenumbered} from './cardNumber.js';
import {requireAvailableNumber} from './checks.js';
import type {CardWriteContext} from './context.js';
import {releaseSpares} from './loanRelease.js';
import {findCardIdsWithDueLoan, insertLoan} from './loanRepository.js';
import {MAX_LOAN_DAY_COUNT, type NewLoan} from './loanSchemas.js';
import {publishCardChange} from './messages.js';
import {getCard, getCards} from './readService.js';
import type {Card} from './schemas.js';
import {requireCardSites} from './siteRules.js';
import {incrementCardRevisions} from './writeRepository.js';

/** Gives a spare number the card's access and PIN, and pauses the card's own number. */
export async function lendSpare(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
  loan: NewLoan,
): Promise<Card> {
  const {timeZone} = context.installation;
  const endsAt = resolveLoanEnd(loan, timeZone);
  const lastDate = convertToLocalTime(
    new Date(endsAt.getTime() - 1),
    timeZone,
  ).date;

  const card = await runCardTransaction(context.database, async transaction => {
    const before = await getCard(context, cardId, transaction);
    await requireCardSites(actor, transaction, before, 'every');
    requireCurrentRevision(before.revision, loan.revision);
    if (before.displayState !== 'active' || before.loan) {
      throw new ProblemError(
        'CARD_NOT_LENDABLE',
        before.loan
          ? `The card already has the spare ${before.loan.number}`
          : `displayState is ${before.displayState}, not active`,
      );
    }
    await requireAvailableNumber(actor, transaction, loan.number);
    await insertLoan(transaction, before.id, {
      number: loan.number,
      endsAt,
      lastDate,
    });
    await incrementCardRevisions(transaction, [before.id]);
    await enqueueCards(
      transaction,
      'cardEdit',
      [before],
      before.accessLevelIds,
    );
    await insertAuditEntry(transaction, actor, {
      action: 'lendSpare',
      ...createCardAuditTarget(before),
      after: {spareNumber: loan.number, loanEndsAt: endsAt.toISOString()},
    });
    return storeWriteResult(
      transaction,
      actor,
      await getCard(context, cardId, transaction),
    );
  });
  publishCardChange(context, 'updated', [card.id], []);
  return card;
}

function resolveLoanEnd({endsAt}: NewLoan, timeZone: string): Date {
  const now = DateTime.now().setZone(timeZone);
  const end = endsAt
    ? new Date(endsAt)
    : now.plus({days: 1}).startOf('day').toJSDate();
  if (
    end <= now.toJSDate() ||
    end > now.plus({days: MAX_LOAN_DAY_COUNT}).toJSDate()
  ) {
    throw new ProblemError(
      'INVALID_REQUEST',
      `endsAt must be within the next ${MAX_LOAN_DAY_COUNT} days`,
    );
  }
  return end;
}

/** A card without a loan is returned unchanged. */
export async function endLoan(
  actor: Actor,
  context: CardWriteContext,
  cardId: string,
  expectedNumber?: string,
): Promise<Card> {
  const card = await runCardTransaction(
    context.database,
    async transaction => {
      const before = await getCard(context, cardId, transaction);
      await requireCardSites(actor, transaction, before, 'every');
      if (before.loan) {
        if (
          expectedNumber &&
          isRenumbered(before.loan, {number: expectedNumber})
        ) {
          throw new ProblemError(
            'REVISION_CONFLICT',
            `number is ${expectedNumber}, but the spare is ${before.loan.number}`,
          );
        }
        await revertLoans(transaction, [before]);
        await insertAuditEntry(transaction, actor, {
          action: 'endLoan',
          ...createCardAuditTarget(before),
          after: {spareNumber: before.loan.number},
        });
      }
      return storeWriteResult(
        transaction,
        actor,
        await getCard(context, cardId, transaction),
      );
    },
    {isRevocation: true},
  );
  publishCardChange(context, 'updated', [card.id], []);
  return card;
}

/** Ends up to `limit` loans whose time has passed. */
export async function endDueLoans(
  context: CardWriteContext,
  limit: number,
): Promise<void> {
  if ((await findCardIdsWithDueLoan(context.database, 1)).length === 0) {
    return;
  }
  const cardIds = await runCardTransaction(
    context.database,
    async transaction => {
      const dueCardIds = await findCardIdsWithDueLoan(transaction, limit);
      await revertLoans(
        transaction,
        await getCards(context, dueCardIds, transaction),
      );
      return dueCardIds;
    },
    {isRevocation: true},
  );
  publishCardChange(context, 'updated', cardIds, []);
}

/** Leaves each card's state alone, so the own number works again only if the card is valid now. */
async function revertLoans(
  transaction: Queryable,
  cards: Card[],
): Promise<void> {
  await releaseSpares(transaction, cards);
  await incrementCardRevisions(
    transaction,
    cards.map(card => card.id),
  );
  await enqueueCards(transaction, 'enrollment', cards, listLevelIds(cards));
}
