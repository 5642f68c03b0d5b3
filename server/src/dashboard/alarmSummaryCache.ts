import {LRUCache} from 'lru-cache';
import type {Queryable} from '../db/pool.js';
import {
  findLatestChangeSequence,
  summarizeUnacknowledgedAlarms,
  type AlarmSummary,
} from '../events/repository.js';

/** The latest alarm's cardPhotoId can change without a new change sequence. */
const MAX_AGE_MS = 10_000;

export type AlarmSummaryCache = ReturnType<typeof createAlarmSummaryCache>;

/** Counting reads every open alarm, so all callers share one count for each change sequence, which every event write raises. */
export function createAlarmSummaryCache() {
  const summaries = new LRUCache<number, AlarmSummary[], Queryable>({
    max: 1,
    ttl: MAX_AGE_MS,
    // By default, evicting an entry fails the callers that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_changeSequence, _staleSummary, {context: database}) =>
      summarizeUnacknowledgedAlarms(database),
  });
  return {
    getSummaries: async (database: Queryable): Promise<AlarmSummary[]> =>
      summaries.forceFetch(await findLatestChangeSequence(database), {
        context: database,
      }),
  };
}
