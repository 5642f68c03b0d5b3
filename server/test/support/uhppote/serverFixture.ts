import {expect, onTestFinished} from 'vitest';
import {hasQueuedTasks} from '../../../dev/seed/syncQueue.js';
import {createManagedControllerRepository} from '../../../src/adapters/uhppote/repository.js';
import {createPool} from '../../../src/db/pool.js';
import {createLogger} from '../../../src/runtime/logger.js';
import {createInstallation} from '../../../src/siteFile/conversion.js';
import {siteFileSchema} from '../../../src/siteFile/schema.js';
import {runCommandLine} from '../../cli/support.js';
import {createEmptyDatabase} from '../emptyDatabase.js';
import {writeTemporaryFile} from '../files.js';
import {signInOperator} from '../operators.js';
import {startTestServer} from '../testServer.js';
import {createTestAdapter} from './adapterFixture.js';
import {startFakeController, type FakeController} from './fakeController.js';
import {createSiteFileInput, type SiteFileInput} from './testSiteFile.js';

/** Starts a server that drives a fake controller and records its adoption, as in production. `prepare` runs before the first contact. */
export async function startUhppoteServer(
  prepare?: (controller: FakeController, siteFile: SiteFileInput) => unknown,
  existingDatabaseUrl?: string,
) {
  const controller = await startFakeController();
  const siteFileInput = createSiteFileInput(controller.connection);
  await prepare?.(controller, siteFileInput);
  const databaseUrl = existingDatabaseUrl ?? (await createEmptyDatabase());
  const database = createPool(databaseUrl, createLogger('silent'), 1);
  onTestFinished(() => database.end());
  const server = await startTestServer({
    databaseUrl,
    installation: createInstallation(siteFileSchema.parse(siteFileInput)),
    adapters: {
      accessControl: createTestAdapter(
        siteFileInput,
        createManagedControllerRepository(database),
      ),
    },
  });
  const {api} = await signInOperator(server);
  const environment = {
    DATABASE_URL: databaseUrl,
    SITE_CONFIG_PATH: writeTemporaryFile(JSON.stringify(siteFileInput)),
  };
  const getFrontDoor = async () =>
    (await api.get('/doors').expect(200)).body.items[0];

  return {
    api,
    controller,
    server,
    getFrontDoor,
    runCommand: (commandLine: string) =>
      runCommandLine(commandLine, environment),
    waitUntilOnline: (isOnline = true) =>
      expect
        .poll(async () => (await getFrontDoor()).state !== 'offline')
        .toBe(isOnline),
    waitUntilQueueIsEmpty: () =>
      expect.poll(() => hasQueuedTasks(database)).toBe(false),
  };
}
