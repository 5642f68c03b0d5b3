import type {Principal} from '../authorization/actor.js';
import type {SiteScope} from '../authorization/siteAccess.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import {createSiteListCondition} from '../db/siteCondition.js';
import type {ReportFrequency} from '../sharedRules/reportPeriods.js';
import type {ReportFailure, ReportJob, ReportRequest} from './schemas.js';
import type {ResolvedScope} from './scope.js';

export type NewReportJob = Omit<
  ReportRequest,
  'doorId' | 'cardId' | 'eventTypes'
> &
  ResolvedScope & {
    /** Set for the job of a schedule. */
    frequency?: ReportFrequency | null;
  };

export type StoredReportJob = NewReportJob & {
  id: string;
  operatorId: string;
  requesterName: string;
  /** The requester's sites, which limit the rows. */
  siteIds: string[] | null;
  status: ReportJob['status'];
  /** True from the start of an SMTP attempt until its outcome is stored. */
  isSending: boolean;
  error: ReportFailure | null;
  refusedRecipients: string[];
  rowCount: number | null;
  fileByteCount: number | null;
  fileExpiresAt: Date | null;
  createdAt: Date;
};

type ReportOutcome =
  | {status: 'sent'}
  | {status: 'failed'; error: ReportFailure; refusedRecipients?: string[]};

const JOB_COLUMNS = `
  id, operator_id AS "operatorId", requester_name AS "requesterName", site_ids AS "siteIds", type,
  from_date AS "from", to_date AS "to", scope, scope_permissions AS "scopePermissions",
  format, language, recipients, frequency, status,
  is_sending AS "isSending", error, refused_recipients AS "refusedRecipients",
  row_count AS "rowCount", file_byte_count AS "fileByteCount",
  file_expires_at AS "fileExpiresAt", created_at AS "createdAt"`;

const IS_UNFINISHED = "status IN ('queued', 'running')";

export async function insertReportJob(
  transaction: Queryable,
  actor: Principal,
  job: NewReportJob,
): Promise<StoredReportJob> {
  return getOnlyRow(
    await transaction.query<StoredReportJob>(
      `INSERT INTO report_jobs (operator_id, requester_name, type, from_date, to_date,
         scope, scope_permissions, format, language, recipients, created_at, site_ids, frequency)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13)
       RETURNING ${JOB_COLUMNS}`,
      [
        actor.operatorId,
        actor.displayName,
        job.type,
        job.from,
        job.to,
        job.scope,
        job.scopePermissions,
        job.format,
        job.language,
        job.recipients,
        new Date(),
        actor.siteIds,
        job.frequency,
      ],
    ),
  );
}

export async function findReportJob(
  database: Queryable,
  id: string,
): Promise<StoredReportJob | undefined> {
  const {rows} = await database.query<StoredReportJob>(
    `SELECT ${JOB_COLUMNS} FROM report_jobs WHERE id = $1`,
    [id],
  );
  return rows[0];
}

/** Newest first. A null `operatorId` selects the jobs of all operators. */
export async function findReportJobs(
  database: Queryable,
  scope: SiteScope,
  operatorId: string | null,
  beforeKey: [createdAt: string, id: string] | null,
  limit: number,
): Promise<StoredReportJob[]> {
  const {rows} = await database.query<StoredReportJob>(
    `SELECT ${JOB_COLUMNS} FROM report_jobs
     WHERE ($1::uuid IS NULL OR operator_id = $1) AND ${createSiteListCondition('site_ids', '$5')}
       AND ($2::timestamptz IS NULL OR (created_at, id) < ($2, $3))
     ORDER BY created_at DESC, id DESC
     LIMIT $4`,
    [
      operatorId,
      beforeKey && new Date(beforeKey[0]),
      beforeKey?.[1],
      limit,
      scope.siteIds,
    ],
  );
  return rows;
}

/** Returns undefined for a job that is sent or has failed. */
export async function markReportJobRunning(
  database: Queryable,
  id: string,
): Promise<StoredReportJob | undefined> {
  const {rows} = await database.query<StoredReportJob>(
    `UPDATE report_jobs SET status = 'running' WHERE id = $1 AND ${IS_UNFINISHED}
     RETURNING ${JOB_COLUMNS}`,
    [id],
  );
  return rows[0];
}

export async function markReportFileComplete(
  database: Queryable,
  id: string,
  file: {rowCount: number; byteCount: number; expiresAt: Date},
): Promise<void> {
  await database.query(
    'UPDATE report_jobs SET row_count = $2, file_byte_count = $3, file_expires_at = $4 WHERE id = $1',
    [id, file.rowCount, file.byteCount, file.expiresAt],
  );
}

export async function updateIsSending(
  database: Queryable,
  id: string,
  isSending: boolean,
): Promise<void> {
  await database.query('UPDATE report_jobs SET is_sending = $2 WHERE id = $1', [
    id,
    isSending,
  ]);
}

/** Leaves an earlier outcome unchanged. */
export async function saveReportOutcome(
  database: Queryable,
  id: string,
  outcome: ReportOutcome,
): Promise<void> {
  const failure = outcome.status === 'failed' ? outcome : undefined;
  await database.query(
    `UPDATE report_jobs SET status = $2, error = $3, refused_recipients = $4, is_sending = false
     WHERE id = $1 AND ${IS_UNFINISHED}`,
    [id, outcome.status, failure?.error, failure?.refusedRecipients ?? []],
  );
}

export async function findUnfinishedReportJobIds(
  database: Queryable,
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    `SELECT id FROM report_jobs WHERE ${IS_UNFINISHED}`,
  );
  return rows.map(row => row.id);
}

/** True while a job whose period starts before `date` has yet to read its rows. */
export async function hasUnrenderedJobBefore(
  database: Queryable,
  date: string,
): Promise<boolean> {
  const {rows} = await database.query(
    `SELECT FROM report_jobs WHERE ${IS_UNFINISHED} AND file_byte_count IS NULL AND from_date < $1 LIMIT 1`,
    [date],
  );
  return rows.length > 0;
}
