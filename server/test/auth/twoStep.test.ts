import {describe, expect, it} from 'vitest';
import {runCommandLine} from '../cli/support.js';
import {signInOperator, TEST_PASSWORD} from '../support/operators.js';
import {
  dumpStoredText,
  enrollTwoStep,
  exhaustAttempts,
  generateCode,
  postSignIn,
  postTwoStepSetup,
  UNLIMITED_SIGN_INS,
} from '../support/signIn.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer(UNLIMITED_SIGN_INS);

async function createEnrolledOperator() {
  const operator = await signInOperator(server);
  return {operator, setup: await enrollTwoStep(operator.api)};
}

async function createRequiredOperator() {
  const operator = await signInOperator(server);
  await operator.api
    .put(`/operators/${operator.id}`)
    .send({...operator, api: undefined, isTwoStepRequired: true})
    .expect(200);
  return operator;
}

describe('sign-in with a second step', () => {
  it('asks for a code after the password', async () => {
    const {operator} = await createEnrolledOperator();

    const response = await postSignIn(server, operator);

    expect(response.body.code).toBe('CODE_REQUIRED');
  });

  it('does not reveal the second step to a wrong password', async () => {
    const {operator} = await createEnrolledOperator();

    const response = await postSignIn(server, operator, {password: 'wrong'});

    expect(response.body.code).toBe('INVALID_CREDENTIALS');
  });

  it.each(['authenticator', 'recovery'])(
    'accepts one of two parallel uses of the same %s code',
    async kind => {
      const {operator, setup} = await createEnrolledOperator();
      const code =
        kind === 'recovery'
          ? setup.recoveryCodes[0]?.toUpperCase()
          : generateCode(setup, 1);

      const responses = await Promise.all([
        postSignIn(server, operator, {code}),
        postSignIn(server, operator, {code}),
      ]);

      expect(responses.map(({status}) => status).sort()).toEqual([200, 401]);
    },
  );

  it('refuses the code that confirmed the setup', async () => {
    const {operator, setup} = await createEnrolledOperator();

    const response = await postSignIn(server, operator, {code: setup.usedCode});

    expect(response.body.code).toBe('INVALID_CODE');
  });

  it('refuses the code of a distant period', async () => {
    const {operator, setup} = await createEnrolledOperator();

    const response = await postSignIn(server, operator, {
      code: generateCode(setup, 3),
    });

    expect(response.body.code).toBe('INVALID_CODE');
  });

  it('locks after five wrong codes, also with right passwords between them', async () => {
    const {operator, setup} = await createEnrolledOperator();
    for (let attemptIndex = 0; attemptIndex < 5; attemptIndex++) {
      await postSignIn(server, operator);
      await postSignIn(server, operator, {code: setup.usedCode});
    }

    const response = await postSignIn(server, operator, {
      code: generateCode(setup, 1),
    });

    expect(response.body.code).toBe('ACCOUNT_LOCKED');
  });

  it('survives a password reset', async () => {
    const {operator} = await createEnrolledOperator();
    const {api} = await signInOperator(server);
    const {body} = await api.post(`/operators/${operator.id}/password-reset`);

    const response = await postSignIn(server, operator, {
      password: body.temporaryPassword,
      newPassword: TEST_PASSWORD,
    });

    expect(response.body.code).toBe('CODE_REQUIRED');
  });

  it('ends with a reset by an administrator', async () => {
    const {operator} = await createEnrolledOperator();
    const {api} = await signInOperator(server);

    await api.delete(`/operators/${operator.id}/two-step`);

    expect((await postSignIn(server, operator)).status).toBe(200);
  });

  it('ends with a reset from the command line, also when locked', async () => {
    const {operator, setup} = await createEnrolledOperator();
    await exhaustAttempts(server, operator, {code: setup.usedCode});

    await runCommandLine(`operator reset-two-step ${operator.username}`, {
      DATABASE_URL: server.context.config.databaseUrl,
    });

    expect((await postSignIn(server, operator)).status).toBe(200);
  });
});

describe('a two-step setup', () => {
  it('has an otpauth link with its key', async () => {
    const {operator, setup} = await createEnrolledOperator();

    expect(setup.uri).toContain(`otpauth://totp/Lintel:${operator.username}?`);
    expect(new URL(setup.uri).searchParams.get('secret')).toBe(setup.key);
  });

  it('changes nothing until it is confirmed', async () => {
    const operator = await signInOperator(server);

    await postTwoStepSetup(operator.api);

    expect((await postSignIn(server, operator)).status).toBe(200);
  });

  it('is not confirmed by a recovery code', async () => {
    const {api} = await signInOperator(server);
    const {recoveryCodes} = await postTwoStepSetup(api);

    const response = await api
      .post('/account/two-step-confirmation')
      .send({code: recoveryCodes[0]});

    expect(response.body.code).toBe('INVALID_CODE');
  });

  it('invalidates the earlier recovery codes once confirmed', async () => {
    const {operator, setup} = await createEnrolledOperator();
    const nextSetup = await postTwoStepSetup(
      operator.api,
      setup.recoveryCodes[0],
    );

    await operator.api
      .post('/account/two-step-confirmation')
      .send({code: generateCode(nextSetup)})
      .expect(204);

    await postSignIn(server, operator, {code: setup.recoveryCodes[1]}).expect(
      401,
    );
  });

  it.each(['setup', 'removal'])(
    'needs a current code for another %s',
    async resource => {
      const {operator} = await createEnrolledOperator();

      const response = await operator.api
        .post(`/account/two-step-${resource}`)
        .send({password: TEST_PASSWORD});

      expect(response.body.code).toBe('CODE_REQUIRED');
    },
  );

  it('is removed with the password and a code', async () => {
    const {operator, setup} = await createEnrolledOperator();

    await operator.api
      .post('/account/two-step-removal')
      .send({password: TEST_PASSWORD, code: generateCode(setup, 1)});

    expect((await postSignIn(server, operator)).status).toBe(200);
  });

  it('leaves neither the key nor a recovery code readable', async () => {
    const {setup} = await createEnrolledOperator();

    const text = await dumpStoredText(server);

    expect(text).not.toContain(setup.key);
    expect(text.replaceAll('-', '')).not.toContain(
      setup.recoveryCodes[0]?.replaceAll('-', ''),
    );
  });
});

describe('a required second step', () => {
  it('is set up during the sign-in', async () => {
    const operator = await createRequiredOperator();
    const {body} = await postSignIn(server, operator).expect(403);

    await postSignIn(server, operator, {
      code: generateCode(body.twoStepSetup),
    }).expect(200);

    expect((await postSignIn(server, operator)).body.code).toBe(
      'CODE_REQUIRED',
    );
  });

  it('cannot be turned off by its operator', async () => {
    const {api} = await createRequiredOperator();
    const setup = await enrollTwoStep(api);

    const response = await api
      .post('/account/two-step-removal')
      .send({password: TEST_PASSWORD, code: generateCode(setup, 1)});

    expect(response.body.code).toBe('NOT_PERMITTED');
  });
});
