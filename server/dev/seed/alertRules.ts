import {enqueueMessage} from '../../src/alerts/delivery/enqueueMessage.js';
import {insertRule} from '../../src/alerts/rules/repository.js';
import {newAlertRuleSchema} from '../../src/alerts/schemas.js';
import type {AppContext} from '../../src/api/context.js';

const RULES = [
  {
    name: 'Night alarms',
    minPriority: 3,
    schedule: {scheduleId: 'office-hours', mode: 'outside'},
    recipients: ['night-desk@example.com'],
    escalation: {
      delayMinutes: 5,
      recipients: ['dana@example.com', 'guards-chat'],
    },
  },
  {
    name: 'Cold store left open',
    minPriority: 2,
    eventTypes: ['DoorHeldOpen'],
    siteIds: ['warehouse'],
    doorIds: ['d22'],
    recipients: ['warehouse@example.com'],
  },
].map(rule => newAlertRuleSchema.parse(rule));

const TESTED_RULE = newAlertRuleSchema.parse({
  name: 'Fire and duress',
  minPriority: 3,
  eventTypes: ['FireAlarm', 'Duress', 'EmergencyAlarm'],
  recipients: ['guards-chat'],
});

/** The test gives the delivery log and the dev inbox a first entry. */
export async function seedAlertRules({alerts}: AppContext): Promise<void> {
  await alerts.rules.runTransaction(async transaction => {
    for (const fields of RULES) {
      await insertRule(transaction, fields);
    }
    const rule = await insertRule(transaction, TESTED_RULE);
    await enqueueMessage(transaction, {
      rule,
      kind: 'test',
      groups: [],
      recipients: rule.recipients,
    });
  });
}
