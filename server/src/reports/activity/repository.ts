import type {DenialReason} from '../../access/decideAccess.js';
import type {Queryable} from '../../db/pool.js';
import {createSiteCondition} from '../../db/siteCondition.js';
import {
  CONNECTION_EVENT_TYPES,
  eventTypeSchema,
  isAlarmType,
  MIN_ALARM_PRIORITY,
  type EventType,
} from '../../events/eventTypes.js';
import {getTimeBounds, type RowFilter} from '../rowRepository.js';
import {
  formatClosedRanges,
  formatWorkingRanges,
  type SiteHours,
} from './workingHours.js';

export type EntryCounts = {entryCount: number; afterHoursCount: number};

export type AlarmStatistics = {
  alarmCount: number;
  unacknowledgedCount: number;
  /** The events that raised no alarm because of a mute. `alarmCount` excludes them. */
  mutedCount: number;
  /** The times to acknowledge. Null when no alarm is acknowledged. */
  medianSeconds: number | null;
  longestSeconds: number | null;
};

export type OutageStatistics = {outageCount: number; offlineSeconds: number};

const PERIOD_CONDITION = `time >= $1 AND time < $2 AND ${createSiteCondition('events.site_id', '$3')}`;

function listParameters(filter: RowFilter): unknown[] {
  return [...getTimeBounds(filter), filter.siteIds];
}

/**
 * Returns a row per local date, with a null `doorName`, and a row per door under its current name, with a null `date`.
 * An event of a site that `siteHours` lacks is judged by the default working hours.
 */
export async function countEntries(
  database: Queryable,
  filter: RowFilter,
  siteHours: SiteHours[],
) {
  const {rows} = await database.query<
    EntryCounts & {date: string | null; doorName: string | null}
  >(
    `WITH working_hours AS MATERIALIZED (
       SELECT site_id, scheduled - closed AS ranges
       FROM unnest($5::text[], $6::tsmultirange[], $7::tsmultirange[]) AS hours (site_id, scheduled, closed)
     ), entries AS (
       SELECT source_id, (time AT TIME ZONE $4)::date AS date,
         (time AT TIME ZONE $4) <@ coalesce(ranges, $8::tsmultirange) AS is_working_time
       FROM events LEFT JOIN working_hours USING (site_id)
       WHERE source_type = 'door' AND type = 'AccessGranted' AND ${PERIOD_CONDITION}
     )
     SELECT date, count(*)::integer AS "entryCount", (SELECT name FROM access_points WHERE id = source_id) AS "doorName",
       count(*) FILTER (WHERE NOT is_working_time)::integer AS "afterHoursCount"
     FROM entries GROUP BY GROUPING SETS (date, source_id)
     ORDER BY "afterHoursCount" DESC, "doorName"`,
    [
      ...listParameters(filter),
      filter.timeZone,
      siteHours.map(({siteId}) => siteId),
      siteHours.map(({schedule}) => formatWorkingRanges(schedule, filter)),
      siteHours.map(({closures}) => formatClosedRanges(closures)),
      formatWorkingRanges(undefined, filter),
    ],
  );
  return rows;
}

/** Most frequent first. */
export async function countDenials(database: Queryable, filter: RowFilter) {
  const {rows} = await database.query<{
    reason: DenialReason;
    denialCount: number;
  }>(
    `SELECT coalesce(denial_reason, 'other') AS reason, count(*)::integer AS "denialCount" FROM events
     WHERE source_type = 'door' AND type = 'AccessDenied' AND ${PERIOD_CONDITION}
     GROUP BY reason ORDER BY "denialCount" DESC, reason`,
    listParameters(filter),
  );
  return rows;
}

/** Critical first, so that a full page omits no fire alarm for a frequent lesser one. The row with a null `type` covers all alarms. */
export async function measureAlarms(database: Queryable, filter: RowFilter) {
  // A controller whose clock is ahead can date an alarm after its acknowledgement.
  const {rows} = await database.query<
    AlarmStatistics & {type: EventType | null}
  >(
    `SELECT type, count(*) FILTER (WHERE NOT is_muted)::integer AS "alarmCount",
       count(*) FILTER (WHERE NOT is_muted AND seconds IS NULL)::integer AS "unacknowledgedCount",
       count(*) FILTER (WHERE is_muted)::integer AS "mutedCount",
       round(percentile_cont(0.5) WITHIN GROUP (ORDER BY seconds)) AS "medianSeconds",
       round(max(seconds)) AS "longestSeconds"
     FROM (
       SELECT type, priority, priority < ${MIN_ALARM_PRIORITY} AS is_muted,
         date_part('epoch', acknowledged_at - least(time, acknowledged_at)) AS seconds
       FROM events WHERE type = ANY($4) AND ${PERIOD_CONDITION}
     ) AS alarms
     GROUP BY ROLLUP (type) ORDER BY max(priority) DESC, count(*) DESC, type`,
    [...listParameters(filter), eventTypeSchema.options.filter(isAlarmType)],
  );
  return rows;
}

/**
 * Longest first. An outage lasts from a ControllerOffline until the controller returns or is removed, and
 * counts with its part within the period and before `now`. Repeated events, such as those of a controller
 * that serves several sites, are one outage. An outage has no end event, and is omitted, if the controller's id changed meanwhile.
 */
export async function measureOutages(
  database: Queryable,
  filter: RowFilter,
  now: Date,
) {
  const [start, end] = getTimeBounds(filter);
  const {rows} = await database.query<
    OutageStatistics & {controllerName: string}
  >(
    `WITH states AS (
       SELECT id, source_id, source_name, time, type = 'ControllerOffline' AS is_offline,
         lag(type = 'ControllerOffline', 1, false) OVER (PARTITION BY source_id ORDER BY time, id) AS was_offline
       FROM events
       WHERE type IN ${CONNECTION_EVENT_TYPES}
         AND (type <> 'ControllerOffline' OR ${createSiteCondition('site_id', '$3')})
     ), spans AS (
       SELECT source_id, source_name, time, is_offline,
         lead(time) OVER (PARTITION BY source_id ORDER BY time, id) AS end_time
       FROM states WHERE is_offline <> was_offline
     )
     SELECT (array_agg(source_name ORDER BY time DESC))[1] AS "controllerName", count(*)::integer AS "outageCount",
       round(date_part('epoch', sum(least(end_time, $2) - greatest(time, $1)))) AS "offlineSeconds"
     FROM spans WHERE is_offline AND time < $2 AND least(end_time, $2) > $1
       AND (end_time IS NOT NULL OR source_id IN (SELECT id FROM controllers WHERE NOT is_removed))
     GROUP BY source_id ORDER BY "offlineSeconds" DESC, "controllerName"`,
    [start, end < now ? end : now, filter.siteIds],
  );
  return rows;
}
