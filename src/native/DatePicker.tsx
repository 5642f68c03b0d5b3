import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {uses24HourClock} from 'react-native-localize';
import {ConfirmationSheet} from '../components/common';
import {WindowOverlay} from '../components/layout/WindowOverlay';
import type {DatePickerProps} from '../services/device';
import {colors} from '../theme';

/** Opens the system dialog, which uses the device's language and has no title. */
export function AndroidDatePicker({
  mode,
  value,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  // The library's component reopens the dialog, and resets the selection, when a callback's identity changes.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: uses24HourClock(),
      onValueChange: (_event, selectedValue) => onConfirm(selectedValue),
      onDismiss: onCancel,
      onError: onCancel,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/**
 * The iOS picker is an inline view, so a sheet supplies the title and the buttons. It is not a native
 * modal: a sheet that unmounts under another modal dismisses only that one, and then blocks all touches.
 */
export function IosDatePicker({
  mode,
  value,
  locale,
  title,
  onConfirm,
  onCancel,
}: DatePickerProps) {
  const {t} = useTranslation();
  const [selectedValue, setSelectedValue] = useState(value);
  const [outcome, setOutcome] = useState<'confirmed' | 'canceled' | null>(null);

  return (
    <WindowOverlay label={title} onBack={onCancel}>
      <ConfirmationSheet
        isInline
        isVisible={outcome === null}
        title={title}
        confirmLabel={t('common.done')}
        onConfirm={() => setOutcome('confirmed')}
        onClose={() => setOutcome('canceled')}
        // Both callbacks unmount the picker, which would skip the closing animation.
        onHidden={() =>
          outcome === 'confirmed' ? onConfirm(selectedValue) : onCancel()
        }
      >
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          value={selectedValue}
          locale={locale}
          themeVariant="dark"
          accentColor={colors.primary}
          onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
          style={styles.picker}
        />
      </ConfirmationSheet>
    </WindowOverlay>
  );
}

const styles = StyleSheet.create({
  picker: {alignSelf: 'center'},
});
