import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import type {PhotoSource} from '../../services/photos';
import {sizes} from '../../theme';
import {
  BottomSheet,
  Button,
  IconBadge,
  IconButton,
  ListRow,
  RowGroup,
} from '../common';
import type {PhotoCapture} from './usePhotoCapture';

type Props = {
  capture: PhotoCapture;
  hasPhoto: boolean;
  isDisabled: boolean;
  onRemove: () => void;
};

/** Without a photo the sources are direct buttons; with one they are in a sheet. */
export function PhotoButtons({capture, hasPhoto, isDisabled, onRemove}: Props) {
  const {t} = useTranslation();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const chosenSourceRef = useRef<PhotoSource>(null);

  function openSheet() {
    Keyboard.dismiss();
    chosenSourceRef.current = null;
    setIsSheetVisible(true);
  }

  function chooseSource(source: PhotoSource) {
    chosenSourceRef.current = source;
    setIsSheetVisible(false);
  }

  return (
    <View style={styles.buttons}>
      <Button
        label={t(hasPhoto ? 'photo.change' : 'photo.take')}
        icon="camera"
        variant="secondary"
        isCompact
        isDisabled={isDisabled}
        isBusy={capture.isBusy}
        onPress={hasPhoto ? openSheet : () => capture.pickPhoto('camera')}
        style={styles.button}
      />
      {!hasPhoto && (
        <IconButton
          icon="gallery"
          isDisabled={isDisabled}
          label={t('photo.choose')}
          onPress={() => capture.pickPhoto('gallery')}
        />
      )}
      <BottomSheet
        isVisible={isSheetVisible}
        title={t('photo.title')}
        onClose={() => setIsSheetVisible(false)}
        onHidden={() =>
          chosenSourceRef.current && capture.pickPhoto(chosenSourceRef.current)
        }
      >
        <RowGroup>
          <ListRow
            title={t('photo.take')}
            leading={<IconBadge icon="camera" />}
            onPress={() => chooseSource('camera')}
          />
          <ListRow
            title={t('photo.choose')}
            leading={<IconBadge icon="gallery" />}
            onPress={() => chooseSource('gallery')}
          />
          <ListRow
            title={t('photo.remove')}
            leading={<IconBadge icon="trash" tone="critical" />}
            onPress={() => {
              setIsSheetVisible(false);
              onRemove();
            }}
          />
        </RowGroup>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    gap: 6,
  },
  button: {flexShrink: 1},
});
