import {useTranslation} from 'react-i18next';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {VideoPlayer} from '../../components/video';
import type {DetailScreenProps} from '../../navigation/routes';
import {useCameras} from '../../queries/video';

export function VideoPlayerScreen({route}: DetailScreenProps<'VideoPlayer'>) {
  const {t} = useTranslation();
  const {cameraId, eventId} = route.params;
  const camera = useCameras().data?.find(({id}) => id === cameraId);
  const cameraName = camera?.name ?? t('video.title');

  return (
    <DetailScreen title={cameraName}>
      <ScrollContent>
        <VideoPlayer
          key={`${cameraId} ${eventId}`}
          cameraId={cameraId}
          eventId={eventId}
          cameraName={cameraName}
          eventTime={undefined}
        />
      </ScrollContent>
    </DetailScreen>
  );
}
