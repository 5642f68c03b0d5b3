import {useEffect} from 'react';
import {DASHBOARD_QUERY_KEY} from '../queries/dashboard';
import {useSessionScope} from '../session/sessionScope';
import {useDelayedRefetch} from './useDelayedRefetch';

const REFETCH_DELAY_MS = 1000;

/** Refetches the counts after socket messages of any kind. */
export function useLiveDashboard(): void {
  const {connection} = useSessionScope();
  const refetchCounts = useDelayedRefetch(
    DASHBOARD_QUERY_KEY,
    REFETCH_DELAY_MS,
  );
  useEffect(
    () => connection.subscribe({onMessages: refetchCounts}),
    [connection, refetchCounts],
  );
}
