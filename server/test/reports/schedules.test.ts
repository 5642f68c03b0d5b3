import {afterEach, describe, expect, it, onTestFinished} from 'vitest';
import type {ReportQueue} from '../../src/reports/queue.js';
import {runDueSchedules} from '../../src/reports/schedules/runner.js';
import type {ReportSchedule} from '../../src/reports/schedules/schemas.js';
import type {ReportJob} from '../../src/reports/schemas.js';
import {createSession} from '../../src/auth/sessionService.js';
import {advanceClockByMinutes, setClock} from '../support/clock.js';
import {signInOperator, type SignedInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {readCsvRows} from './fileReaders.js';
import {
  createReportSchedule,
  getReportFile,
  insertDoorEvents,
  postReportSchedule,
  startServerWithMailSink,
  waitForJobStatus,
} from './support.js';

/** Spares a test that reads no file the render process, behind which later jobs would wait. */
const DISCARDING_QUEUE: ReportQueue = {
  enqueueJob: async () => {},
  notifyWorker: () => {},
};

const server = shareTestServer();

afterEach(() => server.context.database.query('DELETE FROM report_schedules'));

/** `localTime` is in British Summer Time. 1 July 2026 is a Wednesday. */
function setLocalTime(localTime: string) {
  setClock(`2026-${localTime}+01:00`);
}

/** Also gives `operator.api` a new session, because a day exceeds the lifetime of the previous one. */
async function runSchedulesAt(
  localTime: string,
  operator: SignedInOperator,
  reportQueue = DISCARDING_QUEUE,
) {
  setLocalTime(localTime);
  await runDueSchedules({...server.context, reportQueue});
  const {database, config} = server.context;
  const {token} = await createSession(
    database,
    operator,
    config.sessionLifetimeMs,
  );
  operator.api.auth(token, {type: 'bearer'});
}

function signInOwner(
  permissions: Parameters<typeof signInOperator>[1] = [
    'reports.request',
    'events.view',
  ],
) {
  setLocalTime('07-01T12:00');
  return signInOperator(server, permissions, 'Inès Moreau');
}

/** Oldest first. */
async function listJobs({id}: SignedInOperator) {
  const {rows} = await server.context.database.query<
    Pick<ReportJob, 'id' | 'from' | 'to' | 'error'>
  >(
    `SELECT id, from_date AS "from", to_date AS "to", error FROM report_jobs WHERE operator_id = $1 ORDER BY from_date`,
    [id],
  );
  return rows;
}

async function listPeriodStarts(operator: SignedInOperator) {
  return (await listJobs(operator)).map(job => job.from);
}

function updateOperator({id}: SignedInOperator, assignment: string) {
  return server.context.database.query(
    `UPDATE operators SET ${assignment} WHERE id = $1`,
    [id],
  );
}

function putState({api}: SignedInOperator, id: string, isPaused: boolean) {
  return api.put(`/report-schedules/${id}/state`).send({isPaused});
}

describe('a repeating report', () => {
  it('announces its first run, in site time', async () => {
    const {api} = await signInOwner();

    const schedule = await createReportSchedule(api, {frequency: 'weekly'});

    expect(schedule.nextRun).toEqual({
      from: '2026-06-29',
      to: '2026-07-05',
      time: '2026-07-05T23:15:00.000Z',
    });
  });

  it("gives the dashboard the date of the owner's next run", async () => {
    const owner = await signInOwner();
    await createReportSchedule(owner.api, {frequency: 'monthly'});
    await createReportSchedule(owner.api, {frequency: 'weekly'});
    await putState(owner, (await createReportSchedule(owner.api)).id, true);

    const {body} = await owner.api.get('/dashboard-counts');

    expect(body.reports.nextRunDate).toBe('2026-07-06');
  });

  it('runs once for a period, however many checks overlap or follow', async () => {
    const owner = await signInOwner();
    await createReportSchedule(owner.api, {frequency: 'monthly'});
    setLocalTime('08-01T00:15');

    const context = {...server.context, reportQueue: DISCARDING_QUEUE};
    await Promise.all([runDueSchedules(context), runDueSchedules(context)]);
    await runSchedulesAt('08-20T12:00', owner);

    expect(await listJobs(owner)).toMatchObject([
      {from: '2026-07-01', to: '2026-07-31'},
    ]);
  });

  it('runs once for each period that ended during a downtime', async () => {
    const owner = await signInOwner();
    await createReportSchedule(owner.api);
    await runSchedulesAt('07-02T00:15', owner);

    await runSchedulesAt('07-04T09:00', owner);

    expect(await listPeriodStarts(owner)).toEqual([
      '2026-07-01',
      '2026-07-02',
      '2026-07-03',
    ]);
  });

  it('skips the periods whose run falls in a pause', async () => {
    const owner = await signInOwner();
    const {id} = await createReportSchedule(owner.api);
    await putState(owner, id, true).expect(200);
    await runSchedulesAt('07-04T00:05', owner);

    await putState(owner, id, false).expect(200);
    await runSchedulesAt('07-04T00:15', owner);

    expect(await listPeriodStarts(owner)).toEqual(['2026-07-03']);
  });

  it('repeats no period after a pause while the clock is behind', async () => {
    const owner = await signInOwner();
    const {id} = await createReportSchedule(owner.api);
    await runSchedulesAt('07-02T00:15', owner);
    await runSchedulesAt('07-01T23:00', owner);

    await putState(owner, id, true).expect(200);
    await putState(owner, id, false).expect(200);
    await runSchedulesAt('07-02T00:15', owner);

    expect(await listPeriodStarts(owner)).toEqual(['2026-07-01']);
  });

  it('stops when it is deleted, and keeps its jobs', async () => {
    const owner = await signInOwner();
    const {id} = await createReportSchedule(owner.api);
    await runSchedulesAt('07-02T00:15', owner);

    await owner.api.delete(`/report-schedules/${id}`).expect(204);
    await runSchedulesAt('07-03T00:15', owner);

    expect(await listPeriodStarts(owner)).toEqual(['2026-07-01']);
  });

  it('has only the sites that its owner has at the run', async () => {
    const owner = await signInOwner();
    await createReportSchedule(owner.api, {eventTypes: ['DoorOpened']});
    await server.context.events.ingest(
      ['d12', 'd18'].map(sourceId => ({
        type: 'DoorOpened',
        time: new Date(),
        sourceId,
      })),
    );
    await updateOperator(owner, "site_ids = '{office}'");

    await runSchedulesAt('07-02T00:15', owner, server.context.reportQueue);

    const {body} = await owner.api.get('/report-jobs');
    const job = await waitForJobStatus(owner.api, body.items[0].id);
    const [, ...rows] = readCsvRows((await getReportFile(owner.api, job)).body);
    expect(rows.map(row => row[1])).toEqual(['Server room']);
  });

  it.each([
    ['is_disabled = true', 'ownerDisabled'],
    ["permissions = '{reports.request}'", 'ownerNotPermitted'],
    ["permissions = '{events.view}'", 'ownerNotPermitted'],
    ["site_ids = '{warehouse}'", 'scopeUnavailable'],
  ])(
    'shows a failed run without a file after %s',
    async (assignment, error) => {
      const owner = await signInOwner();
      await createReportSchedule(owner.api, {doorId: 'd12'});
      await updateOperator(owner, assignment);

      await runSchedulesAt('07-02T00:15', owner);

      const {api} = await signInOperator(server);
      const [schedule] = (await api.get('/report-schedules')).body.items;
      expect(schedule.lastJob).toMatchObject({
        status: 'failed',
        error,
        from: '2026-07-01',
      });
      await getReportFile(api, schedule.lastJob).expect(409);
    },
  );

  it('stays on the dashboard after the day of a failed run', async () => {
    const owner = await signInOwner();
    await createReportSchedule(owner.api, {frequency: 'weekly'});
    await updateOperator(owner, "permissions = '{reports.request}'");
    await runSchedulesAt('07-06T00:15', owner);

    await runSchedulesAt('07-08T09:00', owner);

    const {body} = await owner.api.get('/dashboard-counts');
    expect(body.reports).toMatchObject({
      failedTodayCount: 0,
      failedScheduleCount: 1,
    });
  });

  it('fails a run that exceeds the row limit of its format', async () => {
    const owner = await signInOwner();
    await createReportSchedule(owner.api, {format: 'pdf', frequency: 'weekly'});
    await insertDoorEvents(server, 20_001);
    onTestFinished(async () => {
      await server.context.database.query(
        'DELETE FROM events WHERE change_sequence < 0',
      );
    });

    await runSchedulesAt('07-06T00:15', owner);

    expect(await listJobs(owner)).toMatchObject([{error: 'tooManyRows'}]);
  });

  it('records each step in the audit trail', async () => {
    const owner = await signInOwner([
      'reports.request',
      'events.view',
      'audit.view',
    ]);
    const {id} = await createReportSchedule(owner.api);
    await runSchedulesAt('07-02T00:15', owner);
    await putState(owner, id, true);
    await putState(owner, id, true);
    await putState(owner, id, false);
    await owner.api.delete(`/report-schedules/${id}`);

    const {body} = await owner.api
      .get('/audit-entries')
      .query({area: 'reports', operatorId: owner.id});

    expect(body.items).toMatchObject(
      ['delete', 'resume', 'pause', 'run', 'create'].map(verb => ({
        action: `${verb}ReportSchedule`,
      })),
    );
  });

  it(
    'is mailed by the cron job once after restarts',
    {timeout: 60_000},
    async () => {
      setLocalTime('07-01T12:00');
      const {server: ownServer, sink, api} = await startServerWithMailSink();
      await createReportSchedule(api, {type: 'summary'});
      const restartAndRunCron = async () => {
        await ownServer.restart();
        advanceClockByMinutes(3);
        const {database} = ownServer.context;
        const {rows} = await database.query(
          `INSERT INTO pgboss.job (name) VALUES ('report-schedules') RETURNING id`,
        );
        await expect
          .poll(
            async () =>
              (
                await database.query(
                  'SELECT state FROM pgboss.job WHERE id = $1',
                  [rows[0].id],
                )
              ).rows,
          )
          .toEqual([{state: 'completed'}]);
      };
      setLocalTime('07-02T08:00');

      await restartAndRunCron();
      await expect
        .poll(() => sink.messages, {timeout: 25_000})
        .toMatchObject([{content: {subject: 'Summary, 1 July 2026'}}]);
      await restartAndRunCron();

      const {rowCount} = await ownServer.context.database.query(
        'SELECT FROM report_jobs',
      );
      expect(rowCount).toBe(1);
    },
  );
});

describe('the report schedule routes', () => {
  it.each([
    ['an unknown frequency', {frequency: 'hourly'}, 400],
    ['a door for a type without one', {type: 'summary', doorId: 'd12'}, 400],
    ['an invalid recipient', {recipients: ['a@-x.com']}, 400],
    ['a type whose data the operator may not read', {type: 'cardList'}, 403],
    ['an unknown door', {doorId: 'nowhere'}, 422],
  ])('refuse %s', async (_description, overrides, expectedStatus) => {
    const {api} = await signInOwner();

    const response = await postReportSchedule(api, overrides);

    expect(response.status).toBe(expectedStatus);
  });

  it('accept a card report whose previous period precedes the history', async () => {
    const {api} = await signInOperator(server);

    const response = await postReportSchedule(api, {
      type: 'cardList',
      frequency: 'monthly',
    });

    expect(response.status).toBe(201);
  });

  it('refuse the 21st schedule of an operator', async () => {
    const {api} = await signInOwner();
    for (let index = 0; index < 20; index++) {
      await createReportSchedule(api);
    }

    const response = await postReportSchedule(api);

    expect(response.body.code).toBe('TOO_MANY_REPORT_SCHEDULES');
  });

  it("keep a colleague's schedule from an operator without reports.administer", async () => {
    const {id} = await createReportSchedule((await signInOwner()).api);
    const colleague = await signInOwner();

    const {body} = await colleague.api.get('/report-schedules');

    expect(body.items).toEqual([]);
    await putState(colleague, id, true).expect(403);
    await colleague.api.delete(`/report-schedules/${id}`).expect(403);
  });

  it('hide the scope from an administrator who may not read the data', async () => {
    await createReportSchedule((await signInOwner()).api, {doorId: 'd12'});
    const {api} = await signInOperator(server, ['reports.administer']);

    const {body} = await api.get('/report-schedules');

    expect(body.items).toMatchObject([{ownerName: 'Inès Moreau', scope: null}]);
  });
});

describe('editing a repeating report', () => {
  function putSchedule(
    {api}: SignedInOperator,
    schedule: ReportSchedule,
    changes: Partial<ReportSchedule> = {},
  ) {
    return api
      .put(`/report-schedules/${schedule.id}`)
      .send({...schedule, ...changes});
  }

  it('sends a period that is already due to the new recipients', async () => {
    setLocalTime('07-01T23:50');
    const editor = await signInOperator(server, [
      'reports.request',
      'events.view',
    ]);
    const schedule = await createReportSchedule(editor.api);
    setLocalTime('07-02T00:05');

    await putSchedule(editor, schedule, {
      recipients: ['new@example.com'],
    }).expect(200);
    await runSchedulesAt('07-02T00:15', editor);

    const {body} = await editor.api.get('/report-jobs');
    expect(body.items[0]).toMatchObject({
      from: '2026-07-01',
      recipients: ['new@example.com'],
    });
  });

  it('starts a new frequency with its current period', async () => {
    const owner = await signInOwner();
    const schedule = await createReportSchedule(owner.api);

    const {body} = await putSchedule(owner, schedule, {frequency: 'weekly'});

    expect(body.nextRun).toMatchObject({from: '2026-06-29', to: '2026-07-05'});
  });

  it('is audited with the values before and after', async () => {
    const editor = await signInOperator(server);
    const schedule = await createReportSchedule(editor.api, {format: 'pdf'});

    await putSchedule(editor, schedule, {format: 'xlsx'}).expect(200);

    const {body} = await editor.api
      .get('/audit-entries')
      .query({operatorId: editor.id});
    expect(body.items[0]).toMatchObject({
      action: 'updateReportSchedule',
      before: {format: 'PDF'},
      after: {format: 'XLSX'},
    });
  });

  it('is refused for an outdated revision', async () => {
    const owner = await signInOwner();
    const schedule = await createReportSchedule(owner.api);
    await putSchedule(owner, schedule, {frequency: 'weekly'}).expect(200);

    const {body} = await putSchedule(owner, schedule);

    expect(body.code).toBe('REVISION_CONFLICT');
  });

  it.each([
    [403, ['reports.request', 'events.view']],
    [403, ['reports.request', 'reports.administer']],
    [200, ['reports.request', 'reports.administer', 'events.view']],
  ] as const)(
    'gets %i from a colleague with %j',
    async (expectedStatus, permissions) => {
      const schedule = await createReportSchedule((await signInOwner()).api);
      const colleague = await signInOperator(server, [...permissions]);

      expect((await putSchedule(colleague, schedule)).status).toBe(
        expectedStatus,
      );
    },
  );
});
