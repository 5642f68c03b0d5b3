import {io, type Socket} from 'socket.io-client';
import {onTestFinished} from 'vitest';
import type {SocketMessage} from '../../src/realtime/messages.js';

type TestSocket = {socket: Socket; messages: SocketMessage[]};

/** Connects as a console does, and collects the messages until the current test ends. */
export async function connectSocket(
  server: {url: string},
  token: unknown,
  handshake?: {includeCounts?: boolean; mergeAcknowledgements?: boolean},
): Promise<TestSocket> {
  const socket = io(server.url, {
    auth: {token, ...handshake},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  const messages: SocketMessage[] = [];
  socket.on('messageBatch', (batch: SocketMessage[]) =>
    messages.push(...batch),
  );
  onTestFinished(() => void socket.close());

  await new Promise<void>((resolve, reject) => {
    socket.once('connect', resolve);
    socket.once('connect_error', reject);
  });
  return {socket, messages};
}
