import {beforeAll, describe, expect, it} from 'vitest';
import type {Card, NewCard} from '../../src/cards/schemas.js';
import {createCard, createDoorEntry, createLevel} from '../cards/fixtures.js';
import {createEvent, storeEvent} from '../support/events.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const MONDAY_NOON = new Date('2026-01-05T12:00:00Z');
const MONDAY_NIGHT = new Date('2026-01-05T23:00:00Z');

const server = shareTestServer();
let api: SignedInOperator['api'];

beforeAll(async () => {
  ({api} = await signInOperator(server));
});

/** Creates a card that opens d12 in office hours. */
async function createOfficeCard(fields?: Partial<NewCard>): Promise<Card> {
  const level = await createLevel(api, [
    createDoorEntry('d12', 'office-hours'),
  ]);
  return createCard(api, {
    firstName: 'Mei',
    lastName: 'Lin',
    accessLevelIds: [level.id],
    ...fields,
  });
}

describe('a stored event', () => {
  it("has its source's type, name and camera, and its type's priority", async () => {
    const event = await storeEvent(server, {
      type: 'DoorForced',
      sourceId: 'd12',
    });

    expect(event).toMatchObject({
      sourceType: 'door',
      message: 'Server room',
      cameraId: 'server-room-camera',
      priority: 3,
      acknowledged: false,
    });
  });

  it('is kept when the site definition lacks its source', async () => {
    const event = await storeEvent(server, {sourceId: 'retired-panel'});

    expect(event).toMatchObject({
      sourceType: 'panel',
      message: 'retired-panel',
    });
  });

  it('names the holder of a number that the reader reports without leading zeros', async () => {
    const card = await createOfficeCard({number: '001001'});

    const event = await storeEvent(server, {
      type: 'AccessGranted',
      cardNumber: '1001',
    });

    expect(event).toMatchObject({
      cardId: card.id,
      cardNumber: '001001',
      cardholderName: 'Mei Lin',
    });
  });

  it.each(['7', 'not a number'])(
    'keeps the unknown card number "%s"',
    async cardNumber => {
      const event = await storeEvent(server, {
        type: 'AccessDenied',
        cardNumber,
        denialReason: 'unknownCard',
      });

      expect(event).toMatchObject({
        cardId: null,
        cardNumber,
        denialReason: 'unknownCard',
      });
    },
  );

  it("keeps the cardholder's name and denial reason after the card is deleted", async () => {
    const card = await createOfficeCard({state: 'suspended'});
    const {id} = await storeEvent(server, {
      type: 'AccessDenied',
      cardNumber: card.number,
      denialReason: 'unknownCard',
    });

    await api.delete(`/cards/${card.id}`).expect(204);

    expect((await api.get(`/events/${id}`)).body).toMatchObject({
      cardholderName: 'Mei Lin',
      denialReason: 'cardSuspended',
    });
  });
});

describe("a denial's reason", () => {
  it.each([
    [{state: 'suspended'}, 'unknownCard', 'cardSuspended'],
    [{state: 'lost'}, 'unknownCard', 'cardLost'],
    [{expiresOn: '2026-01-04'}, 'outsideSchedule', 'cardExpired'],
    [{validFrom: '2026-01-06'}, 'outsideSchedule', 'cardNotYetValid'],
    [{}, 'noAccessLevel', 'outsideSchedule'],
    [{}, 'wrongPin', 'wrongPin'],
  ] as const)(
    'for a card with %j, reported at night as %s, is %s',
    async (fields, denialReason, expectedReason) => {
      const {number: cardNumber} = await createOfficeCard(fields);

      const event = await storeEvent(server, {
        type: 'AccessDenied',
        time: MONDAY_NIGHT,
        cardNumber,
        denialReason,
      });

      expect(event.denialReason).toBe(expectedReason);
    },
  );

  it('is noAccessLevel at a door that none of the levels lists', async () => {
    const {number: cardNumber} = await createOfficeCard();

    const event = await storeEvent(server, {
      type: 'AccessDenied',
      sourceId: 'd1',
      cardNumber,
      denialReason: 'unknownCard',
    });

    expect(event.denialReason).toBe('noAccessLevel');
  });

  it("stays the controller's when the card record would grant access", async () => {
    const {number: cardNumber} = await createOfficeCard();

    const event = await storeEvent(server, {
      type: 'AccessDenied',
      time: MONDAY_NOON,
      cardNumber,
      denialReason: 'unknownCard',
    });

    expect(event.denialReason).toBe('unknownCard');
  });

  it('stays outsideSchedule when the card was suspended before the controller uploaded the event', async () => {
    const {number: cardNumber} = await createOfficeCard({state: 'suspended'});

    const event = await storeEvent(server, {
      type: 'AccessDenied',
      time: MONDAY_NIGHT,
      cardNumber,
      denialReason: 'outsideSchedule',
    });

    expect(event.denialReason).toBe('outsideSchedule');
  });
});

describe('a controller checkpoint', () => {
  it('is null before the first upload', async () => {
    expect(await server.context.events.getLastEventIndex('c1')).toBeNull();
  });

  it('holds the largest 32-bit index', async () => {
    const {events} = server.context;

    await events.ingest([createEvent()], {
      controllerId: 'c2',
      eventIndex: 0xffff_ffff,
    });

    expect(await events.getLastEventIndex('c2')).toBe(0xffff_ffff);
  });

  it('takes the last of several concurrent values, even a lower one', async () => {
    const {events} = server.context;

    await Promise.all(
      [90, 91, 2].map(eventIndex =>
        events.ingest([], {controllerId: 'c3', eventIndex}),
      ),
    );

    expect(await events.getLastEventIndex('c3')).toBe(2);
  });

  it('commits together with its events or not at all', async () => {
    const {events} = server.context;

    const ingestion = events.ingest([createEvent({sourceId: 'd13'})], {
      controllerId: 'c4',
      eventIndex: 1e30,
    });

    await expect(ingestion).rejects.toThrow('bigint');
    expect((await api.get('/events?sourceId=d13')).body.items).toEqual([]);
  });
});

describe('concurrent submissions', () => {
  it('are stored although one of them has an invalid time', async () => {
    const times = [new Date(), new Date(NaN), new Date()];

    const results = await Promise.allSettled(
      times.map(time => server.context.events.ingest([createEvent({time})])),
    );

    expect(results.map(result => result.status)).toEqual([
      'fulfilled',
      'rejected',
      'fulfilled',
    ]);
  });
});
