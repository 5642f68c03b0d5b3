import {setTimeout} from 'node:timers/promises';
import {runInLockedTransaction} from '../../db/advisoryLocks.js';
import {isDatabaseOutageError} from '../../db/connectionError.js';
import type {Queryable} from '../../db/pool.js';
import type {AlertContext} from '../context.js';
import {listRecipients} from '../recipients.js';
import type {StoredRule} from '../schemas.js';
import {
  cancelDelivery,
  saveDeliveryOutcome,
  type PendingDelivery,
} from './deliveryRepository.js';
import {
  addRecipientFailure,
  deleteRecipientFailure,
} from './failureRepository.js';
import {getRetryDelaySeconds} from './retryPolicy.js';
import {sendDelivery, type DeliveryFailure} from './sendDelivery.js';

const SAVE_RETRY_DELAY_MS = 1000;

/** Sends `delivery` once and stores the outcome, or cancels it if `rule` no longer has its recipient. After a rejection it is still pending. */
export async function attemptDelivery(
  context: AlertContext,
  rule: StoredRule | undefined,
  delivery: PendingDelivery,
  stopSignal: AbortSignal,
): Promise<void> {
  const {database, logger, realtime} = context;
  if (!rule || !listRecipients(rule).includes(delivery.recipient)) {
    await cancelDelivery(database, delivery.id);
    realtime.publish([{kind: 'alertLog'}]);
    return;
  }
  const failure = await sendDelivery(context, rule, delivery, stopSignal);
  if (failure) {
    logger.warn(
      {deliveryId: delivery.id, ruleId: rule.id, ...failure},
      'Alert delivery failed',
    );
  }
  const haveProblemsChanged = await retryDuringOutage(
    () =>
      runInLockedTransaction(database, 'alertWriter', transaction =>
        saveAttempt(transaction, delivery, failure),
      ),
    stopSignal,
  );
  realtime.publish([{kind: 'alertLog'}]);
  if (haveProblemsChanged) {
    realtime.publish([{kind: 'alertRules'}]);
  }
}

/** A delivery without a stored outcome would be sent again. Rejects once `stopSignal` has aborted. */
async function retryDuringOutage<Result>(
  write: () => Promise<Result>,
  stopSignal: AbortSignal,
): Promise<Result> {
  for (;;) {
    try {
      return await write();
    } catch (error) {
      if (!isDatabaseOutageError(error)) {
        throw error;
      }
      await setTimeout(SAVE_RETRY_DELAY_MS, undefined, {signal: stopSignal});
    }
  }
}

/** Returns whether the rule's problems may have changed. */
async function saveAttempt(
  transaction: Queryable,
  delivery: PendingDelivery,
  failure: DeliveryFailure | null,
): Promise<boolean> {
  const attemptCount = delivery.attemptCount + 1;
  // A test is not retried, so that the operator gets its outcome at once.
  const retryDelaySeconds =
    failure?.isTemporary && delivery.message.kind !== 'test'
      ? getRetryDelaySeconds(attemptCount)
      : undefined;
  const failedStatus = retryDelaySeconds ? 'pending' : 'failed';
  const isSaved = await saveDeliveryOutcome(transaction, delivery.id, {
    status: failure ? failedStatus : 'sent',
    attemptCount,
    cause: failure?.cause ?? null,
    httpStatus: failure?.httpStatus ?? null,
    retryDelaySeconds,
  });
  return isSaved && failure
    ? addRecipientFailure(
        transaction,
        delivery,
        failure.cause,
        failedStatus === 'failed',
      )
    : deleteRecipientFailure(transaction, delivery);
}
