import {Children, type PropsWithChildren} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {spacing} from '../../theme';

const MIN_FIELD_WIDTH = 150;

/** Fields side by side. Those that would be narrower than MIN_FIELD_WIDTH wrap onto lines of their own. */
export function FieldColumns({children}: PropsWithChildren) {
  const flexBasis = MIN_FIELD_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.columns}>
      {Children.map(
        children,
        child =>
          child && <View style={[styles.column, {flexBasis}]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 10,
    rowGap: spacing.md,
  },
  column: {flexGrow: 1},
});
