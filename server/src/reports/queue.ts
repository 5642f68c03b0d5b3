import type {Queryable} from '../db/pool.js';
import type {Jobs} from '../jobs/jobs.js';
import {
  findUnfinishedReportJobIds,
  saveReportOutcome,
} from './jobRepository.js';
import {runDelivery, runRendering} from './jobRunner.js';
import type {ReportWorkerContext} from './workerContext.js';

const RETRY_LIMIT = 2;
const DEAD_LETTER_QUEUE_NAME = 'report-failure';

type ReportMessage = {jobId: string};

export type ReportQueue = Awaited<ReturnType<typeof startReportQueue>>;

/** Rendering and delivery are separate queues, so a mail server that hangs delays only deliveries. */
export async function startReportQueue(
  context: ReportWorkerContext,
  jobs: Jobs,
) {
  const {config, database} = context;
  const retryOptions = {
    retryLimit: RETRY_LIMIT,
    deadLetter: DEAD_LETTER_QUEUE_NAME,
  };

  await jobs.startQueue<ReportMessage>(
    {name: DEAD_LETTER_QUEUE_NAME},
    ({jobId}) =>
      saveReportOutcome(database, jobId, {
        status: 'failed',
        error: 'interrupted',
      }),
  );
  const deliveryQueue = await jobs.startQueue<ReportMessage>(
    {
      name: 'report-delivery',
      ...retryOptions,
      retryDelay: config.mail.retryDelaySeconds,
    },
    ({jobId}, attempt) => runDelivery(context, jobId, attempt),
  );
  const renderingQueue = await jobs.startQueue<ReportMessage>(
    {name: 'report-rendering', ...retryOptions},
    async ({jobId}, {signal}) => {
      if (await runRendering(context, jobId, signal)) {
        await deliveryQueue.enqueueJobs(database, [createMessage(jobId)]);
        deliveryQueue.notifyWorker();
      }
    },
  );

  // A job has no message if release 1.0 queued it, or if it waited beyond pg-boss's retention of 14 days.
  const unfinishedJobIds = await findUnfinishedReportJobIds(database);
  await renderingQueue.enqueueJobs(
    database,
    unfinishedJobIds.map(createMessage),
  );
  renderingQueue.notifyWorker();

  return {
    enqueueJob: (transaction: Queryable, jobId: string) =>
      renderingQueue.enqueueJobs(transaction, [createMessage(jobId)]),
    notifyWorker: renderingQueue.notifyWorker,
  };
}

/** With the report job's id as its own, a message enters each queue once. */
function createMessage(jobId: string) {
  return {id: jobId, data: {jobId}};
}
