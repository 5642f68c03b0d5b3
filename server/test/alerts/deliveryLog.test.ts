import type supertest from 'supertest';
import {afterAll, beforeAll, describe, expect, it} from 'vitest';
import {startMailSink} from '../../dev/mail/mailSink.js';
import {startWebhookSink} from '../../dev/mail/webhookSink.js';
import {deleteMessagesBefore} from '../../src/alerts/delivery/messageRepository.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createTemporaryRule,
  getProblems,
  listMessages,
  waitForMessages,
} from './fixtures.js';

const mailSink = await startMailSink();
const webhookSink = await startWebhookSink();
afterAll(() => Promise.all([mailSink.stop(), webhookSink.stop()]));

const server = shareTestServer({
  environment: {SMTP_URL: mailSink.smtpUrl, MAIL_FROM: 'lintel@example.com'},
  webhooks: [webhookSink.createWebhook('chat')],
});
let api: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
});

describe('a test', () => {
  it('goes to the recipients of both steps, each with its own outcome', async () => {
    const rule = await createTemporaryRule(api, {
      recipients: ['unknown@example.com'],
      escalation: {delayMinutes: 5, recipients: ['chat']},
    });

    await api.post(`/alert-rules/${rule.id}/tests`).expect(202);

    await waitForMessages(api, rule, [
      {
        kind: 'test',
        deliveries: [
          {recipient: 'chat', status: 'sent'},
          {status: 'failed', cause: 'recipientsRefused'},
        ],
      },
    ]);
  });
});

describe('the delivery log', () => {
  it('continues on the next page', async () => {
    const rule = await createTemporaryRule(api);
    const path = `/alert-rules/${rule.id}`;
    const {body: firstMessage} = await api.post(`${path}/tests`);
    await api.post(`${path}/tests`);
    const {
      body: {nextCursor},
    } = await api.get(`${path}/messages`).query({limit: 1});

    const {body} = await api
      .get(`${path}/messages`)
      .query({cursor: nextCursor});

    expect(body).toMatchObject({
      items: [{id: firstMessage.id}],
      nextCursor: null,
    });
  });

  it('is pruned without clearing the problems of the rule', async () => {
    const rule = await createTemporaryRule(api, {
      recipients: ['unknown@example.com'],
    });
    await api.post(`/alert-rules/${rule.id}/tests`);
    await waitForMessages(api, rule, [{deliveries: [{status: 'failed'}]}]);

    await deleteMessagesBefore(
      server.context.database,
      new Date(Date.now() + 1),
    );

    expect(await listMessages(api, rule)).toEqual([]);
    expect(await getProblems(api, rule)).toHaveLength(1);
  });
});
