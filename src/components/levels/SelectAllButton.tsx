import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import type {CardFilter} from '../../domain/card';
import {getErrorText} from '../../i18n/errorText';
import {useLoadAssignmentCandidates} from '../../queries/assignmentCandidates';
import {useIsOnline} from '../../realtime/hooks';
import {useToastStore} from '../../stores';
import {IconButton} from '../common';

type Props = {
  filter: CardFilter;
  areAllChecked: boolean;
  isDisabled: boolean;
  onChange: (cards: Card[], isChecked: boolean) => void;
};

/** Checks or clears the cards that match `filter`, including those that the list has not loaded yet. */
export function SelectAllButton({
  filter,
  areAllChecked,
  isDisabled,
  onChange,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const candidates = useLoadAssignmentCandidates();

  function toggleAll() {
    candidates.mutate(filter, {
      onSuccess({cards, hasMore}) {
        onChange(cards, !areAllChecked);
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

  return (
    <IconButton
      icon="checklist"
      variant={areAllChecked ? 'selected' : 'secondary'}
      label={t(
        areAllChecked
          ? 'levels.assignment.clearListed'
          : 'levels.assignment.selectListed',
      )}
      isDisabled={isDisabled || !isOnline || candidates.isPending}
      onPress={toggleAll}
    />
  );
}
