import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  DATE_RANGE_PRESETS,
  findMatchingPreset,
  getPresetRange,
  type DateRange,
} from '../../domain/dateRange';
import {useIsTablet, useTextColumnStyle} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {spacing} from '../../theme';
import {Chip, ChipGroup, ChipRow} from './Chip';
import {DateTimeField} from './DateTimeField';
import {FieldNote} from './Field';
import {useInvalidFieldRef} from './fieldErrors';

type Props = {
  value: DateRange;
  onChange: (range: DateRange) => void;
  error?: string;
  hint?: string;
};

/** A first and a last day, with presets that fill both. */
export function DateRangeField({value, onChange, error, hint}: Props) {
  const {t} = useTranslation();
  const today = useFormatter().getLocalDate();
  const selectedPreset = findMatchingPreset(value, today);
  const dateStyle = useTextColumnStyle();
  const PresetChips = useIsTablet() ? ChipGroup : ChipRow;
  const viewRef = useInvalidFieldRef(error);

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      <View style={styles.dates}>
        {(['from', 'to'] as const).map(bound => (
          <DateTimeField
            key={bound}
            mode="date"
            label={t(`dateRange.${bound}`)}
            value={value[bound]}
            onChange={date => onChange({...value, [bound]: date})}
            style={dateStyle}
          />
        ))}
      </View>
      <FieldNote error={error} hint={hint} />
      <PresetChips>
        {DATE_RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`dateRange.presets.${preset}`)}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(getPresetRange(preset, today))}
          />
        ))}
      </PresetChips>
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  dates: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
