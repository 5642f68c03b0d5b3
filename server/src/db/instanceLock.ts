import {setTimeout as delay} from 'node:timers/promises';
import pg from 'pg';
import type {Logger} from 'pino';
import {StartupError} from '../runtime/startupError.js';
import {ADVISORY_LOCK_KEYS} from './advisoryLocks.js';
import {
  createConnectionError,
  isDatabaseUnavailableError,
} from './connectionError.js';
import {getOnlyRow} from './pool.js';

const DEFAULT_TIMEOUT_MS = 10_000;
const STANDBY_POLL_INTERVAL_MS = 500;
const STANDBY_RECONNECT_DELAY_MS = 1000;

/**
 * Makes this process the only owner of the equipment. PostgreSQL frees the lock
 * with its connection, so once `loss` resolves another instance may be the owner.
 */
export type InstanceLock = {loss: Promise<Error>; release: () => Promise<void>};

/**
 * Rejects if another process holds the lock. When the connection goes silent, this process
 * gives the lock up after `timeoutMs`, and PostgreSQL frees it after three times that.
 */
export function acquireInstanceLock(
  databaseUrl: string,
  timeoutMs = DEFAULT_TIMEOUT_MS,
): Promise<InstanceLock> {
  return connectAndLock(databaseUrl, timeoutMs, () => {
    throw new StartupError(
      'Another Lintel server is already running on this database.',
    );
  });
}

/** Waits while another process holds the lock or PostgreSQL is unreachable. Rejects for any other cause, such as a wrong password. */
export async function waitForInstanceLock(
  databaseUrl: string,
  logger: Logger,
): Promise<InstanceLock> {
  for (;;) {
    try {
      return await connectAndLock(databaseUrl, DEFAULT_TIMEOUT_MS, () =>
        delay(STANDBY_POLL_INTERVAL_MS),
      );
    } catch (error) {
      if (
        !(error instanceof StartupError) ||
        !isDatabaseUnavailableError(error.cause)
      ) {
        throw error;
      }
      logger.warn(error.message);
      await delay(STANDBY_RECONNECT_DELAY_MS);
    }
  }
}

/** Awaits `onLockTaken` after each attempt that finds the lock held by another process. */
async function connectAndLock(
  databaseUrl: string,
  timeoutMs: number,
  onLockTaken: () => Promise<void>,
): Promise<InstanceLock> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: timeoutMs,
    query_timeout: timeoutMs,
    // By default the lock of a host that lost power stays held for two hours.
    options: `-c idle_session_timeout=${3 * timeoutMs}`,
  });
  // An error between two attempts fails the next one. Without a listener it is an uncaught exception.
  client.on('error', () => {});
  try {
    await client.connect();
    while (!(await tryLock(client))) {
      await onLockTaken();
    }
  } catch (error) {
    await client.end();
    throw error instanceof StartupError
      ? error
      : createConnectionError(databaseUrl, error);
  }
  return monitorLock(client, timeoutMs / 5);
}

async function tryLock(client: pg.Client): Promise<boolean> {
  const {isAcquired, isReplica} = getOnlyRow(
    await client.query<{isAcquired: boolean; isReplica: boolean}>(
      'SELECT pg_try_advisory_lock($1) AS "isAcquired", pg_is_in_recovery() AS "isReplica"',
      [ADVISORY_LOCK_KEYS.instance],
    ),
  );
  // Advisory locks do not replicate, so a replica grants the lock that the primary has given to another process.
  if (isReplica) {
    throw new StartupError(
      'DATABASE_URL names a PostgreSQL replica. It must name the primary.',
    );
  }
  return isAcquired;
}

/** After a failed heartbeat the connection stays open, so the lock may still be held while the doors are secured. */
function monitorLock(
  client: pg.Client,
  heartbeatIntervalMs: number,
): InstanceLock {
  let isReleased = false;
  let heartbeatTimer: NodeJS.Timeout | undefined;

  const loss = new Promise<Error>(resolve => {
    function handleError(error: Error) {
      if (!isReleased) {
        resolve(error);
      }
    }

    function scheduleHeartbeat() {
      if (!isReleased) {
        heartbeatTimer = setTimeout(
          () =>
            void client.query('SELECT 1').then(scheduleHeartbeat, handleError),
          heartbeatIntervalMs,
        );
      }
    }

    client.on('error', handleError);
    scheduleHeartbeat();
  });

  return {
    loss,
    release() {
      isReleased = true;
      clearTimeout(heartbeatTimer);
      return client.end();
    },
  };
}
