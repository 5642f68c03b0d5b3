import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {getNextCardNumber, type PhotoChange} from '../../domain/cardForm';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {DiscardGuard} from '../common';
import {EditorNotices} from '../editor';
import {DetailScreen, ScrollContent} from '../layout';
import {
  CropView,
  PhotoButtons,
  PhotoFailureNotice,
  usePhotoCapture,
} from '../photo';
import {BadgePreview} from './BadgePreview';
import {CardActions} from './CardActions';
import {CardEditorFooter} from './CardEditorFooter';
import {CardFields} from './CardFields';
import {CardConflictSheet} from './CardConflictSheet';
import {DeleteCardButton} from './DeleteCardButton';
import {ReplaceCardSheet} from './ReplaceCardSheet';
import {SyncNotice} from './SyncNotice';
import {useCameraShortcut} from './useCameraShortcut';
import {useCardForm} from './useCardForm';
import {useCardSubmission, type SaveIntent} from './useCardSubmission';

type Props = {
  /** Undefined for a new card. */
  card: Card | undefined;
  isDeleted: boolean;
  startsWithCamera: boolean;
  /** A save stored the card but did not complete, so the editor continues with the stored card. */
  onStored: (cardId: string) => void;
};

export function CardEditor({
  card,
  isDeleted,
  startsWithCamera,
  onStored,
}: Props) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const isOnline = useIsOnline();
  const hasEditPermission = useIsPermitted('cards.edit');
  const canEdit = hasEditPermission && !isDeleted;
  const [previousCard, setPreviousCard] = useState<Card>();
  const [isConflictOpen, setIsConflictOpen] = useState(false);
  const [isReplacementOpen, setIsReplacementOpen] = useState(false);
  const {isClosing, closeEditor} = useEditorExit();

  const form = useCardForm(card);
  const capture = usePhotoCapture(changePhoto);
  const submission = useCardSubmission({
    card,
    form,
    onSaved: handleSaved,
    onStored,
    onConflict: () => setIsConflictOpen(true),
  });
  useCameraShortcut({isRequested: startsWithCamera, form, capture, submission});

  function changePhoto(photoChange: PhotoChange) {
    form.setPhotoChange(photoChange);
    submission.clearFailure();
  }

  function handleSaved(savedCard: Card, intent: SaveIntent) {
    showToast(t('cards.saved', {name: getCardholderName(savedCard)}));
    if (intent === 'close') {
      closeEditor();
      return;
    }
    form.startNextCard(savedCard);
    setPreviousCard(savedCard);
  }

  if (capture.pickedPhoto) {
    const photo = capture.pickedPhoto;
    return (
      <CropView
        key={photo.uri}
        photo={photo}
        cardholderName={getCardholderName(form.values)}
        capture={capture}
      />
    );
  }

  const isSaving = submission.activeIntent !== null || isClosing;
  // A short outage must not interrupt an operator who is typing.
  const isEditable = canEdit && (isOnline || form.hasUnsavedChanges || !card);
  const hasConflict = form.hasConflict && !isSaving;
  const openReplacement =
    card && canEdit && isOnline && !hasConflict
      ? () => setIsReplacementOpen(true)
      : undefined;
  const existingTitle = t(canEdit ? 'cards.editTitle' : 'cards.viewTitle');

  return (
    <DetailScreen
      title={card ? existingTitle : t('cards.newTitle')}
      isEditor
      actions={
        card &&
        hasEditPermission && (
          <DeleteCardButton
            card={card}
            isDisabled={isDeleted || isSaving}
            onDeleted={closeEditor}
          />
        )
      }
      footer={
        canEdit && (
          <CardEditorFooter
            submission={submission}
            isNewCard={!card}
            isClosing={isClosing}
            onReviewConflict={
              hasConflict ? () => setIsConflictOpen(true) : undefined
            }
          />
        )
      }
    >
      {/* The key returns to the top and the first field for the next person. */}
      <ScrollContent key={previousCard?.id}>
        <EditorNotices
          isDraftRestored={form.isRestored}
          isDeleted={isDeleted && !isClosing}
        />
        <BadgePreview
          card={card}
          values={form.values}
          photoChange={form.photoChange}
        >
          {isEditable && (
            <PhotoButtons
              capture={capture}
              hasPhoto={Boolean(
                form.photoChange === undefined
                  ? card?.photoId
                  : form.photoChange,
              )}
              isDisabled={isSaving}
              onRemove={() => changePhoto(card?.photoId ? null : undefined)}
            />
          )}
        </BadgePreview>
        <PhotoFailureNotice capture={capture} />
        {card && !isDeleted && <SyncNotice card={card} />}
        <CardFields
          form={form}
          hasPin={card?.hasPin ?? false}
          isReadOnly={!isEditable}
          isSaving={isSaving}
          suggestedNumber={
            previousCard && getNextCardNumber(previousCard.number)
          }
          onReplace={openReplacement}
        />
        {card && !isDeleted && (
          <CardActions card={card} onReplace={openReplacement} />
        )}
      </ScrollContent>
      {card && (
        <>
          <ReplaceCardSheet
            isVisible={isReplacementOpen}
            card={card}
            onReplaced={form.applyReplacedCard}
            onClose={() => setIsReplacementOpen(false)}
          />
          <CardConflictSheet
            isVisible={isConflictOpen && hasConflict}
            card={card}
            form={form}
            onClose={() => setIsConflictOpen(false)}
          />
        </>
      )}
      <DiscardGuard
        hasUnsavedChanges={form.hasUnsavedChanges && canEdit && !isClosing}
      />
    </DetailScreen>
  );
}
