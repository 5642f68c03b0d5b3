import {useQueryClient} from '@tanstack/react-query';
import {useEffect} from 'react';
import {trackCacheAge} from '../queries/cacheAge';
import {reloadQueries} from '../queries/queryClient';
import {useSessionManager} from '../session/sessionManager';
import {useSessionScope} from '../session/sessionScope';
import {useStores} from '../stores';
import {useOnConnect} from '../session/connectionHooks';
import {useSessionRefresh} from './useSessionRefresh';

/** Refetches what changed during a disconnection, and applies permission changes. */
export function useLiveSession(): void {
  const queryClient = useQueryClient();
  const sessionStore = useStores().session;
  const sessionManager = useSessionManager();
  const {connection, getServerTime} = useSessionScope();

  useSessionRefresh();
  useOnConnect(() => {
    reloadQueries(queryClient, {
      predicate: query => !query.meta?.isExemptFromReconnect,
    });
  });

  useEffect(
    () => trackCacheAge(queryClient, {connection, getServerTime}),
    [connection, queryClient, getServerTime],
  );

  // Android suspends timers in the background, while the server's pings still arrive.
  useEffect(
    () => connection.subscribe({onContact: sessionManager.endSessionIfOverdue}),
    [connection, sessionManager],
  );

  // Erases cached data after the operator loses the permission to view it.
  useEffect(
    () =>
      sessionStore.subscribe(({session}, {session: previousSession}) => {
        if (
          session &&
          previousSession &&
          session.permissions.join() !== previousSession.permissions.join()
        ) {
          queryClient.resetQueries();
        }
      }),
    [sessionStore, queryClient],
  );
}
