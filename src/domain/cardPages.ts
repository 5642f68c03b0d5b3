import type {Card} from '../api/cards';
import type {Schemas} from '../api/types';
import {createSearchName} from '../generated/searchText';
import {hasExactNumber} from './card';

type CardPage = Schemas['CardPage'];

/** The order of GET /cards. The space sorts before every character of a name. */
function getSortKey(card: Card, search?: string): string {
  const rank = hasExactNumber(card, search) ? 0 : 1;
  return `${rank}${createSearchName(card.firstName, card.lastName)}  ${card.id}`;
}

export function hasCard(pages: CardPage[], cardId: string): boolean {
  return pages.some(page => page.items.some(({id}) => id === cardId));
}

/** Removes card `cardId`, and inserts `card` in the order of `search` unless it belongs to a page that is not loaded. */
export function replaceCardInPages(
  pages: CardPage[],
  cardId: string,
  card: Card | undefined,
  search?: string,
): CardPage[] {
  const sortKey = card && getSortKey(card, search);
  const isAtOrAfterCard = (other: Card | undefined) =>
    other !== undefined &&
    sortKey !== undefined &&
    getSortKey(other, search) >= sortKey;
  const targetPage = pages.find(
    page => page.nextCursor === null || isAtOrAfterCard(page.items.at(-1)),
  );
  return pages.map(page => {
    const items = page.items.filter(({id}) => id !== cardId);
    if (card && page === targetPage) {
      const index = items.findIndex(isAtOrAfterCard);
      items.splice(index < 0 ? items.length : index, 0, card);
    }
    return {...page, items};
  });
}
