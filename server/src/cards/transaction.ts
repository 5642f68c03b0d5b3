import type {Pool} from 'pg';
import {runInTransaction, type Queryable} from '../db/pool.js';
import {ProblemError} from '../http/problem.js';
import {lockCardWrites} from './writeRepository.js';

/**
 * Runs one change to cards or access levels at a time. Otherwise a level edit
 * and a concurrent assignment could each miss the other when they queue their sync.
 */
export function runCardTransaction<Result>(
  database: Pool,
  operation: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  return runInTransaction(database, async transaction => {
    await lockCardWrites(transaction);
    return operation(transaction);
  });
}

export function requireCurrentRevision(
  currentRevision: number,
  revision: number,
): void {
  if (revision !== currentRevision) {
    throw new ProblemError(
      'REVISION_CONFLICT',
      `revision is ${revision}, but the current revision is ${currentRevision}`,
    );
  }
}
