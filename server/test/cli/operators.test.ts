import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {PERMISSIONS_BY_ROLE} from '../../src/authorization/permissions.js';
import {
  signInOperator,
  signInSiteOperator,
  TEST_PASSWORD,
} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {NEW_PASSWORD, runCommandLine} from './support.js';

const server = shareTestServer({
  environment: {SIGN_IN_FAILURES_PER_MINUTE: '1000'},
});

function runOperatorCommand(commandLine: string, password?: string) {
  const environment = {DATABASE_URL: server.context.config.databaseUrl};
  return runCommandLine(`operator ${commandLine}`, environment, password);
}

function signIn(username: string, password: string) {
  return supertest(server.url).post('/sign-in').send({username, password});
}

async function listAuditEntries(targetId: string) {
  const {rows} = await server.context.database.query(
    'SELECT operator_id, action, before, after FROM audit_entries WHERE target_id = $1',
    [targetId],
  );
  return rows;
}

describe('operator create', () => {
  it('creates an operator who can sign in with the permissions of the roles', async () => {
    await runOperatorCommand(
      'create Amara --name Amara --role observer --permission audit.view',
    );

    const {body} = await signIn('amara', NEW_PASSWORD).expect(200);
    expect(body.permissions).toEqual([
      ...PERMISSIONS_BY_ROLE.observer,
      'audit.view',
    ]);
  });

  it('refuses a username in use', async () => {
    const {username} = await signInOperator(server);

    const {errorMessage} = await runOperatorCommand(
      `create ${username} --name Other --role guard`,
    );

    expect(errorMessage).toContain('already exists');
  });

  it('refuses a password that is easy to guess', async () => {
    const {errorMessage} = await runOperatorCommand(
      'create ben --name Ben --role guard',
      'abcabcabcabc',
    );

    expect(errorMessage).toMatch(/Invalid password.*repetition/);
  });

  it('refuses a short password', async () => {
    const {errorMessage} = await runOperatorCommand(
      'create ben --name Ben --role guard',
      'short',
    );

    expect(errorMessage).toMatch(/Invalid password.*12/);
  });

  it.each([
    ['create ben --name Ben --role boss', 'Invalid role "boss"'],
    ['create ben --name Ben', '--role or --permission is required'],
    ['create ben --name Ben --role guard --site moon', 'No site has id "moon"'],
    ['set-sites ben', '--site or --all-sites is required'],
    ['set-sites ben --site office --all-sites', 'exclude each other'],
    ['create ben --role guard', 'Invalid --name'],
    [
      'create ben --name Ben --role guard --password secret',
      "Unknown option '--password'",
    ],
    ['create ben secret --name Ben --role guard', 'Expected 1 positional'],
  ])('refuses "%s"', async (commandLine, expectedMessage) => {
    const {errorMessage} = await runOperatorCommand(commandLine);

    expect(errorMessage).toContain(expectedMessage);
  });
});

describe('operator list', () => {
  it('shows the state and the roles', async () => {
    await runOperatorCommand(
      'create chen --name Chen --role guard --role cardAdministrator --permission audit.view',
    );
    await runOperatorCommand('disable chen');

    const {output} = await runOperatorCommand('list');

    expect(output).toMatch(
      /^chen +Chen +disabled +guard, cardAdministrator, audit.view +all$/m,
    );
  });
});

describe('changing an operator', () => {
  it('refuses the sign-in of a disabled operator', async () => {
    const {username} = await signInOperator(server);

    await runOperatorCommand(`disable ${username}`);

    const {body} = await signIn(username, TEST_PASSWORD);
    expect(body.code).toBe('ACCOUNT_LOCKED');
  });

  it('lets an enabled operator sign in', async () => {
    const {username} = await signInOperator(server);
    await runOperatorCommand(`disable ${username}`);

    await runOperatorCommand(`enable ${username}`);

    await signIn(username, TEST_PASSWORD).expect(200);
  });

  it('does not revive the old session of an enabled operator', async () => {
    const {api, username} = await signInOperator(server);
    await runOperatorCommand(`disable ${username}`);

    await runOperatorCommand(`enable ${username}`);

    await api.get('/session').expect(401);
  });

  it('unlocks an operator who was locked out', async () => {
    const {username} = await signInOperator(server);
    await Promise.all(Array.from({length: 5}, () => signIn(username, 'wrong')));

    await runOperatorCommand(`unlock ${username}`);

    await signIn(username, TEST_PASSWORD).expect(200);
  });

  it('replaces the password', async () => {
    const {username} = await signInOperator(server);

    await runOperatorCommand(`reset-password ${username}`);

    await signIn(username, TEST_PASSWORD).expect(401);
    await signIn(username, NEW_PASSWORD).expect(200);
  });

  it('ends the sessions at a password reset', async () => {
    const {api, username} = await signInOperator(server);

    await runOperatorCommand(`reset-password ${username}`);

    await api.get('/session').expect(401);
  });

  it('applies new permissions to a live session', async () => {
    const {api, username} = await signInOperator(server);

    await runOperatorCommand(`set-permissions ${username} --role observer`);

    await api.get('/cards').expect(403);
  });

  it.each([
    ['--site warehouse', ['warehouse']],
    ['--all-sites', null],
  ])('applies "set-sites %s" to a live session', async (option, expected) => {
    const {api, username} = await signInSiteOperator(server, ['office']);

    await runOperatorCommand(`set-sites ${username} ${option}`);

    expect((await api.get('/session')).body.siteIds).toEqual(expected);
  });

  it('writes an audit entry without the password', async () => {
    const {id, username} = await signInOperator(server, ['doors.view']);
    const snapshot = {
      username,
      state: 'active',
      roles: [],
      permissions: ['doors.view'],
      name: 'Test operator',
      isTwoStepRequired: false,
      hasAllSites: true,
      sites: [],
    };

    await runOperatorCommand(`reset-password ${username}`);

    expect(await listAuditEntries(id)).toEqual([
      {
        operator_id: null,
        action: 'resetPassword',
        before: snapshot,
        after: snapshot,
      },
    ]);
  });

  it('names an operator who does not exist', async () => {
    const {errorMessage} = await runOperatorCommand('unlock nobody');

    expect(errorMessage).toBe('Operator "nobody" does not exist.');
  });
});
