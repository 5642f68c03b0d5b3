import {useCallback, useState} from 'react';
import type {Card} from '../../api/cards';
import type {CardFilter} from '../../domain/card';
import {
  EMPTY_SELECTION,
  isCardSelected,
  toggleCard,
  type CardSelection,
} from '../../domain/cardSelection';

export type CardSelectionState = ReturnType<typeof useCardSelection>;

/** Picked cards stay selected across searches. "Select all" describes one filter, so it ends with that filter. */
export function useCardSelection(filter: CardFilter) {
  const [selection, setSelection] = useState<CardSelection>();
  const [selectionFilter, setSelectionFilter] = useState(filter);
  if (filter !== selectionFilter) {
    setSelectionFilter(filter);
    if (selection?.filter) {
      setSelection(EMPTY_SELECTION);
    }
  }

  return {
    /** Undefined until the operator starts a selection. */
    selection,
    setSelection,
    toggleSelection: useCallback(
      (card: Card) =>
        setSelection(current =>
          toggleCard(current ?? EMPTY_SELECTION, card.id),
        ),
      [],
    ),
    isSelected: useCallback(
      (card: Card) =>
        selection !== undefined && isCardSelected(selection, card.id),
      [selection],
    ),
  };
}
