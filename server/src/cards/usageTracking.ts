import type {Queryable} from '../db/pool.js';
import type {Jobs} from '../jobs/jobs.js';
import {updateCardUsage} from './usageRepository.js';

/** Derives `lastUsedAt` from the stored events once a minute, so a swipe costs no extra write and no socket message. */
export async function startUsageTracking(
  database: Queryable,
  jobs: Jobs,
): Promise<void> {
  await jobs.startQueue(
    {name: 'cardUsage', cron: '* * * * *', retryLimit: 0},
    () => updateCardUsage(database),
  );
}
