import {EquipmentError} from '../adapters/equipmentError.js';
import type {ScheduleTask} from '../concurrency/batchedCall.js';
import {createCoalescedJob} from '../concurrency/coalescedJob.js';
import type {LaneContext, LaneStep} from './lane.js';
import type {LaneStore} from './laneStore.js';
import type {Lane} from './priorities.js';
import {createReconciliationStep} from './reconciliationStep.js';
import {createSendCoordinator} from './sendCoordinator.js';
import {createTaskStep} from './taskStep.js';

export const STALL_TIMEOUT_MS = 60_000;

export type WorkerContext = Omit<
  LaneContext,
  'store' | 'waitUntilSendAllowed' | 'reportProgress'
> & {
  storesByLane: Record<Lane, LaneStore>;
  /** These two limit the number of controllers that work on a background chunk at once. */
  scheduleBulkStep: ScheduleTask;
  scheduleReconciliationStep: ScheduleTask;
  throttleBackgroundWork: () => Promise<void>;
};

/** Sends one controller its cards. A lane that fails waits for the next `requestRun`. */
export function createControllerWorker(context: WorkerContext) {
  const {controllerId, logger} = context;
  const coordinator = createSendCoordinator();
  let isOnline = false;
  let isStopped = false;
  let isStallReported = false;

  const canSend = () => isOnline && !isStopped;

  function createLane(lane: Lane) {
    /** The time online without progress. Null while the lane has no work. */
    let stalledMs: number | null = null;
    let hasFailed = false;
    let isWaitingForSlot = false;

    const laneContext: LaneContext = {
      ...context,
      store: context.storesByLane[lane],
      async waitUntilSendAllowed() {
        if (lane === 'background') {
          await context.throttleBackgroundWork();
        }
        if (!canSend()) {
          throw new EquipmentError(
            'offline',
            `Controller ${controllerId} is offline`,
          );
        }
      },
      reportProgress() {
        stalledMs = 0;
        hasFailed = false;
      },
    };
    const taskStep = createTaskStep(laneContext);
    const reconciliationStep = createReconciliationStep(laneContext);

    function runInSlot(scheduleStep: ScheduleTask, step: LaneStep) {
      isWaitingForSlot = true;
      return scheduleStep(async () => {
        isWaitingForSlot = false;
        return canSend() && coordinator.runWithSnapshot(step);
      });
    }

    /** A reconciliation runs when the background lane has no task. */
    async function runStep() {
      return lane === 'background'
        ? (await runInSlot(context.scheduleBulkStep, taskStep)) ||
            runInSlot(context.scheduleReconciliationStep, reconciliationStep)
        : coordinator.runWithSnapshot(taskStep);
    }

    async function runSteps() {
      stalledMs ??= 0;
      while (canSend()) {
        if (!(await runStep())) {
          stalledMs = null;
          return;
        }
      }
    }

    const job = createCoalescedJob(runSteps, error => {
      if (canSend() && !hasFailed) {
        hasFailed = true;
        logger.warn({err: error, controllerId, lane}, 'Card sync interrupted');
      }
    });

    return {
      ...job,
      addElapsedTime(elapsedMs: number) {
        if (stalledMs !== null && !isWaitingForSlot) {
          stalledMs += elapsedMs;
        }
      },
      isStalled: () => stalledMs !== null && stalledMs >= STALL_TIMEOUT_MS,
    };
  }

  const lanesByName = {
    revocation: createLane('revocation'),
    edit: createLane('edit'),
    background: createLane('background'),
  };
  const lanes = Object.values(lanesByName);

  return {
    requestRun(lane: Lane) {
      if (canSend()) {
        lanesByName[lane].requestRun();
      }
    },
    waitForRevocations: lanesByName.revocation.waitUntilIdle,
    setOnline(isNowOnline: boolean) {
      isOnline = isNowOnline;
    },
    /** Returns true once per stall. Time offline does not count, because that has its own alarm. */
    checkForNewStall(elapsedMs: number): boolean {
      if (canSend()) {
        lanes.forEach(lane => lane.addElapsedTime(elapsedMs));
      }
      const wasStallReported = isStallReported;
      isStallReported = lanes.some(lane => lane.isStalled());
      return isStallReported && !wasStallReported;
    },
    async stop() {
      isStopped = true;
      await Promise.all(lanes.map(lane => lane.waitUntilIdle()));
    },
  };
}
