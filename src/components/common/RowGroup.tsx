import {Children, isValidElement, type PropsWithChildren} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {colors, radii, spacing} from '../../theme';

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

/** A bordered surface for content that is not rows. */
export function Panel({
  style,
  children,
}: PropsWithChildren<{style?: StyleProp<ViewStyle>}>) {
  return (
    <View
      style={[
        styles.frame,
        styles.firstFrame,
        styles.lastFrame,
        styles.panel,
        style,
      ]}
    >
      {children}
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
  panel: {gap: spacing.md, padding: 14},
});
