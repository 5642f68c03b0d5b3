import type {CardBatch} from '../api/cardBatches';
import {toggleItem} from '../utils/lists';
import type {CardFilter} from './card';

/** With `filter`, every match except `toggledIds`. Without it, exactly `toggledIds`. */
export type CardSelection = {filter?: CardFilter; toggledIds: string[]};

export const EMPTY_SELECTION: CardSelection = {toggledIds: []};

export function isCardSelected(
  {filter, toggledIds}: CardSelection,
  cardId: string,
): boolean {
  return toggledIds.includes(cardId) === (filter === undefined);
}

export function toggleCard(
  selection: CardSelection,
  cardId: string,
): CardSelection {
  return {...selection, toggledIds: toggleItem(selection.toggledIds, cardId)};
}

export function countSelectedCards(
  {filter, toggledIds}: CardSelection,
  matchCount: number,
): number {
  return filter
    ? Math.max(matchCount - toggledIds.length, 0)
    : toggledIds.length;
}

export function convertToBatchSelection({
  filter,
  toggledIds,
}: CardSelection): CardBatch['selection'] {
  return filter ? {filter, excludedCardIds: toggledIds} : {cardIds: toggledIds};
}
