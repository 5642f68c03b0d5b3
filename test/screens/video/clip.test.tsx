import {fireEvent, screen} from '@testing-library/react-native';
import type {Schemas} from '../../../src/api/types';
import {ALL_PERMISSIONS, buildPage} from '../../support/builders';
import {buildDoor} from '../../support/equipmentBuilders';
import {buildAlarm} from '../../support/eventBuilders';
import {renderSignedInApp} from '../../support/renderApp';
import {advanceTime, openArea, pressButton} from '../../support/steps';
import {
  acceptPlayback,
  createVideoServer,
  getPlayerUrl,
  PLAYBACK_LIFETIME_MS,
  PLAYBACK_ROUTE,
  reportFromPage,
} from '../../support/videoFixtures';

function createServerWithAlarm() {
  const alarm = buildAlarm({
    id: '7',
    time: '2027-01-11T09:39:12Z',
    sourceId: 'd18',
    message: 'Loading dock',
    cameraId: 'dock-camera',
  });
  const server = createVideoServer();
  server.respond('GET /events', {...buildPage([alarm]), changeSequence: 7});
  server.respond('GET /events/7', alarm);
  server.respond('GET /doors', buildPage([buildDoor({id: 'd18'})]));
  server.respond('GET /events/changes', buildPage([]));
  return server;
}

async function openClip(server = createServerWithAlarm()) {
  const {services} = await renderSignedInApp({server});
  await openArea('Events');
  await pressButton('View video');
  const listCommands = () =>
    services.VideoWebView.postedMessages.map(message => JSON.parse(message));
  return {server, listCommands};
}

function getTimeline() {
  return screen.getByRole('adjustable', {
    name: 'Clip position, event at 09:39:12',
  });
}

describe('clip', () => {
  it("requests the event's clip once", async () => {
    const {server} = await openClip();
    reportFromPage('ended', 30);

    await advanceTime(PLAYBACK_LIFETIME_MS);

    expect(server.listRequests(PLAYBACK_ROUTE)).toMatchObject([
      {body: {eventId: '7'}},
    ]);
  });

  it('spans 10 s before to 20 s after the event', async () => {
    await openClip();

    expect(
      screen.getByText('09:39:02', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
    expect(
      screen.getByText('09:39:32', {includeHiddenElements: true}),
    ).toBeOnTheScreen();
  });

  it('shows the time of day of the current frame', async () => {
    await openClip();

    reportFromPage('playing', 4.5);

    expect(screen.getByText('09:39:06')).toBeOnTheScreen();
    expect(getTimeline()).toHaveAccessibilityValue({text: '09:39:06'});
  });

  it.each([
    ['playing', 'Pause', 'pause'],
    ['paused', 'Play', 'play'],
    ['ended', 'Replay', 'play'],
  ] as const)('while %s, "%s" sends %s', async (status, buttonName, action) => {
    const {listCommands} = await openClip();
    reportFromPage(status);

    await pressButton(buttonName);

    expect(listCommands()).toEqual([{action}]);
  });

  it('seeks along a drag, up to the end of the clip', async () => {
    const {listCommands} = await openClip();
    reportFromPage('playing');
    fireEvent(getTimeline(), 'layout', {nativeEvent: {layout: {width: 300}}});

    fireEvent(getTimeline(), 'responderGrant', {
      nativeEvent: {pageX: 180, locationX: 150},
    });
    fireEvent(getTimeline(), 'responderMove', {nativeEvent: {pageX: 380}});

    expect(listCommands()).toEqual([
      {action: 'seek', positionSeconds: 15},
      {action: 'seek', positionSeconds: 30},
    ]);
  });

  it('seeks by 5 s with a screen reader', async () => {
    const {listCommands} = await openClip();
    reportFromPage('paused', 12);

    fireEvent(getTimeline(), 'accessibilityAction', {
      nativeEvent: {actionName: 'decrement'},
    });

    expect(listCommands()).toEqual([{action: 'seek', positionSeconds: 7}]);
  });

  it('switches to the live view', async () => {
    const {server} = await openClip();

    fireEvent.press(screen.getByRole('radio', {name: 'Live'}));
    await advanceTime();

    expect(server.listRequests(PLAYBACK_ROUTE)[1]?.body).toEqual({});
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  it("opens the event's door", async () => {
    await openClip();

    await pressButton('Go to door');

    expect(
      screen.getByRole('button', {name: 'Momentary unlock'}),
    ).toBeOnTheScreen();
  });

  it("opens the event's details", async () => {
    await openClip();

    await pressButton(/^Door forced open/);

    expect(screen.getByText('Priority: Critical')).toBeOnTheScreen();
  });

  it("returns to the event's details if they opened it", async () => {
    await openClip();
    await pressButton(/^Door forced open/);
    await pressButton('View video');

    await pressButton(/^Door forced open/);

    expect(
      screen.getAllByText('Priority: Critical', {includeHiddenElements: true}),
    ).toHaveLength(1);
  });

  it('dates an event of an earlier day', async () => {
    jest.setSystemTime(new Date('2027-01-12T08:00:00Z'));

    await openClip();

    expect(screen.getByText('Yesterday, 09:39')).toBeOnTheScreen();
  });
});

describe('a clip that is not available', () => {
  async function openIncompleteClip() {
    const server = createServerWithAlarm();
    server.refuse(PLAYBACK_ROUTE, 'CLIP_NOT_READY', {retryAfterSeconds: 12});
    return openClip(server);
  }

  it('counts down while it is being recorded', async () => {
    await openIncompleteClip();

    await advanceTime(5000);

    expect(screen.getByText('Clip still being recorded')).toBeOnTheScreen();
    expect(screen.getByText('It will play in 7 s.')).toBeOnTheScreen();
  });

  it('plays by itself once it is complete', async () => {
    const {server} = await openIncompleteClip();
    acceptPlayback(server);

    await advanceTime(12_000);

    expect(getPlayerUrl()).toContain('/playbacks/2/');
  });

  async function openMissingClip() {
    const server = createServerWithAlarm();
    server.refuse(PLAYBACK_ROUTE, 'NO_RECORDING');
    await openClip(server);
  }

  it('says that nothing was recorded', async () => {
    await openMissingClip();

    expect(screen.getByText('No recording')).toBeOnTheScreen();
  });

  it('offers the live view when nothing was recorded', async () => {
    await openMissingClip();

    await pressButton('Watch live');

    expect(screen.getByRole('radio', {name: 'Live'})).toBeChecked();
  });
});

describe('video gating', () => {
  it.each<[string, Partial<Schemas['Session']>]>([
    ['below version 6.04', {version: '6.03'}],
    ['without the module', {modules: ['intrusion']}],
    [
      'without the permission',
      {
        permissions: ALL_PERMISSIONS.filter(
          permission => permission !== 'video.view',
        ),
      },
    ],
  ])('hides the tile and "View video" %s', async (_description, session) => {
    await renderSignedInApp({server: createServerWithAlarm(), session});
    expect(screen.queryByRole('button', {name: /^Video/})).toBeNull();

    await openArea('Events');

    expect(screen.getByRole('button', {name: 'Acknowledge'})).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: 'View video'})).toBeNull();
  });
});
