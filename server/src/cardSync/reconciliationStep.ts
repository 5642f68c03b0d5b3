import type {CredentialScan} from '../adapters/accessControl.js';
import {sendInOrder, type LaneContext, type LaneStep} from './lane.js';
import {
  countSyncedCards,
  endReconciliation,
  findReconciliationChunk,
  findUnexpectedNumbers,
  markDifferencesFound,
  saveReconciliationProgress,
  type ReconciliationChunk,
} from './reconciliationRepository.js';
import type {SendIfCurrent} from './sendCoordinator.js';
import {sendItem} from './sendItem.js';
import {CHUNK_SIZE} from './syncItem.js';

/** The search for cards that the controller must not hold. It continues after an outage. */
type Cleanup = {
  scan: CredentialScan;
  isScanComplete: boolean;
  uncheckedNumbers: string[];
  deletedCount: number;
};

/**
 * Makes a controller's cards equal to the database's. It writes the required cards that
 * differ before it deletes any other, so that no holder is locked out meanwhile.
 */
export function createReconciliationStep(context: LaneContext): LaneStep {
  const {controllerId, logger} = context;
  const {runQuery} = context.store;
  const {accessControl} = context.adapters;
  let cleanup: Cleanup | undefined;

  function compareCards(
    chunk: ReconciliationChunk,
    sendIfCurrent: SendIfCurrent,
  ) {
    let {hasDifferences} = chunk;
    let wasWritten = false;

    // The query follows the send, because a revocation of the same number waits for the send to end.
    const sendAndRecordDifference: SendIfCurrent = async (
      numberValue,
      send,
    ) => {
      const wasSent = await sendIfCurrent(numberValue, send);
      if (wasWritten && !hasDifferences) {
        hasDifferences = true;
        await runQuery(database =>
          markDifferencesFound(database, controllerId),
        );
        context.publishAllStatuses();
      }
      return wasSent;
    };

    return sendInOrder(
      context,
      sendAndRecordDifference,
      chunk.items,
      async item => {
        // A start with the wrong PIN_ENCRYPTION_KEY must not lock out every holder of a PIN.
        wasWritten = await sendItem(context, item, {keepIfPinUnreadable: true});
      },
      async sentItems => {
        const lastItem = sentItems.at(-1);
        if (!lastItem) {
          return;
        }
        await runQuery(database =>
          saveReconciliationProgress(
            database,
            controllerId,
            lastItem.numberValue,
          ),
        );
        if (hasDifferences) {
          context.publishStatus(sentItems.map(item => item.queuedCardId));
        }
      },
    );
  }

  /**
   * Equal counts prove that the controller holds no other card, which saves one request per card.
   * Its count is read before and after the query, because one concurrent revocation would hide one such card.
   */
  async function startCleanup(): Promise<Cleanup> {
    const earlierScan = await accessControl.scanCredentials(controllerId);
    const syncedCount = await runQuery(database =>
      countSyncedCards(database, controllerId),
    );
    const scan = await accessControl.scanCredentials(controllerId);
    return {
      scan,
      isScanComplete: [earlierScan, scan].every(
        ({credentialCount}) => credentialCount === syncedCount,
      ),
      uncheckedNumbers: [],
      deletedCount: 0,
    };
  }

  async function readNextNumbers(state: Cleanup) {
    while (
      !state.isScanComplete &&
      state.uncheckedNumbers.length < CHUNK_SIZE
    ) {
      await context.waitUntilSendAllowed();
      const cardNumber = await state.scan.readNextNumber();
      if (cardNumber === null) {
        state.isScanComplete = true;
      } else {
        state.uncheckedNumbers.push(cardNumber);
      }
      context.reportProgress();
    }
  }

  async function deleteUnexpectedCards(
    state: Cleanup,
    sendIfCurrent: SendIfCurrent,
  ) {
    const unexpectedNumbers = await runQuery(database =>
      findUnexpectedNumbers(database, controllerId, state.uncheckedNumbers),
    );
    await sendInOrder(
      context,
      sendIfCurrent,
      unexpectedNumbers.map(numberValue => ({numberValue})),
      ({numberValue}) =>
        accessControl.deleteCredential(controllerId, numberValue),
      async deletedItems => {
        state.uncheckedNumbers = unexpectedNumbers.slice(deletedItems.length);
        state.deletedCount += deletedItems.length;
      },
    );
  }

  return async sendIfCurrent => {
    const chunk = await runQuery(database =>
      findReconciliationChunk(database, controllerId),
    );
    if (!chunk) {
      return false;
    }
    if (chunk.items.length > 0) {
      await compareCards(chunk, sendIfCurrent);
      return true;
    }

    cleanup ??= await startCleanup();
    await readNextNumbers(cleanup);
    if (cleanup.uncheckedNumbers.length > 0) {
      await deleteUnexpectedCards(cleanup, sendIfCurrent);
      return true;
    }

    const {deletedCount} = cleanup;
    // The deletions may have freed memory for cards that failed.
    await runQuery(database =>
      endReconciliation(database, controllerId, deletedCount > 0),
    );
    cleanup = undefined;
    logger.info(
      {controllerId, hasDifferences: chunk.hasDifferences, deletedCount},
      'Cards reconciled',
    );
    return true;
  };
}
