import type {Server as HttpServer} from 'node:http';
import pLimit from 'p-limit';
import type {Logger} from 'pino';
import {Server, type DefaultEventsMap, type Socket} from 'socket.io';
import type {SessionTracker} from '../auth/sessionTracker.js';
import type {Actor} from '../authorization/actor.js';
import {
  getScopeKey,
  hasSiteAccess,
  type SiteScope,
} from '../authorization/siteAccess.js';
import type {Queryable} from '../db/pool.js';
import type {CountsPublisher} from '../dashboard/publisher.js';
import type {DashboardMessage} from '../dashboard/schemas.js';
import {convertToProblem} from '../http/errorHandler.js';
import {groupCountsBatches} from './countsBatches.js';
import {mergeAcknowledgements} from './bulkAcknowledgements.js';
import {
  ACCESS_BY_MESSAGE_KIND,
  getMessageSites,
  type BroadcastMessage,
  type SocketMessage,
} from './messages.js';

const BATCH_INTERVAL_MS = 25;
const PING_INTERVAL_MS = 5000;
const SESSION_CHECK_INTERVAL_MS = 5000;
const MAX_RUNNING_HANDSHAKE_COUNT = 2;
/** Clients send nothing but the handshake. */
const MAX_INCOMING_BYTE_COUNT = 4096;
/** Each socket is in one of the two, according to its handshake's `mergeAcknowledgements`. */
const MERGED_ROOM = 'mergedAcknowledgements';
const SEPARATE_ROOM = 'separateAcknowledgements';

type ServerEvents = {messageBatch: (messages: SocketMessage[]) => void};
type SocketData = {
  actor: Actor;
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
  attach: (httpServer: HttpServer) => void;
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
  const pendingMessagesByRoom = new Map<string, SocketMessage[]>();
  /** One for each distinct `siteIds` that a socket has had. */
  const scopesByKey = new Map<string, SiteScope>();
  const limitHandshakes = pLimit(MAX_RUNNING_HANDSHAKE_COUNT);
  let batchTimer: NodeJS.Timeout | undefined;
  let lastFlushTime = 0;
  let sessionCheckTimer: NodeJS.Timeout | undefined;

  io.use((socket, next) => {
    const token: unknown = socket.handshake.auth.token;
    if (typeof token !== 'string') {
      next(new Error('SESSION_ENDED'));
      return;
    }
    limitHandshakes(() => sessions.authenticateToken(token, readDatabase)).then(
      actor => {
        if (!actor) {
          next(new Error('SESSION_ENDED'));
          return;
        }
        socket.data.actor = actor;
        next();
      },
      (error: unknown) => {
        logger.error({err: error}, 'Socket authentication failed');
        next(new Error(convertToProblem(error).code));
      },
    );
  });
  io.on('connection', joinPermittedRooms);

  /**
   * A room is named after the permission that its messages require and the operator's sites. A room for
   * each single site would deliver the events of two sites out of changeSequence order.
   */
  function joinPermittedRooms(socket: ConsoleSocket): void {
    const {sessionId, permissions, siteIds} = socket.data.actor;
    const scopeKey = getScopeKey({siteIds});
    scopesByKey.set(scopeKey, {siteIds});
    const permittedRooms = [
      socket.id,
      sessionId,
      socket.handshake.auth.mergeAcknowledgements === true
        ? MERGED_ROOM
        : SEPARATE_ROOM,
      ...['signedIn', ...permissions].map(access => `${access} ${scopeKey}`),
    ];
    for (const room of socket.rooms) {
      if (!permittedRooms.includes(room)) {
        void socket.leave(room);
      }
    }
    void socket.join(permittedRooms);
  }

  function enqueueBroadcast(message: BroadcastMessage) {
    const sites = getMessageSites(message);
    for (const [scopeKey, scope] of scopesByKey) {
      const room = `${ACCESS_BY_MESSAGE_KIND[message.kind]} ${scopeKey}`;
      if (
        io.sockets.adapter.rooms.has(room) &&
        hasSiteAccess(scope, sites, 'some')
      ) {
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
    batchTimer = undefined;
    lastFlushTime = performance.now();
    for (const [room, messages] of pendingMessagesByRoom) {
      const mergedMessages = mergeAcknowledgements(messages);
      if (mergedMessages.length === messages.length) {
        io.to(room).emit('messageBatch', messages);
      } else {
        io.to(room).except(SEPARATE_ROOM).emit('messageBatch', mergedMessages);
        io.to(room).except(MERGED_ROOM).emit('messageBatch', messages);
      }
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
        socket.data.actor = actor;
        joinPermittedRooms(socket);
        socket.emit('messageBatch', [{kind: 'session'}]);
      }
    }
  }

  const listCountsSubscribers = () =>
    [...io.sockets.sockets.values()].filter(
      socket => socket.handshake.auth.includeCounts === true,
    );

  return {
    hasCountsSubscribers: () => listCountsSubscribers().length > 0,
    publishCounts(...messageGetters) {
      const batches = groupCountsBatches(
        listCountsSubscribers(),
        messageGetters,
      );
      for (const {socketIds, messages} of batches) {
        io.to(socketIds).emit('messageBatch', messages);
      }
    },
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
    attach(httpServer) {
      io.attach(httpServer);
      sessionCheckTimer = setInterval(() => {
        checkSessions().catch((error: unknown) =>
          logger.error({err: error}, 'Session check failed'),
        );
      }, SESSION_CHECK_INTERVAL_MS);
    },
    close() {
      clearInterval(sessionCheckTimer);
      clearTimeout(batchTimer);
      flushBatch();
      io.engine.close();
    },
  };
}
