import {useNavigation} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import type {DetailScreenProps} from '../../navigation/routes';
import type {PhotoCapture} from '../photo';
import type {CardForm} from './useCardForm';

type Options = {
  isRequested: boolean;
  form: CardForm;
  capture: PhotoCapture;
};

/** Opens the camera with the editor, and saves the framed photo at once unless a field was edited too. */
export function useCameraShortcut({isRequested, form, capture}: Options): void {
  const navigation =
    useNavigation<DetailScreenProps<'CardEditor'>['navigation']>();
  const [isActive] = useState(isRequested);

  const openCamera = useEffectEvent(() => {
    // A route that is restored after a sign-in must not open the camera again.
    navigation.setParams({startsWithCamera: undefined});
    capture.pickPhoto('camera');
  });
  useEffect(() => {
    if (isActive) {
      openCamera();
    }
  }, [isActive]);

  const savePhoto = useEffectEvent(
    () => !form.hasFieldChanges && form.submitCard('close'),
  );
  useEffect(() => {
    if (isActive && form.photoChange) {
      savePhoto();
    }
  }, [isActive, form.photoChange]);
}
