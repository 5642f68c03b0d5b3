import type {QueryConfig} from 'pg';
import {getOnlyRow, type Queryable} from '../db/pool.js';

export function countActiveCards(database: Queryable, siteDate: string) {
  return queryCount(database, {
    text: `SELECT count(*) FROM cards WHERE state = 'active' AND (expires_on IS NULL OR expires_on >= $1)`,
    values: [siteDate],
  });
}

export function countAccessLevels(database: Queryable) {
  return queryCount(database, {
    name: 'countAccessLevels',
    text: 'SELECT count(*) FROM access_levels',
  });
}

/** Both bounds are inclusive. */
export function countEvents(database: Queryable, from: Date, to: Date) {
  return queryCount(database, {
    text: 'SELECT count(*) FROM events WHERE time BETWEEN $1 AND $2',
    values: [from, to],
  });
}

/** With `operatorId` null it counts the jobs of every operator. */
export function countUnfinishedReportJobs(
  database: Queryable,
  operatorId: string | null,
) {
  return queryCount(database, {
    name: 'countUnfinishedReportJobs',
    text: `SELECT count(*) FROM report_jobs
       WHERE status IN ('queued', 'running') AND ($1::uuid IS NULL OR operator_id = $1)`,
    values: [operatorId],
  });
}

async function queryCount(
  database: Queryable,
  query: QueryConfig,
): Promise<number> {
  return Number(getOnlyRow(await database.query<{count: string}>(query)).count);
}
