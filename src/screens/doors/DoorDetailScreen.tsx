import {useTranslation} from 'react-i18next';
import {DoorHoldersLink} from '../../components/accessHolders';
import {DoorAlarms, MuteDoorButton} from '../../components/alarms';
import {IconButton, ItemPlaceholder, RowGroup} from '../../components/common';
import {DoorControls, DoorSkeleton, DoorStatus} from '../../components/doors';
import {RecentEvents} from '../../components/events';
import {ShowOnPlanRow} from '../../components/floorPlans';
import {GateLink} from '../../components/gate';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {DoorPlan} from '../../components/schedules';
import {DoorCamera} from '../../components/video';
import {useFavoriteDoors} from '../../hooks/useFavoriteDoors';
import type {DetailScreenProps} from '../../navigation/routes';
import {useDoor} from '../../queries/equipment';
import {useDoorFloorPlan} from '../../queries/floorPlans';
import {useIsPermitted} from '../../session/sessionScope';

export function DoorDetailScreen({
  route,
  navigation,
}: DetailScreenProps<'DoorDetail'>) {
  const {t} = useTranslation();
  const {doorId} = route.params;
  const query = useDoor(doorId);
  const {favoriteDoorIds, toggleFavoriteDoor} = useFavoriteDoors();
  const canViewVideo = useIsPermitted('video.view');
  const door = query.data;
  const floorPlan = useDoorFloorPlan(doorId).data;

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
        <>
          <IconButton
            icon="star"
            variant={isFavorite ? 'selected' : 'secondary'}
            isIconFilled={isFavorite}
            label={t(`doors.favorites.${isFavorite ? 'remove' : 'add'}`)}
            onPress={() => toggleFavoriteDoor(doorId)}
          />
          {canViewVideo && cameraId !== null && (
            <IconButton
              icon="video"
              label={t('doors.liveView')}
              onPress={() => navigation.navigate('VideoPlayer', {cameraId})}
            />
          )}
        </>
      }
    >
      <ScrollContent onRefresh={query.refetch}>
        <DoorStatus door={door} />
        <DoorAlarms doorId={doorId} />
        {canViewVideo && cameraId !== null && (
          <DoorCamera key={cameraId} cameraId={cameraId} />
        )}
        <DoorControls door={door} />
        {floorPlan && (
          <RowGroup>
            <ShowOnPlanRow floorPlan={floorPlan} doorId={doorId} />
          </RowGroup>
        )}
        <DoorPlan door={door} />
        <DoorHoldersLink doorId={doorId} />
        <GateLink doorId={doorId} />
        <RecentEvents title={door.name} sourceId={doorId} />
        <MuteDoorButton door={door} />
      </ScrollContent>
    </DetailScreen>
  );
}
