import {useTranslation} from 'react-i18next';
import {DoorAlarms} from '../../components/alarms';
import {IconButton, ItemPlaceholder} from '../../components/common';
import {DoorControls, DoorSkeleton, DoorStatus} from '../../components/doors';
import {RecentEvents} from '../../components/events';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {DoorHours} from '../../components/schedules';
import {DoorCamera} from '../../components/video';
import {useFavoriteDoors} from '../../hooks/useFavoriteDoors';
import type {DetailScreenProps} from '../../navigation/routes';
import {useDoor} from '../../queries/equipment';
import {useIsPermitted} from '../../session/sessionScope';
import {DoorLinks} from './DoorLinks';

export function DoorDetailScreen({route}: DetailScreenProps<'DoorDetail'>) {
  const {t} = useTranslation();
  const {doorId} = route.params;
  const query = useDoor(doorId);
  const {favoriteDoorIds, toggleFavoriteDoor} = useFavoriteDoors();
  const canViewVideo = useIsPermitted('video.view');
  const door = query.data;

  if (!door) {
    return (
      <DetailScreen title={t('doors.door')}>
        <ScrollContent>
          <ItemPlaceholder query={query} skeleton={<DoorSkeleton />} />
        </ScrollContent>
      </DetailScreen>
    );
  }

  const {cameraId} = door;
  const isFavorite = favoriteDoorIds.includes(doorId);
  return (
    <DetailScreen
      title={door.name}
      actions={
        <IconButton
          icon="star"
          variant={isFavorite ? 'selected' : 'secondary'}
          isIconFilled={isFavorite}
          label={t(`doors.favorites.${isFavorite ? 'remove' : 'add'}`)}
          onPress={() => toggleFavoriteDoor(doorId)}
        />
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <DoorStatus
          door={door}
          camera={
            canViewVideo &&
            cameraId !== null && (
              <DoorCamera key={cameraId} cameraId={cameraId} />
            )
          }
        />
        <DoorAlarms doorId={doorId} />
        <DoorControls door={door} />
        <DoorLinks door={door} />
        <DoorHours door={door} />
        <RecentEvents title={door.name} sourceId={doorId} />
      </ScrollContent>
    </DetailScreen>
  );
}
