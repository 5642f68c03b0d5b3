import type {Pool} from 'pg';
import {z} from 'zod';
import {DAY_MS} from '../common/durations.js';
import {getDisplayState} from '../sharedRules/validityPeriod.js';
import {countLevelCards} from '../accessLevels/repository.js';
import {convertToLocalTime, type LocalTime} from '../common/localTime.js';
import {
  createKeysetPage,
  createSinglePage,
  decodeCursor,
  type Page,
} from '../common/pagination.js';
import {createNotFoundProblem} from '../common/problem.js';
import {createTextSchema} from '../common/schemas.js';
import type {Queryable} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import {
  countCards,
  countUnusedCards,
  findCards,
  findCardsByExpiry,
  searchCards,
  type CardFilter,
  type StoredCard,
} from './readRepository.js';
import {
  MAX_COUNTED_CARDS,
  MAX_COUNTED_SEARCH_MATCHES,
  type Card,
  type CardCriteria,
  type CardListQuery,
  type CardPage,
} from './schemas.js';
import {EXPIRING_DAY_COUNT} from '../sharedRules/expiringCards.js';
import {parseCardNumber} from '../sharedRules/facilityCode.js';
import {parseSearch} from '../sharedRules/searchText.js';

export type CardReadContext = {database: Pool; installation: Installation};

const sortKeySchema = z.tuple([createTextSchema(0, 2000), z.uuid()]);
/** The card with the exact number of a search precedes every name. */
const FIRST_SORT_KEY = ['', '00000000-0000-0000-0000-000000000000'];

export async function listCards(
  context: CardReadContext,
  {cursor, limit, ...criteria}: CardListQuery,
): Promise<CardPage> {
  const afterSortKey = decodeCursor(cursor, sortKeySchema);
  const filter = createCardFilter(context, criteria);
  const {localTime} = filter;
  const exactNumber = parseCardNumber(criteria.search ?? '');
  const selectHolder = (isExcluded: boolean) =>
    exactNumber === null
      ? filter
      : {...filter, numberHolder: {number: exactNumber, isExcluded}};

  const [exactCards, otherCards, total] = await Promise.all([
    exactNumber === null || afterSortKey
      ? []
      : searchCards(context.database, selectHolder(false), null, 1),
    searchCards(context.database, selectHolder(true), afterSortKey, limit + 1),
    afterSortKey ? null : getTotal(context.database, filter),
  ]);
  const page = createKeysetPage([...exactCards, ...otherCards], limit, card =>
    card === exactCards[0] ? FIRST_SORT_KEY : [card.searchName, card.id],
  );
  return {
    items: page.items.map(card => convertToCard(card, localTime)),
    nextCursor: page.nextCursor,
    total,
  };
}

export async function listExpiringCards(
  context: CardReadContext,
  limit: number,
): Promise<Page<Card>> {
  const filter = createCardFilter(context, {
    expiresWithinDays: EXPIRING_DAY_COUNT,
  });
  const cards = await findCardsByExpiry(context.database, filter, limit);
  return createSinglePage(
    cards.map(card => convertToCard(card, filter.localTime)),
  );
}

export function createCardFilter(
  context: CardReadContext,
  {search = '', unusedForDays, ...criteria}: CardCriteria,
): CardFilter {
  return {
    ...criteria,
    searchWords: parseSearch(parseCardNumber(search) ?? search),
    unusedSince: unusedForDays
      ? new Date(Date.now() - unusedForDays * DAY_MS)
      : undefined,
    localTime: getLocalTime(context),
  };
}

async function getTotal(
  database: Queryable,
  filter: CardFilter,
): Promise<CardPage['total']> {
  const isSearch = filter.searchWords?.length !== 0;
  const isNarrowed =
    isSearch ||
    filter.state ||
    filter.isWithoutPhoto ||
    filter.department ||
    filter.expiresWithinDays;
  if (filter.accessLevelId && !filter.unusedSince && !isNarrowed) {
    const count = await countLevelCards(database, filter.accessLevelId);
    return {count, isCapped: false};
  }
  const maxCount = isSearch ? MAX_COUNTED_SEARCH_MATCHES : MAX_COUNTED_CARDS;
  const count =
    filter.unusedSince && !filter.accessLevelId && !isNarrowed
      ? await countUnusedCards(database, filter.unusedSince, maxCount + 1)
      : await countCards(database, filter, maxCount + 1);
  return {count: Math.min(count, maxCount), isCapped: count > maxCount};
}

export async function getCard(
  context: CardReadContext,
  cardId: string,
  database: Queryable = context.database,
): Promise<Card> {
  const [card] = await findCards(database, [cardId]);
  if (!card) {
    throw createNotFoundProblem('card', cardId);
  }
  return convertToCard(card, getLocalTime(context));
}

/** Leaves out the cards that do not exist. */
export async function getCards(
  context: CardReadContext,
  cardIds: string[],
  database: Queryable = context.database,
): Promise<Card[]> {
  const localTime = getLocalTime(context);
  const cards = await findCards(database, cardIds);
  return cards.map(card => convertToCard(card, localTime));
}

export function getLocalTime(context: {installation: Installation}): LocalTime {
  return convertToLocalTime(new Date(), context.installation.timeZone);
}

function getSyncStatus(card: StoredCard): Card['syncStatus'] {
  if (card.syncFailure) {
    return 'failed';
  }
  return card.isSyncPending ? 'pending' : 'synced';
}

function convertToCard(card: StoredCard, localTime: LocalTime): Card {
  return {
    id: card.id,
    number: card.number,
    firstName: card.firstName,
    lastName: card.lastName,
    state: card.state,
    displayState: getDisplayState(card, localTime),
    validFrom: card.validFrom,
    validFromTime: card.validFromTime ?? undefined,
    expiresOn: card.expiresOn,
    expiryTime: card.expiryTime ?? undefined,
    department: card.department ?? undefined,
    email: card.email ?? undefined,
    notes: card.notes ?? undefined,
    suspensionReason: card.suspensionReason ?? undefined,
    loan:
      card.loanNumber && card.loanEndsAt
        ? {number: card.loanNumber, endsAt: card.loanEndsAt.toISOString()}
        : undefined,
    lastUsedAt: card.lastUsedAt ?? undefined,
    createdAt: card.createdAt,
    accessLevelIds: card.accessLevelIds,
    hasPin: card.hasPin,
    pinRevision: card.pinRevision ?? undefined,
    stateBeforeLoss: card.stateBeforeLoss ?? undefined,
    lostNumbers: card.lostNumbers ?? undefined,
    photoId: card.photoId,
    syncStatus: getSyncStatus(card),
    syncFailure: card.syncFailure,
    revision: card.revision,
    updatedAt: card.updatedAt,
  };
}
