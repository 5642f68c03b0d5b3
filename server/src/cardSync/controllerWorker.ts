import type {CardSyncContext} from './context.js';
import {sendItem} from './sendItem.js';
import type {SyncChunk, SyncResult} from './taskRepository.js';

const MIN_RETRY_DELAY_MS = 250;
const MAX_RETRY_DELAY_MS = 10_000;

export type TaskStore = {
  findNextChunk: (controllerId: string) => Promise<SyncChunk | null>;
  saveResults: (chunk: SyncChunk, results: SyncResult[]) => Promise<void>;
};

type ControllerWorker = {
  /** Reads the queue again, so that an urgent task overtakes the chunk in progress. */
  processQueue: () => void;
  setOnline: (isOnline: boolean) => void;
  stop: () => Promise<void>;
};

/** Sends one controller its queue, one request at a time. */
export function createControllerWorker(
  context: CardSyncContext,
  store: TaskStore,
  controllerId: string,
): ControllerWorker {
  let isOnline = false;
  let isStopped = false;
  let hasQueueChanged = false;
  let activeRun: Promise<void> | undefined;
  let retryTimer: NodeJS.Timeout | undefined;
  let retryDelayMs = MIN_RETRY_DELAY_MS;

  const canSend = () => isOnline && !isStopped;

  async function sendChunk(chunk: SyncChunk) {
    const results: SyncResult[] = [];
    try {
      for (const item of chunk.items) {
        const failure = await sendItem(context, controllerId, item);
        results.push({item, failure});
        if (hasQueueChanged || !canSend()) {
          break;
        }
      }
    } finally {
      await store.saveResults(chunk, results);
    }
  }

  async function drainQueue() {
    try {
      let chunk;
      do {
        hasQueueChanged = false;
        chunk = await store.findNextChunk(controllerId);
        if (chunk && canSend()) {
          await sendChunk(chunk);
          retryDelayMs = MIN_RETRY_DELAY_MS;
        }
      } while ((chunk || hasQueueChanged) && canSend());
    } catch (error) {
      context.logger.warn(
        {err: error, controllerId, retryDelayMs},
        'Card sync interrupted',
      );
      retryTimer = setTimeout(processQueue, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    } finally {
      activeRun = undefined;
    }
  }

  function processQueue() {
    hasQueueChanged = true;
    if (canSend() && !activeRun) {
      clearTimeout(retryTimer);
      activeRun = drainQueue();
    }
  }

  return {
    processQueue,
    setOnline(isNowOnline) {
      isOnline = isNowOnline;
      processQueue();
    },
    async stop() {
      isStopped = true;
      await activeRun;
      clearTimeout(retryTimer);
    },
  };
}
