import type {Logger} from 'pino';
import type {EndpointCredentials} from '../adapters/endpoint.js';
import {createMediaMtxAdapter} from '../adapters/mediamtx/adapter.js';
import {createMqttAdapter} from '../adapters/mqtt/adapter.js';
import type {Adapters} from '../adapters/types.js';
import {StartupError} from '../runtime/startupError.js';
import type {SiteFile} from './schema.js';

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
