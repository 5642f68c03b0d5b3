import {act, fireEvent, screen} from '@testing-library/react-native';
import {AxiosError} from 'axios';
import {BackHandler} from 'react-native';
import type {Schemas} from '../../src/api/types';
import * as listRowModule from '../../src/components/common/ListRow';
import {buildPage} from '../support/builders';
import {
  buildDoor,
  buildDoorMessage,
  createEquipmentServer,
  deliverMessages,
  disconnectServer,
  getLastCommandId,
  listCommands,
  omitPermissions,
} from '../support/equipment';
import {createFakeEventLog} from '../support/fakeEventLog';
import {
  advanceTime,
  fillField,
  openArea,
  pressButton,
  renderSignedInApp,
  startApp,
} from '../support/renderApp';

const CAFE = buildDoor({
  id: 'd3',
  name: 'Café',
  state: 'unlocked',
  isOverridden: true,
});
const DOCK = buildDoor({
  id: 'd18',
  name: 'Loading dock',
  siteName: 'Warehouse',
  state: 'forced',
});
const ROOF = buildDoor({id: 'd17', name: 'Roof access', state: 'offline'});
const STAIRS = buildDoor({id: 'd8', name: 'Stairwell B', state: 'heldOpen'});
const DOORS = [buildDoor(), ROOF, STAIRS, CAFE, DOCK];

async function openDoors(
  server = createEquipmentServer({doors: DOORS}),
  session?: Partial<Schemas['Session']>,
) {
  const app = await renderSignedInApp({server, session});
  await openArea('Doors');
  return app;
}

function getRow(name: string | RegExp) {
  return screen.getByRole('button', {name});
}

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
    ['offline', 'Offline'],
  ] as const)('shows the live state %s', async (state, expectedText) => {
    const {server} = await openDoors(createEquipmentServer());

    await deliverMessages(server, buildDoorMessage({state}));

    expect(getRow(/^Server room/)).toHaveTextContent(
      `Server roomHead office · 08:30${expectedText}`,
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

  it('says when the site has no doors', async () => {
    await openDoors(createEquipmentServer({doors: []}));

    expect(screen.getByText('No doors yet')).toBeOnTheScreen();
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

    expect(getRow(/^Server room/)).toHaveTextContent(/Forced/);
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

    expect(getRow(/^Server room/)).toHaveTextContent(/Forced/);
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

    expect(getRow(/^Server room/)).toHaveTextContent(/Held open/);
    expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  });

  it('are not requested without doors.view', async () => {
    const server = createEquipmentServer();

    await renderSignedInApp({server, session: omitPermissions('doors.view')});

    expect(server.listRequests('GET /doors')).toEqual([]);
  });
});

describe('Door detail', () => {
  async function openDoorWithCamera(session?: Partial<Schemas['Session']>) {
    const doors = [buildDoor({cameraId: 'camera-1'})];
    const app = await openDoors(createEquipmentServer({doors}), session);
    await pressButton(/^Server room/);
    return app;
  }

  it('shows that the schedule is overridden', async () => {
    await openDoors();

    await pressButton(/^Café/);

    expect(screen.getByText('Schedule overridden')).toBeOnTheScreen();
  });

  it("lists the door's recent events", async () => {
    const server = createEquipmentServer();
    const eventLog = createFakeEventLog(server);
    eventLog.addEvent({sourceId: 'd12', cardholderName: 'Amara Okafor'});
    eventLog.addEvent({sourceId: 'd1', cardholderName: 'Tomás Rivera'});
    await openDoors(server);

    await pressButton(/^Server room/);

    expect(screen.getByText('Amara Okafor')).toBeOnTheScreen();
    expect(screen.queryByText('Tomás Rivera')).toBeNull();
  });

  it("opens the door's history with See all", async () => {
    const server = createEquipmentServer();
    createFakeEventLog(server).addEvents(8, {
      sourceId: 'd12',
      cardholderName: 'Amara Okafor',
    });
    await openDoors(server);
    await pressButton(/^Server room/);

    await pressButton('See all');

    expect(screen.getAllByText(/Amara Okafor/)).toHaveLength(8);
  });

  it("opens the live view of the door's camera", async () => {
    const {server} = await openDoorWithCamera();

    await pressButton('Live view');

    expect(server.listRequests('POST /cameras/camera-1/playback')).toHaveLength(
      1,
    );
  });

  it('has no live view below version 6.04', async () => {
    await openDoorWithCamera({version: '6.03'});

    expect(screen.queryByRole('button', {name: 'Live view'})).toBeNull();
  });

  it('says when the door no longer exists', async () => {
    const {server} = await openDoorWithCamera();
    await disconnectServer(server);
    server.respond('GET /doors', buildPage([]));

    server.setIsReachable(true);
    await advanceTime(2000);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
  });
});

describe('several doors', () => {
  async function selectDoors(...names: string[]) {
    const {server} = await openDoors();
    await pressButton('Select doors');
    for (const name of names) {
      fireEvent.press(screen.getByRole('checkbox', {name: new RegExp(name)}));
    }
    return server;
  }

  async function confirmLock() {
    await pressButton('Lock');
    await pressButton('Lock');
  }

  it('sends one command for the selection', async () => {
    const server = await selectDoors('Café', 'Server room');

    await confirmLock();

    expect(listCommands(server)).toMatchObject([
      {action: 'lock', targetIds: ['d3', 'd12']},
    ]);
  });

  it('names the selected doors that a filter hides', async () => {
    await selectDoors('Café', 'Server room');
    await pressButton('Needs attention 3');

    await pressButton('Lock');

    expect(screen.getByText('Lock 2 doors?')).toBeOnTheScreen();
    expect(screen.getByText('Café, Server room')).toBeOnTheScreen();
  });

  it('selects only the filtered doors with Select all', async () => {
    await selectDoors();
    await pressButton('Needs attention 3');

    await pressButton('Select all');

    expect(screen.getByText('3 selected')).toBeOnTheScreen();
  });

  it("shows each door's result", async () => {
    const server = await selectDoors('Café', 'Roof access', 'Server room');
    await confirmLock();
    const commandId = getLastCommandId(server);

    await deliverMessages(server, buildDoorMessage({commandId}), {
      kind: 'commandRejection',
      commandId,
      targetType: 'door',
      targetId: ROOF.id,
      reason: 'offline',
    });
    await advanceTime(15_000);

    expect(getRow(/^Server room/)).toHaveTextContent(/Lock confirmed/);
    expect(getRow(/^Roof access/)).toHaveTextContent(/Equipment unreachable/);
    expect(getRow(/^Café/)).toHaveTextContent(/state unconfirmed/);
    expect(screen.getByText('1 of 3 confirmed')).toBeOnTheScreen();
  });

  it('disables the actions while nothing is selected', async () => {
    await selectDoors();

    expect(getRow('Lock')).toBeDisabled();
  });

  it('starts with a long press on a door', async () => {
    await openDoors();

    fireEvent(getRow(/^Café/), 'longPress');

    expect(screen.getByRole('checkbox', {name: /^Café/})).toBeChecked();
  });

  it("ends with Android's back button", async () => {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await selectDoors('Café');

    act(() =>
      addListener.mock.lastCall?.[1]({type: 'hardwareBackPress', timeStamp: 0}),
    );

    expect(screen.queryByRole('checkbox')).toBeNull();
  });

  it('is absent without doors.control', async () => {
    await openDoors(undefined, omitPermissions('doors.control'));

    expect(screen.queryByRole('button', {name: 'Select doors'})).toBeNull();
  });
});
