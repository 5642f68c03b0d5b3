import {memo, useCallback} from 'react';
import type {SecurityEvent} from '../../api/events';
import {isUnacknowledgedAlarm, type ReceivedEvent} from '../../domain/event';
import type {DetailRoute} from '../../navigation/areaContext';
import {ArrivalAnimation} from './ArrivalAnimation';
import {
  AcknowledgeButton,
  useEventActions,
  ViewVideoButton,
} from './EventButtons';
import type {OmittedDetail} from './eventPresentation';
import {EventRow} from './EventRow';

type Props = {
  event: ReceivedEvent;
  omittedDetail: OmittedDetail;
  isHighlighted: boolean;
  onOpenDetail: (route: DetailRoute) => void;
  onAcknowledge: (event: SecurityEvent) => void;
};

/** A row of the live list. It slides in on arrival, and an unacknowledged alarm has its actions. */
export const LiveEventRow = memo(
  ({event, onOpenDetail, onAcknowledge, ...rowProps}: Props) => {
    const {canAcknowledge, videoCameraId} = useEventActions(event);
    const openEvent = useCallback(
      ({id}: SecurityEvent) =>
        onOpenDetail({name: 'EventDetail', params: {eventId: id}}),
      [onOpenDetail],
    );
    const hasActions =
      isUnacknowledgedAlarm(event) && (canAcknowledge || videoCameraId);

    return (
      <ArrivalAnimation event={event}>
        <EventRow
          {...rowProps}
          event={event}
          onPress={openEvent}
          actions={
            hasActions && (
              <>
                {canAcknowledge && (
                  <AcknowledgeButton
                    isCompact
                    onPress={() => onAcknowledge(event)}
                  />
                )}
                {videoCameraId && (
                  <ViewVideoButton
                    isCompact
                    onPress={() =>
                      onOpenDetail({
                        name: 'VideoPlayer',
                        params: {cameraId: videoCameraId, eventId: event.id},
                      })
                    }
                  />
                )}
              </>
            )
          }
        />
      </ArrivalAnimation>
    );
  },
);
