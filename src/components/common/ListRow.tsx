import {isValidElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText, useTextColumnStyle} from '../../hooks/useLayout';
import {colors, spacing} from '../../theme';
import {Icon} from '../icons';
import {AppText} from './AppText';
import {CheckIndicator} from './CheckIndicator';
import {IconBadge} from './IconBadge';
import {SwitchIndicator} from './Switch';
import {Touchable} from './Touchable';

/** A longer title takes more than two lines beside `trailing` on a phone. */
const MAX_SHORT_TITLE_LENGTH = 36;

type Props = {
  title: string;
  subtitle?: string;
  subtitleColor?: string;
  /** A warning on a line of its own, which a long `subtitle` cannot truncate. */
  note?: string;
  /** Further lines below `subtitle`, which are never truncated. */
  details?: ReactNode;
  /** An IconBadge or a photo. Beside large text, an IconBadge gives way, and so does anything after a checkbox. */
  leading?: ReactNode;
  /** Content inside the pressable area, such as a StatusPill. */
  trailing?: ReactNode;
  /** A control of its own beside the pressable area, so that screen readers reach both. */
  action?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  hasChevron?: boolean;
  /** Makes the row a checkbox, radio button or switch. */
  toggle?: {role: 'checkbox' | 'radio' | 'switch'; isChecked: boolean};
  /** Marks the row whose detail is open beside the list. */
  isHighlighted?: boolean;
  isDisabled?: boolean;
};

export function ListRow({
  title,
  subtitle,
  subtitleColor = colors.foregroundSecondary,
  note,
  details,
  leading,
  trailing,
  action,
  onPress,
  onLongPress,
  hasChevron,
  toggle,
  isHighlighted,
  isDisabled,
}: Props) {
  const textColumnStyle = useTextColumnStyle({
    isTextLong: title.length > MAX_SHORT_TITLE_LENGTH,
  });
  const isLargeText = useIsLargeText();
  const maxSubtitleLineCount = isLargeText ? 6 : 4;
  const isLeadingHidden =
    isLargeText &&
    (toggle?.role === 'checkbox' ||
      (isValidElement(leading) && leading.type === IconBadge));
  const content = (
    <>
      {toggle?.role === 'checkbox' && (
        <CheckIndicator isChecked={toggle.isChecked} />
      )}
      {!isLeadingHidden && leading}
      <View style={styles.body}>
        <View style={textColumnStyle}>
          <AppText variant="bodyStrong">{title}</AppText>
          {subtitle !== undefined && (
            <AppText
              variant="secondary"
              color={subtitleColor}
              numberOfLines={maxSubtitleLineCount}
            >
              {subtitle}
            </AppText>
          )}
          {details}
          {note !== undefined && (
            <AppText variant="label" color={colors.statusWarning}>
              {note}
            </AppText>
          )}
        </View>
        {trailing}
      </View>
      {toggle?.role === 'switch' && <SwitchIndicator isOn={toggle.isChecked} />}
      {toggle?.role === 'radio' && (
        <CheckIndicator isChecked={toggle.isChecked} isRound />
      )}
      {hasChevron && (
        <Icon name="chevronRight" size={18} color={colors.foregroundTertiary} />
      )}
    </>
  );

  return (
    <View style={[styles.row, isHighlighted && styles.highlighted]}>
      {onPress ? (
        <Touchable
          role={toggle?.role ?? 'button'}
          aria-checked={toggle?.isChecked}
          isDisabled={isDisabled}
          onPress={() => onPress()}
          onLongPress={onLongPress}
          style={styles.content}
          pressedStyle={styles.pressed}
        >
          {content}
        </Touchable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {action ? <View style={styles.action}>{action}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  highlighted: {backgroundColor: colors.primaryContainer},
  content: {
    flex: 1,
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  pressed: {backgroundColor: colors.surfaceActive},
  // `trailing` wraps below the text when it would leave the text less than its basis.
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: 6,
  },
  action: {maxWidth: '50%', paddingRight: 14},
});
