import {setTimeout} from 'node:timers/promises';
import {DateTime} from 'luxon';
import type {Pool} from 'pg';
import type {Logger} from 'pino';
import {updateCardUsage} from '../cards/usageRepository.js';
import {runInLockedTransaction} from '../db/advisoryLocks.js';
import {
  advanceReferenceTime,
  advanceRetainedFrom,
  clearReferenceTime,
  deleteEventCountsBefore,
  deleteExpiredEvents,
  type EventSortKey,
} from '../events/retentionRepository.js';
import type {Installation} from '../installation/definition.js';
import {hasUnrenderedJobBefore} from '../reports/jobRepository.js';
import {deleteRollCallsEndedBefore} from '../rollCalls/repository.js';
import type {Config} from '../runtime/config.js';

export const BATCH_SIZE = 1000;
const BATCH_INTERVAL_MS = 100;
/** Ends a run well before the next one. */
const MAX_BATCH_COUNT = 2000;
/** Per run. A clock that jumps years ahead would otherwise expire every event at once. */
const MAX_CLOCK_STEP_MS = 60 * 60_000;

export type RetentionContext = {
  config: Pick<Config, 'eventRetentionDayCount'>;
  database: Pool;
  installation: Installation;
  logger: Logger;
};

/** Deletes the events of whole local days, so that a report covers a day completely or not at all. */
export async function applyEventRetention(
  {config, database, installation, logger}: RetentionContext,
  signal?: AbortSignal,
): Promise<void> {
  if (config.eventRetentionDayCount === undefined) {
    return clearReferenceTime(database);
  }
  const referenceTime = await advanceReferenceTime(
    database,
    new Date(),
    MAX_CLOCK_STEP_MS,
  );
  const cutoff = DateTime.fromJSDate(referenceTime)
    .setZone(installation.timeZone)
    .minus({days: config.eventRetentionDayCount})
    .startOf('day');
  const cutoffTime = cutoff.toJSDate();
  await deleteRollCallsEndedBefore(database, cutoffTime);
  await updateCardUsage(database);
  // From here on, a new report starts at cutoffTime. One that was requested earlier still needs its events.
  if (
    !(await advanceRetainedFrom(database, cutoffTime)) ||
    (await hasUnrenderedJobBefore(database, cutoff.toFormat('yyyy-MM-dd')))
  ) {
    return;
  }

  let deletedCount = 0;
  let afterKey: EventSortKey | undefined;
  for (let index = 0; index < MAX_BATCH_COUNT && !signal?.aborted; index++) {
    const keys = await deleteExpiredEvents(
      database,
      cutoffTime,
      afterKey,
      BATCH_SIZE,
    );
    deletedCount += keys.length;
    if (keys.length < BATCH_SIZE) {
      // An upload of old events updates the same rows.
      await runInLockedTransaction(database, 'eventWriter', transaction =>
        deleteEventCountsBefore(transaction, cutoffTime),
      );
      break;
    }
    afterKey = keys.at(-1);
    await setTimeout(BATCH_INTERVAL_MS);
  }
  logger.info({cutoffTime, deletedCount}, 'Expired events deleted');
}
