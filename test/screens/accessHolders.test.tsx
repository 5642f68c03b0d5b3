import {screen} from '@testing-library/react-native';
import type {AccessHolder} from '../../src/api/history';
import type {Schemas} from '../../src/api/types';
import {buildPage, omitPermissions} from '../support/builders';
import {buildCab, buildDoor, buildFloor} from '../support/equipmentBuilders';
import {createEquipmentServer} from '../support/equipmentFixtures';
import {renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  disconnectServer,
  getButton,
  openArea,
  pressButton,
} from '../support/steps';

const DOOR = buildDoor();
const ROUTE = `GET /access-points/${DOOR.id}/cardholders`;

const HOLDER: AccessHolder = {
  cardId: 'card-1',
  firstName: 'Mei',
  lastName: 'Lin',
  number: '1001',
  department: 'Finance',
  photoId: null,
  isDeleted: false,
  lastEntryAt: '2026-07-09T08:30:00Z',
  grants: [
    {
      accessLevelId: 'level-1',
      accessLevelName: 'Night staff',
      scheduleName: 'Weekends',
      intervals: [{days: ['sat', 'sun'], start: '08:00', end: '18:00'}],
      startedAt: '2026-02-01T10:00:00Z',
      endedAt: '2026-07-31T23:00:00Z',
    },
  ],
};

async function openDoorDetail(session?: Partial<Schemas['Session']>) {
  jest.setSystemTime(new Date('2026-07-10T12:00:00Z'));
  const server = createEquipmentServer({doors: [DOOR]});
  server.respond(ROUTE, buildPage([HOLDER]));
  await renderSignedInApp({server, session});
  await openArea('Doors');
  await pressButton(new RegExp(`^${DOOR.name}`));
  return server;
}

async function openHolders() {
  const server = await openDoorDetail();
  await pressButton(/^Who has access/);
  return server;
}

async function chooseLastMonth() {
  await pressButton('Past period');
  await pressButton('Last month');
  await pressButton('Show who had access');
}

describe('who has access', () => {
  it('shows each person with the level, the hours, the last day and the last entry', async () => {
    await openHolders();

    expect(screen.getByRole('button', {name: /^Mei Lin/})).toHaveTextContent(
      /Night staff.*08:00 to 18:00.*Until 31 Jul 2026.*Last entry: Yesterday, 09:30/,
    );
  });

  it('drops a person after a change of the cards', async () => {
    const server = await openHolders();
    server.respond(ROUTE, buildPage([]));

    await deliverMessages(server, {kind: 'cardList'});
    await advanceTime(3000);

    expect(screen.getByText('Nobody has access')).toBeOnTheScreen();
  });

  it('does not open an earlier list offline', async () => {
    const server = await openHolders();
    await pressButton('Back');
    await deliverMessages(server, {kind: 'cardList'});
    await disconnectServer(server);

    await pressButton(/^Who has access/);

    expect(screen.queryByRole('button', {name: /^Mei Lin/})).toBeNull();
    expect(getButton('Try again')).toBeOnTheScreen();
  });

  it('names the dates of a period that the history covers in part', async () => {
    const server = await openHolders();
    server.respond(ROUTE, {...buildPage([HOLDER]), coveredFrom: '2026-06-12'});

    await chooseLastMonth();

    expect(server.listRequests(ROUTE).pop()?.params).toMatchObject({
      from: '2026-06-01',
      to: '2026-06-30',
    });
    expect(screen.getByText('12 Jun – 30 Jun 2026')).toBeOnTheScreen();
  });

  it('shows nobody for a period before the history', async () => {
    const server = await openHolders();
    server.refuse(ROUTE, 'PERIOD_BEFORE_HISTORY', {
      historyStartDate: '2026-07-02',
    });

    await chooseLastMonth();

    expect(screen.getByText(/history starts on 2 Jul 2026/)).toBeOnTheScreen();
    expect(screen.queryByText('Mei Lin')).not.toBeOnTheScreen();
  });

  it('opens from a floor of a cab', async () => {
    const floor = buildFloor();
    const server = createEquipmentServer({cabs: [buildCab([floor])]});
    server.respond(
      `GET /access-points/${floor.id}/cardholders`,
      buildPage([HOLDER]),
    );
    await renderSignedInApp({server});
    await openArea('Elevators');
    await pressButton(/^North elevator/);

    await pressButton(/^Who has access/);
    await pressButton(`${floor.label} ${floor.name}`);

    expect(screen.getByText('Mei Lin')).toBeOnTheScreen();
  });

  it('is not offered without cards.view', async () => {
    await openDoorDetail(omitPermissions('cards.view'));

    expect(screen.queryByText('Who has access')).not.toBeOnTheScreen();
  });
});
