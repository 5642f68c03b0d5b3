import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {randomUUID} from 'node:crypto';
import type {Card} from '../../src/cards/schemas.js';
import {updateCardUsage} from '../../src/cards/usageRepository.js';
import {setClock} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {createCard, createSyncedCard, getCard} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;

beforeEach(async () => {
  setClock('2027-01-11T12:57:00Z');
  ({api} = await signInOperator(server));
});

async function listIds(query: object): Promise<string[]> {
  const cards: Card[] = (await api.get('/cards').query(query).expect(200)).body
    .items;
  return cards.map(card => card.id);
}

async function storeSwipe(
  card: Card,
  time: string,
  type: 'AccessGranted' | 'AccessDenied' = 'AccessGranted',
) {
  await server.context.events.ingest([
    {type, sourceId: 'd12', cardNumber: card.number, time: new Date(time)},
  ]);
  await updateCardUsage(server.context.database);
}

describe('lastUsedAt', () => {
  it('is the latest granted swipe, whatever the order of arrival', async () => {
    const card = await createCard(api);

    await storeSwipe(card, '2027-01-10T09:00:00Z');
    await storeSwipe(card, '2027-01-09T09:00:00Z');
    await storeSwipe(card, '2027-01-11T09:00:00Z', 'AccessDenied');

    expect(await getCard(api, card.id)).toMatchObject({
      lastUsedAt: '2027-01-10T09:00:00.000Z',
      revision: card.revision,
    });
  });
});

describe('the list', () => {
  it('counts neither a used nor a new card as unused', async () => {
    const department = randomUUID();
    const [unusedCard, usedCard] = [
      await createCard(api, {department}),
      await createCard(api, {department}),
    ];
    await server.context.database.query(
      "UPDATE cards SET created_at = '2026-01-01' WHERE department = $1",
      [department],
    );
    await createCard(api, {department});
    await storeSwipe(unusedCard, '2026-12-01T09:00:00Z');
    await storeSwipe(usedCard, '2027-01-04T09:00:00Z');

    expect(await listIds({department, unusedForDays: 30})).toEqual([
      unusedCard.id,
    ]);
  });

  it('lists the active cards that expire within the days', async () => {
    const department = randomUUID();
    const card = await createCard(api, {department, expiresOn: '2027-02-10'});
    await createCard(api, {department, expiresOn: '2027-02-11'});
    await createCard(api, {department, expiresOn: '2027-01-10'});
    await createCard(api, {department, expiresOn: '2027-01-20', state: 'lost'});

    expect(await listIds({department, expiresWithinDays: 30})).toEqual([
      card.id,
    ]);
  });

  it('names each department once', async () => {
    await createCard(api, {department: 'Sales'});
    await createCard(api, {department: 'Sales'});

    const names: string[] = (await api.get('/departments').expect(200)).body
      .items;

    expect(names.filter(name => name === 'Sales')).toHaveLength(1);
  });
});

describe('GET /expiring-cards', () => {
  it('returns the earliest expiries, whatever the names', async () => {
    setClock('2031-03-01T12:00:00Z');
    ({api} = await signInOperator(server));
    await createCard(api, {lastName: 'Abbot', expiresOn: '2031-03-20'});
    await createCard(api, {lastName: 'Baker', expiresOn: '2031-02-27'});
    await createCard(api, {lastName: 'Young', expiresOn: '2031-03-04'});
    await createCard(api, {lastName: 'Zhang', expiresOn: '2031-03-03'});

    const cards: Card[] = (await api.get('/expiring-cards?limit=2').expect(200))
      .body.items;

    expect(cards.map(card => card.lastName)).toEqual(['Zhang', 'Young']);
  });
});

describe('cards.lookup', () => {
  it('finds a person by name, without the personnel fields', async () => {
    const guard = await signInOperator(server, ['cards.lookup']);
    const card = await createCard(api, {
      lastName: 'Quintero',
      department: 'Sales',
      notes: 'Private',
      email: 'q@example.com',
    });

    const results = [
      (await guard.api.get('/cards?search=quintero').expect(200)).body.items[0],
      await getCard(guard.api, card.id),
    ];

    expect(results).toEqual(
      Array(2).fill({...card, notes: undefined, email: undefined}),
    );
  });

  it.each(['', '?search=%20', '?search=a&state=lost'])(
    'does not allow /cards%s',
    async query => {
      const guard = await signInOperator(server, ['cards.lookup']);

      await guard.api.get(`/cards${query}`).expect(403);
    },
  );

  it("reads the doors and hours of the card's levels", async () => {
    const guard = await signInOperator(server, ['cards.lookup']);
    const {card, level} = await createSyncedCard(api);
    const doorName = server.context.installation.doors.find(
      ({id}) => id === 'd12',
    )?.name;

    const {body} = await guard.api.get(`/cards/${card.id}/grants`).expect(200);

    expect(body).toMatchObject({
      levels: [
        {
          name: level.name,
          grants: [
            {schedule: {id: 'always'}, doorNames: [doorName], floorNames: []},
          ],
        },
      ],
      unsyncedAccessPointNames: [],
    });
  });
});

it('lists the unenrolled numbers that one door has read since a time', async () => {
  const {number: enrolledNumber} = await createCard(api);
  const swipes = [
    ['d12', '91', '12:55'],
    ['d11', '92', '12:56'],
    ['d12', enrolledNumber, '12:56'],
    ['d12', '93', '12:56'],
  ] as const;
  await server.context.events.ingest(
    swipes.map(([sourceId, cardNumber, time]) => ({
      type: 'AccessDenied',
      sourceId,
      cardNumber,
      time: new Date(`2027-01-11T${time}:00Z`),
    })),
  );

  const {body} = await api
    .get('/unknown-cards?doorId=d12&since=2027-01-11T12:56:00Z')
    .expect(200);

  expect(body.items).toMatchObject([{number: '93'}]);
});
