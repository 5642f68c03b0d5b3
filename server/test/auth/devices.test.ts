import {describe, expect, it} from 'vitest';
import {createOperator, signInOperator} from '../support/operators.js';
import {
  dumpStoredText,
  exhaustAttempts,
  postSignIn,
  UNLIMITED_SIGN_INS,
} from '../support/signIn.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';

const server = shareTestServer(UNLIMITED_SIGN_INS);

async function createKnownDevice(testServer = server, token?: string) {
  const operator = await createOperator(testServer);
  const name = 'Pixel 9';
  const {body} = await postSignIn(testServer, operator, {
    device: {name, token},
  });
  return {operator, device: {name, token: String(body.deviceToken)}};
}

describe('a device that has signed in before', () => {
  it('signs in while a stranger has locked the username', async () => {
    const {operator, device} = await createKnownDevice();
    await exhaustAttempts(server, operator);

    const response = await postSignIn(server, operator, {device});

    expect(response.status).toBe(200);
  });

  it('does not unlock the username for unknown devices', async () => {
    const {operator, device} = await createKnownDevice();
    await exhaustAttempts(server, operator);
    await postSignIn(server, operator, {device});

    const response = await postSignIn(server, operator);

    expect(response.body.code).toBe('ACCOUNT_LOCKED');
  });

  it('locks only itself with its own failures', async () => {
    const {operator, device} = await createKnownDevice();

    await exhaustAttempts(server, operator, {device, password: 'wrong'});

    expect((await postSignIn(server, operator, {device})).status).toBe(423);
    expect((await postSignIn(server, operator)).status).toBe(200);
  });

  it('is unlocked by an administrator', async () => {
    const {operator, device} = await createKnownDevice();
    const {api} = await signInOperator(server);
    await exhaustAttempts(server, operator, {device, password: 'wrong'});

    await api.delete(`/operators/${operator.id}/lockout`);

    expect((await postSignIn(server, operator, {device})).status).toBe(200);
  });

  it('is unknown for an operator who has not signed in on it', async () => {
    const {device} = await createKnownDevice();
    const otherOperator = await createOperator(server);
    await exhaustAttempts(server, otherOperator);

    const response = await postSignIn(server, otherOperator, {device});

    expect(response.body.code).toBe('ACCOUNT_LOCKED');
  });

  it('keeps its token when a second operator signs in on it', async () => {
    const {device} = await createKnownDevice();

    const second = await createKnownDevice(server, device.token);

    expect(second.device.token).toBe(device.token);
  });

  it('signs in while its address has too many failures', async () => {
    const limitedServer = await startTestServer({
      environment: {SIGN_IN_FAILURES_PER_MINUTE: '2'},
    });
    const {operator, device} = await createKnownDevice(limitedServer);
    await exhaustAttempts(limitedServer, operator);

    const response = await postSignIn(limitedServer, operator, {device});

    expect(response.status).toBe(200);
  });
});

describe('a device token', () => {
  it('is replaced when the server did not issue it', async () => {
    const {device} = await createKnownDevice(server, 'chosen');

    expect(device.token).toMatch(/^[\w-]{43}$/);
  });

  it('is neither stored nor logged', async () => {
    const {device} = await createKnownDevice();

    expect(await dumpStoredText(server)).not.toContain(device.token);
  });
});
