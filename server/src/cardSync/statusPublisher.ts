import type {Publisher} from '../common/publisher.js';
import {createCardMessages, MAX_CARD_MESSAGE_COUNT} from './cardMessages.js';
import type {CardListMessage, CardMessage} from './schemas.js';

const BATCH_INTERVAL_MS = 200;
/** Every console refetches its cards after a `cardList` message, so a long upload sends few. */
const BULK_INTERVAL_MS = 5000;

type StatusPublisher = {
  addCardIds: (cardIds: string[]) => void;
  addAllCards: () => void;
  stop: () => void;
};

/** Merges the progress of all controllers into few socket messages. */
export function createStatusPublisher(
  realtime: Publisher<CardMessage | CardListMessage>,
): StatusPublisher {
  const changedCardIds = new Set<string>();
  let haveAllCardsChanged = false;
  let timer: NodeJS.Timeout | undefined;

  function publishChanges() {
    const isBulk =
      haveAllCardsChanged || changedCardIds.size > MAX_CARD_MESSAGE_COUNT;
    realtime.publish(
      isBulk
        ? [{kind: 'cardList'}]
        : createCardMessages('syncStatus', [...changedCardIds]),
    );
    changedCardIds.clear();
    haveAllCardsChanged = false;
    timer = isBulk ? setTimeout(publishChanges, BULK_INTERVAL_MS) : undefined;
  }

  function schedulePublication() {
    timer ??= setTimeout(publishChanges, BATCH_INTERVAL_MS);
  }

  return {
    addCardIds(cardIds) {
      cardIds.forEach(id => changedCardIds.add(id));
      schedulePublication();
    },
    addAllCards() {
      haveAllCardsChanged = true;
      schedulePublication();
    },
    stop: () => clearTimeout(timer),
  };
}
