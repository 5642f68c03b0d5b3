import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {colors, MOTION_DURATION_MS, radii, sizes, spacing} from '../../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const THUMB_TRAVEL = 18;

/** Draws a switch. The row around it has the role and handles the press. */
export function SwitchIndicator({isOn}: {isOn: boolean}) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(isOn ? THUMB_TRAVEL : 0, {
          duration: MOTION_DURATION_MS,
        }),
      },
    ],
  }));
  return (
    <View style={[styles.track, isOn && styles.activeTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

type Props = {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
};

/** A labeled switch in a form. */
export function SwitchField({label, value, onChange}: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.field}
    >
      <AppText style={styles.label}>{label}</AppText>
      <SwitchIndicator isOn={value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: {
    width: 46,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  activeTrack: {backgroundColor: colors.primaryFill},
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radii.pill,
    backgroundColor: colors.onFill,
  },
  field: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  label: {flex: 1},
});
