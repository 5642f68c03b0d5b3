import {isDeepStrictEqual} from 'node:util';
import type {Logger} from 'pino';
import {
  ALL_SITES,
  getScopeKey,
  type SiteScope,
} from '../authorization/siteAccess.js';
import type {EquipmentSupervisor} from '../equipment/supervisor.js';
import type {Config} from '../runtime/config.js';
import {
  DATABASE_DELAY_MS,
  getCardQueueDelayMs,
  getMailDelayMs,
  getVideoDelayMs,
  HEALTH_DELAY_MS,
  PANEL_DELAY_MS,
} from './checkDelays.js';
import {
  createControllerTracker,
  type ControllerTrackerContext,
  type ItemStatus,
} from './controllerTracker.js';
import {countItems} from './counts.js';
import {
  listInventory,
  MAIL_SERVER_ID,
  PANEL_ID,
  RECORDER_ID,
  type InventoryItem,
} from './inventory.js';
import {loadObservationLog} from './observationLog.js';
import {startPeriodicCheck} from './periodicCheck.js';
import {
  findRecordingCameraIds,
  OFFLINE,
  ONLINE,
  probeMailServer,
} from './probes.js';
import type {EquipmentItem, Observation} from './schemas.js';

type MonitorContext = ControllerTrackerContext & {
  config: Config;
  equipment: EquipmentSupervisor;
  logger: Logger;
};

export type EquipmentMonitor = Awaited<
  ReturnType<typeof startEquipmentMonitor>
>;

/** Checks the equipment in the background. Requests read its snapshot, so none waits for a device. */
export async function startEquipmentMonitor(context: MonitorContext) {
  const {adapters, config, equipment, installation, logger} = context;
  const log = await loadObservationLog(context.database);
  const controllers = createControllerTracker(context);
  const cameraIds = installation.cameras.map(({id}) => id);
  const inventoriesByScopeKey = new Map<string, InventoryItem[]>();
  let statusesById = new Map<string, ItemStatus>();
  let version = 0;

  function getInventory(scope: SiteScope) {
    const key = getScopeKey(scope);
    const inventory =
      inventoriesByScopeKey.get(key) ??
      listInventory(scope, installation, adapters);
    inventoriesByScopeKey.set(key, inventory);
    return inventory;
  }

  function checkPanel() {
    if (!adapters.intrusion) {
      return;
    }
    if (!adapters.intrusion.isPanelOnline()) {
      log.recordObservation(PANEL_ID, OFFLINE);
    } else if (
      equipment.listPartitions().some(({state}) => state === 'trouble')
    ) {
      log.recordObservation(PANEL_ID, {
        state: 'fault',
        cause: 'partitionTrouble',
      });
    } else {
      log.recordObservation(PANEL_ID, ONLINE);
    }
  }

  async function checkVideo() {
    if (!adapters.video || cameraIds.length === 0) {
      return;
    }
    const recordingIds = await findRecordingCameraIds(
      adapters.video,
      cameraIds,
    );
    log.recordObservation(RECORDER_ID, recordingIds ? ONLINE : OFFLINE);
    for (const id of cameraIds) {
      if (!recordingIds) {
        log.recordObservation(id, {state: 'unknown', cause: 'recorderOffline'});
      } else if (recordingIds.has(id)) {
        log.recordObservation(id, ONLINE);
      } else {
        log.recordObservation(id, {state: 'offline', cause: 'notRecording'});
      }
    }
  }

  async function checkMailServer() {
    const {smtpUrl} = config.mail;
    const observation: Observation = smtpUrl
      ? await probeMailServer(smtpUrl)
      : {state: 'notConfigured', cause: 'mailNotConfigured'};
    log.recordObservation(MAIL_SERVER_ID, observation);
    return getMailDelayMs(observation);
  }

  async function checkCardQueues() {
    const startTime = performance.now();
    await controllers.readCardQueues();
    return getCardQueueDelayMs(performance.now() - startTime);
  }

  function updateSnapshot() {
    const newStatusesById = new Map(
      getInventory(ALL_SITES).map(({id, type}) => [
        id,
        type === 'controller' ? controllers.getStatus(id) : log.getStatus(id),
      ]),
    );
    if (!isDeepStrictEqual(newStatusesById, statusesById)) {
      statusesById = newStatusesById;
      version += 1;
    }
  }

  /** A delay that `runCheck` resolves with replaces `defaultDelayMs`. */
  function startCheck(
    defaultDelayMs: number,
    runCheck: () => Promise<number> | Promise<void>,
  ) {
    return startPeriodicCheck(
      async () => {
        const delayMs = await runCheck();
        updateSnapshot();
        return delayMs ?? defaultDelayMs;
      },
      defaultDelayMs,
      // The database monitor reports an outage, which would otherwise be logged at every check.
      error => logger.debug({err: error}, 'Equipment check failed'),
    );
  }

  await controllers.readCardQueues();
  const checks = [
    startCheck(DATABASE_DELAY_MS, checkCardQueues),
    startCheck(DATABASE_DELAY_MS, log.saveStates),
    startCheck(HEALTH_DELAY_MS, controllers.readHealth),
    startCheck(getMailDelayMs(OFFLINE), checkMailServer),
    startCheck(getVideoDelayMs(cameraIds.length), checkVideo),
    startCheck(PANEL_DELAY_MS, async () => checkPanel()),
  ];

  const getStatus = (id: string) => statusesById.get(id) ?? log.getStatus(id);

  function listItems(scope: SiteScope): EquipmentItem[] {
    return getInventory(scope).map(item => ({
      ...item,
      ...getStatus(item.id),
    }));
  }

  return {
    listItems,
    getCounts: (scope: SiteScope) =>
      countItems(
        getInventory(scope).map(({id, type}) => ({
          id,
          type,
          state: getStatus(id).state,
        })),
      ),
    /** Changes whenever `listItems` does. */
    getVersion: () => String(version),
    /** Runs every check now, and resolves once the snapshot and the database have the results. */
    async runChecks() {
      await Promise.all(checks.map(check => check.runNow()));
      await log.saveStates();
    },
    // A shutdown secures the doors next, so it does not wait for a check in progress.
    stop: async () => checks.forEach(check => check.stop()),
  };
}
