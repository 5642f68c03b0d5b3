import {io} from 'socket.io-client';
import type supertest from 'supertest';
import {onTestFinished} from 'vitest';
import type {Door} from '../../src/equipment/schemas.js';
import type {EventChanges, SecurityEvent} from '../../src/events/schemas.js';
import type {SocketMessage} from '../../src/realtime/messages.js';

const RETRY_DELAY_MS = 100;

export async function readEventChanges(
  api: supertest.Agent,
  afterSequence: number,
): Promise<SecurityEvent[]> {
  const {items, nextCursor, changeSequence}: EventChanges = (
    await api
      .get('/events/changes')
      .query({afterSequence, limit: 200})
      .expect(200)
  ).body;
  return nextCursor === null
    ? items
    : [...items, ...(await readEventChanges(api, changeSequence))];
}

/** A client that follows the catch-up protocol of docs/api.md, and never reloads its events. */
export function startLiveConsole(
  url: string,
  token: string,
  api: supertest.Agent,
) {
  const eventsById = new Map<string, SecurityEvent>();
  const doorsById = new Map<string, Door>();
  let changeSequence = 0;
  let isCaughtUp = false;
  let retryTimer: NodeJS.Timeout | undefined;
  let isClosed = false;

  function applyEvent(event: SecurityEvent) {
    const knownSequence = eventsById.get(event.id)?.changeSequence ?? 0;
    if (event.changeSequence > knownSequence) {
      eventsById.set(event.id, event);
    }
  }

  function applyDoor(door: Door) {
    if (door.revision > (doorsById.get(door.id)?.revision ?? 0)) {
      doorsById.set(door.id, door);
    }
  }

  const socket = io(url, {
    auth: {token},
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });

  async function catchUp() {
    const connectionId = socket.id;
    const events = await readEventChanges(api, changeSequence);
    const doors: Door[] = (await api.get('/doors').expect(200)).body.items;
    events.forEach(applyEvent);
    doors.forEach(applyDoor);
    if (socket.id === connectionId) {
      changeSequence = events.at(-1)?.changeSequence ?? changeSequence;
      isCaughtUp = true;
    }
  }

  function scheduleRetry() {
    isCaughtUp = false;
    clearTimeout(retryTimer);
    if (!isClosed) {
      retryTimer = setTimeout(() => socket.connect(), RETRY_DELAY_MS);
    }
  }

  socket.on('connect', () => catchUp().catch(() => socket.disconnect()));
  socket.on('disconnect', scheduleRetry);
  socket.on('connect_error', scheduleRetry);
  socket.on('messageBatch', (messages: SocketMessage[]) => {
    for (const message of messages) {
      if (message.kind === 'door') {
        applyDoor(message);
      } else if (message.kind === 'event') {
        applyEvent(message);
        changeSequence = isCaughtUp ? message.changeSequence : changeSequence;
      }
    }
  });
  onTestFinished(() => {
    isClosed = true;
    clearTimeout(retryTimer);
    socket.close();
  });

  return {
    isConnected: () => socket.connected,
    getDoorState: (doorId: string) => doorsById.get(doorId)?.state,
    listEvents: () =>
      [...eventsById.values()].sort(
        (a, b) => a.changeSequence - b.changeSequence,
      ),
  };
}
