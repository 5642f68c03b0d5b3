import type {Queryable} from '../../db/pool.js';
import type {AlertDelivery} from '../schemas.js';
import {MESSAGE_SELECT_LIST, type MessageContent} from './messageRepository.js';
import {
  FIRST_RETRY_DELAY_SECONDS,
  MAX_RETRY_DELAY_SECONDS,
} from './retryPolicy.js';

export type PendingDelivery = {
  id: string;
  ruleId: string;
  recipient: string;
  attemptCount: number;
  message: MessageContent;
};

type DeliveryOutcome = Pick<
  AlertDelivery,
  'status' | 'attemptCount' | 'cause' | 'httpStatus'
> & {retryDelaySeconds?: number};

/** A first attempt precedes the retries, and a higher priority a lower one. */
const URGENCY_ORDER = 'attempt_count > 0, priority DESC, retry_at, message_id';

function getTimeAfter(seconds: number): Date {
  return new Date(Date.now() + seconds * 1000);
}

/** Returns the most urgent due delivery of each recipient, most urgent first. */
export async function findNextDeliveries(
  database: Queryable,
  excludedRecipients: string[],
): Promise<Pick<PendingDelivery, 'id' | 'recipient'>[]> {
  // A retry_at beyond the longest delay means that the clock has stepped back.
  const {rows} = await database.query<{id: string; recipient: string}>(
    `SELECT id, recipient FROM (
       SELECT DISTINCT ON (recipient) * FROM alert_deliveries
       WHERE status = 'pending' AND recipient <> ALL($1) AND (retry_at IS NULL OR retry_at <= $2 OR retry_at > $3)
       ORDER BY recipient, ${URGENCY_ORDER}
     ) AS delivery ORDER BY ${URGENCY_ORDER}`,
    [excludedRecipients, new Date(), getTimeAfter(MAX_RETRY_DELAY_SECONDS + 1)],
  );
  return rows;
}

/** Schedules a retry in advance. An interrupted attempt then repeats after a delay, and none starts while the database is unwritable. */
export async function claimDeliveries(
  transaction: Queryable,
  deliveryIds: string[],
): Promise<PendingDelivery[]> {
  const {rows} = await transaction.query<PendingDelivery>(
    `UPDATE alert_deliveries SET retry_at = $2 FROM alert_messages
     WHERE alert_deliveries.id = ANY($1) AND alert_messages.id = message_id
     RETURNING alert_deliveries.id, rule_id AS "ruleId", recipient, attempt_count AS "attemptCount",
       (SELECT to_json(message) FROM (SELECT ${MESSAGE_SELECT_LIST}) AS message) AS message`,
    [deliveryIds, getTimeAfter(FIRST_RETRY_DELAY_SECONDS)],
  );
  return rows;
}

/** Returns false when the delivery has been deleted with its rule. */
export async function saveDeliveryOutcome(
  transaction: Queryable,
  deliveryId: string,
  outcome: DeliveryOutcome,
): Promise<boolean> {
  const {rowCount} = await transaction.query(
    `UPDATE alert_deliveries
     SET (status, attempt_count, cause, http_status, last_attempt_at, retry_at) = ($2, $3, $4, $5, $6, $7)
     WHERE id = $1`,
    [
      deliveryId,
      outcome.status,
      outcome.attemptCount,
      outcome.cause,
      outcome.httpStatus,
      new Date(),
      outcome.retryDelaySeconds && getTimeAfter(outcome.retryDelaySeconds),
    ],
  );
  return rowCount === 1;
}

export async function cancelDelivery(
  database: Queryable,
  deliveryId: string,
): Promise<void> {
  await database.query(
    "UPDATE alert_deliveries SET status = 'canceled' WHERE id = $1",
    [deliveryId],
  );
}
