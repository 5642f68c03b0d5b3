import {EventEmitter, once} from 'node:events';
import type supertest from 'supertest';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
  onTestFinished,
} from 'vitest';
import {startMailSink} from '../../dev/mail/mailSink.js';
import {startWebhookSink} from '../../dev/mail/webhookSink.js';
import {createCard} from '../cards/fixtures.js';
import {advanceClockByMinutes, stepClockByMinutes} from '../support/clock.js';
import {createEvent, storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  ADDRESS,
  createTemporaryRule,
  listMessages,
  waitForDispatch,
  waitForMessages,
} from './fixtures.js';

const SENT = {deliveries: [{status: 'sent'}]};

const hangingCalls = new EventEmitter();
const mailSink = await startMailSink();
const webhookSink = await startWebhookSink(async webhookId => {
  if (webhookId === 'hanging') {
    await once(hangingCalls, 'release');
  }
  return 204;
});
afterAll(() => Promise.all([mailSink.stop(), webhookSink.stop()]));

const server = shareTestServer({
  environment: {SMTP_URL: mailSink.smtpUrl, MAIL_FROM: 'lintel@example.com'},
  webhooks: [
    {...webhookSink.createWebhook('chat', 'Chat'), bearerToken: 'token'},
    webhookSink.createWebhook('hanging'),
  ],
});
let api: supertest.Agent;

beforeAll(async () => {
  ({api} = await signInOperator(server));
});
beforeEach(() => {
  mailSink.messages.length = 0;
  webhookSink.calls.length = 0;
});

describe('an alarm that matches a rule', () => {
  it('is mailed, without the cardholder’s name', async () => {
    const {number, lastName} = await createCard(api);
    const rule = await createTemporaryRule(api);

    await storeEvent(server, {type: 'Duress', cardNumber: number});

    await waitForMessages(api, rule, [SENT]);
    expect(mailSink.messages).toMatchObject([
      {
        recipients: [ADDRESS],
        content: {
          subject: expect.stringContaining('Server room'),
          text: expect.not.stringContaining(lastName),
        },
      },
    ]);
  });

  it("is posted with a valid signature and the webhook's token", async () => {
    const rule = await createTemporaryRule(api, {recipients: ['chat']});

    await storeEvent(server);

    await waitForMessages(api, rule, [SENT]);
    expect(webhookSink.calls).toMatchObject([
      {
        headers: {authorization: 'Bearer token'},
        payload: {
          type: 'lintel.alert',
          text: expect.stringContaining('Server room'),
        },
      },
    ]);
  });

  it('is not queued when its transaction rolls back', async () => {
    const rule = await createTemporaryRule(api);
    const write = server.context.events.runInTransaction(
      async (_transaction, writeEvents) => {
        await writeEvents([createEvent({sourceId: 'd11'})]);
        throw new Error('Rollback');
      },
    );
    await expect(write).rejects.toThrow('Rollback');

    await storeEvent(server);

    await waitForMessages(api, rule, [{groups: [{sourceId: 'd12'}]}]);
  });

  it('reaches the other recipients while one hangs', async () => {
    onTestFinished(() => void hangingCalls.emit('release'));
    const hangingRule = await createTemporaryRule(api, {
      recipients: ['hanging'],
      eventTypes: ['PanelTamper'],
    });
    for (let index = 0; index < 6; index++) {
      await api.post(`/alert-rules/${hangingRule.id}/tests`).expect(202);
    }
    const rule = await createTemporaryRule(api, {recipients: ['chat']});

    await storeEvent(server);

    await waitForMessages(api, rule, [SENT]);
    expect(hangingCalls.listenerCount('release')).toBe(1);
  });

  it('precedes the lesser alarms that wait for the same recipient', async () => {
    const rule = await createTemporaryRule(api, {recipients: ['hanging']});
    const releaseCall = async () => {
      await expect.poll(() => hangingCalls.listenerCount('release')).toBe(1);
      hangingCalls.emit('release');
    };
    await api.post(`/alert-rules/${rule.id}/tests`).expect(202);
    await expect.poll(() => hangingCalls.listenerCount('release')).toBe(1);
    for (const type of ['DoorHeldOpen', 'FireAlarm'] as const) {
      await storeEvent(server, {type});
      await waitForDispatch(server);
    }

    await releaseCall();
    await releaseCall();
    await releaseCall();

    await waitForMessages(api, rule, [SENT, SENT, SENT]);
    expect(webhookSink.calls[1]?.payload).toMatchObject({
      data: {groups: [{type: 'FireAlarm'}]},
    });
  });
});

describe('a flood', () => {
  async function startFlood() {
    const rule = await createTemporaryRule(api);
    await storeEvent(server);
    await waitForDispatch(server);
    await server.context.events.ingest(
      Array.from({length: 39}, () => createEvent()),
    );
    await waitForDispatch(server);
    return rule;
  }

  it('becomes one message and a summary', async () => {
    const rule = await startFlood();

    advanceClockByMinutes(5);

    await waitForMessages(api, rule, [
      {kind: 'summary', eventCount: 39},
      {kind: 'alert', eventCount: 1},
    ]);
  });

  it('does not defer a fire', async () => {
    const rule = await startFlood();

    await storeEvent(server, {type: 'FireAlarm'});

    await waitForMessages(api, rule, [
      {kind: 'alert', groups: [{type: 'FireAlarm'}]},
      {eventCount: 1},
    ]);
  });

  it('gives each simultaneous type its own message', async () => {
    const rule = await createTemporaryRule(api);

    await server.context.events.ingest([
      createEvent(),
      createEvent({type: 'FireAlarm'}),
    ]);

    await waitForMessages(api, rule, [{eventCount: 1}, {eventCount: 1}]);
  });
});

describe('the second step', () => {
  const escalation = {delayMinutes: 5, recipients: ['chat']};

  it('sends only the alarms that are still unacknowledged', async () => {
    const rule = await createTemporaryRule(api, {escalation});
    const {id} = await storeEvent(server, {sourceId: 'd11'});
    await storeEvent(server);
    await api.post(`/events/${id}/acknowledgement`).send({}).expect(200);
    await waitForDispatch(server);

    advanceClockByMinutes(5);

    await expect
      .poll(async () => (await listMessages(api, rule))[0])
      .toMatchObject({
        kind: 'escalation',
        groups: [{sourceId: 'd12'}],
        deliveries: [{recipient: 'chat', status: 'sent'}],
      });
  });

  it('is not postponed by a clock that steps back', async () => {
    const rule = await createTemporaryRule(api, {escalation});
    await storeEvent(server);
    await waitForMessages(api, rule, [SENT]);

    stepClockByMinutes(-60);

    await waitForMessages(api, rule, [{kind: 'escalation', ...SENT}, SENT]);
  });

  it('omits the alarms of a site that the rule has lost since', async () => {
    const rule = await createTemporaryRule(api, {escalation});
    await storeEvent(server);
    await waitForDispatch(server);
    await api
      .put(`/alert-rules/${rule.id}`)
      .send({...rule, siteIds: ['warehouse']})
      .expect(200);

    advanceClockByMinutes(5);
    await waitForDispatch(server);

    expect(await listMessages(api, rule)).toMatchObject([{kind: 'alert'}]);
  });
});

it("lists a webhook's id and name, and nothing else of it", async () => {
  const {body} = await api.get('/alert-channels');

  expect(body.webhooks[0]).toEqual({id: 'chat', name: 'Chat'});
});
