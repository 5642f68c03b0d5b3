import {sendInOrder, type LaneContext, type LaneStep} from './lane.js';
import {sendItem} from './sendItem.js';
import {CHUNK_SIZE, type SyncItem} from './syncItem.js';
import type {SyncChunk} from './taskRepository.js';

/** Sends the controller's queued tasks of the lane. */
export function createTaskStep(context: LaneContext): LaneStep {
  const {controllerId, store, publishStatus} = context;

  async function saveProgress(
    {batchId, items}: SyncChunk,
    sentItems: SyncItem[],
  ) {
    const isComplete =
      sentItems.length === items.length && items.length < CHUNK_SIZE;
    const lastNumberValue = isComplete ? null : sentItems.at(-1)?.numberValue;
    if (lastNumberValue !== undefined) {
      await store.saveProgress({controllerId, batchId, lastNumberValue});
      publishStatus(
        sentItems.flatMap(({queuedCardId, cardId}) => [
          queuedCardId,
          cardId ?? queuedCardId,
        ]),
      );
    }
  }

  return async sendIfCurrent => {
    const chunk = await store.findNextChunk(controllerId);
    if (!chunk) {
      return false;
    }
    await sendInOrder(
      context,
      sendIfCurrent,
      chunk.items,
      async item => {
        await sendItem(context, item, {keepIfPinUnreadable: false});
      },
      sentItems => saveProgress(chunk, sentItems),
    );
    return true;
  };
}
