import type {QueryClient} from '@tanstack/react-query';
import type {SecurityEvent} from '../api/events';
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

export function findListedEvent(
  queryClient: QueryClient,
  eventId: string,
): SecurityEvent | undefined {
  return queryClient
    .getQueriesData<EventList>({queryKey: EVENT_LISTS_QUERY_KEY})
    .flatMap(([, list]) => list?.events ?? [])
    .find(event => event.id === eventId);
}
