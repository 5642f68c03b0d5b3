import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {hasErrorCode} from '../../api/apiError';
import type {Card} from '../../api/cards';
import {
  convertToCardInput,
  createFormBase,
  findNumberErrorKey,
  type CardFormValues,
} from '../../domain/cardForm';
import {useSaveCard, useSaveCardPhoto} from '../../queries/cardMutations';
import type {CardForm} from './useCardForm';

export type SaveIntent = 'close' | 'addNext';
type SaveFailure = {step: 'card' | 'photo'; error: unknown};
export type CardSubmission = ReturnType<typeof useCardSubmission>;

type Options = {
  card: Card | undefined;
  form: CardForm;
  onSaved: (card: Card, intent: SaveIntent) => void;
  /** The card is stored, and only its photo remains to be saved. */
  onPhotoFailed: (cardId: string) => void;
  onConflict: () => void;
};

/** Validates the form, saves the card, then saves its photo. */
export function useCardSubmission({
  card,
  form,
  onSaved,
  onPhotoFailed,
  onConflict,
}: Options) {
  const cardMutation = useSaveCard(card?.id);
  const photoMutation = useSaveCardPhoto();
  const [activeIntent, setActiveIntent] = useState<SaveIntent | null>(null);
  const [failure, setFailure] = useState<SaveFailure | null>(null);
  // Validation is asynchronous, so a second tap can arrive before any state has rendered.
  const isSubmittingRef = useRef(false);
  const needsCardRequest =
    card === undefined || form.hasFieldChanges || card.syncStatus === 'failed';

  function showCardRefusal(error: unknown) {
    const {setError} = form.methods;
    const numberErrorKey = findNumberErrorKey(error);
    if (numberErrorKey) {
      setError('number', {message: numberErrorKey}, {shouldFocus: true});
    } else if (hasErrorCode(error, 'UNKNOWN_ACCESS_LEVEL')) {
      setError('accessLevelIds', {message: 'cards.errors.levelDeleted'});
    } else if (hasErrorCode(error, 'REVISION_CONFLICT')) {
      onConflict();
    } else {
      setFailure({step: 'card', error});
    }
  }

  async function saveFields(values: CardFormValues): Promise<Card | undefined> {
    try {
      return await cardMutation.mutateAsync({
        input: convertToCardInput(values),
        revision: form.base.revision,
      });
    } catch (error) {
      showCardRefusal(error);
      return undefined;
    } finally {
      // The mutation's variables hold the PIN.
      cardMutation.reset();
    }
  }

  async function saveCardAndPhoto(values: CardFormValues, intent: SaveIntent) {
    Keyboard.dismiss();
    setActiveIntent(intent);
    setFailure(null);
    const savedCard = needsCardRequest ? await saveFields(values) : card;
    if (!savedCard) {
      return;
    }
    try {
      if (form.photoChange !== undefined) {
        await photoMutation.mutateAsync({
          cardId: savedCard.id,
          jpegBase64: form.photoChange,
        });
      }
      onSaved(savedCard, intent);
    } catch (error) {
      form.restartFrom(createFormBase(savedCard));
      setFailure({step: 'photo', error});
      onPhotoFailed(savedCard.id);
    }
  }

  async function submitCard(intent: SaveIntent) {
    if (isSubmittingRef.current) {
      return;
    }
    isSubmittingRef.current = true;
    try {
      await form.methods.handleSubmit(values =>
        saveCardAndPhoto(values, intent),
      )();
    } finally {
      isSubmittingRef.current = false;
      setActiveIntent(null);
    }
  }

  return {
    submitCard,
    /** Null unless a save is in progress. */
    activeIntent,
    failure,
    clearFailure: () => setFailure(null),
    hasChangesToSave: needsCardRequest || form.photoChange !== undefined,
  };
}
