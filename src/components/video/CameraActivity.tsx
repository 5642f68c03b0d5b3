import {useTranslation} from 'react-i18next';
import type {Camera} from '../../api/video';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {useDoors} from '../../queries/equipment';
import {RowGroup, Section} from '../common';
import {DoorRow} from '../doors';
import {RecentEvents} from '../events';

/** The camera's doors with their states and, if there is exactly one door, its events. */
export function CameraActivity({camera: {doors}}: {camera: Camera}) {
  const onlyDoor = doors.length === 1 ? doors[0] : undefined;
  return (
    <>
      <CoveredDoors doorIds={doors.map(door => door.id)} />
      {onlyDoor && (
        <RecentEvents title={onlyDoor.name} sourceId={onlyDoor.id} />
      )}
    </>
  );
}

function CoveredDoors({doorIds}: {doorIds: string[]}) {
  const {t} = useTranslation();
  const openDetail = useOpenLinkedDetail();
  const doors = useDoors().data?.filter(door => doorIds.includes(door.id));

  if (!doors?.length) {
    return null;
  }
  return (
    <Section title={t('video.inView')}>
      <RowGroup>
        {doors.map(door => (
          <DoorRow
            key={door.id}
            door={door}
            onPress={doorId =>
              openDetail({name: 'DoorDetail', params: {doorId}})
            }
          />
        ))}
      </RowGroup>
    </Section>
  );
}
