import pg from 'pg';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {crashServer} from '../support/crashServer.js';
import type {TestServer} from '../support/testServer.js';
import {
  createMailEnvironment,
  getCurrentPeriod,
  postReportJob,
  runReport,
  startServerWithMailSink,
  waitForJobStatus,
} from './support.js';

async function connectToDatabase(server: TestServer): Promise<pg.Client> {
  const client = new pg.Client(server.context.config.databaseUrl);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

/** Makes the renderer of a card list wait for a table lock. Submitting the job does not read that table. */
async function blockCardListRendering(server: TestServer) {
  const [lockClient, client] = await Promise.all([
    connectToDatabase(server),
    connectToDatabase(server),
  ]);
  await lockClient.query('BEGIN; LOCK TABLE access_levels');
  const blockedRenderers = `pg_stat_activity WHERE datname = current_database()
    AND wait_event_type = 'Lock' AND query LIKE '%"lastMinute"%'`;
  return {
    waitForRenderer: () =>
      expect
        .poll(
          async () =>
            (await client.query(`SELECT FROM ${blockedRenderers}`)).rowCount,
        )
        .toBe(1),
    disconnectRenderer: () =>
      client.query(`SELECT pg_terminate_backend(pid) FROM ${blockedRenderers}`),
    release: () => lockClient.query('ROLLBACK'),
  };
}

describe('report job recovery', {timeout: 60_000}, () => {
  it('sends the report once after the server is killed while rendering', async () => {
    const {server, api, sink} = await startServerWithMailSink();
    let jobId = '';
    let releaseLock = async (): Promise<unknown> => null;

    await crashServer(server, {
      environment: createMailEnvironment(sink.smtpUrl),
      async reachCrashPoint() {
        const block = await blockCardListRendering(server);
        releaseLock = block.release;
        jobId = (
          await postReportJob(api, {type: 'cardList', ...getCurrentPeriod()})
        ).body.id;
        await block.waitForRenderer();
      },
      afterCrash: () => releaseLock(),
    });

    expect((await waitForJobStatus(api, jobId)).status).toBe('sent');
    expect(sink.messages).toHaveLength(1);
  });

  it('fails a job without mailing again after the server is killed while mailing', async () => {
    const onData = vi.fn();
    const {server, api, sink} = await startServerWithMailSink({onData});
    let jobId = '';

    await crashServer(server, {
      environment: createMailEnvironment(sink.smtpUrl),
      async reachCrashPoint() {
        jobId = (await postReportJob(api)).body.id;
        await expect.poll(() => onData).toHaveBeenCalled();
      },
    });

    expect(await waitForJobStatus(api, jobId)).toMatchObject({
      status: 'failed',
      error: 'interrupted',
      file: expect.any(Object),
    });
    expect(onData).toHaveBeenCalledOnce();
  });

  it('stops without waiting for a mail server that does not reply', async () => {
    const onData = vi.fn();
    const {server, api} = await startServerWithMailSink({onData});
    const {body: job} = await postReportJob(api);
    await expect.poll(() => onData).toHaveBeenCalled();

    await server.restart();

    expect((await waitForJobStatus(api, job.id)).error).toBe('interrupted');
  });
});

describe(
  'a render process that loses its database connection',
  {timeout: 60_000},
  () => {
    async function interruptRendering() {
      const {server, api} = await startServerWithMailSink();
      const block = await blockCardListRendering(server);
      const {body} = await postReportJob(api, {
        type: 'cardList',
        ...getCurrentPeriod(),
      });
      await block.waitForRenderer();
      await block.disconnectRenderer();
      return {server, api, job: await waitForJobStatus(api, body.id)};
    }

    it('fails its job', async () => {
      const {job} = await interruptRendering();

      expect(job).toMatchObject({error: 'renderingFailed', file: null});
    });

    it("has its error in the server's log", async () => {
      const {server} = await interruptRendering();

      expect(server.logLines).toContainEqual(
        expect.stringMatching(/57P01.+Rendering failed/),
      );
    });

    it('does not block the next job', async () => {
      const {api} = await interruptRendering();

      const nextJob = await runReport(api);

      expect(nextJob.status).toBe('sent');
    });
  },
);
