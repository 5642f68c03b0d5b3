import {setTimeout as delay} from 'node:timers/promises';
import type PgBoss from 'pg-boss';
import {isDatabaseOutageError} from '../db/connectionError.js';
import type {Queryable} from '../db/pool.js';

const RETRY_DELAY_MS = 1000;

export function createBossDatabase(database: Queryable): PgBoss.Db {
  return {executeSql: (text, values) => database.query(text, values)};
}

/**
 * The connection of pg-boss's workers. pg-boss 10 does not await the statement that completes
 * or fails a job, so its rejection would end the process. A statement therefore repeats
 * during a database outage, and stays pending once `stopSignal` has aborted.
 */
export function createWorkerDatabase(
  database: Queryable,
  stopSignal: AbortSignal,
): PgBoss.Db {
  return {
    async executeSql(text, values) {
      while (!stopSignal.aborted) {
        try {
          return await database.query(text, values);
        } catch (error) {
          if (!stopSignal.aborted && !isDatabaseOutageError(error)) {
            throw error;
          }
          await delay(RETRY_DELAY_MS);
        }
      }
      return new Promise(() => {});
    },
  };
}
