import type {Pool} from 'pg';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import {isDatabaseUnwritableError} from '../db/connectionError.js';
import type {Queryable} from '../db/pool.js';
import type {Jobs} from '../jobs/jobs.js';
import {
  createFullSearchName,
  matchesSearchName,
  parseSearch,
} from '../sharedRules/searchText.js';
import {
  createSearchPatterns,
  deleteOrphanedCardholders,
  findMatchingCardholders,
  findOrphanedCardIds,
  findUnindexedCardholders,
  indexNewCardholders,
  type EventCardholder,
} from './cardholderRepository.js';

/** With more matches, reading the events in time order fills a page sooner than reading each card's. */
const MAX_LISTED_CARDHOLDER_COUNT = 1000;

/** The cardholders whose name matches, or the LIKE patterns when they are many. */
export type NameFilter =
  {cardholders: EventCardholder[]} | {patterns: string[]};

/** Returns undefined for a blank `search`. */
export async function resolveNameSearch(
  database: Queryable,
  search = '',
): Promise<NameFilter | undefined> {
  const searchWords = parseSearch(search);
  if (searchWords === null) {
    return {cardholders: []};
  }
  if (searchWords.length === 0) {
    return undefined;
  }
  const unindexedCardholders = await tryIndexNewCardholders(database);
  const cardholders = await findMatchingCardholders(
    database,
    searchWords,
    MAX_LISTED_CARDHOLDER_COUNT + 1,
  );
  return cardholders.length > MAX_LISTED_CARDHOLDER_COUNT
    ? {patterns: createSearchPatterns(searchWords)}
    : {
        cardholders: [
          ...cardholders,
          ...unindexedCardholders.filter(({name}) =>
            matchesSearchName(createFullSearchName(name), searchWords),
          ),
        ],
      };
}

/** Returns the names that stay unindexed because the database cannot write. */
async function tryIndexNewCardholders(
  database: Queryable,
): Promise<EventCardholder[]> {
  try {
    await indexNewCardholders(database);
    return [];
  } catch (error) {
    if (!isDatabaseUnwritableError(error)) {
      throw error;
    }
    return findUnindexedCardholders(database, null);
  }
}

export async function startNameIndex(
  database: Pool,
  jobs: Jobs,
): Promise<void> {
  await indexNewCardholders(database);
  await jobs.startQueue(
    {name: 'eventNameIndex', cron: '17 * * * *', retryLimit: 0},
    () => maintainNameIndex(database),
  );
}

/** Leaves the next search few names to index, and deletes those whose events were pruned. */
export async function maintainNameIndex(database: Pool): Promise<void> {
  await indexNewCardholders(database);
  const cardIds = await findOrphanedCardIds(database);
  if (cardIds.length > 0) {
    await runInLockedTransaction(database, 'eventWriter', transaction =>
      deleteOrphanedCardholders(transaction, cardIds),
    );
  }
}
