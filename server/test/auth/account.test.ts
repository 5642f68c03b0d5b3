import type supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {signInOperator, TEST_PASSWORD} from '../support/operators.js';
import {
  CHOSEN_PASSWORD,
  createAgent,
  exhaustAttempts,
  postSignIn,
  UNLIMITED_SIGN_INS,
} from '../support/signIn.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer(UNLIMITED_SIGN_INS);

async function signInTwice() {
  const operator = await signInOperator(server, []);
  const {body} = await postSignIn(server, operator, {device: {name: 'iPad'}});
  return {...operator, tabletApi: createAgent(server, body.token)};
}

function postPassword(api: supertest.Agent, fields = {}) {
  return api.post('/account/password').send({
    currentPassword: TEST_PASSWORD,
    newPassword: CHOSEN_PASSWORD,
    ...fields,
  });
}

describe('POST /account/password', () => {
  it('replaces the password', async () => {
    const operator = await signInOperator(server, []);

    await postPassword(operator.api);

    await postSignIn(server, operator).expect(401);
    await postSignIn(server, operator, {password: CHOSEN_PASSWORD}).expect(200);
  });

  it('ends the other sessions only', async () => {
    const {api, tabletApi} = await signInTwice();

    await postPassword(api);

    await tabletApi.get('/session').expect(401);
    await api.get('/session').expect(200);
  });

  it.each([
    [{currentPassword: 'wrong'}, 'INVALID_CREDENTIALS'],
    [{newPassword: 'short'}, 'INVALID_REQUEST'],
    [{newPassword: TEST_PASSWORD}, 'PASSWORD_UNCHANGED'],
    [{newPassword: 'Qwerty123456'}, 'PASSWORD_TOO_COMMON'],
    [{newPassword: 'abcabcabcabc'}, 'PASSWORD_TOO_COMMON'],
  ])('refuses %j with %s', async (fields, expectedCode) => {
    const {api} = await signInOperator(server, []);

    const response = await postPassword(api, fields);

    expect(response.body.code).toBe(expectedCode);
  });

  it('counts wrong passwords toward the lockout', async () => {
    const {api} = await signInOperator(server, []);
    await Promise.all(
      Array.from({length: 5}, () => postPassword(api, {currentPassword: 'x'})),
    );

    const response = await postPassword(api);

    expect(response.body.code).toBe('ACCOUNT_LOCKED');
  });

  it('works on a known device while a stranger has locked the username', async () => {
    const operator = await signInTwice();
    await exhaustAttempts(server, operator);

    const response = await postPassword(operator.tabletApi);

    expect(response.status).toBe(204);
  });
});

describe('own sessions', () => {
  it('are listed with their devices, the current one first', async () => {
    const {api} = await signInTwice();

    const {body} = await api.get('/account');

    expect(body.sessions).toMatchObject([
      {isCurrent: true, deviceName: null},
      {isCurrent: false, deviceName: 'iPad'},
    ]);
  });

  it.each(['one', 'all others'])('are ended: %s', async extent => {
    const {api, tabletApi} = await signInTwice();
    const {sessions} = (await api.get('/account')).body;

    await api.delete(
      `/account/sessions${extent === 'one' ? `/${sessions[1].id}` : ''}`,
    );

    await tabletApi.get('/session').expect(401);
    await api.get('/session').expect(200);
  });

  it('cannot be ended by another operator', async () => {
    const {api} = await signInOperator(server, []);
    const other = await signInOperator(server);
    const {sessions} = (await api.get('/account')).body;

    await other.api.delete(`/account/sessions/${sessions[0].id}`);

    await api.get('/session').expect(200);
  });
});
