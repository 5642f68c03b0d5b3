import {createNotFoundProblem, ProblemError} from '../common/problem.js';

/** An actor, or whatever stands for one later, such as a report job. A null `siteIds` is all sites. */
export type SiteScope = {siteIds: readonly string[] | null};

export const ALL_SITES: SiteScope = {siteIds: null};

/** The sites of a resource. Null is the whole installation, and an empty list is what all sites share. */
export type ResourceSites = string | readonly string[] | null;

/**
 * Decides every access by site. `quantifier` says whether `scope` needs every one of `resourceSites`
 * or one of them. A list query passes `scope.siteIds` to SQL instead, as `db/siteCondition.ts` does.
 */
export function hasSiteAccess(
  {siteIds}: SiteScope,
  resourceSites: ResourceSites,
  quantifier: 'every' | 'some' = 'every',
): boolean {
  if (siteIds === null || resourceSites === null) {
    return siteIds === null;
  }
  if (typeof resourceSites === 'string') {
    return siteIds.includes(resourceSites);
  }
  return (
    resourceSites.length === 0 ||
    resourceSites[quantifier](siteId => siteIds.includes(siteId))
  );
}

/** For a resource that the operator can see but may not change. */
export function requireSiteAccess(
  scope: SiteScope,
  resourceSites: ResourceSites,
  quantifier?: 'every' | 'some',
): void {
  if (!hasSiteAccess(scope, resourceSites, quantifier)) {
    throw new ProblemError(
      'NOT_PERMITTED',
      `The request concerns sites beyond the operator's siteIds (${scope.siteIds?.join(', ')})`,
    );
  }
}

/** Answers for a resource of another site as for one that does not exist. */
export function requireVisibleResource<
  Resource extends {siteId: string | null},
>(
  scope: SiteScope,
  resource: Resource | undefined,
  resourceName: string,
  id: string,
): Resource {
  if (!resource || !hasSiteAccess(scope, resource.siteId)) {
    throw createNotFoundProblem(resourceName, id);
  }
  return resource;
}

export function filterBySite<Resource extends {siteId: string | null}>(
  scope: SiteScope,
  resources: Resource[],
): Resource[] {
  return resources.filter(({siteId}) => hasSiteAccess(scope, siteId));
}

/** Limits `scope` to `siteId`, if given. A site outside `scope` leaves none. */
export function narrowScope(scope: SiteScope, siteId?: string): SiteScope {
  return siteId === undefined
    ? scope
    : {siteIds: hasSiteAccess(scope, siteId) ? [siteId] : []};
}

/** Equal for scopes with the same sites, which can then share a result. */
export function getScopeKey({siteIds}: SiteScope): string {
  return JSON.stringify(siteIds && [...siteIds].sort());
}
