import type {Pool} from 'pg';
import {createEntryDeletionAudit} from '../accessLevels/disabledEntries.js';
import {
  DEFAULT_DRIVER_NAME,
  driverNameSchema,
  DRIVERS_BY_NAME,
} from '../adapters/drivers.js';
import {insertAuditEntries, insertAuditEntry} from '../audit/repository.js';
import {runCardTransaction} from '../cardSync/transaction.js';
import {runInTransaction, type Queryable} from '../db/pool.js';
import {getDeviceKey, hasDevice} from '../installation/hardware.js';
import {createHardware, createInstallation} from '../siteFile/conversion.js';
import type {SiteFile} from '../siteFile/schema.js';
import {
  checkEntries,
  groupEntries,
  listMissingIds,
  type CheckedEntry,
} from './entryBinding.js';
import {
  deleteEntries,
  findAbsentControllers,
  findAffectedEntries,
  markControllerRemoved,
  incrementLevelRevisions,
  type AbsentController,
} from './repository.js';

/** Returns the level entries that `siteFile` cannot serve, by the door, floor or schedule that each lacks. */
export async function findEntriesByMissingId(
  database: Queryable,
  siteFile: SiteFile,
) {
  const installation = createInstallation(siteFile);
  const entries = await findAffectedEntries(database, installation);
  return groupEntries(
    checkEntries(entries, installation, createHardware(siteFile)),
    listMissingIds,
  );
}

/** Leaves out a controller whose device `siteFile` lists under another id. */
export async function findRemovedControllers(
  database: Queryable,
  siteFile: SiteFile,
): Promise<AbsentController[]> {
  const hardware = createHardware(siteFile);
  const controllers = await findAbsentControllers(
    database,
    createInstallation(siteFile),
  );
  return controllers.filter(
    ({device}) => !(device && hasDevice(hardware, device)),
  );
}

/** Deletes the entries that lack `missingId`, and returns them. */
export function deleteMissingEntries(
  database: Pool,
  siteFile: SiteFile,
  missingId: string,
): Promise<CheckedEntry[]> {
  return runCardTransaction(database, async transaction => {
    const entries = (await findEntriesByMissingId(transaction, siteFile)).get(
      missingId,
    );
    if (!entries) {
      return [];
    }
    await deleteEntries(transaction, entries);
    await incrementLevelRevisions(
      transaction,
      entries.filter(entry => !entry.isDisabled),
    );
    const levelGroups = groupEntries(entries, entry => [entry.accessLevelId]);
    await insertAuditEntries(
      transaction,
      null,
      [...levelGroups].map(([id, group]) =>
        createEntryDeletionAudit({id, name: group[0].accessLevelName}, group),
      ),
    );
    return entries;
  });
}

/**
 * Empties and secures the controller's device, then marks it as removed. Returns the number of cards deleted, or
 * null when it sent nothing: because of `isDeviceSkipped`, or because this database never managed the device.
 */
export async function removeController(
  database: Pool,
  siteFile: SiteFile,
  {id, name, device, siteIds}: AbsentController,
  isDeviceSkipped: boolean,
): Promise<number | null> {
  const driverName = driverNameSchema.parse(
    device?.driver ?? DEFAULT_DRIVER_NAME,
  );
  const driver = DRIVERS_BY_NAME[driverName];
  const controller = device && {id, connection: device.connection, wirings: []};
  const deletedCardCount =
    controller &&
    !isDeviceSkipped &&
    (await driver.isControllerManaged(controller, database))
      ? await driver.clearController(controller, siteFile[driverName])
      : null;

  await runInTransaction(database, async transaction => {
    await markControllerRemoved(
      transaction,
      id,
      device && getDeviceKey(device),
    );
    if (controller) {
      await driver.releaseController(controller, transaction);
    }
    await insertAuditEntry(transaction, null, {
      action: 'removeController',
      targetId: id,
      targetName: name,
      siteIds,
      after: {isEmptied: deletedCardCount !== null, deletedCardCount},
    });
  });
  return deletedCardCount;
}
