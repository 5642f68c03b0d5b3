import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {insertAuditEntry} from '../../audit/repository.js';
import {ProblemError} from '../../common/problem.js';
import {runInTransaction, type Queryable} from '../../db/pool.js';
import type {Installation} from '../../installation/definition.js';
import type {Jobs} from '../../jobs/jobs.js';
import {
  getNextPeriod,
  type ReportPeriod,
} from '../../sharedRules/reportPeriods.js';
import {getReportFileName} from '../formats.js';
import {
  insertReportJob,
  saveReportOutcome,
  type NewReportJob,
} from '../jobRepository.js';
import type {ReportQueue} from '../queue.js';
import {
  createAuditSnapshot,
  getScopeFields,
  prepareReportJob,
} from '../request.js';
import type {ReportFailure} from '../schemas.js';
import {
  advanceSchedule,
  findActiveSchedules,
  findSchedule,
  lockSchedule,
  type StoredSchedule,
} from './repository.js';
import {listDuePeriods} from './timing.js';

/** After a downtime the controllers must upload their events first, or the missed reports would lack them. */
const START_DELAY_MS = 2 * 60_000;

const FAILURE_BY_PROBLEM_CODE: Partial<
  Record<ProblemError['code'], ReportFailure>
> = {
  NOT_PERMITTED: 'ownerNotPermitted',
  UNKNOWN_CARD: 'scopeUnavailable',
  UNKNOWN_DOOR: 'scopeUnavailable',
  PERIOD_BEFORE_HISTORY: 'periodNotCovered',
  REPORT_TOO_LARGE: 'tooManyRows',
};

type RunnerContext = {
  database: Pool;
  installation: Installation;
  logger: Logger;
  reportQueue: ReportQueue;
};

export async function startReportSchedules(
  context: RunnerContext,
  jobs: Jobs,
): Promise<void> {
  const startTime = performance.now();
  await jobs.startQueue(
    {name: 'report-schedules', cron: '* * * * *', retryLimit: 0},
    async () => {
      if (performance.now() - startTime >= START_DELAY_MS) {
        await runDueSchedules(context);
      }
    },
  );
}

/** Creates one job for each due period. A run that rejects leaves its period due, and delays no other schedule. */
export async function runDueSchedules(context: RunnerContext): Promise<void> {
  const {database, installation, logger, reportQueue} = context;
  for (const schedule of await findActiveSchedules(database)) {
    try {
      for (const period of listDuePeriods(
        schedule,
        new Date(),
        installation.timeZone,
      )) {
        await runInTransaction(database, transaction =>
          runSchedule(transaction, context, schedule, period),
        );
        reportQueue.notifyWorker();
      }
    } catch (error) {
      logger.error(
        {err: error, scheduleId: schedule.id},
        'Report schedule failed to run',
      );
    }
  }
}

async function runSchedule(
  transaction: Queryable,
  {installation, reportQueue}: RunnerContext,
  {id: scheduleId, frequency}: Pick<StoredSchedule, 'id' | 'frequency'>,
  period: ReportPeriod,
): Promise<void> {
  await lockSchedule(transaction, scheduleId);
  const schedule = await findSchedule(transaction, scheduleId);
  if (
    !schedule ||
    schedule.isPaused ||
    // An edit since `period` was listed.
    schedule.frequency !== frequency ||
    schedule.nextPeriodStart > period.from
  ) {
    return;
  }
  const {owner} = schedule;
  const {fields, error} = await prepareRun(
    transaction,
    installation,
    schedule,
    period,
  );
  const job = await insertReportJob(transaction, owner, {...fields, frequency});
  await advanceSchedule(
    transaction,
    scheduleId,
    job,
    getNextPeriod(frequency, period.from).from,
  );
  if (error) {
    return saveReportOutcome(transaction, job.id, {status: 'failed', error});
  }
  await insertAuditEntry(transaction, owner, {
    action: 'runReportSchedule',
    targetId: job.id,
    targetName: getReportFileName(job),
    after: {...createAuditSnapshot(job), frequency},
  });
  await reportQueue.enqueueJob(transaction, job.id);
}

/** Makes the request that the owner would make now. A refusal comes back as `error`. */
async function prepareRun(
  database: Queryable,
  installation: Installation,
  schedule: StoredSchedule,
  period: ReportPeriod,
): Promise<{fields: NewReportJob; error?: ReportFailure}> {
  const {owner, type, format, language, recipients, scope, scopePermissions} =
    schedule;
  const request = {...period, type, format, language, recipients};
  const storedFields = {...request, scope, scopePermissions};
  if (owner.isDisabled) {
    return {fields: storedFields, error: 'ownerDisabled'};
  }
  try {
    const fields = await prepareReportJob(
      owner,
      {database, installation},
      {
        ...request,
        ...getScopeFields(scope),
      },
    );
    return {fields};
  } catch (error) {
    const failure =
      error instanceof ProblemError && FAILURE_BY_PROBLEM_CODE[error.code];
    if (!failure) {
      throw error;
    }
    return {fields: storedFields, error: failure};
  }
}
