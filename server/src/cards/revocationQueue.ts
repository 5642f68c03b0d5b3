import type {SyncCause} from '../cardSync/priorities.js';
import {enqueueCards} from '../cardSync/queueRepository.js';
import type {Queryable} from '../db/pool.js';
import {listLevelIds, type CardFields} from './cardFields.js';
import {markRevocations} from './revocationRepository.js';

/** Queues `cards` for the controllers of their levels, and lists `revokedCards` as pending revocations until those have them. */
export async function enqueueWithRevocations(
  transaction: Queryable,
  cause: SyncCause,
  cards: CardFields[],
  revokedCards = cards,
): Promise<void> {
  const levelIds = listLevelIds(cards);
  const batchId = await enqueueCards(transaction, cause, cards, levelIds);
  if (batchId) {
    for (const card of revokedCards) {
      await markRevocations(transaction, batchId, [card], card.accessLevelIds);
    }
  }
}
