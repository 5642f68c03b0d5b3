import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {PERMISSIONS_BY_ROLE} from '../../src/authorization/permissions.js';
import type {
  OperatorFields,
  OperatorView,
} from '../../src/operators/schemas.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {setClock} from '../support/clock.js';
import {
  CHOSEN_PASSWORD,
  createAgent,
  dumpStoredText,
  exhaustAttempts,
  postSignIn,
  UNLIMITED_SIGN_INS,
} from '../support/signIn.js';
import {shareTestServer} from '../support/testServer.js';
import {createOperatorByApi, postOperator, putOperator} from './fixtures.js';

const server = shareTestServer(UNLIMITED_SIGN_INS);

async function createGuard(fields?: Partial<OperatorFields>) {
  const {api} = await signInOperator(server);
  return {api, guard: await createOperatorByApi(api, fields)};
}

describe('a temporary password', () => {
  it('opens no session without a new password', async () => {
    const {guard} = await createGuard();

    const response = await postSignIn(server, guard, {
      password: guard.temporaryPassword,
    });

    expect(response.body.code).toBe('PASSWORD_CHANGE_REQUIRED');
  });

  it('is replaced at the sign-in', async () => {
    const {guard} = await createGuard();
    const password = guard.temporaryPassword;

    const {body} = await postSignIn(server, guard, {
      password,
      newPassword: CHOSEN_PASSWORD,
    });

    expect(body.permissions).toEqual(PERMISSIONS_BY_ROLE.guard);
    await postSignIn(server, guard, {password}).expect(401);
    await postSignIn(server, guard, {password: CHOSEN_PASSWORD}).expect(200);
  });

  it('expires after 24 hours', async () => {
    const {guard} = await createGuard();
    setClock(Date.now() + 24.01 * 60 * 60_000);

    const response = await postSignIn(server, guard, {
      password: guard.temporaryPassword,
      newPassword: CHOSEN_PASSWORD,
    });

    expect(response.body.code).toBe('TEMPORARY_PASSWORD_EXPIRED');
  });

  it.each(['creation', 'reset'])(
    'of a %s is neither stored nor returned again',
    async write => {
      const {api, guard} = await createGuard();
      const key = randomUUID();
      const sendRequest = () =>
        (write === 'reset'
          ? api.post(`/operators/${guard.id}/password-reset`)
          : postOperator(api, {username: key})
        ).set('Idempotency-Key', key);
      const {body} = await sendRequest();

      const retry = await sendRequest();

      expect(retry.body).toEqual({...body, temporaryPassword: null});
      expect(await dumpStoredText(server)).not.toContain(
        body.temporaryPassword,
      );
    },
  );
});

describe('PUT /operators/{id}', () => {
  it('keeps the single permissions when they are omitted', async () => {
    const {api, guard} = await createGuard({permissions: ['audit.view']});

    const {body} = await putOperator(api, guard, {permissions: undefined});

    expect(body.permissions).toEqual(['audit.view']);
  });

  it('refuses an outdated revision', async () => {
    const {api, guard} = await createGuard();
    await putOperator(api, guard, {displayName: 'First'});

    const response = await putOperator(api, guard, {displayName: 'Second'});

    expect(response.body.code).toBe('REVISION_CONFLICT');
  });

  it('refuses a username in use', async () => {
    const {api, guard} = await createGuard();
    const {username} = await createOperatorByApi(api);

    const response = await putOperator(api, guard, {username});

    expect(response.body.code).toBe('USERNAME_IN_USE');
  });

  it('is audited', async () => {
    const {api, guard} = await createGuard();

    await putOperator(api, guard, {roles: ['observer']});

    const {body} = await api.get(`/audit-entries?targetId=${guard.id}`);
    expect(body.items).toMatchObject([
      {before: {roles: ['guard']}, after: {roles: ['observer']}},
      {action: 'createOperator'},
    ]);
  });
});

describe('actions on an operator', () => {
  it.each([
    ['put', 'state'],
    ['post', 'password-reset'],
    ['delete', 'two-step'],
    ['delete', 'sessions'],
  ] as const)('%s %s ends the sessions', async (method, resource) => {
    const {api} = await signInOperator(server);
    const target = await signInOperator(server);

    await api[method](`/operators/${target.id}/${resource}`).send({
      isDisabled: true,
    });

    await target.api.get('/session').expect(401);
  });

  it('lists a lockout', async () => {
    const {api, guard} = await createGuard();
    await exhaustAttempts(server, guard);

    const {body} = await api.get('/operators');

    expect(body.items).toContainEqual(
      expect.objectContaining({id: guard.id, state: 'locked'}),
    );
  });

  it('refuses a reset of the own password or second step', async () => {
    const {api, id} = await signInOperator(server);

    await api.post(`/operators/${id}/password-reset`).expect(403);
    await api.delete(`/operators/${id}/two-step`).expect(403);
  });
});

describe('an administrator with limited rights', () => {
  const WAREHOUSE_GUARD = {siteIds: ['warehouse']};
  const GREATER_RIGHTS: Partial<OperatorFields>[] = [
    {...WAREHOUSE_GUARD, roles: ['administrator']},
    {...WAREHOUSE_GUARD, permissions: ['cards.edit']},
    {siteIds: null},
    {siteIds: ['warehouse', 'office']},
  ];

  async function signInSupervisor() {
    const {api} = await signInSiteOperator(
      server,
      ['warehouse'],
      [...PERMISSIONS_BY_ROLE.guard, 'operators.edit'],
    );
    return api;
  }

  it.each(GREATER_RIGHTS)('cannot grant %j', async fields => {
    const api = await signInSupervisor();
    const guard = await createOperatorByApi(api, WAREHOUSE_GUARD);

    await postOperator(api, fields).expect(403);
    await putOperator(api, guard, fields).expect(403);
  });

  it.each(GREATER_RIGHTS)('cannot change an operator with %j', async fields => {
    const {guard} = await createGuard(fields);
    const api = await signInSupervisor();

    await api.post(`/operators/${guard.id}/password-reset`).expect(403);
    await api.delete(`/operators/${guard.id}/two-step`).expect(403);
    await putOperator(api, guard, {
      ...WAREHOUSE_GUARD,
      roles: ['guard'],
      permissions: [],
    }).expect(403);
  });

  it('lists only operators within the own sites', async () => {
    await createGuard({siteIds: ['office']});
    const api = await signInSupervisor();

    const {body} = await api.get('/operators');

    const siteLists = body.items.map((item: OperatorView) => `${item.siteIds}`);
    expect(new Set(siteLists)).toEqual(new Set(['warehouse']));
  });
});

describe('the last administrator', () => {
  const ownServer = shareTestServer();

  async function signInAdministrators(count: number) {
    await ownServer.context.database.query(
      'UPDATE operators SET is_disabled = true',
    );
    const {api} = await signInOperator(ownServer);
    return Promise.all(
      Array.from({length: count}, async () => {
        const operator = await createOperatorByApi(api, {
          roles: ['administrator'],
        });
        const {body} = await postSignIn(ownServer, operator, {
          password: operator.temporaryPassword,
          newPassword: CHOSEN_PASSWORD,
        });
        return {operator, api: createAgent(ownServer, body.token)};
      }),
    );
  }

  it.each<Partial<OperatorFields>>([
    {roles: ['guard']},
    {siteIds: ['warehouse']},
  ])('cannot be limited to %j', async fields => {
    const administrators = await signInAdministrators(1);

    const responses = await Promise.all(
      administrators.map(({api, operator}) =>
        putOperator(api, operator, fields),
      ),
    );

    expect(responses).toMatchObject([{body: {code: 'LAST_ADMINISTRATOR'}}]);
  });

  it('is not replaced by one whose temporary password has expired', async () => {
    const administrators = await signInAdministrators(2);
    const [successor] = administrators.splice(1);
    await ownServer.context.database.query(
      'UPDATE operators SET password_expires_at = $2 WHERE id = $1',
      [successor?.operator.id, new Date(0)],
    );

    const responses = await Promise.all(
      administrators.map(({api, operator}) =>
        putOperator(api, operator, {roles: ['guard']}),
      ),
    );

    expect(responses).toMatchObject([{body: {code: 'LAST_ADMINISTRATOR'}}]);
  });

  it('remains when the last two are disabled at once', async () => {
    const administrators = await signInAdministrators(2);

    const responses = await Promise.all(
      administrators.map(({api, operator}) =>
        api.put(`/operators/${operator.id}/state`).send({isDisabled: true}),
      ),
    );

    expect(responses.map(({status}) => status).sort()).toEqual([200, 409]);
  });
});
