import type {Logger} from 'pino';
import type {AccessControlAdapter} from '../accessControl.js';
import {EquipmentError} from '../equipmentError.js';
import {isPinSupported} from './cardFields.js';
import {
  startControllerClient,
  type ControllerClient,
} from './controllerClient.js';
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
  const clientsByControllerId = new Map<string, ControllerClient>();
  let pushListener: {close: () => Promise<unknown>} | undefined;

  function getClient(controllerId: string) {
    const client = clientsByControllerId.get(controllerId);
    if (!client) {
      throw new EquipmentError(
        'offline',
        `No client is running for controller ${controllerId}`,
      );
    }
    return client;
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
            clientsByControllerId.get(controllerId)?.requestPoll(),
        ));
      for (const controller of settings.controllers) {
        const client = startControllerClient({
          settings,
          controller,
          listener,
          managedControllers,
          logger: logger.child({controllerId: controller.id}),
        });
        clientsByControllerId.set(controller.id, client);
      }
    },

    async stop() {
      const clients = [...clientsByControllerId.values()];
      clientsByControllerId.clear();
      await Promise.all(clients.map(client => client.stop()));
      await pushListener?.close();
      pushListener = undefined;
    },

    async setMode(accessPointId, mode, options) {
      const {controllerId, wiring} = getLocation(accessPointId);
      return getClient(controllerId).setMode(wiring, mode, options);
    },

    async pulseRelay(accessPointId, deadline) {
      const {controllerId, wiring} = getLocation(accessPointId);
      return getClient(controllerId).pulseRelay(wiring, deadline);
    },

    writeCredential: async (controllerId, credential) =>
      getClient(controllerId).writeCredential(credential),

    deleteCredential: async (controllerId, cardNumber) =>
      getClient(controllerId).deleteCredential(cardNumber),

    scanCredentials: async controllerId =>
      getClient(controllerId).scanCredentials(),

    readHealth: async controllerId => getClient(controllerId).readHealth(),

    applyCardRestrictions: async controllerId =>
      getClient(controllerId).applyCardRestrictions(),

    isPinSupported,
  };
}
