import {useEffect, useRef, type PropsWithChildren} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useLayout';
import {colors, getToneTint, radii, spacing} from '../../theme';
import {Icon, type IconName} from '../icons';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

const COLOR_BY_TONE = {
  neutral: colors.foregroundSecondary,
  primary: colors.onPrimaryContainer,
  warning: colors.statusWarning,
};

type Props = {
  label: string;
  /** Without it the chip is a label. */
  onPress?: () => void;
  isSelected?: boolean;
  isInvalid?: boolean;
  isDisabled?: boolean;
  /** For a chip that shows a choice: `primary` when it is made, `warning` while it is needed. */
  tone?: keyof typeof COLOR_BY_TONE;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  accessibilityLabel?: string;
};

export function Chip({
  label,
  onPress,
  isSelected,
  isInvalid,
  isDisabled,
  tone = 'neutral',
  leadingIcon,
  trailingIcon,
  accessibilityLabel,
}: Props) {
  const isLargeText = useIsLargeText();
  const validColor = COLOR_BY_TONE[isSelected ? 'primary' : tone];
  const color = isInvalid ? colors.statusCritical : validColor;
  const style = [
    styles.chip,
    isSelected && styles.selected,
    tone === 'warning' && styles.warning,
    isInvalid && styles.invalid,
  ];
  const content = (
    <>
      {leadingIcon && <Icon name={leadingIcon} size={14} color={color} />}
      <AppText
        variant="label"
        color={color}
        numberOfLines={isLargeText ? 2 : 1}
        style={styles.label}
      >
        {label}
      </AppText>
      {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
    </>
  );
  if (!onPress) {
    return <View style={style}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      accessibilityState={{selected: isSelected}}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      hitSlop={{top: 5, bottom: 5}}
      style={style}
    >
      {content}
    </Touchable>
  );
}

/** Opens the sheet of one filter. Shows the filter's `valueText`, or its `label` while it is not set. */
export function FilterChip({
  label,
  valueText,
  onPress,
}: Required<Pick<Props, 'label' | 'onPress'>> & {
  valueText: string | undefined;
}) {
  return (
    <Chip
      label={valueText ?? label}
      accessibilityLabel={valueText && `${label}, ${valueText}`}
      trailingIcon="chevronDown"
      isSelected={valueText !== undefined}
      onPress={onPress}
    />
  );
}

/** One line of chips that scrolls under the screen's margins. */
export function ChipRow({
  isLastChipSelected,
  children,
}: PropsWithChildren<{
  /** Scrolls the last chip into view. */
  isLastChipSelected?: boolean;
}>) {
  const scrollRef = useRef<ScrollView>(null);
  function revealSelectedChip() {
    if (isLastChipSelected) {
      scrollRef.current?.scrollToEnd({animated: false});
    }
  }
  useEffect(revealSelectedChip, [isLastChipSelected]);

  return (
    <ScrollView
      ref={scrollRef}
      onLayout={revealSelectedChip}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

/** Chips that wrap onto several lines. */
export function ChipGroup({children}: PropsWithChildren) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    minWidth: 44,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  selected: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  },
  warning: {borderColor: colors.statusWarning},
  invalid: {
    backgroundColor: getToneTint('critical'),
    borderColor: colors.statusCritical,
  },
  label: {flexShrink: 1},
  // The vertical padding keeps each chip's hitSlop inside the scroll view.
  row: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -spacing.lg,
    marginVertical: -5,
  },
  rowContent: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 5,
  },
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
