import {
  createDatabaseNotWritableProblem,
  ProblemError,
} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import type {DatabaseMonitor} from './databaseMonitor.js';
import {isDatabaseReachable} from './healthRepository.js';

export async function checkHealth({
  database,
  databaseMonitor,
}: {
  database: Queryable;
  databaseMonitor: DatabaseMonitor;
}) {
  if (!(await isDatabaseReachable(database))) {
    throw new ProblemError(
      'DATABASE_UNAVAILABLE',
      'PostgreSQL does not respond',
    );
  }
  if (!databaseMonitor.isWritable()) {
    throw createDatabaseNotWritableProblem();
  }
  return {status: 'ok' as const};
}
