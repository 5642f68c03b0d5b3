import {useTranslation} from 'react-i18next';
import type {Camera} from '../../api/video';
import {filterBySite} from '../../domain/sites';
import {useArea} from '../../navigation/areaContext';
import {useSelectedSite} from '../../queries/sites';
import {useCameras} from '../../queries/video';
import {groupIntoSections} from '../../utils/sections';
import {matchesSearch} from '../../utils/text';
import {EmptyState, IconBadge, ListRow, QueryPlaceholder} from '../common';
import {FixedContent, ScrollContent, SearchableList} from '../layout';
import {SiteChipRow} from '../sites';
import {useCameraFaultText} from './useCameraFaultText';

type Props = {search: string; onChangeSearch: (search: string) => void};

export function CameraList({search, onChangeSearch}: Props) {
  const {t} = useTranslation();
  const cameras = useCameras();
  const {site} = useSelectedSite();
  const siteCameras = filterBySite(cameras.data ?? [], site);

  if (siteCameras.length === 0) {
    return (
      <>
        {site && (
          <FixedContent>
            <SiteChipRow />
          </FixedContent>
        )}
        <ScrollContent onRefresh={cameras.refetch}>
          {cameras.data ? (
            <EmptyState
              icon="video"
              tone="neutral"
              {...t('video.noCameras', {returnObjects: true})}
            />
          ) : (
            <QueryPlaceholder query={cameras} />
          )}
        </ScrollContent>
      </>
    );
  }
  const matchingCameras = siteCameras.filter(camera =>
    matchesSearch(
      `${camera.name} ${camera.siteName} ${listDoorNames(camera)}`,
      search,
    ),
  );
  return (
    <SearchableList
      searchLabel={t('video.search')}
      search={search}
      onChangeSearch={onChangeSearch}
      filters={<SiteChipRow />}
      sections={groupIntoSections(
        matchingCameras,
        camera => camera.siteId,
        camera => camera.siteName,
      )}
      renderRow={renderCameraRow}
      onRefresh={cameras.refetch}
    />
  );
}

function listDoorNames({doors}: Camera): string {
  return doors.map(door => door.name).join(', ');
}

function renderCameraRow(camera: Camera) {
  return <CameraRow camera={camera} />;
}

function CameraRow({camera}: {camera: Camera}) {
  const {selectedRoute, openDetail} = useArea();
  const faultText = useCameraFaultText(camera.id);
  return (
    <ListRow
      title={camera.name}
      subtitle={listDoorNames(camera) || undefined}
      note={faultText}
      leading={
        faultText ? (
          <IconBadge icon="videoOff" tone="warning" />
        ) : (
          <IconBadge icon="video" />
        )
      }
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
