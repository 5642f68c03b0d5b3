import type {AuditAction} from '../audit/actions.js';
import {
  deleteOperatorDevices,
  updateDeviceLockout,
} from '../auth/deviceRepository.js';
import {NO_LOCKOUT} from '../auth/lockout.js';
import {updateLockout, updatePassword} from '../auth/operatorRepository.js';
import {hashPassword} from '../auth/passwords.js';
import {deleteOperatorSessions} from '../auth/sessionRepository.js';
import {createReadableSecret} from '../auth/tokens.js';
import {deleteTwoStepKeys} from '../auth/twoStepRepository.js';
import {hasSiteAccess} from '../authorization/siteAccess.js';
import {DAY_MS} from '../common/durations.js';
import {ProblemError} from '../common/problem.js';
import {requireCurrentRevision} from '../common/revision.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import {
  findOperators,
  findSites,
  insertOperator,
  updateOperatorFields,
  updateOperatorState,
  type OperatorKey,
  type OperatorRecord,
} from './repository.js';
import {
  requireAllRights,
  requireOtherOperator,
  type Administrator,
} from './rules.js';
import type {
  OperatorFields,
  OperatorView,
  OperatorWithPassword,
} from './schemas.js';
import {
  completeChange,
  getManagedOperator,
  runOperatorTransaction,
  type OperatorContext,
} from './transaction.js';
import {describeOperator} from './views.js';

const TEMPORARY_PASSWORD_LIFETIME_MS = DAY_MS;
/** 80 bits. */
const TEMPORARY_PASSWORD_GROUP_COUNT = 4;

export type OperatorChanges = Partial<OperatorFields & {revision: number}>;

/** Lists the operators whose sites all lie within the actor's. */
export async function listOperators(
  actor: Administrator,
  {database}: OperatorContext,
): Promise<OperatorView[]> {
  return (await findOperators(database))
    .filter(({siteIds}) => !actor || hasSiteAccess(actor, siteIds))
    .map(operator => describeOperator(actor, operator));
}

/** Without `password`, which only the command-line tool sets, the operator gets a temporary one. */
export async function createOperator(
  actor: Administrator,
  context: OperatorContext,
  fields: OperatorFields,
  password?: string,
): Promise<OperatorWithPassword> {
  requireAllRights(actor, {permissions: [], ...fields});
  const {temporaryPassword, ...storedPassword} =
    await preparePassword(password);
  const operator = await runOperatorTransaction(context, async transaction => {
    await requireKnownSites(transaction, fields.siteIds ?? []);
    const {id} = await insertOperator(transaction, {
      ...fields,
      ...storedPassword,
    });
    const view = await completeChange(actor, transaction, {
      action: 'createOperator',
      id,
    });
    await storeResult(actor, transaction, {...view, temporaryPassword: null});
    return view;
  });
  return {...operator, temporaryPassword};
}

export function updateOperator(
  actor: Administrator,
  context: OperatorContext,
  key: OperatorKey,
  {revision, ...fields}: OperatorChanges,
): Promise<OperatorView> {
  return changeOperator(actor, context, key, {
    action: 'updateOperator',
    async applyChange(transaction, operator) {
      requireCurrentRevision(operator.revision, revision ?? operator.revision);
      const changedOperator = {...operator, ...fields};
      requireAllRights(actor, changedOperator);
      // A site that has left the site file may stay.
      await requireKnownSites(
        transaction,
        fields.siteIds?.filter(id => !operator.siteIds?.includes(id)) ?? [],
      );
      await updateOperatorFields(transaction, changedOperator);
    },
  });
}

/** Keeps the second step. `password` is as in `createOperator`. */
export async function resetPassword(
  actor: Administrator,
  context: OperatorContext,
  key: OperatorKey,
  password?: string,
): Promise<OperatorWithPassword> {
  const {temporaryPassword, passwordHash, passwordExpiresAt} =
    await preparePassword(password);
  const operator = await changeOperator(actor, context, key, {
    action: 'resetPassword',
    extraStoredFields: {temporaryPassword: null},
    async applyChange(transaction, target) {
      requireOtherOperator(actor, target);
      const {id} = target;
      await updatePassword(transaction, id, passwordHash, passwordExpiresAt);
      await deleteTwoStepKeys(transaction, id, 'pending');
      await deleteOperatorSessions(transaction, id);
      await clearLockouts(transaction, target);
    },
  });
  return {...operator, temporaryPassword};
}

/** Also ends the sessions, because the usual cause is a lost phone. */
export function resetTwoStep(
  actor: Administrator,
  context: OperatorContext,
  key: OperatorKey,
): Promise<OperatorView> {
  return changeOperator(actor, context, key, {
    action: 'resetTwoStep',
    async applyChange(transaction, operator) {
      requireOtherOperator(actor, operator);
      await deleteTwoStepKeys(transaction, operator.id, 'all');
      await deleteOperatorSessions(transaction, operator.id);
      await clearLockouts(transaction, operator);
    },
  });
}

export function setOperatorState(
  actor: Administrator,
  context: OperatorContext,
  key: OperatorKey,
  {isDisabled}: {isDisabled: boolean},
): Promise<OperatorView> {
  return changeOperator(actor, context, key, {
    action: 'updateOperator',
    async applyChange(transaction, {id}) {
      await updateOperatorState(transaction, id, isDisabled);
      // Deleting them keeps them from reviving when the operator is enabled.
      if (isDisabled) {
        await deleteOperatorSessions(transaction, id);
        await deleteOperatorDevices(transaction, id);
      }
    },
  });
}

export function unlockOperator(
  actor: Administrator,
  context: OperatorContext,
  key: OperatorKey,
): Promise<OperatorView> {
  return changeOperator(actor, context, key, {
    action: 'updateOperator',
    applyChange: clearLockouts,
  });
}

export function endOperatorSessions(
  actor: Administrator,
  context: OperatorContext,
  key: OperatorKey,
): Promise<OperatorView> {
  return changeOperator(actor, context, key, {
    action: 'endSessions',
    applyChange: (transaction, {id}) => deleteOperatorSessions(transaction, id),
  });
}

type Change = {
  action: AuditAction;
  /** Completes the response to a repeated Idempotency-Key. */
  extraStoredFields?: {temporaryPassword: null};
  applyChange: (
    transaction: Queryable,
    operator: OperatorRecord,
  ) => Promise<unknown>;
};

function changeOperator(
  actor: Administrator,
  context: OperatorContext,
  key: OperatorKey,
  {action, extraStoredFields, applyChange}: Change,
): Promise<OperatorView> {
  return runOperatorTransaction(context, async transaction => {
    const before = await getManagedOperator(actor, transaction, key);
    await applyChange(transaction, before);
    const view = await completeChange(actor, transaction, {
      action,
      id: before.id,
      before,
    });
    await storeResult(actor, transaction, {...view, ...extraStoredFields});
    return view;
  });
}

async function storeResult(
  actor: Administrator,
  transaction: Queryable,
  result: OperatorView & {temporaryPassword?: null},
): Promise<void> {
  if (actor) {
    await storeWriteResult(transaction, actor, result);
  }
}

async function preparePassword(chosenPassword: string | undefined) {
  const password =
    chosenPassword ?? createReadableSecret(TEMPORARY_PASSWORD_GROUP_COUNT);
  const isTemporary = chosenPassword === undefined;
  return {
    passwordHash: await hashPassword(password),
    temporaryPassword: isTemporary ? password : null,
    passwordExpiresAt: isTemporary
      ? new Date(Date.now() + TEMPORARY_PASSWORD_LIFETIME_MS)
      : null,
  };
}

async function clearLockouts(transaction: Queryable, {id}: OperatorRecord) {
  await updateLockout(transaction, id, NO_LOCKOUT);
  await updateDeviceLockout(transaction, id, NO_LOCKOUT);
}

async function requireKnownSites(transaction: Queryable, siteIds: string[]) {
  const knownIds = (await findSites(transaction))
    .filter(site => !site.isRemoved)
    .map(site => site.id);
  const unknownId = siteIds.find(id => !knownIds.includes(id));
  if (unknownId !== undefined) {
    throw new ProblemError(
      'INVALID_REQUEST',
      `No site has id "${unknownId}". At the server's last start the site file listed: ${knownIds.join(', ') || 'none'}`,
    );
  }
}
