import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {App} from '../../App';
import type {Schemas} from '../../src/api/types';
import type {ServerProfile} from '../../src/domain/serverProfile';
import {areas} from '../../src/i18n/locales/en/areas';
import {home} from '../../src/i18n/locales/en/home';
import {createSessionManager} from '../../src/session/sessionManager';
import {createStores} from '../../src/stores';
import {buildServerProfile, buildSession} from './builders';
import {createFakeServer, type FakeServer} from './fakeServer';
import {createFakeServices, type FakeServices} from './fakeServices';

export const TEST_TOKEN = 'test-token';

export type TestApp = {server: FakeServer; services: FakeServices};

type SignedOutOptions = Partial<TestApp> & {servers?: ServerProfile[]};
type SignedInOptions = SignedOutOptions & {
  session?: Partial<Schemas['Session']>;
};

/** Runs the fake timers and the promises that they start. */
export async function advanceTime(durationMs = 300): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Starts the whole app on what `services` has stored. Called again after `screen.unmount()`, it is a restart. */
export async function startApp(app: TestApp): Promise<TestApp> {
  render(<App services={app.services} transport={app.server.transport} />);
  await advanceTime();
  await advanceTime();
  return app;
}

export function renderSignedOutApp({
  server = createFakeServer(),
  services = createFakeServices(),
  servers = [buildServerProfile()],
}: SignedOutOptions = {}) {
  createStores(services).servers.setState({servers});
  return startApp({server, services});
}

/** Starts the app with a stored session on the first of `servers`. */
export async function renderSignedInApp({
  server = createFakeServer(),
  services = createFakeServices(),
  servers = [buildServerProfile()],
  session,
}: SignedInOptions = {}) {
  acceptSignIn(server, session);
  const stores = createStores(services);
  stores.servers.setState({servers});
  await createSessionManager(services, stores, server.transport).signIn(
    servers[0] ?? buildServerProfile(),
    {
      username: 'guard',
      password: 'password',
      isUsernameRemembered: false,
    },
  );
  return startApp({server, services});
}

export function acceptSignIn(
  server: FakeServer,
  overrides?: Partial<Schemas['Session']>,
): void {
  const {expiresAt} = buildSession();
  server.respond('POST /sign-in', () => ({
    token: TEST_TOKEN,
    ...buildSession({expiresAt, ...overrides}),
  }));
  server.respond('GET /session', () => buildSession({expiresAt, ...overrides}));
}

export async function pressButton(name: string | RegExp): Promise<void> {
  // A sheet renders after the screen, so its button wins over the one that opened it.
  fireEvent.press(screen.getAllByRole('button', {name}).slice(-1)[0]!);
  await advanceTime();
}

export function fillField(label: string, text: string): void {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function submitSignIn(username = 'guard'): Promise<void> {
  fillField('Username', username);
  fillField('Password', 'password');
  await pressButton('Sign in');
  await advanceTime();
}

/** Uses the tab, or the Home tile where a phone has no tab. */
export async function openArea(areaName: keyof typeof areas): Promise<void> {
  const tab = screen.queryByRole('tab', {
    name: new RegExp(`^${areas[areaName]}`),
  });
  if (tab) {
    fireEvent.press(tab);
  } else if (areaName !== 'Home' && areaName !== 'Settings') {
    await pressButton(new RegExp(`^${home.taskTitles[areaName]}`));
  }
  await advanceTime();
}
