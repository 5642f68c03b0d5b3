import type {AccessControlDriver} from '../driver.js';
import {createUhppoteAdapter} from './adapter.js';
import {readStoredCredentials} from './adoption.js';
import {clearController} from './clearController.js';
import {FOREIGN_SETTING_NAMES} from './foreignSettings.js';
import {probeController} from './probe.js';
import {
  createManagedControllerRepository,
  deleteManagedController,
} from './repository.js';
import {
  connectionSettingsSchema,
  networkSettingsSchema,
  parseControllerSettings,
  parseUhppoteSettings,
  wiringLimitsSchema,
} from './settings.js';
import {createTransport} from './transport.js';

export const uhppoteDriver = {
  settingsSchema: networkSettingsSchema.prefault({}),
  connectionSchema: connectionSettingsSchema,
  wiringLimitsSchema,
  createAdapter: (configuration, {database, logger}) =>
    createUhppoteAdapter(
      parseUhppoteSettings(configuration),
      createManagedControllerRepository(database),
      logger,
    ),
  checkController: (controller, settings) =>
    probeController(
      parseControllerSettings(controller),
      networkSettingsSchema.parse(settings).requestTimeoutMs,
    ),
  readCredentials: (controller, settings) =>
    readStoredCredentials(
      parseControllerSettings(controller),
      networkSettingsSchema.parse(settings).requestTimeoutMs,
    ),
  resetSettingNames: ['clock', 'door modes', ...FOREIGN_SETTING_NAMES],
  isControllerManaged: (controller, database) =>
    createManagedControllerRepository(database).isManaged(
      parseControllerSettings(controller),
    ),
  adoptController: (controller, database) =>
    createManagedControllerRepository(database).markManaged(
      parseControllerSettings(controller),
    ),
  releaseController: (controller, database) =>
    deleteManagedController(database, parseControllerSettings(controller)),
  clearController: (controller, settings) =>
    clearController(
      createTransport(
        parseControllerSettings(controller),
        networkSettingsSchema.parse(settings).requestTimeoutMs,
      ),
    ),
} satisfies AccessControlDriver;
