import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import type {LostNumber} from '../../api/revocations';
import {useReportCardFound} from '../../queries/cardMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {ConfirmationSheet, ErrorBanner} from '../common';

export type FoundCard = Pick<LostNumber, 'number' | 'restoredState'>;

type Props = {
  /** Undefined hides the sheet. */
  foundCard: FoundCard | undefined;
  /** Receives the holder's card, unless it is deleted. */
  onFound?: (card: Card | undefined) => void;
  onClose: () => void;
};

export function CardFoundSheet({foundCard, onFound, onClose}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const {number, restoredState} = foundCard ?? {};
  const recovery = useReportCardFound(number);

  function closeSheet() {
    recovery.reset();
    onClose();
  }

  function confirmRecovery() {
    recovery.mutate(undefined, {
      onSuccess({card}) {
        showToast(t('cards.found.done', {number}));
        onFound?.(card);
        closeSheet();
      },
    });
  }

  return (
    <ConfirmationSheet
      isVisible={foundCard !== undefined}
      icon="card"
      tone="warning"
      title={t('cards.found.title', {number})}
      message={
        restoredState
          ? t('cards.found.restoresCard', {
              state: t(`cards.states.${restoredState}`),
            })
          : t('cards.found.freesNumber')
      }
      confirmLabel={t('cards.found.action')}
      isConfirmDisabled={!isOnline}
      isBusy={recovery.isPending}
      onConfirm={confirmRecovery}
      onClose={() => !recovery.isPending && closeSheet()}
    >
      {recovery.error && <ErrorBanner error={recovery.error} />}
    </ConfirmationSheet>
  );
}
