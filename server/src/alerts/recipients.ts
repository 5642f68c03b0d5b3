import type {RuleFields} from './schemas.js';

/** The recipients of both steps, without duplicates. */
export function listRecipients({recipients, escalation}: RuleFields): string[] {
  return [...new Set([...recipients, ...(escalation?.recipients ?? [])])];
}
