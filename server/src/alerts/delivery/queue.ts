import {createLoggedJob} from '../../concurrency/loggedJob.js';
import {runInLockedTransaction} from '../../db/advisoryLocks.js';
import {isMailRecipient} from '../../sharedRules/emailAddress.js';
import type {AlertContext} from '../context.js';
import type {RuleStore} from '../rules/store.js';
import {attemptDelivery} from './attemptDelivery.js';
import {
  claimDeliveries,
  findNextDeliveries,
  type PendingDelivery,
} from './deliveryRepository.js';

const POLL_INTERVAL_MS = 1000;
const MAX_MAIL_CONNECTION_COUNT = 6;

type RunningAttempt = {controller: AbortController; completion: Promise<void>};

export type DeliveryQueue = ReturnType<typeof startDeliveryQueue>;

/** Sends the due rows of alert_deliveries. A recipient has one attempt at a time, so one that hangs delays no other. Requires the instance lock. */
export function startDeliveryQueue(context: AlertContext, rules: RuleStore) {
  const {database, logger, realtime} = context;
  const attemptsByRecipient = new Map<string, RunningAttempt>();
  let isStopped = false;

  function startAttempt(delivery: PendingDelivery) {
    const controller = new AbortController();
    const rule = rules.findRule(delivery.ruleId);
    const completion = attemptDelivery(
      context,
      rule,
      delivery,
      controller.signal,
    )
      .catch((error: unknown) =>
        logger.warn(
          {err: error, deliveryId: delivery.id},
          'Alert delivery was interrupted, and will repeat',
        ),
      )
      .finally(() => {
        attemptsByRecipient.delete(delivery.recipient);
        job.requestRun();
      });
    attemptsByRecipient.set(delivery.recipient, {controller, completion});
  }

  async function startDueAttempts() {
    const busyRecipients = [...attemptsByRecipient.keys()];
    const candidates = await findNextDeliveries(database, busyRecipients);
    const freeConnectionCount =
      MAX_MAIL_CONNECTION_COUNT - busyRecipients.filter(isMailRecipient).length;
    const deliveryIds = [
      ...candidates.filter(({recipient}) => !isMailRecipient(recipient)),
      ...candidates
        .filter(({recipient}) => isMailRecipient(recipient))
        .slice(0, freeConnectionCount),
    ].map(({id}) => id);
    if (deliveryIds.length > 0) {
      const deliveries = await runInLockedTransaction(
        database,
        'alertWriter',
        transaction => claimDeliveries(transaction, deliveryIds),
      );
      deliveries.forEach(startAttempt);
    }
  }

  const job = createLoggedJob(
    async () => (isStopped ? undefined : startDueAttempts()),
    logger,
    'Starting alert deliveries failed',
  );
  const timer = setInterval(() => {
    if (rules.listRules().length > 0) {
      job.requestRun();
    }
  }, POLL_INTERVAL_MS);

  return {
    /** Call after the transaction of `enqueueMessage` commits, to skip the polling interval. */
    notifyOfCommit() {
      job.requestRun();
      realtime.publish([{kind: 'alertLog'}]);
    },
    /** Aborts the running attempts, which the next start repeats. */
    async stop() {
      isStopped = true;
      clearInterval(timer);
      await job.waitUntilIdle();
      const attempts = [...attemptsByRecipient.values()];
      attempts.forEach(({controller}) => controller.abort());
      await Promise.all(attempts.map(({completion}) => completion));
    },
  };
}
