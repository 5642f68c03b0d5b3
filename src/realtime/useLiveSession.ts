import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {trackCacheAge} from '../queries/cacheAge';
import {useSessionManager} from '../session/sessionManager';
import {useSessionScope} from '../session/sessionScope';
import {useStores} from '../stores';
import {getRightsKey} from '../stores/sessionStore';
import {useReconnectRefetch} from './useReconnectRefetch';
import {useSessionRefresh} from './useSessionRefresh';

/** Refetches what changed during a disconnection, and applies changed permissions and sites. */
export function useLiveSession(): void {
  const queryClient = useQueryClient();
  const {
    session: sessionStore,
    alerts: alertsStore,
    drafts: draftsStore,
  } = useStores();
  const sessionManager = useSessionManager();
  const {connection, getServerTime} = useSessionScope();

  useSessionRefresh();
  useReconnectRefetch();

  useEffect(
    () => trackCacheAge(queryClient, {connection, getServerTime}),
    [connection, queryClient, getServerTime],
  );

  // Android suspends timers in the background, while the server's pings still arrive.
  useEffect(
    () => connection.subscribe({onContact: sessionManager.endSessionIfOverdue}),
    [connection, sessionManager],
  );

  // Erases cached data after the operator loses the permission or the site. Event lists also restart, because
  // catch-up would not bring the earlier events of an added site.
  useEffect(
    () =>
      sessionStore.subscribe(({session}, {session: previousSession}) => {
        if (
          session &&
          previousSession &&
          getRightsKey(session) !== getRightsKey(previousSession)
        ) {
          draftsStore.getState().suspendOpenDrafts();
          queryClient.resetQueries();
          alertsStore.getState().clearAlarms();
        }
      }),
    [sessionStore, alertsStore, draftsStore, queryClient],
  );
}
