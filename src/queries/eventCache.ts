import type {QueryClient} from '@tanstack/react-query';
import type {SecurityEvent} from '../api/events';
import type {Schemas} from '../api/types';
import {selectLatestRevision} from '../domain/event';
import {applyChanges, type EventList} from '../domain/eventList';

export const EVENT_LISTS_QUERY_KEY = ['eventLists'];
export const EVENT_DETAILS_QUERY_KEY = ['eventDetails'];

export function updateEventLists(
  queryClient: QueryClient,
  updateList: (list: EventList) => EventList,
): void {
  queryClient.setQueriesData<EventList>(
    {queryKey: EVENT_LISTS_QUERY_KEY},
    list => list && updateList(list),
  );
}

/** Writes `changes` to every cached list and event. */
export function storeEventChanges(
  queryClient: QueryClient,
  changes: SecurityEvent[],
  applyToList = applyChanges,
): void {
  updateEventLists(queryClient, list => applyToList(list, changes));
  queryClient.setQueriesData<SecurityEvent>(
    {queryKey: EVENT_DETAILS_QUERY_KEY},
    event => event && selectLatestRevision(event, changes),
  );
}

/** Acknowledges the cached events that `message` lists. */
export function storeBulkAcknowledgement(
  queryClient: QueryClient,
  message: Schemas['BulkAcknowledgementMessage'],
): void {
  const {changeSequence, ackAt, ackBy, ackComment} = message;
  const eventIds = new Set(message.eventIds);
  const openedEvents = queryClient
    .getQueriesData<SecurityEvent>({queryKey: EVENT_DETAILS_QUERY_KEY})
    .flatMap(([, event]) => event ?? []);
  storeEventChanges(
    queryClient,
    [...getListedEvents(queryClient), ...openedEvents]
      .filter(event => eventIds.has(event.id))
      .map(event => ({
        ...event,
        changeSequence,
        acknowledged: true,
        ackAt,
        ackBy,
        ackComment,
      })),
  );
}

export function findListedEvent(
  queryClient: QueryClient,
  eventId: string,
): SecurityEvent | undefined {
  return getListedEvents(queryClient).find(event => event.id === eventId);
}

function getListedEvents(queryClient: QueryClient): SecurityEvent[] {
  return queryClient
    .getQueriesData<EventList>({queryKey: EVENT_LISTS_QUERY_KEY})
    .flatMap(([, list]) => list?.events ?? []);
}
