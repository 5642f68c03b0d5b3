import {DateTime} from 'luxon';
import {beforeAll, describe, expect, it} from 'vitest';
import {createCardholders} from '../../dev/seed/cardholders.js';
import {seedDemoData} from '../../dev/seed/demoData.js';
import {seedOperators} from '../../dev/seed/operators.js';
import {createRandom} from '../../dev/seed/random.js';
import type {SecurityEvent} from '../../src/events/schemas.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const SEED_TIMEOUT_MS = 180_000;

const server = shareTestServer();
let api: SignedInOperator['api'];

beforeAll(async () => {
  await seedOperators(server.context.database);
  await seedDemoData(server.context, server.simulator);
  ({api} = await signInOperator(server));
}, SEED_TIMEOUT_MS);

describe('the demo data', () => {
  it('has a forced, a held-open and an offline door, and d12 locked', () => {
    const doors = server.context.equipment.listDoors();

    const statesById = Object.fromEntries(
      doors.map(({id, state}) => [id, state]),
    );

    expect(statesById).toMatchObject({
      d8: 'heldOpen',
      d12: 'locked',
      d17: 'offline',
      d18: 'forced',
    });
  });

  it('has the alarms of two open doors, a lost card and a faulty contact', async () => {
    const response = await api.get('/alarm-groups');

    expect(response.body.items).toMatchObject([
      {type: 'DoorForced', sourceId: 'd18'},
      {type: 'LostCardUsed', sourceId: 'd2'},
      {type: 'DoorForced', sourceId: 'd16', count: 12},
      {type: 'DoorHeldOpen', sourceId: 'd8'},
    ]);
  });

  it('has its cards on the controllers', async () => {
    const event = await server.simulator.swipeCard('d11', '10452');

    expect(event.type).toBe('AccessGranted');
  });

  it('has denials that the access check confirms', async () => {
    const denials: SecurityEvent[] = (
      await api.get('/events?type=AccessDenied&sourceType=door&limit=20')
    ).body.items;

    const checks = await Promise.all(
      denials.map(({cardId, sourceId, time}) =>
        api
          .get(`/cards/${cardId}/access-check`)
          .query({doorId: sourceId, time})
          .expect(200),
      ),
    );

    expect(checks.map(({body}) => body.isGranted)).toEqual(
      Array(20).fill(false),
    );
  });

  it('draws the same cardholders from the same seed', () => {
    const today = DateTime.now().startOf('day');
    const describeCardholders = () =>
      createCardholders(createRandom(1), today).map(
        card => `${card.number} ${card.lastName} ${card.state}`,
      );

    expect(describeCardholders()).toEqual(describeCardholders());
  });
});
