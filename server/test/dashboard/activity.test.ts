import {describe, expect, it, vi} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {ALL_SITES} from '../../src/authorization/siteAccess.js';
import {updateCardUsage} from '../../src/cards/usageRepository.js';
import {createActivityCache} from '../../src/dashboard/activity.js';
import type {Activity} from '../../src/dashboard/schemas.js';
import type {NewEvent} from '../../src/events/writer.js';
import {setClock} from '../support/clock.js';
import {createEvent} from '../support/events.js';
import {createDatabaseAtMigration} from '../support/migrations.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

const NOW = '2027-01-11T09:41:00Z';
const WAREHOUSE_DOOR_ID = 'd18';

async function startServer(timeZone = 'UTC') {
  setClock(NOW);
  const server = await startTestServer({
    installation: {...demoInstallation, timeZone},
  });
  const {api} = await signInOperator(server);
  for (const number of ['1', '2']) {
    await api
      .post('/cards')
      .send({number, firstName: 'Mei', lastName: 'Lin'})
      .expect(201);
  }
  const getActivity = async (): Promise<Activity> =>
    (await api.get('/activity').expect(200)).body;
  return {server, getActivity};
}

function storeEntries(server: TestServer, ...entries: Partial<NewEvent>[]) {
  return server.context.events.ingest(
    entries.map(fields =>
      createEvent({type: 'AccessGranted', cardNumber: '1', ...fields}),
    ),
  );
}

describe('GET /activity', () => {
  it("counts by the hours of the installation's clock", async () => {
    const {server, getActivity} = await startServer('Asia/Kathmandu');
    await storeEntries(
      server,
      {time: new Date('2027-01-10T10:14:59Z')},
      {time: new Date('2027-01-10T10:15:00Z')},
      {time: new Date('2027-01-11T09:14:59Z'), type: 'AccessDenied'},
      {time: new Date('2027-01-11T09:15:00Z'), type: 'DoorForced'},
    );

    const {from, total} = await getActivity();

    const createCounts = (hourIndex: number) =>
      Array(24).fill(0).with(hourIndex, 1);
    expect(from).toBe('2027-01-10T10:15:00.000Z');
    expect(total).toEqual({
      entryCounts: createCounts(0),
      denialCounts: createCounts(22),
      alarmCounts: createCounts(23),
      personCount: 1,
    });
  });

  it('counts a person once in the total and at each site, before and after the usage job', async () => {
    const {server, getActivity} = await startServer();
    await storeEntries(server, {}, {sourceId: WAREHOUSE_DOOR_ID});
    await updateCardUsage(server.context.database);
    await storeEntries(server, {}, {cardNumber: '2'});

    const {total, sites} = await getActivity();

    expect([total, ...sites].map(series => series.personCount)).toEqual([
      2, 2, 1,
    ]);
  });

  it('counts no person who was denied or entered before the first hour', async () => {
    const {server, getActivity} = await startServer();
    await storeEntries(
      server,
      {time: new Date('2027-01-10T09:59:00Z')},
      {cardNumber: '2', type: 'AccessDenied'},
    );
    await updateCardUsage(server.context.database);

    expect((await getActivity()).total.personCount).toBe(0);
  });

  it('includes the events that were stored before the upgrade', async () => {
    const {databaseUrl, database} = await createDatabaseAtMigration(29);
    await database.query(
      `INSERT INTO events (change_sequence, time, type, priority, source_type, source_id, source_name, site_id, card_id)
       SELECT nextval('event_change_sequence'), now() - interval '2 hours', type, priority, 'door', 'd1', '', 'office', gen_random_uuid()
       FROM (VALUES ('AccessGranted', 0), ('AccessDenied', 1), ('DoorForced', 3)) AS types (type, priority);
       UPDATE card_usage_position SET last_event_id = (SELECT max(id) FROM events)`,
    );
    const {api} = await signInOperator(await startTestServer({databaseUrl}));

    const {total} = (await api.get('/activity').expect(200)).body;

    const singleEvent = expect.arrayContaining([1]);
    expect(total).toEqual({
      entryCounts: singleEvent,
      denialCounts: singleEvent,
      alarmCounts: singleEvent,
      personCount: 1,
    });
  });

  it('is loaded once for all callers', async () => {
    const {context} = (await startServer()).server;
    const {getSelector} = createActivityCache(context);
    const querySpy = vi.spyOn(context.database, 'query');

    const results = await Promise.all(
      Array.from({length: 50}, async () => (await getSelector())(ALL_SITES)),
    );

    expect(new Set(results).size).toBe(1);
    expect(
      querySpy.mock.calls.filter(([query]) =>
        JSON.stringify(query).includes('hourIndex'),
      ),
    ).toHaveLength(1);
  });
});
