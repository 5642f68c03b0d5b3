import type {Pool} from 'pg';
import type {AuditAction} from '../audit/actions.js';
import {insertAuditEntry} from '../audit/repository.js';
import {
  applySessionChanges,
  type SocketContext,
} from '../auth/sessionService.js';
import {hasSiteAccess} from '../authorization/siteAccess.js';
import {ProblemError} from '../common/problem.js';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import {isConstraintViolation, type Queryable} from '../db/pool.js';
import {
  findOperators,
  findSites,
  type OperatorKey,
  type OperatorRecord,
} from './repository.js';
import {
  requireAllRights,
  requireRemainingAdministrator,
  type Administrator,
} from './rules.js';
import type {OperatorView} from './schemas.js';
import {createSnapshot, describeOperator} from './views.js';

export type OperatorContext = Partial<SocketContext> & {database: Pool};

/** Shares the lock of sign-ins, so neither one of those nor two administrators removing each other can interleave. */
export async function runOperatorTransaction<Result>(
  {database, realtime}: OperatorContext,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const result = await runInLockedTransaction(
    database,
    'signIn',
    operation,
  ).catch((error: unknown) => {
    throw isConstraintViolation(error, 'operators_username_key')
      ? new ProblemError(
          'USERNAME_IN_USE',
          'An operator with this username already exists',
        )
      : error;
  });
  // The command-line tool has no sockets, and leaves them to the server's periodic check.
  if (realtime) {
    await applySessionChanges({realtime});
  }
  return result;
}

/** Returns an operator whom `actor` may change. One who shares no site with `actor` is not found. */
export async function getManagedOperator(
  actor: Administrator,
  transaction: Queryable,
  key: OperatorKey,
): Promise<OperatorRecord> {
  const [operator] = await findOperators(transaction, key);
  if (
    !operator ||
    (actor &&
      operator.siteIds &&
      !hasSiteAccess(actor, operator.siteIds, 'some'))
  ) {
    throw new ProblemError(
      'NOT_FOUND',
      `Operator "${'id' in key ? key.id : key.username}" does not exist`,
    );
  }
  requireAllRights(actor, operator);
  return operator;
}

/** Checks the rights that the write has left operator `id` with, audits it, and returns the operator. */
export async function completeChange(
  actor: Administrator,
  transaction: Queryable,
  {
    action,
    id,
    before,
  }: {action: AuditAction; id: string; before?: OperatorRecord},
): Promise<OperatorView> {
  const after = await getManagedOperator(null, transaction, {id});
  requireAllRights(actor, after);
  if (before) {
    requireRemainingAdministrator(
      actor,
      before,
      await findOperators(transaction),
    );
  }
  const sites = await findSites(transaction);
  await insertAuditEntry(transaction, actor, {
    action,
    targetId: id,
    targetName: after.displayName,
    siteIds: listAffectedSiteIds(before ?? after, after),
    before: before && createSnapshot(before, sites),
    after: createSnapshot(after, sites),
  });
  return describeOperator(actor, after);
}

function listAffectedSiteIds(before: OperatorRecord, after: OperatorRecord) {
  return (
    before.siteIds && after.siteIds && [...before.siteIds, ...after.siteIds]
  );
}
