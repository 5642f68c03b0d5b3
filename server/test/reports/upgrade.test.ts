import {randomUUID} from 'node:crypto';
import PgBoss from 'pg-boss';
import {describe, expect, it, onTestFinished} from 'vitest';
import {startMailSink} from '../../dev/mail/mailSink.js';
import {createDatabaseAtMigration} from '../support/migrations.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer} from '../support/testServer.js';
import {
  createMailEnvironment,
  getReportFile,
  waitForJobStatus,
} from './support.js';

const FILE = Buffer.from('Time,Door');

/** Stores a job under the schema of release 1.0.0, then starts the server on it. */
async function upgradeWithJob(
  status: 'queued' | 'running' | 'sent',
  hasFile = status === 'sent',
) {
  const {databaseUrl, database} = await createDatabaseAtMigration(7);
  const id = randomUUID();
  await database.query(
    `WITH operator AS (
       INSERT INTO operators (username, display_name, password_hash, permissions)
       VALUES ('dana', 'Dana', '', '{}') RETURNING id
     )
     INSERT INTO report_jobs (id, operator_id, requester_name, type, from_date, to_date, format, language, recipients, status, created_at)
     SELECT $1, id, 'Dana', 'doorEvents', '2026-07-01', '2026-07-31', 'csv', 'en', '{ops@example.com}', $2, now()
     FROM operator`,
    [id, status],
  );
  if (hasFile) {
    await database.query(
      "UPDATE report_jobs SET row_count = 0, file_byte_count = $1, file_expires_at = now() + interval '1 day'",
      [FILE.length],
    );
    await database.query('INSERT INTO report_file_chunks VALUES ($1, 0, $2)', [
      id,
      FILE,
    ]);
  }
  if (status !== 'sent') {
    await enqueueAsRelease1(databaseUrl, id);
  }
  const sink = await startMailSink();
  onTestFinished(sink.stop);
  const {api} = await signInOperator(
    await startTestServer({
      databaseUrl,
      environment: createMailEnvironment(sink.smtpUrl),
    }),
  );
  return {api, id, sink};
}

async function enqueueAsRelease1(databaseUrl: string, jobId: string) {
  const boss = new PgBoss({connectionString: databaseUrl, schedule: false});
  await boss.start();
  await boss.createQueue('reports');
  await boss.send('reports', {jobId});
  await boss.stop({graceful: false});
}

describe('a job stored before report scopes', () => {
  it('opens as a report of the whole site', async () => {
    const {api, id} = await upgradeWithJob('sent');

    const {body} = await api.get(`/report-jobs/${id}`);

    expect(body).toMatchObject({
      type: 'doorEvents',
      from: '2026-07-01',
      to: '2026-07-31',
      recipients: ['ops@example.com'],
      status: 'sent',
      requesterName: 'Dana',
      file: {name: 'door-events_2026-07-01_2026-07-31.csv'},
    });
    expect(body.scope).toEqual({});
  });

  it('keeps its file', async () => {
    const {api, id} = await upgradeWithJob('sent');

    const {body} = await getReportFile(api, {id});

    expect(body).toEqual(FILE);
  });
});

describe('a job that release 1.0 left unfinished', () => {
  it.each([
    ['waiting to be rendered', 'queued', false],
    ['being rendered', 'running', false],
    ['waiting for a delivery retry', 'queued', true],
  ] as const)('is sent once if it was %s', async (_step, status, hasFile) => {
    const {api, id, sink} = await upgradeWithJob(status, hasFile);

    const job = await waitForJobStatus(api, id);

    expect(job.status).toBe('sent');
    expect(sink.messages).toHaveLength(1);
  });

  it('fails without a second mail if it was being sent', async () => {
    const {api, id, sink} = await upgradeWithJob('running', true);

    const job = await waitForJobStatus(api, id);

    expect(job.error).toBe('interrupted');
    expect(sink.messages).toEqual([]);
  });
});
