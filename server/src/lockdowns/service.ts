import {randomUUID} from 'node:crypto';
import {insertAuditEntries} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {
  filterBySite,
  requireVisibleResource,
} from '../authorization/siteAccess.js';
import {createNotFoundProblem} from '../common/problem.js';
import type {Lockdown} from '../equipment/lockdownSchemas.js';
import type {LockdownChange} from '../equipment/lockdownWriter.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import {getSiteName, type Installation} from '../installation/definition.js';

type LockdownContext = {
  installation: Installation;
  equipment: EquipmentSupervisor;
};

export function listLockdowns(
  actor: Actor,
  {equipment}: LockdownContext,
): Lockdown[] {
  return filterBySite(actor, equipment.listLockdowns());
}

/** Returns the site's active lockdown if it has one, so that the second of two operators sees no error. */
export async function startLockdown(
  actor: Actor,
  {equipment, installation}: LockdownContext,
  {siteId}: {siteId: string},
): Promise<Lockdown> {
  requireVisibleResource(actor, {siteId}, 'site', siteId);
  const lockdown: Lockdown = {
    id: randomUUID(),
    siteId,
    siteName: getSiteName(installation, siteId),
    startedAt: new Date().toISOString(),
    startedBy: actor.displayName,
    isRecorded: true,
  };
  const previous = await equipment.changeLockdown(
    createLockdownChange(actor, lockdown, true),
  );
  return previous ?? lockdown;
}

export async function endLockdown(
  actor: Actor,
  {equipment}: LockdownContext,
  lockdownId: string,
): Promise<void> {
  const lockdown = filterBySite(actor, equipment.listLockdowns()).find(
    ({id}) => id === lockdownId,
  );
  const previous =
    lockdown &&
    (await equipment.changeLockdown(
      createLockdownChange(actor, lockdown, false),
    ));
  if (previous?.id !== lockdownId) {
    throw createNotFoundProblem('active lockdown', lockdownId);
  }
}

function createLockdownChange(
  actor: Actor,
  lockdown: Lockdown,
  isActive: boolean,
): LockdownChange {
  const time = isActive ? new Date(lockdown.startedAt) : new Date();
  return {
    lockdown,
    isActive,
    event: {
      type: isActive ? 'LockdownStarted' : 'LockdownEnded',
      time,
      sourceId: lockdown.siteId,
      operatorName: actor.displayName,
    },
    writeAuditEntry: transaction =>
      insertAuditEntries(
        transaction,
        actor,
        [
          {
            action: isActive ? 'startLockdown' : 'endLockdown',
            targetId: lockdown.siteId,
            targetName: lockdown.siteName,
            siteIds: lockdown.siteId,
            before: {isLockedDown: !isActive},
            after: {isLockedDown: isActive},
          },
        ],
        time,
      ),
  };
}
