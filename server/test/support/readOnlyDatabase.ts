import pg from 'pg';
import {expect} from 'vitest';
import {ADVISORY_LOCK_KEYS} from '../../src/db/advisoryLocks.js';
import type {TestServer} from './testServer.js';

/** Applies to one database. Its connections are closed so that they take the setting, except the one with the instance lock. */
export async function setDatabaseReadOnly(
  databaseUrl: string,
  isReadOnly: boolean,
): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    options: '-c default_transaction_read_only=off',
  });
  await client.connect();
  await client.query(
    `ALTER DATABASE "${client.database}" SET default_transaction_read_only = ${isReadOnly}`,
  );
  await client.query(
    `SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity
     WHERE datname = current_database() AND backend_type = 'client backend' AND pid <> pg_backend_pid()
       AND pid NOT IN (SELECT pid FROM pg_locks WHERE locktype = 'advisory' AND objid = $1)`,
    [ADVISORY_LOCK_KEYS.instance],
  );
  await client.end();
}

/** Like `setDatabaseReadOnly`, and resolves once the server has detected the change. */
export async function setServerReadOnly(
  {context}: TestServer,
  isReadOnly: boolean,
): Promise<void> {
  await setDatabaseReadOnly(context.config.databaseUrl, isReadOnly);
  await expect
    .poll(() => {
      context.databaseMonitor.requestProbe();
      return context.databaseMonitor.isWritable();
    })
    .toBe(!isReadOnly);
}
