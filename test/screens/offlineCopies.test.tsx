import {act, screen} from '@testing-library/react-native';
import {colors} from '../../src/theme';
import {skipTime} from '../support/appState';
import {buildCard} from '../support/cardBuilders';
import {openCard, openCardList, serveCards} from '../support/cardFixtures';
import {openDoors} from '../support/doorFixtures';
import {
  buildCab,
  buildFloor,
  buildPartition,
} from '../support/equipmentBuilders';
import {createEquipmentServer} from '../support/equipmentFixtures';
import {createFakeServer, type FakeServer} from '../support/fakeServer';
import {buildEntry, buildLevel} from '../support/levelBuilders';
import {
  deliverLevelChange,
  openLevel,
  openLevelList,
  renderAppWithLevels,
  serveLevels,
} from '../support/levelFixtures';
import {renderSignedInApp, startApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  disconnectServer,
  fillField,
  openArea,
  pressButton,
} from '../support/steps';

const MINUTE_MS = 60_000;
const CACHE_WRITE_DELAY_MS = 5000;
const MAX_OFFLINE_REFETCH_DELAY_MS = 2 * MINUTE_MS;
const CAFETERIA_LEVEL = buildLevel({revision: 2, entries: [buildEntry('d3')]});

async function searchCards(text: string) {
  fillField('Search name or card number', text);
  await advanceTime(500);
  await advanceTime();
}

async function reconnectServer(server: FakeServer) {
  server.setIsReachable(true);
  await advanceTime(2000);
}

describe('a card that changed after it was last shown', () => {
  async function loseCardAndDisconnect(server: FakeServer) {
    serveCards(server, [
      buildCard({state: 'lost', displayState: 'lost', revision: 2}),
    ]);
    await deliverMessages(server, {
      kind: 'card',
      id: 'card-1',
      change: 'updated',
    });
    await advanceTime(MAX_OFFLINE_REFETCH_DELAY_MS);
    await disconnectServer(server);
  }

  it('has its new state in a repeated search offline', async () => {
    const {server} = await openCardList([buildCard()]);
    await searchCards('mei');
    await searchCards('');
    await loseCardAndDisconnect(server);

    await searchCards('mei');

    expect(screen.getByRole('button', {name: /Mei Lin/})).toHaveTextContent(
      /Lost/,
    );
  });

  it('has its new state offline when only the visible list has been refetched', async () => {
    const {server} = await openCardList([buildCard()]);
    await disconnectServer(server);
    serveCards(server, [
      buildCard({state: 'lost', displayState: 'lost', revision: 2}),
    ]);
    await reconnectServer(server);
    await disconnectServer(server);

    await searchCards('mei');

    expect(screen.getByRole('button', {name: /Mei Lin/})).toHaveTextContent(
      /Lost/,
    );
  });

  it('has its new state offline when only the open card has been refetched', async () => {
    const {server} = await openCard();
    await disconnectServer(server);
    serveCards(server, [
      buildCard({state: 'lost', displayState: 'lost', revision: 2}),
    ]);
    server.refuse('GET /cards', 'INTERNAL_ERROR');
    await reconnectServer(server);
    await disconnectServer(server);
    await pressButton('Back');
    await pressButton('Back');

    await searchCards('mei');

    expect(screen.getByRole('button', {name: /Mei Lin/})).toHaveTextContent(
      /Lost/,
    );
  });

  it('has its new state when it is opened again offline', async () => {
    const {server} = await openCardList([buildCard()]);
    await pressButton(/Mei Lin/);
    await pressButton('Back');
    await loseCardAndDisconnect(server);

    await pressButton(/Mei Lin/);

    expect(screen.getByRole('button', {name: 'Replace'})).toBeDisabled();
  });
});

describe('a stored state', () => {
  it.each([
    ['Doors', 'Locked'],
    ['Elevators', 'Secured'],
    ['Intrusion', 'Armed'],
  ] as const)(
    'turns gray in %s without a connection',
    async (areaName, stateLabel) => {
      const server = createEquipmentServer({
        cabs: [buildCab([buildFloor()])],
        partitions: [buildPartition({state: 'armed'})],
      });
      await renderSignedInApp({server});
      await openArea(areaName);
      expect(screen.getByText(stateLabel)).toHaveStyle({
        color: colors.statusSecure,
      });

      await disconnectServer(server);

      expect(screen.getByText(stateLabel)).toHaveStyle({
        color: colors.foregroundSecondary,
      });
    },
  );
});

describe('a level offline', () => {
  it('has its entries although it was never opened, also after a restart', async () => {
    const app = await renderAppWithLevels();
    await advanceTime(CACHE_WRITE_DELAY_MS);
    screen.unmount();
    app.server.setIsReachable(false);
    await startApp(app);
    await openArea('Levels');

    await pressButton(/^Engineering/);

    expect(screen.getByText('Server room')).toBeOnTheScreen();
  });

  it('lacks a door that was removed after the level was last opened', async () => {
    const {server} = await openLevel();
    await pressButton('Back');
    await deliverLevelChange(server, CAFETERIA_LEVEL);
    await disconnectServer(server);

    await pressButton(/^Engineering/);

    expect(screen.getByText('Cafeteria')).toBeOnTheScreen();
    expect(screen.queryByText('Server room')).not.toBeOnTheScreen();
  });

  it('is requested again after a reconnection only if it changed', async () => {
    const otherLevel = buildLevel({id: 'level-2', name: 'Cleaning'});
    const {server} = await openLevelList({levels: [buildLevel(), otherLevel]});
    const countRequests = () =>
      ['level-1', 'level-2'].map(
        id => server.listRequests(`GET /access-levels/${id}`).length,
      );
    await disconnectServer(server);
    serveLevels(server, [CAFETERIA_LEVEL, otherLevel]);

    await reconnectServer(server);

    expect(countRequests()).toEqual([2, 1]);
  });
});

describe('the time of the last update', () => {
  async function openDoorsAndReconnectLater(
    arrangeServer: (server: FakeServer) => void,
  ) {
    const {server} = await openDoors();
    await disconnectServer(server);
    skipTime(5 * MINUTE_MS);
    arrangeServer(server);
    await reconnectServer(server);
    await deliverMessages(server);
    await disconnectServer(server);
  }

  it('advances once a reconnection has refreshed the data', async () => {
    await openDoorsAndReconnectLater(() => {});

    expect(screen.getByText('Offline — last updated 09:46')).toBeOnTheScreen();
  });

  it('is that of the first response when the socket has never opened', async () => {
    const server = createFakeServer();
    const openSocket = jest
      .spyOn(server.transport, 'openSocket')
      .mockReturnValue(() => {});
    await renderSignedInApp({server});
    const [, , socketHandlers] = openSocket.mock.lastCall!;

    act(() => socketHandlers.onClose(false));
    await advanceTime();

    expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  });

  it('stays when a reconnection fails to refresh the data', async () => {
    await openDoorsAndReconnectLater(server =>
      server.refuse('GET /doors', 'INTERNAL_ERROR'),
    );

    expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  });

  it('stays until the offline cards have been refetched', async () => {
    const {server} = await openCardList([buildCard()]);
    await disconnectServer(server);
    skipTime(5 * MINUTE_MS);
    await reconnectServer(server);

    await disconnectServer(server);

    expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  });

  it('stays when the refetch after a message fails', async () => {
    const {server} = await openLevelList();
    server.refuse('GET /access-levels', 'INTERNAL_ERROR');
    await deliverMessages(server, {
      kind: 'accessLevel',
      id: 'level-1',
      change: 'updated',
    });
    await advanceTime(1000);
    skipTime(5 * MINUTE_MS);
    await deliverMessages(server);

    await disconnectServer(server);

    expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  });
});
