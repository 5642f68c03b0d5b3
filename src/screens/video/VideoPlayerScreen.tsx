import {useTranslation} from 'react-i18next';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {CameraActivity, ClipEvent, VideoPlayer} from '../../components/video';
import type {DetailScreenProps} from '../../navigation/routes';
import {useEvent} from '../../queries/events';
import {useCameras} from '../../queries/video';

export function VideoPlayerScreen({route}: DetailScreenProps<'VideoPlayer'>) {
  const {t} = useTranslation();
  const {cameraId, eventId} = route.params;
  const camera = useCameras().data?.find(({id}) => id === cameraId);
  const event = useEvent(eventId).data;
  const cameraName = camera?.name ?? t('video.title');

  return (
    <DetailScreen title={cameraName}>
      <ScrollContent>
        <VideoPlayer
          key={`${cameraId} ${eventId}`}
          cameraId={cameraId}
          eventId={eventId}
          cameraName={cameraName}
          eventTime={event?.time}
        />
        {event && <ClipEvent event={event} />}
        {camera && eventId === undefined && <CameraActivity camera={camera} />}
      </ScrollContent>
    </DetailScreen>
  );
}
