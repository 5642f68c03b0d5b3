import {LRUCache} from 'lru-cache';
import {getScopeKey, type SiteScope} from '../authorization/siteAccess.js';
import type {Queryable} from '../db/pool.js';
import {findAlarmGroups, findLatestGroupRevision} from './groupRepository.js';
import type {AlarmGroup, AlarmGroupQuery} from './groupSchemas.js';

/** An alarm's cardPhotoId can change without a new revision. */
const MAX_AGE_MS = 10_000;
const MAX_PAGE_COUNT = 20;

export type AlarmGroupCache = ReturnType<typeof createAlarmGroupCache>;

/** Every console requests the first page on connecting, so those with the same sites share one read per revision. */
export function createAlarmGroupCache(database: Queryable) {
  const pages = new LRUCache<
    string,
    AlarmGroup[],
    {query: AlarmGroupQuery; scope: SiteScope}
  >({
    max: MAX_PAGE_COUNT,
    ttl: MAX_AGE_MS,
    // By default, evicting an entry fails the callers that wait for it.
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleGroups, {context: {query, scope}}) =>
      findAlarmGroups(database, query, scope),
  });
  return {
    async findGroups(query: AlarmGroupQuery, scope: SiteScope) {
      const revision = await findLatestGroupRevision(database);
      const key = JSON.stringify([revision, getScopeKey(scope), query]);
      return pages.forceFetch(key, {context: {query, scope}});
    },
  };
}
