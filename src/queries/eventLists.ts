import {
  hashKey,
  notifyManager,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {useCallback, useEffect, useSyncExternalStore} from 'react';
import {
  compareNewestFirst,
  type EventFilter,
  type EventSortKey,
} from '../domain/event';
import {
  deriveList,
  MAX_LIVE_EVENT_COUNT,
  type EventList,
  type EventListDefinition,
} from '../domain/eventList';
import {fetchOlderPageUpdate, synchronizeList} from './eventSync';
import {useIsOnline} from '../session/connectionHooks';
import {useIsPermitted, useSessionScope} from '../session/sessionScope';
import {EVENT_LISTS_QUERY_KEY} from './eventCache';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';

/** Fills the tallest screen, so that a list which has more events can be scrolled to load them. */
const DEFAULT_MIN_EVENT_COUNT = 25;

/** The unfiltered list is the offline cache, and every other list starts as a part of it. */
const UNFILTERED_LIST_QUERY_KEY = createLiveListKey({}, MAX_LIVE_EVENT_COUNT);

export type EventListQuery = ReturnType<typeof useEventListQuery>;

/** A copy of a live list at one moment. `id` is unique in the session. */
export type EventListSnapshot = {id: string; list: EventList};

type LiveListOptions = {
  capacity?: number;
  /** Older pages load until the list has this many events, or is full. */
  minEventCount?: number;
  /** Makes `minEventCount` count only the events that are older than this one. */
  anchor?: EventSortKey;
  /** Changes still reach the cache, but cause no render and so no photo request. */
  isOffScreen?: boolean;
};

/** The newest events that match `filter`. */
export function useLiveEventList(
  filter: EventFilter,
  {
    capacity = MAX_LIVE_EVENT_COUNT,
    minEventCount = DEFAULT_MIN_EVENT_COUNT,
    anchor,
    isOffScreen = false,
  }: LiveListOptions = {},
) {
  const queryClient = useQueryClient();
  const definition = {filter, capacity, isFrozen: false};
  const listQuery = useEventListQuery({
    queryKey: createLiveListKey(filter, capacity),
    definition,
    isEnabled: true,
    isOffScreen,
    getInitialList() {
      const unfilteredList = queryClient.getQueryData<EventList>(
        UNFILTERED_LIST_QUERY_KEY,
      );
      return unfilteredList && deriveList(unfilteredList, definition);
    },
  });

  const {list, requestOlderPage} = listQuery;
  const oldestEventId = list?.events.at(-1)?.id;
  const needsOlderPage =
    useIsOnline() &&
    list?.isCaughtUp &&
    list.hasMore &&
    list.events.length < capacity &&
    list.events.filter(
      event => !anchor || compareNewestFirst(event, anchor) > 0,
    ).length < minEventCount;
  useEffect(() => {
    if (needsOlderPage) {
      requestOlderPage(createLiveListKey(list.filter, capacity));
    }
  }, [needsOlderPage, oldestEventId, list?.filter, capacity, requestOlderPage]);

  return listQuery;
}

/** The events of `snapshot` in their fixed order. They still receive acknowledgements, and older pages have no limit. */
export function useFrozenEventList(
  snapshot: EventListSnapshot | undefined,
  isOffScreen: boolean,
) {
  const definition = {
    filter: snapshot?.list.filter ?? {},
    capacity: MAX_LIVE_EVENT_COUNT,
    isFrozen: true,
  };
  return useEventListQuery({
    queryKey: [...EVENT_LISTS_QUERY_KEY, 'frozen', snapshot?.id],
    definition,
    isEnabled: snapshot !== undefined,
    isOffScreen,
    getInitialList: () => snapshot && {...snapshot.list, ...definition},
  });
}

/** True while a list in use has failed to load, or lacks the changes of a disconnection. */
export function useIsAnyEventListStale(): boolean {
  const queryClient = useQueryClient();
  const subscribe = useCallback(
    (listener: () => void) =>
      queryClient.getQueryCache().subscribe(notifyManager.batchCalls(listener)),
    [queryClient],
  );
  return useSyncExternalStore(subscribe, () =>
    queryClient
      .getQueriesData<EventList>({
        queryKey: EVENT_LISTS_QUERY_KEY,
        type: 'active',
      })
      .some(([queryKey, list]) =>
        list
          ? !list.isCaughtUp
          : queryClient.getQueryState(queryKey)?.status === 'error',
      ),
  );
}

function createLiveListKey(filter: EventFilter, capacity: number): QueryKey {
  return [...EVENT_LISTS_QUERY_KEY, 'live', filter, capacity];
}

function useEventListQuery({
  queryKey,
  definition,
  isEnabled,
  isOffScreen,
  getInitialList,
}: {
  queryKey: QueryKey;
  definition: EventListDefinition;
  isEnabled: boolean;
  isOffScreen: boolean;
  getInitialList: () => EventList | undefined;
}) {
  const queryClient = useQueryClient();
  const scope = useSessionScope();
  const isOnline = useIsOnline();
  const getCachedList = () => queryClient.getQueryData<EventList>(queryKey);
  const isOfflineCache =
    hashKey(queryKey) === hashKey(UNFILTERED_LIST_QUERY_KEY);

  const {data, error, failureCount, refetch} = useQuery({
    ...(isOfflineCache
      ? PERSISTED_QUERY_OPTIONS
      : {gcTime: 0, initialData: getInitialList}),
    queryKey,
    // The refetch that follows each connection is the catch-up.
    queryFn: ({signal}) =>
      synchronizeList(
        scope,
        definition,
        getCachedList,
        signal,
        isOfflineCache
          ? events => scope.missedEventsStore.setState(events, true)
          : undefined,
      ),
    enabled: useIsPermitted('events.view') && isEnabled,
    staleTime: query => (query.state.data?.isCaughtUp ? Infinity : 0),
    // Repeats a failed catch-up, because no reconnection would while the socket stays open.
    retry: () =>
      scope.connection.statusStore.getState() === 'connected' &&
      getCachedList()?.isCaughtUp === false,
    // Structural sharing matches by index, so each arrival would copy every event and render every row.
    structuralSharing: false,
    // Unsubscribing instead would drop a list with gcTime 0, and its older pages with it.
    notifyOnChangeProps: isOffScreen ? [] : undefined,
  });

  const olderPage = useMutation({
    async mutationFn(listKey: QueryKey) {
      const list = queryClient.getQueryData<EventList>(listKey);
      if (list) {
        const updateList = await fetchOlderPageUpdate(scope, list);
        queryClient.setQueryData<EventList>(
          listKey,
          cachedList => cachedList && updateList(cachedList),
        );
      }
    },
  });
  const isOlderPageOfThisList =
    hashKey(olderPage.variables ?? []) === hashKey(queryKey);
  const isLoadingOlder = isOlderPageOfThisList && olderPage.isPending;

  return {
    list: data,
    error,
    refetch,
    isCatchUpFailing:
      isOnline && failureCount > 0 && data?.isCaughtUp === false,
    isLoadingOlder,
    olderPageError: isOlderPageOfThisList ? olderPage.error : null,
    requestOlderPage: olderPage.mutate,
    loadOlder() {
      if (isOnline && data?.hasMore && !isLoadingOlder) {
        olderPage.mutate(queryKey);
      }
    },
  };
}
