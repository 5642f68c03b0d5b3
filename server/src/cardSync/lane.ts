import type {CardSyncContext} from './context.js';
import type {LaneStore} from './laneStore.js';
import type {SendIfCurrent} from './sendCoordinator.js';

/** What one lane of one controller works with. */
export type LaneContext = Pick<
  CardSyncContext,
  'adapters' | 'config' | 'installation' | 'logger'
> & {
  controllerId: string;
  store: LaneStore;
  /** Resolves when the lane may send its next card, and rejects once the controller is offline. */
  waitUntilSendAllowed: () => Promise<void>;
  /** Resets the stall timeout. */
  reportProgress: () => void;
  publishStatus: (cardIds: string[]) => void;
  publishAllStatuses: () => void;
};

/** Does the lane's next chunk of work, and returns false when it had none. */
export type LaneStep = (sendIfCurrent: SendIfCurrent) => Promise<boolean>;

/** Calls `send` for each item in order, up to the first that is stale or fails. Always passes the sent items to `saveProgress`. */
export async function sendInOrder<Item extends {numberValue: string}>(
  {waitUntilSendAllowed, reportProgress}: LaneContext,
  sendIfCurrent: SendIfCurrent,
  items: Item[],
  send: (item: Item) => Promise<void>,
  saveProgress: (sentItems: Item[]) => Promise<void>,
): Promise<void> {
  const sentItems: Item[] = [];
  try {
    for (const item of items) {
      await waitUntilSendAllowed();
      if (!(await sendIfCurrent(item.numberValue, () => send(item)))) {
        break;
      }
      sentItems.push(item);
      reportProgress();
    }
  } finally {
    await saveProgress(sentItems);
  }
}
