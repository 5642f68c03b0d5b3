import {queryOptions} from '@tanstack/react-query';
import {isConnectionError} from '../api/apiError';
import type {ApiClient} from '../api/client';
import type {Permission, SocketMessage} from '../api/types';
import {isPermitted} from '../domain/capabilities';
import {requestWithLiveChanges} from './liveChanges';
import {useSession, useSessionScope} from '../session/sessionScope';
import {
  INSTALLATION_QUERY_OPTIONS,
  PERSISTED_QUERY_OPTIONS,
} from '../session/offlineCache';

const MAX_RETRY_COUNT = 3;

/** A list that one request loads and socket messages keep current. */
export type LiveList<Item> = {
  queryKey: [string];
  permission?: Permission;
  messageKind: SocketMessage['kind'];
  /** For a list that rarely changes: a connection refetches it after a delay, like the site file's names. */
  isRefetchDelayed?: boolean;
  listItems(api: ApiClient): Promise<Item[]>;
  applyMessages(items: Item[], messages: SocketMessage[]): Item[];
};

export function useLiveListOptions<Item>(list: LiveList<Item>) {
  const {api, connection} = useSessionScope();
  const session = useSession();

  async function fetchItems(): Promise<Item[]> {
    const {result, liveChanges} = await requestWithLiveChanges(
      connection,
      messages => messages,
      () => list.listItems(api),
    );
    return list.applyMessages(result, liveChanges);
  }

  return queryOptions({
    ...(list.isRefetchDelayed
      ? INSTALLATION_QUERY_OPTIONS
      : PERSISTED_QUERY_OPTIONS),
    queryKey: list.queryKey,
    queryFn: fetchItems,
    enabled: !list.permission || isPermitted(session, list.permission),
    staleTime: Infinity,
    // While the socket stays open no reconnection repeats the request, and stale states would look live.
    retry: (retryCount, error) =>
      retryCount < MAX_RETRY_COUNT &&
      isConnectionError(error) &&
      connection.statusStore.getState() === 'connected',
  });
}
