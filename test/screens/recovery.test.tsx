import {screen} from '@testing-library/react-native';
import {isCardEditorOpen, startNewCard} from '../support/cardFixtures';
import {DOORS} from '../support/doorFixtures';
import {createEquipmentServer} from '../support/equipmentFixtures';
import {createFakeServer} from '../support/fakeServer';
import {renderSignedInApp, startApp} from '../support/renderApp';
import {advanceTime, disconnectServer, pressButton} from '../support/steps';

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

  it('lets the operator sign out', async () => {
    const {server} = await renderFailingApp();

    await pressButton('Sign out');

    expect(screen.getByLabelText('Password')).toBeOnTheScreen();
    expect(server.listRequests('POST /sign-out')).toHaveLength(1);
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

describe('a web page in place of a response', () => {
  it('leaves the session unchanged', async () => {
    const {server} = await renderSignedInApp();
    await disconnectServer(server);
    server.respond('GET /session', '<html>Down for maintenance</html>');

    server.setIsReachable(true);
    await advanceTime(2000);

    expect(screen.getByText('Signed in as Front desk')).toBeOnTheScreen();
  });

  it('is not taken as the success of a write', async () => {
    const {server} = await startNewCard();
    server.respond('POST /cards', '<html>Down for maintenance</html>');

    await pressButton('Save card');

    expect(isCardEditorOpen()).toBe(true);
  });
});
