import {useQueryClient, type QueryKey} from '@tanstack/react-query';
import {useCallback, useEffect, useRef} from 'react';
import {applyJitter} from '../utils/jitter';

/** Returns a function that refetches the queries under `queryKey` within `maxDelayMs`, one request at a time. Calls during the delay share its refetch. */
export function useDelayedRefetch(
  queryKey: QueryKey,
  maxDelayMs: number,
): () => void {
  const queryClient = useQueryClient();
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  return useCallback(
    function scheduleRefetch() {
      timerRef.current ??= setTimeout(() => {
        timerRef.current = undefined;
        if (queryClient.isFetching({queryKey})) {
          scheduleRefetch();
        } else {
          queryClient.invalidateQueries({queryKey});
        }
      }, applyJitter(maxDelayMs));
    },
    [queryClient, queryKey, maxDelayMs],
  );
}
