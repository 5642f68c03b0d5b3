import {useEffect, useRef, useState} from 'react';
import {Keyboard} from 'react-native';
import {encodeBadgePhoto, type CropTransform} from './badgePhoto';
import type {PhotoSource, PickedPhoto} from '../../services/photos';
import {useServices} from '../../services/services';

type PhotoFailure =
  | `${PhotoSource}Denied`
  | `${PhotoSource}Unavailable`
  | 'bothDenied'
  | 'encodingFailed';

export type PhotoCapture = ReturnType<typeof usePhotoCapture>;

/** Picks a photo, crops it and encodes it as a JPEG in memory. Deletes the picked file after success, cancellation or failure. */
export function usePhotoCapture(onCropped: (jpegBase64: string) => void) {
  const {photos, crashReporter} = useServices();
  const [pickedPhoto, setPickedPhoto] = useState<PickedPhoto | null>(null);
  const [failure, setFailure] = useState<PhotoFailure | null>(null);
  const [isBusy, setIsBusy] = useState(false);
  const isMountedRef = useRef(true);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);
  useEffect(
    () => () => {
      if (pickedPhoto) {
        photos.deletePhoto(pickedPhoto).catch(crashReporter.reportError);
      }
    },
    [pickedPhoto, photos, crashReporter],
  );

  async function runStep(step: () => Promise<void>, onError: PhotoFailure) {
    if (isBusy) {
      return;
    }
    setIsBusy(true);
    try {
      await step();
    } catch (error) {
      crashReporter.reportError(error);
      setFailure(onError);
    } finally {
      setIsBusy(false);
    }
  }

  function pickPhoto(source: PhotoSource) {
    Keyboard.dismiss();
    return runStep(async () => {
      const result = await photos.pickPhoto(source);
      if (result.status === 'denied') {
        setFailure(previous => getDenialFailure(source, previous));
      } else if (result.status === 'unavailable') {
        setFailure(`${source}Unavailable`);
      } else if (result.status === 'picked' && isMountedRef.current) {
        setFailure(null);
        setPickedPhoto(result.photo);
      } else if (result.status === 'picked') {
        // The session can expire while the system's camera is open.
        await photos.deletePhoto(result.photo);
      }
    }, `${source}Unavailable`);
  }

  function confirmCrop(photo: PickedPhoto, cropTransform: CropTransform) {
    return runStep(async () => {
      onCropped(await encodeBadgePhoto(photos, photo, cropTransform));
      cancelCapture();
    }, 'encodingFailed');
  }

  function cancelCapture() {
    setPickedPhoto(null);
    setFailure(null);
  }

  return {pickedPhoto, failure, isBusy, pickPhoto, confirmCrop, cancelCapture};
}

function getDenialFailure(
  source: PhotoSource,
  previous: PhotoFailure | null,
): PhotoFailure {
  const otherDenial = source === 'camera' ? 'galleryDenied' : 'cameraDenied';
  return previous === otherDenial || previous === 'bothDenied'
    ? 'bothDenied'
    : `${source}Denied`;
}
