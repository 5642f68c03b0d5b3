import {listAlarmGroups} from '../api/alarms';
import {listEventChanges, listEvents, type SecurityEvent} from '../api/events';
import type {SocketMessage} from '../api/types';
import {compareNewestFirst, type ReceivedEvent} from '../domain/event';
import {
  appendOlderEvents,
  applyChanges,
  applyLiveChanges,
  type EventList,
  type EventListDefinition,
} from '../domain/eventList';
import type {SessionScope} from '../session/sessionScope';
import {requestWithLiveChanges} from './liveChanges';

const PAGE_SIZE = 100;
const CHANGES_PAGE_SIZE = 200;

type Scope = Pick<SessionScope, 'api' | 'connection'>;

export function extractEvents(messages: SocketMessage[]): ReceivedEvent[] {
  const receivedAt = Date.now();
  return messages
    .filter(message => message.kind === 'event')
    .map(message => ({...message, receivedAt}));
}

/**
 * Catches a cached list up from its cursor. Without one, or where that is not possible, loads the first page.
 * `onMissedEvents` gets the changes since the cursor or, when they are too many, the unacknowledged alarms among them.
 */
export async function synchronizeList(
  scope: Scope,
  definition: EventListDefinition,
  getCachedList: () => EventList | undefined,
  signal: AbortSignal,
  onMissedEvents?: (events: SecurityEvent[]) => void,
): Promise<EventList> {
  const {result, liveChanges} = await requestWithLiveChanges(
    scope.connection,
    extractEvents,
    async () => {
      const initialList = getCachedList();
      const catchUp =
        initialList && (await fetchMissedChanges(scope, initialList, signal));
      if (!catchUp) {
        const firstPage = await fetchFirstPage(scope, definition, signal);
        if (initialList && onMissedEvents) {
          onMissedEvents(await fetchMissedAlarms(scope, initialList, signal));
        }
        return firstPage;
      }
      onMissedEvents?.(catchUp.changes);
      // An older page may have been appended during the requests.
      const list = applyChanges(
        getCachedList() ?? initialList,
        catchUp.changes,
      );
      return {...list, changeSequence: catchUp.changeSequence};
    },
  );
  return applyLiveChanges({...result, isCaughtUp: true}, liveChanges);
}

/** Fetches the page after the last event of `list`, and returns the cache update that appends it. */
export async function fetchOlderPageUpdate(
  scope: Scope,
  list: EventList,
): Promise<(cachedList: EventList) => EventList> {
  const oldestEvent = list.events.at(-1);
  const {result, liveChanges} = await requestWithLiveChanges(
    scope.connection,
    extractEvents,
    () => fetchEventsBefore(scope, list, oldestEvent),
  );
  // After a reload or an eviction, the page no longer adjoins the cached list.
  return cachedList =>
    cachedList.events.at(-1)?.id === oldestEvent?.id
      ? applyChanges(
          appendOlderEvents(cachedList, result.events, result.hasMore),
          liveChanges,
        )
      : cachedList;
}

/** Returns undefined after more changes than the list's capacity, and after a database restore. */
async function fetchMissedChanges(
  {api}: Scope,
  list: EventList,
  signal: AbortSignal,
) {
  const changes: SecurityEvent[] = [];
  let changeSequence = list.changeSequence;
  while (changes.length < list.capacity) {
    const limit = Math.min(CHANGES_PAGE_SIZE, list.capacity - changes.length);
    const page = await listEventChanges(
      api,
      {afterSequence: changeSequence, limit},
      signal,
    );
    if (page.changeSequence < changeSequence) {
      return undefined;
    }
    changes.push(...page.items);
    changeSequence = page.changeSequence;
    if (page.nextCursor === null) {
      return {changes, changeSequence};
    }
  }
  return undefined;
}

async function fetchMissedAlarms(
  {api}: Scope,
  {changeSequence}: EventList,
  signal: AbortSignal,
): Promise<SecurityEvent[]> {
  const page = await listEvents(
    api,
    {isUnacknowledged: 'true', limit: CHANGES_PAGE_SIZE},
    signal,
  );
  // A flood can fill the page, so the worst groups add their alarms.
  const groups = page.nextCursor ? (await listAlarmGroups(api, {})).items : [];
  const pageIds = new Set(page.items.map(alarm => alarm.id));
  const olderAlarms = groups
    .map(group => group.latestAlarm)
    .filter(alarm => !pageIds.has(alarm.id));
  // After a database restore, the sequences cannot be compared.
  const isRestored = page.changeSequence < changeSequence;
  return [...page.items, ...olderAlarms]
    .filter(alarm => isRestored || alarm.changeSequence > changeSequence)
    .reverse();
}

async function fetchFirstPage(
  {api}: Scope,
  definition: EventListDefinition,
  signal: AbortSignal,
): Promise<Omit<EventList, 'isCaughtUp'>> {
  const limit = Math.min(PAGE_SIZE, definition.capacity);
  const page = await listEvents(api, {...definition.filter, limit}, signal);
  return {
    ...definition,
    events: page.items,
    hasMore: page.nextCursor !== null,
    changeSequence: page.changeSequence,
  };
}

/**
 * Eviction invalidates a stored page cursor, so the request starts at the time of `oldestEvent`.
 * That bound is inclusive: the loop skips the pages of already loaded events of the same time.
 */
async function fetchEventsBefore(
  {api}: Scope,
  {filter, capacity}: EventListDefinition,
  oldestEvent: SecurityEvent | undefined,
): Promise<{events: SecurityEvent[]; hasMore: boolean}> {
  let cursor: string | undefined;
  let events: SecurityEvent[];
  do {
    const page = await listEvents(api, {
      ...filter,
      to: oldestEvent?.time ?? filter.to,
      limit: Math.min(PAGE_SIZE, capacity),
      cursor,
    });
    events = page.items.filter(
      event => !oldestEvent || compareNewestFirst(event, oldestEvent) > 0,
    );
    cursor = page.nextCursor ?? undefined;
  } while (events.length === 0 && cursor !== undefined);
  return {events, hasMore: cursor !== undefined};
}
