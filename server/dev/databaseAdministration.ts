import {randomBytes} from 'node:crypto';
import pg from 'pg';
import {parseConfig} from '../src/runtime/config.js';
import {createConnectionError} from '../src/db/connectionError.js';
import {readDevEnvironment} from './environment.js';

export function createDatabaseIfMissing(
  databaseUrl: string,
  templateName = 'template0',
): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, async (client, databaseName) => {
    const {rowCount} = await client.query(
      'SELECT FROM pg_database WHERE datname = $1',
      [databaseName],
    );
    if (rowCount === 0) {
      await client.query(
        `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(templateName)}`,
      );
    }
  });
}

export function dropDatabase(databaseUrl: string): Promise<void> {
  return runOnMaintenanceDatabase(databaseUrl, async (client, databaseName) => {
    await client.query(
      `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
    );
  });
}

/** Creates a database with a random name beside the dev database, and returns its URL. Without `templateName` it is empty. */
export async function createTemporaryDatabase(
  templateName?: string,
): Promise<string> {
  const url = new URL(parseConfig(readDevEnvironment()).databaseUrl);
  url.pathname = `lintel_test_${randomBytes(6).toString('hex')}`;
  await createDatabaseIfMissing(url.href, templateName);
  return url.href;
}

async function runOnMaintenanceDatabase(
  databaseUrl: string,
  operation: (client: pg.Client, databaseName: string) => Promise<void>,
): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = decodeURIComponent(url.pathname.slice(1));
  url.pathname = 'postgres';
  const client = new pg.Client({
    connectionString: url.href,
    connectionTimeoutMillis: 10_000,
  });
  try {
    await client.connect();
    await operation(client, databaseName);
  } catch (error) {
    throw createConnectionError(databaseUrl, error);
  } finally {
    await client.end();
  }
}
