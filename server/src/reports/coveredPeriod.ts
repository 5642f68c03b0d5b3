import type {Queryable} from '../db/pool.js';
import {findEventsRetainedFrom} from '../events/retentionRepository.js';
import {getCoveredPeriod, type Period} from '../history/coveredPeriod.js';
import {findHistoryStart} from '../history/repository.js';
import {REPORT_TYPES} from '../sharedRules/reportTypes.js';
import type {ReportType} from './schemas.js';

/** A job stores this period, so that its file, name and mail claim no day before the records start. */
export async function findCoveredPeriod(
  database: Queryable,
  {type, from, to}: Period & {type: ReportType},
  timeZone: string,
): Promise<Period> {
  const recordsStart = await findRecordsStart(database, type);
  return getCoveredPeriod({from, to}, recordsStart, timeZone);
}

/** Null when the records of `type` have no start. */
async function findRecordsStart(
  database: Queryable,
  type: ReportType,
): Promise<Date | null> {
  let latestStart: Date | null = null;
  for (const source of REPORT_TYPES[type].sources) {
    const start = await (source === 'events'
      ? findEventsRetainedFrom(database)
      : findHistoryStart(database, source));
    if (start && (!latestStart || start > latestStart)) {
      latestStart = start;
    }
  }
  return latestStart;
}
