import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useLayout';
import {colors, spacing} from '../../theme';
import {AppText} from './AppText';

type Props = PropsWithChildren<{label: string; value?: string}>;

/** A label with its value, or with `children`, as one row of a RowGroup. Large text puts the value below the label. */
export function DetailRow({label, value, children}: Props) {
  const layout = useIsLargeText() ? stackedStyles : inlineStyles;
  return (
    <View accessible style={[styles.row, layout.row]}>
      <AppText color={colors.foregroundSecondary} style={layout.label}>
        {label}
      </AppText>
      <View style={[styles.content, layout.content]}>
        {value !== undefined && <AppText style={layout.value}>{value}</AppText>}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {paddingHorizontal: 14, paddingVertical: spacing.md},
  content: {gap: spacing.xs},
});

const inlineStyles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'baseline', gap: spacing.md},
  label: {maxWidth: '45%'},
  content: {flex: 1, alignItems: 'flex-end'},
  value: {maxWidth: '100%', textAlign: 'right'},
});

const stackedStyles = StyleSheet.create({
  row: {gap: spacing.xs},
  label: {maxWidth: '100%'},
  content: {alignItems: 'flex-start'},
  value: {maxWidth: '100%'},
});
