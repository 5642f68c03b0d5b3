import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSharedValue} from 'react-native-reanimated';
import {createInitialCropTransform} from './badgePhoto';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {useIsWideLayout} from '../../hooks/useLayout';
import type {PickedPhoto} from '../../services/photos';
import {colors, spacing} from '../../theme';
import {AppText, Button, DiscardGuard, IconButton} from '../common';
import {ScreenColumn, ScreenHeader} from '../layout';
import {CropSquare} from './CropSquare';
import {PhotoFailureNotice} from './PhotoFailureNotice';
import type {PhotoCapture} from './usePhotoCapture';
import {ZoomControl} from './ZoomControl';

type Props = {
  photo: PickedPhoto;
  /** Empty until a name is typed. */
  cardholderName: string;
  capture: PhotoCapture;
};

/**
 * Replaces the editor's content instead of opening a modal, which iOS cannot present
 * while its picker closes. Give it a `key` per photo, which resets `cropTransform`.
 */
export function CropView({photo, cardholderName, capture}: Props) {
  const {t} = useTranslation();
  const {width, height} = useWindowDimensions();
  const isLandscapePhone = !useIsWideLayout() && width > height;
  const cropTransform = useSharedValue(createInitialCropTransform(photo));
  useAnnouncement(t('photo.title'));

  return (
    <ScreenColumn>
      <ScreenHeader
        title={cardholderName || t('photo.title')}
        backIcon="close"
        onBack={capture.cancelCapture}
        actions={
          <IconButton
            icon="gallery"
            label={t('photo.choose')}
            onPress={() => capture.pickPhoto('gallery')}
          />
        }
      />
      <View style={[styles.body, isLandscapePhone && styles.landscapeBody]}>
        <View style={styles.flexible}>
          <CropSquare photo={photo} cropTransform={cropTransform} />
        </View>
        <View style={[styles.controls, isLandscapePhone && styles.flexible]}>
          {capture.failure === null && (
            <AppText color={colors.foregroundSecondary} isCentered>
              {t('photo.framingHint')}
            </AppText>
          )}
          <PhotoFailureNotice capture={capture} />
          <ZoomControl photo={photo} cropTransform={cropTransform} />
          <View style={styles.buttons}>
            <Button
              label={t('photo.retake')}
              icon="camera"
              variant="secondary"
              onPress={() => capture.pickPhoto('camera')}
              style={styles.flexible}
            />
            <Button
              label={t('photo.use')}
              icon="check"
              isBusy={capture.isBusy}
              onPress={() => capture.confirmCrop(photo, cropTransform.get())}
              style={styles.flexible}
            />
          </View>
        </View>
      </View>
      <DiscardGuard hasUnsavedChanges onBack={capture.cancelCapture} />
    </ScreenColumn>
  );
}

const styles = StyleSheet.create({
  body: {
    flex: 1,
    gap: spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  landscapeBody: {flexDirection: 'row'},
  flexible: {flex: 1},
  controls: {justifyContent: 'center', gap: spacing.md},
  buttons: {flexDirection: 'row', gap: 10, paddingTop: spacing.md},
});
