import type {Logger} from 'pino';
import {ALL_SITES} from '../authorization/siteAccess.js';
import {createLoggedJob} from '../concurrency/loggedJob.js';
import {findRollCalls} from './repository.js';
import {
  runRollCallTransaction,
  type RollCallWriteContext,
} from './transaction.js';

const POLL_INTERVAL_MS = 500;

export type RollCallTracker = ReturnType<typeof startRollCallTracker>;

/** Applies committed swipes to the running roll calls. While none runs it makes no query, and a swipe costs nothing. */
export function startRollCallTracker(
  context: RollCallWriteContext & {logger: Logger},
) {
  // True at first, because a roll call outlasts a restart.
  let isAnyRunning = true;

  async function updateRunningRollCalls() {
    await runRollCallTransaction(
      context,
      async (transaction, changeRollCall) => {
        const rollCalls = await findRollCalls(transaction, ALL_SITES, {
          isRunning: true,
        });
        isAnyRunning = rollCalls.length > 0;
        for (const rollCall of rollCalls) {
          await changeRollCall(rollCall);
        }
      },
    );
  }

  const updateJob = createLoggedJob(
    updateRunningRollCalls,
    context.logger,
    'Updating the roll calls failed',
  );
  const timer = setInterval(() => {
    if (isAnyRunning) {
      updateJob.requestRun();
    }
  }, POLL_INTERVAL_MS);

  return {
    /** Call within the transaction that starts a roll call, so that the next poll follows its commit. */
    notifyOfStart() {
      isAnyRunning = true;
    },
    // A shutdown secures the doors next, so it does not wait for a query in progress.
    stop: async () => clearInterval(timer),
  };
}
