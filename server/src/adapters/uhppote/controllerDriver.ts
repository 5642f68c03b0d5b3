import {createCoalescedJob} from '../../concurrency/coalescedJob.js';
import {
  createTaskQueue,
  type TaskPriority,
} from '../../concurrency/taskQueue.js';
import {EquipmentError} from '../equipmentError.js';
import {createCardStore} from './cardStore.js';
import {hasClockDrifted} from './clock.js';
import type {ControllerContext} from './controllerContext.js';
import {configureController, setClock} from './controllerSetup.js';
import {createDoorCommands} from './doorCommands.js';
import {createDoorMonitor} from './doorMonitor.js';
import {createEventReader} from './eventReader.js';
import type {SendRequest} from './request.js';
import {createTransport} from './transport.js';

export type ControllerDriver = ReturnType<typeof startControllerDriver>;

/**
 * Polls one controller and serializes its requests. A poll or a command is one
 * high-priority task; card and event traffic yields to them after every request.
 */
export function startControllerDriver(context: ControllerContext) {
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
  let isConfigured = false;
  let lastEventIndex = 0;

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
  const eventReader = createEventReader(context, sendBackgroundRequest, () => {
    isConfigured = false;
  });
  const monitor = createDoorMonitor(
    context,
    sendRequest,
    eventReader.addDerivedEvent,
  );

  const createJob = (description: string, job: () => Promise<void>) =>
    createCoalescedJob(job, error => {
      if (isOnline && !stopSignal.aborted) {
        logger.warn({err: error}, `${description} failed`);
      }
    });
  const eventJob = createJob('Event delivery', () =>
    eventReader.deliverEvents(lastEventIndex),
  );
  const cardJob = createJob(
    'Card reconciliation',
    cardStore.reconcileIfInvalidated,
  );
  const pollJob = createJob('Poll', () =>
    runTask('high', () => pollController().catch(handlePollFailure)),
  );

  async function pollController() {
    const staleWirings = isConfigured ? [] : controller.wirings;
    if (!isConfigured) {
      await configureController(context, sendRequest);
      cardStore.invalidateInventory();
      isConfigured = true;
    }
    const status = await monitor.readDoors(staleWirings);
    if (hasClockDrifted(status.localTime, settings.timeZone)) {
      await setClock(sendRequest, settings.timeZone);
    }

    if (!isOnline) {
      isOnline = true;
      monitor.clearReportedStatuses();
      listener.onConnectionChange(controller.id, true);
    }
    monitor.reportChangedStatuses();
    lastEventIndex = status.lastEventIndex;
    eventJob.requestRun();
    cardJob.requestRun();
  }

  function handlePollFailure(error: unknown) {
    isConfigured = false;
    if (isOnline !== false && !stopSignal.aborted) {
      isOnline = false;
      logger.warn({err: error}, 'Controller is offline');
      listener.onConnectionChange(controller.id, false);
    }
  }

  const pollTimer = setInterval(pollJob.requestRun, settings.pollIntervalMs);
  pollJob.requestRun();

  return {
    ...createDoorCommands(context, monitor, sendRequest, task =>
      runWhileOnline('high', task),
    ),
    writeCredential: cardStore.writeCredential,
    deleteCredential: cardStore.deleteCredential,
    requestPoll: pollJob.requestRun,
    async stop() {
      clearInterval(pollTimer);
      stopController.abort();
      await pollJob.waitUntilIdle();
      await Promise.all([eventJob.waitUntilIdle(), cardJob.waitUntilIdle()]);
    },
  };
}
