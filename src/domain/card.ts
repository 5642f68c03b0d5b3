import type {Card, CardListQuery} from '../api/cards';
import {parseCardNumber} from '../generated/facilityCode';
import {createSearchName, parseSearch} from '../generated/searchText';

export const CARD_STATES = ['active', 'suspended', 'expired', 'lost'] as const;

export type CardFilter = Omit<CardListQuery, 'cursor' | 'limit'>;

type CardValidity = Pick<Card, 'state' | 'validFrom' | 'expiresOn'>;

export function getCardholderName(
  card: Pick<Card, 'firstName' | 'lastName'>,
): string {
  return `${card.firstName.trim()} ${card.lastName.trim()}`.trim();
}

/** Computed in the app because a cached card's `displayState` is outdated after the site's midnight. */
export function getDisplayState(
  {state, validFrom, expiresOn}: CardValidity,
  siteDate: string,
): Card['displayState'] {
  if (expiresOn !== null && expiresOn < siteDate) {
    return 'expired';
  }
  return state === 'active' && validFrom !== null && validFrom > siteDate
    ? 'notYetValid'
    : state;
}

/** The offline counterpart of the server's search and filters. */
export function matchesCardFilter(
  card: Card,
  {search = '', state, accessLevelId, isWithoutPhoto}: CardFilter,
  siteDate: string,
): boolean {
  const displayState = getDisplayState(card, siteDate);
  const filterState = displayState === 'notYetValid' ? 'active' : displayState;
  return (
    (state === undefined ||
      state === filterState ||
      (state === 'lost' && card.state === 'lost')) &&
    (accessLevelId === undefined ||
      card.accessLevelIds.includes(accessLevelId)) &&
    (!isWithoutPhoto || card.photoId === null) &&
    matchesCardSearch(card, search)
  );
}

/** Each word is a part of the name, the start of the number with or without its leading zeros, or a lost number. */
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
        card.lostNumbers?.includes(trimLeadingZeros(word)),
    )
  );
}

/** The server lists this card before the other matches of `search`. */
export function hasExactNumber(card: Card, search = ''): boolean {
  const exactNumber = parseCardNumber(search.trim());
  return (
    exactNumber !== null &&
    [card.number, ...(card.lostNumbers ?? [])]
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
