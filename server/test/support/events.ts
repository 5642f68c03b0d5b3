import {
  findChangedEvents,
  findLatestChangeSequence,
} from '../../src/events/repository.js';
import type {SecurityEvent} from '../../src/events/schemas.js';
import type {NewEvent} from '../../src/events/writer.js';
import type {SocketMessage} from '../../src/realtime/messages.js';
import type {TestServer} from './testServer.js';

/** Defaults to an alarm at the server room, now. */
export function createEvent(fields?: Partial<NewEvent>): NewEvent {
  return {type: 'DoorForced', sourceId: 'd12', time: new Date(), ...fields};
}

/** Ingests one event and resolves with it as stored. */
export async function storeEvent(
  {context}: TestServer,
  fields?: Partial<NewEvent>,
): Promise<SecurityEvent> {
  const event = createEvent(fields);
  const sequence = await findLatestChangeSequence(context.database);
  await context.events.ingest([event]);
  const changes = await findChangedEvents(context.database, sequence, 100);
  const storedEvent = changes.find(({type}) => type === event.type);
  if (!storedEvent) {
    throw new Error(
      `No ${event.type} event follows changeSequence ${sequence}`,
    );
  }
  return storedEvent;
}

export function listEventMessages(messages: SocketMessage[]) {
  return messages.filter(message => message.kind === 'event');
}

export function listIds(items: {id: string}[]): string[] {
  return items.map(item => item.id);
}
