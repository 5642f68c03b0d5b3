import PgBoss from 'pg-boss';
import type {Logger} from 'pino';
import type {Queryable} from '../db/pool.js';
import {createBossDatabase, createWorkerDatabase} from './bossDatabase.js';
import {findActiveJobIds} from './repository.js';

/** The options other than `cron` are pg-boss's. `retryDelay` is in seconds. */
type QueueOptions = PgBoss.RetryOptions &
  Pick<PgBoss.Queue, 'name' | 'expireInSeconds' | 'deadLetter'> & {
    /** Enqueues a job without data on this UTC schedule, and at each start because pg-boss skips the times that it missed. */
    cron?: string;
  };

/** A job is dropped if the queue has one with its `id`. */
type NewJob<Data> = {data: Data; id?: string};

export type JobAttempt = {
  /** Aborts when the server stops, and after `expireInSeconds`. */
  signal: AbortSignal;
  isLastAttempt: boolean;
};

/** A rejection causes a retry, as does a stop or a crash, so a handler can receive a job that it has already carried out. */
type JobHandler<Data> = (data: Data, attempt: JobAttempt) => Promise<void>;

export type JobQueue<Data> = {
  /** The jobs commit or roll back with `transaction`. */
  enqueueJobs: (transaction: Queryable, jobs: NewJob<Data>[]) => Promise<void>;
  /** Call after the transaction of `enqueueJobs` commits, to skip the 2 s polling interval. */
  notifyWorker: () => void;
};

export type Jobs = Awaited<ReturnType<typeof startJobs>>;

/** Runs background jobs on pg-boss. Each queue has its own worker, so a slow queue delays no other. Requires the instance lock. */
export async function startJobs({
  database,
  logger,
}: {
  database: Queryable;
  logger: Logger;
}) {
  const stopController = new AbortController();
  const runningAttempts = new Map<AbortController, Promise<void>>();
  const allWorkerIds: string[] = [];
  const boss = new PgBoss({
    db: createWorkerDatabase(database, stopController.signal),
  });
  boss.on('error', error => logger.error({err: error}, 'pg-boss failed'));
  await boss.start();

  async function runAttempt<Data>(
    job: PgBoss.JobWithMetadata<Data>,
    handleJob: JobHandler<Data>,
  ) {
    stopController.signal.throwIfAborted();
    const controller = new AbortController();
    const timer = setTimeout(
      () => controller.abort(),
      job.expireInSeconds * 1000,
    );
    try {
      const attempt = handleJob(job.data, {
        signal: controller.signal,
        isLastAttempt: job.retryCount >= job.retryLimit,
      });
      runningAttempts.set(controller, attempt);
      await attempt;
    } catch (error) {
      logger.warn({err: error, queue: job.name, id: job.id}, 'Job failed');
      // pg-boss stores the rejection as jsonb, and `error` can hold a secret or a NUL character.
      throw new Error('The handler rejected; the log has its error');
    } finally {
      clearTimeout(timer);
      runningAttempts.delete(controller);
    }
  }

  /** Start a `deadLetter` queue before the queues that name it. */
  async function startQueue<Data extends object>(
    {cron, ...options}: QueueOptions,
    handleJob: JobHandler<Data>,
  ): Promise<JobQueue<Data>> {
    const {name} = options;
    await boss.createQueue(name, options);
    await boss.updateQueue(name, options);

    // An active job belongs to the previous process. pg-boss would retry it only after `expireInSeconds`.
    const interruptedIds = await findActiveJobIds(database, name);
    if (interruptedIds.length > 0) {
      await boss.fail(name, interruptedIds);
    }
    if (cron) {
      await boss.schedule(name, cron);
      await boss.send(name, {});
    }

    const notifyWorker = () => boss.notifyWorker(workerId);
    const workerId = await boss.work<Data>(
      name,
      {includeMetadata: true},
      async jobs => {
        for (const job of jobs) {
          // Without the notification, a worker takes one job per polling interval.
          await runAttempt(job, handleJob).finally(notifyWorker);
        }
      },
    );
    allWorkerIds.push(workerId);

    return {
      async enqueueJobs(transaction, jobs) {
        await boss.insert(
          jobs.map(job => ({...job, name})),
          {db: createBossDatabase(transaction)},
        );
      },
      notifyWorker,
    };
  }

  return {
    startQueue,
    /** Call after a clock step: pg-boss times each poll with `Date.now()`, and adds a backward step to the next polling interval. */
    notifyAllWorkers: () => allWorkerIds.forEach(id => boss.notifyWorker(id)),
    /** Aborts the running jobs, which the next start retries. */
    async stop() {
      stopController.abort();
      // Not awaited: it ends with a statement for each running job, and those stay pending.
      void boss.stop({graceful: false});
      runningAttempts.forEach((_attempt, controller) => controller.abort());
      await Promise.allSettled(runningAttempts.values());
    },
  };
}
