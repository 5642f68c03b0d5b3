import {EquipmentError} from '../equipmentError.js';
import {
  createGetCardByIndexRequest,
  createGetCardCountRequest,
  DELETED_CARD,
  END_OF_CARD_LIST,
  type CardRecord,
} from './cardRequests.js';
import type {SendRequest} from './request.js';

/**
 * Reads a controller's cards by index. A full memory has no end marker and may not answer past
 * its last slot, so the card count bounds the scan. `getAddedCount` counts the cards added since.
 */
export async function startCardScan(
  sendRequest: SendRequest,
  getAddedCount = () => 0,
) {
  const cardCount = await sendRequest(createGetCardCountRequest());
  let readCount = 0;
  let index = 1;

  /** A card that was deleted ahead of the scan moves the bound past the last slot. */
  async function handleMissingReply(error: unknown) {
    const isPastLastSlot =
      error instanceof EquipmentError &&
      error.failure === 'unconfirmed' &&
      readCount + getAddedCount() >=
        (await sendRequest(createGetCardCountRequest()));
    if (!isPastLastSlot) {
      throw error;
    }
    return null;
  }

  /** Returns null after the last card. A call that rejects can be repeated. */
  async function readNextCard(): Promise<CardRecord | null> {
    while (readCount < cardCount + getAddedCount()) {
      const card = await sendRequest(createGetCardByIndexRequest(index)).catch(
        handleMissingReply,
      );
      if (card === null || card.cardNumber === END_OF_CARD_LIST) {
        break;
      }
      index += 1;
      if (card.cardNumber !== DELETED_CARD) {
        readCount += 1;
        return card;
      }
    }
    return null;
  }

  return {cardCount, readNextCard};
}

export async function* readAllCards(
  sendRequest: SendRequest,
): AsyncGenerator<CardRecord> {
  const {readNextCard} = await startCardScan(sendRequest);
  for (let card = await readNextCard(); card; card = await readNextCard()) {
    yield card;
  }
}
