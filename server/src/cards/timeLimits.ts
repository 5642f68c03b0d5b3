import type {Logger} from 'pino';
import {enqueueCards} from '../cardSync/queueRepository.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {createLoggedJob} from '../concurrency/loggedJob.js';
import {listLevelIds} from './cardFields.js';
import type {CardWriteContext} from './context.js';
import {canOpenDoors} from './edit.js';
import {endDueLoans} from './loanService.js';
import {publishCardChange} from './messages.js';
import {getCards, getLocalTime} from './readService.js';
import {enqueueWithRevocations} from './revocationQueue.js';
import {
  findCardIdsWithCrossedTime,
  updateOutsideTimes,
} from './timeLimitRepository.js';

const CHECK_INTERVAL_MS = 1000;
/** Bounds how long one transaction holds the card lock. */
const CARDS_PER_TRANSACTION = 100;

/**
 * Controllers enforce only dates. This queues a card when its start or end time passes, and ends
 * loans. It compares the stored cards with the clock, so a restart or a clock step loses nothing.
 */
export function startTimeLimits(context: CardWriteContext & {logger: Logger}) {
  const job = createLoggedJob(
    async () => {
      await endDueLoans(context, CARDS_PER_TRANSACTION);
      const cardIds = await findCardIdsWithCrossedTime(
        context.database,
        getLocalTime(context),
        CARDS_PER_TRANSACTION,
      );
      if (cardIds.length > 0) {
        await applyCardTimes(context, cardIds);
      }
      if (cardIds.length === CARDS_PER_TRANSACTION && !isStopped) {
        job.requestRun();
      }
    },
    context.logger,
    'Applying card times failed',
  );
  let isStopped = false;
  const timer = setInterval(job.requestRun, CHECK_INTERVAL_MS);
  job.requestRun();

  return {
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await job.waitUntilIdle();
    },
  };
}

async function applyCardTimes(context: CardWriteContext, cardIds: string[]) {
  await runCardTransaction(
    context.database,
    async transaction => {
      await updateOutsideTimes(transaction, getLocalTime(context), cardIds);
      const cards = await getCards(context, cardIds, transaction);
      const startedCards = cards.filter(canOpenDoors);
      await enqueueCards(
        transaction,
        'enrollment',
        startedCards,
        listLevelIds(startedCards),
      );
      const endedCards = cards.filter(card => !canOpenDoors(card));
      await enqueueWithRevocations(
        transaction,
        'revocation',
        endedCards,
        endedCards.map(card => ({
          ...card,
          number: card.loan?.number ?? card.number,
        })),
      );
    },
    {isRevocation: true},
  );
  publishCardChange(context, 'updated', cardIds, []);
}
