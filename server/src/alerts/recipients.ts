import type {RuleFields} from './schemas.js';

/** Any other recipient is a webhook, whose id cannot contain "@". */
export function isMailRecipient(recipient: string): boolean {
  return recipient.includes('@');
}

/** The recipients of both steps, without duplicates. */
export function listRecipients({recipients, escalation}: RuleFields): string[] {
  return [...new Set([...recipients, ...(escalation?.recipients ?? [])])];
}
