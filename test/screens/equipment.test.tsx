import {screen} from '@testing-library/react-native';
import type {EquipmentItem} from '../../src/api/equipmentStatus';
import {buildPage, omitPermissions} from '../support/builders';
import {createEquipmentServer} from '../support/equipmentFixtures';
import {renderSignedInApp} from '../support/renderApp';
import {
  advanceTime,
  disconnectServer,
  getButton,
  openArea,
  pressButton,
  setWindowSize,
} from '../support/steps';

const ONLINE_CONTROLLER = {
  id: 'c6',
  type: 'controller',
  name: 'Dock panel',
  state: 'online',
  since: '2020-01-06T09:00:00Z',
  cause: null,
  siteIds: ['warehouse'],
  servedItems: [
    {id: 'd18', type: 'door', name: 'Loading dock', siteId: 'warehouse'},
  ],
  controller: {
    pendingChangeCount: 0,
    isReloadingCards: false,
    failedCardCount: 0,
    failures: [],
    storedCardCount: 1240,
    clockDriftSeconds: -3,
  },
} satisfies EquipmentItem;

const OFFLINE_CONTROLLER: EquipmentItem = {
  ...ONLINE_CONTROLLER,
  state: 'offline',
  controller: {
    ...ONLINE_CONTROLLER.controller,
    pendingChangeCount: 2,
    storedCardCount: null,
    clockDriftSeconds: null,
  },
};

async function openEquipment(item: EquipmentItem) {
  const server = createEquipmentServer();
  server.respond('GET /equipment', buildPage([item]));
  await renderSignedInApp({server});
  await openArea('Equipment');
  return server;
}

describe('Equipment', () => {
  it("shows a controller's doors, cards and clock", async () => {
    await openEquipment(ONLINE_CONTROLLER);

    expect(getButton(/^Dock panel/)).toHaveTextContent(
      /Loading dock.+Since.+1,240 cards · 3 s behind.*Online/,
    );
  });

  it('moves a controller that goes offline to the top section', async () => {
    const server = await openEquipment(ONLINE_CONTROLLER);
    server.respond('GET /equipment', buildPage([OFFLINE_CONTROLLER]));

    await advanceTime(2500);

    expect(screen.getByText('Needs attention · 1')).toBeOnTheScreen();
    expect(getButton(/^Dock panel/)).toHaveTextContent(
      /2 card changes pending.*Offline/,
    );
  });

  it("shows an offline controller's memory and clock as unknown", async () => {
    await openEquipment(OFFLINE_CONTROLLER);

    await pressButton(/^Dock panel/);

    expect(screen.getAllByText('Unknown')).toHaveLength(2);
  });

  it("does not show the server's connection beside a controller on a tablet", async () => {
    setWindowSize(1194, 834);
    await openEquipment(OFFLINE_CONTROLLER);

    await pressButton(/^Dock panel/);

    expect(screen.queryByText('Connected')).toBeNull();
  });

  it('marks the state as last known without a connection', async () => {
    const server = await openEquipment(ONLINE_CONTROLLER);
    await pressButton(/^Dock panel/);

    await disconnectServer(server);

    expect(screen.getByText('Controller · Last known state')).toBeOnTheScreen();
  });
});

describe('Home', () => {
  it('names a stopped recorder in place of the camera count', async () => {
    const server = createEquipmentServer();
    server.respond('GET /dashboard-counts', {
      video: {cameraCount: 6, offlineCameraCount: 0, isRecorderOffline: true},
      equipment: {
        totalCount: 19,
        offlineCount: 1,
        faultCount: 0,
        unknownCount: 6,
      },
    });

    await renderSignedInApp({server});

    expect(getButton(/^Video/)).toHaveTextContent('VideoRecorder offline');
    expect(getButton(/^Equipment/)).toHaveTextContent(/1 of 19 offline/);
  });

  it('has no Equipment row without equipment.view', async () => {
    await renderSignedInApp({session: omitPermissions('equipment.view')});

    expect(screen.queryByRole('button', {name: /^Equipment/})).toBeNull();
  });
});
