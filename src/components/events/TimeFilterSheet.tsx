import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {DATE_RANGE_PRESETS} from '../../domain/dateRange';
import {
  EMPTY_RANGE,
  isRangeReversed,
  type CustomRange,
  type EventSelection,
} from '../../domain/eventSelection';
import {useIsLargeText} from '../../hooks/useLayout';
import {useFormatter} from '../../i18n/useFormatter';
import {useSessionScope} from '../../session/sessionScope';
import {spacing} from '../../theme';
import {HOUR_MS} from '../../utils/durations';
import {
  BottomSheet,
  Button,
  Chip,
  ChipGroup,
  DateTimeField,
  Section,
} from '../common';

type TimeRange = EventSelection['timeRange'];

type Props = {
  isVisible: boolean;
  timeRange: TimeRange;
  onChange: (timeRange: TimeRange) => void;
  onClose: () => void;
};

export function TimeFilterSheet({timeRange, onChange, ...sheetProps}: Props) {
  const {t} = useTranslation();
  const {getLocalDate, formatTime} = useFormatter();
  const {getServerTime} = useSessionScope();
  const isLargeText = useIsLargeText();
  const [editedRange, setEditedRange] = useState<CustomRange>();
  const range =
    editedRange ?? (typeof timeRange === 'object' ? timeRange : EMPTY_RANGE);
  const isReversed = isRangeReversed(range);

  function applyTimeRange(nextTimeRange: TimeRange) {
    onChange(nextTimeRange);
    sheetProps.onClose();
  }

  /** The start is fixed, and the chip shows it, so that rows do not leave the list while it is read. */
  function applyLastHour() {
    const start = getServerTime() - HOUR_MS;
    applyTimeRange({
      ...EMPTY_RANGE,
      fromDate: getLocalDate(start),
      fromTime: formatTime(start),
    });
  }

  function renderBoundFields(bound: 'from' | 'to', error?: string) {
    const dateKey = `${bound}Date` as const;
    const timeKey = `${bound}Time` as const;
    const editBound = (date: string | null, time: string | null) =>
      setEditedRange({...range, [dateKey]: date, [timeKey]: time});
    return (
      <View style={[styles.bound, !isLargeText && styles.row]}>
        <DateTimeField
          mode="date"
          label={t(`events.filters.${dateKey}`)}
          placeholder={t('events.filters.anyDate')}
          value={range[dateKey]}
          error={error}
          onChange={date => editBound(date, range[timeKey])}
          onClear={() => editBound(null, null)}
          style={!isLargeText && styles.dateField}
        />
        <DateTimeField
          mode="time"
          label={t(`events.filters.${timeKey}`)}
          placeholder={bound === 'from' ? '00:00' : '23:59'}
          value={range[timeKey]}
          onChange={time => editBound(range[dateKey] ?? getLocalDate(), time)}
          style={!isLargeText && styles.timeField}
        />
      </View>
    );
  }

  return (
    <BottomSheet
      {...sheetProps}
      onHidden={() => setEditedRange(undefined)}
      title={t('events.filters.timeTitle')}
      footer={
        <Button
          label={t('events.filters.applyRange')}
          isDisabled={isReversed || !(range.fromDate || range.toDate)}
          onPress={() => applyTimeRange(range)}
        />
      }
    >
      <ChipGroup>
        <Chip
          label={t('events.filters.anyTime')}
          isSelected={!editedRange && timeRange === undefined}
          onPress={() => applyTimeRange(undefined)}
        />
        <Chip label={t('events.filters.lastHour')} onPress={applyLastHour} />
        {DATE_RANGE_PRESETS.map(preset => (
          <Chip
            key={preset}
            label={t(`dateRange.presets.${preset}`)}
            isSelected={!editedRange && timeRange === preset}
            onPress={() => applyTimeRange(preset)}
          />
        ))}
      </ChipGroup>
      <Section title={t('events.filters.customRange')}>
        <View style={styles.bounds}>
          {renderBoundFields('from')}
          {renderBoundFields(
            'to',
            isReversed ? t('events.filters.reversedRange') : undefined,
          )}
        </View>
      </Section>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  bounds: {gap: spacing.md},
  bound: {gap: spacing.sm},
  row: {flexDirection: 'row'},
  dateField: {flex: 3},
  timeField: {flex: 2},
});
