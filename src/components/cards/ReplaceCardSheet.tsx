import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {findNumberErrorKey, replacementFormSchema} from '../../domain/cardForm';
import {useReplaceCard} from '../../queries/cardMutations';
import {useIsOnline} from '../../session/connectionHooks';
import {useToastStore} from '../../stores';
import {Banner, ConfirmationSheet, ErrorBanner, FormTextField} from '../common';

type Props = {
  isVisible: boolean;
  card: Card;
  onReplaced: (card: Card) => void;
  onClose: () => void;
};

export function ReplaceCardSheet({
  isVisible,
  card,
  onReplaced,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const replacement = useReplaceCard(card);
  const {control, handleSubmit, setError, reset, formState} = useForm({
    resolver: yupResolver(replacementFormSchema),
    defaultValues: {number: ''},
  });
  const {error} = replacement;
  const isConflict = hasErrorCode(error, 'REVISION_CONFLICT');

  const submitReplacement = handleSubmit(async ({number}) => {
    try {
      onReplaced(await replacement.mutateAsync(number));
      showToast(t('cards.replace.done', {number}));
      onClose();
    } catch (refusal) {
      const message = findNumberErrorKey(refusal);
      if (message) {
        setError('number', {message}, {shouldFocus: true});
      }
    }
  });

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="replace"
      tone="warning"
      title={t('cards.replace.title')}
      message={t('cards.replace.message', {
        name: getCardholderName(card),
        number: card.number,
      })}
      confirmLabel={t('cards.replace.confirm')}
      isConfirmDisabled={!isOnline}
      isBusy={formState.isSubmitting}
      onConfirm={submitReplacement}
      onClose={onClose}
      onHidden={() => {
        reset();
        replacement.reset();
      }}
    >
      <FormTextField
        control={control}
        name="number"
        label={t('cards.replace.number')}
        inputMode="numeric"
        autoComplete="off"
        autoFocus
      />
      {isConflict && (
        <Banner
          tone="warning"
          title={t('cards.conflict.title')}
          message={t('cards.replace.conflict')}
        />
      )}
      {error && !isConflict && !findNumberErrorKey(error) && (
        <ErrorBanner error={error} />
      )}
    </ConfirmationSheet>
  );
}
