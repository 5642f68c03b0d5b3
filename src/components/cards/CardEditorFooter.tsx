import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {hasErrorCode, UnconfirmedWriteError} from '../../api/apiError';
import {getErrorText} from '../../i18n/errorText';
import {useIsOnline} from '../../session/connectionHooks';
import {Banner, Button} from '../common';
import {EditorFooter} from '../editor';
import type {CardForm} from './useCardForm';

type Props = {
  form: CardForm;
  isNewCard: boolean;
  /** True while the editor closes after a save. */
  isClosing: boolean;
};

export function CardEditorFooter({form, isNewCard, isClosing}: Props) {
  const {t} = useTranslation();
  const {submitCard, activeIntent, photoError} = form;
  const isDisabled = !useIsOnline() || !form.canSave || isClosing;

  return (
    <EditorFooter form={form} conflictTitle={t('cards.conflict.title')}>
      {photoError && <PhotoUploadBanner error={photoError} />}
      <View style={styles.buttons}>
        {isNewCard && (
          <Button
            label={t('cards.saveAndAddNext')}
            variant="secondary"
            isDisabled={isDisabled || activeIntent === 'close'}
            isBusy={activeIntent === 'addNext'}
            onPress={() => submitCard('addNext')}
            style={styles.button}
          />
        )}
        <Button
          label={t(photoError ? 'cards.photoFailure.retry' : 'cards.save')}
          isDisabled={isDisabled || activeIntent === 'addNext'}
          isBusy={activeIntent === 'close'}
          onPress={() => submitCard('close')}
          style={styles.button}
        />
      </View>
    </EditorFooter>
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
      title={t(
        error instanceof UnconfirmedWriteError
          ? 'cards.photoFailure.unconfirmed'
          : 'cards.photoFailure.title',
      )}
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
