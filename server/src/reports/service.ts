import {z} from 'zod';
import {insertAuditEntry} from '../audit/repository.js';
import {hasPermission, requirePermission, type Actor} from '../auth/actor.js';
import type {Permission} from '../auth/permissions.js';
import type {AppContext} from '../context.js';
import {runInTransaction} from '../db/pool.js';
import {createKeysetPage, decodeCursor, type Page} from '../http/pagination.js';
import {createNotFoundProblem, ProblemError} from '../http/problem.js';
import {timestampSchema} from '../http/schemas.js';
import {readReportFile} from './fileRepository.js';
import {getReportFileName, REPORT_FORMATS} from './formats.js';
import {
  findReportJob,
  insertReportJob,
  findReportJobs,
  type StoredReportJob,
} from './jobRepository.js';
import {exceedsRowCount} from './rowRepository.js';
import type {ReportJob, ReportRequest, ReportType} from './schemas.js';

const PERMISSIONS_BY_REPORT_TYPE: Record<ReportType, Permission[]> = {
  cardList: ['cards.view'],
  doorEvents: ['events.view'],
  accessLevelMembers: ['cards.view', 'levels.view'],
  alarmHistory: ['events.view'],
  auditTrail: ['audit.view'],
};

const sortKeySchema = z.tuple([timestampSchema, z.uuid()]);

export async function requestReport(
  actor: Actor,
  context: AppContext,
  input: ReportRequest,
): Promise<ReportJob> {
  requireDataPermissions(actor, input.type);
  await requireRowCountWithinLimit(context, input);
  const request = {...input, recipients: removeDuplicates(input.recipients)};

  const job = await runInTransaction(context.database, async transaction => {
    const insertedJob = await insertReportJob(transaction, actor, request);
    await insertAuditEntry(transaction, actor, {
      action: 'requestReport',
      targetId: insertedJob.id,
      targetName: getReportFileName(request),
      after: {recipients: request.recipients},
    });
    await context.reportQueue.enqueueJob(transaction, insertedJob.id);
    return insertedJob;
  });
  context.reportQueue.notifyWorker();
  return describeJob(job);
}

export async function listReportJobs(
  actor: Actor,
  context: AppContext,
  {cursor, limit}: {cursor?: string; limit: number},
): Promise<Page<ReportJob>> {
  const jobs = await findReportJobs(
    context.database,
    hasPermission(actor, 'reports.administer') ? null : actor.operatorId,
    decodeCursor(cursor, sortKeySchema),
    limit + 1,
  );
  return createKeysetPage(jobs.map(describeJob), limit, job => [
    job.createdAt,
    job.id,
  ]);
}

export async function openReportFile(
  actor: Actor,
  context: AppContext,
  jobId: string,
) {
  const job = await findReportJob(context.database, jobId);
  if (!job) {
    throw createNotFoundProblem('report job', jobId);
  }
  if (job.operatorId !== actor.operatorId) {
    requirePermission(actor, 'reports.administer');
  }
  requireDataPermissions(actor, job.type);
  const file = describeFile(job);
  if (!file) {
    throw new ProblemError(
      'REPORT_FILE_UNAVAILABLE',
      `The file of report job ${jobId} is not complete or has expired`,
    );
  }
  await insertAuditEntry(context.database, actor, {
    action: 'downloadReport',
    targetId: jobId,
    targetName: file.name,
  });
  return {
    ...file,
    chunks: readReportFile(context.database, jobId, file.byteCount),
  };
}

function requireDataPermissions(actor: Actor, type: ReportType): void {
  for (const permission of PERMISSIONS_BY_REPORT_TYPE[type]) {
    requirePermission(actor, permission);
  }
}

async function requireRowCountWithinLimit(
  {database, site}: AppContext,
  {type, from, to, format}: ReportRequest,
): Promise<void> {
  const {maxRowCount} = REPORT_FORMATS[format];
  const range = {from, to, timeZone: site.timeZone};
  if (await exceedsRowCount(database, type, range, maxRowCount)) {
    throw new ProblemError(
      'REPORT_TOO_LARGE',
      `The report exceeds the limit of ${maxRowCount} rows for format ${format}`,
      {maxRowCount},
    );
  }
}

function removeDuplicates(addresses: string[]): string[] {
  const keys = addresses.map(address => address.toLowerCase());
  return addresses.filter(
    (address, index) => keys.indexOf(address.toLowerCase()) === index,
  );
}

function describeJob(job: StoredReportJob): ReportJob {
  return {
    id: job.id,
    type: job.type,
    from: job.from,
    to: job.to,
    format: job.format,
    recipients: job.recipients,
    status: job.status,
    error: job.error ?? undefined,
    refusedRecipients: job.refusedRecipients,
    requesterName: job.requesterName,
    rowCount: job.rowCount,
    file: describeFile(job),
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
