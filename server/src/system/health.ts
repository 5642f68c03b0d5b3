import {ProblemError} from '../common/problem.js';
import type {Queryable} from '../db/pool.js';
import {isDatabaseReachable} from './healthRepository.js';

export async function checkHealth(database: Queryable) {
  if (!(await isDatabaseReachable(database))) {
    throw new ProblemError(
      'DATABASE_UNAVAILABLE',
      'PostgreSQL does not respond',
    );
  }
  return {status: 'ok' as const};
}
