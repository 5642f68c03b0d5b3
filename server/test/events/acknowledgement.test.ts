import {describe, expect, it} from 'vitest';
import {listEventMessages, storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

async function signInGuard(displayName = 'Front desk') {
  const operator = await signInOperator(server, undefined, displayName);
  const acknowledgeAlarm = (id: string, comment?: string) =>
    operator.api.post(`/events/${id}/acknowledgement`).send({comment});
  return {...operator, acknowledgeAlarm};
}

describe('POST /events/{id}/acknowledgement', () => {
  it('records who acknowledged, when and why', async () => {
    const {id} = await storeEvent(server);
    const {acknowledgeAlarm} = await signInGuard();

    const response = await acknowledgeAlarm(id, ' Guard dispatched ');

    expect(response.body).toMatchObject({
      id,
      acknowledged: true,
      ackBy: 'Front desk',
      ackAt: expect.any(String),
      ackComment: 'Guard dispatched',
    });
  });

  it.each([undefined, '  '])('stores no comment for %j', async comment => {
    const {id} = await storeEvent(server);
    const {acknowledgeAlarm} = await signInGuard();

    const response = await acknowledgeAlarm(id, comment);

    expect(response.body).toMatchObject({acknowledged: true, ackComment: null});
  });

  it('shows on every other console', async () => {
    const {id} = await storeEvent(server);
    const {acknowledgeAlarm} = await signInGuard();
    const observer = await signInOperator(server, ['events.view']);
    const {messages} = await connectSocket(server, observer.token);

    const {body: event} = await acknowledgeAlarm(id, 'False alarm');

    await expect
      .poll(() => listEventMessages(messages))
      .toContainEqual({kind: 'event', ...event});
  });

  it('writes an audit entry', async () => {
    const {id} = await storeEvent(server);
    const {api, acknowledgeAlarm} = await signInGuard();

    await acknowledgeAlarm(id, 'False alarm');

    const {body} = await api.get(`/audit-entries?area=events&targetId=${id}`);
    expect(body.items).toMatchObject([
      {
        action: 'acknowledgeAlarm',
        operatorName: 'Front desk',
        targetName: 'Server room',
        before: {acknowledged: false},
        after: {acknowledged: true, comment: 'False alarm'},
      },
    ]);
  });

  it('tells a second operator who was first', async () => {
    const {id} = await storeEvent(server);
    const firstGuard = await signInGuard('Front desk');
    const secondGuard = await signInGuard('Night desk');
    const {body: event} = await firstGuard.acknowledgeAlarm(id, 'False alarm');

    const response = await secondGuard.acknowledgeAlarm(id, 'On my way');

    expect(response.body).toMatchObject({
      status: 409,
      code: 'ALREADY_ACKNOWLEDGED',
      ackBy: 'Front desk',
      ackAt: event.ackAt,
      ackComment: 'False alarm',
    });
  });

  it('accepts one of several simultaneous requests', async () => {
    const {id} = await storeEvent(server);
    const {acknowledgeAlarm} = await signInGuard();

    const responses = await Promise.all(
      ['a', 'b', 'c', 'd'].map(comment => acknowledgeAlarm(id, comment)),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([
      200, 409, 409, 409,
    ]);
  });

  it('refuses an event that is not an alarm', async () => {
    const {id} = await storeEvent(server, {type: 'AccessDenied'});
    const {acknowledgeAlarm} = await signInGuard();

    const response = await acknowledgeAlarm(id);

    expect(response.body).toMatchObject({status: 409, code: 'EVENT_NOT_ALARM'});
  });

  it('responds 404 to an unknown id', async () => {
    const {acknowledgeAlarm} = await signInGuard();

    const response = await acknowledgeAlarm('999999');

    expect(response.status).toBe(404);
  });

  it.each([
    ['a NUL character', 'a\0b'],
    ['501 characters', 'a'.repeat(501)],
  ])(
    'refuses a comment with %s and leaves the alarm open',
    async (_, comment) => {
      const {id} = await storeEvent(server);
      const {api, acknowledgeAlarm} = await signInGuard();

      const response = await acknowledgeAlarm(id, comment);

      expect(response.status).toBe(400);
      expect((await api.get(`/events/${id}`)).body.acknowledged).toBe(false);
    },
  );
});
