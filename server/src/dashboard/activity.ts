import {LRUCache} from 'lru-cache';
import {DateTime} from 'luxon';
import type {Actor} from '../authorization/actor.js';
import {
  filterBySite,
  getScopeKey,
  hasSiteAccess,
  type SiteScope,
} from '../authorization/siteAccess.js';
import {HOUR_MS} from '../common/durations.js';
import type {Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import {findHourCounts, findPersonCounts} from './activityRepository.js';
import {memoizeByKey} from './memoizeByKey.js';
import {ACTIVITY_HOUR_COUNT, type Activity} from './schemas.js';

const MAX_AGE_MS = 10_000;

type ActivitySources = {database: Queryable; installation: Installation};

export type ActivityCache = ReturnType<typeof createActivityCache>;

/** All requests and sockets share one load for MAX_AGE_MS, or until the next hour starts. */
export function createActivityCache(sources: ActivitySources) {
  const selectors = new LRUCache<number, (scope: SiteScope) => Activity>({
    max: 1,
    ttl: MAX_AGE_MS,
    // By default, evicting an entry fails the callers that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: toMs => loadActivity(sources, toMs),
  });
  return {
    getSelector() {
      const hourStart = DateTime.fromJSDate(new Date(), {
        zone: sources.installation.timeZone,
      }).startOf('hour');
      return selectors.forceFetch(hourStart.toMillis() + HOUR_MS);
    },
  };
}

export async function getActivity(
  actor: Actor,
  {activityCache}: {activityCache: ActivityCache},
): Promise<Activity> {
  const selectActivity = await activityCache.getSelector();
  return selectActivity(actor);
}

/** Loads the ACTIVITY_HOUR_COUNT hours before `toMs`, and returns a function that sums them for a scope without a query. */
async function loadActivity(
  {database, installation}: ActivitySources,
  toMs: number,
) {
  const from = new Date(toMs - ACTIVITY_HOUR_COUNT * HOUR_MS);
  const hourCounts = await findHourCounts(database, from, new Date(toMs));
  const personCounts = await findPersonCounts(database, from, new Date(toMs));

  const getSeries = memoizeByKey(getScopeKey, (scope: SiteScope) => {
    const rows = filterBySite(scope, hourCounts);
    function sumByHour(field: 'entryCount' | 'denialCount' | 'alarmCount') {
      const sums = Array<number>(ACTIVITY_HOUR_COUNT).fill(0);
      for (const row of rows) {
        sums[row.hourIndex] = (sums[row.hourIndex] ?? 0) + row[field];
      }
      return sums;
    }
    return {
      entryCounts: sumByHour('entryCount'),
      denialCounts: sumByHour('denialCount'),
      alarmCounts: sumByHour('alarmCount'),
      personCount: personCounts
        .filter(({siteIds}) => hasSiteAccess(scope, siteIds, 'some'))
        .reduce((sum, {count}) => sum + count, 0),
    };
  });

  return memoizeByKey(getScopeKey, (scope: SiteScope): Activity => ({
    from: from.toISOString(),
    total: getSeries(scope),
    sites: installation.sites
      .filter(({id}) => hasSiteAccess(scope, id))
      .map(({id}) => ({siteId: id, ...getSeries({siteIds: [id]})})),
  }));
}
