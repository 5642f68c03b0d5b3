import {getOnlyRow, type Queryable} from '../../db/pool.js';
import type {RuleFields, StoredRule} from '../schemas.js';

const SELECT_LIST = `id, revision, name, min_priority AS "minPriority", event_types AS "eventTypes",
  site_ids AS "siteIds", door_ids AS "doorIds", schedule, recipients, escalation, language`;

const FIELD_COLUMNS =
  '(name, min_priority, event_types, site_ids, door_ids, schedule, recipients, escalation, language)';

/** In the order of FIELD_COLUMNS. */
function listColumnValues(fields: RuleFields) {
  return [
    fields.name,
    fields.minPriority,
    fields.eventTypes,
    fields.siteIds,
    fields.doorIds,
    fields.schedule,
    fields.recipients,
    fields.escalation,
    fields.language,
  ];
}

export async function findRules(database: Queryable): Promise<StoredRule[]> {
  const {rows} = await database.query<StoredRule>(
    `SELECT ${SELECT_LIST} FROM alert_rules ORDER BY lower(name), id`,
  );
  return rows;
}

export async function insertRule(
  transaction: Queryable,
  fields: RuleFields,
): Promise<StoredRule> {
  return getOnlyRow(
    await transaction.query<StoredRule>(
      `INSERT INTO alert_rules ${FIELD_COLUMNS}
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING ${SELECT_LIST}`,
      listColumnValues(fields),
    ),
  );
}

export async function updateRuleRow(
  transaction: Queryable,
  ruleId: string,
  fields: RuleFields,
): Promise<StoredRule> {
  return getOnlyRow(
    await transaction.query<StoredRule>(
      `UPDATE alert_rules
       SET ${FIELD_COLUMNS} = ($1, $2, $3, $4, $5, $6, $7, $8, $9), revision = revision + 1
       WHERE id = $10 RETURNING ${SELECT_LIST}`,
      [...listColumnValues(fields), ruleId],
    ),
  );
}

export async function deleteRuleRow(
  transaction: Queryable,
  ruleId: string,
): Promise<void> {
  await transaction.query('DELETE FROM alert_rules WHERE id = $1', [ruleId]);
}
