import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Animated, {FadeIn} from 'react-native-reanimated';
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
}>;

/** The large state at the top of a detail screen. A warning or critical tone tints the whole panel. */
export function StatusPanel({badge, tone, title, details, children}: Props) {
  const isUrgent = tone === 'critical' || tone === 'warning';
  return (
    <Panel tone={isUrgent ? tone : undefined} style={styles.panel}>
      {typeof badge === 'string' ? (
        <IconDisc icon={badge} tone={tone} />
      ) : (
        badge
      )}
      <View accessible style={styles.text}>
        <AppText variant="title" maxFontSizeMultiplier={1.4} isCentered>
          {title}
        </AppText>
        <AppText
          variant="secondary"
          color={colors.foregroundSecondary}
          isCentered
        >
          {details}
        </AppText>
      </View>
      {children}
    </Panel>
  );
}

function IconDisc({icon, tone}: {icon: IconName; tone: Tone}) {
  return (
    <View style={[styles.ring, {backgroundColor: getToneTint(tone, 0.05)}]}>
      <Animated.View
        key={`${icon} ${tone}`}
        entering={FadeIn.duration(MOTION_DURATION_MS)}
        style={[styles.disc, {backgroundColor: getToneTint(tone)}]}
      >
        <Icon name={icon} size={40} color={toneColors[tone]} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {alignItems: 'center', gap: 10, padding: 18},
  ring: {padding: spacing.sm, borderRadius: radii.pill},
  disc: {padding: spacing.xl, borderRadius: radii.pill},
  text: {alignSelf: 'stretch', gap: spacing.xs},
});
