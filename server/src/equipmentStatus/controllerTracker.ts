import type {ControllerHealth} from '../adapters/accessControl.js';
import type {Adapters} from '../adapters/types.js';
import type {Queryable} from '../db/pool.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import type {Installation} from '../installation/definition.js';
import {findCardQueueStatuses, type CardQueueStatus} from './repository.js';
import type {EquipmentItem} from './schemas.js';

/** Per call of `readHealth`, so that the traffic does not grow with the installation. */
const HEALTH_READ_COUNT = 25;

export type ControllerTrackerContext = {
  adapters: Adapters;
  database: Queryable;
  equipment: Pick<EquipmentSupervisor, 'findControllerConnection'>;
  installation: Installation;
};

export type ItemStatus = Pick<
  EquipmentItem,
  'state' | 'since' | 'cause' | 'controller'
>;

/** Combines each controller's connection, its card queue and what it reports about itself. */
export function createControllerTracker(context: ControllerTrackerContext) {
  const {adapters, database, equipment, installation} = context;
  const healthById = new Map<string, ControllerHealth | null>();
  const rotatingIds = installation.controllers.map(({id}) => id);
  let queueStatusesById = new Map<string, CardQueueStatus>();

  const isOnline = (id: string) =>
    equipment.findControllerConnection(id)?.isOnline ?? false;

  function getStatus(id: string): ItemStatus {
    const connection = equipment.findControllerConnection(id);
    const health = connection?.isOnline ? healthById.get(id) : null;
    const queueStatus = queueStatusesById.get(id);
    const failures = queueStatus?.failures ?? [];
    const controller = {
      pendingChangeCount: queueStatus?.pendingChangeCount ?? 0,
      isReloadingCards: queueStatus?.isReloadingCards ?? false,
      failedCardCount: failures.reduce((sum, row) => sum + row.cardCount, 0),
      failures,
      storedCardCount: health?.credentialCount ?? null,
      clockDriftSeconds: health?.clockDriftSeconds ?? null,
    };
    if (!connection) {
      return {state: 'unknown', since: null, cause: null, controller};
    }
    const since = connection.changedAt.toISOString();
    if (connection.fault) {
      return {state: 'fault', since, cause: connection.fault, controller};
    }
    if (connection.isOnline && failures.length > 0) {
      // A failure has no stored time.
      return {state: 'fault', since: null, cause: 'cardsFailed', controller};
    }
    const state = connection.isOnline ? 'online' : 'offline';
    return {state, since, cause: null, controller};
  }

  return {
    getStatus,
    async readCardQueues() {
      const statuses = await findCardQueueStatuses(database);
      queueStatusesById = new Map(statuses.map(row => [row.controllerId, row]));
    },
    /** Reads the next HEALTH_READ_COUNT controllers. A failed read makes the values unknown. */
    async readHealth() {
      const ids = rotatingIds.splice(0, HEALTH_READ_COUNT);
      rotatingIds.push(...ids);
      await Promise.all(
        ids.map(async id => {
          const health = isOnline(id)
            ? await adapters.accessControl.readHealth(id).catch(() => null)
            : null;
          healthById.set(id, health);
        }),
      );
    },
  };
}
