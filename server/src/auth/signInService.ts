import {insertAuditEntry} from '../audit/repository.js';
import {ProblemError} from '../common/problem.js';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import type {Queryable} from '../db/pool.js';
import type {Config} from '../runtime/config.js';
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
import type {SignInRequest, SignInResult} from './schemas.js';
import {findSignedInOperatorIds} from './sessionRepository.js';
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
  // A failure returns its Lockout instead of throwing, so that its count commits.
  const result = await runInLockedTransaction(
    database,
    'signIn',
    async (transaction): Promise<SignInResult | Lockout> => {
      const operator = await findOperatorForUpdate(transaction, username);
      const lockout =
        operator ?? unknownUsernameLockouts.get(username) ?? NO_LOCKOUT;
      requireNoLockout(username, lockout);
      if (!operator) {
        const nextLockout = addSignInFailure(lockout);
        unknownUsernameLockouts.set(username, nextLockout);
        return nextLockout;
      }
      // The hashes differ when the password was reset during the verification.
      if (!isPasswordCorrect || operator.passwordHash !== passwordHash) {
        return recordSignInFailure(transaction, operator);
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

  if ('failedSignInCount' in result) {
    throw new ProblemError(
      'INVALID_CREDENTIALS',
      'The username or the password is incorrect',
      {lockedUntil: result.lockedUntil?.toISOString()},
    );
  }
  return result;
}

async function recordSignInFailure(
  transaction: Queryable,
  operator: Operator,
): Promise<Lockout> {
  const lockout = addSignInFailure(operator);
  await updateLockout(transaction, operator.id, lockout);
  if (lockout.lockedUntil) {
    await insertAuditEntry(
      transaction,
      {operatorId: operator.id, displayName: operator.displayName},
      {action: 'lockAccount'},
    );
  }
  return lockout;
}

async function startSession(
  context: SignInContext,
  transaction: Queryable,
  operator: Operator,
): Promise<SignInResult> {
  const {licenseSeatCount, sessionLifetimeMs} = context.config;
  const signedInOperatorIds = await findSignedInOperatorIds(
    transaction,
    new Date(),
  );
  if (
    !signedInOperatorIds.includes(operator.id) &&
    signedInOperatorIds.length >= licenseSeatCount
  ) {
    throw new ProblemError(
      'LICENSE_SEATS_FULL',
      `All ${licenseSeatCount} license seats are in use`,
    );
  }

  await updateLockout(transaction, operator.id, NO_LOCKOUT);
  const {actor, ...tokens} = await createSession(
    transaction,
    operator,
    sessionLifetimeMs,
  );
  await insertAuditEntry(transaction, actor, {action: 'signIn'});
  return {...tokens, ...describeSession(actor, context)};
}
