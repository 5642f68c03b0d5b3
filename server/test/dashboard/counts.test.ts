import {describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {setClock} from '../support/clock.js';
import {
  BEFORE_OFFICE_HOURS,
  connectConsole,
  runModeCheck,
} from '../support/equipment.js';
import {createEvent, storeEvent} from '../support/events.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';
import {openDashboard} from './fixtures.js';

/** Inserts no queue entry, so that no worker advances the jobs. */
async function insertReportJobs(
  server: TestServer,
  operatorId: string,
  statuses: string[],
  createdAt = new Date(),
) {
  await server.context.database.query(
    `INSERT INTO report_jobs (operator_id, requester_name, type, from_date, to_date, format, language, recipients, status, error, created_at)
     SELECT $1, '', 'cardList', '2027-01-01', '2027-01-01', 'csv', 'en', '{}', status, CASE status WHEN 'failed' THEN 'recipientsRefused' END, $3
     FROM unnest($2::text[]) AS status`,
    [operatorId, statuses, createdAt],
  );
}

describe('the counts of GET /dashboard-counts', () => {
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
      video: {cameraCount: 6, offlineCameraCount: 0, isRecorderOffline: false},
      equipment: expect.objectContaining({totalCount: 18}),
    });
  });

  it('count each abnormal state separately', async () => {
    const server = await startTestServer();
    const {getCounts} = await openDashboard(server);

    await server.simulator.setDoorState('d8', 'heldOpen');
    await server.simulator.setDoorState('d9', 'heldOpen');
    await server.simulator.setDoorState('d18', 'forced');
    await server.simulator.setControllerOnline('c7', false);
    await server.simulator.setControllerOnline('south-controller', false);
    server.simulator.setPartitionState('p3', 'trouble');

    expect(await getCounts()).toMatchObject({
      doors: {forcedCount: 1, heldOpenCount: 2, offlineCount: 3},
      elevators: {offlineFloorCount: 5},
      intrusion: {troubleCount: 1},
    });
  });

  it('count overridden doors and floors', async () => {
    const server = await startTestServer();
    const {getCounts} = await openDashboard(server);
    const {executeCommand} = await connectConsole(server);

    await executeCommand({action: 'lock', targetIds: ['d1']});
    await executeCommand({
      action: 'unlockTimed',
      targetIds: ['d2'],
      durationMinutes: 5,
    });
    await executeCommand({
      targetType: 'floor',
      action: 'setFree',
      targetIds: ['north-5'],
    });

    expect(await getCounts()).toMatchObject({
      doors: {overriddenCount: 2},
      elevators: {overriddenFloorCount: 1},
    });
  });

  it('count a card as active through its expiry day at the site', async () => {
    setClock('2027-01-12T03:00:00Z');
    const installation = {...demoInstallation, timeZone: 'America/New_York'};
    const {api, getCounts} = await openDashboard(
      await startTestServer({installation}),
    );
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

    expect((await getCounts()).cards).toMatchObject({activeCount: 2});
  });

  it.each([
    ['a suspension', {state: 'suspended'}, 0],
    ['a past expiry', {expiresOn: '2020-01-01'}, 0],
    ['a new name', {firstName: 'May'}, 1],
  ])('count active cards exactly after %s', async (_, changes, activeCount) => {
    const {api, getCounts} = await openDashboard(await startTestServer());
    const {body: card} = await api
      .post('/cards')
      .send({number: '1', firstName: 'Mei', lastName: 'Lin'});

    await api
      .put(`/cards/${card.id}`)
      .send({...card, ...changes})
      .expect(200);

    expect((await getCounts()).cards).toMatchObject({activeCount});
  });

  it('count the active cards that expire within 30 days', async () => {
    setClock('2027-01-11T12:00:00Z');
    const {api, getCounts} = await openDashboard(await startTestServer());
    const expiryDates = [
      null,
      '2027-01-10',
      '2027-01-11',
      '2027-02-10',
      '2027-02-11',
    ];

    for (const [index, expiresOn] of expiryDates.entries()) {
      await api
        .post('/cards')
        .send({
          number: `${index + 1}`,
          firstName: 'Mei',
          lastName: 'Lin',
          expiresOn,
        })
        .expect(201);
    }

    expect((await getCounts()).cards?.expiringCount).toBe(2);
  });

  it('stop counting a deleted card', async () => {
    const {api, getCounts} = await openDashboard(await startTestServer());
    const {body: card} = await api
      .post('/cards')
      .send({number: '1', firstName: 'Mei', lastName: 'Lin'});

    await api.delete(`/cards/${card.id}`).expect(204);

    expect((await getCounts()).cards).toMatchObject({activeCount: 0});
  });

  it("count the operators and the day's audit entries within the operator's sites", async () => {
    setClock('2027-01-11T12:00:00Z');
    const server = await startTestServer();
    const {api} = await signInSiteOperator(server, ['warehouse']);
    await signInOperator(server);
    await server.context.database.query(
      `INSERT INTO audit_entries (time, area, action, site_ids) VALUES
         ('2027-01-10T12:00:00Z', 'doors', 'lock', '{warehouse}'), ('2027-01-11T11:00:00Z', 'doors', 'lock', '{warehouse}'),
         ('2027-01-11T11:00:00Z', 'doors', 'lock', '{office,warehouse}')`,
    );

    const {body: counts} = await api.get('/dashboard-counts').expect(200);

    const {body: entries} = await api
      .get('/audit-entries')
      .query({from: '2027-01-11T00:00:00Z'})
      .expect(200);
    expect(entries.items).not.toHaveLength(0);
    expect(counts).toMatchObject({
      operators: {activeCount: 1},
      audit: {todayCount: entries.items.length},
    });
  });

  it('count the access levels', async () => {
    const {api, getCounts} = await openDashboard(await startTestServer());
    const entries = [
      {targetType: 'door', targetId: 'd1', scheduleId: 'always'},
    ];

    await api.post('/access-levels').send({name: 'Staff', entries}).expect(201);

    expect((await getCounts()).levels).toEqual({totalCount: 1});
  });

  it.each([
    [
      'that has 25 hours',
      'Europe/London',
      '2026-10-24T23:00:00Z',
      '2026-10-26T00:00:00Z',
    ],
    [
      'that starts on a quarter hour',
      'Asia/Kathmandu',
      '2026-10-24T18:15:00Z',
      '2026-10-25T18:15:00Z',
    ],
  ])(
    "count the events of a site's day %s",
    async (_, timeZone, dayStart, nextDayStart) => {
      setClock('2026-10-25T12:00:00Z');
      const server = await startTestServer({
        installation: {...demoInstallation, timeZone},
      });
      const {getCounts} = await openDashboard(server);
      const timesAroundMidnight = [dayStart, nextDayStart].flatMap(text => [
        Date.parse(text) - 1,
        Date.parse(text),
      ]);

      await server.context.events.ingest(
        timesAroundMidnight.map(time => createEvent({time: new Date(time)})),
      );

      expect((await getCounts()).events?.todayCount).toBe(2);
    },
  );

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

  it('stop counting an acknowledged alarm', async () => {
    const server = await startTestServer();
    const {api, getCounts} = await openDashboard(server);
    const {id} = await storeEvent(server);

    await api.post(`/events/${id}/acknowledgement`).send({}).expect(200);

    expect((await getCounts()).events).toMatchObject({
      unacknowledgedAlarmCount: 0,
      latestUnacknowledgedAlarm: null,
    });
  });

  it("count other operators' unfinished reports only for reports.administer", async () => {
    const server = await startTestServer();
    const requester = await openDashboard(server, ['reports.request']);
    const colleague = await openDashboard(server, ['reports.request']);
    const administrator = await openDashboard(server);

    await insertReportJobs(server, requester.id, ['queued', 'running', 'sent']);

    const counts = await Promise.all(
      [requester, colleague, administrator].map(({getCounts}) => getCounts()),
    );
    expect(counts.map(({reports}) => reports?.unfinishedCount)).toEqual([
      2, 0, 2,
    ]);
  });

  it("count only the operator's failed reports of the current day", async () => {
    setClock('2027-01-11T12:00:00Z');
    const server = await startTestServer();
    const requester = await openDashboard(server, ['reports.request']);
    const colleague = await openDashboard(server, ['reports.request']);

    await insertReportJobs(server, requester.id, ['failed', 'sent']);
    await insertReportJobs(
      server,
      requester.id,
      ['failed'],
      new Date('2027-01-10T23:59:00Z'),
    );
    await insertReportJobs(server, colleague.id, ['failed']);

    expect((await requester.getCounts()).reports?.failedTodayCount).toBe(1);
  });
});
