import {TOTP} from 'otpauth';
import supertest from 'supertest';
import type {SignInRequest} from '../../src/auth/schemas.js';
import type {TwoStepSetup} from '../../src/common/twoStepSetup.js';
import {TEST_PASSWORD} from './operators.js';
import type {TestServer} from './testServer.js';

export const CHOSEN_PASSWORD = 'violet lantern harbor';

export const UNLIMITED_SIGN_INS = {
  environment: {SIGN_IN_FAILURES_PER_MINUTE: '1000'},
};

export function postSignIn(
  server: TestServer,
  {username}: {username: string},
  fields: Partial<SignInRequest> = {},
) {
  return supertest(server.url)
    .post('/sign-in')
    .send({username, password: TEST_PASSWORD, ...fields});
}

/** Sends `fields` five times, which is the limit of failures. */
export async function exhaustAttempts(
  server: TestServer,
  operator: {username: string},
  fields: Partial<SignInRequest> = {password: 'wrong'},
): Promise<void> {
  await Promise.all(
    Array.from({length: 5}, () => postSignIn(server, operator, fields)),
  );
}

export function createAgent(server: TestServer, token: string) {
  return supertest.agent(server.url).auth(token, {type: 'bearer'});
}

export function generateCode({key}: TwoStepSetup, periodOffset = 0): string {
  return new TOTP({secret: key}).generate({
    timestamp: Date.now() + periodOffset * 30_000,
  });
}

export async function postTwoStepSetup(
  api: supertest.Agent,
  code?: string,
): Promise<TwoStepSetup> {
  const response = await api
    .post('/account/two-step-setup')
    .send({password: TEST_PASSWORD, code})
    .expect(201);
  return response.body;
}

/** Uses the code of the current period, so the next valid one has `periodOffset` 1. */
export async function enrollTwoStep(api: supertest.Agent) {
  const setup = await postTwoStepSetup(api);
  const usedCode = generateCode(setup);
  await api
    .post('/account/two-step-confirmation')
    .send({code: usedCode})
    .expect(204);
  return {...setup, usedCode};
}

/** Returns the log and every row that could hold a credential, as text. */
export async function dumpStoredText(server: TestServer): Promise<string> {
  const {rows} = await server.context.database.query(
    [
      'operators',
      'sessions',
      'operator_devices',
      'two_step_keys',
      'audit_entries',
      'idempotency_keys',
    ]
      .map(table => `SELECT to_json(${table})::text AS text FROM ${table}`)
      .join(' UNION ALL '),
  );
  // PostgreSQL prints bytea in hexadecimal.
  const rowText = rows
    .map(row => String(row.text))
    .join()
    .replaceAll(/\\x([\da-f]+)/g, (_match, hex) =>
      Buffer.from(hex, 'hex').toString('latin1'),
    );
  return rowText + server.logLines.join();
}
