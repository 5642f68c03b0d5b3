import {fileURLToPath} from 'node:url';
import {runner} from 'node-pg-migrate';
import pg from 'pg';
import {onTestFinished} from 'vitest';
import {createEmptyDatabase} from './emptyDatabase.js';

/**
 * Creates a database with the migrations up to and including `migrationNumber`.
 * A test server that starts on `databaseUrl` applies the later ones.
 */
export async function createDatabaseAtMigration(migrationNumber: number) {
  const databaseUrl = await createEmptyDatabase();
  const database = new pg.Client(databaseUrl);
  await database.connect();
  onTestFinished(() => database.end());
  await runner({
    dbClient: database,
    dir: fileURLToPath(new URL('../../migrations', import.meta.url)),
    direction: 'up',
    migrationsTable: 'migrations',
    count: migrationNumber,
    log: () => {},
  });
  return {databaseUrl, database};
}
