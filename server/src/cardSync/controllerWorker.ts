import {EquipmentError} from '../adapters/equipmentError.js';
import {createCoalescedJob} from '../concurrency/coalescedJob.js';
import type {LaneContext, LaneStep, RunQuery} from './lane.js';
import {PRIORITIES_BY_LANE, type Lane} from './priorities.js';
import {createReconciliationStep} from './reconciliationStep.js';
import {createSendCoordinator} from './sendCoordinator.js';
import {createTaskStep} from './taskStep.js';

export const STALL_TIMEOUT_MS = 60_000;

export type WorkerContext = Omit<
  LaneContext,
  'runQuery' | 'waitForTurn' | 'reportProgress'
> & {
  runQueryByLane: Record<Lane, RunQuery>;
  waitForBackgroundTurn: () => Promise<void>;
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

    const step = createStep(lane, {
      ...context,
      runQuery: context.runQueryByLane[lane],
      async waitForTurn() {
        if (lane === 'background') {
          await context.waitForBackgroundTurn();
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
    });

    async function runSteps() {
      stalledMs ??= 0;
      while (canSend()) {
        if (!(await coordinator.runWithSnapshot(step))) {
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
        stalledMs = stalledMs === null ? null : stalledMs + elapsedMs;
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

/** A reconciliation runs when the background lane has no task. */
function createStep(lane: Lane, context: LaneContext): LaneStep {
  const sendTasks = createTaskStep(context, PRIORITIES_BY_LANE[lane]);
  if (lane !== 'background') {
    return sendTasks;
  }
  const reconcileCards = createReconciliationStep(context);
  return async sendIfCurrent =>
    (await sendTasks(sendIfCurrent)) || reconcileCards(sendIfCurrent);
}
