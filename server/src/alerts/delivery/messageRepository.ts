import {getOnlyRow, type Queryable} from '../../db/pool.js';
import type {AlertDelivery, AlertMessage} from '../schemas.js';

export type MessageContent = Omit<AlertMessage, 'deliveries'>;

export type PendingDelivery = {
  id: string;
  ruleId: string;
  recipient: string;
  attemptCount: number;
  message: MessageContent;
};

export type DeliveryOutcome = Pick<
  AlertDelivery,
  'status' | 'attemptCount' | 'cause' | 'httpStatus'
>;

function formatInstant(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

const MESSAGE_SELECT_LIST = `alert_messages.id::text, kind, ${formatInstant('created_at')} AS "createdAt",
  groups, event_count AS "eventCount"`;

/** Returns the id of the message, and one pending delivery per recipient. */
export async function insertMessage(
  transaction: Queryable,
  rule: {id: string; siteIds: string[] | null},
  content: Omit<MessageContent, 'id'>,
  recipients: string[],
) {
  const {id} = getOnlyRow(
    await transaction.query<{id: string}>(
      `INSERT INTO alert_messages (rule_id, site_ids, kind, groups, event_count, created_at)
       VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
      [
        rule.id,
        rule.siteIds,
        content.kind,
        JSON.stringify(content.groups),
        content.eventCount,
        content.createdAt,
      ],
    ),
  );
  const {rows} = await transaction.query<{id: string; recipient: string}>(
    `INSERT INTO alert_deliveries (message_id, recipient)
     SELECT $1, unnest($2::text[]) RETURNING id, recipient`,
    [id, recipients],
  );
  return {id, deliveries: rows};
}

/** Newest first. A null `siteIds` is all sites. */
export async function findMessages(
  database: Queryable,
  filter: {
    ruleId: string;
    siteIds: string[] | null;
    beforeId?: string;
    limit: number;
  },
): Promise<AlertMessage[]> {
  const {rows} = await database.query<AlertMessage>(
    `SELECT ${MESSAGE_SELECT_LIST}, (
       SELECT json_agg(json_build_object('recipient', recipient, 'status', status, 'attemptCount', attempt_count,
         'lastAttemptAt', ${formatInstant('last_attempt_at')}, 'cause', cause, 'httpStatus', http_status) ORDER BY recipient)
       FROM alert_deliveries WHERE message_id = alert_messages.id
     ) AS deliveries
     FROM alert_messages
     WHERE rule_id = $1 AND ($2::text[] IS NULL OR site_ids <@ $2) AND ($3::bigint IS NULL OR id < $3)
     ORDER BY alert_messages.id DESC LIMIT $4`,
    [filter.ruleId, filter.siteIds, filter.beforeId, filter.limit],
  );
  return rows;
}

export async function findPendingDelivery(
  database: Queryable,
  deliveryId: string,
): Promise<PendingDelivery | undefined> {
  const {rows} = await database.query<PendingDelivery>(
    `SELECT alert_deliveries.id, rule_id AS "ruleId", recipient, attempt_count AS "attemptCount",
       (SELECT to_json(message) FROM (SELECT ${MESSAGE_SELECT_LIST}) AS message) AS message
     FROM alert_deliveries JOIN alert_messages ON alert_messages.id = message_id
     WHERE alert_deliveries.id = $1 AND status = 'pending'`,
    [deliveryId],
  );
  return rows[0];
}

/** Returns false when the delivery has been deleted with its rule. */
export async function saveDeliveryOutcome(
  transaction: Queryable,
  deliveryId: string,
  {status, attemptCount, cause, httpStatus}: DeliveryOutcome,
): Promise<boolean> {
  const {rowCount} = await transaction.query(
    `UPDATE alert_deliveries
     SET (status, attempt_count, cause, http_status, last_attempt_at) = ($2, $3, $4, $5, $6) WHERE id = $1`,
    [deliveryId, status, attemptCount, cause, httpStatus, new Date()],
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

export async function deleteMessagesBefore(
  database: Queryable,
  time: Date,
): Promise<void> {
  await database.query('DELETE FROM alert_messages WHERE created_at < $1', [
    time,
  ]);
}
