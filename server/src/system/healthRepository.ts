import type {Queryable} from '../db/pool.js';

export function isDatabaseReachable(database: Queryable): Promise<boolean> {
  return database.query('SELECT 1').then(
    () => true,
    () => false,
  );
}
