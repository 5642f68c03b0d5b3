import type {EventType, SourceType} from '../api/events';
import type {AlarmGroupFilter} from './alarmGroups';
import {
  getPresetRange,
  getRangeEnd,
  getRangeStart,
  type DateRangePreset,
} from './dateRange';
import type {EventFilter} from './event';

/** The bounds are on the installation's clock: YYYY-MM-DD and HH:mm or HH:mm:ss. A date without a time means the whole day. */
export type CustomRange = {
  fromDate: string | null;
  fromTime: string | null;
  toDate: string | null;
  toTime: string | null;
};

/** What the operator has chosen in the filter bar. */
export type EventSelection = {
  isUnacknowledged?: boolean;
  /** `alarms` stands for every type of high or critical priority. */
  types?: EventType[] | 'alarms';
  /** One source, or without `id` all sources of the type. */
  source?: {type: SourceType; id?: string; name?: string};
  timeRange?: DateRangePreset | CustomRange;
  /** Part of a cardholder's name, as typed. */
  search?: string;
};

export const EMPTY_RANGE: CustomRange = {
  fromDate: null,
  fromTime: null,
  toDate: null,
  toTime: null,
};

export function hasSelection(selection: EventSelection): boolean {
  return Object.values(selection).some(Boolean);
}

/** Returns undefined unless the selection shows alarm groups. A time range would split a group, so it lists single alarms. */
export function getAlarmGroupFilter({
  isUnacknowledged,
  types,
  source,
  timeRange,
}: EventSelection): AlarmGroupFilter | undefined {
  return isUnacknowledged && !timeRange
    ? {
        type: types === 'alarms' ? undefined : types,
        sourceType: source?.id ? undefined : source?.type,
        sourceId: source?.id,
      }
    : undefined;
}

export function includeAcknowledgedAlarms(
  selection: EventSelection,
): EventSelection {
  return {
    ...selection,
    isUnacknowledged: false,
    types: selection.types ?? 'alarms',
  };
}

export function isRangeReversed(range: CustomRange): boolean {
  return (
    range.fromDate !== null &&
    range.toDate !== null &&
    `${range.fromDate} ${range.fromTime ?? '00:00'}` >
      `${range.toDate} ${range.toTime ?? '23:59:59'}`
  );
}

/** `today` is the local date. */
export function convertSelectionToFilter(
  {isUnacknowledged, types, source, timeRange}: EventSelection,
  today: string,
  timeZone: string,
): EventFilter {
  const range =
    typeof timeRange === 'string' ? resolvePreset(timeRange, today) : timeRange;

  return {
    isUnacknowledged: isUnacknowledged ? 'true' : undefined,
    isAlarm: types === 'alarms' ? 'true' : undefined,
    type: types === 'alarms' ? undefined : types,
    sourceType: source?.id ? undefined : source?.type,
    sourceId: source?.id,
    from: range?.fromDate
      ? getRangeStart(range.fromDate, range.fromTime, timeZone)
      : undefined,
    to: range?.toDate
      ? getRangeEnd(range.toDate, range.toTime, timeZone)
      : undefined,
  };
}

function resolvePreset(preset: DateRangePreset, today: string): CustomRange {
  const {from, to} = getPresetRange(preset, today);
  return {...EMPTY_RANGE, fromDate: from, toDate: to};
}
