import {useTranslation} from 'react-i18next';
import {useCameraFault} from '../../queries/dashboard';

const TEXT_KEY_BY_FAULT = {
  cameraOffline: 'video.noLiveStream.title',
  recorderOffline: 'video.recorderUnreachable.title',
} as const;

/** Returns undefined unless the camera or its recorder is offline. */
export function useCameraFaultText(cameraId: string): string | undefined {
  const {t} = useTranslation();
  const fault = useCameraFault(cameraId);
  return fault && t(TEXT_KEY_BY_FAULT[fault]);
}
