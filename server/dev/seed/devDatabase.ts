import pg from 'pg';
import {createConnectionError} from '../../src/db/connectionError.js';
import {acquireInstanceLock} from '../../src/db/instanceLock.js';
import {runMigrations} from '../../src/db/migrate.js';
import {getOnlyRow, type Queryable} from '../../src/db/pool.js';
import {exitOnInstanceLockLost} from '../../src/runtime/processLifecycle.js';
import {StartupError} from '../../src/runtime/startupError.js';
import {createDatabaseIfMissing} from '../databaseAdministration.js';

/** The table dev_seed exists only in a database of the dev entry, and has a row once seeding has finished. */
type SeedStatus = 'empty' | 'interrupted' | 'seeded' | 'foreign';

/** Creates and migrates the database. One with tables from anywhere else is refused unchanged. */
export async function prepareDevDatabase(
  databaseUrl: string,
): Promise<{isSeeded: boolean}> {
  await createDatabaseIfMissing(databaseUrl);
  // The lock keeps this process from resetting a database that another is still seeding.
  const lock = await acquireInstanceLock(databaseUrl);
  void lock.loss.then(exitOnInstanceLockLost);
  const database = new pg.Pool({connectionString: databaseUrl, max: 1});
  try {
    const status = await readSeedStatus(database);
    if (status === 'foreign') {
      throw new StartupError(
        `Database "${new URL(databaseUrl).pathname.slice(1)}" holds tables that the dev server did not create. Set DATABASE_URL to a new or empty database.`,
      );
    }
    if (status === 'interrupted') {
      await database.query('DROP SCHEMA public CASCADE; CREATE SCHEMA public');
    }
    await database.query('CREATE TABLE IF NOT EXISTS dev_seed ()');
    await runMigrations(database);
    return {isSeeded: status === 'seeded'};
  } catch (error) {
    throw error instanceof pg.DatabaseError
      ? createConnectionError(databaseUrl, error)
      : error;
  } finally {
    await database.end();
    await lock.release();
  }
}

export async function markSeedFinished(database: Queryable): Promise<void> {
  await database.query('INSERT INTO dev_seed DEFAULT VALUES');
}

async function readSeedStatus(database: Queryable): Promise<SeedStatus> {
  const {hasTables, hasMarker} = getOnlyRow(
    await database.query<{hasTables: boolean; hasMarker: boolean}>(
      `SELECT EXISTS (SELECT FROM pg_stat_user_tables) AS "hasTables",
         to_regclass('dev_seed') IS NOT NULL AS "hasMarker"`,
    ),
  );
  if (!hasMarker) {
    return hasTables ? 'foreign' : 'empty';
  }
  const {rowCount} = await database.query('SELECT FROM dev_seed');
  return rowCount === 0 ? 'interrupted' : 'seeded';
}
