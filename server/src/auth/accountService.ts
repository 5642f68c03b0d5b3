import type {Actor} from '../authorization/actor.js';
import {ProblemError} from '../common/problem.js';
import type {TwoStepSetup} from '../common/twoStepSetup.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import {runInTransaction, type Queryable} from '../db/pool.js';
import {insertAccountAuditEntry} from './accountAudit.js';
import type {
  Account,
  PasswordChange,
  Reauthentication,
} from './accountSchemas.js';
import {
  runAuthenticated,
  type AuthenticatedOperation,
  type AuthenticationContext,
} from './authentication.js';
import {
  isTwoStepRequired,
  updatePassword,
  type Operator,
} from './operatorRepository.js';
import {hashNewPassword} from './passwords.js';
import {
  deleteOperatorSession,
  deleteOperatorSessions,
  findDeviceTokenHash,
  findOperatorSessions,
} from './sessionRepository.js';
import {applySessionChanges, type SocketContext} from './sessionService.js';
import {
  confirmTwoStepSetup,
  consumeCode,
  startTwoStepSetup,
  type TwoStepContext,
} from './twoStep.js';
import {deleteTwoStepKeys, findTwoStepKey} from './twoStepRepository.js';

type AccountContext = AuthenticationContext & SocketContext & TwoStepContext;

export async function getAccount(
  actor: Actor,
  {database}: {database: Queryable},
): Promise<Account> {
  const key = await findTwoStepKey(database, actor.operatorId, 'confirmed');
  const sessions = await findOperatorSessions(database, actor);
  return {
    isTwoStepRequired: await isTwoStepRequired(database, actor.operatorId),
    twoStepEnabledAt: key?.confirmedAt?.toISOString() ?? null,
    recoveryCodeCount: key?.recoveryCodeHashes.length ?? 0,
    sessions: sessions.map(({id, deviceName, createdAt, lastSeenAt}) => ({
      id,
      deviceName,
      isCurrent: id === actor.sessionId,
      signedInAt: createdAt?.toISOString() ?? null,
      lastSeenAt: lastSeenAt.toISOString(),
    })),
  };
}

export async function changePassword(
  actor: Actor,
  context: AccountContext,
  {currentPassword: password, newPassword}: PasswordChange,
): Promise<void> {
  const passwordHash = await hashNewPassword(newPassword, {
    username: actor.username,
    password,
  });
  await runReauthenticated(
    actor,
    context,
    password,
    async (transaction, operator) => {
      await updatePassword(transaction, operator.id, passwordHash);
      await deleteOperatorSessions(transaction, operator.id, actor.sessionId);
      await deleteTwoStepKeys(transaction, operator.id, 'pending');
      await insertAccountAuditEntry(transaction, operator, 'changePassword');
      return storeWriteResult(transaction, actor, null);
    },
  );
}

/** A confirmed key stays valid until `enableTwoStep` replaces it. */
export function createTwoStepSetup(
  actor: Actor,
  context: AccountContext,
  {password, code}: Reauthentication,
): Promise<TwoStepSetup> {
  return runReauthenticated<TwoStepSetup>(
    actor,
    context,
    password,
    async (transaction, operator) =>
      (await checkCode(context, transaction, operator, code)) ??
      startTwoStepSetup(context, transaction, operator),
  );
}

export async function enableTwoStep(
  actor: Actor,
  context: AccountContext,
  code: string,
): Promise<void> {
  await runReauthenticated(
    actor,
    context,
    null,
    async (transaction, operator) =>
      (await confirmTwoStepSetup(context, transaction, operator, {
        code,
        keptSessionId: actor.sessionId,
      })) ?? storeWriteResult(transaction, actor, null),
  );
}

export async function disableTwoStep(
  actor: Actor,
  context: AccountContext,
  {password, code}: Reauthentication,
): Promise<void> {
  await runReauthenticated(
    actor,
    context,
    password,
    async (transaction, operator) => {
      if (operator.isTwoStepRequired) {
        throw new ProblemError(
          'NOT_PERMITTED',
          `isTwoStepRequired is set for operator "${operator.username}"`,
        );
      }
      const refusal = await checkCode(context, transaction, operator, code);
      if (refusal) {
        return refusal;
      }
      await deleteTwoStepKeys(transaction, operator.id, 'all');
      await insertAccountAuditEntry(transaction, operator, 'disableTwoStep');
      return storeWriteResult(transaction, actor, null);
    },
  );
}

/** Without `sessionId`, ends all but the actor's. Succeeds for an id that is no session of the actor, and changes nothing. */
export async function endOwnSessions(
  actor: Actor,
  context: Pick<AccountContext, 'database' | 'realtime'>,
  sessionId?: string,
): Promise<void> {
  const {operatorId: id, displayName, siteIds} = actor;
  await runInTransaction(context.database, async transaction => {
    const deletedCount = await (sessionId
      ? deleteOperatorSession(transaction, id, sessionId)
      : deleteOperatorSessions(transaction, id, actor.sessionId));
    if (deletedCount > 0) {
      await insertAccountAuditEntry(
        transaction,
        {id, displayName, siteIds},
        'endSessions',
      );
    }
  });
  await applySessionChanges(context);
}

/** Never resets the failure count, or knowing the password would allow unlimited guesses of the code. */
async function runReauthenticated<Result>(
  {username, sessionId}: Actor,
  context: AccountContext,
  password: string | null,
  operation: AuthenticatedOperation<Result>,
): Promise<Result> {
  const deviceTokenHash = await findDeviceTokenHash(
    context.database,
    sessionId,
  );
  const result = await runAuthenticated(
    context,
    {username, password, deviceTokenHash},
    operation,
  );
  await applySessionChanges(context);
  return result;
}

async function checkCode(
  context: AccountContext,
  transaction: Queryable,
  operator: Operator,
  code: string | undefined,
): Promise<ProblemError | undefined> {
  const key = await findTwoStepKey(transaction, operator.id, 'confirmed');
  return key && consumeCode(context, transaction, operator, {key, code});
}
