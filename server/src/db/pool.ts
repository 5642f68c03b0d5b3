import pg from 'pg';
import type {Logger} from 'pino';
import {isDatabaseUnwritableError} from './connectionError.js';

/** A pool, or the client of an open transaction. */
export type Queryable = Pick<pg.Pool, 'query'>;

const CONNECTION_TIMEOUT_MS = 5000;
const IDLE_TRANSACTION_TIMEOUT_MS = 30_000;

export function createPool(
  databaseUrl: string,
  logger: Logger,
  maxConnectionCount = 10,
): pg.Pool {
  const types = new pg.TypeOverrides();
  // A calendar date stays a YYYY-MM-DD string; a Date would shift it by the process's time zone.
  types.setTypeParser(pg.types.builtins.DATE, value => value);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // Frees the locks of a transaction whose client vanished without closing its connection.
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    keepAliveInitialDelayMillis: CONNECTION_TIMEOUT_MS,
    max: maxConnectionCount,
    // For a millisecond query whose cost the planner overestimates, compilation adds up to
    // a second and starting parallel workers several milliseconds.
    options: '-c jit=off -c max_parallel_workers_per_gather=0',
    types,
  });
  // Without these listeners a dropped connection is an uncaught exception.
  pool.on('error', () => {});
  pool.on('connect', client => {
    client.on('error', error =>
      logger.warn({err: error}, 'Database connection lost'),
    );
  });
  return pool;
}

export async function runInTransaction<Result>(
  pool: pg.Pool,
  operation: (transaction: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    await client.query('ROLLBACK').then(
      // A connection keeps the default_transaction_read_only that it started with, so it is closed.
      () => client.release(isDatabaseUnwritableError(error)),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}

/** Returns the row of a statement that always yields one, such as INSERT ... RETURNING. */
export function getOnlyRow<Row extends pg.QueryResultRow>(
  result: pg.QueryResult<Row>,
): Row {
  const [row] = result.rows;
  if (!row) {
    throw new Error(`Expected one row from ${result.command}, received none`);
  }
  return row;
}

export function isConstraintViolation(
  error: unknown,
  constraintName: string,
): boolean {
  return (
    error instanceof pg.DatabaseError && error.constraint === constraintName
  );
}

/** True for a unique, foreign key or check violation (SQLSTATE class 23). */
export function isIntegrityViolation(error: unknown): boolean {
  return (
    error instanceof pg.DatabaseError && error.code?.startsWith('23') === true
  );
}
