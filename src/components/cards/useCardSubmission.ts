import {useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {hasErrorCode} from '../../api/apiError';
import type {Card} from '../../api/cards';
import {
  convertToCardInput,
  createFormBase,
  findNumberErrorKey,
  FIRST_REVISION,
  isEditedSinceAttempt,
  type CardFormValues,
} from '../../domain/cardForm';
import {
  useCreateCard,
  useSaveCardPhoto,
  useUpdateCard,
} from '../../queries/cardMutations';
import type {CardForm} from './useCardForm';

export type SaveIntent = 'close' | 'addNext';
type SaveFailure = {step: 'card' | 'photo'; error: unknown};
export type CardSubmission = ReturnType<typeof useCardSubmission>;

type Options = {
  card: Card | undefined;
  form: CardForm;
  onSaved: (card: Card, intent: SaveIntent) => void;
  /** The card exists on the server, but the save is incomplete and the editor stays open. */
  onStored: (cardId: string) => void;
  onConflict: () => void;
};

/** Validates the form, saves the card, then saves its photo. */
export function useCardSubmission({
  card,
  form,
  onSaved,
  onStored,
  onConflict,
}: Options) {
  const creationMutation = useCreateCard();
  const updateMutation = useUpdateCard();
  const photoMutation = useSaveCardPhoto();
  const [activeIntent, setActiveIntent] = useState<SaveIntent | null>(null);
  const [failure, setFailure] = useState<SaveFailure | null>(null);
  // Validation is asynchronous, so a second tap can arrive before any state has rendered.
  const isSubmittingRef = useRef(false);
  const needsCardRequest =
    card === undefined || form.hasFieldChanges || card.syncStatus === 'failed';

  function handleCardError(error: unknown, values: CardFormValues) {
    const {setError} = form.methods;
    const numberErrorKey = findNumberErrorKey(error);
    if (numberErrorKey) {
      setError('number', {message: numberErrorKey}, {shouldFocus: true});
    } else if (hasErrorCode(error, 'UNKNOWN_ACCESS_LEVEL')) {
      setError('accessLevelIds', {message: 'cards.errors.levelDeleted'});
    } else if (hasErrorCode(error, 'REVISION_CONFLICT')) {
      onStored(card?.id ?? form.creation.id);
      onConflict();
    } else {
      setFailure({step: 'card', error});
      form.addUnconfirmedAttempt(values);
    }
  }

  /** A repeated creation returns the card as an earlier attempt stored it, so edits since then follow as an update. */
  async function createCard(values: CardFormValues): Promise<Card> {
    const input = {...convertToCardInput(values), id: form.creation.id};
    const createdCard = await creationMutation.mutateAsync(input);
    if (!isEditedSinceAttempt(form.creation, values)) {
      return createdCard;
    }
    return updateMutation.mutateAsync({
      ...input,
      id: createdCard.id,
      pin: input.pin ?? null,
      revision: FIRST_REVISION,
    });
  }

  async function saveFields(values: CardFormValues): Promise<Card | undefined> {
    try {
      return await (card
        ? updateMutation.mutateAsync({
            ...convertToCardInput(values),
            id: card.id,
            revision: form.base.revision,
          })
        : createCard(values));
    } catch (error) {
      handleCardError(error, values);
      return undefined;
    } finally {
      // The mutations' variables hold the PIN.
      creationMutation.reset();
      updateMutation.reset();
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
      onStored(savedCard.id);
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
