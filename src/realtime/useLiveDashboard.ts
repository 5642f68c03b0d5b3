import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {DASHBOARD_QUERY_KEY} from '../queries/dashboard';
import {useSessionScope} from '../session/sessionScope';

const REFETCH_DELAY_MS = 1000;

/** Refetches the counts after socket messages, one request at a time and at most once a second. */
export function useLiveDashboard(): void {
  const queryClient = useQueryClient();
  const {connection} = useSessionScope();

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function scheduleRefetch() {
      timer ??= setTimeout(() => {
        timer = undefined;
        if (queryClient.isFetching({queryKey: DASHBOARD_QUERY_KEY})) {
          scheduleRefetch();
        } else {
          queryClient.invalidateQueries({queryKey: DASHBOARD_QUERY_KEY});
        }
      }, REFETCH_DELAY_MS);
    }

    const unsubscribe = connection.subscribe({onMessages: scheduleRefetch});
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [connection, queryClient]);
}
