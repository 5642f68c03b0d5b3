import {isMailRecipient} from '../../sharedRules/emailAddress.js';
import type {AlertContext} from '../context.js';
import type {RecipientFailure} from '../delivery/failureRepository.js';
import {listRecipients} from '../recipients.js';
import type {AlertRule, RuleProblem, StoredRule} from '../schemas.js';
import {listUnknownReferences} from './validation.js';

type ProblemContext = Pick<
  AlertContext,
  'config' | 'installation' | 'webhooks'
>;

/** Adds what keeps `rule` from working. A fault of the configuration shows before any alarm is lost to it. */
export function addProblems(
  rule: StoredRule,
  failures: RecipientFailure[],
  context: ProblemContext,
): AlertRule {
  const unknownReferences = listUnknownReferences(rule, context);

  function findConfigurationCause(recipient: string) {
    if (isMailRecipient(recipient)) {
      return context.config.mail.smtpUrl ? undefined : 'mailNotConfigured';
    }
    return context.webhooks.some(({id}) => id === recipient)
      ? undefined
      : 'webhookRemoved';
  }

  const recipientProblems = listRecipients(rule).flatMap(
    (recipient): RuleProblem[] => {
      const failure = failures.find(
        row => row.ruleId === rule.id && row.recipient === recipient,
      );
      const cause = findConfigurationCause(recipient) ?? failure?.cause;
      const since = failure?.firstFailedAt.toISOString() ?? null;
      return cause ? [{kind: 'recipient', recipient, cause, since}] : [];
    },
  );
  const referenceProblems = (['site', 'door', 'schedule'] as const)
    .filter(kind => unknownReferences.some(unknown => unknown.kind === kind))
    .map((kind): RuleProblem => ({kind: `${kind}Removed`}));
  return {...rule, problems: [...recipientProblems, ...referenceProblems]};
}
