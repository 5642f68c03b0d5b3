import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {useIsNarrowWindow, useIsTablet} from '../../hooks/useLayout';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, getToneTint, MOTION_DURATION_MS, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Touchable} from '../common';
import type {ActivityHour} from './activityModel';

const MAX_BAR_HEIGHT = 64;
const MAX_TABLET_BAR_HEIGHT = 80;
/** Keeps a single swipe visible beside a busy hour. */
const MIN_SEGMENT_HEIGHT = 3;
/** Room for the alarm dot, the gaps and MIN_SEGMENT_HEIGHT above the tallest bar. */
const MARKER_HEIGHT = 14;
/** Keeps a handful of swipes from filling the chart. */
const MIN_SCALE_COUNT = 10;
const LABEL_INTERVAL_HOURS = 6;
const NARROW_LABEL_INTERVAL_HOURS = 8;

type Props = {hours: ActivityHour[]; onPressHour: (hour: ActivityHour) => void};

/** One bar per hour: entries, denials above them, and a dot for alarms. Each bar's label is its text equivalent. */
export function ActivityChart({hours, onPressHour}: Props) {
  const {t} = useTranslation();
  const {formatTime} = useFormatter();
  const nowMs = useServerTime();
  const maxBarHeight = useIsTablet() ? MAX_TABLET_BAR_HEIGHT : MAX_BAR_HEIGHT;
  const labelIntervalHours = useIsNarrowWindow()
    ? NARROW_LABEL_INTERVAL_HOURS
    : LABEL_INTERVAL_HOURS;
  const scaleCount = Math.max(
    MIN_SCALE_COUNT,
    ...hours.map(hour => hour.entryCount + hour.denialCount),
  );
  const getHeight = (count: number) =>
    Math.max(MIN_SEGMENT_HEIGHT, (count / scaleCount) * maxBarHeight);
  const endMs = hours.at(-1)?.endMs ?? nowMs;
  // An offline copy can end before now.
  const isCurrent = nowMs < endMs;

  function getEntryColor({entryCount}: ActivityHour, index: number) {
    if (entryCount === 0) {
      return colors.divider;
    }
    return isCurrent && index === hours.length - 1
      ? colors.primary
      : getToneTint('primary', 0.66);
  }

  return (
    <View style={styles.chart}>
      <View style={[styles.bars, {height: maxBarHeight + MARKER_HEIGHT}]}>
        {hours.map((hour, index) => (
          <Touchable
            key={hour.startMs}
            aria-label={joinDetails(
              t('home.activity.hour', {
                from: formatTime(hour.startMs),
                to: formatTime(hour.endMs),
              }),
              t('home.activity.entryCount', {count: hour.entryCount}),
              hour.denialCount > 0 &&
                t('home.activity.denialCount', {count: hour.denialCount}),
              hour.alarmCount > 0 &&
                t('home.activity.alarmCount', {count: hour.alarmCount}),
            )}
            onPress={() => onPressHour(hour)}
            style={styles.bar}
            pressedStyle={styles.pressedBar}
          >
            {hour.alarmCount > 0 && <View style={styles.alarmDot} />}
            {hour.denialCount > 0 && (
              <Segment
                height={getHeight(hour.denialCount)}
                color={colors.statusWarning}
              />
            )}
            <Segment
              height={getHeight(hour.entryCount)}
              color={getEntryColor(hour, index)}
            />
          </Touchable>
        ))}
      </View>
      <View aria-hidden style={styles.axis}>
        {hours
          .filter((_, index) => index % labelIntervalHours === 0)
          .map(({startMs}) => (
            <View key={startMs} style={styles.tick}>
              <AxisLabel text={formatTime(startMs)} />
            </View>
          ))}
        <View style={styles.lastTick}>
          <AxisLabel
            text={isCurrent ? t('home.activity.now') : formatTime(endMs)}
          />
        </View>
      </View>
    </View>
  );
}

function AxisLabel({text}: {text: string}) {
  return (
    <AppText
      variant="tabLabel"
      color={colors.foregroundTertiary}
      maxFontSizeMultiplier={1.1}
    >
      {text}
    </AppText>
  );
}

/** `withTiming` skips the animation when the system asks for reduced motion. */
function Segment({height, color}: {height: number; color: string}) {
  const animatedHeight = useSharedValue(MIN_SEGMENT_HEIGHT);
  useEffect(() => {
    animatedHeight.value = withTiming(height, {duration: MOTION_DURATION_MS});
  }, [animatedHeight, height]);
  const animatedStyle = useAnimatedStyle(() => ({
    height: animatedHeight.value,
  }));
  return (
    <Animated.View
      style={[styles.segment, {backgroundColor: color}, animatedStyle]}
    />
  );
}

const styles = StyleSheet.create({
  chart: {gap: 6},
  bars: {flexDirection: 'row', marginHorizontal: -1.5},
  bar: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: 2,
    paddingHorizontal: 1.5,
    borderRadius: spacing.xs,
  },
  pressedBar: {backgroundColor: colors.surfaceActive},
  segment: {borderRadius: 3},
  alarmDot: {
    width: 6,
    height: 6,
    alignSelf: 'center',
    borderRadius: 3,
    backgroundColor: colors.statusCritical,
  },
  axis: {flexDirection: 'row'},
  tick: {flex: 1},
  lastTick: {position: 'absolute', right: 0},
});
