import type {Card, CardListQuery} from '../api/cards';
import {parseCardNumber} from '../generated/facilityCode';
import {createSearchName, parseSearch} from '../generated/searchText';
import {getDisplayState, isAfterPeriod} from '../generated/validityPeriod';
import {DAY_MS} from '../utils/durations';
import {addDaysToDate, type LocalMinute} from './localTime';

export const CARD_STATES = ['active', 'suspended', 'expired', 'lost'] as const;
export const UNUSED_DAY_COUNTS = [30, 60, 90];

export type CardFilter = Omit<CardListQuery, 'cursor' | 'limit'>;

export function getCardholderName(
  card: Pick<Card, 'firstName' | 'lastName'>,
): string {
  return `${card.firstName.trim()} ${card.lastName.trim()}`.trim();
}

export function isExpiringWithin(
  card: Card,
  dayCount: number,
  now: LocalMinute,
): boolean {
  return (
    card.state === 'active' &&
    card.expiresOn !== null &&
    !isAfterPeriod(card, now) &&
    card.expiresOn <= addDaysToDate(now.date, dayCount)
  );
}

function isUnusedFor(
  {createdAt, lastUsedAt}: Card,
  dayCount: number,
  now: LocalMinute,
): boolean {
  const isOld = (time: string) =>
    Date.parse(time) < now.epochMs - dayCount * DAY_MS;
  return (
    createdAt !== undefined &&
    isOld(createdAt) &&
    (lastUsedAt === undefined || isOld(lastUsedAt))
  );
}

/** The offline counterpart of the server's search and filters. A cached `displayState` can be outdated. */
export function matchesCardFilter(
  card: Card,
  filter: CardFilter,
  now: LocalMinute,
): boolean {
  const {state, accessLevelId, department, expiresWithinDays, unusedForDays} =
    filter;
  const displayState = getDisplayState(card, now);
  const filterState = displayState === 'notYetValid' ? 'active' : displayState;
  return (
    (state === undefined ||
      state === filterState ||
      (state === 'lost' && card.state === 'lost')) &&
    (accessLevelId === undefined ||
      card.accessLevelIds.includes(accessLevelId)) &&
    (department === undefined || card.department === department) &&
    (!expiresWithinDays || isExpiringWithin(card, expiresWithinDays, now)) &&
    (!unusedForDays || isUnusedFor(card, unusedForDays, now)) &&
    (!filter.isWithoutPhoto || card.photoId === null) &&
    matchesCardSearch(card, filter.search ?? '')
  );
}

/** Each word is a part of the name, the start of the number with or without its leading zeros, or a lent or lost number. */
function matchesCardSearch(card: Card, search: string): boolean {
  const searchName = createSearchName(card.firstName, card.lastName);
  const numberValue = trimLeadingZeros(card.number);
  const words = parseSearch(parseCardNumber(search.trim()) ?? search);
  return (
    words !== null &&
    words.every(
      word =>
        searchName.includes(word) ||
        card.number.startsWith(word) ||
        numberValue.startsWith(word) ||
        numberValue === trimLeadingZeros(word) ||
        card.loan?.number === trimLeadingZeros(word) ||
        card.lostNumbers?.includes(trimLeadingZeros(word)),
    )
  );
}

/** The server lists this card before the other matches of `search`. */
export function hasExactNumber(card: Card, search = ''): boolean {
  const exactNumber = parseCardNumber(search.trim());
  return (
    exactNumber !== null &&
    [card.number, card.loan?.number ?? [], card.lostNumbers ?? []]
      .flat()
      .map(trimLeadingZeros)
      .includes(trimLeadingZeros(exactNumber))
  );
}

export function moveExactNumberFirst(cards: Card[], search?: string): Card[] {
  const exactCard = cards.find(card => hasExactNumber(card, search));
  return exactCard
    ? [exactCard, ...cards.filter(card => card !== exactCard)]
    : cards;
}

function trimLeadingZeros(digits: string): string {
  return digits.replace(/^0+/, '');
}

/** The number of a lost card, then its former numbers. Only the first has a state to return to. */
export function listLostNumbers(card: Card) {
  const formerNumbers = (card.lostNumbers ?? []).map(number => ({
    number,
    restoredState: null,
  }));
  return card.state === 'lost'
    ? [
        {number: card.number, restoredState: card.stateBeforeLoss ?? 'active'},
        ...formerNumbers,
      ]
    : formerNumbers;
}
