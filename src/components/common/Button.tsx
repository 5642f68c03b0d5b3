import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {useIsLargeText} from '../../hooks/useLayout';
import {colors, radii, sizes, spacing} from '../../theme';
import {Icon, type IconName} from '../icons';
import {AppText} from './AppText';
import {Spinner} from './Spinner';
import {Touchable} from './Touchable';

const COLORS_BY_VARIANT = {
  primary: {
    fill: colors.primaryFill,
    border: colors.primaryFill,
    content: colors.onFill,
  },
  secondary: {
    fill: colors.surfaceHigh,
    border: colors.outline,
    content: colors.foreground,
  },
  destructive: {
    fill: colors.criticalFill,
    border: colors.criticalFill,
    content: colors.onFill,
  },
  destructiveSecondary: {
    fill: colors.surfaceHigh,
    border: colors.outline,
    content: colors.statusCritical,
  },
} as const;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof COLORS_BY_VARIANT;
  icon?: IconName;
  isCompact?: boolean;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Replaces `label` for screen readers, where several buttons share one. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isCompact,
  isDisabled,
  isBusy,
  accessibilityLabel,
  style,
}: Props) {
  const {fill, border, content} = COLORS_BY_VARIANT[variant];
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      onPress={isBusy ? undefined : () => onPress()}
      hitSlop={isCompact ? spacing.xs : undefined}
      style={[
        styles.button,
        isCompact && styles.compact,
        {backgroundColor: fill, borderColor: border},
        style,
      ]}
    >
      {isBusy ? (
        <Spinner color={content} />
      ) : (
        icon && !isLargeText && <Icon name={icon} size={18} color={content} />
      )}
      <AppText
        variant={isCompact ? 'labelStrong' : 'bodyStrong'}
        color={content}
        isCentered
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.button,
    borderWidth: 1,
  },
  compact: {minHeight: sizes.touchTarget - 6, borderRadius: radii.input},
  label: {flexShrink: 1},
});
