import type {DriverConfiguration} from '../adapters/driver.js';
import type {DriverName} from '../adapters/drivers.js';
import {wiringSchema} from '../adapters/wiring.js';
import type {Installation} from '../installation/definition.js';
import type {Hardware} from '../installation/hardware.js';
import type {SiteFile} from './schema.js';

/** Copies fields by name, so that no address or topic can reach an API response. */
export function createInstallation(siteFile: SiteFile): Installation {
  return {
    timeZone: siteFile.timeZone,
    sites: siteFile.sites,
    schedules: siteFile.schedules,
    controllers: siteFile.controllers.map(({id, name}) => ({id, name})),
    doors: siteFile.doors.map(
      ({
        id,
        name,
        siteId,
        controllerId,
        unlockScheduleId,
        cameraId,
        isPinRequired,
        isFirstPersonInRequired,
        isAssemblyPoint,
      }) => ({
        id,
        name,
        siteId,
        controllerId,
        unlockScheduleId,
        cameraId,
        isPinRequired,
        isFirstPersonInRequired,
        isAssemblyPoint,
      }),
    ),
    elevatorCabs: siteFile.elevatorCabs.map(cab => ({
      ...cab,
      floors: cab.floors.map(
        ({id, label, name, controllerId, unlockScheduleId}) => ({
          id,
          label,
          name,
          controllerId,
          unlockScheduleId,
        }),
      ),
    })),
    partitions: (siteFile.intrusion?.partitions ?? []).map(
      ({id, name, siteId, cameraId}) => ({id, name, siteId, cameraId}),
    ),
    cameras: (siteFile.video?.cameras ?? []).map(({id, name, siteId}) => ({
      id,
      name,
      siteId,
    })),
  };
}

function listWiredAccessPoints({doors, elevatorCabs}: SiteFile) {
  return [
    ...doors,
    ...elevatorCabs.flatMap(({floors, siteId}) =>
      floors.map(floor => ({...floor, siteId})),
    ),
  ];
}

export function createHardware(siteFile: SiteFile): Hardware {
  return {
    devicesByControllerId: new Map(
      siteFile.controllers.map(({id, driver, connection}) => [
        id,
        {driver, connection},
      ]),
    ),
    relayNumbersByAccessPointId: new Map(
      listWiredAccessPoints(siteFile).map(({id, relayNumber}) => [
        id,
        relayNumber,
      ]),
    ),
  };
}

export function createDriverConfiguration(
  siteFile: SiteFile,
  driverName: DriverName,
): DriverConfiguration {
  const accessPoints = listWiredAccessPoints(siteFile);
  // Parsing drops the fields that are not wiring, and gives floors the defaults of a door with no contact.
  const strippingSchema = wiringSchema.strip();
  return {
    timeZone: siteFile.timeZone,
    settings: siteFile[driverName],
    controllers: siteFile.controllers
      .filter(controller => controller.driver === driverName)
      .map(({id, connection}) => ({
        id,
        connection,
        wirings: accessPoints
          .filter(accessPoint => accessPoint.controllerId === id)
          .map(accessPoint => ({
            ...strippingSchema.parse(accessPoint),
            accessPointId: accessPoint.id,
            siteId: accessPoint.siteId,
          })),
      })),
  };
}
