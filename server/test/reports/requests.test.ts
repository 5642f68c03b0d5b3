import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {advanceClockByMinutes, setClock} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';
import {
  getReportFile,
  insertDoorEvents,
  postReportJob,
  runReport,
} from './support.js';

const MINUTES_PER_DAY = 24 * 60;

describe('POST /report-jobs', () => {
  const server = shareTestServer();

  it('queues a range of 366 days', async () => {
    const {api} = await signInOperator(server);

    const response = await postReportJob(api, {
      from: '2025-01-01',
      to: '2026-01-01',
    });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({status: 'queued', file: null});
  });

  it.each([
    ['a range of 367 days', {from: '2025-01-01', to: '2026-01-02'}, 'to'],
    ['an end before the start', {from: '2026-07-02', to: '2026-07-01'}, 'to'],
    ['a day that does not exist', {from: '2026-06-31'}, 'from'],
    ['no recipient', {recipients: []}, 'recipients'],
    [
      '11 recipients',
      {recipients: Array.from({length: 11}, (_, n) => `r${n}@example.com`)},
      'recipients',
    ],
    ['an invalid recipient', {recipients: ['ops@']}, 'recipients.0'],
    [
      'a domain that starts with a hyphen',
      {recipients: ['a@-x.com']},
      'recipients.0',
    ],
    [
      'a line break in a recipient',
      {recipients: ['a@example.com\r\nBcc: b@example.com']},
      'recipients.0',
    ],
    [
      'a line break after a recipient',
      {recipients: ['a@example.com\n']},
      'recipients.0',
    ],
  ])('rejects %s', async (_, overrides, path) => {
    const {api} = await signInOperator(server);

    const response = await postReportJob(api, overrides);

    expect(response.status).toBe(400);
    expect(response.body.invalidFields[0].path).toBe(path);
  });

  it('drops a recipient that differs from another in case only', async () => {
    const {api} = await signInOperator(server);

    const response = await postReportJob(api, {
      recipients: ['Ops@example.com', 'ops@EXAMPLE.com'],
    });

    expect(response.body.recipients).toEqual(['Ops@example.com']);
  });

  it.each([
    ['cardList', 'events.view'],
    ['doorEvents', 'cards.view'],
    ['accessLevelMembers', 'cards.view'],
    ['accessLevelMembers', 'levels.view'],
    ['doorAccess', 'cards.view'],
    ['doorAccess', 'events.view'],
    ['alarmHistory', 'cards.view'],
    ['auditTrail', 'events.view'],
  ] as const)('refuses %s with only %s', async (type, permission) => {
    const {api} = await signInOperator(server, ['reports.request', permission]);

    const response = await postReportJob(api, {type});

    expect(response.status).toBe(403);
  });

  it('records the recipients in the audit trail', async () => {
    const {api, id} = await signInOperator(server);

    await postReportJob(api);

    const {body} = await api.get('/audit-entries').query({operatorId: id});
    expect(body.items).toMatchObject([
      {
        action: 'requestReport',
        targetName: 'door-events_2026-07-01_2026-07-31.csv',
        after: {recipients: ['ops@example.com']},
      },
    ]);
  });
});

describe('row limit', () => {
  it.each([
    ['pdf', 20_000, {status: 'queued'}],
    ['pdf', 20_001, {code: 'REPORT_TOO_LARGE', maxRowCount: 20_000}],
    ['csv', 20_001, {status: 'queued'}],
  ])('answers %s of %i rows with %o', async (format, rowCount, expected) => {
    const server = await startTestServer();
    const {api} = await signInOperator(server);
    await insertDoorEvents(server, rowCount);

    const response = await postReportJob(api, {format});

    expect(response.body).toMatchObject(expected);
  });
});

describe('GET /report-jobs', () => {
  const server = shareTestServer();
  const signInRequester = () =>
    signInOperator(server, ['reports.request', 'events.view']);

  it("omits another operator's jobs", async () => {
    await postReportJob((await signInRequester()).api);
    const {api} = await signInRequester();

    const {body} = await api.get('/report-jobs');

    expect(body.items).toEqual([]);
  });

  it("includes another operator's jobs for an administrator", async () => {
    const {body: job} = await postReportJob((await signInRequester()).api);
    const {api} = await signInOperator(server);

    const {body} = await api.get('/report-jobs');

    expect(body.items[0].id).toBe(job.id);
  });

  it('pages from the newest job to the oldest', async () => {
    const {api} = await signInRequester();
    await postReportJob(api, {type: 'doorEvents'});
    advanceClockByMinutes(1);
    await postReportJob(api, {type: 'alarmHistory'});

    const {body: firstPage} = await api.get('/report-jobs').query({limit: 1});
    const {body: secondPage} = await api
      .get('/report-jobs')
      .query({limit: 1, cursor: firstPage.nextCursor});

    expect(firstPage.items).toMatchObject([{type: 'alarmHistory'}]);
    expect(secondPage).toMatchObject({
      items: [{type: 'doorEvents'}],
      nextCursor: null,
    });
  });
});

describe('GET /report-jobs/{id}', () => {
  const server = shareTestServer();

  it.each([
    [403, 'reports.request'],
    [200, 'reports.administer'],
  ] as const)(
    'responds %i to another operator with %s',
    async (status, permission) => {
      const {body: job} = await postReportJob(
        (await signInOperator(server)).api,
      );
      const {api} = await signInOperator(server, [permission]);

      const response = await api.get(`/report-jobs/${job.id}`);

      expect(response.status).toBe(status);
    },
  );

  it('responds 404 to an unknown id', async () => {
    const {api} = await signInOperator(server);

    const response = await api.get(`/report-jobs/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});

describe('GET /report-jobs/{id}/file', () => {
  async function arrangeFinishedJob() {
    const server = await startTestServer();
    const requester = await signInOperator(server, [
      'reports.request',
      'events.view',
    ]);
    return {server, requester, job: await runReport(requester.api)};
  }

  it('gives the requester the file as a named attachment', async () => {
    const {requester, job} = await arrangeFinishedJob();

    const response = await getReportFile(requester.api, job);

    expect(response.headers).toMatchObject({
      'content-type': 'text/csv; charset=utf-8',
      'content-disposition': expect.stringMatching(
        /^attachment; filename="?door-events_2026-07-01_2026-07-31.csv/,
      ),
    });
    expect(response.body).toHaveLength(job.file?.byteCount ?? -1);
  });

  it.each([
    [403, ['reports.request', 'events.view']],
    [403, ['reports.administer']],
    [200, ['reports.administer', 'events.view']],
  ] as const)(
    'responds %i to another operator with %o',
    async (status, permissions) => {
      const {server, job} = await arrangeFinishedJob();
      const {api} = await signInOperator(server, [...permissions]);

      const response = await getReportFile(api, job);

      expect(response.status).toBe(status);
    },
  );

  it('records the download in the audit trail', async () => {
    const {server, job} = await arrangeFinishedJob();
    const {api, id} = await signInOperator(server);

    await getReportFile(api, job);

    const {body} = await api.get('/audit-entries').query({operatorId: id});
    expect(body.items).toMatchObject([
      {action: 'downloadReport', targetId: job.id},
    ]);
  });

  it.each([
    [200, 7 * MINUTES_PER_DAY - 5],
    [409, 7 * MINUTES_PER_DAY + 5],
  ])('responds %i after %i minutes', async (status, minuteCount) => {
    const {server, job} = await arrangeFinishedJob();
    advanceClockByMinutes(minuteCount);
    const {api} = await signInOperator(server);

    const response = await getReportFile(api, job);

    expect(response.status).toBe(status);
  });

  it('deletes an expired file from the database', async () => {
    const {server, job} = await arrangeFinishedJob();
    const countChunks = async () =>
      (await server.context.database.query('SELECT FROM report_file_chunks'))
        .rowCount;
    expect(await countChunks()).toBe(1);

    await server.restart(() => setClock(job.file?.expiresAt ?? ''));

    await expect.poll(countChunks).toBe(0);
  });
});
