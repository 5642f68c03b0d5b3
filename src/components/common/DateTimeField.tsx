import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {useIsNarrowWindow} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useServices} from '../../services/services';
import {colors, spacing} from '../../theme';
import {Icon} from '../icons';
import {AppText} from './AppText';
import {Field, inputStyles, type FieldProps} from './Field';
import {IconButton} from './IconButton';
import {Touchable} from './Touchable';

type Props = FieldProps & {
  mode: 'date' | 'time';
  /** YYYY-MM-DD in date mode, HH:mm in time mode. */
  value: string | null;
  onChange: (value: string) => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
  /** Replaces the default format of a date. */
  formatValue?: (date: string) => string;
  placeholder?: string;
  isReadOnly?: boolean;
};

export function DateTimeField({
  mode,
  value,
  onChange,
  onClear,
  formatValue,
  placeholder = '',
  isReadOnly,
  ...fieldProps
}: Props) {
  const {t} = useTranslation();
  const {DatePicker} = useServices();
  const {dateLocale, formatDate, getLocalDate} = useFormatter();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {label, error} = fieldProps;
  const isDate = mode === 'date';
  const text =
    value !== null && isDate
      ? (formatValue ?? formatDate)(value)
      : (value ?? placeholder);
  const isClearable = onClear !== undefined && value !== null && !isReadOnly;
  const hasIcon = !useIsNarrowWindow() && !isClearable && !isReadOnly;
  const valueColor = isReadOnly
    ? colors.foregroundSecondary
    : colors.foreground;

  return (
    <Field {...fieldProps}>
      <View
        style={[inputStyles.box, error !== undefined && inputStyles.invalid]}
      >
        <Touchable
          aria-label={`${label}, ${text}`}
          onPress={
            isReadOnly
              ? undefined
              : () => {
                  Keyboard.dismiss();
                  setIsPickerOpen(true);
                }
          }
          style={[styles.button, isClearable && styles.clearableButton]}
        >
          <AppText
            color={value === null ? colors.foregroundTertiary : valueColor}
            style={styles.text}
          >
            {text}
          </AppText>
          {hasIcon && (
            <Icon
              name={isDate ? 'calendar' : 'clock'}
              size={18}
              color={colors.foregroundTertiary}
            />
          )}
        </Touchable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="close"
            label={t('common.clearField', {label})}
            onPress={onClear}
          />
        )}
      </View>
      {isPickerOpen && (
        <DatePicker
          mode={mode}
          title={label}
          locale={dateLocale.code}
          // Noon exists on every day, which midnight does not where daylight saving starts then.
          value={parseISO(
            isDate
              ? `${value ?? getLocalDate()}T12:00`
              : `2000-01-01T${value ?? '12:00'}`,
          )}
          onCancel={() => setIsPickerOpen(false)}
          onConfirm={pickedValue => {
            setIsPickerOpen(false);
            onChange(format(pickedValue, isDate ? 'yyyy-MM-dd' : 'HH:mm'));
          }}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 14,
  },
  clearableButton: {paddingRight: 0},
  text: {flex: 1},
});
