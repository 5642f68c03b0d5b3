import {insertAuditEntry} from '../audit/repository.js';
import {ProblemError} from '../common/problem.js';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import type {Queryable} from '../db/pool.js';
import type {Config} from '../runtime/config.js';
import {
  addSignInFailure,
  NO_LOCKOUT,
  requireNoLockout,
  type UnknownUsernameLockouts,
} from './lockout.js';
import {
  findOperatorForUpdate,
  findPasswordHash,
  updateLockout,
  type Operator,
} from './operatorRepository.js';
import {verifyPassword} from './passwords.js';
import type {SignInRequest, SignInResult} from './schemas.js';
import {
  deleteExpiredSessions,
  findSignedInOperatorIds,
} from './sessionRepository.js';
import {
  createSession,
  describeSession,
  type SessionContext,
} from './sessionService.js';

type SignInContext = SessionContext & {
  config: Config;
  unknownUsernameLockouts: UnknownUsernameLockouts;
};

export async function signIn(
  context: SignInContext,
  {username, password}: SignInRequest,
): Promise<SignInResult> {
  const {database, unknownUsernameLockouts} = context;
  // Hashing is slow and anyone can request it, so it must not hold a connection.
  const passwordHash = await findPasswordHash(database, username);
  const isPasswordCorrect = await verifyPassword(passwordHash, password);

  // The lock makes parallel attempts count, and take seats, one by one.
  // A failure returns null instead of throwing, so that its count commits.
  const result = await runInLockedTransaction(
    database,
    'signIn',
    async transaction => {
      const operator = await findOperatorForUpdate(transaction, username);
      const lockout =
        operator ?? unknownUsernameLockouts.get(username) ?? NO_LOCKOUT;
      requireNoLockout(username, lockout);
      if (!operator) {
        unknownUsernameLockouts.set(username, addSignInFailure(lockout));
        return null;
      }
      // The hashes differ when the password was reset during the verification.
      if (!isPasswordCorrect || operator.passwordHash !== passwordHash) {
        await recordSignInFailure(transaction, operator);
        return null;
      }
      if (operator.isDisabled) {
        throw new ProblemError(
          'ACCOUNT_LOCKED',
          `Operator "${username}" is disabled`,
        );
      }
      return startSession(context, transaction, operator);
    },
  );

  if (!result) {
    throw new ProblemError(
      'INVALID_CREDENTIALS',
      'The username or the password is incorrect',
    );
  }
  return result;
}

async function recordSignInFailure(
  transaction: Queryable,
  operator: Operator,
): Promise<void> {
  const lockout = addSignInFailure(operator);
  await updateLockout(transaction, operator.id, lockout);
  if (lockout.lockedUntil) {
    await insertAuditEntry(
      transaction,
      {operatorId: operator.id, displayName: operator.displayName},
      {action: 'lockAccount'},
    );
  }
}

async function startSession(
  context: SignInContext,
  transaction: Queryable,
  operator: Operator,
): Promise<SignInResult> {
  const {licenseSeatCount, sessionLifetimeMs} = context.config;
  const now = new Date();
  const seatedOperatorIds = await findSignedInOperatorIds(transaction, now);
  if (
    !seatedOperatorIds.includes(operator.id) &&
    seatedOperatorIds.length >= licenseSeatCount
  ) {
    throw new ProblemError(
      'LICENSE_SEATS_FULL',
      `All ${licenseSeatCount} license seats are in use`,
    );
  }

  await deleteExpiredSessions(transaction, now);
  await updateLockout(transaction, operator.id, NO_LOCKOUT);
  const {token, actor} = await createSession(
    transaction,
    operator,
    sessionLifetimeMs,
  );
  await insertAuditEntry(transaction, actor, {action: 'signIn'});
  return {token, ...describeSession(actor, context)};
}
