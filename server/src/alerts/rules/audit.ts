import {insertAuditEntry, type AuditSnapshot} from '../../audit/repository.js';
import type {Actor} from '../../authorization/actor.js';
import type {Queryable} from '../../db/pool.js';
import type {AlertContext} from '../context.js';
import type {StoredRule} from '../schemas.js';

type AuditContext = Pick<AlertContext, 'installation' | 'webhooks'>;

type RuleChange = {
  action: 'createAlertRule' | 'updateAlertRule' | 'deleteAlertRule';
  rule: StoredRule;
  previous?: StoredRule;
};

export function auditRuleChange(
  transaction: Queryable,
  actor: Actor,
  context: AuditContext,
  {action, rule, previous}: RuleChange,
): Promise<void> {
  const previousSiteIds = (previous ?? rule).siteIds;
  return insertAuditEntry(transaction, actor, {
    action,
    targetId: rule.id,
    targetName: rule.name,
    siteIds: rule.siteIds &&
      previousSiteIds && [...rule.siteIds, ...previousSiteIds],
    before: previous && createSnapshot(previous, context),
    after:
      action === 'deleteAlertRule' ? undefined : createSnapshot(rule, context),
  });
}

/** Returns `id` when `targets` lacks it, as for an e-mail address. */
function getName(id: string, targets: {id: string; name: string}[]): string {
  return targets.find(target => target.id === id)?.name ?? id;
}

function createSnapshot(
  {schedule, escalation, ...rule}: StoredRule,
  {installation, webhooks}: AuditContext,
): AuditSnapshot {
  const listRecipientNames = (recipients: string[] = []) =>
    recipients.map(recipient => getName(recipient, webhooks));
  const scheduleName =
    schedule && getName(schedule.scheduleId, installation.schedules);
  return {
    name: rule.name,
    minPriority: rule.minPriority,
    eventTypes: rule.eventTypes ?? [],
    hasAllSites: rule.siteIds === null,
    sites: (rule.siteIds ?? []).map(id => getName(id, installation.sites)),
    doors: (rule.doorIds ?? []).map(id => getName(id, installation.doors)),
    insideSchedule: schedule?.mode === 'inside' ? scheduleName : null,
    outsideSchedule: schedule?.mode === 'outside' ? scheduleName : null,
    recipients: listRecipientNames(rule.recipients),
    escalationMinutes: escalation?.delayMinutes ?? null,
    escalationRecipients: listRecipientNames(escalation?.recipients),
    language: rule.language,
  };
}
