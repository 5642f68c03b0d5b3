import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import type {CardFilter} from '../../domain/card';
import {getErrorText} from '../../i18n/errorText';
import {useLoadAssignmentCandidates} from '../../queries/assignmentCandidates';
import {useToastStore} from '../../stores';

/** Checks or clears the cards that match a filter, including those that the list has not loaded yet. */
export function useSetAllCards(
  setCards: (cards: Card[], isChecked: boolean) => void,
) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const candidates = useLoadAssignmentCandidates();

  function setAllCards(filter: CardFilter, isChecked: boolean) {
    candidates.mutate(filter, {
      onSuccess({cards, hasMore}) {
        setCards(cards, isChecked);
        if (hasMore) {
          showToast(
            t('levels.assignment.firstOnly', {cardCount: cards.length}),
            'warning',
          );
        }
      },
      onError: error => showToast(getErrorText(t, error).title, 'critical'),
    });
  }

  return {setAllCards, isLoadingAllCards: candidates.isPending};
}
