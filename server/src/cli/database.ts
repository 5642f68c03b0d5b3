import pg from 'pg';
import {ProblemError} from '../common/problem.js';
import {createConnectionError} from '../db/connectionError.js';
import {acquireInstanceLock} from '../db/instanceLock.js';
import {runMigrations} from '../db/migrate.js';
import {createPool} from '../db/pool.js';
import {parseDatabaseUrl} from '../runtime/config.js';
import {createLogger} from '../runtime/logger.js';
import {exitOnInstanceLockLost} from '../runtime/processLifecycle.js';
import {StartupError} from '../runtime/startupError.js';
import {parseArguments, type CliCommand, type CliContext} from './command.js';

const UNDEFINED_TABLE_CODE = '42P01';

export async function runWithDatabase<Result>(
  {environment}: CliContext,
  operation: (database: pg.Pool) => Promise<Result>,
): Promise<Result> {
  const databaseUrl = parseDatabaseUrl(environment);
  const database = createPool(databaseUrl, createLogger('silent'), 1);
  try {
    const client = await database.connect().catch((error: unknown) => {
      throw createConnectionError(databaseUrl, error);
    });
    client.release();
    return await operation(database);
  } catch (error) {
    if (error instanceof ProblemError) {
      throw new StartupError(`${error.message}.`);
    }
    if (!(error instanceof pg.DatabaseError)) {
      throw error;
    }
    throw error.code === UNDEFINED_TABLE_CODE
      ? new StartupError(`${error.message}. Run "npm run migrate" first.`)
      : createConnectionError(databaseUrl, error);
  } finally {
    await database.end();
  }
}

export const migrateCommand: CliCommand = {
  name: 'migrate',
  summary: 'Apply the pending database migrations. The server must be stopped.',
  async run(context, args) {
    parseArguments(args, 0, {});
    // The lock keeps the schema from changing under a running server.
    const instanceLock = await acquireInstanceLock(
      parseDatabaseUrl(context.environment),
    );
    void instanceLock.loss.then(exitOnInstanceLockLost);
    const migrationNames = await runWithDatabase(
      context,
      runMigrations,
    ).finally(instanceLock.release);
    migrationNames.forEach(name => context.printLine(`Applied ${name}`));
    context.printLine('The database is up to date.');
  },
};
