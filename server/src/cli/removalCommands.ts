import type {Pool} from 'pg';
import type {CheckResult} from '../adapters/checkResult.js';
import {EquipmentError} from '../adapters/equipmentError.js';
import {acquireInstanceLock} from '../db/instanceLock.js';
import {listLevelNames} from '../removals/entryBinding.js';
import type {AbsentController} from '../removals/repository.js';
import {
  deleteMissingEntries,
  findEntriesByMissingId,
  findRemovedControllers,
  removeController,
} from '../removals/service.js';
import {parseDatabaseUrl} from '../runtime/config.js';
import {StartupError} from '../runtime/startupError.js';
import {loadSiteFile} from '../siteFile/load.js';
import type {SiteFile} from '../siteFile/schema.js';
import {parseArguments, type CliCommand, type CliContext} from './command.js';
import {runWithDatabase} from './database.js';

const formatLevelNames = (names: string[]) =>
  names.map(name => `"${name}"`).join(', ');

/** Returns a failure for each id that the database still uses and `siteFile` lacks. */
export async function checkRemovals(
  database: Pool,
  siteFile: SiteFile,
): Promise<CheckResult[]> {
  const entriesById = await findEntriesByMissingId(database, siteFile);
  const controllers = await findRemovedControllers(database, siteFile);
  const createFailure = (id: string, cause: string) => ({
    id,
    isPassed: false,
    detail: `${cause}. Put it back, or run "site remove ${id}"`,
  });
  return [
    ...[...entriesById].map(([id, entries]) =>
      createFailure(
        id,
        `Removed, but used by the level(s) ${formatLevelNames(listLevelNames(entries))}`,
      ),
    ),
    ...controllers.map(({id}) =>
      createFailure(id, 'Removed, but it keeps its cards and modes'),
    ),
  ];
}

/** Acquires the instance lock, because a running server whose site file had `id` would go on using it. */
function requireStoppedServer({environment}: CliContext, id: string) {
  return acquireInstanceLock(parseDatabaseUrl(environment)).catch(
    (error: Error) => {
      throw new StartupError(
        `The server has not started without "${id}" yet. Restart it or stop it first. ${error.message}`,
      );
    },
  );
}

async function removeDevice(
  database: Pool,
  siteFile: SiteFile,
  controller: AbsentController,
  isDeviceSkipped: boolean,
): Promise<string> {
  const {id, device} = controller;
  if (!device && !isDeviceSkipped) {
    throw new StartupError(
      `The address of controller "${id}" is not stored. Start the server once with it in the site file, or pass --skip-device.`,
    );
  }
  const deletedCardCount = await removeController(
    database,
    siteFile,
    controller,
    isDeviceSkipped,
  ).catch((error: unknown) => {
    throw error instanceof EquipmentError
      ? new StartupError(
          `Controller "${id}" was not removed: ${error.message}. Repeat the command, or pass --skip-device if the device is gone.`,
        )
      : error;
  });
  if (deletedCardCount !== null) {
    return `Secured the relays of controller "${id}" and deleted its ${deletedCardCount} card(s).`;
  }
  return `Removed controller "${id}". The device keeps its cards and modes${isDeviceSkipped ? '' : ', because it was never adopted'}.`;
}

export const removeCommand: CliCommand = {
  name: 'site remove',
  argumentUsage: 'ID [--skip-device]',
  summary:
    "Finish a removal from the site file: delete a door's, floor's or schedule's level entries, or empty and secure a controller.",
  async run(context, args) {
    const {
      positionals: [id = ''],
      values,
    } = parseArguments(args, 1, {
      'skip-device': {type: 'boolean', default: false},
    });
    const siteFile = loadSiteFile(context.environment);

    await runWithDatabase(context, async database => {
      const entries = (await findEntriesByMissingId(database, siteFile)).get(
        id,
      );
      const controller = (
        await findRemovedControllers(database, siteFile)
      ).find(item => item.id === id);
      if (!entries && !controller) {
        throw new StartupError(
          `Nothing to remove for "${id}". Take it out of the site file first; "site check" lists the ids that are left to remove.`,
        );
      }
      const isInService =
        controller?.isRemoved === false ||
        entries?.some(entry => !entry.isDisabled);
      const instanceLock = isInService
        ? await requireStoppedServer(context, id)
        : undefined;
      try {
        if (controller) {
          context.printLine(
            await removeDevice(
              database,
              siteFile,
              controller,
              values['skip-device'],
            ),
          );
        }
        if (entries) {
          const deletedEntries = await deleteMissingEntries(
            database,
            siteFile,
            id,
          );
          context.printLine(
            `Deleted the entries of "${id}" from the level(s) ${formatLevelNames(listLevelNames(deletedEntries))}.`,
          );
        }
      } finally {
        await instanceLock?.release();
      }
    });
  },
};
