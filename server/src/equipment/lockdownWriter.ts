import type {Queryable} from '../db/pool.js';
import type {NewEvent} from '../events/writer.js';
import {dropOpeningOverride} from './accessPointRules.js';
import type {AccessPointStore} from './accessPointStore.js';
import type {CardRestrictionEnforcer} from './cardRestrictionEnforcer.js';
import {markRestoresPending} from './cardRestrictionRepository.js';
import type {EquipmentContext} from './equipmentContext.js';
import {deleteLockdown, saveLockdown} from './lockdownRepository.js';
import type {Lockdown} from './lockdownSchemas.js';
import type {ModeEnforcer} from './modeEnforcer.js';
import {clearOpeningOverrides} from './repository.js';

export type LockdownChange = {
  action: 'start' | 'tighten' | 'end';
  lockdown: Lockdown;
  event: NewEvent;
  writeAuditEntry: (transaction: Queryable) => Promise<unknown>;
};

/** A start and an end drop the site's opening overrides and keep its Locks. A tightening keeps every override. */
export function createLockdownWriter(
  {deferredWrites, events, realtime}: EquipmentContext,
  store: AccessPointStore,
  enforcer: ModeEnforcer,
  cardRestrictions: CardRestrictionEnforcer,
) {
  function commitChange(change: LockdownChange): Promise<void> {
    const {action, lockdown} = change;
    return events.runInTransaction(async (transaction, writeEvents) => {
      await (action === 'end'
        ? deleteLockdown(transaction, lockdown.id)
        : saveLockdown(transaction, lockdown));
      if (action !== 'tighten') {
        await clearOpeningOverrides(transaction, lockdown.siteId);
      }
      if (action === 'end' && lockdown.cardPolicy === 'respondersOnly') {
        await markRestoresPending(transaction, lockdown.siteId);
      }
      await change.writeAuditEntry(transaction);
      await writeEvents([change.event]);
    });
  }

  function applyChange({action, lockdown}: LockdownChange) {
    const isActive = action !== 'end';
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
        override:
          action === 'tighten'
            ? record.override
            : dropOpeningOverride(record.override),
      });
    }
    enforcer.enforceModes(siteRecords);
    cardRestrictions.enforceRestrictions();
  }

  /** Ignores a `lockdown` that a tightening has replaced. */
  function updateIsRecorded(lockdown: Lockdown, isRecorded: boolean) {
    const isCurrent = store.lockdownsBySiteId.get(lockdown.siteId) === lockdown;
    if (isCurrent && lockdown.isRecorded !== isRecorded) {
      lockdown.isRecorded = isRecorded;
      realtime.publish([{kind: 'lockdown', ...lockdown, isActive: true}]);
    }
  }

  /** Applies a start or a tightening before the commit, which may be slow or fail. */
  async function secureSite(change: LockdownChange) {
    const {lockdown} = change;
    applyChange(change);
    let isRecorded = false;
    try {
      isRecorded = await deferredWrites.writeOrDefer(
        `lockdown of site ${lockdown.siteId} by ${change.event.operatorName} (${lockdown.cardPolicy})`,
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

  /** `getChange` receives the site's active lockdown. Resolves with the site's lockdown afterwards. */
  return function changeLockdown(
    siteId: string,
    getChange: (active: Lockdown | undefined) => LockdownChange | undefined,
  ): Promise<Lockdown | undefined> {
    return store.writeQueue.runTask(async () => {
      const change = getChange(store.lockdownsBySiteId.get(siteId));
      if (change) {
        await (change.action === 'end'
          ? endLockdown(change)
          : secureSite(change));
      }
      return store.lockdownsBySiteId.get(siteId);
    });
  };
}
