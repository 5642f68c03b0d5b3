import {getOnlyRow, type Queryable} from '../db/pool.js';

type CountScope = {
  /** The current day at the site, as a date and as its first and last instants. */
  localDate: string;
  dayStart: Date;
  dayEnd: Date;
  /** Null counts the report jobs of every operator. */
  reportOperatorId: string | null;
};

type StoredCounts = {
  activeCardCount: number;
  levelCount: number;
  todayEventCount: number;
  unfinishedReportCount: number;
  failedTodayReportCount: number;
};

export async function findStoredCounts(
  database: Queryable,
  {localDate, dayStart, dayEnd, reportOperatorId}: CountScope,
): Promise<StoredCounts> {
  return getOnlyRow(
    await database.query<StoredCounts>({
      name: 'findStoredCounts',
      text: `SELECT
         (SELECT coalesce(sum(card_count), 0)::int FROM active_card_counts WHERE expires_on >= $1) AS "activeCardCount",
         (SELECT count(*)::int FROM access_levels) AS "levelCount",
         (SELECT coalesce(sum(event_count), 0)::int FROM event_counts WHERE quarter_hour BETWEEN $2 AND $3) AS "todayEventCount",
         (SELECT count(*)::int FROM report_jobs
          WHERE status IN ('queued', 'running') AND ($4::uuid IS NULL OR operator_id = $4)) AS "unfinishedReportCount",
         (SELECT count(*)::int FROM report_jobs
          WHERE status = 'failed' AND created_at BETWEEN $2 AND $3 AND ($4::uuid IS NULL OR operator_id = $4)) AS "failedTodayReportCount"`,
      values: [localDate, dayStart, dayEnd, reportOperatorId],
    }),
  );
}
