import PgBoss from 'pg-boss';
import type {TestProject} from 'vitest/node';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/databaseAdministration.js';
import {runMigrations} from '../../src/db/migrate.js';
import {createPool} from '../../src/db/pool.js';
import {createLogger} from '../../src/runtime/logger.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one database for the whole run. Copying it is faster than migrating each test server's own. */
export default async function createTemplateDatabase(project: TestProject) {
  const databaseUrl = await createTemporaryDatabase();
  const pool = createPool(databaseUrl, createLogger('silent'));
  await runMigrations(pool);
  await pool.query(PgBoss.getConstructionPlans('pgboss'));
  await pool.end();
  project.provide(
    'templateDatabaseName',
    new URL(databaseUrl).pathname.slice(1),
  );
  return () => dropDatabase(databaseUrl);
}
