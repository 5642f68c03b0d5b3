import {expect, inject, onTestFinished} from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/databaseAdministration.js';
import {createLogger} from '../../src/runtime/logger.js';
import {createPool} from '../../src/db/pool.js';
import {createAdapters} from '../../src/siteFile/adapters.js';
import {
  createHardware,
  createInstallation,
} from '../../src/siteFile/conversion.js';
import {siteFileSchema} from '../../src/siteFile/schema.js';
import {runCommandLine} from '../cli/support.js';
import {connectConsole} from '../support/equipment.js';
import {writeTemporaryFile} from '../support/files.js';
import {startTestServer} from '../support/testServer.js';
import {startFakeController} from '../support/uhppote/fakeController.js';
import {
  createSiteFileInput,
  type SiteFileInput,
} from '../support/uhppote/testSiteFile.js';

/** A site with one fake controller, whose `siteFile` a test edits between starts. */
export async function startEditableInstallation() {
  const controller = await startFakeController();
  const siteFile = createSiteFileInput(controller.connection);
  const databaseUrl = await createTemporaryDatabase(
    inject('templateDatabaseName'),
  );
  onTestFinished(() => dropDatabase(databaseUrl));
  const logger = createLogger('silent');
  const database = createPool(databaseUrl, logger, 2);
  onTestFinished(() => database.end());
  let stopServer = async () => {};

  /** With `isControllerReady`, resolves once each controller's log position is known. */
  async function restartServer(
    editSiteFile?: (siteFile: SiteFileInput) => unknown,
    {isControllerReady = true} = {},
  ) {
    await stopServer();
    await editSiteFile?.(siteFile);
    const parsedFile = siteFileSchema.parse(siteFile);
    const server = await startTestServer({
      databaseUrl,
      installation: createInstallation(parsedFile),
      hardware: createHardware(parsedFile),
      adapters: createAdapters(parsedFile, {}, {database, logger}),
    });
    stopServer = server.dispose;
    for (const {id} of isControllerReady ? parsedFile.controllers : []) {
      await expect
        .poll(() => server.context.events.getLastEventIndex(id))
        .not.toBeNull();
    }
    return connectConsole(server);
  }

  return {
    controller,
    siteFile,
    operator: await restartServer(),
    restartServer,
    runCommand: (commandLine: string) =>
      runCommandLine(commandLine, {
        DATABASE_URL: databaseUrl,
        SITE_CONFIG_PATH: writeTemporaryFile(JSON.stringify(siteFile)),
      }),
  };
}
