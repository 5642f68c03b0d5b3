import type {PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, getToneTint, radii, spacing, type Tone} from '../../theme';
import {AppText} from './AppText';

type Props = PropsWithChildren<{
  /** Tints the surface and the border. */
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}>;

/** A bordered surface for content that is not rows. */
export function Panel({tone, style, children}: Props) {
  const tint = tone && {
    backgroundColor: getToneTint(tone, 0.09),
    borderColor: getToneTint(tone, 0.3),
  };
  return <View style={[styles.panel, tint, style]}>{children}</View>;
}

/** Replaces the rows of a section that has none. */
export function EmptyPanel({message}: {message: string}) {
  return (
    <Panel>
      <AppText variant="secondary" color={colors.foregroundSecondary}>
        {message}
      </AppText>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    padding: 14,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceLow,
  },
});
