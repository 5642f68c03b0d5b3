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
  const pendingEndsBySiteId = new Map<string, Promise<void>>();

  const listSiteRecords = (siteId: string) =>
    store.records.filter(({definition}) => definition.siteId === siteId);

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

    const siteRecords = listSiteRecords(lockdown.siteId);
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

  /** An opening whose commit was in progress at the start has reached memory since. */
  function dropLateOpenings({siteId}: Lockdown) {
    const records = listSiteRecords(siteId).filter(
      ({override}) => override.mode === 'open' || override.unlockDeadline,
    );
    for (const record of records) {
      store.updateRecord(record, {
        override: dropOpeningOverride(record.override),
      });
    }
    enforcer.enforceModes(records);
  }

  async function recordSecuring(change: LockdownChange) {
    const {action, lockdown} = change;
    if (action === 'start') {
      dropLateOpenings(lockdown);
    }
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
  return async function changeLockdown(
    siteId: string,
    getChange: (active: Lockdown | undefined) => LockdownChange | undefined,
  ): Promise<Lockdown | undefined> {
    while (pendingEndsBySiteId.has(siteId)) {
      // The caller that requested the end handles its failure.
      await pendingEndsBySiteId.get(siteId)?.catch(() => {});
    }
    const change = getChange(store.lockdownsBySiteId.get(siteId));
    if (change?.action === 'end') {
      const pendingEnd = store.writeQueue
        .runTask(() => endLockdown(change))
        .finally(() => pendingEndsBySiteId.delete(siteId));
      pendingEndsBySiteId.set(siteId, pendingEnd);
      await pendingEnd;
    } else if (change) {
      // Applied before its own commit and those ahead of it, which may be slow or fail.
      applyChange(change);
      await store.writeQueue.runTask(() => recordSecuring(change));
    }
    return store.lockdownsBySiteId.get(siteId);
  };
}
