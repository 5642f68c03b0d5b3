import pg from 'pg';
import {acquireLock, runInLockedTransaction} from '../db/advisoryLocks.js';
import type {Queryable} from '../db/pool.js';
import {deferCardCounts, setLockTimeout} from './lockRepository.js';

const ROW_LOCK_TIMEOUT_MS = 50;
const LOCK_NOT_AVAILABLE_CODE = '55P03';

/**
 * Runs one change to cards or access levels at a time. Otherwise a level edit
 * and a concurrent assignment could each miss the other when they queue their sync.
 *
 * An `operation` that needs a row of a running bulk transaction is rolled back and run
 * again after it, so that it does not hold up other changes. It must have no other effect.
 */
export async function runCardTransaction<Result>(
  database: pg.Pool,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  try {
    return await runInLockedTransaction(
      database,
      'cardWriter',
      async transaction => {
        await setLockTimeout(transaction, ROW_LOCK_TIMEOUT_MS);
        return operation(transaction);
      },
    );
  } catch (error) {
    if (
      !(error instanceof pg.DatabaseError) ||
      error.code !== LOCK_NOT_AVAILABLE_CODE
    ) {
      throw error;
    }
    await runInLockedTransaction(database, 'bulkCardWriter', async () => {});
    return runCardTransaction(database, operation);
  }
}

/**
 * Runs a long change beside those of `runCardTransaction`. `operation` calls `lockCards` for its
 * last, short step, which excludes them until the commit and must allow for what they committed meanwhile.
 */
export function runBulkCardTransaction<Result>(
  database: pg.Pool,
  operation: (
    transaction: Queryable,
    lockCards: () => Promise<unknown>,
  ) => Promise<Result>,
): Promise<Result> {
  return runInLockedTransaction(
    database,
    'bulkCardWriter',
    async transaction => {
      await deferCardCounts(transaction);
      return operation(transaction, () =>
        acquireLock(transaction, 'cardWriter'),
      );
    },
  );
}
