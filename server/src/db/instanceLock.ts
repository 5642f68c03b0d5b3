import pg from 'pg';
import {StartupError} from '../startupError.js';
import {ADVISORY_LOCK_KEYS} from './advisoryLocks.js';
import {createConnectionError} from './connectionError.js';
import {getOnlyRow} from './pool.js';

const KEEP_ALIVE_DELAY_MS = 5000;

/**
 * Makes this process the only owner of the equipment. PostgreSQL frees the lock
 * with its connection, so after `onLost` another instance may be the owner.
 */
export async function acquireInstanceLock(
  databaseUrl: string,
  onLost: (error: Error) => void,
) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
  });
  await client.connect().catch((error: unknown) => {
    throw createConnectionError(databaseUrl, error);
  });

  const {isAcquired} = getOnlyRow(
    await client.query<{isAcquired: boolean}>(
      'SELECT pg_try_advisory_lock($1) AS "isAcquired"',
      [ADVISORY_LOCK_KEYS.instance],
    ),
  );
  if (!isAcquired) {
    await client.end();
    throw new StartupError(
      'Another Lintel server is already running on this database.',
    );
  }

  // A terminated connection emits several errors; only the first is reported.
  client.once('error', onLost);
  client.on('error', () => {});
  return {release: () => client.end()};
}
