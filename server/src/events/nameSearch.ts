import type {Pool} from 'pg';
import type {SiteScope} from '../authorization/siteAccess.js';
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
  deleteOrphanedCardholders,
  estimateMatchCount,
  findOrphanedCardIds,
  findUnindexedCardholders,
  indexNewCardholders,
  type EventCardholder,
} from './cardholderRepository.js';
import {createEventFilter} from './keyQuery.js';
import {findEvents, findEventsByIds} from './repository.js';
import type {EventQuery, SecurityEvent} from './schemas.js';
import {
  findEventIdsByCardholder,
  findEventIdsByTime,
  type NameScan,
} from './searchRepository.js';

/** With fewer matches, reading each cardholder's events fills a page sooner than reading in time order. */
const MIN_SCAN_MATCH_COUNT = 1000;
/** With more matches, loading them all takes longer than the lookups for one page. */
const MAX_HASHED_MATCH_COUNT = 3500;
/** Twice what MIN_SCAN_MATCH_COUNT matches need among 100,000 cardholders. */
const MAX_HASH_PROBES_PER_RESULT = 250;

/** Returns up to `query.limit + 1` events, whose cardholder's name matches `query.search` unless that is blank. */
export async function searchEvents(
  database: Queryable,
  query: EventQuery,
  scope: SiteScope,
): Promise<SecurityEvent[]> {
  const searchWords = parseSearch(query.search ?? '');
  if (searchWords === null) {
    return [];
  }
  if (searchWords.length === 0) {
    return findEvents(database, query, scope);
  }
  const unindexedMatches = (await tryIndexNewCardholders(database)).filter(
    ({name}) => matchesSearchName(createFullSearchName(name), searchWords),
  );
  const matchCount = await estimateMatchCount(database, searchWords);
  const scan =
    unindexedMatches.length > 0
      ? null
      : chooseScan(matchCount, query.limit + 1);
  // A filter collects the parameters of one statement.
  const createFilter = () => createEventFilter(query, scope);
  const scannedIds =
    scan &&
    (await findEventIdsByTime(database, createFilter(), searchWords, scan));
  const ids =
    scannedIds ??
    (await findEventIdsByCardholder(
      database,
      createFilter(),
      searchWords,
      unindexedMatches,
    ));
  return findEventsByIds(database, ids);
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

/** A scan gives up after about the time that reading by cardholder takes, as when the matches have only old events. */
function chooseScan(matchCount: number, resultCount: number): NameScan | null {
  if (matchCount < MIN_SCAN_MATCH_COUNT) {
    return null;
  }
  return matchCount > MAX_HASHED_MATCH_COUNT
    ? {method: 'lookup', maxRowCount: matchCount}
    : {method: 'hash', maxRowCount: resultCount * MAX_HASH_PROBES_PER_RESULT};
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
