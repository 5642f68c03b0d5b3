import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing, toneColors, type Tone} from '../../theme';

export const ROW_PADDING = 14;

/** The buttons start under the text, and move under the badge before they wrap. */
export function RowActions({children}: PropsWithChildren) {
  return (
    <View style={styles.actions}>
      <View style={styles.actionIndent} />
      <View style={styles.buttons}>{children}</View>
    </View>
  );
}

/** Marks the leading edge of its parent. */
export function PriorityBar({tone}: {tone: Tone}) {
  return (
    <View style={[styles.priorityBar, {backgroundColor: toneColors[tone]}]} />
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: 'row',
    paddingLeft: ROW_PADDING,
    paddingRight: spacing.sm,
    paddingBottom: spacing.md,
  },
  actionIndent: {flexShrink: 1, width: sizes.rowIcon + spacing.md},
  buttons: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
  },
  priorityBar: {
    position: 'absolute',
    top: spacing.md,
    bottom: spacing.md,
    left: 0,
    width: 3,
    borderTopRightRadius: 2,
    borderBottomRightRadius: 2,
  },
});
