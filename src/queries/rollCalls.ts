import {
  queryOptions,
  useInfiniteQuery,
  useQueries,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {hasErrorCode} from '../api/apiError';
import {listRollCalls} from '../api/rollCalls';
import {applyRunningChanges, isRosterComplete} from '../domain/rollCall';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';
import {useApi, useIsPermitted, useSessionScope} from '../session/sessionScope';
import {requestWithLiveChanges} from './liveChanges';
import {CURSOR_PAGING_OPTIONS, flattenPages} from './paging';
import {
  createRosterKey,
  ENDED_QUERY_KEY,
  RUNNING_QUERY_KEY,
  synchronizeRoster,
} from './rollCallCache';

/** The server's largest page. A site has at most one running roll call. */
const MAX_RUNNING_COUNT = 200;
const MAX_RETRY_DELAY_MS = 10_000;

/** Repeats a failed read, because no reconnection would while the socket stays open. */
function useRetryOptions() {
  const {connection} = useSessionScope();
  return {
    retry: (_failureCount: number, error: Error) =>
      connection.statusStore.getState() === 'connected' &&
      !hasErrorCode(error, 'NOT_FOUND', 'NOT_PERMITTED', 'SESSION_ENDED'),
    retryDelay: (failureCount: number) =>
      Math.min(1000 * 2 ** failureCount, MAX_RETRY_DELAY_MS),
  };
}

export function useRunningRollCalls() {
  const {api, connection} = useSessionScope();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    ...useRetryOptions(),
    queryKey: RUNNING_QUERY_KEY,
    async queryFn() {
      const {result, liveChanges} = await requestWithLiveChanges(
        connection,
        messages =>
          messages.flatMap(message =>
            message.kind === 'rollCall' ? message.rollCall : [],
          ),
        () => listRollCalls(api, {isRunning: 'true', limit: MAX_RUNNING_COUNT}),
      );
      return applyRunningChanges(result.items, liveChanges);
    },
    enabled: useIsPermitted('rollCall.run'),
  });
}

export function useEndedRollCalls() {
  const api = useApi();
  return useInfiniteQuery({
    ...CURSOR_PAGING_OPTIONS,
    queryKey: ENDED_QUERY_KEY,
    queryFn: ({pageParam}) =>
      listRollCalls(api, {isRunning: 'false', cursor: pageParam}),
    select: flattenPages,
  });
}

function useRosterOptions() {
  const api = useApi();
  const queryClient = useQueryClient();
  const retryOptions = useRetryOptions();
  const isPermitted = useIsPermitted('rollCall.run');
  return (id: string) =>
    queryOptions({
      ...PERSISTED_QUERY_OPTIONS,
      ...retryOptions,
      queryKey: createRosterKey(id),
      queryFn: ({signal}) => synchronizeRoster(queryClient, api, id, signal),
      staleTime: ({state}) =>
        state.data && isRosterComplete(state.data) ? Infinity : 0,
      // Unchanged people keep their identity already, and comparing thousands would be slow.
      structuralSharing: false,
      enabled: isPermitted,
    });
}

export function useRoster(id: string) {
  return useQuery(useRosterOptions()(id));
}

/** Keeps the people of every running roll call on the device, in case the connection fails before the screen opens. */
export function useOfflineRosters(): void {
  const createOptions = useRosterOptions();
  const {data: running = []} = useRunningRollCalls();
  useQueries({
    queries: running.map(({id}) => ({
      ...createOptions(id),
      notifyOnChangeProps: [],
    })),
  });
}
