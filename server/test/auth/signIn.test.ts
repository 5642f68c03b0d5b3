import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {advanceClockByMinutes} from '../support/clock.js';
import {
  createOperator,
  signInOperator,
  TEST_PASSWORD,
} from '../support/operators.js';
import {
  shareTestServer,
  startTestServer,
  type TestServer,
} from '../support/testServer.js';

function requestSignIn(
  server: TestServer,
  username: string,
  password = TEST_PASSWORD,
) {
  return supertest(server.url).post('/sign-in').send({username, password});
}

async function failSignIn(
  server: TestServer,
  username: string,
  attemptCount: number,
) {
  await Promise.all(
    Array.from({length: attemptCount}, () =>
      requestSignIn(server, username, 'wrong'),
    ),
  );
}

describe('POST /sign-in', () => {
  const server = shareTestServer({
    environment: {SIGN_IN_FAILURES_PER_MINUTE: '1000'},
  });

  it("returns a token with the operator's permissions", async () => {
    const operator = await createOperator(server, ['doors.view']);

    const response = await requestSignIn(server, operator.username);

    expect(response.body).toMatchObject({
      token: expect.stringMatching(/^[\w-]{43}$/),
      operatorId: operator.id,
      permissions: ['doors.view'],
    });
  });

  it('ignores the case and surrounding spaces of the username', async () => {
    const operator = await createOperator(server);

    const response = await requestSignIn(
      server,
      ` ${operator.username.toUpperCase()} `,
    );

    expect(response.status).toBe(200);
  });

  it('gives an unknown username and a wrong password the same response', async () => {
    const operator = await createOperator(server);

    const unknownUsernameResponse = await requestSignIn(server, 'nobody');
    const wrongPasswordResponse = await requestSignIn(
      server,
      operator.username,
      'wrong',
    );

    expect(wrongPasswordResponse.body.code).toBe('INVALID_CREDENTIALS');
    expect(unknownUsernameResponse.body).toEqual(wrongPasswordResponse.body);
  });

  it('accepts the password after four failures', async () => {
    const {username} = await createOperator(server);
    await failSignIn(server, username, 4);

    const response = await requestSignIn(server, username);

    expect(response.status).toBe(200);
  });

  it('locks the account after five failures', async () => {
    const {username} = await createOperator(server);
    await failSignIn(server, username, 5);

    const response = await requestSignIn(server, username);

    expect(response.body.code).toBe('ACCOUNT_LOCKED');
  });

  it.each([
    ['an operator', async () => (await createOperator(server)).username],
    ['an unknown username', async () => 'nobody.else'],
  ])(
    'reports the lockout of %s with the fifth failure',
    async (_description, getUsername) => {
      const username = await getUsername();
      await failSignIn(server, username, 4);

      const response = await requestSignIn(server, username, 'wrong');

      expect(response.body).toMatchObject({
        code: 'INVALID_CREDENTIALS',
        lockedUntil: expect.any(String),
      });
    },
  );

  it('locks an unknown username in the same way', async () => {
    await failSignIn(server, 'unknown', 5);

    const response = await requestSignIn(server, 'unknown');

    expect(response.body).toMatchObject({
      code: 'ACCOUNT_LOCKED',
      lockedUntil: expect.any(String),
    });
  });

  it('answers only five of many parallel guesses', async () => {
    const {username} = await createOperator(server);

    const responses = await Promise.all(
      Array.from({length: 12}, () => requestSignIn(server, username, 'wrong')),
    );

    expect(responses.filter(({status}) => status === 401)).toHaveLength(5);
  });

  it('unlocks the account after 15 minutes', async () => {
    const {username} = await createOperator(server);
    await failSignIn(server, username, 5);
    advanceClockByMinutes(15.1);

    const response = await requestSignIn(server, username);

    expect(response.status).toBe(200);
  });

  it('stores the password as an Argon2id hash', async () => {
    const operator = await createOperator(server);

    expect(operator.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('stores the token only as a hash', async () => {
    const {token} = await signInOperator(server);

    const {rows} = await server.context.database.query(
      "SELECT encode(token_hash, 'escape') AS text FROM sessions",
    );

    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('logs neither the password nor the token', async () => {
    const {username} = await createOperator(server);
    const {token} = (await requestSignIn(server, username)).body;

    await supertest(server.url).get('/session').auth(token, {type: 'bearer'});

    await expect.poll(() => server.logLines.join()).toContain('/session');
    expect(server.logLines.join()).not.toContain(TEST_PASSWORD);
    expect(server.logLines.join()).not.toContain(token);
  });
});

describe('sign-in rate limit', () => {
  it('refuses an address after too many failures', async () => {
    const server = await startTestServer({
      environment: {SIGN_IN_FAILURES_PER_MINUTE: '2'},
    });
    await failSignIn(server, 'nobody', 2);

    const response = await requestSignIn(server, 'somebody');

    expect(response.body.code).toBe('TOO_MANY_REQUESTS');
  });
});

describe('license seats', () => {
  async function startServerWithOnlySeatInUse() {
    const server = await startTestServer({
      environment: {LICENSE_SEAT_COUNT: '1'},
    });
    return {
      server,
      signedInOperator: await signInOperator(server),
      otherOperator: await createOperator(server),
    };
  }

  it('refuses another operator when every seat is in use', async () => {
    const {server, otherOperator} = await startServerWithOnlySeatInUse();

    const response = await requestSignIn(server, otherOperator.username);

    expect(response.body.code).toBe('LICENSE_SEATS_FULL');
  });

  it('counts two sessions of one operator as one seat', async () => {
    const {server, signedInOperator} = await startServerWithOnlySeatInUse();

    const response = await requestSignIn(server, signedInOperator.username);

    expect(response.status).toBe(200);
  });

  it('frees the seat at sign-out', async () => {
    const {server, signedInOperator, otherOperator} =
      await startServerWithOnlySeatInUse();
    await signedInOperator.api.post('/sign-out');

    const response = await requestSignIn(server, otherOperator.username);

    expect(response.status).toBe(200);
  });
});

describe('a revocation token', () => {
  const server = shareTestServer();

  async function startSession() {
    const {username} = await createOperator(server);
    return (await requestSignIn(server, username)).body;
  }

  function requestRevocation(revocationToken: string) {
    return supertest(server.url)
      .post('/session-revocations')
      .send({revocationToken});
  }

  function requestSession(token: string) {
    return supertest(server.url).get('/session').auth(token, {type: 'bearer'});
  }

  it('ends its session', async () => {
    const {token, revocationToken} = await startSession();

    await requestRevocation(revocationToken);

    expect((await requestSession(token)).body.code).toBe('SESSION_ENDED');
  });

  it('leaves other sessions open', async () => {
    const {token} = await startSession();
    const {revocationToken} = await startSession();

    await requestRevocation(revocationToken);

    expect((await requestSession(token)).status).toBe(200);
  });

  it('is accepted again after its session has ended', async () => {
    const {revocationToken} = await startSession();
    await requestRevocation(revocationToken);

    const response = await requestRevocation(revocationToken);

    expect(response.status).toBe(204);
  });

  it('does not authenticate a request', async () => {
    const {revocationToken} = await startSession();

    const response = await requestSession(revocationToken);

    expect(response.status).toBe(401);
  });
});
