import {createSerialQueue} from '../concurrency/serialQueue.js';
import type {CardSyncContext} from './context.js';
import {createControllerWorker, type TaskStore} from './controllerWorker.js';
import {enqueueControllerReload} from './queueRepository.js';
import {createStatusPublisher} from './statusPublisher.js';
import {findNextChunk, saveSyncResults} from './taskRepository.js';
import {runCardTransaction} from './transaction.js';

export type CardSync = {
  /** Call after a transaction that queued cards has committed. */
  processQueue: () => void;
  /** A controller receives nothing until it is reported online. */
  handleConnectionChange: (controllerId: string, isOnline: boolean) => void;
  /** Resolves once all of the controller's cards are durably queued. */
  handleCredentialsLost: (controllerId: string) => Promise<void>;
  stop: () => Promise<void>;
};

/** Keeps the controllers' cards in step with the database. Each has its own worker, so a dead one delays no other. */
export async function startCardSync(
  context: CardSyncContext,
): Promise<CardSync> {
  const {database, realtime, installation} = context;

  const statusPublisher = createStatusPublisher(realtime);
  // Hundreds of workers hold one pooled connection between them,
  // and the last worker to finish a batch sees that the others have.
  const {runTask} = createSerialQueue();
  const store: TaskStore = {
    findNextChunk: controllerId =>
      runTask(() => findNextChunk(database, controllerId)),
    async saveResults(chunk, results) {
      await runTask(() => saveSyncResults(database, chunk, results));
      statusPublisher.addCardIds(
        results.flatMap(({item}) => [
          item.queuedCardId,
          item.cardId ?? item.queuedCardId,
        ]),
      );
    },
  };
  const workers = new Map(
    installation.controllers.map(({id}) => [
      id,
      createControllerWorker(context, store, id),
    ]),
  );

  return {
    processQueue: () => workers.forEach(worker => worker.processQueue()),
    handleConnectionChange(controllerId, isOnline) {
      workers.get(controllerId)?.setOnline(isOnline);
    },
    async handleCredentialsLost(controllerId) {
      await runCardTransaction(database, transaction =>
        enqueueControllerReload(transaction, controllerId),
      );
      workers.get(controllerId)?.processQueue();
    },
    async stop() {
      await Promise.all([...workers.values()].map(worker => worker.stop()));
      statusPublisher.stop();
    },
  };
}
