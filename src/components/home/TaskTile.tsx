import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useLayout';
import {colors, getToneTint, radii, spacing, toneColors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, IconBadge, SkeletonBlock, Touchable} from '../common';
import type {IconName} from '../icons';
import type {TaskSummary} from './taskSummaries';

type Props = {
  title: string;
  icon: IconName;
  summary: TaskSummary | undefined;
  isLoading: boolean;
  /** Puts the icon beside the text, for a tile that is much wider than high. */
  isHorizontal: boolean;
  onPress: () => void;
};

export function TaskTile({
  title,
  icon,
  summary,
  isLoading,
  isHorizontal,
  onPress,
}: Props) {
  const isLargeText = useIsLargeText();
  const flags = summary?.flags ?? [];
  const [mostUrgentFlag] = flags;
  return (
    <Touchable
      aria-label={joinDetails(
        title,
        summary?.text,
        ...flags.map(flag => flag.text),
      )}
      onPress={() => onPress()}
      style={[
        styles.tile,
        isHorizontal && styles.horizontalTile,
        mostUrgentFlag?.tone === 'critical' && styles.criticalTile,
      ]}
      pressedStyle={styles.pressed}
    >
      <IconBadge icon={icon} tone={mostUrgentFlag?.tone} size={36} />
      <View style={isHorizontal && styles.horizontalText}>
        <AppText variant="bodyStrong">{title}</AppText>
        <View style={styles.summary}>
          {summary ? (
            <AppText variant="secondary" color={colors.foregroundSecondary}>
              {summary.text}
            </AppText>
          ) : (
            isLoading && <SkeletonBlock width="60%" height={10} />
          )}
        </View>
        <View style={!isLargeText && styles.flags}>
          {flags.map(({text, tone}) => (
            <AppText
              key={text}
              variant="label"
              color={toneColors[tone]}
              style={styles.flag}
            >
              {text}
            </AppText>
          ))}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    rowGap: spacing.sm,
    columnGap: spacing.md,
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceLow,
  },
  horizontalTile: {flexDirection: 'row'},
  criticalTile: {
    borderColor: getToneTint('critical', 0.3),
    backgroundColor: getToneTint('critical', 0.09),
  },
  pressed: {backgroundColor: colors.surfaceActive},
  horizontalText: {flex: 1},
  summary: {minHeight: 18, justifyContent: 'center'},
  flags: {flexDirection: 'row', flexWrap: 'wrap', columnGap: 10},
  flag: {flexShrink: 1},
});
