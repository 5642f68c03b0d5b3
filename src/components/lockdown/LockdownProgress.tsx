import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {countSecuredTargets, type LockdownTarget} from '../../domain/lockdowns';
import {useIsShortWindow} from '../../hooks/useLayout';
import {colors, radii, spacing} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText} from '../common';

export function LockdownProgress({targets}: {targets: LockdownTarget[]}) {
  const {t} = useTranslation();
  const isRow = useIsShortWindow();
  const [doorText, floorText] = (['door', 'floor'] as const).map(type => {
    const typeTargets = targets.filter(target => target.type === type);
    return (
      typeTargets.length > 0 &&
      t(`lockdown.progress.${type}`, {
        securedCount: countSecuredTargets(typeTargets),
        count: typeTargets.length,
      })
    );
  });
  const securedPercent = (100 * countSecuredTargets(targets)) / targets.length;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={joinDetails(doorText, floorText)}
      style={[styles.progress, isRow && styles.row]}
    >
      <View style={[styles.track, isRow && styles.rowTrack]}>
        <View style={[styles.fill, {width: `${securedPercent}%`}]} />
      </View>
      <View style={styles.counts}>
        {[doorText, floorText].map(
          text =>
            text && (
              <AppText
                key={text}
                variant="secondary"
                color={colors.foregroundSecondary}
                isCentered
                isTabular
              >
                {text}
              </AppText>
            ),
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  progress: {alignSelf: 'stretch', gap: 10, paddingTop: spacing.xs},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    paddingTop: 0,
  },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.outline,
  },
  rowTrack: {flexGrow: 1, minWidth: 96},
  fill: {height: '100%', backgroundColor: colors.statusSecure},
  counts: {
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
});
