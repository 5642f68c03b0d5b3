import {screen} from '@testing-library/react-native';
import type {AuditEntry} from '../../src/api/audit';
import type {Permission} from '../../src/api/types';
import {buildAuditEntry} from '../support/auditBuilders';
import {ALL_PERMISSIONS, buildPage} from '../support/builders';
import {buildCard, buildCardPage} from '../support/cardBuilders';
import {createFakeEventLog} from '../support/fakeEventLog';
import {createFakeServer} from '../support/fakeServer';
import {renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  fillField,
  openArea,
  pressButton,
} from '../support/steps';

const AUDIT_ROUTE = 'GET /audit-entries';
const SUSPENSION = buildAuditEntry({
  time: '2027-01-10T15:00:00.000Z',
  before: {state: 'active'},
  after: {state: 'suspended'},
});

async function openHistory(
  entries: AuditEntry[] | undefined,
  permissions: Permission[] = ALL_PERMISSIONS,
) {
  const server = createFakeServer();
  const eventLog = createFakeEventLog(server);
  eventLog.addEvent({
    cardId: 'card-1',
    cardNumber: '1001',
    message: 'Server room',
  });
  eventLog.addEvent({cardId: 'card-2', message: 'Cafeteria'});
  server.respond('GET /cards', buildCardPage([buildCard()]));
  server.respond('GET /cards/card-1', buildCard());
  if (entries) {
    server.respond(AUDIT_ROUTE, buildPage(entries));
  } else {
    server.refuse(AUDIT_ROUTE, 'INTERNAL_ERROR');
  }
  await renderSignedInApp({server, session: {permissions}});
  await openArea('Cards');
  await pressButton(/1001/);
  await pressButton(/^History/);
  await advanceTime();
  return server;
}

describe('card history', () => {
  it("shows only this card's events", async () => {
    await openHistory([]);

    expect(screen.getByText(/Server room/)).toBeOnTheScreen();
    expect(screen.queryByText(/Cafeteria/)).toBeNull();
  });

  it('shows the changes without events.view or audit.view', async () => {
    const server = await openHistory([SUSPENSION], ['cards.view']);

    expect(screen.getByText('Changes · Yesterday')).toBeOnTheScreen();
    expect(screen.getByText(/Inès Moreau/)).toBeOnTheScreen();
    expect(server.listRequests(AUDIT_ROUTE)[0]?.params).toMatchObject({
      area: 'cards',
      targetId: 'card-1',
    });
  });

  it("opens a change's before and after", async () => {
    await openHistory([SUSPENSION]);

    await pressButton(/^Card changed/);

    expect(screen.getByText('Suspended')).toBeOnTheScreen();
  });

  it("asks before an event's link to the profile closes an edited card", async () => {
    await openHistory([]);
    await pressButton('Back');
    await pressButton('Edit card');
    fillField('First name', 'Mia');
    await pressButton(/^History/);
    await pressButton(/Server room/);

    await pressButton(/Card 1001/);

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });

  it("adds another console's change", async () => {
    const server = await openHistory([]);
    server.respond(AUDIT_ROUTE, buildPage([SUSPENSION]));

    await deliverMessages(server, {
      kind: 'card',
      id: 'card-1',
      change: 'updated',
    });

    expect(screen.getByText('Card changed')).toBeOnTheScreen();
  });

  it('retries after a failure', async () => {
    const server = await openHistory(undefined);
    server.respond(AUDIT_ROUTE, buildPage([]));

    await pressButton('Try again');

    expect(
      screen.getByText('No changes are recorded for this card.'),
    ).toBeOnTheScreen();
  });
});
