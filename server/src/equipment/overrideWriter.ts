import type {NewEvent} from '../events/writer.js';
import type {AccessPointRecord} from './accessPointRecord.js';
import type {Override} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';
import type {EquipmentContext} from './equipmentContext.js';
import {updateOverrides} from './repository.js';

type OverrideChange = {
  record: AccessPointRecord;
  /** Receives the override as it is at the write. */
  getOverride: (previous: Override) => Override;
  event?: NewEvent;
  commandId?: string;
  /** Evaluated just before the write, when no lockdown can start until it has committed. */
  isSuperseded?: () => boolean;
};

/** Commits and then publishes `change`. Resolves with false when it was superseded instead. */
export type WriteOverride = (change: OverrideChange) => Promise<boolean>;

/** Changes that arrive during one transaction share the next, so a command to 1,000 doors takes few commits. */
export function createOverrideWriter(
  {events}: EquipmentContext,
  store: AccessPointStore,
): WriteOverride {
  const pendingChanges: OverrideChange[] = [];
  let nextBatch: Promise<Set<OverrideChange>> | undefined;

  async function writeBatch() {
    nextBatch = undefined;
    const changes = pendingChanges
      .splice(0)
      .filter(change => !change.isSuperseded?.());
    const overridesByRecord = new Map<AccessPointRecord, Override>();
    for (const {record, getOverride} of changes) {
      const previous = overridesByRecord.get(record) ?? record.override;
      overridesByRecord.set(record, getOverride(previous));
    }
    await events.runInTransaction(async (transaction, writeEvents) => {
      await updateOverrides(
        transaction,
        [...overridesByRecord].map(([record, {mode, unlockDeadline}]) => ({
          id: record.definition.id,
          mode,
          unlockUntil: unlockDeadline?.time ?? null,
        })),
      );
      await writeEvents(changes.flatMap(({event}) => event ?? []));
    });
    for (const {record, getOverride, commandId} of changes) {
      const override = getOverride(record.override);
      store.updateRecord(record, {override}, commandId);
    }
    return new Set(changes);
  }

  return async change => {
    pendingChanges.push(change);
    nextBatch ??= store.writeQueue.runTask(writeBatch);
    return (await nextBatch).has(change);
  };
}
