import {screen} from '@testing-library/react-native';
import type {AlertMessage, AlertRule} from '../../src/api/alertRules';
import type {Schemas} from '../../src/api/types';
import {buildPage, omitPermissions} from '../support/builders';
import {
  createFakeServer,
  getLastBody,
  type FakeServer,
} from '../support/fakeServer';
import {serveInstallation} from '../support/levelFixtures';
import {renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  disconnectServer,
  fillField,
  getButton,
  openArea,
  pressButton,
  pressToggle,
} from '../support/steps';

const RULE: AlertRule = {
  id: 'night',
  revision: 1,
  name: 'Night alarms',
  minPriority: 3,
  eventTypes: null,
  siteIds: null,
  doorIds: null,
  schedule: null,
  recipients: ['desk@example.com'],
  escalation: null,
  language: 'en',
  problems: [],
};

const FAILING_RULE: AlertRule = {
  ...RULE,
  recipients: ['desk@example.com', 'pager'],
  problems: [
    {
      kind: 'recipient',
      recipient: 'pager',
      cause: 'webhookRemoved',
      since: null,
    },
  ],
};

const FAILED_TEST: AlertMessage = {
  id: '1',
  kind: 'test',
  createdAt: '2027-01-11T03:12:00.000Z',
  groups: [],
  eventCount: 0,
  deliveries: [
    {
      recipient: 'chat',
      status: 'failed',
      attemptCount: 1,
      lastAttemptAt: '2027-01-11T03:12:00.000Z',
      cause: 'webhookRefused',
      httpStatus: 401,
    },
  ],
};

async function renderAppWithRules(
  rules: AlertRule[],
  session?: Partial<Schemas['Session']>,
) {
  const server = createFakeServer();
  serveInstallation(server);
  server.respond(
    'GET /sites',
    buildPage([
      {id: 'office', name: 'Head office'},
      {id: 'warehouse', name: 'Warehouse'},
    ]),
  );
  server.respond('GET /alert-rules', buildPage(rules));
  server.respond('GET /alert-channels', {
    isMailConfigured: true,
    webhooks: [{id: 'chat', name: 'Guards’ chat'}],
  });
  server.respond('GET /alert-rules/night/messages', buildPage([]));
  for (const route of ['POST /alert-rules', 'PUT /alert-rules/night']) {
    server.respond(route, ({body}) => {
      const rule = Object.assign({...RULE}, body, {revision: 3});
      server.respond('GET /alert-rules', buildPage([rule]));
      return rule;
    });
  }
  await renderSignedInApp({server, session});
  return server;
}

async function openRule(rule = RULE) {
  const server = await renderAppWithRules([rule]);
  await openArea('AlertRules');
  await pressButton(/^Night alarms/);
  return server;
}

async function startNewRule() {
  const server = await renderAppWithRules([]);
  await openArea('AlertRules');
  await pressButton('Add a rule');
  fillField('Name', 'Night alarms');
  return server;
}

async function addAddress(address: string) {
  await pressButton(/^At once/);
  fillField('Recipients', address);
  await pressButton('Done');
}

async function publishRuleChange(server: FakeServer, rule: AlertRule) {
  server.respond('GET /alert-rules', buildPage([rule]));
  await deliverMessages(server, {kind: 'alertRules'});
  await advanceTime(1000);
}

describe('Home', () => {
  it('names a rule that starts to fail', async () => {
    const server = await renderAppWithRules([RULE]);

    await publishRuleChange(server, FAILING_RULE);

    expect(getButton(/reach everyone: Night alarms/)).toBeOnTheScreen();
  });

  it('has no alert rules without alerts.edit', async () => {
    await renderAppWithRules([FAILING_RULE], omitPermissions('alerts.edit'));

    expect(screen.queryByRole('button', {name: /alert rule/i})).toBeNull();
  });
});

describe('a new alert rule', () => {
  it('is saved with its conditions and both steps', async () => {
    const server = await startNewRule();
    await pressButton('All sites');
    await pressButton('Warehouse');
    await pressButton('Done');
    await pressButton('At any time');
    await pressToggle('radio', 'Outside');
    await pressButton('Done');
    await addAddress('desk@example.com');
    await pressButton(/^Second step/);
    await pressButton('5 min');
    await pressToggle('checkbox', 'Guards’ chat');
    await pressButton('Done');

    await pressButton('Save rule');

    expect(getLastBody(server, 'POST /alert-rules')).toMatchObject({
      name: 'Night alarms',
      minPriority: 2,
      siteIds: ['warehouse'],
      schedule: {mode: 'outside'},
      recipients: ['desk@example.com'],
      escalation: {delayMinutes: 5, recipients: ['chat']},
    });
  });

  it('can be tested once it is saved', async () => {
    await startNewRule();
    await addAddress('desk@example.com');

    await pressButton('Save rule');

    expect(getButton('Send a test')).toBeEnabled();
  });

  it('needs a recipient', async () => {
    await startNewRule();

    await pressButton('Save rule');

    expect(screen.getByText('Add at least one recipient')).toBeOnTheScreen();
  });
});

describe('a saved alert rule', () => {
  it('matches chosen types whatever their priority', async () => {
    const server = await openRule();
    await pressButton('Critical alarms');
    await pressButton('Access denied');
    await pressButton('Done');

    await pressButton('Save rule');

    expect(getLastBody(server, 'PUT /alert-rules/night')).toMatchObject({
      minPriority: 0,
      eventTypes: ['AccessDenied'],
    });
  });

  it('shows why its test failed', async () => {
    const server = await openRule();
    server.respond('POST /alert-rules/night/tests', FAILED_TEST);
    server.respond('GET /alert-rules/night/messages', buildPage([FAILED_TEST]));

    await pressButton('Send a test');

    expect(
      screen.getByText('Service refused the message · HTTP 401'),
    ).toBeOnTheScreen();
  });

  it('cannot be tested with unsaved changes', async () => {
    await openRule();

    await addAddress('new@example.com');

    expect(getButton('Send a test')).toBeDisabled();
  });

  it('lets the operator remove a webhook that is not set up', async () => {
    const server = await openRule(FAILING_RULE);
    await pressButton(/^At once/);
    await pressButton('Remove pager');
    await pressButton('Done');

    await pressButton('Save rule');

    expect(getLastBody(server, 'PUT /alert-rules/night')).toMatchObject({
      recipients: ['desk@example.com'],
    });
  });

  it('keeps the recipient that a colleague added meanwhile', async () => {
    const server = await openRule();
    await addAddress('new@example.com');
    await publishRuleChange(server, {
      ...RULE,
      revision: 2,
      recipients: ['desk@example.com', 'chat'],
    });
    await pressButton('Review changes');
    await pressButton('Combine with my changes');

    await pressButton('Save rule');

    expect(getLastBody(server, 'PUT /alert-rules/night')).toMatchObject({
      revision: 2,
      recipients: ['desk@example.com', 'new@example.com', 'chat'],
    });
  });

  it('is read-only without events.view', async () => {
    await renderAppWithRules([RULE], omitPermissions('events.view'));
    await openArea('AlertRules');

    await pressButton(/^Night alarms/);

    expect(screen.getByText(/permission “View events”/)).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', {name: /^At once|Save rule|Send a test/}),
    ).toBeNull();
  });

  it('opens read-only offline, although it was never opened', async () => {
    const server = await renderAppWithRules([RULE]);
    await disconnectServer(server);
    await openArea('AlertRules');

    await pressButton(/^Night alarms/);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Night alarms');
    expect(
      screen.queryByRole('button', {name: /^At once|Save rule/}),
    ).toBeNull();
  });
});
