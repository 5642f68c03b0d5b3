import {randomUUID} from 'node:crypto';
import {insertAuditEntries} from '../audit/repository.js';
import type {Actor} from '../authorization/actor.js';
import {
  filterBySite,
  requireVisibleResource,
} from '../authorization/siteAccess.js';
import {convertToLocalTime} from '../common/localTime.js';
import {createNotFoundProblem} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import type {Lockdown, LockdownRequest} from '../equipment/lockdownSchemas.js';
import type {LockdownChange} from '../equipment/lockdownWriter.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import {getSiteName, type Installation} from '../installation/definition.js';
import {listSites} from '../installation/sites.js';
import {countWorkingCards} from './cardCountRepository.js';
import type {LockdownCardCount} from './cardCountSchemas.js';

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

export function listLockdownCardCounts(
  actor: Actor,
  {database, installation}: {database: Queryable; installation: Installation},
): Promise<LockdownCardCount[]> {
  return countWorkingCards(
    database,
    listSites(actor, installation).map(({id}) => id),
    convertToLocalTime(new Date(), installation.timeZone).date,
  );
}

/**
 * Returns the site's active lockdown if it has one, so that the second of two operators sees no
 * error. `respondersOnly` tightens that lockdown, and `allValid` never loosens it.
 */
export async function startLockdown(
  actor: Actor,
  {equipment, installation}: LockdownContext,
  {siteId, cardPolicy}: LockdownRequest,
): Promise<Lockdown> {
  requireVisibleResource(actor, {siteId}, 'site', siteId);
  const newLockdown: Lockdown = {
    id: randomUUID(),
    siteId,
    siteName: getSiteName(installation, siteId),
    startedAt: new Date().toISOString(),
    startedBy: actor.displayName,
    cardPolicy,
    isRecorded: true,
  };
  const lockdown = await equipment.changeLockdown(siteId, active => {
    if (!active) {
      return createLockdownChange(actor, newLockdown, 'start');
    }
    return active.cardPolicy === 'allValid' && cardPolicy === 'respondersOnly'
      ? createLockdownChange(actor, {...active, cardPolicy}, 'tighten')
      : undefined;
  });
  return lockdown ?? newLockdown;
}

export async function endLockdown(
  actor: Actor,
  {equipment}: LockdownContext,
  lockdownId: string,
): Promise<void> {
  const {siteId} = requireVisibleResource(
    actor,
    equipment.listLockdowns().find(({id}) => id === lockdownId),
    'active lockdown',
    lockdownId,
  );
  await equipment.changeLockdown(siteId, active => {
    if (active?.id !== lockdownId) {
      throw createNotFoundProblem('active lockdown', lockdownId);
    }
    return createLockdownChange(actor, active, 'end');
  });
}

function createAuditSnapshot(cardPolicy: Lockdown['cardPolicy'] | null) {
  return {
    isLockedDown: cardPolicy !== null,
    isRespondersOnly: cardPolicy === 'respondersOnly',
  };
}

function createLockdownChange(
  actor: Actor,
  lockdown: Lockdown,
  action: LockdownChange['action'],
): LockdownChange {
  const {cardPolicy} = lockdown;
  const time = action === 'start' ? new Date(lockdown.startedAt) : new Date();
  const {type, before, after} = (
    {
      start: {type: 'LockdownStarted', before: null, after: cardPolicy},
      tighten: {
        type: 'LockdownTightened',
        before: 'allValid',
        after: cardPolicy,
      },
      end: {type: 'LockdownEnded', before: cardPolicy, after: null},
    } as const
  )[action];
  return {
    action,
    lockdown,
    event: {
      type,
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
            action: `${action}Lockdown`,
            targetId: lockdown.siteId,
            targetName: lockdown.siteName,
            siteIds: lockdown.siteId,
            before: createAuditSnapshot(before),
            after: createAuditSnapshot(after),
          },
        ],
        time,
      ),
  };
}
