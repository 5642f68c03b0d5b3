import {isDatabaseOutageError} from '../db/connectionError.js';
import type {JobAttempt} from '../jobs/jobs.js';
import {deliverReport} from './delivery/deliverReport.js';
import {
  markReportJobRunning,
  saveReportOutcome,
  updateIsSending,
} from './jobRepository.js';
import {renderReportFile} from './rendering/renderReportFile.js';
import type {ReportWorkerContext} from './workerContext.js';

/** Returns whether the job has a file to deliver. Rejects to request a retry. */
export async function runRendering(
  context: ReportWorkerContext,
  jobId: string,
  signal: AbortSignal,
): Promise<boolean> {
  const {database, logger} = context;
  const job = await markReportJobRunning(database, jobId);
  if (!job) {
    return false;
  }
  try {
    if (job.fileByteCount === null) {
      await renderReportFile(context, job, signal);
    }
    return true;
  } catch (error) {
    if (signal.aborted || isDatabaseOutageError(error)) {
      throw error;
    }
    logger.error({err: error, jobId}, 'Rendering failed');
    await saveReportOutcome(database, jobId, {
      status: 'failed',
      error: 'renderingFailed',
    });
    return false;
  }
}

/** Mails the job's file at most once. Rejects to request a retry. */
export async function runDelivery(
  context: ReportWorkerContext,
  jobId: string,
  {signal, isLastAttempt}: JobAttempt,
): Promise<void> {
  const {database} = context;
  const job = await markReportJobRunning(database, jobId);
  if (!job) {
    return;
  }
  // The mail server may have accepted the mail of an attempt that stored no outcome.
  if (job.isSending) {
    return saveReportOutcome(database, jobId, {
      status: 'failed',
      error: 'interrupted',
    });
  }

  await updateIsSending(database, jobId, true);
  const failure = await deliverReport(context, job, signal);
  if (failure?.isTemporary && !isLastAttempt) {
    await updateIsSending(database, jobId, false);
    throw new Error(`Delivery of report job ${jobId} failed: ${failure.error}`);
  }
  await saveReportOutcome(
    database,
    jobId,
    failure ? {status: 'failed', ...failure} : {status: 'sent'},
  );
}
