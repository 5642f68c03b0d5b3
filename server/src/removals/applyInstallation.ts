import {setChangeTime} from '../cardSync/lockRepository.js';
import type {EventPipeline} from '../events/pipeline.js';
import type {NewEvent} from '../events/writer.js';
import type {Installation} from '../installation/definition.js';
import {hasDevice, type Hardware} from '../installation/hardware.js';
import {saveInstallation} from '../installation/repository.js';
import {
  checkEntries,
  groupEntries,
  listLevelNames,
  listMissingIds,
  type CheckedEntry,
} from './entryBinding.js';
import {
  deleteEntries,
  findAbsentControllers,
  findAffectedEntries,
  markControllerRemoved,
  incrementLevelRevisions,
  insertDisabledEntries,
  insertEnabledEntries,
  type AbsentController,
} from './repository.js';

const hasMissingId = (entry: CheckedEntry) => listMissingIds(entry).length > 0;

/**
 * Stores `installation`, disables the level entries that it cannot serve, enables those that
 * it serves again, and raises the alarms. It takes no card lock, so it must precede every card writer.
 */
export function applyInstallation(
  events: EventPipeline,
  installation: Installation,
  hardware: Hardware,
): Promise<void> {
  return events.runInTransaction(async (transaction, writeEvents) => {
    const entries = checkEntries(
      await findAffectedEntries(transaction, installation),
      installation,
      hardware,
    );
    const absentControllers = await findAbsentControllers(
      transaction,
      installation,
    );
    await setChangeTime(transaction, new Date());
    await saveInstallation(transaction, installation, hardware);

    const changedEntries = entries.filter(
      entry => entry.isDisabled !== hasMissingId(entry),
    );
    await deleteEntries(transaction, entries);
    await insertDisabledEntries(transaction, entries.filter(hasMissingId));
    await insertEnabledEntries(
      transaction,
      entries.filter(entry => !hasMissingId(entry)),
    );
    await incrementLevelRevisions(transaction, changedEntries);

    const renamedControllers = absentControllers.filter(
      ({device}) => device && hasDevice(hardware, device),
    );
    for (const {id} of renamedControllers) {
      await markControllerRemoved(transaction, id, null);
    }

    await writeEvents([
      ...createEntryAlarms(changedEntries.filter(hasMissingId)),
      ...absentControllers
        .filter(
          controller =>
            !controller.isRemoved && !renamedControllers.includes(controller),
        )
        .map(createControllerAlarm),
    ]);
  });
}

/** One for each missing door or floor, and one for each missing schedule at each site that used it. */
function createEntryAlarms(entries: CheckedEntry[]): NewEvent[] {
  const entryGroups = groupEntries(entries, entry => [
    entry.isTargetMissing
      ? entry.targetId
      : `${entry.scheduleId} ${entry.siteId}`,
  ]);
  return [...entryGroups.values()].map(group => {
    const [
      {isTargetMissing, targetId, targetType, targetName, siteId, scheduleName},
    ] = group;
    const accessLevelCount = listLevelNames(group).length;
    const alarm = {type: 'LevelEntriesDisabled', time: new Date()} as const;
    return isTargetMissing
      ? {
          ...alarm,
          sourceId: targetId,
          removedSource: {
            type: targetType,
            name: targetName,
            siteIds: [siteId],
          },
          details: {accessLevelCount},
        }
      : {...alarm, sourceId: siteId, details: {accessLevelCount, scheduleName}};
  });
}

function createControllerAlarm({
  id,
  name,
  siteIds,
}: AbsentController): NewEvent {
  return {
    type: 'ControllerRemoved',
    time: new Date(),
    sourceId: id,
    removedSource: {type: 'panel', name, siteIds},
  };
}
