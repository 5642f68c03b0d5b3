import {useEffect, type PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, type DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors, radii, sizes, spacing} from '../../theme';
import {RowGroup} from './RowGroup';

const PULSE_DURATION_MS = 900;

/** Pulses the SkeletonBlocks inside it, and tells screen readers that the screen is loading. */
export function Skeleton({children}: PropsWithChildren) {
  const {t} = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.55, {duration: PULSE_DURATION_MS}), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.skeleton, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}) {
  return <View style={[styles.block, {width, height}]} />;
}

export function SkeletonRows({rowCount = 7}: {rowCount?: number}) {
  return (
    <Skeleton>
      <RowGroup>
        {Array.from({length: rowCount}, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock width={sizes.rowIcon} height={sizes.rowIcon} />
            <View style={styles.rowText}>
              <SkeletonBlock
                width={index % 2 === 0 ? '55%' : '42%'}
                height={12}
              />
              <SkeletonBlock width="30%" height={10} />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: {gap: spacing.md},
  block: {borderRadius: radii.input, backgroundColor: colors.surfaceActive},
  row: {
    height: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
  },
  rowText: {flex: 1, gap: spacing.sm},
});
