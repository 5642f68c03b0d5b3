import type supertest from 'supertest';
import {expect, onTestFinished} from 'vitest';
import type {
  AlertGroup,
  AlertMessage,
  AlertRule,
  RuleFields,
  StoredRule,
} from '../../src/alerts/schemas.js';
import type {TestServer} from '../support/testServer.js';

export const ADDRESS = 'night-desk@example.com';

export function buildRule(fields?: Partial<StoredRule>): StoredRule {
  return {
    id: 'rule',
    revision: 1,
    name: 'Night alarms',
    minPriority: 2,
    eventTypes: null,
    siteIds: null,
    doorIds: null,
    schedule: null,
    recipients: [ADDRESS],
    escalation: null,
    language: 'en',
    ...fields,
  };
}

export function buildGroup(fields?: Partial<AlertGroup>): AlertGroup {
  return {
    type: 'DoorForced',
    priority: 3,
    sourceId: 'd12',
    sourceName: 'Server room',
    siteId: 'office',
    eventCount: 1,
    firstTime: '2027-01-11T03:12:00.000Z',
    lastTime: '2027-01-11T03:12:00.000Z',
    lastEventId: '1',
    isLate: false,
    ...fields,
  };
}

export function postRule(api: supertest.Agent, fields?: Partial<RuleFields>) {
  return api.post('/alert-rules').send({
    name: 'Night alarms',
    minPriority: 2,
    recipients: [ADDRESS],
    ...fields,
  });
}

export async function createRule(
  api: supertest.Agent,
  fields?: Partial<RuleFields>,
): Promise<AlertRule> {
  return (await postRule(api, fields).expect(201)).body;
}

/** For a shared server: the rule is deleted when the current test ends. */
export async function createTemporaryRule(
  api: supertest.Agent,
  fields?: Partial<RuleFields>,
): Promise<AlertRule> {
  const rule = await createRule(api, fields);
  onTestFinished(
    async () => void (await api.delete(`/alert-rules/${rule.id}`)),
  );
  return rule;
}

/** Newest first. */
export async function listMessages(
  api: supertest.Agent,
  {id}: AlertRule,
): Promise<AlertMessage[]> {
  return (await api.get(`/alert-rules/${id}/messages`).expect(200)).body.items;
}

export async function waitForMessages(
  api: supertest.Agent,
  rule: AlertRule,
  expectedMessages: object[],
): Promise<void> {
  await expect
    .poll(() => listMessages(api, rule))
    .toMatchObject(expectedMessages);
}

export async function getProblems(api: supertest.Agent, {id}: AlertRule) {
  const rules: AlertRule[] = (await api.get('/alert-rules')).body.items;
  return rules.find(rule => rule.id === id)?.problems;
}

export async function skipRetryDelay({context}: TestServer): Promise<void> {
  await context.database.query('UPDATE alert_deliveries SET retry_at = NULL');
  context.alerts.deliveryQueue.notifyOfCommit();
}

/** Resolves once the dispatcher has handled every entry that is due. */
export async function waitForDispatch({context}: TestServer): Promise<void> {
  await expect
    .poll(async () => {
      const {rowCount} = await context.database.query(
        'SELECT FROM alert_queue WHERE due_at <= $1',
        [new Date()],
      );
      return rowCount;
    })
    .toBe(0);
}
