import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {createPool, runInTransaction} from '../../src/db/pool.js';
import {startJobs, type JobAttempt} from '../../src/jobs/jobs.js';
import {createLogger} from '../../src/runtime/logger.js';
import {stepClockByMinutes} from '../support/clock.js';
import {createEmptyDatabase} from '../support/emptyDatabase.js';
import {setDatabaseReadOnly} from '../support/readOnlyDatabase.js';

type Data = {label: string};

const QUEUE = {name: 'test'};
const JOB = {data: {label: 'first'}};
const LAST_JOB = {data: {label: 'last'}};

async function startTestJobs(existingUrl?: string) {
  const databaseUrl = existingUrl ?? (await createEmptyDatabase());
  const logger = createLogger('silent');
  const database = createPool(databaseUrl, logger);
  const jobs = await startJobs({database, logger});
  onTestFinished(() => jobs.stop().then(() => database.end()));
  return {databaseUrl, database, jobs};
}

function createHandler(
  implementation: (attempt: JobAttempt) => Promise<unknown> = async () => {},
) {
  return vi.fn(async (_data: Data, attempt: JobAttempt) => {
    await implementation(attempt);
  });
}

function listLabels(handler: ReturnType<typeof createHandler>) {
  return handler.mock.calls.map(([data]) => data.label);
}

async function rejectOnAbort({signal}: JobAttempt) {
  await once(signal, 'abort');
  signal.throwIfAborted();
}

describe('a job queue', () => {
  it('drops a job whose transaction rolls back', async () => {
    const {database, jobs} = await startTestJobs();
    const handler = createHandler();
    const queue = await jobs.startQueue(QUEUE, handler);

    await runInTransaction(database, async transaction => {
      await queue.enqueueJobs(transaction, [JOB]);
      throw new Error('Roll back');
    }).catch(() => {});
    await queue.enqueueJobs(database, [LAST_JOB]);
    queue.notifyWorker();

    await expect.poll(() => listLabels(handler)).toEqual(['last']);
  });

  it('runs a repeated id once', async () => {
    const {database, jobs} = await startTestJobs();
    const handler = createHandler();
    const queue = await jobs.startQueue(QUEUE, handler);
    const job = {...JOB, id: randomUUID()};

    for (const newJob of [job, job, LAST_JOB]) {
      await queue.enqueueJobs(database, [newJob]);
    }
    queue.notifyWorker();

    await expect.poll(() => listLabels(handler)).toEqual(['first', 'last']);
  });

  it('passes a job to the dead letter queue after its last attempt', async () => {
    const {database, jobs} = await startTestJobs();
    const deadLetterHandler = createHandler();
    const handler = createHandler(() => Promise.reject(new Error('\0')));
    await jobs.startQueue({name: 'dead'}, deadLetterHandler);
    const queue = await jobs.startQueue(
      {...QUEUE, retryLimit: 1, deadLetter: 'dead'},
      handler,
    );

    await queue.enqueueJobs(database, [JOB]);
    queue.notifyWorker();

    await expect.poll(() => listLabels(deadLetterHandler)).toEqual(['first']);
    expect(
      handler.mock.calls.map(([, attempt]) => attempt.isLastAttempt),
    ).toEqual([false, true]);
  });

  it('aborts an attempt after expireInSeconds', async () => {
    const {database, jobs} = await startTestJobs();
    const handler = createHandler(rejectOnAbort);
    const queue = await jobs.startQueue(
      {...QUEUE, expireInSeconds: 1},
      handler,
    );

    await queue.enqueueJobs(database, [JOB]);
    queue.notifyWorker();

    await expect
      .poll(() => handler.mock.calls[0]?.[1].signal.aborted)
      .toBe(true);
  });

  it('retries at the next start the job that a stop interrupted', async () => {
    const {databaseUrl, database, jobs} = await startTestJobs();
    const interruptedHandler = createHandler(rejectOnAbort);
    const queue = await jobs.startQueue(QUEUE, interruptedHandler);
    await queue.enqueueJobs(database, [JOB]);
    queue.notifyWorker();
    await expect.poll(() => interruptedHandler).toHaveBeenCalled();
    await jobs.stop();
    const handler = createHandler();

    await (await startTestJobs(databaseUrl)).jobs.startQueue(QUEUE, handler);

    await expect.poll(() => listLabels(handler)).toEqual(['first']);
  });

  it('completes a job that ended while the database was read-only', async () => {
    const {databaseUrl, database, jobs} = await startTestJobs();
    const handler = createHandler(() => setDatabaseReadOnly(databaseUrl, true));
    const queue = await jobs.startQueue(QUEUE, handler);
    await queue.enqueueJobs(database, [JOB]);
    queue.notifyWorker();
    await expect.poll(() => handler).toHaveResolved();

    await setDatabaseReadOnly(databaseUrl, false);

    await expect
      .poll(
        async () => (await database.query('SELECT state FROM pgboss.job')).rows,
      )
      .toEqual([{state: 'completed'}]);
  });

  it('resumes polling after the clock stepped back during a poll', async () => {
    const {database, jobs} = await startTestJobs();
    const handler = createHandler();
    const queue = await jobs.startQueue(QUEUE, handler);
    stepClockByMinutes(-60);
    await queue.enqueueJobs(database, [JOB]);

    jobs.notifyAllWorkers();

    await expect.poll(() => listLabels(handler)).toEqual(['first']);
  });

  it('runs a cron queue at start', async () => {
    const {jobs} = await startTestJobs();
    const handler = createHandler();

    await jobs.startQueue({...QUEUE, cron: '0 0 29 2 *'}, handler);

    await expect.poll(() => handler).toHaveBeenCalledOnce();
  });
});
