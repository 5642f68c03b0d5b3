import type {Pool} from 'pg';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import type {Queryable} from '../db/pool.js';

/**
 * Runs one change to cards or access levels at a time. Otherwise a level edit
 * and a concurrent assignment could each miss the other when they queue their sync.
 */
export function runCardTransaction<Result>(
  database: Pool,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runInLockedTransaction(database, 'cardWriter', operation);
}
