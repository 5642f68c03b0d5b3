import {LRUCache} from 'lru-cache';
import type {Queryable} from '../db/pool.js';
import {
  summarizeUnacknowledgedAlarms,
  type AlarmSummary,
} from '../events/groupRepository.js';
import {findLatestChangeSequence} from '../events/repository.js';
import type {SecurityEvent} from '../events/schemas.js';

/** The latest alarm's cardPhotoId can change without a new change sequence. */
const MAX_AGE_MS = 10_000;

export type AlarmSummaryCache = ReturnType<typeof createAlarmSummaryCache>;

/** Counting reads every alarm group, so all callers share one count for each change sequence, which every event write raises. */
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

export function selectWorstAlarm(
  summaries: AlarmSummary[],
): SecurityEvent | null {
  const [worstSummary] = summaries.toSorted(
    (first, second) =>
      second.severity - first.severity ||
      Date.parse(second.worst.time) - Date.parse(first.worst.time),
  );
  return worstSummary?.worst ?? null;
}
