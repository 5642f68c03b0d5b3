import type {Schemas, SocketMessage} from '../api/types';
import {listAttentionDoors, needsAttention, type Door} from './doors';
import type {ElevatorCab, Floor} from './elevators';

export type Lockdown = Schemas['Lockdown'];

export type LockdownTarget = {id: string; isSecured: boolean} & (
  {type: 'door'; door: Door} | {type: 'floor'; floor: Floor; cabName: string}
);

/** A site has at most one active lockdown. */
export function applyLockdownMessages(
  lockdowns: Lockdown[],
  messages: SocketMessage[],
): Lockdown[] {
  const lockdownsBySiteId = new Map(
    lockdowns.map(lockdown => [lockdown.siteId, lockdown]),
  );
  for (const message of messages.filter(item => item.kind === 'lockdown')) {
    if (message.isActive) {
      lockdownsBySiteId.set(message.siteId, message);
    } else if (lockdownsBySiteId.get(message.siteId)?.id === message.id) {
      lockdownsBySiteId.delete(message.siteId);
    }
  }
  return [...lockdownsBySiteId.values()];
}

/** Lists a site's doors, most urgent first, then its floors. */
export function listLockdownTargets(
  siteId: string,
  doors: Door[],
  cabs: ElevatorCab[],
): LockdownTarget[] {
  const siteDoors = doors.filter(door => door.siteId === siteId);
  const doorTargets = [
    ...listAttentionDoors(siteDoors),
    ...siteDoors.filter(door => !needsAttention(door)),
  ].map((door): LockdownTarget => ({
    type: 'door',
    id: door.id,
    isSecured: door.isSecured,
    door,
  }));
  const floorTargets = cabs
    .filter(cab => cab.siteId === siteId)
    .flatMap(cab =>
      cab.floors.map((floor): LockdownTarget => ({
        type: 'floor',
        id: floor.id,
        isSecured: floor.isSecured,
        floor,
        cabName: cab.name,
      })),
    );
  return [...doorTargets, ...floorTargets];
}

/** A Lock outlasts a lockdown, and every other override ends with it. */
export function willUnlockAfterLockdown(target: LockdownTarget): boolean {
  const {isUnlockPlanned, overrideMode} =
    target.type === 'door' ? target.door : target.floor;
  return isUnlockPlanned && overrideMode !== 'controlled';
}

export function countSecuredTargets(targets: LockdownTarget[]): number {
  return targets.filter(target => target.isSecured).length;
}
