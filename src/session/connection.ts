import {AppState} from 'react-native';
import {createStore} from 'zustand';
import type {Transport} from '../api/transport';
import type {SocketMessage} from '../api/types';
import {isAppInBackground} from '../utils/appState';
import type {Connectivity} from '../services/device';
import type {SessionCredentials} from '../api/client';
import {applyJitter} from '../utils/jitter';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** `connecting` lasts only until the first attempt ends. */
export type ConnectionStatus = 'connecting' | 'connected' | 'offline';

type ConnectionListener = {
  /** Called after each connection. Messages sent before it were missed. */
  onConnect?(): void;
  onDisconnect?(): void;
  onMessages?(messages: SocketMessage[]): void;
  /** Called for each connection, message batch and ping. */
  onContact?(): void;
};

type ConnectionOptions = {
  transport: Transport;
  connectivity: Connectivity;
  credentials: SessionCredentials;
  onSessionEnded: () => void;
};

export type Connection = ReturnType<typeof createConnection>;

/** Owns the session's socket. It retries within 1, 2, 4 ... 30 s, and at once on foreground or network return. */
export function createConnection({
  transport,
  connectivity,
  credentials,
  onSessionEnded,
}: ConnectionOptions) {
  const statusStore = createStore<ConnectionStatus>(() => 'connecting');
  const listeners = new Set<ConnectionListener>();
  let closeSocket: (() => void) | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  function notifyContact() {
    listeners.forEach(listener => listener.onContact?.());
  }

  function releaseSocket() {
    clearTimeout(retryTimer);
    closeSocket?.();
    closeSocket = undefined;
  }

  function openSocket() {
    releaseSocket();
    let openedAt = Infinity;
    closeSocket = transport.openSocket(credentials.baseUrl, credentials.token, {
      onOpen() {
        openedAt = Date.now();
        retryDelayMs = FIRST_RETRY_DELAY_MS;
        statusStore.setState('connected');
        notifyContact();
        listeners.forEach(listener => listener.onConnect?.());
      },
      onMessages(messages) {
        notifyContact();
        listeners.forEach(listener => listener.onMessages?.(messages));
      },
      onPing: notifyContact,
      onClose(isSessionEnded) {
        scheduleRetry();
        if (isSessionEnded) {
          onSessionEnded();
        } else if (
          isAppInBackground() &&
          Date.now() - openedAt >= FIRST_RETRY_DELAY_MS
        ) {
          // Android runs no timers in the background. The minimum duration prevents a loop of attempts.
          retryNow();
        }
      },
    });
  }

  function scheduleRetry() {
    releaseSocket();
    retryTimer = setTimeout(openSocket, applyJitter(retryDelayMs));
    retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    const wasConnected = statusStore.getState() === 'connected';
    statusStore.setState('offline');
    if (wasConnected) {
      listeners.forEach(listener => listener.onDisconnect?.());
    }
  }

  function retryNow() {
    if (statusStore.getState() === 'offline') {
      retryDelayMs = FIRST_RETRY_DELAY_MS;
      openSocket();
    }
  }

  /** Returns a function that stops the connection. */
  function startConnection(): () => void {
    openSocket();
    const unsubscribeFromNetwork = connectivity.subscribe(hasNetwork =>
      hasNetwork ? retryNow() : scheduleRetry(),
    );
    const appStateSubscription = AppState.addEventListener(
      'change',
      appState => {
        if (appState === 'active') {
          retryNow();
        }
      },
    );
    return () => {
      unsubscribeFromNetwork();
      appStateSubscription.remove();
      releaseSocket();
    };
  }

  function addListener(listener: ConnectionListener): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  return {statusStore, start: startConnection, subscribe: addListener};
}
