import {findAccessLevels} from '../accessLevels/repository.js';
import type {SyncCause} from '../cardSync/priorities.js';
import {enqueueCards} from '../cardSync/queueRepository.js';
import type {Queryable} from '../db/pool.js';
import type {CardFields} from './cardFields.js';
import {markRevocations} from './revocationRepository.js';

/** Serializing one statement's rows blocks the event loop. */
const CARDS_PER_STATEMENT = 500;

export function* splitByStatement<Item>(items: Item[]): Generator<Item[]> {
  for (let index = 0; index < items.length; index += CARDS_PER_STATEMENT) {
    yield items.slice(index, index + CARDS_PER_STATEMENT);
  }
}

export type BulkQueueEntry = {
  /** It is queued for the controllers of its `accessLevelIds`. */
  card: CardFields;
  cause: SyncCause;
  /** Lists the number as a pending revocation until the controllers have it. */
  isRevocation?: boolean;
};

/**
 * The last step of a bulk transaction; it calls `lockCards`. A concurrent level edit cannot
 * see the transaction's cards, so its level is queued again under the lock.
 */
export async function enqueueByLevel(
  transaction: Queryable,
  entries: BulkQueueEntry[],
  lockCards: () => Promise<unknown>,
): Promise<void> {
  const enqueuedRevisions = new Map<string, number>();

  async function enqueueChangedLevels() {
    for (const {id, revision} of await findAccessLevels(transaction)) {
      if (enqueuedRevisions.get(id) !== revision) {
        enqueuedRevisions.set(id, revision);
        const members = entries.filter(({card}) =>
          card.accessLevelIds.includes(id),
        );
        await enqueueLevelMembers(transaction, id, members);
      }
    }
  }

  await enqueueChangedLevels();
  await lockCards();
  await enqueueChangedLevels();
}

async function enqueueLevelMembers(
  transaction: Queryable,
  accessLevelId: string,
  members: BulkQueueEntry[],
): Promise<void> {
  for (const cause of new Set(members.map(entry => entry.cause))) {
    const entries = members.filter(entry => entry.cause === cause);
    const batchId = await enqueueCards(
      transaction,
      cause,
      entries.map(entry => entry.card),
      [accessLevelId],
    );
    const revokedCards = entries
      .filter(entry => entry.isRevocation)
      .map(entry => entry.card);
    if (batchId && revokedCards.length > 0) {
      await markRevocations(transaction, batchId, revokedCards, [
        accessLevelId,
      ]);
    }
  }
}
