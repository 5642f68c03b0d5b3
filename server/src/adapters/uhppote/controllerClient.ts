import {createCoalescedJob} from '../../concurrency/coalescedJob.js';
import type {Deadline} from '../../concurrency/deadline.js';
import {
  createTaskQueue,
  type TaskPriority,
} from '../../concurrency/taskQueue.js';
import type {ControllerFault, ControllerHealth} from '../accessControl.js';
import {EquipmentError} from '../equipmentError.js';
import {adoptIfBlank} from './adoption.js';
import {createGetCardCountRequest} from './cardRequests.js';
import {createCardStore} from './cardStore.js';
import {compareClock} from './clock.js';
import type {ControllerContext} from './controllerContext.js';
import {configureController, setClock} from './controllerSetup.js';
import {createDoorCommands} from './doorCommands.js';
import {createDoorMonitor} from './doorMonitor.js';
import {createEventReader} from './eventReader.js';
import {createForcedOpeningDetector} from './forcedOpenings.js';
import {createForeignSettingsCleaner} from './foreignSettings.js';
import type {SendRequest} from './request.js';
import type {Wiring} from './settings.js';
import {createTransport} from './transport.js';

export type ControllerClient = ReturnType<typeof startControllerClient>;

/**
 * Polls one controller and serializes its requests. A poll or a command is one
 * high-priority task; card and event traffic yields to them after every request.
 */
export function startControllerClient(context: ControllerContext) {
  const {settings, controller, listener, logger} = context;
  const stopController = new AbortController();
  const stopSignal = stopController.signal;
  const sendRequest = createTransport(
    controller,
    settings.requestTimeoutMs,
    stopSignal,
  );
  const runTask = createTaskQueue();
  /** Undefined until the first poll ends. */
  let isOnline: boolean | undefined;
  let reportedFault: ControllerFault | undefined;
  let isManaged = false;
  let isConfigured = false;
  let isCardStateUnknown = false;
  let clockDriftSeconds: number | null = null;

  function requireOnline() {
    if (!isOnline) {
      throw new EquipmentError(
        'offline',
        `Controller ${controller.id} is offline`,
      );
    }
  }

  /** Checks twice: a refusal must not wait behind a poll that is timing out. */
  async function runWhileOnline<Result>(
    priority: TaskPriority,
    task: () => Promise<Result>,
  ) {
    requireOnline();
    return runTask(priority, () => {
      requireOnline();
      return task();
    });
  }

  const sendBackgroundRequest: SendRequest = request =>
    runWhileOnline('low', () => sendRequest(request));

  const cardStore = createCardStore(context, sendBackgroundRequest);
  const {clearForeignSettings, clearForeignWindows} =
    createForeignSettingsCleaner(context, sendRequest);
  const eventReader = createEventReader(
    context,
    sendBackgroundRequest,
    () => {
      isConfigured = false;
    },
    batch => forcedOpenings.findForcedEvents(batch),
  );
  const monitor = createDoorMonitor(
    context,
    sendRequest,
    eventReader.addDerivedEvent,
  );
  const forcedOpenings = createForcedOpeningDetector(
    context,
    sendBackgroundRequest,
    monitor,
  );

  const createJob = (description: string, job: () => Promise<void>) =>
    createCoalescedJob(job, error => {
      if (isOnline && !stopSignal.aborted) {
        logger.warn({err: error}, `${description} failed`);
      }
    });
  const eventJob = createJob('Event delivery', eventReader.deliverEvents);
  const cardJob = createJob('Card reconciliation request', async () => {
    if (isCardStateUnknown) {
      isCardStateUnknown = false;
      await listener.onCredentialsUncertain(controller.id).catch(error => {
        isCardStateUnknown = true;
        throw error;
      });
    }
  });
  const pollJob = createJob('Poll', () =>
    runTask('high', () =>
      pollController().catch(error => reportOffline(error)),
    ),
  );

  async function pollController() {
    isManaged ||= await adoptIfBlank(context, sendRequest);
    if (!isManaged) {
      return reportOffline(
        new Error(
          `Run "site adopt ${controller.id}": it holds another system's cards`,
        ),
        'notAdopted',
      );
    }
    const staleWirings = isConfigured ? [] : controller.wirings;
    if (!isConfigured) {
      await configureController(context, sendRequest);
      await clearForeignSettings();
      cardStore.invalidateProfiles();
      isCardStateUnknown = true;
      isConfigured = true;
    }
    const status = await monitor.readDoors(staleWirings);
    const {driftSeconds, hasDrifted} = compareClock(
      status.localTime,
      settings.timeZone,
    );
    clockDriftSeconds = driftSeconds;
    await clearForeignWindows(wiring => monitor.getMode(wiring) === 'open');
    if (hasDrifted) {
      await setClock(sendRequest, settings.timeZone);
    }

    if (!isOnline) {
      isOnline = true;
      forcedOpenings.handleConnection(status.lastEventIndex);
      monitor.clearReportedStatuses();
      listener.onConnectionChange(controller.id, true);
    }
    monitor.reportChangedStatuses();
    eventReader.applyStatus(status);
    eventJob.requestRun();
    cardJob.requestRun();
  }

  function reportOffline(error: unknown, fault?: ControllerFault) {
    isConfigured = false;
    const hasChanged = isOnline !== false || fault !== reportedFault;
    if (hasChanged && !stopSignal.aborted) {
      isOnline = false;
      reportedFault = fault;
      logger.warn({err: error}, 'Controller is offline');
      listener.onConnectionChange(controller.id, false, fault);
    }
  }

  const pollTimer = setInterval(pollJob.requestRun, settings.pollIntervalMs);
  pollJob.requestRun();

  const doorCommands = createDoorCommands(context, monitor, sendRequest, task =>
    runWhileOnline('high', task),
  );

  return {
    ...doorCommands,
    pulseRelay: (wiring: Wiring, deadline: Deadline) =>
      eventReader.trackPulse(
        wiring.accessPointId,
        doorCommands.pulseRelay(wiring, deadline),
      ),
    writeCredential: cardStore.writeCredential,
    deleteCredential: cardStore.deleteCredential,
    scanCredentials: cardStore.scanCredentials,
    applyCardRestrictions: cardStore.applyCardRestrictions,
    readHealth: async (): Promise<ControllerHealth> => ({
      credentialCount: await sendBackgroundRequest(createGetCardCountRequest()),
      clockDriftSeconds,
    }),
    requestPoll: pollJob.requestRun,
    async stop() {
      clearInterval(pollTimer);
      stopController.abort();
      await pollJob.waitUntilIdle();
      await Promise.all([eventJob.waitUntilIdle(), cardJob.waitUntilIdle()]);
    },
  };
}
