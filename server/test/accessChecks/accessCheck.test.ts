import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import type {Card} from '../../src/cards/schemas.js';
import {
  createCard,
  createDoorEntry,
  createLevel,
  createSyncedCard,
  postReplacement,
} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const MONDAY_MORNING = '2027-07-05T07:30:00Z';
const SUNDAY_MORNING = '2027-07-04T07:30:00Z';
const OFFICE_HOURS_ENTRIES = [createDoorEntry('d12', 'office-hours')];

const server = shareTestServer();
let api: supertest.Agent;

beforeEach(async () => {
  ({api} = await signInOperator(server));
});

function getCheck(agent: supertest.Agent, card: Card, query: object = {}) {
  return agent
    .get(`/cards/${card.id}/access-check`)
    .query({doorId: 'd12', time: MONDAY_MORNING, ...query});
}

describe('the access check', () => {
  it('reports the unlock schedule of a door that refuses the card', async () => {
    const card = await createCard(api, {});

    const response = await getCheck(api, card, {doorId: 'd1'});

    expect(response.body).toMatchObject({
      isGranted: false,
      unlockCause: 'schedule',
    });
  });

  it('names the levels and schedules that include the door', async () => {
    const levels = [
      await createLevel(api, OFFICE_HOURS_ENTRIES, 'Engineering'),
      await createLevel(api, [createDoorEntry('d12', 'cleaning')], 'Cleaners'),
      await createLevel(api, [createDoorEntry('d1')], 'Lobby'),
    ];
    const card = await createCard(api, {
      accessLevelIds: levels.map(({id}) => id),
    });

    const response = await getCheck(api, card);

    expect(response.body).toMatchObject({
      isGranted: true,
      doorName: 'Server room',
      grants: [
        {accessLevelName: 'Cleaners', isActive: false},
        {
          accessLevelName: 'Engineering',
          isActive: true,
          schedule: {name: 'Office hours', intervals: [{start: '08:00'}]},
        },
      ],
    });
  });

  it.each([
    ['outsideSchedule', {}, {time: SUNDAY_MORNING}],
    ['noAccessLevel', {}, {doorId: 'north-3'}],
    ['cardSuspended', {state: 'suspended'}, {}],
    ['cardExpired', {expiresOn: '2027-07-04'}, {}],
    ['cardNotYetValid', {validFrom: '2027-07-06'}, {}],
    ['unknownCard', {}, {cardNumber: '1'}],
  ] as const)(
    'explains a denial as %s',
    async (denialReason, fields, query) => {
      const {card} = await createSyncedCard(api, fields, OFFICE_HOURS_ENTRIES);

      const response = await getCheck(api, card, query);

      expect(response.body).toMatchObject({isGranted: false, denialReason});
    },
  );

  it('lists the other levels that allow the door at that time, the smallest first', async () => {
    await createLevel(
      api,
      [createDoorEntry('d10'), createDoorEntry('d1')],
      'Archive and lobby',
    );
    await createLevel(api, [createDoorEntry('d10')], 'Records');
    await createLevel(api, [createDoorEntry('d10', 'cleaning')], 'Evenings');
    const card = await createCard(api);

    const response = await getCheck(api, card, {doorId: 'd10'});

    expect(response.body.otherGrants).toMatchObject([
      {accessLevelName: 'Records'},
      {accessLevelName: 'Archive and lobby'},
    ]);
  });

  it('lists no other level for a card that is itself invalid', async () => {
    await createLevel(api);
    const card = await createCard(api, {state: 'suspended'});

    const response = await getCheck(api, card);

    expect(response.body.otherGrants).toEqual([]);
  });

  it('lists no other level to an operator without levels.view', async () => {
    const viewer = await signInOperator(server, ['cards.view']);
    await createLevel(api);
    const card = await createCard(api);

    const response = await getCheck(viewer.api, card);

    expect(response.body.otherGrants).toEqual([]);
  });

  it('explains a replaced number as a lost card', async () => {
    const {card} = await createSyncedCard(api);
    await postReplacement(api, card);

    const response = await getCheck(api, card, {cardNumber: card.number});

    expect(response.body.denialReason).toBe('cardLost');
  });

  it('responds 404 for an unknown door', async () => {
    const card = await createCard(api);

    const response = await getCheck(api, card, {doorId: 'd999'});

    expect(response.status).toBe(404);
  });

  it('is open to events.view once the card has been denied', async () => {
    const guard = await signInOperator(server, ['events.view']);
    const card = await createCard(api);
    await server.simulator.swipeCard('d12', card.number);

    const response = await getCheck(guard.api, card);

    expect(response.body.denialReason).toBe('noAccessLevel');
  });

  it('is closed to events.view for any other card', async () => {
    const guard = await signInOperator(server, ['events.view']);
    const card = await createCard(api);

    const response = await getCheck(guard.api, card);

    expect(response.status).toBe(403);
  });
});
