import type {Card, CardListQuery} from '../api/cards';
import {matchesSearch} from '../utils/text';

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
    (state === undefined || state === filterState) &&
    (accessLevelId === undefined ||
      card.accessLevelIds.includes(accessLevelId)) &&
    (!isWithoutPhoto || card.photoId === null) &&
    matchesSearch(`${getCardholderName(card)} ${card.number}`, search)
  );
}
