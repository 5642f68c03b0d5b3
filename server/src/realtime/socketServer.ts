import type {Server as HttpServer} from 'node:http';
import {setTimeout as delay} from 'node:timers/promises';
import type {Logger} from 'pino';
import {Server, type DefaultEventsMap, type Socket} from 'socket.io';
import type {SessionTracker} from '../auth/sessionTracker.js';
import type {Actor} from '../authorization/actor.js';
import {getScopeKey} from '../authorization/siteAccess.js';
import type {Queryable} from '../db/pool.js';
import type {CountsPublisher, GetMessage} from '../dashboard/publisher.js';
import type {DashboardMessage} from '../dashboard/schemas.js';
import {canViewMessage, createAudience, type Audience} from './audience.js';
import {mergeAcknowledgements} from './bulkAcknowledgements.js';
import {groupCountsBatches} from './countsBatches.js';
import {createHandshakeMiddleware} from './handshake.js';
import type {BroadcastMessage, SocketMessage} from './messages.js';

const BATCH_INTERVAL_MS = 25;
const PING_INTERVAL_MS = 5000;
const SESSION_CHECK_INTERVAL_MS = 5000;
/** Writing to 1,000 sockets at once would block a command for as long as the command itself takes. */
const COUNTS_CHUNK_SIZE = 100;
const COUNTS_CHUNK_PAUSE_MS = 20;
/** Clients send nothing but the handshake. */
const MAX_INCOMING_BYTE_COUNT = 4096;

type ServerEvents = {messageBatch: (messages: SocketMessage[]) => void};
type SocketData = {
  actor: Actor;
  audienceRoom?: string;
  /** The dashboard messages that the socket last received, as JSON. */
  dashboardJsonByKind?: Partial<Record<DashboardMessage['kind'], string>>;
};
type ConsoleSocket = Socket<
  DefaultEventsMap,
  ServerEvents,
  DefaultEventsMap,
  SocketData
>;

export type Realtime = CountsPublisher & {
  /** Call only after the change has committed. */
  publish: (messages: BroadcastMessage[]) => void;
  publishToSession: (sessionId: string, messages: SocketMessage[]) => void;
  /** Applies changed permissions and sites to the open sockets now, instead of within SESSION_CHECK_INTERVAL_MS. */
  checkSessions: () => Promise<void>;
  disconnectSession: (sessionId: string) => void;
  /** No handshake starts before `waitForUrgentWork` resolves. */
  attach: (
    httpServer: HttpServer,
    waitForUrgentWork: () => Promise<unknown>,
  ) => void;
  close: () => void;
};

/** Handshakes query `readDatabase`, so that a reconnect of all consoles cannot take a command's connection. */
export function createRealtime(
  sessions: SessionTracker,
  readDatabase: Queryable,
  logger: Logger,
): Realtime {
  const io = new Server<
    DefaultEventsMap,
    ServerEvents,
    DefaultEventsMap,
    SocketData
  >({
    transports: ['websocket'],
    serveClient: false,
    pingInterval: PING_INTERVAL_MS,
    pingTimeout: PING_INTERVAL_MS,
    maxHttpBufferSize: MAX_INCOMING_BYTE_COUNT,
  });
  const audiencesByRoom = new Map<string, Audience>();
  const pendingMessagesByRoom = new Map<string, SocketMessage[]>();
  let batchTimer: NodeJS.Timeout | undefined;
  let lastFlushTime = 0;
  let sessionCheckTimer: NodeJS.Timeout | undefined;

  io.on('connection', socket => {
    void socket.join(socket.data.actor.sessionId);
    joinAudienceRoom(socket);
  });
  io.sockets.adapter.on('delete-room', (room: string) =>
    audiencesByRoom.delete(room),
  );

  /** A socket is in one such room, so a batch costs it one write and keeps the order of its messages. */
  function joinAudienceRoom(socket: ConsoleSocket): void {
    const audience = createAudience(
      socket.data.actor,
      socket.handshake.auth.mergeAcknowledgements === true,
    );
    if (socket.data.audienceRoom) {
      void socket.leave(socket.data.audienceRoom);
    }
    socket.data.audienceRoom = JSON.stringify(audience);
    audiencesByRoom.set(socket.data.audienceRoom, audience);
    void socket.join(socket.data.audienceRoom);
  }

  function enqueueBroadcast(message: BroadcastMessage) {
    for (const [room, audience] of audiencesByRoom) {
      if (canViewMessage(audience, message)) {
        enqueueMessage(room, message);
      }
    }
  }

  function enqueueMessage(room: string, message: SocketMessage) {
    const pendingMessages = pendingMessagesByRoom.get(room) ?? [];
    pendingMessages.push(message);
    pendingMessagesByRoom.set(room, pendingMessages);
    // The interval counts from the previous batch, so a message after a pause does not wait.
    batchTimer ??= setTimeout(
      flushBatch,
      Math.max(0, lastFlushTime + BATCH_INTERVAL_MS - performance.now()),
    );
  }

  function flushBatch() {
    clearTimeout(batchTimer);
    batchTimer = undefined;
    lastFlushTime = performance.now();
    for (const [room, messages] of pendingMessagesByRoom) {
      io.to(room).emit(
        'messageBatch',
        audiencesByRoom.get(room)?.shouldMergeAcknowledgements
          ? mergeAcknowledgements(messages)
          : messages,
      );
    }
    pendingMessagesByRoom.clear();
  }

  /** Keeps connected sessions alive, and applies an expiry, a disabled operator or changed permissions or sites. */
  async function checkSessions() {
    const sockets = [...io.sockets.sockets.values()];
    if (sockets.length === 0) {
      return;
    }
    const sessionIds = sockets.map(socket => socket.data.actor.sessionId);
    const actors = await sessions.refreshSessions(sessionIds);
    const actorsBySessionId = new Map(
      actors.map(actor => [actor.sessionId, actor]),
    );

    for (const socket of sockets) {
      const actor = actorsBySessionId.get(socket.data.actor.sessionId);
      if (!actor) {
        socket.disconnect(true);
      } else if (
        actor.permissions.join() !== socket.data.actor.permissions.join() ||
        actor.displayName !== socket.data.actor.displayName ||
        getScopeKey(actor) !== getScopeKey(socket.data.actor)
      ) {
        // The socket would otherwise miss the pending batch of the room that it leaves.
        flushBatch();
        socket.data.actor = actor;
        joinAudienceRoom(socket);
        socket.emit('messageBatch', [{kind: 'session'}]);
      }
    }
  }

  const listCountsSubscribers = () =>
    [...io.sockets.sockets.values()].filter(
      socket => socket.handshake.auth.includeCounts === true,
    );

  async function publishCounts(...messageGetters: GetMessage[]) {
    const subscribers = listCountsSubscribers();
    while (subscribers.length > 0) {
      const batches = groupCountsBatches(
        subscribers.splice(0, COUNTS_CHUNK_SIZE),
        messageGetters,
      );
      for (const {socketIds, messages} of batches) {
        io.to(socketIds).emit('messageBatch', messages);
      }
      await delay(COUNTS_CHUNK_PAUSE_MS);
    }
  }

  return {
    hasCountsSubscribers: () => listCountsSubscribers().length > 0,
    publishCounts,
    publish: messages => messages.forEach(enqueueBroadcast),
    publishToSession(sessionId, messages) {
      for (const message of messages) {
        enqueueMessage(sessionId, message);
      }
    },
    checkSessions,
    disconnectSession(sessionId) {
      io.in(sessionId).disconnectSockets(true);
    },
    attach(httpServer, waitForUrgentWork) {
      io.use(
        createHandshakeMiddleware(async token => {
          await waitForUrgentWork();
          return sessions.authenticateToken(token, readDatabase);
        }, logger),
      );
      io.attach(httpServer);
      // The upgrade request would otherwise stay in memory for as long as its socket.
      io.engine.on('connection', (engineSocket: {request: unknown}) => {
        engineSocket.request = null;
      });
      sessionCheckTimer = setInterval(() => {
        checkSessions().catch((error: unknown) =>
          logger.error({err: error}, 'Session check failed'),
        );
      }, SESSION_CHECK_INTERVAL_MS);
    },
    close() {
      clearInterval(sessionCheckTimer);
      flushBatch();
      io.engine.close();
    },
  };
}
