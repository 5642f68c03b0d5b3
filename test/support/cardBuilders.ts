import type {Card} from '../../src/api/cards';
import type {Schemas} from '../../src/api/types';
import {buildPage} from './builders';

export function buildCard(overrides: Partial<Card> = {}): Card {
  return {
    id: 'card-1',
    number: '1001',
    firstName: 'Mei',
    lastName: 'Lin',
    state: 'active',
    displayState: 'active',
    validFrom: null,
    expiresOn: null,
    accessLevelIds: [],
    hasPin: false,
    photoId: null,
    syncStatus: 'synced',
    syncFailure: null,
    revision: 1,
    updatedAt: '2027-01-04T09:00:00.000Z',
    ...overrides,
  };
}

export function buildCardPage(
  cards: Card[],
  nextCursor: string | null = null,
): Schemas['CardPage'] {
  return {
    ...buildPage(cards, nextCursor),
    total: {count: cards.length, isCapped: false},
  };
}
