import type {Pool} from 'pg';
import {z} from 'zod';
import {insertAuditEntry} from '../audit/repository.js';
import {auditReading} from '../audit/service.js';
import {
  hasPermission,
  requirePermission,
  type Actor,
} from '../authorization/actor.js';
import {hasSiteAccess} from '../authorization/siteAccess.js';
import {
  createKeysetPage,
  decodeCursor,
  type Page,
} from '../common/pagination.js';
import {createNotFoundProblem, ProblemError} from '../common/problem.js';
import {timestampSchema} from '../common/schemas.js';
import type {DeferredWrites} from '../db/deferredWrites.js';
import {storeWriteResult} from '../db/idempotencyKeys.js';
import {runInTransaction} from '../db/pool.js';
import type {Installation} from '../installation/definition.js';
import {readReportFile} from './fileRepository.js';
import {getReportFileName, REPORT_FORMATS} from './formats.js';
import {
  findReportJob,
  insertReportJob,
  findReportJobs,
  type StoredReportJob,
} from './jobRepository.js';
import type {ReportQueue} from './queue.js';
import {
  createAuditSnapshot,
  listDataPermissions,
  prepareReportJob,
  requireAllPermissions,
} from './request.js';
import type {ReportJob, ReportRequest} from './schemas.js';

type ReportContext = {
  database: Pool;
  deferredWrites: DeferredWrites;
  installation: Installation;
  reportQueue: ReportQueue;
};

const sortKeySchema = z.tuple([timestampSchema, z.uuid()]);

export async function requestReport(
  actor: Actor,
  context: ReportContext,
  input: ReportRequest,
): Promise<ReportJob> {
  const fields = await prepareReportJob(actor, context, input);

  const job = await runInTransaction(context.database, async transaction => {
    const insertedJob = await insertReportJob(transaction, actor, fields);
    await insertAuditEntry(transaction, actor, {
      action: 'requestReport',
      targetId: insertedJob.id,
      targetName: getReportFileName(insertedJob),
      after: createAuditSnapshot(fields),
    });
    await context.reportQueue.enqueueJob(transaction, insertedJob.id);
    return storeWriteResult(
      transaction,
      actor,
      describeJob(actor, insertedJob),
    );
  });
  context.reportQueue.notifyWorker();
  return job;
}

export async function listReportJobs(
  actor: Actor,
  context: ReportContext,
  {cursor, limit}: {cursor?: string; limit: number},
): Promise<Page<ReportJob>> {
  const jobs = await findReportJobs(
    context.database,
    actor,
    hasPermission(actor, 'reports.administer') ? null : actor.operatorId,
    decodeCursor(cursor, sortKeySchema),
    limit + 1,
  );
  return createKeysetPage(
    jobs.map(job => describeJob(actor, job)),
    limit,
    job => [job.createdAt, job.id],
  );
}

export async function getReportJob(
  actor: Actor,
  context: ReportContext,
  jobId: string,
): Promise<ReportJob> {
  return describeJob(actor, await getPermittedJob(actor, context, jobId));
}

export async function openReportFile(
  actor: Actor,
  context: ReportContext,
  jobId: string,
) {
  const job = await getPermittedJob(actor, context, jobId);
  requireAllPermissions(actor, listDataPermissions(job));
  const file = describeFile(job);
  if (!file) {
    throw new ProblemError(
      'REPORT_FILE_UNAVAILABLE',
      `The file of report job ${jobId} is not complete or has expired`,
    );
  }
  await auditReading(actor, context, {
    action: 'downloadReport',
    targetId: jobId,
    targetName: file.name,
    siteIds: job.siteIds,
  });
  return {
    ...file,
    chunks: readReportFile(context.database, jobId, file.byteCount),
  };
}

async function getPermittedJob(
  actor: Actor,
  {database}: ReportContext,
  jobId: string,
): Promise<StoredReportJob> {
  const job = await findReportJob(database, jobId);
  if (!job || !hasSiteAccess(actor, job.siteIds)) {
    throw createNotFoundProblem('report job', jobId);
  }
  if (job.operatorId !== actor.operatorId) {
    requirePermission(actor, 'reports.administer');
  }
  return job;
}

function describeJob(actor: Actor, job: StoredReportJob): ReportJob {
  const canReadData = listDataPermissions(job).every(permission =>
    hasPermission(actor, permission),
  );
  return {
    id: job.id,
    type: job.type,
    from: job.from,
    to: job.to,
    scope: canReadData ? job.scope : null,
    format: job.format,
    recipients: job.recipients,
    status: job.status,
    error: job.error ?? undefined,
    refusedRecipients: job.refusedRecipients,
    frequency: job.frequency ?? undefined,
    requesterName: job.requesterName,
    rowCount: job.rowCount,
    // The file's name contains the names of the scope.
    file: describeFile(canReadData ? job : {...job, scope: {}}),
    createdAt: job.createdAt.toISOString(),
  };
}

function describeFile(job: StoredReportJob): ReportJob['file'] {
  const {fileByteCount, fileExpiresAt} = job;
  if (fileByteCount === null || !fileExpiresAt || fileExpiresAt <= new Date()) {
    return null;
  }
  return {
    name: getReportFileName(job),
    contentType: REPORT_FORMATS[job.format].contentType,
    byteCount: fileByteCount,
    expiresAt: fileExpiresAt.toISOString(),
  };
}
