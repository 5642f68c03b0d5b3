import {queryOptions} from '@tanstack/react-query';
import {isConnectionError} from '../api/apiError';
import type {ApiClient} from '../api/client';
import type {Permission, SocketMessage} from '../api/types';
import {isPermitted} from '../domain/capabilities';
import {useSession, useSessionScope} from '../session/sessionScope';
import {PERSISTED_QUERY_OPTIONS} from './persistence';

const MAX_RETRY_COUNT = 3;

/** A list that one request loads and socket messages keep current. */
export type LiveList<Item> = {
  queryKey: [string];
  permission?: Permission;
  messageKind: SocketMessage['kind'];
  listItems(api: ApiClient): Promise<Item[]>;
  applyMessages(items: Item[], messages: SocketMessage[]): Item[];
};

export function useLiveListOptions<Item>(list: LiveList<Item>) {
  const {api, connection} = useSessionScope();
  const session = useSession();

  /** Applies the messages that arrive during the request, so that a slow response cannot undo them. */
  async function fetchItems(): Promise<Item[]> {
    const batches: SocketMessage[][] = [];
    const unsubscribe = connection.subscribe({
      onMessages: batch => batches.push(batch),
    });
    try {
      const items = await list.listItems(api);
      return list.applyMessages(items, batches.flat());
    } finally {
      unsubscribe();
    }
  }

  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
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
