import {act, screen} from '@testing-library/react-native';
import {startNewCard} from '../support/cardFixtures';
import {createEquipmentServer} from '../support/equipmentFixtures';
import {createFakeServer} from '../support/fakeServer';
import {acceptSignIn, renderSignedInApp, startApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  fillField,
  openArea,
  pressButton,
  setWindowSize,
  signOut,
  submitSignIn,
} from '../support/steps';

const CACHE_WRITE_DURATION_MS = 3000;

function createServerWithActiveCards(activeCount: number) {
  const server = createFakeServer();
  server.respond('GET /dashboard-counts', {cards: {activeCount}});
  return server;
}

async function renderCachedHome() {
  const app = await renderSignedInApp({
    server: createServerWithActiveCards(1284),
  });
  await advanceTime(CACHE_WRITE_DURATION_MS);
  return app;
}

function queryTile(title: string) {
  return screen.queryByRole('button', {name: new RegExp(`^${title}`)});
}

afterEach(() => jest.restoreAllMocks());

describe('Home tiles', () => {
  it('shows a live count', async () => {
    const {server} = await renderCachedHome();

    await deliverMessages(server, {
      kind: 'dashboardCounts',
      counts: {cards: {activeCount: 1285, expiringCount: 0}},
    });

    expect(screen.getByText('1,285 active')).toBeOnTheScreen();
  });

  it.each([
    [
      'Doors · 20 of 24 locked · 1 forced · 2 offline · 3 overridden',
      {
        doors: {
          totalCount: 24,
          lockedCount: 20,
          forcedCount: 1,
          heldOpenCount: 0,
          offlineCount: 2,
          overriddenCount: 3,
        },
      },
    ],
    [
      'Elevators · 1 floor free · 3 floors offline · 1 overridden',
      {
        elevators: {
          cabCount: 1,
          freeFloorCount: 1,
          offlineFloorCount: 3,
          overriddenFloorCount: 1,
        },
      },
    ],
    [
      'Intrusion · 1 of 4 armed · 1 in alarm · 2 in trouble',
      {
        intrusion: {
          totalCount: 4,
          armedCount: 1,
          alarmCount: 1,
          troubleCount: 2,
        },
      },
    ],
    [
      'Reports · None running · 1 failed today',
      {reports: {unfinishedCount: 0, failedTodayCount: 1}},
    ],
  ])('names what is abnormal: %s', async (expectedName, counts) => {
    const server = createFakeServer();
    server.respond('GET /dashboard-counts', counts);

    await renderSignedInApp({server});

    expect(screen.getByRole('button', {name: expectedName})).toBeOnTheScreen();
  });

  it('shows counts that were cached without the counts of abnormal states', async () => {
    const server = createFakeServer();
    server.respond('GET /dashboard-counts', {
      doors: {totalCount: 24, lockedCount: 20, attentionCount: 1},
    });

    await renderSignedInApp({server});

    expect(queryTile('Doors')).toHaveAccessibleName('Doors · 20 of 24 locked');
  });

  it('opens the list instead of the detail that was last open', async () => {
    await renderSignedInApp({server: createEquipmentServer()});
    await openArea('Doors');
    await pressButton(/^Server room/);
    await openArea('Home');

    await pressButton(/^Doors/);

    expect(screen.getByLabelText('Search doors')).toBeOnTheScreen();
  });

  it('dispatches no unhandled action for an area that is back at its list', async () => {
    await renderSignedInApp({server: createEquipmentServer()});
    await openArea('Doors');
    await pressButton(/^Server room/);
    await pressButton('Back');
    await openArea('Home');
    const logError = jest.spyOn(console, 'error');

    await pressButton(/^Doors/);

    expect(logError).not.toHaveBeenCalled();
  });

  it('opens Doors without an earlier search', async () => {
    await renderSignedInApp({server: createEquipmentServer()});
    await openArea('Doors');
    fillField('Search doors', 'Lobby');
    await openArea('Home');

    await pressButton(/^Doors/);

    expect(screen.getByText('Server room')).toBeOnTheScreen();
  });

  it('offers a retry when the counts fail to load', async () => {
    const server = createFakeServer();
    server.refuse('GET /dashboard-counts', 'NOT_FOUND');
    await renderSignedInApp({server, session: {permissions: ['levels.view']}});
    server.respond('GET /dashboard-counts', {levels: {totalCount: 12}});

    await pressButton('Try again');

    expect(screen.getByText('12 levels')).toBeOnTheScreen();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('shows only the permitted tasks', async () => {
    await renderSignedInApp({session: {permissions: ['cards.view']}});

    expect(queryTile('Cards')).toBeOnTheScreen();
    expect(queryTile('Doors')).toBeNull();
  });

  it('hides the task of a module that the server lacks', async () => {
    await renderSignedInApp({session: {modules: ['intrusion']}});

    expect(queryTile('Intrusion')).toBeOnTheScreen();
    expect(queryTile('Video')).toBeNull();
  });

  it('applies a permission change to the open session', async () => {
    const {server} = await renderSignedInApp();
    acceptSignIn(server, {permissions: []});

    await deliverMessages(server, {kind: 'session'});

    expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
  });
});

describe('Home tiles in the wide layout', () => {
  beforeEach(() => setWindowSize(1194, 834));
  afterEach(() => act(() => setWindowSize(390, 844)));

  it('ask before they close an editor with unsaved changes', async () => {
    await startNewCard();
    await openArea('Home');

    await pressButton(/^Cards/);

    expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
  });
});

describe('offline cache', () => {
  it('shows Home at start before any response arrives', async () => {
    const app = await renderCachedHome();
    screen.unmount();
    app.server.respond('GET /dashboard-counts', () => new Promise(() => {}));

    await startApp(app);

    expect(screen.getByText('1,284 active')).toBeOnTheScreen();
  });

  it('survives a failed refetch and a restart', async () => {
    const app = await renderCachedHome();
    act(() => app.server.setIsReachable(false));
    await advanceTime(60_000);
    screen.unmount();

    await startApp(app);

    expect(screen.getByText('1,284 active')).toBeOnTheScreen();
  });

  it('states the time of the last contact after a restart', async () => {
    const app = await renderCachedHome();
    screen.unmount();
    app.server.setIsReachable(false);
    jest.setSystemTime(new Date('2027-01-11T09:50:00Z'));

    await startApp(app);

    expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  });

  it('adds the date when the last contact was not today', async () => {
    jest.setSystemTime(new Date('2027-01-11T23:58:00Z'));
    const {server} = await renderCachedHome();
    jest.setSystemTime(new Date('2027-01-12T00:02:00Z'));

    act(() => server.setIsReachable(false));

    expect(
      screen.getByText('Offline — last updated 11 Jan 2027, 23:58'),
    ).toBeOnTheScreen();
  });

  it('is erased at sign-out', async () => {
    const {services} = await renderCachedHome();

    await signOut();
    await advanceTime(CACHE_WRITE_DURATION_MS);

    expect(services.cacheStorage.items.size).toBe(0);
  });

  it("never shows one operator's data to the next", async () => {
    const {server} = await renderCachedHome();
    await signOut();
    acceptSignIn(server, {operatorId: 'operator-2'});
    server.respond('GET /dashboard-counts', () => new Promise(() => {}));

    await submitSignIn();

    expect(queryTile('Cards')).toHaveAccessibleName('Cards');
  });
});
