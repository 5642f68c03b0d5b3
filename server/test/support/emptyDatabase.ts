import {onTestFinished} from 'vitest';
import {
  createTemporaryDatabase,
  dropDatabase,
} from '../../dev/databaseAdministration.js';

/** Returns the URL of a database with no tables, which exists until the current test ends. */
export async function createEmptyDatabase(): Promise<string> {
  const databaseUrl = await createTemporaryDatabase();
  onTestFinished(() => dropDatabase(databaseUrl));
  return databaseUrl;
}
