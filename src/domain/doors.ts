import type {Schemas} from '../api/types';
import {matchesSearch} from '../utils/text';
import type {CommandAction, CommandDraft} from './commands';
import {selectByState} from './equipment';

export type Door = Schemas['Door'];

/** `contactOpen` is a door that stands open with its lock engaged and no alarm yet. */
export type DisplayedDoorState = Door['state'] | 'contactOpen';

/** Most urgent first. */
const ATTENTION_STATES: Door['state'][] = ['forced', 'heldOpen', 'offline'];

export const DOOR_FILTERS = [
  'all',
  'attention',
  'unlocked',
  'overridden',
] as const;

export type DoorFilter = (typeof DOOR_FILTERS)[number];

const PREDICATE_BY_FILTER: Record<DoorFilter, (door: Door) => boolean> = {
  all: () => true,
  attention: needsAttention,
  unlocked: door =>
    door.state === 'unlocked' ||
    door.state === 'unlockedTimed' ||
    isLeftUnlocked(door),
  overridden: door => door.isOverridden,
};

export function needsAttention(door: Door): boolean {
  return ATTENTION_STATES.includes(door.state) || Boolean(door.fault);
}

export function getDisplayedState(door: Door): DisplayedDoorState {
  return door.state === 'locked' && door.isContactOpen
    ? 'contactOpen'
    : door.state;
}

/** True for an offline door that was unlocked when its controller last reported. */
export function isLeftUnlocked(door: Door): boolean {
  return door.state === 'offline' && door.reportedMode === 'open';
}

/** True for the two alarms of an open contact. */
export function isOpenAbnormally(
  state: Door['state'],
): state is 'forced' | 'heldOpen' {
  return state === 'forced' || state === 'heldOpen';
}

/** The action of a door's primary button. No command closes an open door. */
export function getSuggestedDoorAction(door: Door): CommandAction | undefined {
  if (isOpenAbnormally(door.state)) {
    return undefined;
  }
  return door.isOverridden ? 'returnToSchedule' : 'unlockMomentary';
}

export function createDoorDraft(
  door: Door,
  action: CommandAction,
): CommandDraft {
  return {
    targetType: 'door',
    targetIds: [door.id],
    targetName: door.name,
    action,
  };
}

export function listAttentionDoors(doors: Door[]): Door[] {
  return [
    ...selectByState(doors, ATTENTION_STATES),
    ...doors.filter(
      door => door.fault && !ATTENTION_STATES.includes(door.state),
    ),
  ];
}

export function filterDoors(doors: Door[], filter: DoorFilter): Door[] {
  return doors.filter(PREDICATE_BY_FILTER[filter]);
}

/** Without `site`, returns the doors of all sites. */
export function searchDoors(doors: Door[], search: string): Door[] {
  return search === ''
    ? doors
    : doors.filter(door =>
        matchesSearch(`${door.name} ${door.siteName}`, search),
      );
}

/** "12:04", or "1:59:30" from one hour up. */
export function formatCountdown(remainingMs: number): string {
  const secondCount = Math.max(0, Math.ceil(remainingMs / 1000));
  const hours = Math.floor(secondCount / 3600);
  const minutes = String(Math.floor(secondCount / 60) % 60);
  const seconds = String(secondCount % 60).padStart(2, '0');
  return hours > 0
    ? `${hours}:${minutes.padStart(2, '0')}:${seconds}`
    : `${minutes}:${seconds}`;
}
