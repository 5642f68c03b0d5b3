import {getOnlyRow, type Queryable} from '../db/pool.js';
import {EXPIRING_DAY_COUNT} from '../sharedRules/expiringCards.js';

type CountScope = {
  /** The current day in the installation's time zone, as a date and as its first and last instants. */
  localDate: string;
  dayStart: Date;
  dayEnd: Date;
};

export type ReportCounts = {
  operatorId: string;
  siteIds: string[] | null;
  unfinishedCount: number;
  failedTodayCount: number;
  failedScheduleCount: number;
  nextRunDate: string | null;
};

type StoredCounts = {
  activeCardCount: number;
  expiringCardCount: number;
  levelCounts: {siteIds: string[]; count: number}[];
  todayEventCounts: {siteId: string | null; count: number}[];
  reportCounts: ReportCounts[];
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
         (SELECT coalesce(sum(card_count), 0)::int FROM active_card_counts
          WHERE expires_on BETWEEN $1 AND $1::date + ${EXPIRING_DAY_COUNT}) AS "expiringCardCount",
         (SELECT coalesce(json_agg(counts), '[]') FROM (
            SELECT site_ids AS "siteIds", count(*) FROM access_levels GROUP BY 1) AS counts) AS "levelCounts",
         (SELECT coalesce(json_agg(counts), '[]') FROM (
            SELECT site_id AS "siteId", sum(event_count) AS count
            FROM event_counts WHERE quarter_hour BETWEEN $2 AND $3 GROUP BY 1) AS counts) AS "todayEventCounts",
         (SELECT coalesce(json_agg(counts), '[]') FROM (
            SELECT operator_id AS "operatorId", site_ids AS "siteIds",
              count(*) FILTER (WHERE status <> 'failed') AS "unfinishedCount",
              count(*) FILTER (WHERE status = 'failed') AS "failedTodayCount",
              0 AS "failedScheduleCount", NULL::date AS "nextRunDate"
            FROM report_jobs
            WHERE status IN ('queued', 'running') OR (status = 'failed' AND created_at BETWEEN $2 AND $3)
            GROUP BY 1, 2
            UNION ALL
            SELECT operator_id, site_ids, 0, 0,
              count(*) FILTER (WHERE (SELECT status FROM report_jobs WHERE id = last_job_id) = 'failed'),
              min(next_period_start + CASE frequency
                WHEN 'daily' THEN interval '1 day' WHEN 'weekly' THEN interval '1 week' ELSE interval '1 month'
              END) FILTER (WHERE NOT is_disabled)::date
            FROM report_schedules JOIN operators ON operators.id = operator_id
            WHERE NOT is_paused GROUP BY 1, 2) AS counts) AS "reportCounts"`,
      values: [localDate, dayStart, dayEnd],
    }),
  );
}

type CountBySites = {siteIds: string[] | null; count: number};

export type AdministrationCounts = {
  operatorCounts: CountBySites[];
  auditCounts: CountBySites[];
};

export async function findAdministrationCounts(
  database: Queryable,
  dayStart: Date,
): Promise<AdministrationCounts> {
  return getOnlyRow(
    await database.query<AdministrationCounts>(
      `SELECT
         (SELECT coalesce(json_agg(counts), '[]') FROM (
            SELECT site_ids AS "siteIds", count(*) FROM operators WHERE NOT is_disabled GROUP BY 1) AS counts) AS "operatorCounts",
         (SELECT coalesce(json_agg(counts), '[]') FROM (
            SELECT site_ids AS "siteIds", count(*) FROM audit_entries WHERE time >= $1 GROUP BY 1) AS counts) AS "auditCounts"`,
      [dayStart],
    ),
  );
}
