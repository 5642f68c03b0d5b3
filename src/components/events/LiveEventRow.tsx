import {memo, useCallback, useLayoutEffect} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type {SecurityEvent} from '../../api/events';
import {isUnacknowledgedAlarm, type ReceivedEvent} from '../../domain/event';
import type {DetailRoute} from '../../navigation/areaContext';
import {MOTION_DURATION_MS, spacing} from '../../theme';
import {
  AcknowledgeButton,
  useEventActions,
  ViewVideoButton,
} from './EventButtons';
import type {OmittedDetail} from './eventPresentation';
import {EventRow} from './EventRow';

/** A row that appears later than this after its message, as by scrolling, is not animated. */
const MAX_ARRIVAL_AGE_MS = 1000;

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
    const arrivalStyle = useArrivalStyle(event);
    const openEvent = useCallback(
      ({id}: SecurityEvent) =>
        onOpenDetail({name: 'EventDetail', params: {eventId: id}}),
      [onOpenDetail],
    );
    const hasActions =
      isUnacknowledgedAlarm(event) && (canAcknowledge || videoCameraId);

    return (
      <Animated.View style={arrivalStyle}>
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
      </Animated.View>
    );
  },
);

/** Rows are recycled, so the animation follows the event and not the mount. */
function useArrivalStyle({id, receivedAt = 0}: ReceivedEvent) {
  const progress = useSharedValue(1);
  useLayoutEffect(() => {
    if (Date.now() - receivedAt < MAX_ARRIVAL_AGE_MS) {
      progress.set(
        withSequence(
          withTiming(0, {duration: 0}),
          withTiming(1, {duration: MOTION_DURATION_MS}),
        ),
      );
    }
  }, [id, receivedAt, progress]);
  return useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * spacing.md}],
  }));
}
