import {describe, expect, it} from 'vitest';
import type {Permission} from '../../src/auth/permissions.js';
import type {DashboardCounts} from '../../src/dashboard/schemas.js';
import {demoSite} from '../../dev/demoSite.js';
import {setClock} from '../support/clock.js';
import {BEFORE_OFFICE_HOURS, runModeCheck} from '../support/equipment.js';
import {createEvent, storeEvent} from '../support/events.js';
import {signInOperator} from '../support/operators.js';
import {
  shareTestServer,
  startTestServer,
  type TestServer,
} from '../support/testServer.js';

async function openDashboard(server: TestServer, permissions?: Permission[]) {
  const operator = await signInOperator(server, permissions);
  const getCounts = async (): Promise<DashboardCounts> =>
    (await operator.api.get('/dashboard-counts').expect(200)).body;
  return {...operator, getCounts};
}

describe('the sections of GET /dashboard-counts', () => {
  const server = shareTestServer();

  it.each<[Permission, string[]]>([
    ['doors.view', ['doors']],
    ['elevators.view', ['elevators']],
    ['cards.view', ['cards']],
    ['levels.view', ['levels']],
    ['events.view', ['events']],
    ['reports.request', ['reports']],
    ['video.view', ['video']],
    ['intrusion.view', ['intrusion']],
    ['audit.view', []],
  ])('for %s are %j', async (permission, expectedSections) => {
    const {getCounts} = await openDashboard(server, [permission]);

    expect(Object.keys(await getCounts())).toEqual(expectedSections);
  });

  it('leave out the modules that the server lacks', async () => {
    const adapters = {video: undefined, intrusion: undefined};
    const {getCounts} = await openDashboard(await startTestServer({adapters}), [
      'video.view',
      'intrusion.view',
    ]);

    expect(await getCounts()).toEqual({});
  });
});

describe('the figures of GET /dashboard-counts', () => {
  it('follow the equipment', async () => {
    setClock(BEFORE_OFFICE_HOURS);
    const server = await startTestServer();
    await runModeCheck(server);
    const {getCounts} = await openDashboard(server);

    await server.simulator.setDoorState('d8', 'heldOpen');
    await server.simulator.setDoorState('d17', 'offline');
    await server.simulator.setDoorState('d18', 'forced');
    server.simulator.setPartitionState('p1', 'armed');
    server.simulator.setPartitionState('p2', 'armed');
    server.simulator.setPartitionState('p4', 'alarm');

    // At this hour, schedules open two doors and three floors.
    expect(await getCounts()).toMatchObject({
      doors: {totalCount: 24, lockedCount: 19, attentionCount: 3},
      elevators: {cabCount: 3, freeFloorCount: 3},
      intrusion: {totalCount: 4, armedCount: 2, alarmCount: 1},
      video: {cameraCount: 6},
    });
  });

  it('count a card as active through its expiry day at the site', async () => {
    setClock('2027-01-12T03:00:00Z');
    const site = {...demoSite, timeZone: 'America/New_York'};
    const {api, getCounts} = await openDashboard(await startTestServer({site}));
    const cards = [
      {number: '1'},
      {number: '2', expiresOn: '2027-01-11'},
      {number: '3', expiresOn: '2027-01-10'},
      {number: '4', state: 'suspended'},
    ];

    for (const card of cards) {
      await api
        .post('/cards')
        .send({firstName: 'Mei', lastName: 'Lin', ...card})
        .expect(201);
    }

    expect((await getCounts()).cards).toEqual({activeCount: 2});
  });

  it('count the access levels', async () => {
    const {api, getCounts} = await openDashboard(await startTestServer());
    const entries = [
      {targetType: 'door', targetId: 'd1', scheduleId: 'always'},
    ];

    await api.post('/access-levels').send({name: 'Staff', entries}).expect(201);

    expect((await getCounts()).levels).toEqual({totalCount: 1});
  });

  it("count the events of the site's day, which has 25 hours when daylight saving ends", async () => {
    setClock('2026-10-25T23:50:00Z');
    const server = await startTestServer({
      site: {...demoSite, doors: [], elevatorCabs: []},
    });
    const {getCounts} = await openDashboard(server);
    const times = [
      '2026-10-24T22:59:59.999Z',
      '2026-10-24T23:00:00Z',
      '2026-10-25T23:45:00Z',
      '2026-10-26T00:00:00Z',
    ];

    await server.context.events.ingest(
      times.map(time => createEvent({time: new Date(time)})),
    );

    expect((await getCounts()).events?.todayCount).toBe(2);
  });

  it('name the newest unacknowledged alarm, whatever the order of arrival', async () => {
    const server = await startTestServer();
    const {getCounts} = await openDashboard(server);

    const newestAlarm = await storeEvent(server, {type: 'DoorHeldOpen'});
    await storeEvent(server, {time: new Date('2020-01-01')});
    await storeEvent(server, {type: 'AccessDenied'});

    expect((await getCounts()).events).toMatchObject({
      unacknowledgedAlarmCount: 2,
      latestUnacknowledgedAlarm: {id: newestAlarm.id},
    });
  });

  it('show an acknowledgement at once among thousands of alarms', async () => {
    const server = await startTestServer();
    const {api, getCounts} = await openDashboard(server);
    await server.context.events.ingest(
      Array.from({length: 3000}, () => createEvent()),
    );
    const alarm = (await getCounts()).events?.latestUnacknowledgedAlarm;

    await api.post(`/events/${alarm?.id}/acknowledgement`).send({}).expect(200);

    expect((await getCounts()).events?.unacknowledgedAlarmCount).toBe(2999);
  });

  it("count other operators' unfinished reports only for reports.administer", async () => {
    const server = await startTestServer();
    const requester = await openDashboard(server, ['reports.request']);
    const colleague = await openDashboard(server, ['reports.request']);
    const administrator = await openDashboard(server);

    // Inserted without a queue entry, so that no worker advances them.
    await server.context.database.query(
      `INSERT INTO report_jobs (operator_id, requester_name, type, from_date, to_date, format, language, recipients, status, created_at)
       SELECT $1, '', 'cardList', '2027-01-01', '2027-01-01', 'csv', 'en', '{}', status, now()
       FROM unnest(ARRAY['queued', 'running', 'sent']) AS status`,
      [requester.id],
    );

    const counts = await Promise.all(
      [requester, colleague, administrator].map(({getCounts}) => getCounts()),
    );
    expect(counts.map(({reports}) => reports?.unfinishedCount)).toEqual([
      2, 0, 2,
    ]);
  });
});
