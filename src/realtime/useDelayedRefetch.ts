import {useQueryClient, type QueryKey} from '@tanstack/react-query';
import {useCallback, useEffect, useRef} from 'react';

/** Returns a function that refetches the queries under `queryKey`, one request at a time and at most once per `delayMs`. */
export function useDelayedRefetch(
  queryKey: QueryKey,
  delayMs: number,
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
      }, delayMs);
    },
    [queryClient, queryKey, delayMs],
  );
}
