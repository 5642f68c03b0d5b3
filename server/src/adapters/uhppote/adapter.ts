import type {Logger} from 'pino';
import type {AccessControlAdapter} from '../accessControl.js';
import {EquipmentError} from '../equipmentError.js';
import {isPinSupported} from './cardFields.js';
import {
  startControllerDriver,
  type ControllerDriver,
} from './controllerDriver.js';
import {startPushListener} from './pushListener.js';
import type {ManagedControllerRepository} from './repository.js';
import type {UhppoteSettings} from './settings.js';

export function createUhppoteAdapter(
  settings: UhppoteSettings,
  managedControllers: ManagedControllerRepository,
  logger: Logger,
): AccessControlAdapter {
  const locationsByAccessPointId = new Map(
    settings.controllers.flatMap(({id, wirings}) =>
      wirings.map(wiring => [wiring.accessPointId, {controllerId: id, wiring}]),
    ),
  );
  const driversByControllerId = new Map<string, ControllerDriver>();
  let pushListener: {close: () => Promise<unknown>} | undefined;

  function getDriver(controllerId: string) {
    const driver = driversByControllerId.get(controllerId);
    if (!driver) {
      throw new EquipmentError(
        'offline',
        `No driver is running for controller ${controllerId}`,
      );
    }
    return driver;
  }

  function getLocation(accessPointId: string) {
    const location = locationsByAccessPointId.get(accessPointId);
    if (!location) {
      throw new Error(
        `Access point ${accessPointId} is wired to no controller`,
      );
    }
    return location;
  }

  return {
    async start(listener) {
      pushListener =
        settings.listener &&
        (await startPushListener(
          settings.listener,
          settings.controllers,
          logger,
          controllerId =>
            driversByControllerId.get(controllerId)?.requestPoll(),
        ));
      for (const controller of settings.controllers) {
        const driver = startControllerDriver({
          settings,
          controller,
          listener,
          managedControllers,
          logger: logger.child({controllerId: controller.id}),
        });
        driversByControllerId.set(controller.id, driver);
      }
    },

    async stop() {
      const drivers = [...driversByControllerId.values()];
      driversByControllerId.clear();
      await Promise.all(drivers.map(driver => driver.stop()));
      await pushListener?.close();
      pushListener = undefined;
    },

    async setMode(accessPointId, mode, options) {
      const {controllerId, wiring} = getLocation(accessPointId);
      return getDriver(controllerId).setMode(wiring, mode, options);
    },

    async pulseRelay(accessPointId, deadline) {
      const {controllerId, wiring} = getLocation(accessPointId);
      return getDriver(controllerId).pulseRelay(wiring, deadline);
    },

    writeCredential: async (controllerId, credential) =>
      getDriver(controllerId).writeCredential(credential),

    deleteCredential: async (controllerId, cardNumber) =>
      getDriver(controllerId).deleteCredential(cardNumber),

    scanCredentials: async controllerId =>
      getDriver(controllerId).scanCredentials(),

    isPinSupported,
  };
}
