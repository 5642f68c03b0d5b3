import {act, fireEvent, screen} from '@testing-library/react-native';
import {setAppState} from '../../support/appState';
import {buildPage} from '../../support/builders';
import {buildDoor} from '../../support/equipmentBuilders';
import {renderSignedInApp} from '../../support/renderApp';
import {
  advanceTime,
  deliverMessages,
  fillField,
  getButton,
  openArea,
  pressButton,
  setWindowSize,
} from '../../support/steps';
import {
  acceptPlayback,
  createVideoServer,
  DOCK_CAMERA,
  firePageEvent,
  getPlayerUrl,
  OFFLINE_CAMERA_COUNTS,
  PLAYBACK_LIFETIME_MS,
  PLAYBACK_ROUTE,
  queryPicture,
  reportFromPage,
} from '../../support/videoFixtures';

const LOBBY_CAMERA = {
  id: 'lobby-camera',
  name: 'Lobby camera',
  siteId: 'office',
  siteName: 'Main building',
  doors: [],
};

async function openCameraList(
  server = createVideoServer([LOBBY_CAMERA, DOCK_CAMERA]),
) {
  const app = await renderSignedInApp({server});
  await openArea('Video');
  return app;
}

async function openLiveView(server = createVideoServer()) {
  const app = await openCameraList(server);
  await pressButton(/^Loading dock camera/);
  return app;
}

beforeEach(() => setWindowSize(390, 844));

describe('camera list', () => {
  it('groups the cameras by site', async () => {
    await openCameraList();

    expect(
      screen.getByRole('heading', {name: 'Main building'}),
    ).toBeOnTheScreen();
    expect(screen.getByRole('heading', {name: 'Warehouse'})).toBeOnTheScreen();
  });

  it('marks the camera that is offline', async () => {
    const {server} = await openCameraList();

    await deliverMessages(server, {
      kind: 'dashboardCounts',
      counts: OFFLINE_CAMERA_COUNTS,
    });

    expect(getButton(/Camera offline/)).toHaveTextContent(/^Loading dock/);
  });

  it('filters by the name of the camera or its site', async () => {
    await openCameraList();

    fillField('Search cameras', 'warehouse dock');

    expect(screen.getByText('Loading dock camera')).toBeOnTheScreen();
    expect(screen.queryByText('Lobby camera')).toBeNull();
  });

  it('finds a camera by a door that it covers', async () => {
    const doors = [{id: 'd2', name: 'Turnstile'}];
    await openCameraList(createVideoServer([{...LOBBY_CAMERA, doors}]));

    fillField('Search cameras', 'turnstile');

    expect(screen.getByText('Lobby camera')).toBeOnTheScreen();
  });

  it('says when a search matches nothing', async () => {
    await openCameraList();

    fillField('Search cameras', 'roof');

    expect(screen.getByText('No matches')).toBeOnTheScreen();
  });

  it('says when the site has no cameras', async () => {
    await openCameraList(createVideoServer([]));

    expect(screen.getByText('No cameras')).toBeOnTheScreen();
  });

  it('omits the selection prompt beside an empty list', async () => {
    setWindowSize(1194, 834);

    await openCameraList(createVideoServer([]));

    expect(screen.getByText('No cameras')).toBeOnTheScreen();
    expect(screen.queryByText('Select a camera')).toBeNull();
  });

  it('shows "Not permitted" when the server refuses the list', async () => {
    const server = createVideoServer();
    server.refuse('GET /cameras', 'NOT_PERMITTED');

    await openCameraList(server);

    expect(screen.getByText('Not permitted')).toBeOnTheScreen();
  });
});

describe('live view', () => {
  it("loads the supplied URL from the session's server", async () => {
    await openLiveView();

    expect(getPlayerUrl()).toBe(
      'https://access.example.com:443/playbacks/1/player',
    );
  });

  it('shows the LIVE badge only while the stream plays', async () => {
    await openLiveView();
    reportFromPage('playing');
    expect(screen.getByText('LIVE')).toBeOnTheScreen();

    reportFromPage('loading');

    expect(screen.queryByText('LIVE')).toBeNull();
    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('offers Play when the device refuses to autoplay', async () => {
    const {services} = await openLiveView();
    reportFromPage('paused');

    await pressButton('Play');

    expect(services.VideoWebView.postedMessages).toEqual(['{"action":"play"}']);
  });

  it.each(['not JSON', 'null', '{"status":"error"}'])(
    'ignores the page message %s',
    async message => {
      await openLiveView();
      reportFromPage('playing');

      firePageEvent('message', message);

      expect(screen.getByText('LIVE')).toBeOnTheScreen();
    },
  );

  it('moves to a new URL before the first one expires', async () => {
    await openLiveView();
    reportFromPage('playing');

    await advanceTime(PLAYBACK_LIFETIME_MS - 2000);

    expect(getPlayerUrl()).toContain('/playbacks/2/');
  });

  it('stops streaming in the background', async () => {
    await openLiveView();

    await setAppState('background');

    expect(queryPicture()).toBeNull();
  });

  it('resumes with a new URL in the foreground', async () => {
    await openLiveView();
    await setAppState('background');

    await setAppState('active');

    expect(getPlayerUrl()).toContain('/playbacks/2/');
  });

  it('stops streaming under another screen', async () => {
    await openLiveView();

    await pressButton('See all');

    expect(queryPicture()).toBeNull();
  });
});

describe("a door's camera", () => {
  async function openDoorWithCamera() {
    const server = createVideoServer();
    server.respond(
      'GET /doors',
      buildPage([buildDoor({cameraId: DOCK_CAMERA.id})]),
    );
    await renderSignedInApp({server});
    await openArea('Doors');
    await pressButton(/^Server room/);
    return server;
  }

  it('requests no stream before a tap', async () => {
    const server = await openDoorWithCamera();

    expect(server.listRequests(PLAYBACK_ROUTE)).toEqual([]);
  });

  it("plays in the door's header until it is stopped", async () => {
    await openDoorWithCamera();

    await pressButton(/^Watch live/);
    expect(queryPicture()).toBeOnTheScreen();

    await pressButton('Stop the video');
    expect(queryPicture()).toBeNull();
  });
});

describe('a live view that a door opened', () => {
  it("is still open after a visit to the camera's other door", async () => {
    const doors = [
      buildDoor({id: 'd18', name: 'Dock gate', cameraId: DOCK_CAMERA.id}),
      buildDoor({id: 'd19', name: 'Side door', cameraId: DOCK_CAMERA.id}),
    ];
    const server = createVideoServer([{...DOCK_CAMERA, doors}]);
    server.respond('GET /doors', buildPage(doors));
    await renderSignedInApp({server});
    await openArea('Doors');
    await pressButton(/^Dock gate/);
    await pressButton('Live view');
    await pressButton(/^Side door/);

    await pressButton('Back');

    expect(queryPicture()).toBeOnTheScreen();
  });
});

describe('live view failures', () => {
  it.each([
    ['RECORDER_UNREACHABLE', 'Recorder offline'],
    ['NO_LIVE_STREAM', 'Camera offline'],
    ['NOT_PERMITTED', 'Not permitted'],
  ] as const)('shows %s as "%s"', async (code, expectedTitle) => {
    const server = createVideoServer();
    server.refuse(PLAYBACK_ROUTE, code);

    await openLiveView(server);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  });

  it('plays after "Try again" once the recorder is back', async () => {
    const server = createVideoServer();
    server.refuse(PLAYBACK_ROUTE, 'RECORDER_UNREACHABLE');
    await openLiveView(server);
    acceptPlayback(server);

    fireEvent.press(screen.getAllByRole('button', {name: 'Try again'})[0]!);
    await advanceTime();

    expect(getPlayerUrl()).toContain('/playbacks/2/');
  });

  it.each([
    ['reports an error', async () => reportFromPage('error')],
    ['fails to load', async () => firePageEvent('error')],
    ['keeps loading for 20 s', () => advanceTime(20_000)],
  ])(
    'replaces the picture when the page %s',
    async (_description, causeFailure) => {
      await openLiveView();

      await causeFailure();

      expect(screen.getByText('Video stopped')).toBeOnTheScreen();
      expect(queryPicture()).toBeNull();
    },
  );

  it('shows no frozen picture while offline', async () => {
    const {server} = await openLiveView();

    act(() => server.setIsReachable(false));

    expect(screen.getByText('No video while offline')).toBeOnTheScreen();
    expect(queryPicture()).toBeNull();
  });

  it('resumes when the connection returns', async () => {
    const {server} = await openLiveView();
    act(() => server.setIsReachable(false));

    server.setIsReachable(true);
    await advanceTime(1500);
    await advanceTime();

    expect(getPlayerUrl()).toContain('/playbacks/2/');
  });
});

describe('screen lock', () => {
  it('is suspended while the picture plays', async () => {
    const {services} = await openLiveView();

    reportFromPage('playing');

    expect(services.isScreenKeptAwake()).toBe(true);
  });

  it.each(['paused', 'error'] as const)(
    'resumes when the page reports %s',
    async status => {
      const {services} = await openLiveView();

      reportFromPage(status);

      expect(services.isScreenKeptAwake()).toBe(false);
    },
  );

  it('resumes after leaving the player', async () => {
    const {services} = await openLiveView();

    await pressButton('Back');

    expect(services.isScreenKeptAwake()).toBe(false);
  });
});
