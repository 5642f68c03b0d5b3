import type {Schemas, SocketMessage} from '../api/types';
import {listAttentionDoors, needsAttention, type Door} from './doors';
import type {ElevatorCab, Floor} from './elevators';

export type Lockdown = Schemas['Lockdown'];

export type CardPolicy = Schemas['CardPolicy'];

export const CARD_POLICIES: CardPolicy[] = ['allValid', 'respondersOnly'];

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

/** A running lockdown can only be tightened. */
export function getLockdownAction(
  lockdowns: Lockdown[],
  siteId: string,
  cardPolicy: CardPolicy,
): 'start' | 'tighten' | 'view' {
  const lockdown = lockdowns.find(item => item.siteId === siteId);
  if (!lockdown) {
    return 'start';
  }
  return cardPolicy === 'respondersOnly' && lockdown.cardPolicy !== cardPolicy
    ? 'tighten'
    : 'view';
}

/** `siteId` is null for all sites. */
export function getWorkingCardCount(
  cardCounts: Schemas['LockdownCardCount'][] | undefined,
  siteId: string | null,
  cardPolicy: CardPolicy,
): number | undefined {
  return cardCounts?.find(item => item.siteId === siteId)?.[cardPolicy];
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

export function isRestoringCards(target: LockdownTarget): boolean {
  const {cardRestrictionState} =
    target.type === 'door' ? target.door : target.floor;
  return cardRestrictionState === 'restoring';
}

export function countSecuredTargets(targets: LockdownTarget[]): number {
  return targets.filter(target => target.isSecured).length;
}
