import {once} from 'node:events';
import {
  test as baseTest,
  expect,
  request,
  type APIRequestContext,
} from '@playwright/test';
import {
  startDevServerProcess,
  type DevServerProcess,
} from '../../../dev/devServerProcess';
import {createAppDriver, getLogin, type AppDriver} from './appDriver';

const EXPECTED_CONSOLE_ERRORS = [
  // Chromium logs every refused or failed request, which the app handles.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // Both come from react-native-modal.
  /^BackHandler is not supported on web/,
  /^Accessing element\.ref was removed/,
];

export type SeedOption = {
  /** `minimal` has the equipment and the operators; `full` adds cards, levels and events. */
  seed: 'minimal' | 'full';
};

type Fixtures = SeedOption & {
  /** A dev server with its own database, for this test alone. */
  server: DevServerProcess;
  /** The simulator's control API. */
  simulator: APIRequestContext;
  /** The server's API, signed in as the administrator. */
  api: APIRequestContext;
  app: AppDriver;
};

export const test = baseTest.extend<Fixtures>({
  seed: ['minimal', {option: true}],

  server: async ({seed}, provideFixture) => {
    const server = await startDevServerProcess(
      {
        HOST: '127.0.0.1',
        PORT: '0',
        SIMULATOR_PORT: '0',
        PREVIEW_ORIGIN: process.env.PREVIEW_URL,
        DEV_SEED: seed,
        DEV_DATABASE: 'temporary',
      },
      'ignore',
    );
    const exit = once(server.child, 'exit');
    await provideFixture(server);
    server.child.kill();
    await exit;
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
