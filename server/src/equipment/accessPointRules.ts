import type {
  AccessPointMode,
  AccessPointStatus,
} from '../adapters/accessControl.js';
import type {PlanStatus} from '../calendar/planSchemas.js';
import type {ClockDeadline} from '../concurrency/deadline.js';
import type {Lockdown} from './lockdownSchemas.js';
import type {CardRestrictionState, DoorState, Floor} from './schemas.js';

/** What operators requested. Mode `controlled` stays during a timed unlock, and applies again after `unlockDeadline`. */
export type Override = Readonly<{
  mode: AccessPointMode | null;
  unlockDeadline: ClockDeadline | null;
}>;

export const NO_OVERRIDE: Override = {mode: null, unlockDeadline: null};

export type RequestedState = {
  override: Override;
  lockdown: Lockdown | null;
  /** What applies without an override and a lockdown. */
  planStatus: PlanStatus;
};

export type ObservedState = {
  isOnline: boolean;
  /** The last one reported, which is kept while the controller is offline. */
  status: Readonly<AccessPointStatus> | null;
};

/** An opening with `relockAt` requires the controller's own relock. */
export type RequiredMode = {mode: AccessPointMode; relockAt?: Date};

/** Returns the end of the timed unlock in progress. */
export function findUnlockEnd({unlockDeadline}: Override): Date | undefined {
  return unlockDeadline?.hasPassed() ? undefined : unlockDeadline?.time;
}

export function isOverridden(override: Override): boolean {
  return override.mode !== null || findUnlockEnd(override) !== undefined;
}

/** Keeps a Lock, and drops an Unlock and a timed unlock. */
export function dropOpeningOverride({mode}: Override): Override {
  return {mode: mode === 'open' ? null : mode, unlockDeadline: null};
}

/** A lockdown drops the opening overrides as it starts, so one that exists beside it was permitted during it. */
export function getRequiredMode({
  override,
  lockdown,
  planStatus,
}: RequestedState): RequiredMode {
  const unlockEnd = findUnlockEnd(override);
  if (unlockEnd) {
    return {mode: 'open', relockAt: unlockEnd};
  }
  if (override.mode) {
    return {mode: override.mode};
  }
  const {mode, nextChange} = planStatus;
  return mode === 'open' && !lockdown
    ? {
        mode: 'open',
        relockAt: nextChange ? new Date(nextChange.time) : undefined,
      }
    : {mode: 'controlled'};
}

/** Ignores `status.mode`, because a controller can report a mode that its relay does not follow. */
export function isSecured({isOnline, status}: ObservedState): boolean {
  return isOnline && !!status && !status.isRelayActive && !status.isContactOpen;
}

/** `isApplied`: the controller has read back the required restriction. `isReconciled`: it reaches all of its cards. */
export function getCardRestrictionState(
  state: Pick<RequestedState, 'lockdown'> & {
    cardRestrictionState: CardRestrictionState | null;
  },
  {isApplied, isReconciled}: {isApplied: boolean; isReconciled: boolean},
): CardRestrictionState | null {
  if (state.lockdown?.cardPolicy === 'respondersOnly') {
    return isApplied && isReconciled ? 'restricted' : 'restricting';
  }
  return state.cardRestrictionState && !isApplied ? 'restoring' : null;
}

export function getDoorState({
  isOnline,
  status,
  override,
}: ObservedState & RequestedState): DoorState {
  if (!isOnline || !status) {
    return 'offline';
  }
  if (status.alarm) {
    return status.alarm;
  }
  if (!status.isRelayActive) {
    return 'locked';
  }
  return status.mode === 'open' && findUnlockEnd(override)
    ? 'unlockedTimed'
    : 'unlocked';
}

export function getFloorState({
  status,
  override,
  lockdown,
}: ObservedState & RequestedState): Floor['state'] {
  if (!override.mode && !lockdown) {
    return 'schedule';
  }
  return status?.isRelayActive ? 'free' : 'secured';
}

/** Whether a console shows both statuses as one state, so that its start time stays. */
export function isSameDisplayedState(
  previous: AccessPointStatus,
  next: AccessPointStatus,
): boolean {
  const getStateKey = (status: AccessPointStatus) =>
    status.alarm ??
    (status.isRelayActive ? 'unlocked' : Boolean(status.isContactOpen));
  return getStateKey(previous) === getStateKey(next);
}
