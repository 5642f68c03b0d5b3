import {yupResolver} from '@hookform/resolvers/yup';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import type {Card} from '../../api/cards';
import {
  cardFormSchema,
  createFormBase,
  createNextFormBase,
  listChangedFields,
  mergeFormValues,
  startCardCreation,
  type CardFormBase,
  type CardFormValues,
} from '../../domain/cardForm';
import {useRestoredDraft, useOpenDraft} from '../../hooks/useDraft';

export type CardForm = ReturnType<typeof useCardForm>;

/** Holds the operator's input and the revision that it started from. `card` is the latest version, or undefined for a new card. */
export function useCardForm(card: Card | undefined) {
  const draftName = `card:${card?.id ?? 'new'}` as const;
  const restoredDraft = useRestoredDraft(draftName);
  const [base, setBase] = useState(restoredDraft?.base ?? createFormBase(card));
  const [photoChange, setPhotoChange] = useState(restoredDraft?.photoChange);
  const [creation, setCreation] = useState(
    restoredDraft?.creation ?? startCardCreation,
  );
  const methods = useForm<CardFormValues>({
    resolver: yupResolver(cardFormSchema),
    defaultValues: restoredDraft?.values ?? base.values,
  });
  const values = useWatch({
    control: methods.control,
    compute: currentValues => currentValues,
  });

  const hasFieldChanges = listChangedFields(base.values, values).length > 0;
  const hasUnsavedChanges = hasFieldChanges || photoChange !== undefined;
  const isOutdated = card !== undefined && card.revision > base.revision;

  function restartFrom(nextBase: CardFormBase, nextValues = nextBase.values) {
    setBase(nextBase);
    methods.reset(nextValues);
  }

  function startNextCard(previousCard: Card) {
    restartFrom(createNextFormBase(previousCard));
    setPhotoChange(undefined);
    setCreation(startCardCreation());
  }

  function addUnconfirmedAttempt(sentValues: CardFormValues) {
    setCreation({
      ...creation,
      unconfirmedAttempts: [...creation.unconfirmedAttempts, sentValues],
    });
  }

  /** Keeps the operator's edits on top of a newer version of the card. */
  function mergeWith(latestCard: Card, editedValues = methods.getValues()) {
    const latest = createFormBase(latestCard);
    restartFrom(
      latest,
      mergeFormValues(base.values, editedValues, latest.values),
    );
  }

  /** An unsaved number or "lost" state describes the old card, and must not pass to its replacement. */
  function applyReplacedCard(replacedCard: Card) {
    const editedValues = methods.getValues();
    mergeWith(replacedCard, {
      ...editedValues,
      number: base.values.number,
      state:
        editedValues.state === 'lost' ? base.values.state : editedValues.state,
    });
  }

  const adoptLatestCard = useEffectEvent(() => card && mergeWith(card));
  useEffect(() => {
    if (isOutdated && !hasFieldChanges) {
      adoptLatestCard();
    }
  }, [isOutdated, hasFieldChanges]);

  useOpenDraft(
    draftName,
    useMemo(
      () =>
        hasUnsavedChanges ? {creation, base, values, photoChange} : undefined,
      [hasUnsavedChanges, creation, base, values, photoChange],
    ),
  );

  return {
    methods,
    creation,
    base,
    values,
    photoChange,
    setPhotoChange,
    hasFieldChanges,
    hasUnsavedChanges,
    hasConflict: isOutdated && hasFieldChanges,
    isRestored: restoredDraft !== undefined && restoredDraft.base === base,
    restartFrom,
    startNextCard,
    addUnconfirmedAttempt,
    mergeWith,
    applyReplacedCard,
  };
}
