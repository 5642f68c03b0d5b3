import type {CardListMessage, CardMessage} from './schemas.js';

/** A change to more cards than this is published as one `cardList` message. */
export const MAX_CARD_MESSAGE_COUNT = 20;

export function createCardMessages(
  change: CardMessage['change'],
  cardIds: string[],
): (CardMessage | CardListMessage)[] {
  return cardIds.length > MAX_CARD_MESSAGE_COUNT
    ? [{kind: 'cardList'}]
    : cardIds.map(id => ({kind: 'card', id, change}));
}
