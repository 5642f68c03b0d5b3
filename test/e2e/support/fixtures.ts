import {
  test as baseTest,
  expect,
  request,
  type APIRequestContext,
} from '@playwright/test';
import {createAppDriver, getLogin, type AppDriver} from './appDriver';
import {
  forkServerHost,
  type Seed,
  type ServerHost,
  type TestServer,
} from './serverHost';

const EXPECTED_CONSOLE_ERRORS = [
  // Chromium logs every refused or failed request, which the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Both come from react-native-modal.
  /^BackHandler is not supported on web/,
  /^Accessing element\.ref was removed/,
];

export type SeedOption = {seed: Seed};

type Fixtures = SeedOption & {
  /** A dev server with its own database, for this test alone. */
  server: TestServer;
  /** The simulator's control API. */
  simulator: APIRequestContext;
  /** The server's API, signed in as the administrator. */
  api: APIRequestContext;
  app: AppDriver;
};

export const test = baseTest.extend<Fixtures, {serverHost: ServerHost}>({
  seed: ['minimal', {option: true}],

  serverHost: [
    async ({}, provideFixture) => {
      const host = forkServerHost();
      await provideFixture(host);
      await host.stop();
    },
    {scope: 'worker'},
  ],

  server: async ({serverHost, seed}, provideFixture) => {
    const server = await serverHost.startServer(seed);
    await provideFixture(server);
    await server.stop();
  },

  simulator: async ({server}, provideFixture) => {
    await provideFixture(
      await request.newContext({
        baseURL: server.simulatorUrl,
        failOnStatusCode: true,
      }),
    );
  },

  api: async ({server}, provideFixture) => {
    const publicApi = await request.newContext({
      baseURL: server.apiUrl,
      failOnStatusCode: true,
    });
    const {token} = await (
      await publicApi.post('/sign-in', {data: getLogin('admin')})
    ).json();
    await provideFixture(
      await request.newContext({
        baseURL: server.apiUrl,
        failOnStatusCode: true,
        extraHTTPHeaders: {Authorization: `Bearer ${token}`},
      }),
    );
  },

  app: async ({page, server}, provideFixture) => {
    const consoleErrors: string[] = [];
    page.on('pageerror', error =>
      consoleErrors.push(error.stack || error.message),
    );
    page.on('console', message => {
      if (
        message.type() === 'error' &&
        !EXPECTED_CONSOLE_ERRORS.some(pattern => pattern.test(message.text()))
      ) {
        consoleErrors.push(message.text());
      }
    });
    await provideFixture(createAppDriver(page, server.apiUrl));
    expect(consoleErrors).toEqual([]);
  },
});

export {expect};
