import type {PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useFormatter} from '../../i18n/useFormatter';
import type {DetailRoute} from '../../navigation/areaContext';
import {useActiveMutes} from '../../queries/alarmMutes';
import {useAreDoorsCurrent, useDoor} from '../../queries/equipment';
import {useCameras} from '../../queries/video';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import type {Tone} from '../../theme';
import {joinDetails} from '../../utils/text';
import {DoorAlarmActions} from '../alarms';
import {formatAlarmTime} from '../alarms/alarmText';
import {Button, IconBadge, ListRow, Panel} from '../common';
import {PriorityBar} from '../events/AlarmRowParts';
import type {IconName} from '../icons';
import {useCameraFaultText} from '../video';
import {describeDoorState, getDoorAppearance} from './doorPresentation';

type Props = {targetId: string; openDetail: (route: DetailRoute) => void};

export function DoorCard({targetId: doorId, openDetail}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const isOnline = useIsOnline();
  const isCurrent = useAreDoorsCurrent();
  const canViewVideo = useIsPermitted('video.view');
  const door = useDoor(doorId).data;
  const mutes = useActiveMutes(doorId);
  if (!door) {
    return null;
  }

  const {cameraId} = door;
  const stateLine = joinDetails(
    describeDoorState(t, door, isCurrent),
    isCurrent &&
      t('doors.since', {time: formatter.formatTimeAndDate(door.updatedAt)}),
  );
  const muteLines = mutes.map(({type, endsAt}) =>
    joinDetails(
      t('alarms.muted'),
      t(`events.types.${type}`),
      t('alarms.until', {time: formatAlarmTime(formatter, endsAt)}),
    ),
  );
  return (
    <PinCard
      {...getDoorAppearance(door, isCurrent)}
      title={door.name}
      subtitle={[stateLine, ...muteLines].join('\n')}
      onPress={() => openDetail({name: 'DoorDetail', params: {doorId}})}
    >
      <DoorAlarmActions doorId={doorId}>
        {canViewVideo && cameraId !== null && (
          <Button
            isCompact
            variant="secondary"
            icon="play"
            label={t('video.watchLive')}
            isDisabled={!isOnline}
            onPress={() =>
              openDetail({name: 'VideoPlayer', params: {cameraId}})
            }
          />
        )}
      </DoorAlarmActions>
    </PinCard>
  );
}

export function CameraCard({targetId: cameraId, openDetail}: Props) {
  const {t} = useTranslation();
  const camera = useCameras().data?.find(({id}) => id === cameraId);
  const faultText = useCameraFaultText(cameraId);
  return (
    camera && (
      <PinCard
        icon={faultText ? 'videoOff' : 'video'}
        tone={faultText ? 'warning' : 'primary'}
        title={camera.name}
        subtitle={faultText ?? t('video.watchLive')}
        onPress={() => openDetail({name: 'VideoPlayer', params: {cameraId}})}
      />
    )
  );
}

type PinCardProps = PropsWithChildren<{
  icon: IconName;
  tone: Tone;
  title: string;
  subtitle: string;
  onPress: () => void;
}>;

function PinCard({icon, tone, children, ...rowProps}: PinCardProps) {
  const isUrgent = tone === 'warning' || tone === 'critical';
  return (
    <Panel tone={isUrgent ? tone : undefined} style={styles.card}>
      <ListRow
        {...rowProps}
        leading={<IconBadge icon={icon} tone={tone} />}
        hasChevron
      />
      {children}
      {isUrgent && <PriorityBar tone={tone} />}
    </Panel>
  );
}

const styles = StyleSheet.create({card: {gap: 0, padding: 0}});
