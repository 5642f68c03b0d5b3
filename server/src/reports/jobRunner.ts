import type {Queryable} from '../db/pool.js';
import {deliverReport} from './delivery/deliverReport.js';
import {
  claimReportJob,
  saveReportOutcome,
  findUnfinishedReportJobs,
  type ReportOutcome,
  type StoredReportJob,
} from './jobRepository.js';
import {renderReportFile} from './rendering/renderReportFile.js';
import type {ReportWorkerContext} from './workerContext.js';

export const MAX_ATTEMPT_COUNT = 3;

/** Renders and mails a queued job. Rejects, and leaves the job running, when `signal` aborts. */
export async function runReportJob(
  context: ReportWorkerContext,
  jobId: string,
  signal: AbortSignal,
): Promise<{shouldRetry: boolean}> {
  const job = await claimReportJob(context.database, jobId);
  if (!job) {
    return {shouldRetry: false};
  }
  const outcome = await renderAndDeliver(context, job, signal);
  await saveReportOutcome(context.database, jobId, outcome);
  return {shouldRetry: outcome.status === 'queued'};
}

async function renderAndDeliver(
  context: ReportWorkerContext,
  claimedJob: StoredReportJob,
  signal: AbortSignal,
): Promise<ReportOutcome> {
  let job = claimedJob;
  if (job.fileByteCount === null) {
    try {
      job = await renderReportFile(context, job, signal);
    } catch (error) {
      signal.throwIfAborted();
      context.logger.error({err: error, jobId: job.id}, 'Rendering failed');
      return {status: 'failed', error: 'renderingFailed'};
    }
  }

  const failure = await deliverReport(context, job, signal);
  if (!failure) {
    return {status: 'sent'};
  }
  return failure.isTemporary && job.attemptCount < MAX_ATTEMPT_COUNT
    ? {status: 'queued'}
    : {status: 'failed', ...failure};
}

/**
 * Settles the jobs that a stop, a crash or a database error left running, and
 * returns the ids of all queued jobs. Call it only while no job runs.
 */
export async function recoverUnfinishedJobs(
  database: Queryable,
): Promise<string[]> {
  const queuedJobIds: string[] = [];
  for (const job of await findUnfinishedReportJobs(database)) {
    // With a complete file the mail may have gone out, and a retry could send it twice.
    const canRun =
      job.status === 'queued' ||
      (job.fileByteCount === null && job.attemptCount < MAX_ATTEMPT_COUNT);
    await saveReportOutcome(
      database,
      job.id,
      canRun ? {status: 'queued'} : {status: 'failed', error: 'interrupted'},
    );
    if (canRun) {
      queuedJobIds.push(job.id);
    }
  }
  return queuedJobIds;
}
