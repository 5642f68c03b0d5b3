import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {useDeleteCard} from '../../queries/cardMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {ConfirmationSheet, ErrorBanner, IconButton} from '../common';

type Props = {card: Card; isDisabled: boolean; onDeleted: () => void};

export function DeleteCardButton({card, isDisabled, onDeleted}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const deletion = useDeleteCard(card.id);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmDeletion() {
    deletion.mutate(undefined, {
      onSuccess() {
        showToast(t('cards.delete.done'));
        setIsSheetOpen(false);
      },
    });
  }

  return (
    <>
      <IconButton
        icon="trash"
        label={t('cards.delete.action')}
        isDisabled={isDisabled || !isOnline}
        onPress={() => {
          Keyboard.dismiss();
          deletion.reset();
          setIsSheetOpen(true);
        }}
      />
      <ConfirmationSheet
        isVisible={isSheetOpen}
        icon="trash"
        title={t('cards.delete.title', {name: getCardholderName(card)})}
        message={t('cards.delete.message', {number: card.number})}
        confirmLabel={t('cards.delete.action')}
        isDestructive
        isConfirmDisabled={!isOnline}
        isBusy={deletion.isPending}
        onConfirm={confirmDeletion}
        onClose={() => !deletion.isPending && setIsSheetOpen(false)}
        onHidden={() => deletion.isSuccess && onDeleted()}
      >
        {deletion.error && <ErrorBanner error={deletion.error} />}
      </ConfirmationSheet>
    </>
  );
}
