import {screen} from '@testing-library/react-native';
import {DOORS} from '../support/doorFixtures';
import {createEquipmentServer} from '../support/equipmentFixtures';
import {createFakeServer} from '../support/fakeServer';
import {renderSignedInApp, startApp} from '../support/renderApp';
import {advanceTime, pressButton} from '../support/steps';

const CACHE_WRITE_DELAY_MS = 5000;

function corruptCache(items: Map<string, string>) {
  for (const [key, serializedCache] of items) {
    const cache = JSON.parse(serializedCache, (name, value) =>
      name === 'data' ? [null] : value,
    );
    items.set(key, JSON.stringify(cache));
  }
}

describe('a rendering error', () => {
  const error = new Error('transport failure');

  async function renderFailingApp() {
    const server = createFakeServer();
    const openSocket = jest
      .spyOn(server.transport, 'openSocket')
      .mockImplementation(() => {
        throw error;
      });
    return {...(await renderSignedInApp({server})), openSocket};
  }

  // React logs each error that a boundary catches.
  let consoleError: jest.SpyInstance;
  beforeEach(() => {
    consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  });
  afterEach(() => consoleError.mockRestore());

  it('shows the recovery screen and is reported', async () => {
    const {services} = await renderFailingApp();

    expect(screen.getByText('Lintel ran into a problem')).toBeOnTheScreen();
    expect(services.crashReporter.reportError).toHaveBeenCalledWith(error);
  });

  it('keeps the session across the recovery', async () => {
    const {openSocket} = await renderFailingApp();
    openSocket.mockRestore();

    await pressButton('Restart Lintel');
    await advanceTime();

    expect(screen.getByText('Signed in as Front desk')).toBeOnTheScreen();
  });

  it('does not repeat when the offline cache caused it', async () => {
    const app = await renderSignedInApp({
      server: createEquipmentServer({doors: DOORS}),
    });
    await advanceTime(CACHE_WRITE_DELAY_MS);
    screen.unmount();
    corruptCache(app.services.cacheStorage.items);
    await startApp(app);

    await pressButton('Restart Lintel');
    await advanceTime();

    expect(screen.getByText('Signed in as Front desk')).toBeOnTheScreen();
  });
});
