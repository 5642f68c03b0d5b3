import {useTranslation} from 'react-i18next';
import type {AlarmGroup} from '../../api/alarms';
import {isEvacuationAlarm} from '../../domain/event';
import {isMutableEventType} from '../../generated/alarmMutes';
import type {DetailRoute} from '../../navigation/areaContext';
import {useIsOnline} from '../../session/connectionHooks';
import {useIsPermitted} from '../../session/sessionScope';
import {
  EventButton,
  useEventActions,
  ViewVideoButton,
} from '../events/EventButtons';
import {RowActions} from '../events/AlarmRowParts';
import {RollCallButton} from '../rollCall';
import type {AlarmSheetRequest} from './AlarmSheets';

/** Both must keep their identity, or every row renders. */
export type GroupHandlers = {
  onOpenDetail: (route: DetailRoute) => void;
  onOpenSheet: (request: AlarmSheetRequest) => void;
};

/** Mute is offered for an alarm that repeats. In a row of two buttons it takes the video's place, except for a card alarm. */
export function AlarmGroupActions({
  group,
  onOpenDetail,
  onOpenSheet,
}: GroupHandlers & {group: AlarmGroup}) {
  const {t} = useTranslation();
  const isOnline = useIsOnline();
  const {count, latestAlarm, sourceId, sourceName, type} = group;
  const {canAcknowledge, videoCameraId} = useEventActions(latestAlarm);
  const canMute = canAcknowledge && count > 1 && isMutableEventType(type);
  const hasVideo =
    videoCameraId !== null && (!canMute || latestAlarm.cardNumber !== null);
  const hasRollCall =
    useIsPermitted('rollCall.run') && isEvacuationAlarm(latestAlarm);

  if (!canAcknowledge && !hasVideo && !hasRollCall) {
    return null;
  }
  return (
    <RowActions>
      {canAcknowledge && (
        <AcknowledgeGroupButton
          group={group}
          onPress={() => onOpenSheet({kind: 'acknowledge', group})}
        />
      )}
      {hasRollCall && (
        <RollCallButton key={group.id} siteId={group.siteId} isCompact />
      )}
      {hasVideo && (
        <ViewVideoButton
          isCompact
          onPress={() =>
            onOpenDetail({
              name: 'VideoPlayer',
              params: {cameraId: videoCameraId, eventId: latestAlarm.id},
            })
          }
        />
      )}
      {canMute && (
        <EventButton
          label={t('alarms.mute.action')}
          icon="bellOff"
          variant="secondary"
          isCompact
          isDisabled={!isOnline}
          onPress={() =>
            onOpenSheet({
              kind: 'mute',
              target: {sourceId, sourceName, types: [type]},
            })
          }
        />
      )}
    </RowActions>
  );
}

export function AcknowledgeGroupButton({
  group: {count},
  onPress,
}: {
  group: AlarmGroup;
  onPress: () => void;
}) {
  const {t} = useTranslation();
  return (
    <EventButton
      label={
        count > 1
          ? t('alarms.acknowledgeCount', {alarmCount: count})
          : t('events.acknowledge')
      }
      icon={count > 1 ? 'checkDouble' : 'check'}
      isCompact
      isDisabled={!useIsOnline()}
      onPress={onPress}
    />
  );
}
