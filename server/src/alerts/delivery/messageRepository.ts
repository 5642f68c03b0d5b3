import {buildInstantExpression} from '../../db/instantExpression.js';
import {getOnlyRow, type Queryable} from '../../db/pool.js';
import {createSiteListCondition} from '../../db/siteCondition.js';
import type {AlertMessage} from '../schemas.js';

export type MessageContent = Omit<AlertMessage, 'deliveries'>;

export const MESSAGE_SELECT_LIST = `alert_messages.id::text, kind, ${buildInstantExpression('created_at')} AS "createdAt",
  groups, event_count AS "eventCount"`;

/** Adds one pending delivery per recipient, and returns the id of the message. */
export async function insertMessage(
  transaction: Queryable,
  rule: {id: string; siteIds: string[] | null},
  content: Omit<MessageContent, 'id'>,
  recipients: string[],
): Promise<string> {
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
  await transaction.query(
    `INSERT INTO alert_deliveries (message_id, priority, recipient)
     SELECT $1, $2, unnest($3::text[])`,
    [id, content.groups[0]?.priority ?? 0, recipients],
  );
  return id;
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
         'lastAttemptAt', ${buildInstantExpression('last_attempt_at')}, 'cause', cause, 'httpStatus', http_status) ORDER BY recipient)
       FROM alert_deliveries WHERE message_id = alert_messages.id
     ) AS deliveries
     FROM alert_messages
     WHERE rule_id = $1 AND ${createSiteListCondition('site_ids', '$2')} AND ($3::bigint IS NULL OR id < $3)
     ORDER BY alert_messages.id DESC LIMIT $4`,
    [filter.ruleId, filter.siteIds, filter.beforeId, filter.limit],
  );
  return rows;
}

export async function deleteMessagesBefore(
  database: Queryable,
  time: Date,
): Promise<void> {
  await database.query('DELETE FROM alert_messages WHERE created_at < $1', [
    time,
  ]);
}
