import type {Logger} from 'pino';
import {runCheck, type CheckResult} from '../adapters/checkResult.js';
import {combineAdapters} from '../adapters/combinedAdapter.js';
import type {DriverDependencies} from '../adapters/driver.js';
import {driverNameSchema, DRIVERS_BY_NAME} from '../adapters/drivers.js';
import type {EndpointCredentials} from '../adapters/endpoint.js';
import {createMediaMtxAdapter} from '../adapters/mediamtx/adapter.js';
import {checkCameras} from '../adapters/mediamtx/check.js';
import {createMqttAdapter} from '../adapters/mqtt/adapter.js';
import {checkPartitions} from '../adapters/mqtt/check.js';
import type {Adapters} from '../adapters/types.js';
import {StartupError} from '../runtime/startupError.js';
import {createDriverConfiguration} from './conversion.js';
import type {SiteFile} from './schema.js';

export function createAdapters(
  siteFile: SiteFile,
  environment: NodeJS.ProcessEnv,
  dependencies: DriverDependencies,
): Adapters {
  return {
    accessControl: combineAdapters(
      listUsedDrivers(siteFile).map(({driver, configuration}) => ({
        adapter: driver.createAdapter(configuration, dependencies),
        controllers: configuration.controllers,
      })),
    ),
    ...createOptionalAdapters(siteFile, environment, dependencies.logger),
  };
}

/** Reads each controller, partition and camera, and changes nothing. */
export async function checkEquipment(
  siteFile: SiteFile,
  environment: NodeJS.ProcessEnv,
  logger: Logger,
): Promise<CheckResult[]> {
  const {intrusion, video} = createOptionalAdapters(
    siteFile,
    environment,
    logger,
  );
  const controllerChecks = listUsedDrivers(siteFile).flatMap(
    ({driver, configuration: {controllers, settings}}) =>
      controllers.map(controller =>
        runCheck(controller.id, () =>
          driver.checkController(controller, settings),
        ),
      ),
  );
  const resultGroups = await Promise.all([
    Promise.all(controllerChecks),
    intrusion ? checkPartitions(intrusion) : [],
    video ? checkCameras(video, siteFile.video?.cameras ?? []) : [],
  ]);
  return resultGroups.flat();
}

function listUsedDrivers(siteFile: SiteFile) {
  return driverNameSchema.options
    .map(driverName => ({
      driver: DRIVERS_BY_NAME[driverName],
      configuration: createDriverConfiguration(siteFile, driverName),
    }))
    .filter(({configuration}) => configuration.controllers.length > 0);
}

/** Creates an adapter for each optional section that the site file has. */
export function createOptionalAdapters(
  {intrusion, video}: SiteFile,
  environment: NodeJS.ProcessEnv,
  logger: Logger,
): Pick<Adapters, 'intrusion' | 'video'> {
  return {
    intrusion:
      intrusion &&
      createMqttAdapter({
        settings: intrusion.mqtt,
        partitions: intrusion.partitions,
        credentials: readCredentials(environment, 'MQTT'),
        logger,
      }),
    video:
      video &&
      createMediaMtxAdapter({
        settings: video.mediamtx,
        cameras: video.cameras,
        credentials: readCredentials(environment, 'MEDIAMTX'),
      }),
  };
}

function readCredentials(
  environment: NodeJS.ProcessEnv,
  prefix: string,
): EndpointCredentials | undefined {
  const username = environment[`${prefix}_USERNAME`];
  const password = environment[`${prefix}_PASSWORD`];
  if (username && password) {
    return {username, password};
  }
  if (username || password) {
    throw new StartupError(
      `Invalid configuration. Set both ${prefix}_USERNAME and ${prefix}_PASSWORD, or neither`,
    );
  }
  return undefined;
}
