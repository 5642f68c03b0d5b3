import type {SecurityEvent, SourceType} from '../../api/events';
import {getPresetRange, type DateRange} from '../../domain/dateRange';
import type {EventScope, EventSortKey} from '../../domain/event';
import {EMPTY_RANGE, type EventSelection} from '../../domain/eventSelection';
import {convertToLocalDateTime} from '../../domain/localTime';
import type {LaterEvents} from '../../queries/laterEvents';
import {HOUR_MS, MINUTE_MS} from '../../utils/durations';

/** The events on each side of the anchor in an event's timeline. */
export const NEIGHBOR_COUNT = 3;

/** How far a list continues after its anchor, unless it fills up earlier. */
const FOLLOW_UP_DURATIONS_MS = {
  site: 10 * MINUTE_MS,
  source: 30 * MINUTE_MS,
  card: 12 * HOUR_MS,
};

/** The installation's time zone, and the current time in epoch milliseconds. */
type LocalTimeContext = {timeZone: string; now: number};

/** Returns the epoch milliseconds at which the history of `scope` around `anchor` ends. */
function getFollowUpEnd(
  anchor: EventSortKey,
  {sourceId, cardId}: EventScope,
  laterEvents: SecurityEvent[],
): number {
  const sourceOrSite = sourceId ? 'source' : 'site';
  const end =
    Date.parse(anchor.time) +
    FOLLOW_UP_DURATIONS_MS[cardId ? 'card' : sourceOrSite];
  // A source's history continues the timeline, so it must have the timeline's rows.
  const lastNeighbor = sourceId && laterEvents.slice(0, NEIGHBOR_COUNT).at(-1);
  return lastNeighbor ? Math.max(end, Date.parse(lastNeighbor.time)) : end;
}

/** Selects the events up to shortly after `anchor`, and few enough that the list reaches `anchor`. */
export function createAnchoredSelection(
  anchor: EventSortKey,
  scope: EventScope,
  {events, hasMore}: LaterEvents,
  {timeZone, now}: LocalTimeContext,
): EventSelection {
  const end = getFollowUpEnd(anchor, scope, events);
  const lastTime = Date.parse((events.at(-1) ?? anchor).time);
  // The filter includes the whole minute of `end`.
  const isFull = hasMore && lastTime < end + MINUTE_MS;
  if (!isFull && end > now) {
    return {};
  }
  const {date, time} = convertToLocalDateTime(
    isFull ? lastTime : end,
    timeZone,
  );
  return {
    timeRange: {
      ...EMPTY_RANGE,
      toDate: date,
      toTime: isFull ? time : time.slice(0, 5),
    },
  };
}

/** Returns `anchor` with up to `neighborCount` of `events` on each side, or alone when `events` lacks it. */
export function selectSurroundingEvents(
  events: SecurityEvent[],
  anchor: SecurityEvent,
  neighborCount: number,
): SecurityEvent[] {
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
  {timeZone, now}: LocalTimeContext,
): DateRange {
  const time = Date.parse(anchor.time);
  const end = Math.max(time, Math.min(time + HOUR_MS, now));
  return {
    from: convertToLocalDateTime(time - HOUR_MS, timeZone).date,
    to: convertToLocalDateTime(end, timeZone).date,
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
