import {z} from 'zod';
import {insertAuditEntry} from '../audit/repository.js';
import {requirePermission, type Actor} from '../authorization/actor.js';
import {hasSiteAccess} from '../authorization/siteAccess.js';
import {
  createKeysetPage,
  createSinglePage,
  decodeCursor,
  type Page,
} from '../common/pagination.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import {requireCurrentRevision} from '../common/revision.js';
import {numericIdSchema} from '../common/schemas.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import type {Alerts} from './alerts.js';
import type {AlertContext} from './context.js';
import {enqueueMessage} from './delivery/enqueueMessage.js';
import {
  deleteFailuresOfOtherRecipients,
  findRecipientFailures,
} from './delivery/failureRepository.js';
import {findMessages} from './delivery/messageRepository.js';
import {listRecipients} from './recipients.js';
import {auditRuleChange} from './rules/audit.js';
import {addProblems} from './rules/problems.js';
import {
  deleteRuleRow,
  findRules,
  insertRule,
  updateRuleRow,
} from './rules/repository.js';
import {validateRule} from './rules/validation.js';
import type {
  AlertChannels,
  AlertMessage,
  AlertRule,
  AlertRuleUpdate,
  RuleFields,
  StoredRule,
} from './schemas.js';

const MAX_RULE_COUNT = 100;

type ServiceContext = AlertContext & {alerts: Alerts};

export function getAlertChannels({
  config,
  webhooks,
}: ServiceContext): AlertChannels {
  return {
    isMailConfigured: config.mail.smtpUrl !== undefined,
    webhooks: webhooks.map(({id, name}) => ({id, name})),
  };
}

export async function listAlertRules(
  actor: Actor,
  context: ServiceContext,
): Promise<Page<AlertRule>> {
  const rules = context.alerts.rules
    .listRules()
    .filter(rule => hasSiteAccess(actor, rule.siteIds));
  const failures =
    rules.length > 0 ? await findRecipientFailures(context.database) : [];
  return createSinglePage(
    rules.map(rule => addProblems(rule, failures, context)),
  );
}

function getVisibleRule(
  actor: Actor,
  rules: readonly StoredRule[],
  ruleId: string,
): StoredRule {
  const rule = rules.find(({id}) => id === ruleId.toLowerCase());
  if (!rule || !hasSiteAccess(actor, rule.siteIds)) {
    throw createNotFoundProblem('alert rule', ruleId);
  }
  return rule;
}

/** `operation` receives the rules as its transaction sees them. */
async function writeRules<Result>(
  actor: Actor,
  {alerts, realtime}: ServiceContext,
  operation: (transaction: Queryable, rules: StoredRule[]) => Promise<Result>,
): Promise<Result> {
  const result = await alerts.rules.runTransaction(async transaction =>
    storeWriteResult(
      transaction,
      actor,
      await operation(transaction, await findRules(transaction)),
    ),
  );
  realtime.publish([{kind: 'alertRules'}]);
  return result;
}

export function createAlertRule(
  actor: Actor,
  context: ServiceContext,
  input: RuleFields,
): Promise<AlertRule> {
  const fields = validateRule(actor, context, input);
  return writeRules(actor, context, async (transaction, rules) => {
    if (rules.length >= MAX_RULE_COUNT) {
      throw new ProblemError(
        'TOO_MANY_ALERT_RULES',
        `An installation has at most ${MAX_RULE_COUNT} alert rules`,
      );
    }
    const rule = await insertRule(transaction, fields);
    await auditRuleChange(transaction, actor, context, {
      action: 'createAlertRule',
      rule,
    });
    return addProblems(rule, [], context);
  });
}

export function updateAlertRule(
  actor: Actor,
  context: ServiceContext,
  ruleId: string,
  update: AlertRuleUpdate,
): Promise<AlertRule> {
  return writeRules(actor, context, async (transaction, rules) => {
    const previous = getVisibleRule(actor, rules, ruleId);
    requireCurrentRevision(previous.revision, update.revision);
    const fields = validateRule(actor, context, update, previous);
    const rule = await updateRuleRow(transaction, previous.id, fields);
    await deleteFailuresOfOtherRecipients(
      transaction,
      rule.id,
      listRecipients(rule),
    );
    await auditRuleChange(transaction, actor, context, {
      action: 'updateAlertRule',
      rule,
      previous,
    });
    return addProblems(rule, await findRecipientFailures(transaction), context);
  });
}

export async function deleteAlertRule(
  actor: Actor,
  context: ServiceContext,
  ruleId: string,
): Promise<void> {
  await writeRules(actor, context, async (transaction, rules) => {
    const rule = getVisibleRule(actor, rules, ruleId);
    await deleteRuleRow(transaction, rule.id);
    await auditRuleChange(transaction, actor, context, {
      action: 'deleteAlertRule',
      rule,
      previous: rule,
    });
    return null;
  });
}

/** Queues a test for the recipients of both steps. Its outcome appears in the rule's messages. */
export async function sendTestAlert(
  actor: Actor,
  context: ServiceContext,
  ruleId: string,
): Promise<AlertMessage> {
  const testMessage = await writeRules(
    actor,
    context,
    async (transaction, rules) => {
      const rule = getVisibleRule(actor, rules, ruleId);
      await insertAuditEntry(transaction, actor, {
        action: 'testAlertRule',
        targetId: rule.id,
        targetName: rule.name,
        siteIds: rule.siteIds,
      });
      return enqueueMessage(transaction, {
        rule,
        kind: 'test',
        groups: [],
        recipients: listRecipients(rule),
      });
    },
  );
  context.alerts.deliveryQueue.notifyOfCommit();
  return testMessage;
}

/** Omits the messages from a time when the rule also covered sites beyond the actor's. */
export async function listAlertMessages(
  actor: Actor,
  {alerts, database}: ServiceContext,
  ruleId: string,
  {cursor, limit}: {cursor?: string; limit: number},
): Promise<Page<AlertMessage>> {
  requirePermission(actor, 'events.view');
  const rule = getVisibleRule(actor, alerts.rules.listRules(), ruleId);
  const messages = await findMessages(database, {
    ruleId: rule.id,
    siteIds: actor.siteIds,
    beforeId: decodeCursor(cursor, z.tuple([numericIdSchema]))?.[0],
    limit: limit + 1,
  });
  return createKeysetPage(messages, limit, ({id}) => [id]);
}
