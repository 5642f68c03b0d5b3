import type {
  AccessPointMode,
  AccessPointStatus,
} from '../adapters/accessControl.js';
import type {LocalTime} from '../common/localTime.js';
import {isScheduleActive, type Schedule} from '../schedules/schedule.js';
import type {Lockdown} from './lockdownSchemas.js';
import type {DoorState, Floor} from './schemas.js';

/** What operators requested. `mode` stays in place during a timed unlock, and applies again after it. */
export type Override = {mode: AccessPointMode | null; unlockUntil: Date | null};

export const NO_OVERRIDE: Override = {mode: null, unlockUntil: null};

export type RequestedState = {
  override: Override;
  lockdown: Lockdown | null;
  unlockSchedule: Schedule | null;
};

export type ObservedState = {
  isOnline: boolean;
  /** The last one reported, which is kept while the controller is offline. */
  status: AccessPointStatus | null;
};

function isTimedUnlockActive({unlockUntil}: Override, now: Date) {
  return unlockUntil !== null && unlockUntil > now;
}

export function isOverridden(override: Override, now: Date): boolean {
  return override.mode !== null || isTimedUnlockActive(override, now);
}

/** A lockdown clears every override as it starts, so one that exists beside it was permitted during it. */
export function getRequiredMode(
  {override, lockdown, unlockSchedule}: RequestedState,
  now: Date,
  localTime: LocalTime,
): AccessPointMode {
  if (isTimedUnlockActive(override, now)) {
    return 'open';
  }
  if (override.mode) {
    return override.mode;
  }
  return !lockdown &&
    unlockSchedule &&
    isScheduleActive(unlockSchedule, localTime)
    ? 'open'
    : 'controlled';
}

export function getDoorState(
  {isOnline, status, override}: ObservedState & RequestedState,
  now: Date,
): DoorState {
  if (!isOnline || !status) {
    return 'offline';
  }
  if (status.alarm) {
    return status.alarm;
  }
  if (status.mode === 'open' && isTimedUnlockActive(override, now)) {
    return 'unlockedTimed';
  }
  return status.mode === 'open' || status.isRelayActive ? 'unlocked' : 'locked';
}

export function getFloorState({
  status,
  override,
  lockdown,
}: ObservedState & RequestedState): Floor['state'] {
  if (!override.mode && !lockdown) {
    return 'schedule';
  }
  return status?.mode === 'open' ? 'free' : 'secured';
}
