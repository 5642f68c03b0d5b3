import {
  queryOptions,
  skipToken,
  useQuery,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {hasErrorCode} from '../api/apiError';
import {useIsOnline} from '../session/connectionHooks';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';
import type {SessionScope} from '../session/sessionScope';
import {MINUTE_MS} from '../utils/durations';

/** A query, so that the time is stored and erased together with the offline cache. */
const lastUpdateQuery = queryOptions<number>({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ['lastContactTime'],
  queryFn: skipToken,
});

/** Holds a flag for each persisted query under [CURRENT_FLAG_KEY, ...queryKey]. The flags are not persisted. */
const CURRENT_FLAG_KEY = 'isCurrent';
const CURRENT_FLAG_OPTIONS = {
  meta: {isExemptFromReconnect: true},
  gcTime: Infinity,
} as const;

/** False without a connection, and from each connection until the persisted query `queryKey` has been fetched again. */
export function useIsQueryCurrent(queryKey: QueryKey): boolean {
  const {data = false} = useQuery<boolean>({
    ...CURRENT_FLAG_OPTIONS,
    queryKey: [CURRENT_FLAG_KEY, ...queryKey],
    queryFn: skipToken,
  });
  return useIsOnline() && data;
}

/** The last minute, in epoch milliseconds on the server's clock, in which all cached data was current. */
export function useLastUpdateTime(): number | undefined {
  return useQuery(lastUpdateQuery).data;
}

/**
 * A query is outdated from each connection or invalidation until its next successful fetch. With an
 * observer, it keeps the last update time from advancing. Without one, it is removed when the connection
 * opens or closes, so that no screen opens it offline. Returns a function that stops the tracking.
 */
export function trackCacheAge(
  queryClient: QueryClient,
  {
    connection,
    getServerTime,
  }: Pick<SessionScope, 'connection' | 'getServerTime'>,
): () => void {
  const cache = queryClient.getQueryCache();
  const outdatedQueries = new Set<Query>();
  // The connection's status changes before `onConnect` has marked the queries.
  let isConnected = false;

  function markOutdated(query: Query) {
    if (!isTracked(query)) {
      return;
    }
    if (!isConnected && query.getObserversCount() === 0) {
      cache.remove(query);
    } else {
      outdatedQueries.add(query);
      setCurrentFlag(query, false);
    }
  }

  function setCurrentFlag(query: Query, isCurrent: boolean) {
    const flagKey = [CURRENT_FLAG_KEY, ...query.queryKey];
    if (
      query.meta?.isPersisted &&
      queryClient.getQueryData(flagKey) !== isCurrent
    ) {
      queryClient.setQueryData(flagKey, isCurrent);
    }
  }

  /** Covers a disconnection between a new session's first response and its last. */
  function initializeUpdateTime() {
    if (queryClient.getQueryData(lastUpdateQuery.queryKey) !== undefined) {
      return;
    }
    const dataAges = cache
      .findAll({predicate: ({state}) => state.data !== undefined})
      .map(({state}) => Date.now() - state.dataUpdatedAt);
    queryClient.setQueryData(
      lastUpdateQuery.queryKey,
      truncateToMinute(getServerTime() - Math.max(0, ...dataAges)),
    );
  }

  function advanceUpdateTime() {
    const time = truncateToMinute(getServerTime());
    if (
      isConnected &&
      queryClient.getQueryData(lastUpdateQuery.queryKey) !== time &&
      ![...outdatedQueries].some(isCountedInUpdateTime)
    ) {
      queryClient.setQueryData(lastUpdateQuery.queryKey, time);
    }
  }

  function handleCacheEvent(event: QueryCacheNotifyEvent) {
    const {query} = event;
    if (event.type === 'removed') {
      outdatedQueries.delete(query);
    } else if (event.type === 'observerRemoved' && outdatedQueries.has(query)) {
      markOutdated(query);
    } else if (event.type === 'updated') {
      const {action} = event;
      if (isCompleteUpdate(event)) {
        outdatedQueries.delete(query);
        setCurrentFlag(query, true);
        initializeUpdateTime();
        advanceUpdateTime();
      } else if (
        action.type === 'invalidate' ||
        (action.type === 'error' && isConnected)
      ) {
        markOutdated(query);
      }
    }
  }

  queryClient.setQueryDefaults(
    lastUpdateQuery.queryKey,
    PERSISTED_QUERY_OPTIONS,
  );
  queryClient.setQueryDefaults([CURRENT_FLAG_KEY], CURRENT_FLAG_OPTIONS);
  const unsubscribeFromCache = cache.subscribe(handleCacheEvent);
  const unsubscribeFromConnection = connection.subscribe({
    onConnect() {
      cache.getAll().forEach(markOutdated);
      isConnected = true;
    },
    onDisconnect() {
      isConnected = false;
      outdatedQueries.forEach(markOutdated);
    },
    onContact: advanceUpdateTime,
  });
  return () => {
    unsubscribeFromCache();
    unsubscribeFromConnection();
  };
}

/** Whole minutes limit the storage writes that an idle connection causes. */
function truncateToMinute(time: number): number {
  return Math.floor(time / MINUTE_MS) * MINUTE_MS;
}

/** Leaves out the site file's names and schedules, whose refetch follows a connection by up to two minutes. */
function isCountedInUpdateTime(query: Query): boolean {
  return (
    query.isActive() &&
    query.state.data !== undefined &&
    !query.meta?.isInstallationData
  );
}

/** Leaves out data that never changes, such as a photo, which no connection refetches. */
function isTracked({meta, queryKey}: Query): boolean {
  return (
    queryKey[0] !== lastUpdateQuery.queryKey[0] &&
    Boolean(meta?.isPersisted || !meta?.isExemptFromReconnect)
  );
}

/** True when the server has answered for all of the query's data. A further page, and most messages, cover only a part. */
function isCompleteUpdate({
  action,
  query,
}: Extract<QueryCacheNotifyEvent, {type: 'updated'}>): boolean {
  return action.type === 'success'
    ? action.manual
      ? Boolean(query.meta?.isReplacedByMessages)
      : !query.state.fetchMeta?.fetchMore
    : action.type === 'error' &&
        hasErrorCode(action.error, 'NOT_FOUND', 'NOT_PERMITTED');
}
