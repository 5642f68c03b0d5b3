import type {Pool} from 'pg';
import {insertAuditEntry} from '../audit/repository.js';
import {ProblemError} from '../common/problem.js';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import type {Queryable} from '../db/pool.js';
import {findDeviceLockout, updateDeviceLockout} from './deviceRepository.js';
import {
  addSignInFailure,
  NO_LOCKOUT,
  requireNoLockout,
  type Lockout,
  type UnknownUsernameLockouts,
} from './lockout.js';
import {
  findOperatorForUpdate,
  findPasswordHash,
  updateLockout,
  type Operator,
} from './operatorRepository.js';
import {verifyPassword} from './passwords.js';

export type AuthenticationContext = {
  database: Pool;
  unknownUsernameLockouts: UnknownUsernameLockouts;
};

type Attempt = {
  username: string;
  /** Null when a session has already presented it, and only a code is checked. */
  password: string | null;
  deviceTokenHash: Buffer | undefined;
};

/** A returned ProblemError commits the transaction, and a thrown one rolls it back. */
export type AuthenticatedOperation<Result> = (
  transaction: Queryable,
  operator: Operator,
  resetFailureCount: () => Promise<void>,
) => Promise<Result | ProblemError>;

/**
 * Runs `operation` if the password is right and no lockout applies. A wrong password, and an
 * INVALID_CODE that `operation` returns, count against the device if the operator has signed in
 * on it before, and otherwise against the username.
 */
export async function runAuthenticated<Result>(
  {database, unknownUsernameLockouts}: AuthenticationContext,
  {username, password, deviceTokenHash}: Attempt,
  operation: AuthenticatedOperation<Result>,
): Promise<Result> {
  // Hashing is slow and anyone can request it, so it must not hold a connection.
  const passwordHash = await findPasswordHash(database, username);
  const isPasswordCorrect =
    password === null || (await verifyPassword(passwordHash, password));

  async function runAttempt(transaction: Queryable) {
    const operator = await findOperatorForUpdate(transaction, username);
    const deviceLockout =
      deviceTokenHash &&
      (await findDeviceLockout(transaction, username, deviceTokenHash));
    const lockout =
      deviceLockout ??
      operator ??
      unknownUsernameLockouts.get(username) ??
      NO_LOCKOUT;
    requireNoLockout(username, lockout);

    async function saveLockout(nextLockout: Lockout) {
      if (!operator) {
        unknownUsernameLockouts.set(username, nextLockout);
      } else if (deviceLockout) {
        await updateDeviceLockout(
          transaction,
          operator.id,
          nextLockout,
          deviceTokenHash,
        );
      } else {
        await updateLockout(transaction, operator.id, nextLockout);
      }
    }

    async function recordFailure({code, message}: ProblemError) {
      const nextLockout = addSignInFailure(lockout);
      await saveLockout(nextLockout);
      if (operator && nextLockout.lockedUntil) {
        await insertAuditEntry(
          transaction,
          {
            operatorId: operator.id,
            displayName: operator.displayName,
            siteIds: operator.siteIds,
          },
          {action: 'lockAccount'},
        );
      }
      return new ProblemError(code, message, {
        lockedUntil: nextLockout.lockedUntil?.toISOString(),
      });
    }

    // The hashes differ when the password was reset during the verification.
    if (
      !operator ||
      !isPasswordCorrect ||
      operator.passwordHash !== passwordHash
    ) {
      return recordFailure(
        new ProblemError(
          'INVALID_CREDENTIALS',
          'The username or the password is incorrect',
        ),
      );
    }
    if (operator.isDisabled) {
      throw new ProblemError(
        'ACCOUNT_LOCKED',
        `Operator "${username}" is disabled`,
      );
    }
    const outcome = await operation(transaction, operator, () =>
      saveLockout(NO_LOCKOUT),
    );
    return outcome instanceof ProblemError && outcome.code === 'INVALID_CODE'
      ? recordFailure(outcome)
      : outcome;
  }

  // The lock makes parallel attempts count, use codes and take seats one by one.
  const result = await runInLockedTransaction(database, 'signIn', runAttempt);
  if (result instanceof ProblemError) {
    throw result;
  }
  return result;
}
