import {insertAuditEntry} from '../audit/repository.js';
import type {BaseContext} from '../context.js';
import {runInTransaction, type Queryable} from '../db/pool.js';
import {ProblemError} from '../http/problem.js';
import {
  findOperatorForUpdate,
  updateSignInFailures,
  type Operator,
} from './operatorRepository.js';
import {verifyPassword} from './passwords.js';
import type {SignInRequest, SignInResult} from './schemas.js';
import {deleteExpiredSessions, lockLicenseSeats} from './sessionRepository.js';
import {createSession, describeSession} from './sessionService.js';

const MAX_FAILED_SIGN_IN_COUNT = 5;
const LOCKOUT_DURATION_MS = 15 * 60_000;

export async function signIn(
  context: BaseContext,
  {username, password}: SignInRequest,
): Promise<SignInResult> {
  // A wrong password returns null instead of throwing, so that its failure count commits.
  const result = await runInTransaction(context.database, async transaction => {
    // The row lock makes parallel attempts count one by one.
    const operator = await findOperatorForUpdate(transaction, username);
    if (operator?.lockedUntil && operator.lockedUntil > new Date()) {
      throw new ProblemError(
        'ACCOUNT_LOCKED',
        `Operator "${username}" is locked after repeated failures`,
        {
          lockedUntil: operator.lockedUntil.toISOString(),
        },
      );
    }

    const isPasswordCorrect = await verifyPassword(
      operator?.passwordHash,
      password,
    );
    if (!operator) {
      return null;
    }
    if (!isPasswordCorrect) {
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
  });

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
  const failureCount = operator.failedSignInCount + 1;
  if (failureCount < MAX_FAILED_SIGN_IN_COUNT) {
    await updateSignInFailures(transaction, operator.id, failureCount, null);
    return;
  }
  await updateSignInFailures(
    transaction,
    operator.id,
    0,
    new Date(Date.now() + LOCKOUT_DURATION_MS),
  );
  await insertAuditEntry(
    transaction,
    {operatorId: operator.id, displayName: operator.displayName},
    {action: 'lockAccount'},
  );
}

async function startSession(
  context: BaseContext,
  transaction: Queryable,
  operator: Operator,
): Promise<SignInResult> {
  const {licenseSeatCount, sessionLifetimeMs} = context.config;
  const now = new Date();
  const seatedOperatorIds = await lockLicenseSeats(transaction, now);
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
  await updateSignInFailures(transaction, operator.id, 0, null);
  const {token, actor} = await createSession(
    transaction,
    operator,
    sessionLifetimeMs,
  );
  await insertAuditEntry(transaction, actor, {action: 'signIn'});
  return {token, ...describeSession(actor, context)};
}
