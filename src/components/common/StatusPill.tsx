import {StyleSheet, View} from 'react-native';
import {
  getToneTextColor,
  getToneTint,
  radii,
  spacing,
  type Tone,
} from '../../theme';
import {AppText} from './AppText';

export function StatusPill({label, tone}: {label: string; tone: Tone}) {
  const color = getToneTextColor(tone);
  return (
    <View style={[styles.pill, {backgroundColor: getToneTint(tone)}]}>
      <View style={[styles.dot, {backgroundColor: color}]} />
      <AppText
        variant="captionStrong"
        color={color}
        isTabular
        numberOfLines={1}
        maxFontSizeMultiplier={1.4}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 9,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
  dot: {width: 6, height: 6, borderRadius: radii.pill},
});
