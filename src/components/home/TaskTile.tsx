import {StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {colors, radii, spacing, toneColors} from '../../theme';
import {joinDetails} from '../../utils/text';
import {AppText, IconBadge, SkeletonBlock, Touchable} from '../common';
import type {IconName} from '../icons';
import type {TaskSummary} from './taskSummaries';

type Props = {
  title: string;
  icon: IconName;
  summary: TaskSummary | undefined;
  isLoading: boolean;
  onPress: () => void;
};

/** Shows the most urgent flag in place of the summary's text. Screen readers get the text and every flag. */
export function TaskTile({title, icon, summary, isLoading, onPress}: Props) {
  const isNarrow = useIsNarrowWindow();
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
      style={[styles.tile, isNarrow && styles.narrowTile]}
      pressedStyle={styles.pressed}
    >
      {!isNarrow && (
        <IconBadge icon={icon} tone={mostUrgentFlag?.tone} size={34} />
      )}
      <View style={styles.text}>
        <AppText variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.summary}>
          {summary ? (
            <AppText
              variant="caption"
              color={
                mostUrgentFlag
                  ? toneColors[mostUrgentFlag.tone]
                  : colors.foregroundSecondary
              }
            >
              {mostUrgentFlag?.text ?? summary.text}
            </AppText>
          ) : (
            isLoading && <SkeletonBlock width="60%" height={10} />
          )}
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: 10,
    paddingRight: 6,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceLow,
  },
  narrowTile: {paddingLeft: spacing.md},
  pressed: {backgroundColor: colors.surfaceActive},
  text: {flex: 1},
  title: {fontSize: 14},
  summary: {minHeight: 16, justifyContent: 'center'},
});
