import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {Card} from '../../api/cards';
import {getCardholderName} from '../../domain/card';
import {getNextCardNumber} from '../../domain/cardForm';
import {useEditorExit} from '../../hooks/useEditorExit';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {useToastStore} from '../../stores';
import {Banner} from '../common';
import {EditorScreen} from '../editor';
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
import {CardFoundSheet, type FoundCard} from './CardFoundSheet';
import {CardConflictSheet} from './CardConflictSheet';
import {ReadCardSheet} from './ReadCardSheet';
import {ReplaceCardSheet} from './ReplaceCardSheet';
import {SyncNotice} from './SyncNotice';
import {useCameraShortcut} from './useCameraShortcut';
import {useCardForm, type SaveIntent} from './useCardForm';
import {useCardSiteAccess} from './useCardSiteAccess';

type Props = {
  /** Undefined for a new card. */
  card: Card | undefined;
  isDeleted: boolean;
  initialNumber: string | undefined;
  startsWithCamera: boolean;
  /** Called when a new card is stored but the editor stays open, as after a failed photo upload. */
  onCreated: (cardId: string) => void;
};

export function CardEditor({
  card,
  isDeleted,
  initialNumber,
  startsWithCamera,
  onCreated,
}: Props) {
  const {t} = useTranslation();
  const showToast = useToastStore(state => state.showToast);
  const isOnline = useIsOnline();
  const canEdit = useIsPermitted('cards.edit') && !isDeleted;
  const siteAccess = useCardSiteAccess(card);
  const [previousCard, setPreviousCard] = useState<Card>();
  const [isReplacementOpen, setIsReplacementOpen] = useState(false);
  const [isReaderOpen, setIsReaderOpen] = useState(false);
  const [foundCard, setFoundCard] = useState<FoundCard>();
  const {isClosing, closeEditor} = useEditorExit();

  const capture = usePhotoCapture(photo => form.setPhotoChange(photo));
  const form = useCardForm({
    card,
    initialNumber,
    isCapturingPhoto: capture.isBusy || capture.pickedPhoto !== null,
    onSaved: handleSaved,
    onCreated,
  });
  useCameraShortcut({isRequested: startsWithCamera, form, capture});

  function handleSaved(savedCard: Card, intent: SaveIntent) {
    showToast(t('cards.saved', {name: getCardholderName(savedCard)}));
    if (intent === 'close') {
      closeEditor();
      return;
    }
    form.startNextCard(savedCard);
    setPreviousCard(savedCard);
  }

  function openReader() {
    Keyboard.dismiss();
    setIsReaderOpen(true);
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

  const isSaving = form.activeIntent !== null || isClosing;
  // A short outage must not interrupt an operator who is typing.
  const isEditable = canEdit && (isOnline || form.hasUnsavedChanges || !card);
  const openReplacement =
    card &&
    canEdit &&
    siteAccess === 'every' &&
    isOnline &&
    !form.conflict &&
    !isSaving
      ? () => setIsReplacementOpen(true)
      : undefined;
  const existingTitle = t(canEdit ? 'cards.editTitle' : 'cards.viewTitle');

  return (
    <EditorScreen
      form={form}
      title={card ? existingTitle : t('cards.newTitle')}
      canEdit={canEdit}
      isDeleted={isDeleted}
      contentKey={previousCard?.id}
      isClosing={isClosing}
      footer={
        <CardEditorFooter form={form} isNewCard={!card} isClosing={isClosing} />
      }
      sheets={
        <>
          {card && (
            <>
              <ReplaceCardSheet
                isVisible={isReplacementOpen}
                card={card}
                baseCard={form.base.record ?? card}
                onReplaced={form.applyReplacedCard}
                onClose={() => setIsReplacementOpen(false)}
              />
              <CardConflictSheet card={card} form={form} />
            </>
          )}
          <ReadCardSheet
            isVisible={isReaderOpen}
            onRead={number =>
              form.methods.setValue('number', number, {shouldValidate: true})
            }
            onClose={() => setIsReaderOpen(false)}
          />
          <CardFoundSheet
            foundCard={foundCard}
            onFound={form.applyFoundCard}
            onClose={() => setFoundCard(undefined)}
          />
        </>
      }
    >
      {canEdit && siteAccess !== 'every' && (
        <Banner
          tone="neutral"
          {...t(`siteAccess.card.${siteAccess}`, {returnObjects: true})}
        />
      )}
      <BadgePreview
        card={card}
        values={form.values}
        photoChange={form.photoChange}
      >
        {isEditable && siteAccess !== 'none' && (
          <PhotoButtons
            capture={capture}
            hasPhoto={Boolean(
              form.photoChange === undefined ? card?.photoId : form.photoChange,
            )}
            isDisabled={isSaving}
            onRemove={() =>
              form.setPhotoChange(card?.photoId ? null : undefined)
            }
          />
        )}
      </BadgePreview>
      <PhotoFailureNotice capture={capture} />
      {card && !isDeleted && <SyncNotice card={card} />}
      <CardFields
        form={form}
        hasPin={card?.hasPin ?? false}
        isReadOnly={!isEditable}
        siteAccess={siteAccess}
        isSaving={isSaving}
        suggestedNumber={previousCard && getNextCardNumber(previousCard.number)}
        onReplace={openReplacement}
        onReadNumber={isOnline ? openReader : undefined}
        onReportFound={setFoundCard}
      />
      {card && !isDeleted && (
        <CardActions
          card={card}
          onReplace={openReplacement}
          onReportFound={setFoundCard}
        />
      )}
    </EditorScreen>
  );
}
