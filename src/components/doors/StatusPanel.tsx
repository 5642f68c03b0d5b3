import type {PropsWithChildren} from 'react';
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
import {AppText, Panel} from '../common';
import {Icon, type IconName} from '../icons';

type Props = PropsWithChildren<{
  icon: IconName;
  tone: Tone;
  title: string;
  details: string;
}>;

/** The large state at the top of a door or a lockdown. A warning or critical tone tints the whole panel. */
export function StatusPanel({icon, tone, title, details, children}: Props) {
  const isUrgent = tone === 'critical' || tone === 'warning';
  return (
    <Panel
      style={[
        styles.panel,
        isUrgent && {
          backgroundColor: getToneTint(tone, 0.09),
          borderColor: getToneTint(tone, 0.3),
        },
      ]}
    >
      <View style={[styles.ring, {backgroundColor: getToneTint(tone, 0.05)}]}>
        <Animated.View
          key={`${icon} ${tone}`}
          entering={FadeIn.duration(MOTION_DURATION_MS)}
          style={[styles.disc, {backgroundColor: getToneTint(tone)}]}
        >
          <Icon name={icon} size={40} color={toneColors[tone]} />
        </Animated.View>
      </View>
      <View accessible style={styles.text}>
        <AppText variant="title" isCentered>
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

const styles = StyleSheet.create({
  panel: {alignItems: 'center', gap: 10, padding: 18},
  ring: {padding: spacing.sm, borderRadius: radii.pill},
  disc: {padding: spacing.xl, borderRadius: radii.pill},
  text: {alignSelf: 'stretch', gap: spacing.xs},
});
