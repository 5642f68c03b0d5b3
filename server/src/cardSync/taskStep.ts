import {sendInOrder, type LaneContext, type LaneStep} from './lane.js';
import {sendItem} from './sendItem.js';
import {findNextChunk, saveTaskProgress} from './taskRepository.js';

/** Sends the controller's queued tasks that have one of `priorities`. */
export function createTaskStep(
  context: LaneContext,
  priorities: number[],
): LaneStep {
  const {controllerId, runQuery, publishStatus} = context;

  return async sendIfCurrent => {
    const chunk = await runQuery(database =>
      findNextChunk(database, controllerId, priorities),
    );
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
      async sentItems => {
        await runQuery(database =>
          saveTaskProgress(database, chunk, sentItems.length),
        );
        publishStatus(
          sentItems.flatMap(({queuedCardId, cardId}) => [
            queuedCardId,
            cardId ?? queuedCardId,
          ]),
        );
      },
    );
    return true;
  };
}
