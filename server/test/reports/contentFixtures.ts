import {vi} from 'vitest';
import type {NewEvent} from '../../src/events/writer.js';
import type {SignedInOperator} from '../support/operators.js';
import type {TestServer} from '../support/testServer.js';

export function createEvent(
  type: NewEvent['type'],
  time: string,
  cardNumber?: string,
): NewEvent {
  return {type, time: new Date(time), sourceId: 'd12', cardNumber};
}

/** Stores a level, four cards, and events on both sides of the limits of July 2026. */
export async function seedCardsAndEvents(
  server: TestServer,
  api: SignedInOperator['api'],
): Promise<void> {
  // A card report of July needs cards from before then.
  vi.setSystemTime('2026-06-01T11:00:00Z');
  const {body: level} = await api
    .post('/access-levels')
    .send({
      name: 'Staff',
      entries: [{targetType: 'door', targetId: 'd12', scheduleId: 'always'}],
    })
    .expect(201);
  for (const card of [
    {
      number: '00000000000000001001',
      firstName: 'Zoë',
      lastName: 'Иванова',
      pin: '918273',
      accessLevelIds: [level.id],
    },
    {
      number: '2',
      firstName: '=1+1',
      lastName: '<b>',
      expiresOn: '2026-07-01',
    },
    {
      number: '3',
      firstName: 'Expired',
      lastName: 'Before',
      expiresOn: '2026-06-30',
    },
    {
      number: '4',
      firstName: 'Valid',
      lastName: 'After',
      validFrom: '2026-08-01',
    },
  ]) {
    await api.post('/cards').send(card).expect(201);
  }
  vi.useRealTimers();
  await server.context.events.ingest([
    createEvent('ExitRequested', '2026-06-30T23:59:59+01:00'),
    createEvent('AccessGranted', '2026-07-01T00:00:00+01:00', '1001'),
    createEvent('DoorForced', '2026-07-31T23:59:59.999+01:00'),
    createEvent('DoorHeldOpen', '2026-08-01T00:00:00+01:00'),
  ]);
}
