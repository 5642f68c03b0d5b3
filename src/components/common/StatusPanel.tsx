import type {PropsWithChildren, ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
import {useIsNarrowWindow, useIsShortWindow} from '../../hooks/useLayout';
import {
  colors,
  getToneTint,
  MOTION_DURATION_MS,
  radii,
  spacing,
  toneColors,
  type Tone,
} from '../../theme';
import {Icon, type IconName} from '../icons';
import {AppText} from './AppText';
import {Panel} from './Panel';

type Props = PropsWithChildren<{
  /** An icon on a disc of `tone`, or an element such as a photo. */
  badge: IconName | ReactElement;
  tone: Tone;
  title: string;
  details: string;
  /** An emphasized line below `details`. */
  note?: string;
  /** Fills the panel's width below the state, which then takes a compact row where its text fits. */
  media?: ReactNode;
}>;

/** The large state at the top of a detail screen. A warning or critical tone tints the whole panel. */
export function StatusPanel({
  badge,
  tone,
  title,
  details,
  note,
  media,
  children,
}: Props) {
  const isUrgent = tone === 'critical' || tone === 'warning';
  const isNarrow = useIsNarrowWindow();
  const isRow = useIsShortWindow() || (Boolean(media) && !isNarrow);
  return (
    <Panel tone={isUrgent ? tone : undefined} style={styles.panel}>
      <View style={[styles.state, isRow && styles.row]}>
        {typeof badge === 'string' ? (
          <IconDisc icon={badge} tone={tone} isSmall={isRow || isNarrow} />
        ) : (
          badge
        )}
        <View style={isRow ? styles.rowBody : styles.body}>
          <View accessible style={styles.text}>
            <AppText variant="title" isCentered={!isRow}>
              {title}
            </AppText>
            <AppText
              variant="secondary"
              color={colors.foregroundSecondary}
              isCentered={!isRow}
            >
              {details}
            </AppText>
          </View>
          {note !== undefined && (
            <AppText variant="labelStrong" isCentered={!isRow}>
              {note}
            </AppText>
          )}
          {children}
        </View>
      </View>
      {media}
    </Panel>
  );
}

function IconDisc({
  icon,
  tone,
  isSmall,
}: {
  icon: IconName;
  tone: Tone;
  isSmall: boolean;
}) {
  return (
    <View style={[styles.ring, {backgroundColor: getToneTint(tone, 0.05)}]}>
      <Animated.View
        key={`${icon} ${tone}`}
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[
          styles.disc,
          isSmall && styles.smallDisc,
          {backgroundColor: getToneTint(tone)},
        ]}
      >
        <Icon name={icon} size={isSmall ? 28 : 40} color={toneColors[tone]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {gap: 0, padding: 0},
  state: {alignItems: 'center', gap: 10, padding: 18},
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  body: {alignSelf: 'stretch', alignItems: 'center', gap: 10},
  rowBody: {flex: 1, alignItems: 'flex-start', gap: spacing.sm},
  ring: {padding: spacing.sm, borderRadius: radii.pill},
  disc: {padding: spacing.xl, borderRadius: radii.pill},
  smallDisc: {padding: 14},
  text: {alignSelf: 'stretch', gap: spacing.xs},
});
