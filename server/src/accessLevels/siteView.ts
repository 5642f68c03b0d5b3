import {
  filterBySite,
  hasSiteAccess,
  type SiteScope,
} from '../authorization/siteAccess.js';
import type {StoredLevel, StoredLevelSummary} from './repository.js';
import type {AccessLevel, AccessLevelSummary} from './schemas.js';

/** Every operator sees every level's summary, because the cards that have the levels are shared. */
export function describeLevelSummary(
  scope: SiteScope,
  {siteIds, ...summary}: StoredLevelSummary,
): AccessLevelSummary {
  if (hasSiteAccess(scope, siteIds)) {
    return summary;
  }
  const hasOwnSite = hasSiteAccess(scope, siteIds, 'some');
  return {...summary, otherSites: hasOwnSite ? 'some' : 'only'};
}

/** Leaves out the entries of other sites. */
export function describeLevel(
  scope: SiteScope,
  {entries, disabledEntries, ...summary}: StoredLevel,
): AccessLevel {
  return {
    ...describeLevelSummary(scope, summary),
    entries: filterBySite(scope, entries).map(({entry}) => entry),
    disabledEntries: filterBySite(scope, disabledEntries).map(
      ({entry}) => entry,
    ),
  };
}
