import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, spacing} from '../../theme';
import {AppText} from './AppText';

type Props = PropsWithChildren<{label: string; value?: string}>;

/** A label with its value, or with `children`, as one row of a RowGroup. */
export function FactRow({label, value, children}: Props) {
  return (
    <View accessible style={styles.row}>
      <AppText color={colors.foregroundSecondary} style={styles.label}>
        {label}
      </AppText>
      <View style={styles.content}>
        {value !== undefined && <AppText style={styles.value}>{value}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  label: {maxWidth: '45%'},
  content: {flex: 1, alignItems: 'flex-end', gap: spacing.xs},
  value: {maxWidth: '100%', textAlign: 'right'},
});
