import type {Queryable} from '../db/pool.js';

export type HourCounts = {
  siteId: string | null;
  /** Whole hours since `from`. */
  hourIndex: number;
  entryCount: number;
  denialCount: number;
  alarmCount: number;
};

/** The cards that were granted entry at exactly these sites. */
export type PersonCounts = {siteIds: string[]; count: number};

/** `from` must be on a quarter hour. `to` is exclusive. */
export async function findHourCounts(
  database: Queryable,
  from: Date,
  to: Date,
): Promise<HourCounts[]> {
  const {rows} = await database.query<HourCounts>(
    `SELECT site_id AS "siteId", floor(extract(epoch FROM quarter_hour - $1) / 3600)::int AS "hourIndex",
       sum(entry_count)::int AS "entryCount", sum(denial_count)::int AS "denialCount", sum(alarm_count)::int AS "alarmCount"
     FROM event_counts WHERE quarter_hour >= $1 AND quarter_hour < $2 GROUP BY 1, 2`,
    [from, to],
  );
  return rows;
}

/** Grouping by the set of sites counts a card once in any scope. `from` must be within the last 24 hours. */
export async function findPersonCounts(
  database: Queryable,
  from: Date,
  to: Date,
): Promise<PersonCounts[]> {
  // MATERIALIZED keeps the planner on the id range, about a minute of events, rather than on the day's.
  const {rows} = await database.query<PersonCounts>(
    `WITH new_events AS MATERIALIZED (
       SELECT card_id, site_id, type, time FROM events
       WHERE id > (SELECT last_event_id FROM card_usage_position) AND id <= (SELECT max(id) FROM events)
     ), entries AS (
       SELECT card_id, site_id FROM recent_entries WHERE last_entry_at >= $1
       UNION
       SELECT card_id, site_id FROM new_events
       WHERE type = 'AccessGranted' AND time >= $1 AND time < $2 AND card_id IS NOT NULL AND site_id IS NOT NULL
     )
     SELECT site_ids AS "siteIds", count(*)::int AS count
     FROM (SELECT array_agg(site_id ORDER BY site_id) AS site_ids FROM entries GROUP BY card_id) AS cards
     GROUP BY 1`,
    [from, to],
  );
  return rows;
}
