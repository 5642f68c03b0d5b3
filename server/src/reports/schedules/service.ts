import type {Pool} from 'pg';
import type {AuditAction} from '../../audit/actions.js';
import {insertAuditEntry} from '../../audit/repository.js';
import {
  hasPermission,
  requirePermission,
  type Actor,
} from '../../authorization/actor.js';
import {hasSiteAccess} from '../../authorization/siteAccess.js';
import {createSinglePage, type Page} from '../../common/pagination.js';
import {createNotFoundProblem, ProblemError} from '../../common/problem.js';
import {requireCurrentRevision} from '../../common/revision.js';
import {storeWriteResult} from '../../db/idempotencyKeys.js';
import {runInTransaction, type Queryable} from '../../db/pool.js';
import type {Installation} from '../../installation/definition.js';
import {getPeriod} from '../../sharedRules/reportPeriods.js';
import {
  createAuditSnapshot,
  getScopeFields,
  listDataPermissions,
  prepareReportJob,
  requireAllPermissions,
} from '../request.js';
import {TEXT_BY_LANGUAGE} from '../text/index.js';
import {
  deleteSchedule,
  findSchedule,
  findSchedules,
  insertSchedule,
  lockSchedule,
  updateSchedule,
  updateScheduleState,
  type StoredSchedule,
} from './repository.js';
import type {
  NewReportSchedule,
  ReportSchedule,
  ReportScheduleUpdate,
} from './schemas.js';
import {
  getCurrentPeriod,
  getLatestDays,
  getRunTime,
  getUpcomingPeriod,
} from './timing.js';

const MAX_SCHEDULES_PER_OPERATOR = 20;

type ScheduleContext = {database: Pool; installation: Installation};

export async function listReportSchedules(
  actor: Actor,
  {database, installation}: ScheduleContext,
): Promise<Page<ReportSchedule>> {
  const schedules = await findSchedules(
    database,
    hasPermission(actor, 'reports.administer') ? null : actor.operatorId,
  );
  return createSinglePage(
    schedules
      .filter(({owner}) => hasSiteAccess(actor, owner.siteIds))
      .map(schedule => describeSchedule(actor, installation, schedule)),
  );
}

/** The first run covers the current period. The latest days stand in for it in the check of the row limit. */
export async function createReportSchedule(
  actor: Actor,
  context: ScheduleContext,
  {frequency, ...definition}: NewReportSchedule,
): Promise<ReportSchedule> {
  const {database, installation} = context;
  const period = getCurrentPeriod(frequency, installation.timeZone);
  const fields = await prepareReportJob(actor, context, {
    ...definition,
    ...getLatestDays(period, installation.timeZone),
  });

  return runInTransaction(database, async transaction => {
    const ownSchedules = await findSchedules(transaction, actor.operatorId);
    if (ownSchedules.length >= MAX_SCHEDULES_PER_OPERATOR) {
      throw new ProblemError(
        'TOO_MANY_REPORT_SCHEDULES',
        `An operator can have at most ${MAX_SCHEDULES_PER_OPERATOR} report schedules`,
      );
    }
    const id = await insertSchedule(transaction, actor.operatorId, {
      ...fields,
      frequency,
      nextPeriodStart: period.from,
    });
    const schedule = await getPermittedSchedule(actor, transaction, id);
    await auditSchedule(transaction, actor, 'createReportSchedule', schedule);
    return storeWriteResult(
      transaction,
      actor,
      describeSchedule(actor, installation, schedule),
    );
  });
}

/** A new `frequency` starts with its current period. The runs keep the owner's rights, so the actor must be able to read their data too. */
export function updateReportSchedule(
  actor: Actor,
  {database, installation}: ScheduleContext,
  id: string,
  {revision, frequency, format, recipients}: ReportScheduleUpdate,
): Promise<ReportSchedule> {
  return runInTransaction(database, async transaction => {
    await lockSchedule(transaction, id);
    const previous = await getPermittedSchedule(actor, transaction, id);
    requireAllPermissions(actor, listDataPermissions(previous));
    requireCurrentRevision(previous.revision, revision);
    const {owner, type, language, scope} = previous;
    const period = getCurrentPeriod(frequency, installation.timeZone);
    const fields = await prepareReportJob(
      owner,
      {database: transaction, installation},
      {
        type,
        language,
        format,
        recipients,
        ...getScopeFields(scope),
        ...getLatestDays(period, installation.timeZone),
      },
    );
    await updateSchedule(transaction, id, {
      ...fields,
      frequency,
      nextPeriodStart:
        frequency === previous.frequency
          ? previous.nextPeriodStart
          : period.from,
    });
    const schedule = await getPermittedSchedule(actor, transaction, id);
    await auditSchedule(
      transaction,
      actor,
      'updateReportSchedule',
      schedule,
      previous,
    );
    return storeWriteResult(
      transaction,
      actor,
      describeSchedule(actor, installation, schedule),
    );
  });
}

/** The periods whose run time falls in a pause are skipped. */
export function setReportScheduleState(
  actor: Actor,
  {database, installation}: ScheduleContext,
  id: string,
  isPaused: boolean,
): Promise<ReportSchedule> {
  return runInTransaction(database, async transaction => {
    await lockSchedule(transaction, id);
    let schedule = await getPermittedSchedule(actor, transaction, id);
    if (schedule.isPaused !== isPaused) {
      const period = getUpcomingPeriod(
        schedule.frequency,
        installation.timeZone,
      );
      await updateScheduleState(transaction, id, isPaused, period.from);
      await auditSchedule(
        transaction,
        actor,
        isPaused ? 'pauseReportSchedule' : 'resumeReportSchedule',
        schedule,
      );
      schedule = await getPermittedSchedule(actor, transaction, id);
    }
    return storeWriteResult(
      transaction,
      actor,
      describeSchedule(actor, installation, schedule),
    );
  });
}

/** Its jobs remain, and one that is already queued is still sent. */
export async function deleteReportSchedule(
  actor: Actor,
  {database}: ScheduleContext,
  id: string,
): Promise<void> {
  await runInTransaction(database, async transaction => {
    await lockSchedule(transaction, id);
    const schedule = await getPermittedSchedule(actor, transaction, id);
    await deleteSchedule(transaction, id);
    await auditSchedule(
      transaction,
      actor,
      'deleteReportSchedule',
      schedule,
      schedule,
    );
    return storeWriteResult(transaction, actor, null);
  });
}

async function getPermittedSchedule(
  actor: Actor,
  database: Queryable,
  id: string,
): Promise<StoredSchedule> {
  const schedule = await findSchedule(database, id);
  if (!schedule || !hasSiteAccess(actor, schedule.owner.siteIds)) {
    throw createNotFoundProblem('report schedule', id);
  }
  if (schedule.owner.operatorId !== actor.operatorId) {
    requirePermission(actor, 'reports.administer');
  }
  return schedule;
}

function auditSchedule(
  transaction: Queryable,
  actor: Actor,
  action: AuditAction,
  schedule: StoredSchedule,
  previous?: StoredSchedule,
): Promise<void> {
  const {id, type, language, owner} = schedule;
  return insertAuditEntry(transaction, actor, {
    action,
    targetId: id,
    targetName: TEXT_BY_LANGUAGE[language].titles[type],
    siteIds: owner.siteIds,
    before: previous && createSnapshot(previous),
    after:
      action === 'deleteReportSchedule' ? undefined : createSnapshot(schedule),
  });
}

function createSnapshot(schedule: StoredSchedule) {
  const {frequency, format} = schedule;
  return {
    ...createAuditSnapshot(schedule),
    frequency,
    format: format.toUpperCase(),
  };
}

function describeSchedule(
  actor: Actor,
  {timeZone}: Installation,
  schedule: StoredSchedule,
): ReportSchedule {
  const {frequency, isPaused, owner} = schedule;
  const canReadData = listDataPermissions(schedule).every(permission =>
    hasPermission(actor, permission),
  );
  const period = getPeriod(frequency, schedule.nextPeriodStart);
  return {
    id: schedule.id,
    type: schedule.type,
    scope: canReadData ? schedule.scope : null,
    format: schedule.format,
    recipients: schedule.recipients,
    frequency,
    ownerId: owner.operatorId,
    ownerName: owner.displayName,
    isPaused,
    nextRun: isPaused
      ? null
      : {
          ...period,
          time: getRunTime(frequency, period, timeZone).toISOString(),
        },
    lastJob: schedule.lastJob,
    revision: schedule.revision,
    createdAt: schedule.createdAt.toISOString(),
  };
}
