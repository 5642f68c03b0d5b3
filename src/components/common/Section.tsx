import type {PropsWithChildren, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import {AppText} from './AppText';

type Props = {title: string; action?: ReactNode};

export function SectionLabel({title, action}: Props) {
  return (
    <View style={styles.label}>
      <AppText
        role="heading"
        variant="sectionLabel"
        color={colors.foregroundTertiary}
        style={styles.title}
      >
        {title}
      </AppText>
      {action}
    </View>
  );
}

export function Section({children, ...labelProps}: PropsWithChildren<Props>) {
  return (
    <View>
      <SectionLabel {...labelProps} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: {
    // The height with a TextButton, so that sections side by side align.
    minHeight: 32,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: spacing.md,
    rowGap: spacing.xs,
    paddingHorizontal: 2,
    paddingTop: 6,
    paddingBottom: spacing.sm,
  },
  title: {flexGrow: 1, flexShrink: 1},
});
