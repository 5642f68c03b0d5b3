import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasErrorCode} from '../../api/apiError';
import {getErrorText} from '../../i18n/errorText';
import {useIsOnline} from '../../session/connectionHooks';
import {Banner, Button, ErrorBanner} from '../common';
import {ConflictFooter} from '../editor';
import type {CardSubmission} from './useCardSubmission';

type Props = {
  submission: CardSubmission;
  isNewCard: boolean;
  /** True while the editor closes after a save or a deletion. */
  isClosing: boolean;
  /** Set while someone else's change blocks the save. */
  onReviewConflict: (() => void) | undefined;
};

export function CardEditorFooter({
  submission,
  isNewCard,
  isClosing,
  onReviewConflict,
}: Props) {
  const {t} = useTranslation();
  const {submitCard, activeIntent, failure, hasChangesToSave} = submission;
  const isDisabled = !useIsOnline() || !hasChangesToSave || isClosing;
  const isPhotoRetry = failure?.step === 'photo';

  if (onReviewConflict) {
    return (
      <ConflictFooter
        title={t('cards.conflict.title')}
        onReview={onReviewConflict}
      />
    );
  }
  return (
    <>
      {failure?.step === 'card' && <ErrorBanner error={failure.error} />}
      {isPhotoRetry && <PhotoUploadBanner error={failure.error} />}
      <View style={styles.buttons}>
        {isNewCard && (
          <Button
            label={t('cards.saveAndAddNext')}
            variant="secondary"
            isDisabled={isDisabled}
            isBusy={activeIntent === 'addNext'}
            onPress={() => submitCard('addNext')}
            style={styles.button}
          />
        )}
        <Button
          label={t(isPhotoRetry ? 'cards.photoFailure.retry' : 'cards.save')}
          isDisabled={isDisabled}
          isBusy={activeIntent === 'close'}
          onPress={() => submitCard('close')}
          style={styles.button}
        />
      </View>
    </>
  );
}

function PhotoUploadBanner({error}: {error: unknown}) {
  const {t} = useTranslation();
  const isRejected = hasErrorCode(
    error,
    'INVALID_PHOTO',
    'PHOTO_DIMENSIONS_TOO_LARGE',
    'BODY_TOO_LARGE',
  );
  return (
    <Banner
      tone="warning"
      icon="cameraOff"
      title={t('cards.photoFailure.title')}
      message={
        isRejected
          ? t('cards.photoFailure.rejected')
          : getErrorText(t, error).message
      }
    />
  );
}

const styles = StyleSheet.create({
  buttons: {flexDirection: 'row', gap: 10},
  button: {flex: 1},
});
