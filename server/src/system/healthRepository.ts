import type {Queryable} from '../db/pool.js';

export function isDatabaseReachable(database: Queryable): Promise<boolean> {
  return database.query('SELECT 1').then(
    () => true,
    () => false,
  );
}

/** Allocates about 200 kB. An UPDATE would reuse space in its page, and so succeed on a full disk. */
export async function writeProbeTable(database: Queryable): Promise<void> {
  await database.query(
    'CREATE TEMPORARY TABLE write_probe ON COMMIT DROP AS SELECT generate_series(1, 5000)',
  );
}
