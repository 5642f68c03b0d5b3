import {
  hasSiteAccess,
  requireSiteAccess,
} from '../../authorization/siteAccess.js';
import {requirePermission, type Actor} from '../../authorization/actor.js';
import {ProblemError} from '../../common/problem.js';
import {PRIORITY_BY_EVENT_TYPE} from '../../events/eventTypes.js';
import {isMailRecipient} from '../../sharedRules/emailAddress.js';
import type {AlertContext} from '../context.js';
import {listRecipients} from '../recipients.js';
import type {RuleFields} from '../schemas.js';

type ReferenceContext = Pick<AlertContext, 'installation' | 'webhooks'>;

type Reference = {kind: 'site' | 'door' | 'schedule' | 'webhook'; id: string};

/** Lists the ids that the site file lacks. A door outside `rule.siteIds` counts as one, because it can never match. */
export function listUnknownReferences(
  rule: RuleFields,
  {installation, webhooks}: ReferenceContext,
): Reference[] {
  function listUnknown(
    kind: Reference['kind'],
    ids: string[] | null,
    targets: {id: string}[],
  ): Reference[] {
    const targetIds = new Set(targets.map(({id}) => id));
    return (ids ?? []).filter(id => !targetIds.has(id)).map(id => ({kind, id}));
  }
  return [
    ...listUnknown('site', rule.siteIds, installation.sites),
    ...listUnknown(
      'door',
      rule.doorIds,
      installation.doors.filter(({siteId}) => hasSiteAccess(rule, siteId)),
    ),
    ...listUnknown(
      'schedule',
      rule.schedule && [rule.schedule.scheduleId],
      installation.schedules,
    ),
    ...listUnknown(
      'webhook',
      listRecipients(rule).filter(recipient => !isMailRecipient(recipient)),
      webhooks,
    ),
  ];
}

/**
 * Returns the fields to store. A rule sends only events that its author may view, so its `siteIds` never exceed the actor's.
 * It may keep a webhook of `previous` that is unavailable, so that a missing variable neither blocks an edit nor costs a recipient.
 */
export function validateRule(
  actor: Actor,
  context: ReferenceContext,
  input: RuleFields,
  previous?: RuleFields,
): RuleFields {
  requirePermission(actor, 'events.view');
  const ownSiteIds =
    actor.siteIds?.filter(siteId =>
      context.installation.sites.some(({id}) => id === siteId),
    ) ?? null;
  const fields = {...input, siteIds: input.siteIds ?? ownSiteIds};
  if (fields.siteIds?.length === 0) {
    requireSiteAccess(actor, null);
  }
  requireSiteAccess(actor, fields.siteIds);

  const previousRecipients = previous ? listRecipients(previous) : [];
  const reference = listUnknownReferences(fields, context).find(
    ({kind, id}) => kind !== 'webhook' || !previousRecipients.includes(id),
  );
  if (reference) {
    throw new ProblemError(
      'UNKNOWN_ALERT_TARGET',
      `No ${reference.kind} of the rule's sites has id "${reference.id}"`,
    );
  }
  const excludedType = fields.eventTypes?.find(
    type => PRIORITY_BY_EVENT_TYPE[type] < fields.minPriority,
  );
  if (excludedType) {
    const message = `${excludedType} is below minPriority ${fields.minPriority}, so it would never match`;
    throw new ProblemError('INVALID_REQUEST', `eventTypes: ${message}`, {
      invalidFields: [{path: 'eventTypes', message}],
    });
  }
  return fields;
}
