import {beforeAll, describe, expect, it} from 'vitest';
import type {SecurityEvent} from '../../src/events/schemas.js';
import type {NewEvent} from '../../src/events/writer.js';
import {listIds, storeEvent} from '../support/events.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';

const server = shareTestServer();

/** Oldest first, a minute apart from 10:00. */
const FIXTURES = {
  grant: {type: 'AccessGranted', sourceId: 'd1', cardNumber: '1001'},
  denial: {type: 'AccessDenied', sourceId: 'north-3', cardNumber: '999'},
  acknowledgedAlarm: {type: 'DoorForced', sourceId: 'd1'},
  panelAlarm: {type: 'PanelTamper', sourceId: 'c1'},
  exit: {type: 'ExitRequested', sourceId: 'd2'},
} satisfies Record<string, Partial<NewEvent>>;

const namesById = new Map<string, string>();
let api: SignedInOperator['api'];
let cardId: string;

beforeAll(async () => {
  ({api} = await signInOperator(server));
  const card = {number: '1001', firstName: 'Mei', lastName: 'Lin'};
  cardId = (await api.post('/cards').send(card).expect(201)).body.id;
  // Stored newest first, so that the order of the ids is not the order of the times.
  for (const [index, [name, fields]] of [
    ...Object.entries(FIXTURES).entries(),
  ].reverse()) {
    const time = new Date(Date.UTC(2026, 0, 5, 10, index));
    const {id} = await storeEvent(server, {...fields, time});
    namesById.set(id, name);
    if (name === 'acknowledgedAlarm') {
      await api.post(`/events/${id}/acknowledgement`).send({}).expect(200);
    }
  }
});

async function listFixtureNames(query: string) {
  const {body} = await api.get(`/events?${query}`).expect(200);
  return listIds(body.items).flatMap(id => namesById.get(id) ?? []);
}

describe('GET /events', () => {
  it('lists events oldest first on request', async () => {
    expect(await listFixtureNames('order=oldestFirst')).toEqual(
      Object.keys(FIXTURES),
    );
  });

  it('continues an oldest-first list of several types from its cursor', async () => {
    const query =
      'order=oldestFirst&type=DoorForced,AccessGranted,ExitRequested&limit=1';
    const {body} = await api.get(`/events?${query}`).expect(200);

    expect(
      await listFixtureNames(`${query}&cursor=${body.nextCursor}`),
    ).toEqual(['acknowledgedAlarm']);
  });

  it('lists events newest first', async () => {
    expect(await listFixtureNames('')).toEqual(Object.keys(FIXTURES).reverse());
  });

  it.each([
    ['type=AccessDenied', ['denial']],
    ['type=AccessGranted&type=PanelTamper', ['panelAlarm', 'grant']],
    ['type=AccessGranted,PanelTamper', ['panelAlarm', 'grant']],
    ['type=AccessGranted,AccessGranted', ['grant']],
    ['sourceType=floor', ['denial']],
    ['sourceType=card', ['denial', 'grant']],
    ['sourceType=card&type=AccessGranted,ExitRequested', ['grant']],
    ['sourceType=card&type=ExitRequested', []],
    ['sourceId=d1', ['acknowledgedAlarm', 'grant']],
    ['sourceId=d1&type=DoorForced,PanelTamper', ['acknowledgedAlarm']],
    ['sourceId=unknown', []],
    ['isAlarm=true', ['panelAlarm', 'acknowledgedAlarm']],
    ['isAlarm=true&sourceId=d1', ['acknowledgedAlarm']],
    ['isAlarm=true&type=AccessGranted,DoorForced', ['acknowledgedAlarm']],
    ['isAlarm=true&type=AccessGranted', []],
    ['isAlarm=false&sourceId=d1', ['acknowledgedAlarm', 'grant']],
    ['isUnacknowledged=true', ['panelAlarm']],
    ['isUnacknowledged=true&type=DoorForced,PanelTamper', ['panelAlarm']],
    ['isUnacknowledged=true&type=DoorForced,AccessGranted', []],
    ['isUnacknowledged=false&sourceId=d1', ['acknowledgedAlarm', 'grant']],
    [
      'from=2026-01-05T10:01:00Z&to=2026-01-05T10:02:00Z',
      ['acknowledgedAlarm', 'denial'],
    ],
    ['to=2026-01-04T11:00:00-23:00', ['grant']],
  ])('filters by %s', async (query, expectedNames) => {
    expect(await listFixtureNames(query)).toEqual(expectedNames);
  });

  it.each([
    ['', ['grant']],
    ['&type=AccessGranted,AccessDenied', ['grant']],
    ['&type=AccessDenied', []],
  ])('filters by cardId%s', async (query, expectedNames) => {
    expect(await listFixtureNames(`cardId=${cardId}${query}`)).toEqual(
      expectedNames,
    );
  });

  it.each([
    ['sourceId=d20', 'd20', 'ExitRequested', 'AccessGranted'],
    ['type=DoorClosed,DoorHeldOpen', 'd21', 'DoorClosed', 'DoorHeldOpen'],
  ] as const)(
    'pages through events of one instant without a gap or a repeat, filtered by %s',
    async (query, sourceId, firstType, secondType) => {
      const time = new Date('2025-06-01T12:00:00Z');
      const events: SecurityEvent[] = [];
      for (const type of [
        firstType,
        secondType,
        firstType,
        firstType,
        secondType,
      ]) {
        events.unshift(await storeEvent(server, {type, sourceId, time}));
      }

      const pages = [(await api.get(`/events?${query}&limit=2`)).body];
      while (pages.at(-1).nextCursor) {
        const cursor = pages.at(-1).nextCursor;
        pages.push(
          (await api.get(`/events?${query}&limit=2&cursor=${cursor}`)).body,
        );
      }

      expect(listIds(pages.flatMap(page => page.items))).toEqual(
        listIds(events),
      );
    },
  );

  it('reports the latest changeSequence even when no event matches', async () => {
    const event = await storeEvent(server, {type: 'FireAlarm'});

    const {body} = await api.get('/events?sourceId=unknown');

    expect(body.changeSequence).toBeGreaterThanOrEqual(event.changeSequence);
  });

  it.each([
    'type=Unknown',
    'type=',
    'type[]=DoorForced',
    'sourceId=%00',
    'cardId=7',
    'from=yesterday',
    'from=2026-01-02T00:00:00Z&to=2026-01-01T00:00:00Z',
    'limit=201',
    'cursor=garbage',
  ])('responds 400 to %s', async query => {
    const response = await api.get(`/events?${query}`);

    expect(response.body).toMatchObject({status: 400, code: 'INVALID_REQUEST'});
  });
});

describe('GET /events/{id}', () => {
  it('returns the event', async () => {
    const event = await storeEvent(server, {type: 'FireAlarm'});

    const response = await api.get(`/events/${event.id}`);

    expect(response.body).toEqual(event);
  });

  it.each([
    ['999999', 404],
    ['e1', 400],
    ['9'.repeat(19), 400],
  ])('responds to the id %s with %i', async (id, status) => {
    const response = await api.get(`/events/${id}`);

    expect(response.status).toBe(status);
  });
});

describe('GET /event-sources', () => {
  it('lists each type of source', async () => {
    const response = await api.get('/event-sources');

    expect(response.body.items).toEqual(
      expect.arrayContaining([
        {id: 'd12', type: 'door', name: 'Server room'},
        {id: 'north-3', type: 'floor', name: 'North elevator · 3 Engineering'},
        {id: 'p1', type: 'partition', name: 'Offices'},
        {id: 'c5', type: 'panel', name: 'Roof panel'},
        {id: 'office', type: 'site', name: 'Head office'},
      ]),
    );
  });
});
