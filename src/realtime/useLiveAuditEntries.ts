import {useEffect, useState} from 'react';
import {AUDIT_ENTRIES_QUERY_KEY} from '../queries/audit';
import {useSocketMessages} from '../session/connectionHooks';
import {useDelayedRefetch} from './useDelayedRefetch';

const MAX_REFETCH_DELAY_MS = 500;

/** Refetches the open audit list after new entries. While `isPaused`, it only returns whether there are some. */
export function useLiveAuditEntries(isPaused: boolean): boolean {
  const [hasArrivals, setHasArrivals] = useState(false);
  const refetchEntries = useDelayedRefetch(
    AUDIT_ENTRIES_QUERY_KEY,
    MAX_REFETCH_DELAY_MS,
  );
  useSocketMessages('audit', () => setHasArrivals(true));
  useEffect(() => {
    if (hasArrivals && !isPaused) {
      setHasArrivals(false);
      refetchEntries();
    }
  }, [hasArrivals, isPaused, refetchEntries]);
  return hasArrivals && isPaused;
}
