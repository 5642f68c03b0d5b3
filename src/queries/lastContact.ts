import {
  queryOptions,
  skipToken,
  useQuery,
  type QueryClient,
} from '@tanstack/react-query';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';

const MINUTE_MS = 60_000;

/** Lives in the query cache so that it is stored and erased with the data that it dates. */
const lastContactQuery = queryOptions<number>({
  ...PERSISTED_QUERY_OPTIONS,
  queryKey: ['lastContactTime'],
  queryFn: skipToken,
});

export function recordContact(
  queryClient: QueryClient,
  serverTime: number,
): void {
  // Whole minutes limit the cache writes that an idle connection causes.
  const contactTime = Math.floor(serverTime / MINUTE_MS) * MINUTE_MS;
  if (queryClient.getQueryData(lastContactQuery.queryKey) !== contactTime) {
    queryClient.setQueryDefaults(
      lastContactQuery.queryKey,
      PERSISTED_QUERY_OPTIONS,
    );
    queryClient.setQueryData(lastContactQuery.queryKey, contactTime);
  }
}

export function useLastContactTime(): number | undefined {
  return useQuery(lastContactQuery).data;
}
