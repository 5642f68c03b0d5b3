import {useEffect, useRef} from 'react';
import {StyleSheet} from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import {getToneTint, MOTION_DURATION_MS, type Tone} from '../../theme';

export type TargetState = {targetId: string; state: string; tone: Tone};

/** Tints its parent briefly when `state` changes. Rows are recycled, so a change of `targetId` shows nothing. */
export function StateHighlight({targetId, state, tone}: TargetState) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(0);
  const previousRef = useRef({targetId, state});

  useEffect(() => {
    const previous = previousRef.current;
    previousRef.current = {targetId, state};
    if (
      !isMotionReduced &&
      previous.targetId === targetId &&
      previous.state !== state
    ) {
      opacity.set(
        withSequence(
          withTiming(1, {duration: 0}),
          withTiming(0, {
            duration: MOTION_DURATION_MS,
            easing: Easing.in(Easing.quad),
          }),
        ),
      );
    }
  }, [targetId, state, isMotionReduced, opacity]);

  const animatedStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  return (
    <Animated.View
      testID="state-highlight"
      style={[
        StyleSheet.absoluteFill,
        styles.overlay,
        {backgroundColor: getToneTint(tone, 0.25)},
        animatedStyle,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  overlay: {pointerEvents: 'none'},
});
