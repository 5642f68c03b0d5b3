import type {Queryable} from '../db/pool.js';
import type {NewEvent} from '../events/writer.js';
import {dropOpeningOverride} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';
import type {EquipmentContext} from './equipmentContext.js';
import {deleteLockdown, insertLockdown} from './lockdownRepository.js';
import type {Lockdown} from './lockdownSchemas.js';
import type {ModeEnforcer} from './modeEnforcer.js';
import {clearOpeningOverrides} from './repository.js';

export type LockdownChange = {
  lockdown: Lockdown;
  isActive: boolean;
  event: NewEvent;
  writeAuditEntry: (transaction: Queryable) => Promise<unknown>;
};

/** Starts and ends lockdowns. Both drop the site's opening overrides and keep its Locks. */
export function createLockdownWriter(
  {deferredWrites, events, realtime}: EquipmentContext,
  store: AccessPointStore,
  enforcer: ModeEnforcer,
) {
  function commitChange(change: LockdownChange): Promise<void> {
    const {lockdown} = change;
    return events.runInTransaction(async (transaction, writeEvents) => {
      await (change.isActive
        ? insertLockdown(transaction, lockdown)
        : deleteLockdown(transaction, lockdown.id));
      await clearOpeningOverrides(transaction, lockdown.siteId);
      await change.writeAuditEntry(transaction);
      await writeEvents([change.event]);
    });
  }

  function applyChange({lockdown, isActive}: LockdownChange) {
    if (isActive) {
      store.lockdownsBySiteId.set(lockdown.siteId, lockdown);
    } else {
      store.lockdownsBySiteId.delete(lockdown.siteId);
    }
    realtime.publish([{kind: 'lockdown', ...lockdown, isActive}]);

    const siteRecords = store.records.filter(
      ({definition}) => definition.siteId === lockdown.siteId,
    );
    for (const record of siteRecords) {
      store.updateRecord(record, {
        lockdown: isActive ? lockdown : null,
        override: dropOpeningOverride(record.override),
      });
    }
    enforcer.enforceModes(siteRecords);
  }

  function updateIsRecorded(lockdown: Lockdown, isRecorded: boolean) {
    if (lockdown.isRecorded !== isRecorded) {
      lockdown.isRecorded = isRecorded;
      realtime.publish([{kind: 'lockdown', ...lockdown, isActive: true}]);
    }
  }

  /** Secures the site before the commit, which may be slow or fail. */
  async function startLockdown(change: LockdownChange) {
    const {lockdown} = change;
    applyChange(change);
    let isRecorded = false;
    try {
      isRecorded = await deferredWrites.writeOrDefer(
        `lockdown of site ${lockdown.siteId} by ${lockdown.startedBy}`,
        () => commitChange(change).then(() => updateIsRecorded(lockdown, true)),
      );
    } finally {
      updateIsRecorded(lockdown, isRecorded);
    }
  }

  async function endLockdown(change: LockdownChange) {
    await deferredWrites.flush();
    await commitChange(change);
    applyChange(change);
  }

  /** Resolves with the site's lockdown from before the call. `change` is made only if that is another state, and for an end the same lockdown. */
  return function changeLockdown(
    change: LockdownChange,
  ): Promise<Lockdown | undefined> {
    return store.writeQueue.runTask(async () => {
      const previous = store.lockdownsBySiteId.get(change.lockdown.siteId);
      if (change.isActive ? !previous : previous?.id === change.lockdown.id) {
        await (change.isActive ? startLockdown(change) : endLockdown(change));
      }
      return previous;
    });
  };
}
