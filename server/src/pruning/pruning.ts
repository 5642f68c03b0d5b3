import {deleteSessionsEndedBefore} from '../auth/sessionRepository.js';
import {deleteCommandIdsReceivedBefore} from '../commands/repository.js';
import {DAY_MS} from '../common/durations.js';
import {deleteExpiredIdempotencyKeys} from '../db/idempotencyKeys.js';
import type {Jobs} from '../jobs/jobs.js';
import {deleteObsoleteReportFiles} from '../reports/fileRepository.js';
import {applyEventRetention, type RetentionContext} from './eventRetention.js';

/** Allows for a clock step or a database outage, after which an active session's stored times are outdated. */
const RETENTION_MS = 7 * DAY_MS;

/** Deletes the rows that nothing reads any more and the expired events, at start and every 10 minutes. */
export async function startPruning(
  context: RetentionContext,
  jobs: Jobs,
): Promise<void> {
  const {database} = context;
  await jobs.startQueue(
    {name: 'pruning', cron: '*/10 * * * *', retryLimit: 0},
    async (_data, {signal}) => {
      const cutoffTime = new Date(Date.now() - RETENTION_MS);
      await deleteSessionsEndedBefore(database, cutoffTime);
      await deleteCommandIdsReceivedBefore(database, cutoffTime);
      await deleteObsoleteReportFiles(database);
      await deleteExpiredIdempotencyKeys(database);
      await applyEventRetention(context, signal);
    },
  );
}
