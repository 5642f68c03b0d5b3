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
import {Banner, ConfirmationSheet, ErrorBanner} from '../common';
import {CardNumberField} from './CardNumberField';
import {LostNumberBanner} from './LostNumberBanner';

type Props = {
  isVisible: boolean;
  /** The latest version. */
  card: Card;
  /** The version that the screen showed when the sheet opened. */
  baseCard: Card;
  onReplaced?: (card: Card) => void;
  onClose: () => void;
};

export function ReplaceCardSheet({
  isVisible,
  card,
  baseCard,
  onReplaced,
  onClose,
}: Props) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const showToast = useToastStore(state => state.showToast);
  const replacement = useReplaceCard(baseCard);
  const {control, handleSubmit, setError, reset} = useForm({
    resolver: yupResolver(replacementFormSchema),
    defaultValues: {number: ''},
  });
  const {error, isUnconfirmed, isSuccess} = replacement;
  const isReplacedEarlier = hasErrorCode(error, 'IDEMPOTENCY_KEY_REUSED');
  const isOutdated =
    isReplacedEarlier ||
    hasErrorCode(error, 'REVISION_CONFLICT') ||
    (card.revision > baseCard.revision && !isUnconfirmed && !isSuccess);

  const nextState =
    baseCard.state === 'lost'
      ? (baseCard.stateBeforeLoss ?? 'active')
      : baseCard.state;

  const submitReplacement = handleSubmit(({number}) =>
    replacement.mutate(number, {
      onSuccess(replacedCard) {
        onReplaced?.(replacedCard);
        showToast(t('cards.replace.done', {number}));
        onClose();
      },
      onError(refusal) {
        const message = findNumberErrorKey(refusal);
        if (message) {
          setError('number', {message}, {shouldFocus: true});
        }
      },
    }),
  );

  return (
    <ConfirmationSheet
      isVisible={isVisible}
      icon="replace"
      tone="warning"
      title={t('cards.replace.title')}
      message={t('cards.replace.message', {
        name: getCardholderName(card),
        number: baseCard.number,
      })}
      confirmLabel={t('cards.replace.confirm')}
      isConfirmDisabled={!isOnline || isOutdated}
      isBusy={replacement.isPending}
      onConfirm={submitReplacement}
      onClose={() => !replacement.isPending && onClose()}
      onHidden={() => {
        // The operator may return with the same number after checking the card.
        if (isSuccess) {
          reset();
        }
        replacement.reset();
      }}
    >
      <CardNumberField
        control={control}
        name="number"
        label={t('cards.replace.number')}
        autoFocus
      />
      {nextState !== 'active' && (
        <Banner
          tone="neutral"
          title={t('cards.replace.keepsState', {
            state: t(`cards.states.${nextState}`),
          })}
        />
      )}
      {hasErrorCode(error, 'CARD_NUMBER_REPORTED_LOST') &&
        replacement.variables && (
          <LostNumberBanner
            number={replacement.variables}
            cardholderName={error.problem?.cardholderName}
          />
        )}
      {isOutdated && (
        <Banner
          tone="warning"
          title={t(
            isReplacedEarlier
              ? 'errors.earlierWrite.title'
              : 'cards.conflict.title',
          )}
          message={
            card.number === baseCard.number
              ? t('cards.replace.conflict')
              : t('cards.replace.outdated', {number: card.number})
          }
        />
      )}
      {error && !isOutdated && !findNumberErrorKey(error) && (
        <ErrorBanner error={error} />
      )}
    </ConfirmationSheet>
  );
}
