import {afterAll, beforeAll, inject, onTestFinished} from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/databaseAdministration.js';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {createTestEnvironment} from '../../dev/environment.js';
import {
  createEquipmentSimulator,
  type EquipmentSimulator,
} from '../../dev/simulator/equipmentSimulator.js';
import type {Adapters} from '../../src/adapters/types.js';
import {parseConfig} from '../../src/runtime/config.js';
import type {AppContext} from '../../src/api/context.js';
import {createLogger} from '../../src/runtime/logger.js';
import {startServer} from '../../src/server.js';
import type {Installation} from '../../src/installation/definition.js';
import type {Hardware} from '../../src/installation/hardware.js';
import type {Webhook} from '../../src/installation/webhook.js';

type TestServerOptions = {
  /** An empty database that the caller drops. Defaults to a new one. */
  databaseUrl?: string;
  environment?: NodeJS.ProcessEnv;
  installation?: Installation;
  hardware?: Hardware;
  webhooks?: Webhook[];
  /** Replaces the simulator's adapters. */
  adapters?: Partial<Adapters>;
  browserOrigins?: string[];
};

export type TestServer = {
  url: string;
  context: AppContext;
  simulator: EquipmentSimulator;
  logLines: string[];
  /** Stops the server and starts it again on the same database, port and simulator. */
  restart: (whileStopped?: () => unknown) => Promise<void>;
  dispose: () => Promise<void>;
};

/** Starts a server with its own database, which the current test's end disposes of. */
export async function startTestServer(
  options?: TestServerOptions,
): Promise<TestServer> {
  const server = await createTestServer(options);
  onTestFinished(server.dispose);
  return server;
}

/** Shares one server among the tests of a file or suite. Its fields are set once the tests run. */
export function shareTestServer(options?: TestServerOptions): TestServer {
  const sharedServer = {} as TestServer;
  beforeAll(async () => {
    const server = await createTestServer(options);
    Object.defineProperties(
      sharedServer,
      Object.getOwnPropertyDescriptors(server),
    );
  });
  // `dispose` is missing when the server failed to start.
  afterAll(() => sharedServer.dispose?.());
  return sharedServer;
}

async function createTestServer(
  options: TestServerOptions = {},
): Promise<TestServer> {
  const databaseUrl =
    options.databaseUrl ??
    (await createTemporaryDatabase(inject('templateDatabaseName')));
  const installation = options.installation ?? demoInstallation;
  const simulator = createEquipmentSimulator(installation);
  const logLines: string[] = [];

  async function dropOwnDatabase() {
    if (!options.databaseUrl) {
      await dropDatabase(databaseUrl);
    }
  }

  async function startOnPort(port: number) {
    return startServer({
      config: parseConfig(
        createTestEnvironment(databaseUrl, {
          PORT: String(port),
          ...options.environment,
        }),
      ),
      logger: createLogger('info', {write: line => logLines.push(line)}),
      installation,
      hardware: options.hardware,
      webhooks: options.webhooks,
      adapters: {...simulator.adapters, ...options.adapters},
      browserOrigins: options.browserOrigins,
      onInstanceLockLost: error => {
        throw error;
      },
    });
  }

  let runningServer = await startOnPort(0).catch(async (error: unknown) => {
    await dropOwnDatabase();
    throw error;
  });
  return {
    url: `http://127.0.0.1:${runningServer.port}`,
    get context() {
      return runningServer.context;
    },
    simulator,
    logLines,
    async restart(whileStopped) {
      await runningServer.stop();
      await whileStopped?.();
      runningServer = await startOnPort(runningServer.port);
    },
    async dispose() {
      await runningServer.stop();
      await dropOwnDatabase();
    },
  };
}
