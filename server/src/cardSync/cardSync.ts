import {setTimeout} from 'node:timers/promises';
import pLimit from 'p-limit';
import {createBackgroundThrottle} from '../concurrency/backgroundThrottle.js';
import {
  createBatchedCall,
  type ScheduleTask,
} from '../concurrency/batchedCall.js';
import {createLoggedJob} from '../concurrency/loggedJob.js';
import {createSerialQueue} from '../concurrency/serialQueue.js';
import {createTaskQueue} from '../concurrency/taskQueue.js';
import type {CardSyncContext} from './context.js';
import {createControllerWorker} from './controllerWorker.js';
import {createLaneStore} from './laneStore.js';
import {LANES, PRIORITIES_BY_LANE} from './priorities.js';
import {insertReconciliations} from './reconciliationRepository.js';
import {createStatusPublisher} from './statusPublisher.js';
import {findQueuedPriorities} from './taskRepository.js';
import {waitForRevocationCommit} from './transaction.js';

/** Paces the retries of failed lanes, and finds the tasks that the command-line tool queued. */
const CHECK_INTERVAL_MS = 1000;
/** Bounds the chunks in memory and the requests in flight. At 5 ms a reply, more would only saturate the CPU. */
const MAX_BACKGROUND_CONTROLLER_COUNT = 16;
/** Keeps a silent controller from holding up the callers of `waitForRevocations`. */
const MAX_REVOCATION_WAIT_MS = 500;

export type CardSync = {
  /** Call after a transaction that queued cards has committed. */
  processQueue: () => void;
  /** Resolves when a running revocation has committed, and those of the last `processQueue` have been sent. Work that can wait calls it first. */
  waitForRevocations: () => Promise<unknown>;
  /** A controller receives nothing until it is reported online. */
  handleConnectionChange: (controllerId: string, isOnline: boolean) => void;
  /** Has the controller's cards compared with the database's. Resolves once the request is durable. */
  requestReconciliation: (controllerId: string) => Promise<void>;
  stop: () => Promise<void>;
};

/** Keeps the controllers' cards equal to the database's. Each has its own worker, so a silent one delays no other. */
export function startCardSync(context: CardSyncContext): CardSync {
  const {database, events, installation, logger} = context;
  const statusPublisher = createStatusPublisher(context.realtime);

  // Hundreds of workers share two pooled connections, one of them for background work alone.
  const runForegroundTask = createTaskQueue();
  const backgroundQueue = createSerialQueue();
  const runBackgroundTask: ScheduleTask = task =>
    backgroundQueue.runTask(() => waitForRevocations().then(task));
  const storesByLane = {
    revocation: createLaneStore(database, PRIORITIES_BY_LANE.revocation, task =>
      runForegroundTask('high', task),
    ),
    edit: createLaneStore(database, PRIORITIES_BY_LANE.edit, task =>
      runForegroundTask('low', task),
    ),
    background: createLaneStore(
      database,
      PRIORITIES_BY_LANE.background,
      runBackgroundTask,
    ),
  };
  const insertReconciliation = createBatchedCall(
    runBackgroundTask,
    (controllerIds: string[]) => insertReconciliations(database, controllerIds),
  );
  const scheduleBulkStep = pLimit(MAX_BACKGROUND_CONTROLLER_COUNT);
  const scheduleReconciliationStep = pLimit(MAX_BACKGROUND_CONTROLLER_COUNT);
  const waitForIdleEventLoop = createBackgroundThrottle();
  let revocationEnd: Promise<unknown> = Promise.resolve();

  async function waitForRevocations() {
    await waitForRevocationCommit(database);
    await revocationEnd;
  }

  async function throttleBackgroundWork() {
    await waitForIdleEventLoop();
    await waitForRevocations();
  }

  const workersById = new Map(
    installation.controllers.map(({id}) => [
      id,
      createControllerWorker({
        ...context,
        controllerId: id,
        storesByLane,
        scheduleBulkStep,
        scheduleReconciliationStep,
        throttleBackgroundWork,
        publishStatus: statusPublisher.addCardIds,
        publishAllStatuses: statusPublisher.addAllCards,
      }),
    ]),
  );

  async function startLanesWithWork() {
    const queued = await storesByLane.revocation.runQuery(findQueuedPriorities);
    for (const lane of LANES) {
      for (const {controllerId, priority} of queued) {
        if (PRIORITIES_BY_LANE[lane].includes(priority)) {
          workersById.get(controllerId)?.requestRun(lane);
        }
      }
    }
  }

  function reportStall(controllerId: string) {
    events
      .ingest([
        {type: 'CardSyncStalled', time: new Date(), sourceId: controllerId},
      ])
      .catch((error: unknown) =>
        logger.error({err: error, controllerId}, 'Card sync stalled'),
      );
  }

  const dispatchJob = createLoggedJob(
    startLanesWithWork,
    logger,
    'Reading the card queue failed',
  );
  const checkTimer = setInterval(() => {
    dispatchJob.requestRun();
    for (const [controllerId, worker] of workersById) {
      if (worker.checkForNewStall(CHECK_INTERVAL_MS)) {
        reportStall(controllerId);
      }
    }
  }, CHECK_INTERVAL_MS);

  async function waitForRevocationLanes() {
    await dispatchJob.waitUntilIdle();
    await Promise.all(
      [...workersById.values()].map(worker => worker.waitForRevocations()),
    );
  }

  return {
    processQueue() {
      dispatchJob.requestRun();
      revocationEnd = Promise.race([
        waitForRevocationLanes(),
        setTimeout(MAX_REVOCATION_WAIT_MS, undefined, {ref: false}),
      ]);
    },
    waitForRevocations,
    handleConnectionChange(controllerId, isOnline) {
      workersById.get(controllerId)?.setOnline(isOnline);
      dispatchJob.requestRun();
    },
    async requestReconciliation(controllerId) {
      await insertReconciliation(controllerId);
      workersById.get(controllerId)?.requestRun('background');
    },
    async stop() {
      clearInterval(checkTimer);
      await Promise.all([...workersById.values()].map(({stop}) => stop()));
      await dispatchJob.waitUntilIdle();
      statusPublisher.stop();
    },
  };
}
