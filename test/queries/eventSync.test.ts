import {screen} from '@testing-library/react-native';
import type {EventList} from '../../src/domain/eventList';
import {
  changeServer,
  changeServerWhileOffline,
  delayResponses,
  listRowTexts,
  openEvents,
  renderAppWithEvents,
  ROW_HEIGHT,
  scrollEventList,
} from '../support/eventFixtures';
import {startApp, type TestApp} from '../support/renderApp';
import {advanceTime, openArea, pressButton} from '../support/steps';

const CHANGES_ROUTE = 'GET /events/changes';
const SOURCE_NAME = /^(Door \d+|Loading dock)$/;

/** Waits for the throttled write, and returns each event list of the offline cache. */
async function readStoredLists({services}: TestApp): Promise<EventList[]> {
  await advanceTime(5000);
  const {queries} = JSON.parse(
    services.cacheStorage.items.get('queryCache') ?? '',
  ).clientState as {queries: {queryKey: unknown[]; state: {data: EventList}}[]};
  return queries
    .filter(query => query.queryKey[0] === 'eventLists')
    .map(query => query.state.data);
}

function listRequestedSequences({server}: TestApp) {
  return server
    .listRequests(CHANGES_ROUTE)
    .map(request => request.params.afterSequence);
}

describe('event catch-up', () => {
  it('delivers a backdated event and an acknowledgement', async () => {
    const {server, eventLog} = await openEvents({
      seedEvents: log => log.addAlarm(),
    });

    await changeServerWhileOffline(server, () => {
      eventLog.addEvent({
        message: 'Loading dock',
        time: '2027-01-10T03:00:00.000Z',
      });
      eventLog.acknowledgeAlarm('1', 'Night desk');
    });

    expect(
      listRowTexts(/^(Acknowledged by.*|Yesterday.*|Loading dock)$/),
    ).toEqual([
      'Acknowledged by Night desk · 09:41',
      'Yesterday · Sunday',
      'Loading dock',
    ]);
  });

  it('starts after the last live message', async () => {
    const app = await openEvents({seedEvents: log => log.addEvents(2)});
    await changeServer(() => app.eventLog.addEvents(3));

    await changeServerWhileOffline(app.server, () => {});

    expect(listRequestedSequences(app).at(-1)).toBe(5);
  });

  it('pages through 500 changes', async () => {
    const app = await openEvents({seedEvents: log => log.addEvents(1)});

    await changeServerWhileOffline(app.server, () =>
      app.eventLog.addEvents(500),
    );

    const [storedList] = await readStoredLists(app);
    expect(new Set(listRequestedSequences(app))).toEqual(
      new Set([1, 201, 401]),
    );
    expect(storedList?.events).toHaveLength(500);
  });

  it('reloads the first page after more than 500 changes', async () => {
    const app = await openEvents({seedEvents: log => log.addEvents(1)});

    await changeServerWhileOffline(app.server, () =>
      app.eventLog.addEvents(900),
    );

    expect(new Set(listRequestedSequences(app))).toEqual(
      new Set([1, 201, 401]),
    );
    expect(listRowTexts(SOURCE_NAME)[0]).toBe('Door 901');
  });

  it('reloads the first page after a database restore', async () => {
    const {server, eventLog} = await openEvents({
      seedEvents: log => log.addEvents(3),
    });

    await changeServerWhileOffline(server, () => {
      eventLog.restoreDatabase();
      eventLog.addEvent({message: 'Loading dock'});
    });

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Loading dock']);
  });

  async function receiveEventDuringCatchUp() {
    const {server, eventLog} = await openEvents({
      seedEvents: log => log.addEvents(1),
    });
    const sendResponses = delayResponses(
      server,
      CHANGES_ROUTE,
      eventLog.getChanges,
    );
    await changeServerWhileOffline(server, () => eventLog.addEvents(1));
    await changeServer(() => eventLog.addEvents(1));
    return sendResponses;
  }

  it('does not delay live messages', async () => {
    await receiveEventDuringCatchUp();

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 3', 'Door 1']);
  });

  it('keeps live messages after its slow response', async () => {
    const sendResponses = await receiveEventDuringCatchUp();

    await sendResponses();

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 3', 'Door 2', 'Door 1']);
  });

  it('does not advance its cursor from live messages before it ends', async () => {
    const {server, eventLog} = await openEvents({
      seedEvents: log => log.addEvents(1),
    });
    delayResponses(server, CHANGES_ROUTE, eventLog.getChanges);
    await changeServerWhileOffline(server, () => eventLog.addEvents(1));
    await changeServer(() => eventLog.addEvents(1));
    server.respond(CHANGES_ROUTE, eventLog.getChanges);

    await changeServerWhileOffline(server, () => {});

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 3', 'Door 2', 'Door 1']);
  });

  it('is repeated after a failure while the socket stays connected', async () => {
    const {server, eventLog} = await openEvents({
      seedEvents: log => log.addEvents(1),
    });
    server.refuse(CHANGES_ROUTE, 'INTERNAL_ERROR');
    await changeServerWhileOffline(server, () => eventLog.addEvents(1));
    server.respond(CHANGES_ROUTE, eventLog.getChanges);

    await advanceTime(5000);

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 2', 'Door 1']);
  });

  it('keeps the rows of a scrolled list', async () => {
    const {server, eventLog} = await openEvents({
      seedEvents: log => log.addEvents(30),
    });
    await scrollEventList(2 * ROW_HEIGHT);
    const expectedRows = listRowTexts(SOURCE_NAME);

    await changeServerWhileOffline(server, () => eventLog.addEvents(2));

    expect(listRowTexts(SOURCE_NAME)).toEqual(expectedRows);
    expect(screen.getByText('2 new events')).toBeOnTheScreen();
  });
});

describe('first page of events', () => {
  it('keeps the live messages that precede its slow response', async () => {
    let sendResponses = async () => {};
    const {eventLog} = await openEvents({
      seedEvents(log, server) {
        log.addAlarm();
        sendResponses = delayResponses(server, 'GET /events', log.getPage);
      },
    });

    await changeServer(() => {
      eventLog.acknowledgeAlarm('1', 'Night desk');
      eventLog.addEvent({message: 'Loading dock'});
    });
    await sendResponses();

    expect(screen.getByText('Loading dock')).toBeOnTheScreen();
    expect(screen.getByText(/^Acknowledged by Night desk/)).toBeOnTheScreen();
  });
});

describe('offline events', () => {
  it('stores the last 500, although the list was never opened', async () => {
    const app = await renderAppWithEvents({
      seedEvents: eventLog => eventLog.addEvents(600),
    });

    const [storedList] = await readStoredLists(app);

    expect(storedList?.events).toHaveLength(500);
    expect(storedList?.events.at(-1)?.message).toBe('Door 101');
  });

  it('pages past more events of one instant than a page holds', async () => {
    const app = await renderAppWithEvents({
      seedEvents: log => log.addEvents(350, {time: new Date().toISOString()}),
    });

    const [storedList] = await readStoredLists(app);

    expect(new Set(storedList?.events.map(event => event.id)).size).toBe(350);
  });

  it('stores one list of 500, whatever arrived and was filtered', async () => {
    const app = await openEvents();
    await pressButton('Type');
    await pressButton('All alarms');

    await changeServer(() => app.eventLog.addEvents(2000, {priority: 2}));

    const storedLists = await readStoredLists(app);
    expect(storedLists.map(list => list.events.length)).toEqual([500]);
  });

  async function restartWithoutServer() {
    const app = await renderAppWithEvents({
      seedEvents(eventLog) {
        eventLog.addEvents(1);
        eventLog.addAlarm();
      },
    });
    await advanceTime(5000);
    screen.unmount();
    app.server.setIsReachable(false);
    await startApp(app);
    await openArea('Events');
  }

  it('shows them after a restart without a server', async () => {
    await restartWithoutServer();

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 1']);
    expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  });

  it('filters them without a server', async () => {
    await restartWithoutServer();

    await pressButton('Alarms 1');

    expect(listRowTexts(SOURCE_NAME)).toEqual([]);
    expect(screen.getByText('Door forced open')).toBeOnTheScreen();
  });

  it('catches up from the stored cursor after a restart', async () => {
    const app = await renderAppWithEvents({
      seedEvents: log => log.addEvents(2),
    });
    await advanceTime(5000);
    screen.unmount();
    app.eventLog.addEvents(1);

    await startApp(app);
    await openArea('Events');

    expect(listRequestedSequences(app).at(-1)).toBe(2);
    expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 3', 'Door 2', 'Door 1']);
  });
});
