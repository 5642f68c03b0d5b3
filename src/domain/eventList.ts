import {
  compareNewestFirst,
  matchesEventFilter,
  type EventFilter,
  type ReceivedEvent,
} from './event';

/** The size of a live list, and so of the offline cache. */
export const MAX_LIVE_EVENT_COUNT = 500;

export type EventListDefinition = {
  filter: EventFilter;
  /** Arrivals evict the oldest events beyond this count. */
  capacity: number;
  /** A frozen list updates its events and takes older pages, but no arrival adds, removes or evicts an event. */
  isFrozen: boolean;
};

export type EventList = EventListDefinition & {
  /** Newest first. Unless frozen, no matching event is missing between the first and the last. */
  events: ReceivedEvent[];
  /** True when older matching events may exist on the server. */
  hasMore: boolean;
  /** The list reflects every change up to this sequence. */
  changeSequence: number;
  /** False from each connection until the changes missed before it have been applied. */
  isCaughtUp: boolean;
};

/** Upserts `changes` by id. Returns `list` itself when none applies, and keeps the identity of unchanged events. */
export function applyChanges(
  list: EventList,
  changes: ReceivedEvent[],
): EventList {
  const eventsById = new Map(list.events.map(event => [event.id, event]));
  let hasChanged = false;
  for (const change of changes) {
    const cachedEvent = eventsById.get(change.id);
    const isApplicable = cachedEvent
      ? change.changeSequence > cachedEvent.changeSequence
      : canInsertEvent(list, change);
    if (isApplicable) {
      eventsById.set(change.id, change);
      hasChanged = true;
    }
  }
  if (!hasChanged) {
    return list;
  }
  const events = [...eventsById.values()].sort(compareNewestFirst);
  return list.isFrozen
    ? {...list, events}
    : deriveList({...list, events}, list);
}

/** Advances `changeSequence` only while `isCaughtUp`; earlier, the catch-up would skip the changes missed before `changes`. */
export function applyLiveChanges(
  list: EventList,
  changes: ReceivedEvent[],
): EventList {
  const changedList = applyChanges(list, changes);
  return list.isCaughtUp
    ? {
        ...changedList,
        changeSequence: changes.reduce(
          (highest, change) => Math.max(highest, change.changeSequence),
          list.changeSequence,
        ),
      }
    : changedList;
}

/** Returns the part of `source` that `definition` selects. The filter of `source` must not be narrower. */
export function deriveList(
  source: EventList,
  {filter, capacity, isFrozen}: EventListDefinition,
): EventList {
  const events = source.events.filter(event =>
    matchesEventFilter(event, filter),
  );
  return {
    ...source,
    filter,
    capacity,
    isFrozen,
    events: events.slice(0, capacity),
    hasMore: source.hasMore || events.length > capacity,
  };
}

export function appendOlderEvents(
  list: EventList,
  olderEvents: ReceivedEvent[],
  hasMore: boolean,
): EventList {
  const extendedList = {
    ...list,
    events: [...list.events, ...olderEvents],
    hasMore,
  };
  return list.isFrozen ? extendedList : deriveList(extendedList, list);
}

/** Counts the events of `liveList` that `frozenList` lacks and that none of its older pages would add. */
export function countArrivals(
  liveList: EventList,
  frozenList: EventList,
): number {
  const frozenIds = new Set(frozenList.events.map(event => event.id));
  return liveList.events.filter(
    event => !frozenIds.has(event.id) && isInLoadedRange(frozenList, event),
  ).length;
}

function canInsertEvent(list: EventList, event: ReceivedEvent): boolean {
  return (
    !list.isFrozen &&
    matchesEventFilter(event, list.filter) &&
    isInLoadedRange(list, event)
  );
}

/** An event older than the loaded range arrives with its page. Inserted now, it would hide the events before it. */
function isInLoadedRange(list: EventList, event: ReceivedEvent): boolean {
  const oldestEvent = list.events.at(-1);
  return (
    !list.hasMore ||
    (oldestEvent !== undefined && compareNewestFirst(event, oldestEvent) < 0)
  );
}
