import {useLayoutEffect, type PropsWithChildren} from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import type {ReceivedEvent} from '../../domain/event';
import {MOTION_DURATION_MS, spacing} from '../../theme';

/** A row that appears later than this after its message, as by scrolling, is not animated. */
const MAX_ARRIVAL_AGE_MS = 1000;

/** Slides in the row of an event that has just arrived. `withTiming` skips it under reduced motion. */
export function ArrivalAnimation({
  event,
  children,
}: PropsWithChildren<{event: ReceivedEvent}>) {
  return (
    <Animated.View style={useArrivalStyle(event)}>{children}</Animated.View>
  );
}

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
