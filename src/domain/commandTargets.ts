import type {Schemas} from '../api/types';
import type {CommandAction, CommandFailure} from './commands';

/** The live state of a door, floor or partition. */
export type CommandTarget =
  Schemas['Door'] | Schemas['Floor'] | Schemas['Partition'];

export type TargetStateKey =
  | `doors.states.${Schemas['Door']['state']}`
  | `elevators.states.${Schemas['Floor']['state'] | 'offline'}`
  | `intrusion.states.${Schemas['Partition']['state']}`;

function isDoor(target: CommandTarget): target is Schemas['Door'] {
  return 'unlockUntil' in target;
}

function isFloor(target: CommandTarget): target is Schemas['Floor'] {
  return 'cabId' in target;
}

export function isAccessPoint(
  target: CommandTarget,
): target is Schemas['Door'] | Schemas['Floor'] {
  return isDoor(target) || isFloor(target);
}

function isUnreachable(target: CommandTarget): boolean {
  return isFloor(target)
    ? target.isOffline
    : target.state === 'offline' || target.state === 'trouble';
}

export function getStateKey(target: CommandTarget): TargetStateKey {
  if (isDoor(target)) {
    return `doors.states.${target.state}`;
  }
  return isFloor(target)
    ? `elevators.states.${target.isOffline ? 'offline' : target.state}`
    : `intrusion.states.${target.state}`;
}

/**
 * A momentary unlock would end a timed one, and lock out the person for whom it was set.
 * Arming a partition in alarm could clear the alarm unseen.
 */
export function isActionApplicable(
  targets: CommandTarget[],
  action: CommandAction,
): boolean {
  const hasConflict = (target: CommandTarget) =>
    isDoor(target)
      ? action === 'unlockMomentary' && target.unlockUntil !== null
      : action === 'arm' && target.state === 'alarm';
  const areAllUnreachable = targets.length > 0 && targets.every(isUnreachable);
  return !areAllUnreachable && !targets.some(hasConflict);
}

/** Changes with what operators set, and not with a swipe. */
function getSettingKey(target: CommandTarget): string {
  return isAccessPoint(target)
    ? `${target.overrideMode} ${isDoor(target) && target.unlockUntil}`
    : target.state;
}

/** Lists the targets whose setting, alarm or connection differs from that in `previousTargets`. */
export function listChangedTargets(
  previousTargets: CommandTarget[],
  targets: CommandTarget[],
): CommandTarget[] {
  const getKey = (target: CommandTarget) =>
    [
      getSettingKey(target),
      isUnreachable(target),
      target.state === 'forced',
      target.state === 'heldOpen',
    ].join();
  const previousKeysById = new Map(
    previousTargets.map(target => [target.id, getKey(target)]),
  );
  return targets.filter(target => {
    const previousKey = previousKeysById.get(target.id);
    return previousKey !== undefined && previousKey !== getKey(target);
  });
}

function listFailureCauses(target: CommandTarget): CommandFailure[] {
  const causes: (CommandFailure | false | null)[] = [
    isUnreachable(target) && 'offline',
    isAccessPoint(target) && target.isLockedDown && 'lockdown',
    isAccessPoint(target) &&
      target.fault === 'relockUnavailable' &&
      'relockUnavailable',
  ];
  return causes.flatMap(cause => cause || []);
}

/** Lists the failures whose text is out of date once `previous` has become `target`. */
export function listOutdatedFailures(
  previous: CommandTarget,
  target: CommandTarget,
): CommandFailure[] {
  const causes = listFailureCauses(target);
  const endedCauses = listFailureCauses(previous).filter(
    cause => !causes.includes(cause),
  );
  return getSettingKey(previous) === getSettingKey(target)
    ? endedCauses
    : [...endedCauses, 'unconfirmed', 'deadlineExceeded', 'refused'];
}

/** What applies to the doors after a timed unlock. */
export function getSettingAfterTimedUnlock(
  targets: CommandTarget[],
): 'lock' | 'schedule' | 'mixed' {
  const lockCount = targets.filter(
    target => isDoor(target) && target.overrideMode === 'controlled',
  ).length;
  if (lockCount === 0) {
    return 'schedule';
  }
  return lockCount === targets.length ? 'lock' : 'mixed';
}
