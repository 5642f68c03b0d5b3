import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {ALARMS_PER_TRANSACTION} from '../../src/events/groupService.js';
import {createEvent, storeEvent} from '../support/events.js';
import {createDatabaseAtMigration} from '../support/migrations.js';
import {signInOperator} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {
  deleteAlarmState,
  getGroup,
  listGroups,
  postGroupAcknowledgement,
} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;
let token: string;

beforeEach(async () => {
  await deleteAlarmState(server);
  ({api, token} = await signInOperator(server, undefined, 'Front desk'));
});

const getTime = (minute: number) => new Date(Date.UTC(2026, 0, 5, 7, minute));

const storeAlarms = (alarmCount: number) =>
  server.context.events.ingest(
    Array.from({length: alarmCount}, (_, index) =>
      createEvent({time: getTime(index)}),
    ),
  );

async function storeMixedAlarms() {
  await server.context.events.ingest([
    createEvent({type: 'FireAlarm', sourceId: 'c1', time: getTime(0)}),
    createEvent({time: getTime(1)}),
    createEvent({sourceId: 'd18', time: getTime(2)}),
    createEvent({type: 'ControllerOffline', sourceId: 'c5', time: getTime(3)}),
    createEvent({type: 'DoorClosed', time: getTime(4)}),
  ]);
}

describe('GET /alarm-groups', () => {
  it('has one group for a source and type, with its count and time span', async () => {
    await storeAlarms(40);

    expect(await listGroups(api)).toMatchObject([
      {
        type: 'DoorForced',
        sourceName: 'Server room',
        count: 40,
        firstTime: getTime(0).toISOString(),
        lastTime: getTime(39).toISOString(),
      },
    ]);
  });

  it('orders by severity, and then newest first', async () => {
    await storeMixedAlarms();

    const groups = await listGroups(api);

    expect(groups.map(group => group.sourceId)).toEqual([
      'c1',
      'd18',
      'd12',
      'c5',
    ]);
  });

  it('continues that order on the next page', async () => {
    await storeMixedAlarms();
    const {nextCursor} = (await api.get('/alarm-groups?limit=2')).body;

    const groups = await listGroups(api, {cursor: nextCursor});

    expect(groups.map(group => group.sourceId)).toEqual(['d12', 'c5']);
  });

  it.each([
    [{type: 'FireAlarm,ControllerOffline'}, ['c1', 'c5']],
    [{sourceType: 'door'}, ['d18', 'd12']],
    [{sourceId: 'd18'}, ['d18']],
  ])('filters by %j', async (query, expectedSourceIds) => {
    await storeMixedAlarms();

    const groups = await listGroups(api, query);

    expect(groups.map(group => group.sourceId)).toEqual(expectedSourceIds);
  });

  it('narrows the time span when one alarm is acknowledged', async () => {
    await storeAlarms(3);
    const {latestAlarm} = await getGroup(api);

    await api.post(`/events/${latestAlarm.id}/acknowledgement`).send({});

    expect(await getGroup(api)).toMatchObject({
      count: 2,
      lastTime: getTime(1).toISOString(),
    });
  });

  it('has the alarms that were open before the upgrade', async () => {
    const {databaseUrl, database} = await createDatabaseAtMigration(9);
    await database.query(
      `INSERT INTO events (change_sequence, time, type, priority, source_type, source_id, source_name, acknowledged_at)
       SELECT nextval('event_change_sequence'), now(), 'DoorForced', 3, 'door', 'd12', '', CASE n WHEN 3 THEN now() END
       FROM generate_series(1, 3) AS n`,
    );

    const operator = await signInOperator(await startTestServer({databaseUrl}));

    expect(await getGroup(operator.api)).toMatchObject({
      count: 2,
      lastAlarmId: '2',
    });
  });
});

it('names the worst alarm in the dashboard counts, not the newest', async () => {
  await storeMixedAlarms();

  const {body} = await api.get('/dashboard-counts');

  expect(body.events).toMatchObject({
    unacknowledgedAlarmCount: 4,
    worstAlarm: {type: 'FireAlarm'},
    latestUnacknowledgedAlarm: {type: 'ControllerOffline'},
  });
});

describe('POST /alarm-groups/{id}/acknowledgement', () => {
  it('gives every alarm the comment', async () => {
    await storeAlarms(2);

    const response = await postGroupAcknowledgement(
      api,
      await getGroup(api),
      'Faulty contact',
    );

    const expected = {ackBy: 'Front desk', ackComment: 'Faulty contact'};
    expect(response.body).toMatchObject({acknowledgedCount: 2, group: null});
    expect((await api.get('/events')).body.items).toMatchObject([
      expected,
      expected,
    ]);
  });

  it('leaves open an alarm that arrived later, even with an earlier time', async () => {
    await storeAlarms(3);
    const seenGroup = await getGroup(api);
    const lateAlarm = await storeEvent(server, {time: getTime(-60)});

    await postGroupAcknowledgement(api, seenGroup).expect(200);

    expect(await getGroup(api)).toMatchObject({
      count: 1,
      latestAlarm: {id: lateAlarm.id},
    });
  });

  it('leaves the other types of the source open', async () => {
    await storeEvent(server, {type: 'DoorHeldOpen'});
    await storeEvent(server);

    await postGroupAcknowledgement(api, await getGroup(api));

    expect(await listGroups(api)).toMatchObject([{type: 'DoorHeldOpen'}]);
  });

  it('names the operator who was first', async () => {
    await storeAlarms(2);
    const group = await getGroup(api);
    await postGroupAcknowledgement(api, group, 'Seen');

    const response = await postGroupAcknowledgement(api, group);

    expect(response.body).toMatchObject({
      code: 'ALREADY_ACKNOWLEDGED',
      ackBy: 'Front desk',
      ackComment: 'Seen',
    });
  });

  it('audits the count of each transaction', async () => {
    await storeAlarms(ALARMS_PER_TRANSACTION + 1);

    const {body} = await postGroupAcknowledgement(api, await getGroup(api));

    const entries = (await api.get('/audit-entries?area=events&limit=2')).body;
    expect(body.acknowledgedCount).toBe(ALARMS_PER_TRANSACTION + 1);
    expect(entries.items).toMatchObject([
      {action: 'acknowledgeAlarm', after: {alarmCount: 1}},
      {after: {alarmCount: ALARMS_PER_TRANSACTION}},
    ]);
  });
});

describe('a console', () => {
  it('receives a changed group', async () => {
    const {messages} = await connectSocket(server, token);

    await storeAlarms(2);

    const group = await getGroup(api);
    await expect
      .poll(() => messages)
      .toContainEqual(expect.objectContaining({kind: 'alarmGroup', group}));
  });

  it('receives the end of a group', async () => {
    await storeAlarms(2);
    const group = await getGroup(api);
    const {messages} = await connectSocket(server, token);

    await postGroupAcknowledgement(api, group);

    await expect
      .poll(() => messages)
      .toContainEqual(expect.objectContaining({id: group.id, group: null}));
  });

  async function acknowledgeFlood(mergeAcknowledgements?: boolean) {
    const {messages} = await connectSocket(server, token, {
      mergeAcknowledgements,
    });
    await storeAlarms(150);
    await expect.poll(() => messages.length).toBeGreaterThanOrEqual(150);
    await postGroupAcknowledgement(api, await getGroup(api));
    return () =>
      messages.filter(message => 'ackBy' in message && message.ackBy);
  }

  it('receives one message for a large acknowledgement with mergeAcknowledgements', async () => {
    const listAcknowledgements = await acknowledgeFlood(true);

    await expect
      .poll(listAcknowledgements)
      .toMatchObject([{kind: 'bulkAcknowledgement', eventIds: {length: 150}}]);
  });

  it('receives each event of a large acknowledgement by default', async () => {
    const listAcknowledgements = await acknowledgeFlood();

    await expect
      .poll(listAcknowledgements)
      .toMatchObject(Array(150).fill({kind: 'event'}));
  });
});
