import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../services/services';
import {spacing} from '../../theme';
import {Banner, Button} from '../common';
import type {PhotoCapture} from './usePhotoCapture';

/** Shows why the pick failed, with buttons for the sources that remain available. */
export function PhotoFailureNotice({capture}: {capture: PhotoCapture}) {
  const {t} = useTranslation();
  const {photos} = useServices();
  const {failure, pickPhoto} = capture;
  if (failure === null) {
    return null;
  }
  const isDenied = failure.endsWith('Denied');
  const isGalleryOffered = failure.startsWith('camera');

  return (
    <>
      <Banner
        tone="warning"
        icon="cameraOff"
        {...t(`photo.failures.${failure}`, {returnObjects: true})}
      />
      {(isDenied || isGalleryOffered) && (
        <View style={styles.actions}>
          {isDenied && (
            <Button
              label={t('photo.openSettings')}
              icon="settings"
              variant="secondary"
              isCompact
              onPress={photos.openPermissionSettings}
              style={styles.action}
            />
          )}
          {isGalleryOffered && (
            <Button
              label={t('photo.choose')}
              icon="gallery"
              variant="secondary"
              isCompact
              onPress={() => pickPhoto('gallery')}
              style={styles.action}
            />
          )}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  action: {flexGrow: 1},
});
