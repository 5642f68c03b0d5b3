import type {AppContext} from '../context.js';
import type {BroadcastMessage} from '../realtime/messages.js';
import type {CardMessage} from './schemas.js';

/** A change to more cards than this is announced with one `cardList` message. */
export const MAX_CARD_MESSAGE_COUNT = 20;

export function createCardMessages(
  change: CardMessage['change'],
  cardIds: string[],
): BroadcastMessage[] {
  return cardIds.length > MAX_CARD_MESSAGE_COUNT
    ? [{kind: 'cardList'}]
    : cardIds.map(id => ({kind: 'card', id, change}));
}

/** Tells consoles and the sync workers of a committed change. `changedLevelIds` gained or lost cards. */
export function announceCardChange(
  context: AppContext,
  change: CardMessage['change'],
  cardIds: string[],
  changedLevelIds: string[],
): void {
  context.realtime.publish([
    ...createCardMessages(change, cardIds),
    ...changedLevelIds.map((id): BroadcastMessage => ({
      kind: 'accessLevel',
      id,
      change: 'updated',
    })),
  ]);
  context.cardSync.processQueue();
}
