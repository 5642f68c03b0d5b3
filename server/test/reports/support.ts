import {DateTime} from 'luxon';
import type {SMTPServerOptions} from 'smtp-server';
import type supertest from 'supertest';
import {expect, onTestFinished, vi} from 'vitest';
import {startMailSink} from '../../dev/mail/mailSink.js';
import type {
  NewReportSchedule,
  ReportSchedule,
} from '../../src/reports/schedules/schemas.js';
import type {ReportJob, ReportRequest} from '../../src/reports/schemas.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

/** The demo site is in Europe/London, where July is UTC+1. */
const REPORT_REQUEST = {
  type: 'doorEvents',
  from: '2026-07-01',
  to: '2026-07-31',
  format: 'csv',
  recipients: ['ops@example.com'],
} satisfies Partial<ReportRequest>;

/** Contains today in every time zone. The history of a new database starts today. */
export function getCurrentPeriod() {
  const now = DateTime.utc();
  return {
    from: now.minus({days: 1}).toISODate(),
    to: now.plus({days: 1}).toISODate(),
  };
}

export function createMailEnvironment(smtpUrl: string): NodeJS.ProcessEnv {
  return {
    SMTP_URL: smtpUrl,
    MAIL_FROM: 'reports@example.com',
    MAIL_RETRY_DELAY_SECONDS: '0',
  };
}

export async function startServerWithMailSink(sinkOptions?: SMTPServerOptions) {
  const sink = await startMailSink(sinkOptions);
  onTestFinished(sink.stop);
  const server = await startTestServer({
    environment: createMailEnvironment(sink.smtpUrl),
  });
  const {api} = await signInOperator(server);
  return {server, sink, api};
}

export function postReportJob(api: supertest.Agent, overrides: object = {}) {
  return api.post('/report-jobs').send({...REPORT_REQUEST, ...overrides});
}

export async function waitForJobStatus(
  api: supertest.Agent,
  jobId: string,
  statusPattern = /sent|failed/,
): Promise<ReportJob> {
  // Unlike expect.poll, vi.waitFor also works in beforeAll.
  return vi.waitFor(
    async () => {
      const {body} = await api.get(`/report-jobs/${jobId}`);
      expect(body.status).toMatch(statusPattern);
      return body;
    },
    {timeout: 25_000},
  );
}

/** Requests a report and returns its job once that is sent or has failed. */
export async function runReport(
  api: supertest.Agent,
  overrides?: Partial<ReportRequest>,
): Promise<ReportJob> {
  const {body} = await postReportJob(api, overrides).expect(201);
  return waitForJobStatus(api, body.id);
}

export function getReportFile(api: supertest.Agent, job: {id: string}) {
  return api.get(`/report-jobs/${job.id}/file`).responseType('arraybuffer');
}

export async function renderReport(
  api: supertest.Agent,
  overrides?: Partial<ReportRequest>,
): Promise<Buffer> {
  const response = await getReportFile(api, await runReport(api, overrides));
  expect(response.status).toBe(200);
  return response.body;
}

/** Inserts door events within the range of REPORT_REQUEST. */
export async function insertDoorEvents(
  server: TestServer,
  eventCount: number,
  doorName = 'Front lobby',
): Promise<void> {
  await server.context.database.query(
    `INSERT INTO events (change_sequence, time, type, priority, source_type, source_id, source_name)
     SELECT -n, '2026-07-02'::timestamptz + n * interval '1 second', 'ExitRequested', 0, 'door', 'd12', $2
     FROM generate_series(1, $1) AS n`,
    [eventCount, doorName],
  );
}

export function postReportSchedule(
  api: supertest.Agent,
  overrides: object = {},
) {
  const {type, format, recipients} = REPORT_REQUEST;
  return api
    .post('/report-schedules')
    .send({type, format, recipients, frequency: 'daily', ...overrides});
}

export async function createReportSchedule(
  api: supertest.Agent,
  overrides?: Partial<NewReportSchedule>,
): Promise<ReportSchedule> {
  return (await postReportSchedule(api, overrides).expect(201)).body;
}
