import {LRUCache} from 'lru-cache';
import {ProblemError} from '../common/problem.js';

const MAX_FAILED_SIGN_IN_COUNT = 5;
const LOCKOUT_DURATION_MS = 15 * 60_000;
const MAX_UNKNOWN_USERNAME_COUNT = 10_000;

export type Lockout = {failedSignInCount: number; lockedUntil: Date | null};
export type UnknownUsernameLockouts = LRUCache<string, Lockout>;

export const NO_LOCKOUT: Lockout = {failedSignInCount: 0, lockedUntil: null};

/** A username that no operator has locks too, or five attempts would reveal which ones exist. */
export function createUnknownUsernameLockouts(): UnknownUsernameLockouts {
  return new LRUCache({max: MAX_UNKNOWN_USERNAME_COUNT});
}

export function addSignInFailure({failedSignInCount}: Lockout): Lockout {
  return failedSignInCount + 1 < MAX_FAILED_SIGN_IN_COUNT
    ? {failedSignInCount: failedSignInCount + 1, lockedUntil: null}
    : {
        failedSignInCount: 0,
        lockedUntil: new Date(Date.now() + LOCKOUT_DURATION_MS),
      };
}

function isLockedOut({lockedUntil}: Lockout): boolean {
  return lockedUntil !== null && lockedUntil > new Date();
}

export function requireNoLockout(username: string, lockout: Lockout): void {
  if (isLockedOut(lockout)) {
    throw new ProblemError(
      'ACCOUNT_LOCKED',
      `Operator "${username}" is locked after repeated failures`,
      {lockedUntil: lockout.lockedUntil?.toISOString()},
    );
  }
}
