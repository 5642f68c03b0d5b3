import {
  QueryClient,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // The socket keeps data current, and each reconnection refetches it.
      queries: {
        networkMode: 'always',
        retry: false,
        staleTime: 60_000,
        refetchOnWindowFocus: false,
      },
      // The default network mode pauses a mutation while offline and sends it later.
      mutations: {networkMode: 'always', retry: false, gcTime: 0},
      hydrate: {queries: {gcTime: Infinity}},
    },
  });
}

/** Unlike invalidateQueries alone, also restarts a first fetch whose response may predate the change. */
export async function reloadQueries(
  queryClient: QueryClient,
  filters: QueryFilters,
): Promise<void> {
  await queryClient.cancelQueries({...filters, type: 'active'});
  await queryClient.invalidateQueries(filters);
}

/** Keeps a cached record with a higher revision, because the response to a retry is that of the first attempt. */
export function storeWrittenRecord<Stored extends {revision: number}>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  record: Stored,
): void {
  queryClient.setQueryData<Stored>(queryKey, cachedRecord =>
    cachedRecord && cachedRecord.revision > record.revision
      ? undefined
      : record,
  );
}
