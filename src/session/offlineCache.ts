import {createAsyncStoragePersister} from '@tanstack/query-async-storage-persister';
import type {DehydratedState, InfiniteData, Query} from '@tanstack/react-query';
import type {PersistedClient} from '@tanstack/react-query-persist-client';
import type {Page} from '../api/types';
import type {CardFilter} from '../domain/card';
import type {KeyValueStorage} from '../services/storage';

/** The release that defined the stored queries' keys and data. Change it, to erase older caches, when the app can no longer read them. */
export const CACHE_FORMAT_VERSION = '1.0.0';
const WRITE_INTERVAL_MS = 2000;
export const MAX_PERSISTED_ITEM_COUNT = 500;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: {
      /** Allows the query into the offline cache. */
      isPersisted?: boolean;
      /** Exempts the query from the refetch that follows each connection. */
      isExemptFromReconnect?: boolean;
      /** Changes rarely, as the site file does, so a connection refetches it after a delay. */
      isInstallationData?: boolean;
      /** Each `setQueryData` stores a message with the server's complete data. */
      isReplacedByMessages?: boolean;
      /** The filter of a card search, against which a changed card is matched. */
      cardFilter?: CardFilter;
    };
  }
}

/**
 * Spread into the options of a query that must be readable offline, also after a restart.
 * Observe the query in LiveUpdates, because each connection removes the queries that have no observer.
 */
export const PERSISTED_QUERY_OPTIONS = {
  meta: {isPersisted: true},
  gcTime: Infinity,
} as const;

export const INSTALLATION_QUERY_OPTIONS = {
  ...PERSISTED_QUERY_OPTIONS,
  meta: {...PERSISTED_QUERY_OPTIONS.meta, isInstallationData: true},
} as const;

export function shouldPersistQuery(query: Query): boolean {
  return query.meta?.isPersisted === true && query.state.data !== undefined;
}

export function createCachePersister(storage: KeyValueStorage) {
  return createAsyncStoragePersister({
    storage,
    key: 'queryCache',
    throttleTime: WRITE_INTERVAL_MS,
    serialize: serializeCache,
  });
}

function serializeCache(client: PersistedClient): string {
  const queries = client.clientState.queries.map(
    (query): DehydratedState['queries'][number] => ({
      ...query,
      // A failed refetch leaves an error beside the data. Only the data is stored.
      state: {
        ...query.state,
        data: limitPages(query.state.data),
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }),
  );
  return JSON.stringify({...client, clientState: {queries, mutations: []}});
}

/** Keeps whole pages, so that the last one's cursor stays valid, until they reach the item limit. */
function limitPages(data: unknown): unknown {
  if (!isPagedData(data)) {
    return data;
  }
  let pageCount = 0;
  let itemCount = 0;
  for (const page of data.pages) {
    if (itemCount < MAX_PERSISTED_ITEM_COUNT) {
      pageCount++;
      itemCount += page.items.length;
    }
  }
  return {
    pages: data.pages.slice(0, pageCount),
    pageParams: data.pageParams.slice(0, pageCount),
  };
}

function isPagedData(data: unknown): data is InfiniteData<Page<unknown>> {
  return typeof data === 'object' && data !== null && 'pages' in data;
}
