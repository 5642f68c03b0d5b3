import type {Pool} from 'pg';
import {insertAuditEntry, type AuditSnapshot} from '../audit/repository.js';
import {isLockedOut} from '../auth/lockout.js';
import {
  findOperatorForUpdate,
  type Operator,
} from '../auth/operatorRepository.js';
import {deleteOperatorSessions} from '../auth/sessionRepository.js';
import type {Actor} from '../authorization/actor.js';
import {ProblemError} from '../common/problem.js';
import {isConstraintViolation, runInTransaction} from '../db/pool.js';
import {
  findSites,
  insertOperator,
  updateOperator,
  type NewOperator,
  type StoredSite,
} from './repository.js';

type OperatorContext = {database: Pool};

/** Null is the command-line tool. */
type Administrator = Actor | null;

export type OperatorChanges = Partial<
  Omit<Operator, 'id' | 'username' | 'displayName' | 'revision'>
>;

export async function createOperator(
  actor: Administrator,
  {database}: OperatorContext,
  fields: NewOperator,
): Promise<void> {
  await runInTransaction(database, async transaction => {
    const sites = await findSites(transaction);
    requireKnownSites(sites, fields.siteIds);
    const operator = await insertOperator(transaction, fields);
    await insertAuditEntry(transaction, actor, {
      action: 'createOperator',
      targetId: operator.id,
      targetName: operator.displayName,
      after: createSnapshot(operator, sites),
    });
  }).catch((error: unknown) => {
    throw isConstraintViolation(error, 'operators_username_key')
      ? new ProblemError(
          'INVALID_REQUEST',
          `Operator "${fields.username}" already exists`,
        )
      : error;
  });
}

export function changeOperator(
  actor: Administrator,
  {database}: OperatorContext,
  username: string,
  changes: OperatorChanges,
): Promise<void> {
  return runInTransaction(database, async transaction => {
    const operator = await findOperatorForUpdate(transaction, username);
    if (!operator) {
      throw new ProblemError(
        'NOT_FOUND',
        `Operator "${username}" does not exist`,
      );
    }
    const sites = await findSites(transaction);
    requireKnownSites(sites, changes.siteIds);
    const changedOperator = {...operator, ...changes};
    await updateOperator(transaction, changedOperator);

    const isPasswordReset = changes.passwordHash !== undefined;
    // Deleting a disabled operator's sessions keeps them from reviving when the operator is enabled.
    if (isPasswordReset || changes.isDisabled) {
      await deleteOperatorSessions(transaction, operator.id);
    }
    await insertAuditEntry(transaction, actor, {
      action: isPasswordReset ? 'resetPassword' : 'updateOperator',
      targetId: operator.id,
      targetName: operator.displayName,
      before: createSnapshot(operator, sites),
      after: createSnapshot(changedOperator, sites),
    });
  });
}

export function getOperatorState(operator: Operator) {
  if (operator.isDisabled) {
    return 'disabled';
  }
  return isLockedOut(operator) ? 'locked' : 'active';
}

function requireKnownSites(sites: StoredSite[], siteIds?: string[] | null) {
  const knownIds = sites.filter(site => !site.isRemoved).map(site => site.id);
  const unknownId = siteIds?.find(id => !knownIds.includes(id));
  if (unknownId !== undefined) {
    throw new ProblemError(
      'INVALID_REQUEST',
      `No site has id "${unknownId}". At the server's last start the site file listed: ${knownIds.join(', ') || 'none'}`,
    );
  }
}

function createSnapshot(
  operator: Operator,
  sites: StoredSite[],
): AuditSnapshot {
  return {
    username: operator.username,
    state: getOperatorState(operator),
    roles: operator.roles,
    permissions: operator.permissions,
    hasAllSites: operator.siteIds === null,
    sites: sites
      .filter(({id}) => operator.siteIds?.includes(id))
      .map(({name}) => name),
  };
}
