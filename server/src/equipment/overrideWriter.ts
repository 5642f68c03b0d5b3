import {isDatabaseOutageError} from '../db/connectionError.js';
import type {NewEvent} from '../events/writer.js';
import type {AccessPointRecord} from './accessPointRecord.js';
import type {Override} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';
import type {EquipmentContext} from './equipmentContext.js';
import {updateOverrides} from './repository.js';

export type OverrideChange = {
  record: AccessPointRecord;
  /** Receives the override as it is at the write. */
  getOverride: (previous: Override) => Override;
  event?: NewEvent;
  commandId?: string;
  /** Takes effect during a database outage too, and is stored afterwards. Only for a change that keeps nothing open. */
  isDeferrable?: boolean;
  /** Evaluated just before the write. A lockdown that starts during the write drops the change afterwards. */
  isSuperseded?: () => boolean;
};

type BatchResult = {appliedChanges: Set<OverrideChange>; error?: unknown};

/** Commits and then publishes `change`. Resolves with false when it was superseded instead. */
export type WriteOverride = (change: OverrideChange) => Promise<boolean>;

/** Changes that arrive during one transaction share the next, so a command to 1,000 doors takes few commits. */
export function createOverrideWriter(
  {deferredWrites, events}: EquipmentContext,
  store: AccessPointStore,
): WriteOverride {
  const pendingChanges: OverrideChange[] = [];
  let nextBatch: Promise<BatchResult> | undefined;

  /** Computes the resulting overrides now. The returned function commits them. */
  function prepareCommit(changes: OverrideChange[]) {
    const overridesByRecord = new Map<AccessPointRecord, Override>();
    for (const {record, getOverride} of changes) {
      const previous = overridesByRecord.get(record) ?? record.override;
      overridesByRecord.set(record, getOverride(previous));
    }
    return () =>
      events.runInTransaction(async (transaction, writeEvents) => {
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
  }

  function applyChanges(changes: OverrideChange[]) {
    for (const {record, getOverride, commandId} of changes) {
      const override = getOverride(record.override);
      store.updateRecord(record, {override}, commandId);
    }
    return new Set(changes);
  }

  async function writeBatch(): Promise<BatchResult> {
    nextBatch = undefined;
    const changes = pendingChanges
      .splice(0)
      .filter(change => !change.isSuperseded?.());
    try {
      await deferredWrites.flush();
      await prepareCommit(changes)();
    } catch (error) {
      const deferrableChanges = changes.filter(change => change.isDeferrable);
      if (deferrableChanges.length === 0 || !isDatabaseOutageError(error)) {
        throw error;
      }
      const ids = deferrableChanges.map(({record}) => record.definition.id);
      deferredWrites.deferWrite(
        `overrides of ${ids.join()}`,
        prepareCommit(deferrableChanges),
      );
      return {appliedChanges: applyChanges(deferrableChanges), error};
    }
    return {appliedChanges: applyChanges(changes)};
  }

  return async change => {
    pendingChanges.push(change);
    nextBatch ??= store.writeQueue.runTask(writeBatch);
    const {appliedChanges, error} = await nextBatch;
    if (error && !appliedChanges.has(change)) {
      throw error;
    }
    return appliedChanges.has(change);
  };
}
