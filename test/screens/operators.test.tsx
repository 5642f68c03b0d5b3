import {screen} from '@testing-library/react-native';
import type {Operator} from '../../src/api/operators';
import type {Schemas} from '../../src/api/types';
import {buildOperator} from '../support/accountBuilders';
import {ALL_PERMISSIONS, buildPage} from '../support/builders';
import {
  createFakeServer,
  getLastBody,
  listIdempotencyKeys,
} from '../support/fakeServer';
import {renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  confirmAction,
  fillField,
  openArea,
  pressButton,
  pressToggle,
} from '../support/steps';

const PASSWORD = 'k7pq-2mxa-9dfe-3hrs';
const RESET_ROUTE = 'POST /operators/sam/password-reset';

async function openOperators(
  operators: Operator[],
  session?: Partial<Schemas['Session']>,
) {
  const server = createFakeServer();
  server.respond('GET /operators', () => buildPage([...operators]));
  server.respond(
    'GET /roles',
    buildPage([
      {id: 'administrator', permissions: ALL_PERMISSIONS},
      {id: 'guard', permissions: ['doors.view']},
    ]),
  );
  server.respond('GET /sites', buildPage([{id: 'warehouse', name: 'Depot'}]));
  await renderSignedInApp({server, session});
  await openArea('Operators');
  return server;
}

async function openSam(
  overrides?: Partial<Operator>,
  session?: Partial<Schemas['Session']>,
) {
  const server = await openOperators([buildOperator(overrides)], session);
  await pressButton(/^Sam Marino/);
  return server;
}

async function pressReset() {
  await pressButton(/^Reset password/);
  await pressButton('Reset password');
  await advanceTime();
}

describe('a new operator', () => {
  it('gets a one-time password that shows until it is dismissed', async () => {
    const operators: Operator[] = [];
    const server = await openOperators(operators);
    server.respond('POST /operators', () => {
      operators.push(buildOperator());
      return {...buildOperator(), temporaryPassword: PASSWORD};
    });
    await pressButton('Add operator');
    fillField('Name', 'Sam Marino');
    fillField('Username', 'smarino');
    await pressToggle('checkbox', /^Guard/);
    await pressButton('Depot');

    await pressButton('Create operator');

    expect(getLastBody(server, 'POST /operators')).toMatchObject({
      roles: ['guard'],
      siteIds: ['warehouse'],
    });
    expect(screen.getByText(PASSWORD)).toBeOnTheScreen();
    await pressButton('Done');
    expect(screen.queryByText(PASSWORD)).toBeNull();
  });

  it('needs a role and a site', async () => {
    await openOperators([]);
    await pressButton('Add operator');

    await pressButton('Create operator');

    expect(screen.getByText('Choose a role or a permission')).toBeOnTheScreen();
    expect(screen.getByText('Choose at least one site')).toBeOnTheScreen();
  });
});

describe('a password reset', () => {
  it('shows the one-time password', async () => {
    const server = await openSam();
    server.respond(RESET_ROUTE, {
      ...buildOperator(),
      temporaryPassword: PASSWORD,
    });

    await pressReset();

    expect(screen.getByText(PASSWORD)).toBeOnTheScreen();
  });

  it('offers a new reset, with a new key, when the password was lost with its response', async () => {
    const server = await openSam();
    server.respond(RESET_ROUTE, {...buildOperator(), temporaryPassword: null});
    server.loseNextResponse(RESET_ROUTE);
    await pressReset();
    await pressButton('Reset password');
    await advanceTime();
    expect(screen.getByText(/did not arrive/)).toBeOnTheScreen();

    await pressButton('Reset password');
    await advanceTime();
    await pressButton('Reset password');

    const [first, retry, next] = listIdempotencyKeys(server, RESET_ROUTE);
    expect(retry).toBe(first);
    expect(next).toEqual(expect.any(String));
    expect(next).not.toBe(first);
  });
});

describe('an operator', () => {
  it('is unlocked from the lockout banner', async () => {
    const lockedUntil = new Date().toISOString();
    const server = await openSam({state: 'locked', lockedUntil});
    server.respond('DELETE /operators/sam/lockout', buildOperator());

    await confirmAction('Unlock');

    expect(screen.getByText('Sam Marino unlocked')).toBeOnTheScreen();
  });

  it('stays the last administrator, with the reason', async () => {
    const server = await openSam({roles: ['administrator', 'guard']});
    server.refuse('PUT /operators/sam', 'LAST_ADMINISTRATOR');
    await pressToggle('checkbox', /^Administrator/);

    await pressButton('Save operator');

    expect(screen.getByText(/the last administrator/)).toBeOnTheScreen();
  });

  it('does not regain a role that a colleague withdrew during the edit', async () => {
    const operators = [buildOperator({roles: ['administrator']})];
    const server = await openOperators(operators);
    await pressButton(/^Sam Marino/);
    await pressToggle('checkbox', /^Guard/);
    operators[0] = buildOperator({roles: ['observer'], revision: 2});
    await advanceTime(16_000);
    await pressButton('Review changes');
    await pressButton('Combine with my changes');

    await pressButton('Save operator');

    expect(getLastBody(server, 'PUT /operators/sam')).toMatchObject({
      roles: ['observer', 'guard'],
      revision: 2,
    });
  });

  it('is offered only the rights of the signed-in operator', async () => {
    await openSam(undefined, {
      permissions: ['doors.view', 'operators.edit'],
      siteIds: ['warehouse'],
    });

    expect(screen.getByRole('checkbox', {name: /^Admin/})).toBeDisabled();
    expect(screen.queryByRole('button', {name: 'All sites'})).toBeNull();
  });

  it('with more permissions cannot be changed', async () => {
    await openSam({isManageable: false});

    expect(screen.getByRole('button', {name: /^Reset pass/})).toBeDisabled();
    expect(screen.queryByRole('button', {name: 'Save operator'})).toBeNull();
  });
});
