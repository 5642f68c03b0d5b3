import {LRUCache} from 'lru-cache';
import type {Queryable} from '../db/pool.js';
import {
  findAdministrationCounts,
  type AdministrationCounts,
} from './repository.js';

const MAX_AGE_MS = 10_000;

export type AdministrationCache = ReturnType<typeof createAdministrationCache>;

/** Counting reads each of the day's audit entries, so all callers share one count for MAX_AGE_MS. */
export function createAdministrationCache(database: Queryable) {
  const counts = new LRUCache<number, AdministrationCounts>({
    max: 1,
    ttl: MAX_AGE_MS,
    // By default, evicting an entry fails the callers that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: dayStartMs =>
      findAdministrationCounts(database, new Date(dayStartMs)),
  });
  return {getCounts: (dayStart: Date) => counts.forceFetch(dayStart.getTime())};
}
