import type supertest from 'supertest';
import {beforeAll, describe, expect, it, onTestFinished} from 'vitest';
import {insertRule} from '../../src/alerts/rules/repository.js';
import type {RuleFields} from '../../src/alerts/schemas.js';
import {storeEvent} from '../support/events.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  ADDRESS,
  buildRule,
  createRule,
  createTemporaryRule,
  getProblems,
  listMessages,
  postRule,
  waitForMessages,
} from './fixtures.js';

/** Has no mail server and no webhook. */
const server = shareTestServer();
let api: supertest.Agent;
let warehouseApi: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
  ({api: warehouseApi} = await signInSiteOperator(server, ['warehouse']));
});

describe('writing an alert rule', () => {
  it('audits an edit with names in place of ids', async () => {
    const rule = await createTemporaryRule(api);

    await api
      .put(`/alert-rules/${rule.id}`)
      .send({...rule, doorIds: ['d12']})
      .expect(200);

    const {body} = await api.get('/audit-entries').query({area: 'alerts'});
    expect(body.items[0]).toMatchObject({
      action: 'updateAlertRule',
      before: {doors: []},
      after: {doors: ['Server room']},
    });
  });

  it('refuses an outdated revision', async () => {
    const rule = await createTemporaryRule(api);
    await api.put(`/alert-rules/${rule.id}`).send(rule).expect(200);

    const {body} = await api.put(`/alert-rules/${rule.id}`).send(rule);

    expect(body.code).toBe('REVISION_CONFLICT');
  });

  it('deletes the rule with its messages', async () => {
    const rule = await createRule(api);
    await api.post(`/alert-rules/${rule.id}/tests`).expect(202);

    await api.delete(`/alert-rules/${rule.id}`).expect(204);

    await api.get(`/alert-rules/${rule.id}/messages`).expect(404);
  });

  it.each<[string, Partial<RuleFields>, number]>([
    ['a URL as a recipient', {recipients: ['http://127.0.0.1/hook']}, 400],
    [
      'an address with a line break',
      {recipients: [`${ADDRESS}\nBcc: a@example.com`]},
      400,
    ],
    ['no recipient', {recipients: []}, 400],
    ['a type below minPriority', {eventTypes: ['AccessGranted']}, 400],
    ['an unknown webhook', {recipients: ['chat']}, 422],
    [
      'an unknown schedule',
      {schedule: {scheduleId: 'none', mode: 'inside'}},
      422,
    ],
    [
      'a door outside its sites',
      {siteIds: ['warehouse'], doorIds: ['d12']},
      422,
    ],
  ])('refuses %s', async (_name, fields, expectedStatus) => {
    expect((await postRule(api, fields)).status).toBe(expectedStatus);
  });

  it.each([
    ['keeps a disabled webhook', ['disabled', ADDRESS], 200],
    ['adds an unknown webhook', ['disabled', 'chat'], 422],
  ])('answers an edit that %s', async (_name, recipients, expectedStatus) => {
    const rule = await server.context.alerts.rules.runTransaction(transaction =>
      insertRule(transaction, buildRule({recipients: ['disabled']})),
    );
    onTestFinished(async () => {
      await api.delete(`/alert-rules/${rule.id}`);
    });

    const response = await api
      .put(`/alert-rules/${rule.id}`)
      .send({...rule, recipients});

    expect(response.status).toBe(expectedStatus);
  });
});

it('keeps events from an operator who has alerts.edit without events.view', async () => {
  const rule = await createTemporaryRule(api);
  const {api: editorApi} = await signInOperator(server, ['alerts.edit']);

  const responses = await Promise.all([
    postRule(editorApi),
    editorApi.put(`/alert-rules/${rule.id}`).send(rule),
    editorApi.get(`/alert-rules/${rule.id}/messages`),
  ]);

  expect(responses.map(({status}) => status)).toEqual([403, 403, 403]);
});

describe('an operator who is limited to a site', () => {
  it('gets a rule that sends only the events of that site', async () => {
    const rule = await createTemporaryRule(warehouseApi);

    await storeEvent(server, {sourceId: 'd12'});
    await storeEvent(server, {sourceId: 'd18'});

    await waitForMessages(api, rule, [{groups: [{sourceId: 'd18'}]}]);
  });

  it('does not see a rule for all sites', async () => {
    await createTemporaryRule(api);

    expect((await warehouseApi.get('/alert-rules')).body.items).toEqual([]);
  });

  it('does not see the messages from before a rule was narrowed to the site', async () => {
    const rule = await createTemporaryRule(api);
    await storeEvent(server, {sourceId: 'd12'});
    await waitForMessages(api, rule, [{kind: 'alert'}]);

    await api
      .put(`/alert-rules/${rule.id}`)
      .send({...rule, siteIds: ['warehouse']})
      .expect(200);

    expect(await listMessages(warehouseApi, rule)).toEqual([]);
  });
});

describe("a rule's problems", () => {
  it('name a missing mail server before any alarm', async () => {
    const rule = await createTemporaryRule(api);

    expect(await getProblems(api, rule)).toEqual([
      {
        kind: 'recipient',
        recipient: ADDRESS,
        cause: 'mailNotConfigured',
        since: null,
      },
    ]);
  });

  it('name what has left the site file', async () => {
    const rule = await server.context.alerts.rules.runTransaction(transaction =>
      insertRule(
        transaction,
        buildRule({
          recipients: ['removed'],
          siteIds: ['removed'],
          doorIds: ['removed'],
          schedule: {scheduleId: 'removed', mode: 'inside'},
        }),
      ),
    );

    expect(await getProblems(api, {...rule, problems: []})).toMatchObject([
      {cause: 'webhookRemoved'},
      {kind: 'siteRemoved'},
      {kind: 'doorRemoved'},
      {kind: 'scheduleRemoved'},
    ]);
  });
});
