import {StyleSheet, Text, type TextProps} from 'react-native';
import {
  colors,
  MAX_FONT_SCALE,
  maxFontScaleByVariant,
  typography,
} from '../../theme';

type Props = TextProps & {
  variant?: keyof typeof typography;
  color?: string;
  isCentered?: boolean;
  /** Gives all digits one width, for times and numbers that change or align. */
  isTabular?: boolean;
};

export function AppText({
  variant = 'body',
  color = colors.foreground,
  isCentered,
  isTabular,
  style,
  ...textProps
}: Props) {
  return (
    <Text
      maxFontSizeMultiplier={maxFontScaleByVariant[variant] ?? MAX_FONT_SCALE}
      style={[
        typography[variant],
        {color},
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  centered: {textAlign: 'center'},
  tabular: {fontVariant: ['tabular-nums']},
});
