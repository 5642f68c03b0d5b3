import {screen} from '@testing-library/react-native';
import {createFakeServer} from '../support/fakeServer';
import {createFakeServices} from '../support/fakeServices';
import {acceptSignIn, startApp} from '../support/renderApp';
import {
  advanceTime,
  openArea,
  pressButton,
  signOut,
  submitSignIn,
} from '../support/steps';
// Written by release 1.0.0 at the time at which each test starts.
import storage from './release1Storage.json';

async function startUpgradedApp(settingsOverrides: object = {}) {
  const services = createFakeServices();
  services.deviceInfo.appVersion = '1.1.0';
  for (const [key, value] of Object.entries({
    ...storage.settingsStorage,
    ...settingsOverrides,
  })) {
    await services.settingsStorage.setItem(key, JSON.stringify(value));
  }
  await services.cacheStorage.setItem(
    'queryCache',
    JSON.stringify(storage.cacheStorage.queryCache),
  );
  await services.secureStorage.writeSession(
    JSON.stringify(storage.secureStorage),
  );
  const server = createFakeServer();
  server.setIsReachable(false);
  return startApp({server, services});
}

describe('the storage of release 1.0, opened offline', () => {
  it('continues the session', async () => {
    await startUpgradedApp();

    expect(screen.getByText('Signed in as Front desk')).toBeOnTheScreen();
    expect(screen.getByText('Offline — last updated 09:41')).toBeOnTheScreen();
  });

  it('has the favorite doors', async () => {
    await startUpgradedApp();

    expect(screen.getByText('Server room')).toBeOnTheScreen();
  });

  it('has the saved servers', async () => {
    await startUpgradedApp();
    await openArea('Settings');

    await pressButton(/^Servers/);

    expect(screen.getByText('North depot')).toBeOnTheScreen();
  });

  it("has the signed-in operator's alert priorities", async () => {
    const {services} = await startUpgradedApp();

    expect(services.push.state.enabledPriorities).toEqual([3, 0]);
  });

  it('turns no alarm priority off for another operator', async () => {
    const {server, services} = await startUpgradedApp();
    await signOut();
    server.setIsReachable(true);
    acceptSignIn(server, {operatorId: 'operator-2'});

    await submitSignIn('hr');

    expect(services.push.state.enabledPriorities).toEqual([3, 0, 2]);
  });

  it.each([
    ['Doors', /^Server room/, /^Locked/],
    ['Events', /Door forced open/, /^Front lobby/],
    ['Cards', /Mei Lin/, /^Check access/],
    ['Levels', /^Engineering/, /^Server room/],
  ] as const)(
    'opens a cached row of %s',
    async (areaName, rowName, detailText) => {
      await startUpgradedApp();
      await openArea(areaName);

      await pressButton(rowName);
      await advanceTime();

      expect(screen.getAllByText(detailText)[0]).toBeOnTheScreen();
    },
  );

  it('opens the server list when a web page was stored as the session', async () => {
    const {state, version} = storage.settingsStorage.session;
    const session = {0: '<', 1: 'h', serverId: 'server-1', clockOffsetMs: null};

    await startUpgradedApp({session: {version, state: {...state, session}}});

    expect(screen.getByText('Choose a server')).toBeOnTheScreen();
  });
});
