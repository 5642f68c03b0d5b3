import type {Pool} from 'pg';
import {insertAuditEntry, type AuditSnapshot} from '../audit/repository.js';
import {isLockedOut} from '../auth/lockout.js';
import {
  findOperatorForUpdate,
  insertOperator,
  updateOperator,
  type Operator,
} from '../auth/operatorRepository.js';
import {deleteOperatorSessions} from '../auth/sessionRepository.js';
import {isConstraintViolation, runInTransaction} from '../db/pool.js';
import {StartupError} from '../runtime/startupError.js';

export async function createOperator(
  database: Pool,
  fields: Parameters<typeof insertOperator>[1],
): Promise<void> {
  await runInTransaction(database, async transaction => {
    const operator = await insertOperator(transaction, fields);
    await insertAuditEntry(transaction, null, {
      action: 'createOperator',
      targetId: operator.id,
      targetName: operator.displayName,
      after: createSnapshot(operator),
    });
  }).catch((error: unknown) => {
    throw isConstraintViolation(error, 'operators_username_key')
      ? new StartupError(`Operator "${fields.username}" already exists.`)
      : error;
  });
}

export function changeOperator(
  database: Pool,
  username: string,
  changes: Partial<Omit<Operator, 'id' | 'username' | 'displayName'>>,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const operator = await findOperatorForUpdate(transaction, username);
    if (!operator) {
      throw new StartupError(`Operator "${username}" does not exist.`);
    }
    const changedOperator = {...operator, ...changes};
    await updateOperator(transaction, changedOperator);

    const isPasswordReset = changes.passwordHash !== undefined;
    // Deleting a disabled operator's sessions keeps them from reviving when the operator is enabled.
    if (isPasswordReset || changes.isDisabled) {
      await deleteOperatorSessions(transaction, operator.id);
    }
    await insertAuditEntry(transaction, null, {
      action: isPasswordReset ? 'resetPassword' : 'updateOperator',
      targetId: operator.id,
      targetName: operator.displayName,
      before: createSnapshot(operator),
      after: createSnapshot(changedOperator),
    });
  });
}

export function getOperatorState(operator: Operator) {
  if (operator.isDisabled) {
    return 'disabled';
  }
  return isLockedOut(operator) ? 'locked' : 'active';
}

function createSnapshot(operator: Operator): AuditSnapshot {
  return {
    username: operator.username,
    state: getOperatorState(operator),
    permissions: operator.permissions,
  };
}
