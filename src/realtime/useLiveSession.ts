import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {trackCacheAge} from '../queries/cacheAge';
import {useSessionManager} from '../session/sessionManager';
import {useSessionScope} from '../session/sessionScope';
import {useStores} from '../stores';
import type {Session} from '../stores/sessionStore';
import {useReconnectRefetch} from './useReconnectRefetch';
import {useSessionRefresh} from './useSessionRefresh';

/** Refetches what changed during a disconnection, and applies changed permissions and sites. */
export function useLiveSession(): void {
  const queryClient = useQueryClient();
  const {session: sessionStore, alerts: alertsStore} = useStores();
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
          queryClient.resetQueries();
          alertsStore.getState().clearAlarms();
        }
      }),
    [sessionStore, alertsStore, queryClient],
  );
}

/** A session that release 1.0 stored has no `siteIds`, and had all sites. */
function getRightsKey({permissions, siteIds}: Session): string {
  return JSON.stringify([permissions, siteIds ?? null]);
}
