import {deleteExpiredIdempotencyKeys} from '../db/idempotencyKeys.js';
import type {Queryable} from '../db/pool.js';
import type {Jobs} from '../jobs/jobs.js';
import {deleteObsoleteReportFiles} from '../reports/fileRepository.js';

/** Deletes the rows that nothing reads any more, at start and every 10 minutes. */
export async function startPruning(
  database: Queryable,
  jobs: Jobs,
): Promise<void> {
  await jobs.startQueue(
    {name: 'pruning', cron: '*/10 * * * *', retryLimit: 0},
    async () => {
      await deleteObsoleteReportFiles(database);
      await deleteExpiredIdempotencyKeys(database);
    },
  );
}
