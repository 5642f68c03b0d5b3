import type {Adapters} from '../../src/adapters/types.js';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import type {SiteDefinition} from '../../src/site/definition.js';

export type SiteSimulator = {adapters: Adapters};

/** Simulates a site whose controllers are all unreachable. */
export function createSiteSimulator(site: SiteDefinition): SiteSimulator {
  const rejectAsOffline = () =>
    Promise.reject(new EquipmentError('offline', 'The controller is offline'));
  return {
    adapters: {
      accessControl: {
        start: async listener =>
          site.controllers.forEach(({id}) =>
            listener.onConnectionChange(id, false),
          ),
        stop: async () => {},
        setMode: rejectAsOffline,
        pulseRelay: rejectAsOffline,
        writeCredential: rejectAsOffline,
        deleteCredential: rejectAsOffline,
      },
    },
  };
}
