import {useIsRestoring} from '@tanstack/react-query';
import {PersistQueryClientProvider} from '@tanstack/react-query-persist-client';
import {useEffect, useState, type PropsWithChildren} from 'react';
import {createStore} from 'zustand';
import {createApiClient, type SessionCredentials} from '../api/client';
import type {SecurityEvent} from '../api/events';
import {
  CACHE_FORMAT_VERSION,
  shouldPersistQuery,
} from '../session/offlineCache';
import {createQueryClient} from '../queries/queryClient';
import {createConnection} from '../session/connection';
import {LiveUpdates} from '../realtime/LiveUpdates';
import {useServices} from '../services/services';
import {useStores} from '../stores';
import {createCommandsStore} from '../stores/commandsStore';
import {getAccountKey, type Session} from '../stores/sessionStore';
import {useSessionManager} from '../session/sessionManager';
import {
  SessionContext,
  SessionScopeContext,
  useSessionScope,
  type SessionScope,
} from '../session/sessionScope';

type Props = PropsWithChildren<{
  session: Session;
  credentials: SessionCredentials;
}>;

/** Give it a `key` per session: the API client, socket and query cache are created once. */
export function SessionProvider({session, credentials, children}: Props) {
  const {connectivity} = useServices();
  const sessionStore = useStores().session;
  const {transport, cachePersister, handleSessionEndedError} =
    useSessionManager();

  const [queryClient] = useState(createQueryClient);
  const [scope] = useState((): SessionScope => {
    const onSessionEnded = () => handleSessionEndedError(credentials);
    return {
      credentials,
      api: createApiClient(transport, {...credentials, onSessionEnded}),
      connection: createConnection({
        transport,
        connectivity,
        credentials,
        onSessionEnded,
      }),
      commandsStore: createCommandsStore(),
      missedEventsStore: createStore<SecurityEvent[]>(() => []),
      getServerTime: () =>
        Date.now() + (sessionStore.getState().session?.clockOffsetMs ?? 0),
    };
  });

  return (
    <PersistQueryClientProvider
      client={queryClient}
      persistOptions={{
        persister: {
          ...cachePersister,
          // Without this check, a response that arrives just after sign-out would store the erased cache again.
          persistClient: client =>
            sessionStore.getState().credentials === credentials
              ? cachePersister.persistClient(client)
              : undefined,
        },
        // A cache with another buster is erased unread.
        buster: `${getAccountKey(session)}/${CACHE_FORMAT_VERSION}`,
        maxAge: Infinity,
        dehydrateOptions: {
          shouldDehydrateQuery: shouldPersistQuery,
          shouldDehydrateMutation: () => false,
        },
      }}
    >
      <SessionScopeContext value={scope}>
        <SessionContext value={session}>
          <RestoredSession>{children}</RestoredSession>
        </SessionContext>
      </SessionScopeContext>
    </PersistQueryClientProvider>
  );
}

/** Waits for the offline cache, so that live messages apply to it rather than race with it. */
function RestoredSession({children}: PropsWithChildren) {
  const {connection} = useSessionScope();
  const isRestoring = useIsRestoring();
  useEffect(
    () => (isRestoring ? undefined : connection.start()),
    [connection, isRestoring],
  );

  return isRestoring ? null : (
    <>
      <LiveUpdates />
      {children}
    </>
  );
}
