import {render} from '@testing-library/react-native';
import {App} from '../../App';
import type {Schemas} from '../../src/api/types';
import type {ServerProfile} from '../../src/domain/serverProfile';
import {createSessionManager} from '../../src/session/sessionManager';
import {createStores} from '../../src/stores';
import {buildServerProfile, buildSession} from './builders';
import {createFakeServer, type FakeServer} from './fakeServer';
import {createFakeServices, type FakeServices} from './fakeServices';
import {advanceTime} from './steps';

export const TEST_TOKEN = 'test-token';
export const TEST_REVOCATION_TOKEN = 'test-revocation-token';

export type TestApp = {server: FakeServer; services: FakeServices};

type SignedOutOptions = Partial<TestApp> & {servers?: ServerProfile[]};
type SignedInOptions = SignedOutOptions & {
  session?: Partial<Schemas['Session']>;
};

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
    revocationToken: TEST_REVOCATION_TOKEN,
    ...buildSession({expiresAt, ...overrides}),
  }));
  server.respond('GET /session', () => buildSession({expiresAt, ...overrides}));
}
