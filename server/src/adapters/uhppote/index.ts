import type {AccessControlDriver} from '../driver.js';
import {createUhppoteAdapter} from './adapter.js';
import {probeController} from './probe.js';
import {createCardDigestRepository} from './repository.js';
import {
  connectionSettingsSchema,
  networkSettingsSchema,
  parseControllerSettings,
  parseUhppoteSettings,
  wiringLimitsSchema,
} from './settings.js';

export const uhppoteDriver = {
  settingsSchema: networkSettingsSchema.prefault({}),
  connectionSchema: connectionSettingsSchema,
  wiringLimitsSchema,
  createAdapter: (configuration, {database, logger}) =>
    createUhppoteAdapter(
      parseUhppoteSettings(configuration),
      createCardDigestRepository(database),
      logger,
    ),
  checkController: (controller, settings) =>
    probeController(
      parseControllerSettings(controller),
      networkSettingsSchema.parse(settings).requestTimeoutMs,
    ),
} satisfies AccessControlDriver;
