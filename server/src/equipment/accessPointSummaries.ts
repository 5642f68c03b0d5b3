import {getSiteName, type Installation} from '../installation/definition.js';
import type {AccessPointSummary} from './schemas.js';

/** Lists the doors, then each cab's floors from the top down. */
export function listAccessPointSummaries(
  installation: Installation,
): AccessPointSummary[] {
  const doors = installation.doors.map(
    ({id, name, siteId}): AccessPointSummary => ({
      id,
      type: 'door',
      name,
      siteId,
      siteName: getSiteName(installation, siteId),
      cabId: null,
      cabName: null,
      label: null,
    }),
  );
  const floors = installation.elevatorCabs.flatMap(cab =>
    cab.floors.toReversed().map(({id, name, label}): AccessPointSummary => ({
      id,
      type: 'floor',
      name,
      siteId: cab.siteId,
      siteName: getSiteName(installation, cab.siteId),
      cabId: cab.id,
      cabName: cab.name,
      label,
    })),
  );
  return [...doors, ...floors];
}
