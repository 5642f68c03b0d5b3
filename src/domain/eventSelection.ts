import type {EventType, SourceType} from '../api/events';
import type {EventFilter} from './event';
import {addDaysToDate, convertFromSiteClock} from './siteTime';

const MINUTE_MS = 60_000;

/** The first and last day of each preset, relative to today. */
const DAY_OFFSETS_BY_PRESET = {
  today: [0, 0],
  yesterday: [-1, -1],
  last7Days: [-6, 0],
  last30Days: [-29, 0],
} as const;

export type DayPreset = keyof typeof DAY_OFFSETS_BY_PRESET;

/** The bounds are on the site's clock: YYYY-MM-DD and HH:mm. A date without a time means the whole day. */
export type CustomRange = {
  fromDate: string | null;
  fromTime: string | null;
  toDate: string | null;
  toTime: string | null;
};

/** What the operator has chosen in the filter bar. */
export type EventSelection = {
  isUnacknowledged?: boolean;
  types?: EventType[];
  /** One source, or without `id` all sources of the type. */
  source?: {type: SourceType; id?: string; name?: string};
  timeRange?: DayPreset | CustomRange;
};

export function hasSelection(selection: EventSelection): boolean {
  return Object.values(selection).some(Boolean);
}

export function isRangeReversed(range: CustomRange): boolean {
  return (
    range.fromDate !== null &&
    range.toDate !== null &&
    `${range.fromDate} ${range.fromTime ?? '00:00'}` >
      `${range.toDate} ${range.toTime ?? '23:59'}`
  );
}

/** `today` is the site's date. */
export function convertSelectionToFilter(
  {isUnacknowledged, types, source, timeRange}: EventSelection,
  today: string,
  timeZone: string,
): EventFilter {
  const range =
    typeof timeRange === 'string' ? resolvePreset(timeRange, today) : timeRange;

  function getInstant(date: string, time: string, offsetMs = 0): string {
    const instant = convertFromSiteClock({date, time}, timeZone);
    return new Date(instant.getTime() + offsetMs).toISOString();
  }

  return {
    isUnacknowledged: isUnacknowledged ? 'true' : undefined,
    type: types,
    sourceType: source?.id ? undefined : source?.type,
    sourceId: source?.id,
    from: range?.fromDate
      ? getInstant(range.fromDate, range.fromTime ?? '00:00')
      : undefined,
    // The range includes the whole of its last minute.
    to: range?.toDate
      ? getInstant(range.toDate, range.toTime ?? '23:59', MINUTE_MS - 1)
      : undefined,
  };
}

function resolvePreset(preset: DayPreset, today: string): CustomRange {
  const [fromOffset, toOffset] = DAY_OFFSETS_BY_PRESET[preset];
  return {
    fromDate: addDaysToDate(today, fromOffset),
    fromTime: null,
    toDate: addDaysToDate(today, toOffset),
    toTime: null,
  };
}
