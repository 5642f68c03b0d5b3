import {AppState} from 'react-native';
import {createConnection} from '../../src/session/connection';
import {createFakeServer} from '../support/fakeServer';
import {createFakeServices} from '../support/fakeServices';

async function startConnection() {
  const server = createFakeServer();
  const {connectivity} = createFakeServices();
  const onSessionEnded = jest.fn();
  const credentials = {baseUrl: 'https://example.com', token: 'token'};
  const connection = createConnection({
    transport: server.transport,
    connectivity,
    credentials,
    onSessionEnded,
  });
  const stop = connection.start();
  await jest.advanceTimersByTimeAsync(0);
  return {
    server,
    connectivity,
    onSessionEnded,
    stop,
    getStatus: connection.statusStore.getState,
  };
}

/** Leaves a retry pending, with the server reachable again. */
async function startConnectionAfterOutage() {
  const context = await startConnection();
  context.server.setIsReachable(false);
  await jest.advanceTimersByTimeAsync(32_000);
  context.server.setIsReachable(true);
  return context;
}

describe('connection', () => {
  afterEach(() => jest.spyOn(Math, 'random').mockRestore());

  it.each([
    [1, [1, 2, 4, 8, 16, 30, 30]],
    [0, [0.5, 1, 2, 4, 8, 15, 15]],
  ])(
    'with a random value of %i retries after %j seconds',
    async (randomValue, expectedDelays) => {
      jest.spyOn(Math, 'random').mockReturnValue(randomValue);
      const {server} = await startConnection();

      server.setIsReachable(false);
      await jest.advanceTimersByTimeAsync(91_000);

      const times = server.socketAttemptTimes;
      expect(
        times.slice(1, 8).map((time, index) => (time - times[index]!) / 1000),
      ).toEqual(expectedDelays);
    },
  );

  it('is offline while the network is up and the server is unreachable', async () => {
    const {server, getStatus} = await startConnection();

    server.setIsReachable(false);

    expect(getStatus()).toBe('offline');
  });

  it('is offline as soon as the network is lost', async () => {
    const {connectivity, getStatus} = await startConnection();

    connectivity.setHasNetwork(false);

    expect(getStatus()).toBe('offline');
  });

  it('reconnects at once when the network returns', async () => {
    const {connectivity, getStatus} = await startConnectionAfterOutage();

    connectivity.setHasNetwork(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('connected');
  });

  it('reconnects at once when the app returns to the foreground', async () => {
    const {getStatus} = await startConnectionAfterOutage();

    jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active');
    await jest.advanceTimersByTimeAsync(0);

    expect(getStatus()).toBe('connected');
  });

  describe('in the background, where Android runs no timers', () => {
    beforeEach(() => {
      AppState.currentState = 'background';
    });
    afterEach(() => {
      AppState.currentState = 'active';
    });

    it('makes one attempt at once when the connection drops', async () => {
      const {server} = await startConnection();
      await jest.advanceTimersByTimeAsync(1000);

      server.setIsReachable(false);
      await jest.advanceTimersByTimeAsync(0);

      expect(server.socketAttemptTimes).toHaveLength(2);
    });

    it('waits when the connection drops within a second of opening', async () => {
      const {server} = await startConnection();

      server.setIsReachable(false);
      await jest.advanceTimersByTimeAsync(0);

      expect(server.socketAttemptTimes).toHaveLength(1);
    });
  });

  it('reports a refused session', async () => {
    const {server, onSessionEnded} = await startConnection();

    server.refuseSocketSession();

    expect(onSessionEnded).toHaveBeenCalledTimes(1);
  });

  it('makes no attempt after it stops', async () => {
    const {server, stop} = await startConnection();
    server.setIsReachable(false);

    stop();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(server.socketAttemptTimes).toHaveLength(1);
  });
});
