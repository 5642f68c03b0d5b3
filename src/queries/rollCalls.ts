import {
  queryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {hasErrorCode} from '../api/apiError';
import {listRollCalls, type RollCall} from '../api/rollCalls';
import {applyRunningChanges, isRosterComplete} from '../domain/rollCall';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';
import {useApi, useIsPermitted, useSessionScope} from '../session/sessionScope';
import {applyJitter} from '../utils/jitter';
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
const PREFETCH_DELAY_MS_PER_PERSON = 4;
const MAX_PREFETCH_DELAY_MS = 30_000;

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

function useRosterOptions(id: string) {
  const api = useApi();
  const queryClient = useQueryClient();
  const retryOptions = useRetryOptions();
  return queryOptions({
    ...PERSISTED_QUERY_OPTIONS,
    ...retryOptions,
    queryKey: createRosterKey(id),
    queryFn: ({signal}) => synchronizeRoster(queryClient, api, id, signal),
    staleTime: ({state}) =>
      state.data && isRosterComplete(state.data) ? Infinity : 0,
    // Unchanged people keep their identity already, and comparing thousands would be slow.
    structuralSharing: false,
  });
}

export function useRoster(id: string) {
  return useQuery({
    ...useRosterOptions(id),
    enabled: useIsPermitted('rollCall.run'),
  });
}

/**
 * Keeps the people of `rollCall` on the device, in case the connection fails before the screen opens.
 * The first load is delayed, so that the consoles that show the list do not queue behind all others.
 */
export function useOfflineRoster({id, personCount}: RollCall): void {
  const [delayMs] = useState(() =>
    applyJitter(
      Math.min(
        personCount * PREFETCH_DELAY_MS_PER_PERSON,
        MAX_PREFETCH_DELAY_MS,
      ),
    ),
  );
  const [isDue, setIsDue] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), delayMs);
    return () => clearTimeout(timer);
  }, [delayMs]);

  useQuery({
    ...useRosterOptions(id),
    enabled: ({state}) => isDue || (state.data?.syncedRevision ?? 0) > 0,
    notifyOnChangeProps: [],
  });
}
