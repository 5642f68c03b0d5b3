import {describe, expect, it} from 'vitest';
import {advanceClockByMinutes, stepClockByMinutes} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';

const server = shareTestServer({environment: {SESSION_LIFETIME_MINUTES: '25'}});

describe('session lifetime', () => {
  it('ends after 15 minutes without a request', async () => {
    const {api} = await signInOperator(server);
    advanceClockByMinutes(15.1);

    const response = await api.get('/session');

    expect(response.body.code).toBe('SESSION_ENDED');
  });

  it('continues while requests arrive', async () => {
    const {api} = await signInOperator(server);
    advanceClockByMinutes(10);
    await api.get('/session');
    advanceClockByMinutes(10);

    const response = await api.get('/session');

    expect(response.status).toBe(200);
  });

  it('ends at the configured lifetime despite requests', async () => {
    const {api} = await signInOperator(server);
    advanceClockByMinutes(13);
    await api.get('/session');
    advanceClockByMinutes(13);

    const response = await api.get('/session');

    expect(response.body.code).toBe('SESSION_ENDED');
  });

  it('ends at sign-out', async () => {
    const {api} = await signInOperator(server);
    await api.post('/sign-out');

    const response = await api.get('/session');

    expect(response.body.code).toBe('SESSION_ENDED');
  });
});

describe('a session across a clock step', () => {
  async function signInAndStepClock(minuteCount: number, testServer = server) {
    const {api, token} = await signInOperator(testServer);
    const {messages} = await connectSocket(testServer, token);
    stepClockByMinutes(minuteCount);
    return {api, messages};
  }

  it.each([-60, 20, 600])(
    'keeps its remaining lifetime after %i minutes',
    async minuteCount => {
      const {api} = await signInAndStepClock(minuteCount);

      const {body} = await api.get('/session').expect(200);

      const remainingMs =
        Date.parse(body.expiresAt) - Date.parse(body.serverTime);
      expect(remainingMs / 60_000).toBeCloseTo(25, 0);
    },
  );

  it('still ends after 15 idle minutes', async () => {
    const {api} = await signInOperator(server);
    await api.get('/session');
    stepClockByMinutes(-60);
    advanceClockByMinutes(15.1);

    const response = await api.get('/session');

    expect(response.body.code).toBe('SESSION_ENDED');
  });

  it('tells its console to read the server time again', async () => {
    const {messages} = await signInAndStepClock(-60, await startTestServer());

    await expect.poll(() => messages).toContainEqual({kind: 'session'});
  });

  it('survives a restart after the step', async () => {
    const ownServer = await startTestServer();
    const {api} = await signInAndStepClock(20, ownServer);

    await ownServer.restart();

    expect((await api.get('/session')).status).toBe(200);
  });
});

describe('session socket', () => {
  it('refuses an unknown token', async () => {
    await expect(connectSocket(server, 'unknown')).rejects.toThrow(
      'SESSION_ENDED',
    );
  });

  it('refuses a token that is not a string', async () => {
    await expect(connectSocket(server, {toString: 1})).rejects.toThrow(
      'SESSION_ENDED',
    );
  });

  it('closes at sign-out', async () => {
    const {api, token} = await signInOperator(server);
    const {socket} = await connectSocket(server, token);

    await api.post('/sign-out');

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('closes when the operator is disabled', async () => {
    const {id, token} = await signInOperator(server);
    const {socket} = await connectSocket(server, token);

    await server.context.database.query(
      'UPDATE operators SET is_disabled = true WHERE id = $1',
      [id],
    );

    await expect.poll(() => socket.connected).toBe(false);
  });

  it('announces a permission change', async () => {
    const {id, token} = await signInOperator(server);
    const {messages} = await connectSocket(server, token);

    await server.context.database.query(
      "UPDATE operators SET permissions = '{}' WHERE id = $1",
      [id],
    );

    await expect.poll(() => messages).toContainEqual({kind: 'session'});
  });
});
