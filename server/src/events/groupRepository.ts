import {z} from 'zod';
import type {SiteScope} from '../authorization/siteAccess.js';
import {decodeCursor} from '../common/pagination.js';
import {numericIdSchema, timestampSchema} from '../common/schemas.js';
import {getOnlyRow, type Queryable} from '../db/pool.js';
import {createSiteCondition} from '../db/siteCondition.js';
import type {EventType} from './eventTypes.js';
import type {
  AlarmGroup,
  AlarmGroupChange,
  AlarmGroupQuery,
} from './groupSchemas.js';
import {IS_UNACKNOWLEDGED_ALARM} from './keyQuery.js';
import {
  convertRowToEvent,
  EVENT_COLUMNS,
  type Acknowledgement,
  type EventRow,
} from './repository.js';
import type {SecurityEvent} from './schemas.js';

/** The fields of EventRow and `firstTime` are NULL when `count` is 0. */
type GroupRow = EventRow & {
  groupId: string;
  groupSiteId: string | null;
  revision: number;
  severity: number;
  count: number;
  firstTime: Date;
  lastAlarmId: string;
  wasGranted: boolean;
};

/** OFFSET keeps each alarm an index lookup. */
const SELECT_GROUPS = `SELECT groups.id AS "groupId", groups.site_id AS "groupSiteId", revision::float8 AS revision,
    severity, alarm_count AS count, first_time AS "firstTime", max_event_id AS "lastAlarmId",
    granted_count > 0 AS "wasGranted", latest.*
  FROM alarm_groups AS groups
  LEFT JOIN LATERAL (SELECT ${EVENT_COLUMNS} FROM events WHERE id = latest_event_id OFFSET 0) AS latest ON true`;

const WORST_FIRST = 'severity DESC, last_time DESC, groups.id DESC';

const sortKeySchema = z.tuple([
  z.string().regex(/^\d$/),
  timestampSchema,
  numericIdSchema,
]);

export function getGroupSortKey(group: AlarmGroup): string[] {
  return [String(group.severity), group.lastTime, group.id];
}

/** Returns up to `limit + 1` groups, worst first. */
export async function findAlarmGroups(
  database: Queryable,
  {type, sourceType, sourceId, cursor, limit}: AlarmGroupQuery,
  {siteIds}: SiteScope,
): Promise<AlarmGroup[]> {
  const [severity, lastTime, id] = decodeCursor(cursor, sortKeySchema) ?? [];
  const {rows} = await database.query<GroupRow>(
    `${SELECT_GROUPS}
     WHERE alarm_count > 0 AND ${createSiteCondition('groups.site_id', '$1')}
       AND ($2::text[] IS NULL OR groups.type = ANY ($2))
       AND ($3::text IS NULL OR "sourceType" = $3 OR ($3 = 'card' AND "cardNumber" IS NOT NULL))
       AND ($4::text IS NULL OR source_id = $4)
       AND ($5::smallint IS NULL OR (severity, last_time, groups.id) < ($5, $6::timestamptz, $7::bigint))
     ORDER BY ${WORST_FIRST} LIMIT $8`,
    [siteIds, type, sourceType, sourceId, severity, lastTime, id, limit + 1],
  );
  return rows.flatMap(row => convertRowToChange(row).group ?? []);
}

export async function findAlarmGroupState(
  database: Queryable,
  id: string,
): Promise<AlarmGroupChange | undefined> {
  const {rows} = await database.query<GroupRow>(
    `${SELECT_GROUPS} WHERE groups.id = $1`,
    [id],
  );
  return rows.map(convertRowToChange)[0];
}

/** In ascending order of `revision`. */
export async function findChangedAlarmGroups(
  database: Queryable,
  afterRevision: number,
): Promise<AlarmGroupChange[]> {
  const {rows} = await database.query<GroupRow>(
    `${SELECT_GROUPS} WHERE revision > $1 ORDER BY groups.revision`,
    [afterRevision],
  );
  return rows.map(convertRowToChange);
}

export async function findLatestGroupRevision(
  database: Queryable,
): Promise<number> {
  return getOnlyRow(
    await database.query<{revision: number}>({
      name: 'findLatestGroupRevision',
      text: 'SELECT coalesce(max(revision), 0)::float8 AS revision FROM alarm_groups',
    }),
  ).revision;
}

export type AlarmSummary = {
  siteId: string | null;
  count: number;
  latest: SecurityEvent;
  /** The latest alarm of the site's first group. */
  worst: SecurityEvent;
  severity: number;
};

/** Returns one summary for each site that has an alarm, the site with the latest first. */
export async function summarizeUnacknowledgedAlarms(
  database: Queryable,
): Promise<AlarmSummary[]> {
  type SiteRow = EventRow & {count: number; severity: number; worstId: string};
  // One statement, so that both alarms and the count are of one moment.
  const {rows} = await database.query<SiteRow>({
    name: 'summarizeUnacknowledgedAlarms',
    text: `SELECT alarm.*, count, severity, worst_id AS "worstId"
     FROM (
       SELECT sum(alarm_count)::int AS count, max(severity) AS severity,
         (array_agg(latest_event_id ORDER BY last_time DESC, latest_event_id DESC))[1] AS latest_id,
         (array_agg(latest_event_id ORDER BY ${WORST_FIRST}))[1] AS worst_id
       FROM alarm_groups AS groups WHERE alarm_count > 0 GROUP BY site_id
     ) AS sites
     CROSS JOIN LATERAL (SELECT ${EVENT_COLUMNS} FROM events WHERE id IN (latest_id, worst_id) OFFSET 0) AS alarm
     ORDER BY time DESC, id DESC`,
  });
  const summariesBySiteId = new Map<string | null, AlarmSummary>();
  for (const {count, severity, worstId, ...row} of rows) {
    const alarm = convertRowToEvent(row);
    const {siteId} = alarm;
    const summary = summariesBySiteId.get(siteId) ?? {
      siteId,
      count,
      severity,
      latest: alarm,
      worst: alarm,
    };
    summariesBySiteId.set(
      siteId,
      alarm.id === worstId ? {...summary, worst: alarm} : summary,
    );
  }
  return [...summariesBySiteId.values()];
}

type AlarmRange = {
  sourceId: string;
  type: EventType;
  siteId: string | null;
  lastAlarmId: string;
};

/**
 * Acknowledges the oldest `limit` alarms in `range`, and returns their ids in that order.
 * `transaction` must hold the event writer lock.
 */
export async function updateGroupAcknowledgement(
  transaction: Queryable,
  {sourceId, type, siteId, lastAlarmId}: AlarmRange,
  {time, operatorName, comment}: Acknowledgement,
  limit: number,
): Promise<string[]> {
  const {rows} = await transaction.query<{id: string}>(
    `WITH acknowledged AS (
       UPDATE events
       SET change_sequence = nextval('event_change_sequence'),
         acknowledged_at = $5, acknowledged_by = $6, acknowledgement_comment = $7
       WHERE id = ANY (ARRAY(
         SELECT id FROM events
         WHERE source_id = $1 AND type = $2 AND site_id IS NOT DISTINCT FROM $3 AND id <= $4
           AND ${IS_UNACKNOWLEDGED_ALARM}
         ORDER BY time, id LIMIT $8
       )) RETURNING id, time
     ) SELECT id FROM acknowledged ORDER BY time, id`,
    [sourceId, type, siteId, lastAlarmId, time, operatorName, comment, limit],
  );
  return rows.map(row => row.id);
}

function convertRowToChange({
  groupId: id,
  groupSiteId: siteId,
  revision,
  severity,
  count,
  firstTime,
  lastAlarmId,
  wasGranted,
  ...eventRow
}: GroupRow): AlarmGroupChange {
  if (count === 0) {
    return {id, revision, siteId, group: null};
  }
  const latestAlarm = convertRowToEvent(eventRow);
  const group = {
    id,
    revision,
    type: latestAlarm.type,
    priority: latestAlarm.priority,
    sourceType: latestAlarm.sourceType,
    sourceId: latestAlarm.sourceId,
    sourceName: latestAlarm.message,
    siteId,
    severity,
    count,
    firstTime: firstTime.toISOString(),
    lastTime: latestAlarm.time,
    lastAlarmId,
    wasGranted,
    latestAlarm,
  };
  return {id, revision, siteId, group};
}
