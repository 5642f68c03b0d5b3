import pg from 'pg';
import {StartupError} from '../runtime/startupError.js';
import {ADVISORY_LOCK_KEYS} from './advisoryLocks.js';
import {createConnectionError} from './connectionError.js';
import {getOnlyRow} from './pool.js';

/**
 * Makes this process the only owner of the equipment. PostgreSQL frees the lock
 * with its connection, so after `onLost` another instance may be the owner.
 *
 * A connection can also die silently. This process then gives the lock up after
 * `timeoutMs` without a reply, well before PostgreSQL frees it for a successor.
 */
export async function acquireInstanceLock(
  databaseUrl: string,
  onLost: (error: Error) => void,
  timeoutMs = 10_000,
) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    // By default the lock of a host that lost power stays held for two hours.
    options: `-c idle_session_timeout=${3 * timeoutMs}`,
  });
  let isHeld = false;
  let heartbeatTimer: NodeJS.Timeout | undefined;

  function releaseLock() {
    isHeld = false;
    clearTimeout(heartbeatTimer);
    return client.end();
  }

  /** The connection stays open, so that a lock that is still held covers what `onLost` does. */
  function handleError(error: Error) {
    if (isHeld) {
      isHeld = false;
      onLost(error);
    }
  }

  function scheduleHeartbeat() {
    if (isHeld) {
      heartbeatTimer = setTimeout(
        () =>
          void client.query('SELECT 1').then(scheduleHeartbeat, handleError),
        timeoutMs / 5,
      );
    }
  }

  client.on('error', handleError);
  try {
    await client.connect();
    isHeld = getOnlyRow(
      await client.query<{isAcquired: boolean}>(
        'SELECT pg_try_advisory_lock($1) AS "isAcquired"',
        [ADVISORY_LOCK_KEYS.instance],
      ),
    ).isAcquired;
  } catch (error) {
    await releaseLock();
    throw createConnectionError(databaseUrl, error);
  }
  if (!isHeld) {
    await releaseLock();
    throw new StartupError(
      'Another Lintel server is already running on this database.',
    );
  }

  scheduleHeartbeat();
  return {release: releaseLock};
}
