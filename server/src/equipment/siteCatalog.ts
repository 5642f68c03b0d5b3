import type {SiteDefinition} from '../site/definition.js';
import {createNotFoundProblem} from '../http/problem.js';
import type {AccessPointSummary} from './schemas.js';

export function getSiteName(site: SiteDefinition, siteId: string): string {
  const building = site.sites.find(({id}) => id === siteId);
  if (!building) {
    throw createNotFoundProblem('site', siteId);
  }
  return building.name;
}

/** Lists the doors, then each cab's floors from the top down. */
export function listAccessPointSummaries(
  site: SiteDefinition,
): AccessPointSummary[] {
  const doors = site.doors.map(({id, name, siteId}): AccessPointSummary => ({
    id,
    type: 'door',
    name,
    siteId,
    siteName: getSiteName(site, siteId),
    cabId: null,
    cabName: null,
    label: null,
  }));
  const floors = site.elevatorCabs.flatMap(cab =>
    cab.floors.toReversed().map(({id, name, label}): AccessPointSummary => ({
      id,
      type: 'floor',
      name,
      siteId: cab.siteId,
      siteName: getSiteName(site, cab.siteId),
      cabId: cab.id,
      cabName: cab.name,
      label,
    })),
  );
  return [...doors, ...floors];
}
