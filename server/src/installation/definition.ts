import {createNotFoundProblem} from '../common/problem.js';
import type {Schedule} from '../schedules/schedule.js';
import {formatFloorName} from '../sharedRules/floorName.js';

/**
 * The buildings and their equipment, without manufacturer details. It is fixed
 * while the server runs. Ids are unique across the whole definition.
 */
export type Installation = {
  timeZone: string;
  /** The summary report counts an entry outside `workingHoursScheduleId` as after hours. */
  sites: {id: string; name: string; workingHoursScheduleId?: string}[];
  schedules: Schedule[];
  controllers: {id: string; name: string}[];
  doors: DoorDefinition[];
  elevatorCabs: ElevatorCabDefinition[];
  partitions: PartitionDefinition[];
  cameras: CameraDefinition[];
};

export type DoorDefinition = {
  id: string;
  name: string;
  siteId: string;
  controllerId: string;
  unlockScheduleId?: string;
  cameraId?: string;
  /** A card without a PIN gets no access here. */
  isPinRequired?: boolean;
  /** A scheduled unlock waits for a granted card at this door. */
  isFirstPersonInRequired?: boolean;
  /** During a roll call, a swipe here marks the cardholder safe. */
  isAssemblyPoint?: boolean;
};

export type ElevatorCabDefinition = {
  id: string;
  name: string;
  siteId: string;
  /** Lowest floor first. */
  floors: FloorDefinition[];
};

export type FloorDefinition = {
  id: string;
  /** The text on the cab's button, such as "G" or "3". */
  label: string;
  name: string;
  controllerId: string;
  unlockScheduleId?: string;
};

type PartitionDefinition = {
  id: string;
  name: string;
  siteId: string;
  cameraId?: string;
};

type CameraDefinition = {id: string; name: string; siteId: string};

/** A door or an elevator floor: one relay of a controller. */
export type AccessPoint = DoorDefinition & {
  type: 'door' | 'floor';
  cabId?: string;
};

export function listAccessPoints(installation: Installation): AccessPoint[] {
  // With a property after a leading spread, V8 gives each object its own hidden class, which slows every loop over the doors.
  const doors = installation.doors.map((door): AccessPoint => ({
    type: 'door',
    ...door,
  }));
  const floors = installation.elevatorCabs.flatMap(cab =>
    cab.floors.map((floor): AccessPoint => ({
      id: floor.id,
      type: 'floor',
      name: `${cab.name} · ${formatFloorName(floor)}`,
      siteId: cab.siteId,
      cabId: cab.id,
      controllerId: floor.controllerId,
      unlockScheduleId: floor.unlockScheduleId,
    })),
  );
  return [...doors, ...floors];
}

export function getSiteName(
  installation: Installation,
  siteId: string,
): string {
  const site = installation.sites.find(({id}) => id === siteId);
  if (!site) {
    throw createNotFoundProblem('site', siteId);
  }
  return site.name;
}

/** Returns the sites of each controller's doors and floors. */
export function mapControllerSiteIds(
  installation: Installation,
): Map<string, string[]> {
  const siteIdsByControllerId = new Map<string, string[]>();
  for (const {controllerId, siteId} of listAccessPoints(installation)) {
    const siteIds = siteIdsByControllerId.get(controllerId) ?? [];
    siteIdsByControllerId.set(controllerId, [...new Set([...siteIds, siteId])]);
  }
  return siteIdsByControllerId;
}
