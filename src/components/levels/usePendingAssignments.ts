import {useCallback, useState} from 'react';
import type {Card} from '../../api/cards';
import {isAssignedAfterSave, setAssignments} from '../../domain/assignment';
import {useRestoredDraft, useOpenDraft} from '../../hooks/useDraft';
import {useSocketMessages} from '../../session/connectionHooks';

/** Holds the unsaved additions and removals across searches. */
export function usePendingAssignments(levelId: string) {
  const draftName = `assignment:${levelId}` as const;
  const restoredDraft = useRestoredDraft(draftName);
  const [pending, setPending] = useState(restoredDraft ?? {});
  const changedCards = Object.values(pending).map(({card}) => card);
  useOpenDraft(draftName, changedCards.length > 0 ? pending : undefined);

  // One deleted card would make the server refuse the whole change.
  useSocketMessages('card', messages => {
    const deletedIds = messages
      .filter(({id, change}) => change === 'deleted' && id in pending)
      .map(({id}) => id);
    if (deletedIds.length > 0) {
      setPending(current =>
        Object.fromEntries(
          Object.entries(current).filter(([id]) => !deletedIds.includes(id)),
        ),
      );
    }
  });

  return {
    pending,
    changedCards,
    isRestored: pending === restoredDraft,
    isChecked: useCallback(
      (card: Card) => isAssignedAfterSave(pending, levelId, card),
      [pending, levelId],
    ),
    toggleCard: useCallback(
      (card: Card) =>
        setPending(current =>
          setAssignments(
            current,
            levelId,
            [card],
            !isAssignedAfterSave(current, levelId, card),
          ),
        ),
      [levelId],
    ),
    setCards: (cards: Card[], isAssigned: boolean) =>
      setPending(current =>
        setAssignments(current, levelId, cards, isAssigned),
      ),
  };
}
