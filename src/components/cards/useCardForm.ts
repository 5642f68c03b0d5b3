import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useEffectEvent, useState} from 'react';
import {hasErrorCode} from '../../api/apiError';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {
  cardFormSchema,
  findNumberErrorKey,
  getCardFormValues,
  getNextCardFormValues,
  getPhotoChange,
  hasCardFieldChanges,
  isNewerCard,
  mergeCardValues,
  normalizeCardNumber,
  type CardFormValues,
  type PhotoChange,
} from '../../domain/cardForm';
import {useSaveCard, useSaveCardPhoto} from '../../queries/cardMutations';
import {findEarlierResult} from '../../queries/useWrite';
import {useRevisionedForm, type FormModel} from '../editor';

const CARD_FORM_MODEL: FormModel<Card, CardFormValues> = {
  kind: 'card',
  resolver: yupResolver(cardFormSchema),
  getValues: getCardFormValues,
  getName: getCardholderName,
  mergeValues: mergeCardValues,
  isNewer: isNewerCard,
  findFieldError(error) {
    if (hasErrorCode(error, 'UNKNOWN_ACCESS_LEVEL')) {
      return {name: 'accessLevelIds', message: 'cards.errors.levelDeleted'};
    }
    if (hasErrorCode(error, 'PIN_UNSUPPORTED')) {
      return {name: 'pin', message: 'cards.errors.pinUnsupported'};
    }
    const message = findNumberErrorKey(error);
    return message ? {name: 'number', message} : undefined;
  },
};

export type SaveIntent = 'close' | 'addNext';
export type CardForm = ReturnType<typeof useCardForm>;

type Options = {
  /** The latest version, or undefined for a new card. */
  card: Card | undefined;
  /** The number that a new card starts with. */
  initialNumber: string | undefined;
  isCapturingPhoto: boolean;
  onSaved: (card: Card, intent: SaveIntent) => void;
  onCreated: (cardId: string) => void;
};

/** Saves the card's fields, then its photo. */
export function useCardForm({
  card,
  initialNumber,
  isCapturingPhoto,
  onSaved,
  onCreated,
}: Options) {
  const photoWrite = useSaveCardPhoto(card?.id);
  const form = useRevisionedForm({
    model: CARD_FORM_MODEL,
    record: card,
    write: useSaveCard(card?.id),
    onCreated,
    isPaused: isCapturingPhoto || photoWrite.isUnconfirmed,
  });
  const {methods, base, values} = form;
  const [lastIntent, setLastIntent] = useState<SaveIntent>('close');
  const photoChange = getPhotoChange(values);
  const hasFieldChanges = hasCardFieldChanges(base.values, values);
  const needsCardRequest =
    hasFieldChanges ||
    form.write.isUnconfirmed ||
    card?.syncStatus === 'failed';

  const applyInitialNumber = useEffectEvent((number: string | undefined) => {
    if (number && !card && !form.isRestored) {
      form.resetForm({values: getCardFormValues({number})});
    }
  });
  useEffect(() => applyInitialNumber(initialNumber), [initialNumber]);

  const {error, variables} = form.write;
  const lostNumberError =
    hasErrorCode(error, 'CARD_NUMBER_REPORTED_LOST') &&
    variables?.values.number === normalizeCardNumber(values.number)
      ? {
          number: variables.values.number,
          cardholderName: error.problem?.cardholderName,
        }
      : undefined;

  function rebaseWithUnsavedPhoto(storedCard: Card) {
    const {photo, isPhotoRemoved} = values;
    form.rebaseForm(storedCard, {
      ...getCardFormValues(storedCard),
      photo,
      isPhotoRemoved,
    });
  }

  function savePhoto(storedCard: Card, intent: SaveIntent) {
    if (photoChange === undefined) {
      onSaved(storedCard, intent);
      return;
    }
    // `storedCard` can have a photo that the operator has not seen, which must not be replaced.
    const seenCard = {...storedCard, photoId: base.record?.photoId ?? null};
    rebaseWithUnsavedPhoto(seenCard);
    photoWrite.mutate(
      {card: seenCard, jpegBase64: photoChange},
      {
        onSuccess(savedCard) {
          photoWrite.reset();
          form.rebaseForm(savedCard);
          onSaved(savedCard, intent);
        },
        onError(photoError) {
          const earlierResult = findEarlierResult<Card>(photoError);
          if (earlierResult) {
            rebaseWithUnsavedPhoto(earlierResult);
          }
          if (!card) {
            onCreated(storedCard.id);
          }
        },
      },
    );
  }

  function submitCard(intent: SaveIntent) {
    setLastIntent(intent);
    if (base.record && !needsCardRequest) {
      savePhoto(base.record, intent);
    } else {
      form.saveForm(savedCard => savePhoto(savedCard, intent));
    }
  }

  function setPhotoChange(change: PhotoChange) {
    methods.setValue('photo', change ?? '');
    methods.setValue('isPhotoRemoved', change === null);
    if (!photoWrite.isUnconfirmed) {
      photoWrite.reset();
    }
  }

  /** Merges only when the recovery is the one change since `base`, so that another operator's is still reviewed. */
  function applyFoundCard(foundCard: Card | undefined) {
    if (
      base.record &&
      foundCard?.id === base.record.id &&
      base.record.state === 'lost' &&
      foundCard.state !== 'lost' &&
      foundCard.revision === base.record.revision + 1
    ) {
      form.mergeWith(foundCard);
    }
    if (lostNumberError) {
      form.write.reset();
      methods.clearErrors('number');
    }
  }

  const isSaving = form.write.isPending || photoWrite.isPending;
  // The conflict footer reports a refusal for another operator's photo.
  const isPhotoErrorShown =
    photoChange !== undefined &&
    !hasErrorCode(photoWrite.error, 'REVISION_CONFLICT');

  return {
    ...form,
    photoChange,
    hasFieldChanges,
    canSave: form.canSave || needsCardRequest,
    /** Null unless a save is in progress. */
    activeIntent: isSaving ? lastIntent : null,
    photoError: isPhotoErrorShown ? photoWrite.error : null,
    lostNumberError,
    setPhotoChange,
    applyFoundCard,
    submitCard,
    startNextCard: (previousCard: Card) =>
      form.resetForm({values: getNextCardFormValues(previousCard)}),
    /** An unsaved number describes the old card, and must not pass to its replacement. */
    applyReplacedCard: (replacedCard: Card) =>
      form.mergeWith(replacedCard, {...values, number: base.values.number}),
  };
}
