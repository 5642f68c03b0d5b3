import {getOnlyRow, type Queryable} from '../db/pool.js';

type CountScope = {
  /** The current day in the installation's time zone, as a date and as its first and last instants. */
  localDate: string;
  dayStart: Date;
  dayEnd: Date;
};

export type ReportCounts = {unfinishedCount: number; failedTodayCount: number};

type StoredCounts = {
  activeCardCount: number;
  levelCount: number;
  todayEventCount: number;
  reportCountsByOperatorId: Record<string, ReportCounts>;
};

export async function findStoredCounts(
  database: Queryable,
  {localDate, dayStart, dayEnd}: CountScope,
): Promise<StoredCounts> {
  return getOnlyRow(
    await database.query<StoredCounts>({
      name: 'findStoredCounts',
      text: `SELECT
         (SELECT coalesce(sum(card_count), 0)::int FROM active_card_counts WHERE expires_on >= $1) AS "activeCardCount",
         (SELECT count(*)::int FROM access_levels) AS "levelCount",
         (SELECT coalesce(sum(event_count), 0)::int FROM event_counts WHERE quarter_hour BETWEEN $2 AND $3) AS "todayEventCount",
         (SELECT coalesce(json_object_agg(operator_id, counts), '{}') FROM (
            SELECT operator_id, json_build_object(
              'unfinishedCount', count(*) FILTER (WHERE status <> 'failed'),
              'failedTodayCount', count(*) FILTER (WHERE status = 'failed')) AS counts
            FROM report_jobs
            WHERE status IN ('queued', 'running') OR (status = 'failed' AND created_at BETWEEN $2 AND $3)
            GROUP BY operator_id) AS operator_counts) AS "reportCountsByOperatorId"`,
      values: [localDate, dayStart, dayEnd],
    }),
  );
}
