import type {Logger} from 'pino';
import {getCards, type CardReadContext} from '../cards/readService.js';
import {createSerialQueue} from '../concurrency/serialQueue.js';
import type {BroadcastMessage} from './messages.js';
import type {Realtime} from './socketServer.js';

type CardMessage = Extract<BroadcastMessage, {kind: 'card'}>;

/** Adds the card to each `card` message, so that it is read once instead of by every console. */
export function addCardPayloads(
  realtime: Realtime,
  context: CardReadContext & {logger: Logger},
): Realtime {
  // Reading one batch at a time keeps an older copy of a card from following a newer one.
  const {runTask} = createSerialQueue();

  async function publishWithCards(messages: CardMessage[]) {
    const cardIds = messages.map(({id}) => id);
    const cards = await getCards(context, cardIds).catch((error: unknown) => {
      context.logger.warn({err: error}, 'Reading cards to publish failed');
      return [];
    });
    realtime.publish(
      messages.map(message => ({
        ...message,
        card: cards.find(({id}) => id === message.id),
      })),
    );
  }

  return {
    ...realtime,
    publish(messages) {
      realtime.publish(messages.filter(message => message.kind !== 'card'));
      const cardMessages = messages.filter(message => message.kind === 'card');
      if (cardMessages.length > 0) {
        void runTask(() => publishWithCards(cardMessages));
      }
    },
  };
}
