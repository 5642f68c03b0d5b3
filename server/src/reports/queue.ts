import PgBoss from 'pg-boss';
import {createSerialQueue} from '../concurrency/serialQueue.js';
import type {Queryable} from '../db/pool.js';
import {deleteObsoleteReportFiles} from './fileRepository.js';
import {
  MAX_ATTEMPT_COUNT,
  recoverUnfinishedJobs,
  runReportJob,
} from './jobRunner.js';
import type {ReportWorkerContext} from './workerContext.js';

const QUEUE_NAME = 'reports';
const POLL_INTERVAL_MS = 2000;
const FILE_CLEANUP_INTERVAL_MS = 10 * 60_000;

export type ReportQueue = Awaited<ReturnType<typeof startReportQueue>>;

/**
 * Runs report jobs one at a time. It calls `fetch` rather than `work`, whose
 * completion queries are not awaited and would crash the process on an error.
 */
export async function startReportQueue(context: ReportWorkerContext) {
  const {database, logger, config} = context;
  const boss = new PgBoss({db: createBossDatabase(database), schedule: false});
  boss.on('error', error => logger.error({err: error}, 'pg-boss failed'));
  await boss.start();
  await boss.createQueue(QUEUE_NAME);

  const stopController = new AbortController();
  const {signal} = stopController;
  const tasks = createSerialQueue();
  let isRecoveryDue = true;

  async function enqueueJob(transaction: Queryable, jobId: string) {
    await boss.send(
      QUEUE_NAME,
      {jobId},
      {
        db: createBossDatabase(transaction),
        retryLimit: MAX_ATTEMPT_COUNT - 1,
        retryDelay: config.mail.retryDelaySeconds,
      },
    );
  }

  async function processMessages() {
    if (isRecoveryDue) {
      for (const jobId of await recoverUnfinishedJobs(database)) {
        await enqueueJob(database, jobId);
      }
      isRecoveryDue = false;
    }
    while (!signal.aborted) {
      const [message] = await boss.fetch<{jobId: string}>(QUEUE_NAME);
      if (!message) {
        return;
      }
      const {shouldRetry} = await runReportJob(
        context,
        message.data.jobId,
        signal,
      );
      await (shouldRetry
        ? boss.fail(QUEUE_NAME, message.id)
        : boss.complete(QUEUE_NAME, message.id));
    }
  }

  function scheduleTask(task: () => Promise<void>) {
    tasks
      .runTask(async () => (signal.aborted ? undefined : task()))
      .catch((error: unknown) => {
        isRecoveryDue = true;
        if (!signal.aborted) {
          logger.error({err: error}, 'Report queue task failed');
        }
      });
  }

  const notifyWorker = () => scheduleTask(processMessages);
  const scheduleFileCleanup = () =>
    scheduleTask(() => deleteObsoleteReportFiles(database));
  const timers = [
    setInterval(notifyWorker, POLL_INTERVAL_MS),
    setInterval(scheduleFileCleanup, FILE_CLEANUP_INTERVAL_MS),
  ];
  scheduleFileCleanup();
  notifyWorker();

  return {
    enqueueJob,
    /** Call after the transaction of `enqueueJob` commits, to skip the poll interval. */
    notifyWorker,
    /** Abandons the running job, which the next start recovers. */
    async stop() {
      timers.forEach(clearInterval);
      stopController.abort();
      await tasks.waitUntilIdle();
      await boss.stop({graceful: false});
    },
  };
}

function createBossDatabase(database: Queryable): PgBoss.Db {
  return {executeSql: (text, values) => database.query(text, values)};
}
