import type {SiteEvent, SourceType} from '../../api/events';
import {getPresetRange, type DateRange} from '../../domain/dateRange';
import type {EventScope, EventSortKey} from '../../domain/event';
import {EMPTY_RANGE, type EventSelection} from '../../domain/eventSelection';
import {convertToSiteClock} from '../../domain/siteTime';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** How far a list continues after its anchor. The busier the list, the shorter, so that the anchor is within its capacity. */
const FOLLOW_UP_DURATIONS_MS = {
  site: 10 * MINUTE_MS,
  source: 30 * MINUTE_MS,
  card: 12 * HOUR_MS,
};

/** The site's time zone, and the current time in epoch milliseconds. */
type SiteTimeContext = {timeZone: string; now: number};

/** Returns the epoch milliseconds at which the list of `scope` around `anchor` ends. */
export function getFollowUpEnd(
  anchor: EventSortKey,
  {sourceId, cardId}: EventScope,
): number {
  const sourceOrSite = sourceId ? 'source' : 'site';
  return (
    Date.parse(anchor.time) +
    FOLLOW_UP_DURATIONS_MS[cardId ? 'card' : sourceOrSite]
  );
}

/** Selects the events up to shortly after `anchor`. Until then, the list needs no end. */
export function createAnchoredSelection(
  anchor: EventSortKey,
  scope: EventScope,
  {timeZone, now}: SiteTimeContext,
): EventSelection {
  const end = getFollowUpEnd(anchor, scope);
  if (end > now) {
    return {};
  }
  const {date, time} = convertToSiteClock(end, timeZone);
  return {timeRange: {...EMPTY_RANGE, toDate: date, toTime: time.slice(0, 5)}};
}

/** Returns `anchor` with up to `neighborCount` of `events` on each side, or alone when `events` lacks it. */
export function selectSurroundingEvents(
  events: SiteEvent[],
  anchor: SiteEvent,
  neighborCount: number,
): SiteEvent[] {
  const index = events.findIndex(event => event.id === anchor.id);
  return index === -1
    ? [anchor]
    : events.slice(
        Math.max(index - neighborCount, 0),
        index + neighborCount + 1,
      );
}

/** The day of `anchor`, with the adjacent day when midnight is less than an hour away. */
export function getSurroundingDays(
  anchor: EventSortKey,
  {timeZone, now}: SiteTimeContext,
): DateRange {
  const time = Date.parse(anchor.time);
  const end = Math.max(time, Math.min(time + HOUR_MS, now));
  return {
    from: convertToSiteClock(time - HOUR_MS, timeZone).date,
    to: convertToSiteClock(end, timeZone).date,
  };
}

/** The whole days of a time filter. Without a start they begin on `anchorDate`, or are a single day. */
export function getSelectedDays(
  {timeRange}: EventSelection,
  today: string,
  anchorDate?: string,
): DateRange | undefined {
  if (typeof timeRange !== 'object') {
    return timeRange && getPresetRange(timeRange, today);
  }
  const to = timeRange.toDate ?? today;
  const defaultFrom = anchorDate && anchorDate < to ? anchorDate : to;
  return {from: timeRange.fromDate ?? defaultFrom, to};
}

/** A report can be limited to these sources only. */
export function isAccessPointType(sourceType: SourceType | undefined): boolean {
  return sourceType === 'door' || sourceType === 'floor';
}
