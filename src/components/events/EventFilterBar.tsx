import type {TFunction} from 'i18next';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventScope} from '../../domain/event';
import {hasSelection, type EventSelection} from '../../domain/eventSelection';
import type {Formatter} from '../../i18n/formatter';
import {useFormatter} from '../../i18n/useFormatter';
import {useUnacknowledgedAlarmCount} from '../../queries/dashboard';
import {Chip, ChipRow, FilterChip} from '../common';
import {FixedContent} from '../layout';
import {SiteChip} from '../sites';
import {SourceFilterSheet} from './SourceFilterSheet';
import {TimeFilterSheet} from './TimeFilterSheet';
import {TypeFilterSheet} from './TypeFilterSheet';

type FilterName = 'type' | 'source' | 'time';

type Props = {
  selection: EventSelection;
  onChange: (selection: EventSelection) => void;
  /** In the history of one source or card, the installation's alarm count and sources do not apply. */
  scope: EventScope | undefined;
  hasSiteFilter: boolean;
};

export function EventFilterBar({
  selection,
  onChange,
  scope,
  hasSiteFilter,
}: Props) {
  const {t} = useTranslation();
  const formatter = useFormatter();
  const alarmCount = useUnacknowledgedAlarmCount();
  const [openFilter, setOpenFilter] = useState<FilterName>();

  function renderFilterChip(name: FilterName, valueText: string | undefined) {
    return (
      <FilterChip
        label={t(`events.filters.${name}`)}
        valueText={valueText}
        onPress={() => setOpenFilter(name)}
      />
    );
  }

  function getSheetProps(name: FilterName) {
    return {
      isVisible: openFilter === name,
      onClose: () => setOpenFilter(undefined),
    };
  }

  return (
    <>
      <FixedContent>
        <ChipRow isLastChipSelected={selection.timeRange !== undefined}>
          <Chip
            label={t('common.all')}
            isSelected={!hasSelection(selection)}
            onPress={() => onChange({})}
          />
          <Chip
            label={
              alarmCount > 0 && !scope
                ? t('events.filters.alarmsWithCount', {alarmCount})
                : t('events.filters.alarms')
            }
            isSelected={selection.isUnacknowledged}
            onPress={() =>
              onChange({
                ...selection,
                isUnacknowledged: !selection.isUnacknowledged,
              })
            }
          />
          {hasSiteFilter && <SiteChip />}
          {renderFilterChip('type', describeTypes(t, selection))}
          {!scope && renderFilterChip('source', describeSource(t, selection))}
          {renderFilterChip('time', describeTimeRange(t, formatter, selection))}
        </ChipRow>
      </FixedContent>
      <TypeFilterSheet
        {...getSheetProps('type')}
        types={selection.types}
        onChange={types => onChange({...selection, types})}
      />
      <SourceFilterSheet
        {...getSheetProps('source')}
        source={selection.source}
        onChange={source => onChange({...selection, source})}
      />
      <TimeFilterSheet
        {...getSheetProps('time')}
        timeRange={selection.timeRange}
        onChange={timeRange => onChange({...selection, timeRange})}
      />
    </>
  );
}

function describeTypes(t: TFunction, {types}: EventSelection) {
  if (types === 'alarms') {
    return t('events.filters.allAlarms');
  }
  if (!types?.[0]) {
    return undefined;
  }
  return types.length === 1
    ? t(`events.types.${types[0]}`)
    : t('events.filters.typeCount', {typeCount: types.length});
}

function describeSource(t: TFunction, {source}: EventSelection) {
  return (
    source && (source.name ?? t(`events.filters.allOfType.${source.type}`))
  );
}

function describeTimeRange(
  t: TFunction,
  {formatDate, getLocalDate}: Formatter,
  {timeRange}: EventSelection,
) {
  if (typeof timeRange !== 'object') {
    return timeRange && t(`dateRange.presets.${timeRange}`);
  }

  function describeBound(date: string | null, time: string | null) {
    if (date === null || time === null) {
      return date && formatDate(date);
    }
    return date === getLocalDate() ? time : `${formatDate(date)}, ${time}`;
  }

  const from = describeBound(timeRange.fromDate, timeRange.fromTime);
  const to = describeBound(timeRange.toDate, timeRange.toTime);
  if (from && to) {
    return from === to ? from : `${from} – ${to}`;
  }
  return from
    ? t('events.filters.since', {from})
    : t('events.filters.until', {to});
}
