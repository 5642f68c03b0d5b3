import {getOnlyRow, type Queryable} from '../../db/pool.js';
import type {DeliveryFailureCause} from '../schemas.js';

/** Fewer failed attempts in a row are a short interruption, which the retries cover. */
const MIN_FAILURE_COUNT = 3;
const IS_REPORTED = `has_failed_delivery OR failure_count >= ${MIN_FAILURE_COUNT}`;

export type RecipientFailure = {
  ruleId: string;
  recipient: string;
  cause: DeliveryFailureCause;
  firstFailedAt: Date;
};

type RecipientKey = Pick<RecipientFailure, 'ruleId' | 'recipient'>;

/** Returns the recipients that keep failing, or whose last delivery has failed for good. */
export async function findRecipientFailures(
  database: Queryable,
): Promise<RecipientFailure[]> {
  const {rows} = await database.query<RecipientFailure>(
    `SELECT rule_id AS "ruleId", recipient, cause, first_failed_at AS "firstFailedAt"
     FROM alert_recipient_failures WHERE ${IS_REPORTED}`,
  );
  return rows;
}

/** Returns whether the result of `findRecipientFailures` has changed. */
export async function addRecipientFailure(
  transaction: Queryable,
  {ruleId, recipient}: RecipientKey,
  cause: DeliveryFailureCause,
  hasFailedDelivery: boolean,
): Promise<boolean> {
  // The subquery of RETURNING sees the row as it was before the statement.
  const result = await transaction.query<{hasChanged: boolean}>(
    `INSERT INTO alert_recipient_failures AS failure
       (rule_id, recipient, cause, failure_count, has_failed_delivery, first_failed_at)
     VALUES ($1, $2, $3, 1, $4, $5)
     ON CONFLICT (rule_id, recipient) DO UPDATE
     SET cause = $3, failure_count = failure.failure_count + 1,
       has_failed_delivery = failure.has_failed_delivery OR $4
     RETURNING (${IS_REPORTED}) AND NOT EXISTS (
       SELECT FROM alert_recipient_failures
       WHERE rule_id = $1 AND recipient = $2 AND cause = $3 AND (${IS_REPORTED})
     ) AS "hasChanged"`,
    [ruleId, recipient, cause, hasFailedDelivery, new Date()],
  );
  return getOnlyRow(result).hasChanged;
}

/** Returns whether the recipient had failures. */
export async function deleteRecipientFailure(
  transaction: Queryable,
  {ruleId, recipient}: RecipientKey,
): Promise<boolean> {
  const {rowCount} = await transaction.query(
    'DELETE FROM alert_recipient_failures WHERE rule_id = $1 AND recipient = $2',
    [ruleId, recipient],
  );
  return rowCount === 1;
}

export async function deleteFailuresOfOtherRecipients(
  transaction: Queryable,
  ruleId: string,
  recipients: string[],
): Promise<void> {
  await transaction.query(
    'DELETE FROM alert_recipient_failures WHERE rule_id = $1 AND recipient <> ALL($2)',
    [ruleId, recipients],
  );
}
