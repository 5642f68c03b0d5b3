import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import type {RollCall} from '../../api/rollCalls';
import {useFormatter} from '../../i18n/useFormatter';
import {colors, MOTION_DURATION_MS, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, Panel} from '../common';
import {describeMissing, describeTime} from './presentation';

export function RollCallSummary({rollCall}: {rollCall: RollCall}) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const {personCount, safeCount, endedAt} = rollCall;
  const safeText = t('rollCall.safeOfTotal', {safeCount, personCount});
  const safeRatio = personCount === 0 ? 0 : safeCount / personCount;
  const fillStyle = useAnimatedStyle(() => ({
    transform: [
      {scaleX: withTiming(safeRatio, {duration: MOTION_DURATION_MS})},
    ],
  }));

  return (
    <Panel style={styles.panel}>
      <View accessible style={styles.counts}>
        <AppText variant="title" isTabular>
          {describeMissing(t, rollCall)}
        </AppText>
        <AppText
          variant="secondary"
          color={colors.foregroundSecondary}
          isTabular
        >
          {safeText}
        </AppText>
      </View>
      <View aria-hidden style={styles.track}>
        <Animated.View style={[styles.fill, fillStyle]} />
      </View>
      <AppText variant="secondary" color={colors.foregroundSecondary}>
        {joinDetails(
          rollCall.siteName,
          t('rollCall.badgedSince', {
            time: describeTime(formatter, rollCall.since),
          }),
        )}
      </AppText>
      {endedAt !== null && (
        <AppText variant="label">
          {t('rollCall.endedBy', {
            name: rollCall.endedBy,
            time: describeTime(formatter, endedAt),
          })}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {gap: spacing.sm},
  counts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceActive,
  },
  fill: {
    flex: 1,
    transformOrigin: 'left',
    backgroundColor: colors.statusSecure,
  },
});
