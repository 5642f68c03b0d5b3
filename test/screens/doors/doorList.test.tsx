import {screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import * as listRowModule from '../../../src/components/common/ListRow';
import {buildPage, omitPermissions} from '../../support/builders';
import {DOORS, openDoors} from '../../support/doorFixtures';
import {buildDoor, buildDoorMessage} from '../../support/equipmentBuilders';
import {createEquipmentServer} from '../../support/equipmentFixtures';
import {renderSignedInApp, startApp} from '../../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  disconnectServer,
  fillField,
  getButton,
  openArea,
  pressButton,
} from '../../support/steps';

function listDoorNames() {
  return screen
    .queryAllByText(new RegExp(`^(${DOORS.map(door => door.name).join('|')})$`))
    .map(text => text.props.children);
}

afterEach(() => jest.restoreAllMocks());

describe('Doors list', () => {
  it('orders doors by urgency, then by name', async () => {
    await openDoors();

    expect(listDoorNames()).toEqual([
      'Loading dock',
      'Stairwell B',
      'Roof access',
      'Café',
      'Server room',
    ]);
  });

  it.each([
    ['locked', 'Locked'],
    ['unlocked', 'Unlocked'],
    ['forced', 'Forced'],
    ['heldOpen', 'Held open'],
  ] as const)('shows the live state %s', async (state, expectedText) => {
    const {server} = await openDoors(createEquipmentServer());

    await deliverMessages(server, buildDoorMessage({state}));

    expect(getButton(/^Server room/)).toHaveTextContent(
      `Server roomHead office · 08:30${expectedText}`,
    );
  });

  it('shows the controller and the last setting of an offline door', async () => {
    const {server} = await openDoors(createEquipmentServer());

    await deliverMessages(
      server,
      buildDoorMessage({state: 'offline', reportedMode: 'open'}),
    );

    expect(getButton(/^Server room/)).toHaveTextContent(
      'Server roomHead office · Controller 3 · 08:30Left unlockedOffline',
    );
  });

  it('counts down a timed unlock', async () => {
    const unlockUntil = '2027-01-11T09:56:00.000Z';
    const doors = [buildDoor({state: 'unlockedTimed', unlockUntil})];
    await openDoors(createEquipmentServer({doors}));

    await advanceTime(Date.parse(unlockUntil) - Date.now() - 12.5 * 60_000);

    expect(screen.getByText(/^12:3[01] left$/)).toBeOnTheScreen();
  });

  it.each([
    ['cafe', ['Café']],
    ['warehouse', ['Loading dock']],
    ['room server', ['Server room']],
  ])('finds doors for "%s"', async (search, expectedNames) => {
    await openDoors();

    fillField('Search doors', search);
    await advanceTime();

    expect(listDoorNames()).toEqual(expectedNames);
  });

  it('says when a search has no match', async () => {
    await openDoors();

    fillField('Search doors', 'basement');
    await advanceTime();

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it.each([
    ['Needs attention 3', ['Loading dock', 'Stairwell B', 'Roof access']],
    ['Unlocked 1', ['Café']],
    ['Overridden 1', ['Café']],
  ])('filters by %s', async (filterLabel, expectedNames) => {
    await openDoors();

    await pressButton(filterLabel);

    expect(listDoorNames()).toEqual(expectedNames);
  });

  it('leads from an empty filter to all doors', async () => {
    await openDoors(createEquipmentServer());
    await pressButton('Overridden 0');

    await pressButton('Show all doors');

    expect(listDoorNames()).toEqual(['Server room']);
  });

  it('says when the site has no doors', async () => {
    await openDoors(createEquipmentServer({doors: []}));

    expect(screen.getByText('No doors yet')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search doors')).toBeNull();
  });

  it('shows "Not permitted" without a search field when the server refuses the list', async () => {
    const server = createEquipmentServer();
    server.refuse('GET /doors', 'NOT_PERMITTED');

    await openDoors(server);

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Search doors')).toBeNull();
  });

  it('loads again after an error', async () => {
    const server = createEquipmentServer();
    server.refuse('GET /doors', 'INTERNAL_ERROR');
    await openDoors(server);
    server.respond('GET /doors', buildPage([buildDoor()]));

    await pressButton('Try again');

    expect(listDoorNames()).toEqual(['Server room']);
  });

  it('renders one row for one update among 1,000 doors', async () => {
    const doors = Array.from({length: 1000}, (_, index) =>
      buildDoor({id: `d${index}`, name: `Door ${index}`}),
    );
    const renderRow = jest.spyOn(listRowModule, 'ListRow');
    const {server} = await openDoors(createEquipmentServer({doors}));
    await advanceTime(2000);
    renderRow.mockClear();

    await deliverMessages(
      server,
      buildDoorMessage({id: 'd3', name: 'Door 3', state: 'unlocked'}),
    );

    expect(
      renderRow.mock.calls
        .map(([props]) => props.title)
        .filter(title => title.startsWith('Door ')),
    ).toEqual(['Door 3']);
  });
});

describe('door states', () => {
  it('keep a socket update that precedes a slow response', async () => {
    const server = createEquipmentServer();
    server.respond(
      'GET /doors',
      () =>
        new Promise(resolve =>
          setTimeout(() => resolve(buildPage([buildDoor()])), 5000),
        ),
    );
    await openDoors(server);
    await deliverMessages(server, buildDoorMessage({state: 'forced'}));

    await advanceTime(5000);

    expect(getButton(/^Server room/)).toHaveTextContent(/Forced/);
  });

  it('are refetched after a reconnection', async () => {
    const {server} = await openDoors(createEquipmentServer());
    await disconnectServer(server);
    server.respond(
      'GET /doors',
      buildPage([buildDoor({state: 'forced', revision: 2})]),
    );

    server.setIsReachable(true);
    await advanceTime(2000);

    expect(getButton(/^Server room/)).toHaveTextContent(/Forced/);
  });

  it('are requested again when the request fails while the socket is open', async () => {
    const server = createEquipmentServer();
    server.respond('GET /doors', () => {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    });
    await openDoors(server);

    server.respond('GET /doors', buildPage([buildDoor()]));
    await advanceTime(4000);

    expect(listDoorNames()).toEqual(['Server room']);
  });

  it('are shown offline after a restart, though Doors was never opened', async () => {
    const app = await renderSignedInApp({server: createEquipmentServer()});
    await deliverMessages(app.server, buildDoorMessage({state: 'heldOpen'}));
    await advanceTime(5000);
    screen.unmount();
    app.server.setIsReachable(false);

    await startApp(app);
    await openArea('Doors');

    expect(getButton(/^Server room/)).toHaveTextContent(/Held open/);
    expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  });

  it('are not requested without doors.view', async () => {
    const server = createEquipmentServer();

    await renderSignedInApp({server, session: omitPermissions('doors.view')});

    expect(server.listRequests('GET /doors')).toEqual([]);
  });
});
