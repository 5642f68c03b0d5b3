import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import type {Card} from '../../src/cards/schemas.js';
import type {NewEvent} from '../../src/events/writer.js';
import {
  createCard,
  createCardNumber,
  createSyncedCard,
  getCard,
  postLoan,
  postReplacement,
  putCard,
} from '../cards/fixtures.js';
import {stepClockByMinutes} from '../support/clock.js';
import {createEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {createMute, deleteAlarmState, listGroups} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;

beforeEach(async () => {
  await deleteAlarmState(server);
  ({api} = await signInOperator(server));
});

const createSwipe = (cardNumber: string, fields?: Partial<NewEvent>) =>
  createEvent({type: 'AccessDenied', cardNumber, ...fields});

const ingestEvents = (...events: NewEvent[]) =>
  server.context.events.ingest(events);

const getTime = (second: number) =>
  new Date(Date.UTC(2026, 0, 5, 7, 0, second));

async function setState(card: Card, state: Card['state']) {
  await putCard(api, await getCard(api, card.id), {state}).expect(200);
}

/** A time after the previous request's transaction, which the database's own clock dates. */
async function getDatabaseTime(): Promise<Date> {
  const {rows} = await server.context.database.query(
    'SELECT pg_sleep(0.002), clock_timestamp() AS time',
  );
  return rows[0].time;
}

describe('a blocked card', () => {
  it.each([
    ['lost', 'LostCardUsed', 3],
    ['suspended', 'SuspendedCardUsed', 2],
  ] as const)(
    'raises an alarm with its holder and camera when it is %s',
    async (state, type, priority) => {
      const card = await createCard(api);
      await setState(card, state);

      await server.simulator.swipeCard('d12', card.number);

      expect(await listGroups(api)).toMatchObject([
        {
          type,
          priority,
          latestAlarm: {
            cardholderName: 'Sam Marino',
            cameraId: 'server-room-camera',
          },
        },
      ]);
    },
  );

  it('keeps its denial as an event of its own', async () => {
    const card = await createCard(api);
    await setState(card, 'lost');

    await ingestEvents(createSwipe(card.number));

    const {body} = await api.get('/events?type=AccessDenied');
    expect(body.items).toMatchObject([{denialReason: 'cardLost', priority: 1}]);
  });

  it('raises an alarm for a replaced number, and none for the new one', async () => {
    const card = await createCard(api);
    const {number} = (await postReplacement(api, card)).body;

    await ingestEvents(createSwipe(card.number), createSwipe(number));

    expect(await listGroups(api)).toMatchObject([
      {type: 'LostCardUsed', count: 1, latestAlarm: {cardNumber: card.number}},
    ]);
  });

  it('says so when a controller admitted it', async () => {
    const card = await createCard(api);
    await setState(card, 'lost');
    const time = await getDatabaseTime();

    await ingestEvents(createSwipe(card.number, {type: 'AccessGranted', time}));

    expect(await listGroups(api)).toMatchObject([
      {type: 'LostCardUsed', latestAlarm: {details: {wasGranted: true}}},
    ]);
  });

  it('marks its group as granted when a denial follows the grant', async () => {
    const card = await createCard(api);
    await setState(card, 'lost');
    const time = await getDatabaseTime();

    await ingestEvents(
      createSwipe(card.number, {type: 'AccessGranted', time}),
      createSwipe(card.number, {time}),
    );

    expect(await listGroups(api)).toMatchObject([{count: 2, wasGranted: true}]);
  });

  it('raises one alarm for the floors of one swipe in a cab', async () => {
    const card = await createCard(api);
    await setState(card, 'lost');
    const grant = {
      type: 'AccessGranted',
      time: await getDatabaseTime(),
    } as const;
    const swipeAt = (sourceId: string) =>
      createSwipe(card.number, {...grant, sourceId});

    await ingestEvents(swipeAt('north-2'), swipeAt('north-3'));
    await ingestEvents(swipeAt('north-4'));

    expect(await listGroups(api)).toMatchObject([{count: 1}]);
  });
});

describe('a backlogged swipe', () => {
  it('raises no alarm when it precedes the loss', async () => {
    const card = await createCard(api);
    await setState(card, 'lost');
    const time = new Date(Date.now() - 60_000);

    await ingestEvents(createSwipe(card.number, {type: 'AccessGranted', time}));

    expect(await listGroups(api)).toEqual([]);
  });

  it('raises an alarm when it falls in a suspension that has ended', async () => {
    const card = await createCard(api);
    await setState(card, 'suspended');
    const time = await getDatabaseTime();
    await setState(card, 'active');
    stepClockByMinutes(5);

    await ingestEvents(createSwipe(card.number, {time}));

    expect(await listGroups(api)).toMatchObject([
      {type: 'SuspendedCardUsed', lastTime: time.toISOString()},
    ]);
  });

  it('raises an alarm for the spare of a suspended borrower', async () => {
    const {card} = await createSyncedCard(api);
    const number = createCardNumber();
    await postLoan(api, card, {number}).expect(200);
    await setState(card, 'suspended');
    const time = await getDatabaseTime();

    await ingestEvents(createSwipe(number, {type: 'AccessGranted', time}));

    expect(await listGroups(api)).toMatchObject([
      {type: 'SuspendedCardUsed', latestAlarm: {cardId: card.id}},
    ]);
  });
});

describe('repeated denials', () => {
  const createUnknownSwipes = (seconds: number[], sourceId = 'd12') =>
    seconds.map(second =>
      createSwipe(createCardNumber(), {sourceId, time: getTime(second)}),
    );

  it('raise an alarm at the fifth of one card, at any doors', async () => {
    const card = await createCard(api);

    for (const sourceId of ['d8', 'd9', 'd10', 'd11', 'd12']) {
      await ingestEvents(createSwipe(card.number, {sourceId}));
    }

    expect(await listGroups(api)).toMatchObject([
      {type: 'RepeatedDenials', priority: 2, sourceId: 'd12', count: 1},
    ]);
  });

  it.each([
    ['four in two minutes', [0, 1, 2, 3], 0],
    ['five in more than two minutes', [0, 30, 60, 90, 121], 0],
    ['five in two minutes', [0, 30, 60, 90, 120], 1],
    ['ten in two minutes', [0, 1, 2, 3, 4, 5, 6, 7, 8, 9], 1],
    ['two separate series', [0, 1, 2, 3, 4, 600, 601, 602, 603, 604], 2],
  ])('of unknown cards: %s', async (_name, seconds, expectedCount) => {
    await ingestEvents(...createUnknownSwipes(seconds));

    const [group] = await listGroups(api, {type: 'RepeatedUnknownCards'});
    expect(group?.count ?? 0).toBe(expectedCount);
  });

  it('raise no second alarm within two minutes of a stored one', async () => {
    await ingestEvents(...createUnknownSwipes([0, 1, 2, 3, 4]));

    await ingestEvents(...createUnknownSwipes([5, 6, 7, 8, 9]));

    expect(await listGroups(api)).toMatchObject([{count: 1}]);
  });

  it('raise an alarm at another door after a muted one', async () => {
    const {number} = await createCard(api);
    await createMute(api, {type: 'RepeatedDenials'});
    const createDenials = (sourceId: string) =>
      Array.from({length: 5}, () =>
        createSwipe(number, {sourceId, time: new Date()}),
      );
    await ingestEvents(...createDenials('d12'));

    await ingestEvents(...createDenials('d11'));

    expect(await listGroups(api)).toMatchObject([
      {type: 'RepeatedDenials', sourceId: 'd11', count: 1},
    ]);
  });

  it('raise one alarm at another door after a muted one in the same backlog', async () => {
    const {number} = await createCard(api);
    await createMute(api, {type: 'RepeatedDenials'});
    const sourceIds = [...Array(5).fill('d12'), 'd11', 'd12', 'd10'];

    await ingestEvents(
      ...sourceIds.map(sourceId =>
        createSwipe(number, {sourceId, time: new Date()}),
      ),
    );

    expect(await listGroups(api)).toMatchObject([
      {type: 'RepeatedDenials', sourceId: 'd11', count: 1},
    ]);
  });

  it('count a backlog together with later denials', async () => {
    await ingestEvents(...createUnknownSwipes([60, 70, 80]));

    await ingestEvents(...createUnknownSwipes([0, 10]));

    expect(await listGroups(api)).toMatchObject([{count: 1}]);
  });

  it('of unknown cards are counted for each door', async () => {
    await ingestEvents(
      ...createUnknownSwipes([0, 1, 2]),
      ...createUnknownSwipes([3, 4], 'd11'),
    );

    expect(await listGroups(api)).toEqual([]);
  });

  it('of unknown cards are counted for a whole cab', async () => {
    await ingestEvents(...createUnknownSwipes([0, 10, 20], 'north-2'));

    await ingestEvents(...createUnknownSwipes([30, 40], 'north-3'));

    expect(await listGroups(api)).toMatchObject([{count: 1}]);
  });

  it('count a swipe in a cab once, not once for each floor', async () => {
    await server.simulator.swipeCardInCab('north', createCardNumber());

    expect(await listGroups(api)).toEqual([]);
  });
});
