import {randomUUID} from 'node:crypto';
import {insertAuditEntry} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {createNotFoundProblem} from '../common/problem.js';
import type {Publisher} from '../common/publisher.js';
import {NO_OVERRIDE} from '../equipment/accessPointRules.js';
import {
  deleteLockdown,
  insertLockdown,
} from '../equipment/lockdownRepository.js';
import type {LockdownMessage, Lockdown} from '../equipment/lockdownSchemas.js';
import {clearSiteOverrides} from '../equipment/repository.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import type {EventPipeline} from '../events/pipeline.js';
import {getSiteName, type Installation} from '../installation/definition.js';

type LockdownContext = {
  installation: Installation;
  equipment: EquipmentSupervisor;
  events: EventPipeline;
  realtime: Publisher<LockdownMessage>;
};

export function listLockdowns({equipment}: LockdownContext): Lockdown[] {
  return [...equipment.accessPoints.lockdownsBySiteId.values()];
}

/** Returns the site's active lockdown if it has one, so that the second of two operators sees no error. */
export function startLockdown(
  actor: Actor,
  context: LockdownContext,
  {siteId}: {siteId: string},
): Promise<Lockdown> {
  const {writeQueue, lockdownsBySiteId} = context.equipment.accessPoints;
  return writeQueue.runTask(async () => {
    const activeLockdown = lockdownsBySiteId.get(siteId);
    if (activeLockdown) {
      return activeLockdown;
    }
    const lockdown: Lockdown = {
      id: randomUUID(),
      siteId,
      siteName: getSiteName(context.installation, siteId),
      startedAt: new Date().toISOString(),
      startedBy: actor.displayName,
    };
    await commitLockdownChange(actor, context, lockdown, true);
    applyLockdownChange(context, lockdown, true);
    return lockdown;
  });
}

export function endLockdown(
  actor: Actor,
  context: LockdownContext,
  lockdownId: string,
): Promise<void> {
  return context.equipment.accessPoints.writeQueue.runTask(async () => {
    const lockdown = listLockdowns(context).find(({id}) => id === lockdownId);
    if (!lockdown) {
      throw createNotFoundProblem('active lockdown', lockdownId);
    }
    await commitLockdownChange(actor, context, lockdown, false);
    applyLockdownChange(context, lockdown, false);
  });
}

function commitLockdownChange(
  actor: Actor,
  {events}: LockdownContext,
  lockdown: Lockdown,
  isActive: boolean,
): Promise<void> {
  return events.runInTransaction(async (transaction, writeEvents) => {
    await (isActive
      ? insertLockdown(transaction, lockdown)
      : deleteLockdown(transaction, lockdown.id));
    await clearSiteOverrides(transaction, lockdown.siteId);
    await insertAuditEntry(transaction, actor, {
      action: isActive ? 'startLockdown' : 'endLockdown',
      targetId: lockdown.siteId,
      targetName: lockdown.siteName,
      before: {isLockedDown: !isActive},
      after: {isLockedDown: isActive},
    });
    await writeEvents([
      {
        type: isActive ? 'LockdownStarted' : 'LockdownEnded',
        time: new Date(),
        sourceId: lockdown.siteId,
        operatorName: actor.displayName,
      },
    ]);
  });
}

function applyLockdownChange(
  {equipment, realtime}: LockdownContext,
  lockdown: Lockdown,
  isActive: boolean,
): void {
  const {records, lockdownsBySiteId, publishState} = equipment.accessPoints;
  if (isActive) {
    lockdownsBySiteId.set(lockdown.siteId, lockdown);
  } else {
    lockdownsBySiteId.delete(lockdown.siteId);
  }
  realtime.publish([{kind: 'lockdown', ...lockdown, isActive}]);

  const siteRecords = records.filter(
    ({definition}) => definition.siteId === lockdown.siteId,
  );
  for (const record of siteRecords) {
    record.lockdown = isActive ? lockdown : null;
    record.override = NO_OVERRIDE;
    publishState(record);
  }
  equipment.enforceModes(siteRecords);
}
