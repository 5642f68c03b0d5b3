import type {Pool} from 'pg';
import {z} from 'zod';
import {insertAuditEntry} from '../audit/repository.js';
import {auditReading} from '../audit/service.js';
import {
  hasPermission,
  requirePermission,
  type Actor,
} from '../authorization/actor.js';
import type {Permission} from '../authorization/permissions.js';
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
import {REPORT_TYPES} from '../sharedRules/reportTypes.js';
import {findCoveredPeriod} from './coveredPeriod.js';
import {readReportFile} from './fileRepository.js';
import {getReportFileName, REPORT_FORMATS} from './formats.js';
import {
  findReportJob,
  insertReportJob,
  findReportJobs,
  type StoredReportJob,
} from './jobRepository.js';
import type {ReportQueue} from './queue.js';
import {exceedsRowCount} from './rowRepository.js';
import type {ReportJob, ReportRequest, ReportScope} from './schemas.js';
import {resolveScope} from './scope.js';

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
  requireAllPermissions(actor, REPORT_TYPES[input.type].permissions);
  const {scope, scopePermissions} = await resolveScope(
    actor,
    context.database,
    input,
  );
  const period = await findCoveredPeriod(
    context.database,
    input,
    context.installation.timeZone,
  );
  await requireRowCountWithinLimit(
    actor,
    context,
    {...input, ...period},
    scope,
  );
  const recipients = removeDuplicates(input.recipients);

  const job = await runInTransaction(context.database, async transaction => {
    const insertedJob = await insertReportJob(transaction, actor, {
      ...input,
      ...period,
      scope,
      scopePermissions,
      recipients,
    });
    await insertAuditEntry(transaction, actor, {
      action: 'requestReport',
      targetId: insertedJob.id,
      targetName: getReportFileName(insertedJob),
      after: {
        ...(scope.door && {door: scope.door.name}),
        ...(scope.cardholder && {cardholder: scope.cardholder.name}),
        ...(scope.eventTypes && {eventTypes: [scope.eventTypes].flat()}),
        recipients,
      },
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

function listDataPermissions(job: StoredReportJob): Permission[] {
  return [...REPORT_TYPES[job.type].permissions, ...job.scopePermissions];
}

function requireAllPermissions(
  actor: Actor,
  permissions: readonly Permission[],
): void {
  for (const permission of permissions) {
    requirePermission(actor, permission);
  }
}

async function requireRowCountWithinLimit(
  {siteIds}: Actor,
  {database, installation}: ReportContext,
  {type, from, to, format}: ReportRequest,
  scope: ReportScope,
): Promise<void> {
  const {maxRowCount} = REPORT_FORMATS[format];
  const filter = {from, to, timeZone: installation.timeZone, scope, siteIds};
  if (
    type !== 'summary' &&
    (await exceedsRowCount(database, type, filter, maxRowCount))
  ) {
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
