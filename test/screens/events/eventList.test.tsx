import {fireEvent, screen} from '@testing-library/react-native';
import {Profiler} from 'react';
import * as groupedListModule from '../../../src/components/common/GroupedList';
import * as eventPresentation from '../../../src/components/events/eventPresentation';
import {setAppState} from '../../support/appState';
import {
  changeServer,
  listRowTexts,
  openEvents,
  renderAppWithEvents,
  ROW_HEIGHT,
  scrollEventList,
  SOURCE_NAME,
} from '../../support/eventFixtures';
import {
  advanceTime,
  openArea,
  pressButton,
  setWindowSize,
} from '../../support/steps';

beforeEach(() => setWindowSize(390, 844));
afterEach(() => jest.restoreAllMocks());

describe('Events list', () => {
  it("groups events by the site's day, newest first", async () => {
    await openEvents({
      session: {timeZone: 'Europe/Paris'},
      seedEvents(eventLog) {
        eventLog.addEvent({time: '2027-01-10T23:30:00.000Z'});
        eventLog.addEvent({time: '2027-01-10T22:30:00.000Z'});
        eventLog.addEvent({time: '2027-01-08T12:00:00.000Z'});
      },
    });

    expect(listRowTexts(/^(.*day · .*|\d\d:\d\d:\d\d)$/)).toEqual([
      'Today · Monday',
      '00:30:00',
      'Yesterday · Sunday',
      '23:30:00',
      'Friday · 8 Jan 2027',
      '13:00:00',
    ]);
  });

  it('relabels today as yesterday at midnight', async () => {
    jest.setSystemTime(new Date('2027-01-11T23:59:30Z'));
    await openEvents({seedEvents: eventLog => eventLog.addEvent()});

    await advanceTime(60_000);

    expect(screen.getByText('Yesterday · Monday')).toBeOnTheScreen();
  });

  it('leads a denial with the cardholder, followed by its reason', async () => {
    await openEvents({
      seedEvents: eventLog =>
        eventLog.addEvent({
          type: 'AccessDenied',
          denialReason: 'cardExpired',
          cardNumber: '1001',
          cardholderName: 'Tomás Rivera',
        }),
    });

    expect(
      screen.getByRole('button', {name: /Tomás Rivera/}),
    ).toHaveTextContent(/^Tomás Rivera.*Denied, card expired · Front lobby$/);
  });

  it('shows a live event at the top', async () => {
    const {eventLog} = await openEvents({seedEvents: log => log.addEvents(2)});

    await changeServer(() => eventLog.addAlarm({message: 'Loading dock'}));

    expect(listRowTexts(SOURCE_NAME)).toEqual([
      'Loading dock · Critical',
      'Door 2',
      'Door 1',
    ]);
  });

  it('shows "No events match." when there is none', async () => {
    await openEvents();

    expect(screen.getByText('No events match.')).toBeOnTheScreen();
  });

  it('loads again after a failure', async () => {
    const {server, eventLog} = await openEvents({
      seedEvents(log, fakeServer) {
        log.addEvents(1);
        fakeServer.refuse('GET /events', 'INTERNAL_ERROR');
      },
    });
    server.respond('GET /events', eventLog.getPage);

    await pressButton('Try again');

    expect(screen.getByText('Door 1')).toBeOnTheScreen();
  });

  it('loads events beyond the cached 500 at the end of the list', async () => {
    await openEvents({seedEvents: eventLog => eventLog.addEvents(520)});

    await scrollEventList(ROW_HEIGHT);
    await scrollEventList(490 * ROW_HEIGHT);
    await scrollEventList(510 * ROW_HEIGHT);

    expect(screen.getByText('Door 1')).toBeOnTheScreen();
    expect(screen.getByText('No older events')).toBeOnTheScreen();
  });

  it('offers a retry when an older page fails', async () => {
    const {server, eventLog} = await openEvents({
      seedEvents: log => log.addEvents(501),
    });
    server.refuse('GET /events', 'INTERNAL_ERROR');
    await scrollEventList(ROW_HEIGHT);
    await scrollEventList(490 * ROW_HEIGHT);
    server.respond('GET /events', eventLog.getPage);

    await pressButton('Try again');

    expect(screen.getByText('Door 1')).toBeOnTheScreen();
  });
});

describe('Events list while the operator reads it', () => {
  async function openScrolledList() {
    const app = await openEvents({seedEvents: log => log.addEvents(30)});
    await scrollEventList(2 * ROW_HEIGHT);
    return app;
  }

  it('keeps its rows and counts the arrivals', async () => {
    const {eventLog} = await openScrolledList();
    const expectedRows = listRowTexts(SOURCE_NAME);

    await changeServer(() => eventLog.addEvents(3));

    expect(listRowTexts(SOURCE_NAME)).toEqual(expectedRows);
    expect(
      screen.getByRole('button', {name: '3 new events'}),
    ).toBeOnTheScreen();
  });

  it('keeps its rows when the arrivals exceed the live list', async () => {
    const {eventLog} = await openScrolledList();
    const expectedRows = listRowTexts(SOURCE_NAME);

    await changeServer(() =>
      eventLog.addEvents(600, {time: new Date().toISOString()}),
    );

    expect(listRowTexts(SOURCE_NAME)).toEqual(expectedRows);
    expect(screen.getByText('500+ new events')).toBeOnTheScreen();
  });

  it('shows the arrivals when their button is pressed', async () => {
    const {eventLog} = await openScrolledList();
    await changeServer(() => eventLog.addEvent({message: 'Loading dock'}));

    await pressButton('1 new event');

    expect(listRowTexts(SOURCE_NAME)[0]).toBe('Loading dock');
    expect(screen.queryByText('1 new event')).toBeNull();
  });

  it('shows the arrivals after scrolling back to the top', async () => {
    const {eventLog} = await openScrolledList();
    await changeServer(() => eventLog.addEvent({message: 'Loading dock'}));

    await scrollEventList(0);

    expect(listRowTexts(SOURCE_NAME)[0]).toBe('Loading dock');
  });

  it("still shows another operator's acknowledgement", async () => {
    const {eventLog} = await openEvents({
      seedEvents(log) {
        log.addEvents(30);
        log.addAlarm();
      },
    });
    await scrollEventList(ROW_HEIGHT);

    await changeServer(() => eventLog.acknowledgeAlarm('31', 'Night desk'));

    expect(screen.getByText(/^Acknowledged by Night desk/)).toBeOnTheScreen();
    expect(screen.queryByText(/new event/)).toBeNull();
  });

  it('moves no row under a finger', async () => {
    const {eventLog} = await openEvents({seedEvents: log => log.addAlarm()});

    fireEvent(screen.getByTestId('event-list'), 'touchStart');
    await changeServer(() => eventLog.addAlarm({message: 'Loading dock'}));

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Front lobby · Critical']);
  });

  it('shows the arrivals shortly after the finger lifts', async () => {
    const {eventLog} = await openEvents({seedEvents: log => log.addAlarm()});
    fireEvent(screen.getByTestId('event-list'), 'touchStart');
    await changeServer(() => eventLog.addAlarm({message: 'Loading dock'}));

    fireEvent(screen.getByTestId('event-list'), 'touchEnd');
    await advanceTime(2000);

    expect(listRowTexts(SOURCE_NAME)[0]).toBe('Loading dock · Critical');
  });

  it('shows arrivals after a touch that reports no end', async () => {
    const {eventLog} = await openEvents({seedEvents: log => log.addAlarm()});
    fireEvent(screen.getByTestId('event-list'), 'touchStart');
    await changeServer(() => eventLog.addAlarm({message: 'Loading dock'}));

    await advanceTime(4000);

    expect(listRowTexts(SOURCE_NAME)[0]).toBe('Loading dock · Critical');
  });
});

describe('Events list off screen', () => {
  const ANY_VISIBILITY = {includeHiddenElements: true};

  it.each([
    ['behind another tab', () => openArea('Settings')],
    ['behind an event', () => pressButton(/^Access granted/)],
    ['in the background', () => setAppState('background')],
  ])('renders no arrival %s', async (_, hideList) => {
    const {eventLog} = await openEvents({seedEvents: log => log.addEvents(1)});
    await hideList();

    await changeServer(() => eventLog.addEvents(1, {sourceId: 'd2'}));

    expect(screen.queryByText('Door 2', ANY_VISIBILITY)).toBeNull();
  });

  it('shows the arrivals on return, and the later ones live', async () => {
    const {eventLog} = await openEvents({seedEvents: log => log.addEvents(1)});
    await openArea('Settings');
    await changeServer(() => eventLog.addEvents(1));

    await openArea('Events');
    await changeServer(() => eventLog.addEvents(1));

    expect(listRowTexts(SOURCE_NAME)).toEqual(['Door 3', 'Door 2', 'Door 1']);
  });

  it("renders no arrival in the recent events of a tablet's covered Home", async () => {
    setWindowSize(1194, 834);
    const {eventLog} = await renderAppWithEvents({
      seedEvents: log => log.addEvents(1),
    });
    await openArea('Settings');

    await changeServer(() => eventLog.addEvents(1));

    expect(screen.getByText('Door 1', ANY_VISIBILITY)).toBeTruthy();
    expect(screen.queryByText('Door 2', ANY_VISIBILITY)).toBeNull();
  });

  it('stays live beside an open event on a tablet', async () => {
    setWindowSize(1194, 834);
    const {eventLog} = await openEvents({seedEvents: log => log.addEvents(1)});
    await pressButton(/^Access granted/);

    await changeServer(() => eventLog.addEvents(1, {sourceId: 'd2'}));

    expect(screen.getByText('Door 2')).toBeOnTheScreen();
  });
});

describe('Events list under load', () => {
  it('commits at most 10 times a second at 50 events a second', async () => {
    const handleCommit = jest.fn();
    const {GroupedList} = groupedListModule;
    jest.spyOn(groupedListModule, 'GroupedList').mockImplementation(props => (
      <Profiler id="list" onRender={handleCommit}>
        <GroupedList {...props} />
      </Profiler>
    ));
    const {eventLog} = await openEvents({
      seedEvents: log => log.addEvents(500),
    });
    handleCommit.mockClear();

    for (let eventIndex = 0; eventIndex < 100; eventIndex++) {
      eventLog.addEvents(1);
      await advanceTime(20);
    }

    expect(handleCommit).toHaveBeenCalled();
    expect(handleCommit.mock.calls.length).toBeLessThanOrEqual(20);
  });

  it('renders only the row of an arrival', async () => {
    const {eventLog} = await openEvents({
      seedEvents: log => log.addEvents(500),
    });
    const getSubtitle = jest.spyOn(eventPresentation, 'getEventSubtitle');
    const mountedSources = listRowTexts(SOURCE_NAME);

    await changeServer(() => eventLog.addEvents(1));

    const renderedSources = getSubtitle.mock.calls.map(
      ([, event]) => event.message,
    );
    expect(renderedSources).toContain('Door 501');
    expect(mountedSources).not.toHaveLength(0);
    expect(
      renderedSources.filter(source => mountedSources.includes(source)),
    ).toEqual([]);
  });
});
