import type {SiteDefinition} from '../site/definition.js';
import type {AccessTarget} from './schemas.js';

/** Lists doors by site, then floors by cab, without their states. */
export function listAccessTargets(site: SiteDefinition): AccessTarget[] {
  const doors = site.sites.flatMap(building =>
    site.doors
      .filter(door => door.siteId === building.id)
      .map((door): AccessTarget => ({
        type: 'door',
        id: door.id,
        name: door.name,
        label: null,
        groupId: building.id,
        groupName: building.name,
      })),
  );
  const floors = site.elevatorCabs.flatMap(cab =>
    cab.floors.map((floor): AccessTarget => ({
      type: 'floor',
      id: floor.id,
      name: floor.name,
      label: floor.label,
      groupId: cab.id,
      groupName: cab.name,
    })),
  );
  return [...doors, ...floors];
}
