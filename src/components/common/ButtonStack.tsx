import {Children, isValidElement, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsShortWindow} from '../../hooks/useLayout';
import {spacing} from '../../theme';

/** Full-width buttons, the primary one first. On a rotated phone they share one row, with the primary one at its end. */
export function ButtonStack({children}: PropsWithChildren) {
  const isRow = useIsShortWindow();
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    buttons.length > 0 && (
      <View style={[styles.stack, isRow && styles.row]}>
        {buttons.map(button => (
          <View key={button.key} style={isRow && styles.cell}>
            {button}
          </View>
        ))}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  stack: {gap: spacing.md},
  row: {flexDirection: 'row-reverse'},
  cell: {flex: 1},
});
