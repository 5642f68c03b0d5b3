import type {AccessControlAdapter} from './accessControl.js';
import type {ControllerConfiguration} from './driver.js';

type DriverAdapter = {
  adapter: AccessControlAdapter;
  controllers: ControllerConfiguration[];
};

/** Passes each request to the adapter that drives its controller, door or floor. */
export function combineAdapters(
  driverAdapters: DriverAdapter[],
): AccessControlAdapter {
  const adaptersById = new Map(
    driverAdapters.flatMap(({adapter, controllers}) =>
      controllers
        .flatMap(({id, wirings}) => [
          id,
          ...wirings.map(wiring => wiring.accessPointId),
        ])
        .map(id => [id, adapter]),
    ),
  );

  function getAdapter(id: string): AccessControlAdapter {
    const adapter = adaptersById.get(id);
    if (!adapter) {
      throw new Error(`No driver has a controller or access point "${id}"`);
    }
    return adapter;
  }

  return {
    async start(listener) {
      for (const {adapter} of driverAdapters) {
        await adapter.start(listener);
      }
    },
    async stop() {
      await Promise.all(driverAdapters.map(({adapter}) => adapter.stop()));
    },
    setMode: async (id, ...args) => getAdapter(id).setMode(id, ...args),
    pulseRelay: async (id, ...args) => getAdapter(id).pulseRelay(id, ...args),
    writeCredential: async (id, ...args) =>
      getAdapter(id).writeCredential(id, ...args),
    deleteCredential: async (id, ...args) =>
      getAdapter(id).deleteCredential(id, ...args),
    scanCredentials: async id => getAdapter(id).scanCredentials(id),
    readHealth: async id => getAdapter(id).readHealth(id),
    applyCardRestrictions: async id => getAdapter(id).applyCardRestrictions(id),
    isPinSupported: pin =>
      driverAdapters.every(({adapter}) => adapter.isPinSupported(pin)),
  };
}
