import type {AxiosAdapter} from 'axios';
import {io} from 'socket.io-client';
import type {SocketMessage} from './types';

const HANDSHAKE_TIMEOUT_MS = 10_000;

export type SocketHandlers = {
  onOpen(): void;
  onMessages(messages: SocketMessage[]): void;
  onPing(): void;
  /** Called for a failed attempt and for a dropped connection. */
  onClose(isSessionEnded: boolean): void;
};

/** How the app reaches a server. Tests pass an in-memory one. */
export type Transport = {
  httpAdapter?: AxiosAdapter;
  /** Makes one connection attempt. Returns a function that closes the socket without calling a handler. */
  openSocket(
    baseUrl: string,
    token: string,
    handlers: SocketHandlers,
  ): () => void;
};

export const networkTransport: Transport = {
  openSocket(baseUrl, token, handlers) {
    const socket = io(baseUrl, {
      auth: {token, includeCounts: true, mergeAcknowledgements: true},
      transports: ['websocket'],
      forceNew: true,
      timeout: HANDSHAKE_TIMEOUT_MS,
      // Socket.IO gives up after a server-side disconnect or a refused handshake, so the caller reconnects.
      reconnection: false,
    });
    socket.on('connect', handlers.onOpen);
    socket.on('messageBatch', handlers.onMessages);
    socket.io.on('ping', handlers.onPing);
    socket.on('disconnect', () => handlers.onClose(false));
    socket.on('connect_error', error =>
      handlers.onClose(error.message === 'SESSION_ENDED'),
    );

    return () => {
      socket.off();
      socket.io.off('ping');
      socket.close();
    };
  },
};
