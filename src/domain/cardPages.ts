import type {Card} from '../api/cards';
import type {Schemas} from '../api/types';
import {createSearchName} from '../generated/searchText';

type CardPage = Schemas['CardPage'];

/** The order of GET /cards. The space sorts before every character of a name. */
function getSortKey(card: Card): string {
  return `${createSearchName(card.firstName, card.lastName)}  ${card.id}`;
}

export function hasCard(pages: CardPage[], cardId: string): boolean {
  return pages.some(page => page.items.some(({id}) => id === cardId));
}

/** Removes card `cardId`, and inserts `card` in name order unless it belongs to a page that is not loaded. */
export function replaceCardInPages(
  pages: CardPage[],
  cardId: string,
  card: Card | undefined,
): CardPage[] {
  const sortKey = card && getSortKey(card);
  const isAtOrAfterCard = (other: Card | undefined) =>
    other !== undefined &&
    sortKey !== undefined &&
    getSortKey(other) >= sortKey;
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
