import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Schemas} from '../../src/api/types';
import {buildPage} from '../support/builders';
import {HOLIDAY, serveEntries} from '../support/calendarFixtures';
import {buildCard} from '../support/cardBuilders';
import {isCardEditorOpen, serveCards} from '../support/cardFixtures';
import {
  buildCab,
  buildDoor,
  buildFloor,
  buildPartition,
} from '../support/equipmentBuilders';
import {
  createEquipmentServer,
  listCommands,
} from '../support/equipmentFixtures';
import {createFakeEventLog} from '../support/fakeEventLog';
import {acceptSignIn, renderSignedInApp, startApp} from '../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  getButton,
  openArea,
  pressButton,
  pressToggle,
  setWindowSize,
} from '../support/steps';
import {DOCK_CAMERA} from '../support/videoFixtures';

const CACHE_WRITE_DURATION_MS = 3000;
const MAX_SITES_REFETCH_DELAY_MS = 120_000;
const OFFICE = {id: 'office', name: 'Head office'};
const AT_WAREHOUSE = {siteId: 'warehouse', siteName: 'Warehouse'};
const FORCED_DOCK = buildDoor({
  id: 'd18',
  name: 'Loading dock',
  state: 'forced',
  ...AT_WAREHOUSE,
});

/** `entryCount` entries and one denial from 08:00, the hour before the current one. */
function buildSeries(entryCount: number): Schemas['ActivitySeries'] {
  const buildCounts = (count: number) =>
    Array.from({length: 24}, (_, index) => (index === 22 ? count : 0));
  return {
    entryCounts: buildCounts(entryCount),
    denialCounts: buildCounts(1),
    alarmCounts: buildCounts(0),
    personCount: 7,
  };
}

const ACTIVITY: Schemas['Activity'] = {
  from: '2027-01-10T10:00:00.000Z',
  total: buildSeries(84),
  sites: [{siteId: 'office', ...buildSeries(60)}],
};

async function renderHome() {
  const server = createEquipmentServer({
    doors: [buildDoor(), FORCED_DOCK],
    cabs: [{...buildCab([buildFloor()]), ...AT_WAREHOUSE}],
    partitions: [
      buildPartition(),
      buildPartition({id: 'p2', name: 'Lab'}),
      buildPartition({id: 'p3', name: 'Yard', ...AT_WAREHOUSE}),
      buildPartition({
        id: 'p4',
        name: 'Racks',
        state: 'alarm',
        ...AT_WAREHOUSE,
      }),
    ],
  });
  server.respond('GET /cameras', buildPage([DOCK_CAMERA]));
  const eventLog = createFakeEventLog(server);
  server.respond('GET /activity', ACTIVITY);
  server.respond('GET /site-counts', {
    sites: [
      {
        siteId: 'office',
        video: {
          cameraCount: 4,
          offlineCameraCount: 0,
          isRecorderOffline: false,
        },
      },
    ],
  });
  serveEntries(server, [{...HOLIDAY, siteIds: ['warehouse']}]);
  return {...(await renderSignedInApp({server})), eventLog};
}

async function selectSite(name: string) {
  await pressButton(/^Site, /);
  await pressToggle('radio', new RegExp(`^${name}`));
}

describe('the last 24 hours', () => {
  it("opens an hour's events from its bar", async () => {
    const {eventLog} = await renderHome();
    act(() => {
      eventLog.addEvent({message: 'Lab', time: '2027-01-11T08:59:59.000Z'});
      eventLog.addEvent({message: 'Roof', time: '2027-01-11T09:00:00.000Z'});
    });

    await pressButton('08:00 to 09:00 · 84 entries · 1 denied');
    await advanceTime();

    expect(screen.getByText(/Lab/)).toBeOnTheScreen();
    expect(screen.queryByText(/Roof/)).toBeNull();
  });

  it('follows the socket without a request', async () => {
    const {server} = await renderHome();

    await deliverMessages(server, {
      kind: 'activity',
      activity: {...ACTIVITY, total: buildSeries(85)},
    });

    expect(getButton('85 entries')).toBeOnTheScreen();
    expect(server.listRequests('GET /activity')).toHaveLength(1);
  });

  it('does not label the end of an old offline copy as now', async () => {
    const app = await renderHome();
    await deliverMessages(app.server, {
      kind: 'activity',
      activity: {...ACTIVITY, from: '2027-01-10T09:00:00.000Z'},
    });
    await advanceTime(CACHE_WRITE_DURATION_MS);
    screen.unmount();
    app.server.setIsReachable(false);

    await startApp(app);

    expect(getButton('84 entries')).toBeOnTheScreen();
    expect(screen.queryByText('Now', {includeHiddenElements: true})).toBeNull();
  });
});

describe('the selected site', () => {
  it('narrows the tiles, the chart, the doors and the calendar', async () => {
    await renderHome();

    await selectSite('Head office');

    expect(screen.getByText('4 cameras')).toBeOnTheScreen();
    expect(getButton('60 entries')).toBeOnTheScreen();
    expect(screen.queryByText('Loading dock')).toBeNull();
    expect(screen.queryByText(HOLIDAY.name)).toBeNull();
  });

  it('leaves the count of levels whole, as their list is', async () => {
    const {server} = await renderHome();
    await deliverMessages(server, {
      kind: 'dashboardCounts',
      counts: {levels: {totalCount: 12}},
    });

    await selectSite('Head office');

    expect(screen.getByText('12 levels')).toBeOnTheScreen();
  });

  it.each([
    ['Elevators', 'North elevator'],
    ['Video', DOCK_CAMERA.name],
    ['Intrusion', 'Yard'],
  ] as const)(
    'narrows %s until its chip selects all sites',
    async (areaName, itemName) => {
      await renderHome();
      await selectSite('Head office');
      await openArea(areaName);
      expect(screen.queryByText(itemName)).toBeNull();

      await selectSite('All sites');

      expect(screen.getByText(itemName)).toBeOnTheScreen();
    },
  );

  it('limits Arm all to its partitions', async () => {
    const {server} = await renderHome();
    await selectSite('Head office');
    await openArea('Intrusion');

    await pressButton('Arm all');
    await pressButton('Arm');

    expect(listCommands(server)[0]?.targetIds).toHaveLength(2);
  });

  it("lists another site's partition in alarm", async () => {
    await renderHome();
    await selectSite('Head office');

    await openArea('Intrusion');

    expect(screen.getByText('Racks')).toBeOnTheScreen();
  });

  it('hides no alarm of another site', async () => {
    const {eventLog} = await renderHome();
    await selectSite('Head office');

    act(() => {
      eventLog.addAlarm({siteId: 'warehouse'});
    });
    await advanceTime();

    expect(getButton(/1 unacknowledged alarm/)).toBeOnTheScreen();
    expect(
      screen.getByRole('tab', {name: 'Events · 1 unacknowledged alarm'}),
    ).toBeOnTheScreen();
  });

  it("leads to another site's door that needs attention", async () => {
    await renderHome();
    await selectSite('Head office');

    await pressButton(/^1 door needs attention elsewhere/);

    expect(screen.getByText('Loading dock')).toBeOnTheScreen();
  });

  it('survives a restart without a connection', async () => {
    const app = await renderHome();
    await selectSite('Head office');
    await advanceTime(CACHE_WRITE_DURATION_MS);
    screen.unmount();
    app.server.setIsReachable(false);

    await startApp(app);

    expect(screen.getByText('4 cameras')).toBeOnTheScreen();
  });

  it('returns to all sites when the site leaves the site file', async () => {
    const {server} = await renderHome();
    await selectSite('Warehouse');
    server.respond('GET /sites', buildPage([OFFICE, {id: 'lab', name: 'Lab'}]));

    await advanceTime(MAX_SITES_REFETCH_DELAY_MS);

    expect(getButton(/^Site, All sites/)).toBeOnTheScreen();
  });

  it('ends when the right to the site is withdrawn', async () => {
    const {server} = await renderHome();
    await selectSite('Warehouse');
    acceptSignIn(server, {siteIds: ['office']});
    server.respond('GET /sites', buildPage([OFFICE]));

    await deliverMessages(server, {kind: 'session'});

    expect(screen.queryByRole('button', {name: /^Site, /})).toBeNull();
    expect(getButton('84 entries')).toBeOnTheScreen();
  });
});

describe('the emergency actions', () => {
  it.each([
    ['Lockdown', 'Lock down Head office'],
    ['Roll call', 'Start at Head office'],
  ])(
    'keep the %s sheet open across a change of layout',
    async (label, confirmationLabel) => {
      setWindowSize(390, 844);
      await renderHome();
      await pressButton(label);

      act(() => setWindowSize(1194, 834));
      await advanceTime();

      expect(getButton(confirmationLabel)).toBeOnTheScreen();
    },
  );
});

describe('Home of a card administrator', () => {
  beforeEach(() => setWindowSize(390, 844));

  async function renderCardHome() {
    const server = createEquipmentServer();
    serveCards(server, [
      buildCard({
        firstName: 'Zoe',
        lastName: 'Thornton',
        expiresOn: '2027-01-20',
      }),
    ]);
    return renderSignedInApp({
      server,
      session: {permissions: ['cards.view', 'cards.edit', 'levels.view']},
    });
  }

  it('lists the cards that expire soon', async () => {
    await renderCardHome();

    expect(getButton(/Zoe Thornton/)).toHaveTextContent(/Expires 20 Jan/);
  });

  it('lists a card to which a colleague gives an earlier expiry', async () => {
    const {server} = await renderCardHome();
    const card = buildCard({
      id: 'other-card',
      lastName: 'Young',
      expiresOn: '2027-01-15',
    });
    serveCards(server, [card]);

    await deliverMessages(server, {
      kind: 'card',
      id: card.id,
      change: 'updated',
      card,
    });
    await advanceTime(1000);

    expect(getButton(/Young/)).toHaveTextContent(/Expires 15 Jan/);
  });

  it('does not request the expiring cards after an edit of another card', async () => {
    const {server} = await renderCardHome();
    const requestCount = server.listRequests('GET /expiring-cards').length;
    const card = buildCard({id: 'other-card', expiresOn: null});

    await deliverMessages(server, {
      kind: 'card',
      id: card.id,
      change: 'updated',
      card,
    });
    await advanceTime(1000);

    expect(server.listRequests('GET /expiring-cards')).toHaveLength(
      requestCount,
    );
  });

  it('has no site selector, because a site narrows none of its tasks', async () => {
    await renderCardHome();

    expect(screen.queryByRole('button', {name: /^Site, /})).toBeNull();
  });

  it('lists the cards without a photo on a tablet', async () => {
    setWindowSize(1194, 834);
    await renderCardHome();

    expect(
      screen.getByRole('heading', {name: 'Without a photo'}),
    ).toBeOnTheScreen();
  });

  it('starts a new card', async () => {
    await renderCardHome();

    await pressButton('Add card');

    expect(isCardEditorOpen()).toBe(true);
  });

  it('opens a list to review', async () => {
    const {server} = await renderCardHome();

    await pressButton(/^Unused for 90 days/);

    expect(server.listRequests('GET /cards').at(-1)?.params).toMatchObject({
      unusedForDays: 90,
    });
  });
});

describe('the rail', () => {
  beforeEach(() => setWindowSize(1194, 834));
  afterEach(() => act(() => setWindowSize(390, 844)));

  it('moves the entries that do not fit its height under More', async () => {
    await renderSignedInApp();

    fireEvent(screen.getByRole('tab', {name: 'Home'}), 'layout', {
      nativeEvent: {layout: {height: 260}},
    });
    await openArea('Cards');

    expect(screen.getAllByRole('tab')).toHaveLength(5);
    expect(screen.getByRole('tab', {name: 'More'})).toBeSelected();
  });
});
