import {Children, isValidElement, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {colors, radii} from '../../theme';

/** One row's part of the border around a group. A virtualized list draws a group cell by cell. */
export function RowFrame({
  isFirst,
  isLast,
  children,
}: PropsWithChildren<{isFirst: boolean; isLast: boolean}>) {
  return (
    <View
      style={[
        styles.frame,
        isFirst && styles.firstFrame,
        isLast && styles.lastFrame,
      ]}
    >
      {children}
    </View>
  );
}

/** A short, bordered group of rows. Use GroupedList for a list that can grow. */
export function RowGroup({children}: PropsWithChildren) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View>
      {rows.map((row, index) => (
        <RowFrame
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
        >
          {row}
        </RowFrame>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: colors.divider,
    backgroundColor: colors.surfaceLow,
  },
  firstFrame: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastFrame: {
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
