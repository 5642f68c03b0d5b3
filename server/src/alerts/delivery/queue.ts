import {runInLockedTransaction} from '../../db/advisoryLocks.js';
import type {Queryable} from '../../db/pool.js';
import type {JobAttempt, Jobs} from '../../jobs/jobs.js';
import type {AlertContext} from '../context.js';
import {isMailRecipient, listRecipients} from '../recipients.js';
import type {RuleStore} from '../rules/store.js';
import type {AlertGroup, AlertMessage, StoredRule} from '../schemas.js';
import {
  addRecipientFailure,
  deleteRecipientFailure,
} from './failureRepository.js';
import {
  cancelDelivery,
  findPendingDelivery,
  insertMessage,
  saveDeliveryOutcome,
  type PendingDelivery,
} from './messageRepository.js';
import {createRecipientLocks} from './recipientLocks.js';
import {getRetryDelaySeconds} from './retryPolicy.js';
import {sendDelivery, type DeliveryFailure} from './sendDelivery.js';

const MAIL_WORKER_COUNT = 6;
const MAX_GROUP_COUNT = 20;
const BUSY_DELAY_SECONDS = 3;

/** `attemptCount` is that of the delivery when the job was queued, so a repeated job finds itself outdated. */
type DeliveryJob = {deliveryId: string; attemptCount: number};

type QueuedDelivery = Pick<
  PendingDelivery,
  'id' | 'recipient' | 'attemptCount' | 'message'
>;

type NewMessage = {
  rule: StoredRule;
  kind: AlertMessage['kind'];
  groups: AlertGroup[];
  recipients: string[];
};

export type DeliveryQueue = Awaited<ReturnType<typeof startDeliveryQueue>>;

/**
 * Each attempt is a pg-boss job, which queues the next one if it fails. A recipient occupies at most
 * one worker, and mail and webhooks have separate workers, so one that hangs delays no other.
 */
export async function startDeliveryQueue(
  context: AlertContext,
  rules: RuleStore,
  jobs: Jobs,
) {
  const {database, logger, realtime, webhooks} = context;
  const runExclusively = createRecipientLocks();

  // pg-boss's own retries cover only a restart or a database failure during an attempt.
  const retryOptions = {retryLimit: 100, retryDelay: 2};
  const mailQueue = await jobs.startQueue(
    {name: 'alert-mail', workerCount: MAIL_WORKER_COUNT, ...retryOptions},
    runJob,
  );
  const webhookQueue = await jobs.startQueue(
    {name: 'alert-webhook', workerCount: webhooks.length + 1, ...retryOptions},
    runJob,
  );

  /** A first attempt precedes the retries, and a worse alarm a lesser one. */
  function enqueueAttempt(
    transaction: Queryable,
    {id, recipient, attemptCount, message}: QueuedDelivery,
    delaySeconds: number,
  ) {
    const queue = isMailRecipient(recipient) ? mailQueue : webhookQueue;
    return queue.enqueueJobs(transaction, [
      {
        data: {deliveryId: id, attemptCount},
        priority: attemptCount > 0 ? -1 : (message.groups[0]?.priority ?? 0),
        startAfter: `${delaySeconds} seconds`,
      },
    ]);
  }

  async function runJob(job: DeliveryJob, {signal}: JobAttempt): Promise<void> {
    const delivery = await findPendingDelivery(database, job.deliveryId);
    if (delivery?.attemptCount !== job.attemptCount) {
      return;
    }
    const {recipient} = delivery;
    const rule = rules.findRule(delivery.ruleId);
    if (!rule || !listRecipients(rule).includes(recipient)) {
      await cancelDelivery(database, delivery.id);
      realtime.publish([{kind: 'alertLog'}]);
      return;
    }
    const wasAttempted = await runExclusively(recipient, async () =>
      saveAttempt(
        delivery,
        await sendDelivery(context, rule, delivery, signal),
      ),
    );
    if (!wasAttempted) {
      await enqueueAttempt(database, delivery, BUSY_DELAY_SECONDS);
    }
  }

  async function saveAttempt(
    delivery: PendingDelivery,
    failure: DeliveryFailure | null,
  ) {
    const attemptCount = delivery.attemptCount + 1;
    // A test is not retried, so that the operator gets its outcome at once.
    const retryDelaySeconds =
      failure?.isTemporary && delivery.message.kind !== 'test'
        ? getRetryDelaySeconds(attemptCount)
        : undefined;
    const failedStatus = retryDelaySeconds ? 'pending' : 'failed';
    if (failure) {
      logger.warn(
        {deliveryId: delivery.id, ruleId: delivery.ruleId, ...failure},
        'Alert delivery failed',
      );
    }

    /** Returns whether the rule's problems may have changed. */
    async function writeOutcome(transaction: Queryable): Promise<boolean> {
      const isSaved = await saveDeliveryOutcome(transaction, delivery.id, {
        status: failure ? failedStatus : 'sent',
        attemptCount,
        cause: failure?.cause ?? null,
        httpStatus: failure?.httpStatus ?? null,
      });
      if (!isSaved || !failure) {
        return deleteRecipientFailure(transaction, delivery);
      }
      if (retryDelaySeconds) {
        await enqueueAttempt(
          transaction,
          {...delivery, attemptCount},
          retryDelaySeconds,
        );
      }
      return addRecipientFailure(
        transaction,
        delivery,
        failure.cause,
        failedStatus === 'failed',
      );
    }

    const hasRuleChanged = await runInLockedTransaction(
      database,
      'alertWriter',
      writeOutcome,
    );
    realtime.publish([{kind: 'alertLog'}]);
    if (hasRuleChanged) {
      realtime.publish([{kind: 'alertRules'}]);
    }
  }

  return {
    /** `transaction` must hold the alert writer lock. Call `notifyOfCommit` after it. */
    async enqueueMessage(
      transaction: Queryable,
      {rule, kind, groups, recipients}: NewMessage,
    ): Promise<AlertMessage> {
      const content = {
        kind,
        createdAt: new Date().toISOString(),
        groups: [...groups].sort(compareGroups).slice(0, MAX_GROUP_COUNT),
        eventCount: groups.reduce((sum, group) => sum + group.eventCount, 0),
      };
      const {id, deliveries} = await insertMessage(
        transaction,
        rule,
        content,
        recipients,
      );
      const message = {id, ...content};
      for (const delivery of deliveries) {
        await enqueueAttempt(
          transaction,
          {...delivery, attemptCount: 0, message},
          0,
        );
      }
      return {
        ...message,
        deliveries: recipients.map(recipient => ({
          recipient,
          status: 'pending',
          attemptCount: 0,
          lastAttemptAt: null,
          cause: null,
          httpStatus: null,
        })),
      };
    },
    notifyOfCommit() {
      mailQueue.notifyWorkers();
      webhookQueue.notifyWorkers();
      realtime.publish([{kind: 'alertLog'}]);
    },
  };
}

/** Worst first, and then newest first. */
function compareGroups(left: AlertGroup, right: AlertGroup): number {
  return (
    right.priority - left.priority ||
    right.lastTime.localeCompare(left.lastTime)
  );
}
