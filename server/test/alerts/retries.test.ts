import type supertest from 'supertest';
import {afterAll, beforeAll, beforeEach, describe, expect, it} from 'vitest';
import {startWebhookSink} from '../../dev/mail/webhookSink.js';
import {stepClockByMinutes} from '../support/clock.js';
import {storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createTemporaryRule,
  getProblems,
  skipRetryDelay,
  waitForMessages,
} from './fixtures.js';

const SENT = {deliveries: [{status: 'sent'}]};

let pagerStatus = 204;
const webhookSink = await startWebhookSink(async webhookId =>
  webhookId === 'pager' ? pagerStatus : 204,
);
afterAll(() => webhookSink.stop());

const server = shareTestServer({
  webhooks: [
    webhookSink.createWebhook('chat'),
    webhookSink.createWebhook('pager'),
  ],
});
let api: supertest.Agent;
let token: string;

beforeAll(async () => {
  ({api, token} = await signInOperator(server));
});
beforeEach(() => {
  webhookSink.calls.length = 0;
});

describe('a failing recipient', () => {
  async function failFirstAttempt(status = 503) {
    pagerStatus = status;
    const rule = await createTemporaryRule(api, {recipients: ['pager']});
    await storeEvent(server);
    await waitForMessages(api, rule, [{deliveries: [{attemptCount: 1}]}]);
    return rule;
  }

  it('gets the message again under the same webhook-id', async () => {
    const rule = await failFirstAttempt();

    pagerStatus = 204;
    await skipRetryDelay(server);

    await waitForMessages(api, rule, [SENT]);
    expect(webhookSink.calls[0]?.headers['webhook-id']).toBe(
      webhookSink.calls[1]?.headers['webhook-id'],
    );
  });

  it('gets its retry after the clock steps back', async () => {
    const rule = await failFirstAttempt();

    pagerStatus = 204;
    stepClockByMinutes(-60);

    await waitForMessages(api, rule, [SENT]);
  });

  it('becomes a problem of the rule after three attempts, which consoles are told', async () => {
    const rule = await failFirstAttempt();
    const {messages} = await connectSocket(server, token);

    await expect
      .poll(async () => {
        await skipRetryDelay(server);
        return getProblems(api, rule);
      })
      .toMatchObject([{recipient: 'pager', cause: 'webhookRefused'}]);

    await expect.poll(() => messages).toContainEqual({kind: 'alertRules'});
  });

  it('is not followed to a redirect', async () => {
    const rule = await failFirstAttempt(307);

    await waitForMessages(api, rule, [
      {
        deliveries: [
          {status: 'failed', cause: 'webhookRedirected', httpStatus: 307},
        ],
      },
    ]);
    expect(webhookSink.calls).toHaveLength(1);
  });

  it('stops being a problem after a successful test', async () => {
    const rule = await failFirstAttempt(410);

    pagerStatus = 204;
    await api.post(`/alert-rules/${rule.id}/tests`).expect(202);

    await expect.poll(() => getProblems(api, rule)).toEqual([]);
  });

  it('gets no retry once the rule no longer has it', async () => {
    const rule = await failFirstAttempt();

    await api
      .put(`/alert-rules/${rule.id}`)
      .send({...rule, recipients: ['chat']})
      .expect(200);
    await skipRetryDelay(server);

    await waitForMessages(api, rule, [{deliveries: [{status: 'canceled'}]}]);
  });
});
