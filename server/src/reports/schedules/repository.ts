import type {Principal} from '../../authorization/actor.js';
import {
  resolvePermissions,
  type AssignedRights,
} from '../../authorization/permissions.js';
import {getOnlyRow, type Queryable} from '../../db/pool.js';
import type {ReportFrequency} from '../../sharedRules/reportPeriods.js';
import type {NewReportJob} from '../jobRepository.js';
import type {ResolvedScope} from '../scope.js';
import type {ReportSchedule} from './schemas.js';

type ScheduleFields = Omit<NewReportJob, 'from' | 'to'> & {
  frequency: ReportFrequency;
  /** The first day of the earliest period without a job. */
  nextPeriodStart: string;
};

/** `owner` has the operator's current rights. */
export type StoredSchedule = ScheduleFields &
  Pick<ReportSchedule, 'id' | 'isPaused' | 'lastJob' | 'revision'> & {
    owner: Principal & {isDisabled: boolean};
    createdAt: Date;
  };

type ScheduleRow = StoredSchedule & {owner: AssignedRights};

async function findSchedulesWhere(
  database: Queryable,
  condition: string,
  value: string | null,
): Promise<StoredSchedule[]> {
  const {rows} = await database.query<ScheduleRow>(
    `SELECT schedules.id, type, frequency, scope, scope_permissions AS "scopePermissions", format, language,
       recipients, schedules.revision, is_paused AS "isPaused", next_period_start AS "nextPeriodStart",
       schedules.created_at AS "createdAt",
       json_build_object('operatorId', operator_id, 'username', username, 'displayName', display_name,
         'roles', roles, 'permissions', permissions, 'siteIds', site_ids, 'isDisabled', is_disabled) AS owner,
       (SELECT json_strip_nulls(json_build_object('id', id, 'from', from_date, 'to', to_date, 'status', status,
          'error', error, 'refusedRecipients', refused_recipients))
        FROM report_jobs WHERE id = last_job_id) AS "lastJob"
     FROM report_schedules AS schedules JOIN operators ON operators.id = operator_id
     WHERE ${condition} ORDER BY schedules.created_at DESC, schedules.id`,
    [value],
  );
  return rows.map(row => ({
    ...row,
    owner: {...row.owner, permissions: resolvePermissions(row.owner)},
  }));
}

/** Newest first. A null `operatorId` selects the schedules of all operators. */
export function findSchedules(database: Queryable, operatorId: string | null) {
  return findSchedulesWhere(
    database,
    '($1::uuid IS NULL OR operator_id = $1)',
    operatorId,
  );
}

export async function findSchedule(
  database: Queryable,
  id: string,
): Promise<StoredSchedule | undefined> {
  const [schedule] = await findSchedulesWhere(
    database,
    'schedules.id = $1',
    id,
  );
  return schedule;
}

export async function findActiveSchedules(database: Queryable) {
  const {rows} = await database.query<
    Pick<StoredSchedule, 'id' | 'frequency' | 'nextPeriodStart'>
  >(
    `SELECT id, frequency, next_period_start AS "nextPeriodStart" FROM report_schedules
     WHERE NOT is_paused ORDER BY created_at`,
  );
  return rows;
}

/** Holds the row until `transaction` ends, which serializes a run with an edit, a pause or a deletion. */
export async function lockSchedule(
  transaction: Queryable,
  id: string,
): Promise<void> {
  await transaction.query(
    'SELECT FROM report_schedules WHERE id = $1 FOR UPDATE',
    [id],
  );
}

export async function insertSchedule(
  transaction: Queryable,
  operatorId: string,
  schedule: ScheduleFields,
): Promise<string> {
  const result = await transaction.query<{id: string}>(
    `INSERT INTO report_schedules (operator_id, type, frequency, scope, scope_permissions, format, language,
       recipients, next_period_start, created_at)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10) RETURNING id`,
    [
      operatorId,
      schedule.type,
      schedule.frequency,
      schedule.scope,
      schedule.scopePermissions,
      schedule.format,
      schedule.language,
      schedule.recipients,
      schedule.nextPeriodStart,
      new Date(),
    ],
  );
  return getOnlyRow(result).id;
}

export async function updateSchedule(
  transaction: Queryable,
  id: string,
  {frequency, format, recipients, nextPeriodStart}: ScheduleFields,
): Promise<void> {
  await transaction.query(
    `UPDATE report_schedules
     SET frequency = $2, format = $3, recipients = $4, next_period_start = $5, revision = revision + 1
     WHERE id = $1`,
    [id, frequency, format, recipients, nextPeriodStart],
  );
}

/** `next_period_start` never decreases, so no period runs twice after the clock steps back. */
export async function updateScheduleState(
  transaction: Queryable,
  id: string,
  isPaused: boolean,
  minPeriodStart: string,
): Promise<void> {
  await transaction.query(
    `UPDATE report_schedules SET is_paused = $2, next_period_start = greatest(next_period_start, $3)
     WHERE id = $1`,
    [id, isPaused, minPeriodStart],
  );
}

export async function advanceSchedule(
  transaction: Queryable,
  id: string,
  job: ResolvedScope & {id: string},
  nextPeriodStart: string,
): Promise<void> {
  await transaction.query(
    `UPDATE report_schedules SET last_job_id = $2, scope = $3, scope_permissions = $4, next_period_start = $5
     WHERE id = $1`,
    [id, job.id, job.scope, job.scopePermissions, nextPeriodStart],
  );
}

export async function deleteSchedule(
  transaction: Queryable,
  id: string,
): Promise<void> {
  await transaction.query('DELETE FROM report_schedules WHERE id = $1', [id]);
}
