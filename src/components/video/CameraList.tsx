import {useTranslation} from 'react-i18next';
import type {Camera} from '../../api/video';
import {useArea} from '../../navigation/areaContext';
import {useCameras} from '../../queries/video';
import {matchesSearch} from '../../utils/text';
import {
  EmptyState,
  GroupedList,
  IconBadge,
  ListRow,
  NoResultsState,
  QueryPlaceholder,
  SearchField,
  type ListSection,
} from '../common';
import {FixedContent, ScrollContent} from '../layout';

type Props = {search: string; onChangeSearch: (search: string) => void};

export function CameraList({search, onChangeSearch}: Props) {
  const {t} = useTranslation();
  const cameras = useCameras();

  if (!cameras.data?.length) {
    return (
      <ScrollContent onRefresh={cameras.refetch}>
        {cameras.data ? (
          <EmptyState
            icon="video"
            {...t('video.noCameras', {returnObjects: true})}
          />
        ) : (
          <QueryPlaceholder query={cameras} />
        )}
      </ScrollContent>
    );
  }
  const matchingCameras = cameras.data.filter(camera =>
    matchesSearch(`${camera.name} ${camera.siteName}`, search),
  );
  return (
    <>
      <FixedContent>
        <SearchField
          label={t('video.search')}
          value={search}
          onChangeText={onChangeSearch}
        />
      </FixedContent>
      <GroupedList
        sections={groupBySite(matchingCameras)}
        renderRow={renderCameraRow}
        onRefresh={cameras.refetch}
        ListEmptyComponent={
          <NoResultsState onClear={() => onChangeSearch('')} />
        }
      />
    </>
  );
}

function groupBySite(cameras: Camera[]): ListSection<Camera>[] {
  const siteNamesById = new Map(
    cameras.map(camera => [camera.siteId, camera.siteName]),
  );
  return [...siteNamesById].map(([siteId, siteName]) => ({
    key: siteId,
    title: siteName,
    items: cameras.filter(camera => camera.siteId === siteId),
  }));
}

function renderCameraRow(camera: Camera) {
  return <CameraRow camera={camera} />;
}

function CameraRow({camera}: {camera: Camera}) {
  const {selectedRoute, openDetail} = useArea();
  return (
    <ListRow
      title={camera.name}
      subtitle={camera.doors.map(door => door.name).join(', ') || undefined}
      leading={<IconBadge icon="video" />}
      hasChevron
      isHighlighted={
        selectedRoute?.name === 'VideoPlayer' &&
        selectedRoute.params.cameraId === camera.id
      }
      onPress={() =>
        openDetail({name: 'VideoPlayer', params: {cameraId: camera.id}})
      }
    />
  );
}
