import {setTimeout} from 'node:timers/promises';
import pg from 'pg';
import {ProblemError} from '../common/problem.js';
import {acquireLock, runInLockedTransaction} from '../db/advisoryLocks.js';
import type {Queryable} from '../db/pool.js';
import {
  deferCardCounts,
  setChangeTime,
  setLockTimeout,
} from './lockRepository.js';

const ROW_LOCK_TIMEOUT_MS = 50;
const LOCK_NOT_AVAILABLE_CODE = '55P03';
const MAX_BULK_ATTEMPT_COUNT = 10;
const MAX_COMMIT_WAIT_MS = 200;

/** The revocations that wait for a row of the running bulk transaction. */
const waitingRevocationsByPool = new WeakMap<pg.Pool, Set<Promise<unknown>>>();

function getWaitingRevocations(database: pg.Pool): Set<Promise<unknown>> {
  const revocations = waitingRevocationsByPool.get(database) ?? new Set();
  waitingRevocationsByPool.set(database, revocations);
  return revocations;
}

const revocationCommitsByPool = new WeakMap<pg.Pool, Promise<unknown>>();

/** Resolves when the transaction of the latest revocation ends, or MAX_COMMIT_WAIT_MS after its start. */
export async function waitForRevocationCommit(database: pg.Pool) {
  await revocationCommitsByPool.get(database);
}

/** Makes `runBulkCardTransaction` roll back and run its operation again. */
export class BulkRestartError extends Error {}

/** A bulk operation that locks existing cards calls this between its statements. */
export function yieldToRevocations(database: pg.Pool): void {
  if (getWaitingRevocations(database).size > 0) {
    throw new BulkRestartError('One of the cards was revoked meanwhile');
  }
}

/**
 * Runs one change to cards or access levels at a time. Otherwise a level edit
 * and a concurrent assignment could each miss the other when they queue their sync.
 *
 * An `operation` that needs a row of a running bulk transaction is rolled back and run
 * again after it, so that it does not hold up other changes. It must have no other effect.
 * With `isRevocation`, the bulk transaction rolls back at its next `yieldToRevocations`.
 */
export async function runCardTransaction<Result>(
  database: pg.Pool,
  operation: (transaction: Queryable) => Promise<Result>,
  {isRevocation = false} = {},
): Promise<Result> {
  const commit = runInLockedTransaction(
    database,
    'cardWriter',
    async transaction => {
      await setLockTimeout(transaction, ROW_LOCK_TIMEOUT_MS);
      await setChangeTime(transaction, new Date());
      return operation(transaction);
    },
  );
  if (isRevocation) {
    revocationCommitsByPool.set(
      database,
      Promise.race([
        Promise.allSettled([commit]),
        setTimeout(MAX_COMMIT_WAIT_MS, undefined, {ref: false}),
      ]),
    );
  }
  try {
    return await commit;
  } catch (error) {
    if (
      !(error instanceof pg.DatabaseError) ||
      error.code !== LOCK_NOT_AVAILABLE_CODE
    ) {
      throw error;
    }
    const retry = runInLockedTransaction(
      database,
      'bulkCardWriter',
      async () => {},
    ).then(() => runCardTransaction(database, operation, {isRevocation}));
    const waitingRevocations = getWaitingRevocations(database);
    if (isRevocation) {
      waitingRevocations.add(retry);
    }
    return retry.finally(() => waitingRevocations.delete(retry));
  }
}

/**
 * Runs a long change beside those of `runCardTransaction`. `operation` calls `lockCards` for its
 * last, short step, which excludes them until the commit and must allow for what they committed meanwhile.
 * A BulkRestartError runs it again, so it must have no other effect.
 */
export async function runBulkCardTransaction<Result>(
  database: pg.Pool,
  operation: (
    transaction: Queryable,
    lockCards: () => Promise<unknown>,
  ) => Promise<Result>,
): Promise<Result> {
  for (let attemptCount = 1; ; attemptCount += 1) {
    try {
      return await runInLockedTransaction(
        database,
        'bulkCardWriter',
        async transaction => {
          await deferCardCounts(transaction);
          await setChangeTime(transaction, new Date());
          return operation(transaction, () =>
            acquireLock(transaction, 'cardWriter'),
          );
        },
      );
    } catch (error) {
      if (!(error instanceof BulkRestartError)) {
        throw error;
      }
      if (attemptCount === MAX_BULK_ATTEMPT_COUNT) {
        throw new ProblemError('REVISION_CONFLICT', error.message);
      }
      await Promise.allSettled(getWaitingRevocations(database));
    }
  }
}
