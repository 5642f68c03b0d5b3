import {getOnlyRow, type Queryable} from '../db/pool.js';
import {CONNECTION_EVENT_TYPES} from './eventTypes.js';
import {IS_UNACKNOWLEDGED_ALARM} from './keyQuery.js';

export type EventSortKey = {time: Date; id: string};

/**
 * True for an event that expired at $1. An alarm's period starts at its acknowledgement, so that a console can still
 * catch up on that. An event waits until card_usage has its time. A controller's last connection event before $1
 * stays, because the summary report reads the controller's state at $1 from it.
 */
const IS_EXPIRED = `time < $1 AND NOT (${IS_UNACKNOWLEDGED_ALARM}) AND coalesce(acknowledged_at, time) < $1
  AND id <= (SELECT last_event_id FROM card_usage_position)
  AND (type NOT IN ${CONNECTION_EVENT_TYPES} OR EXISTS (
    SELECT FROM events AS later WHERE later.source_id = events.source_id AND later.type IN ${CONNECTION_EVENT_TYPES}
      AND later.time > events.time AND later.time < $1
  ))`;

/** Events before this time may have been deleted. Null while none has. */
export async function findEventsRetainedFrom(
  database: Queryable,
): Promise<Date | null> {
  const result = await database.query<{retainedFrom: Date | null}>(
    'SELECT retained_from AS "retainedFrom" FROM event_retention',
  );
  return getOnlyRow(result).retainedFrom;
}

/** Moves the reference time to `now`, but forward by at most `maxStepMs`, and returns it. */
export async function advanceReferenceTime(
  database: Queryable,
  now: Date,
  maxStepMs: number,
): Promise<Date> {
  const result = await database.query<{time: Date}>(
    `UPDATE event_retention SET reference_time = least($1, reference_time + $2 * interval '1 millisecond')
     RETURNING reference_time AS time`,
    [now, maxStepMs],
  );
  return getOnlyRow(result).time;
}

export async function clearReferenceTime(database: Queryable): Promise<void> {
  await database.query(
    'UPDATE event_retention SET reference_time = NULL WHERE reference_time IS NOT NULL',
  );
}

/** Moves the start of the events to `cutoffTime` if any has expired, and returns whether one has. */
export async function advanceRetainedFrom(
  database: Queryable,
  cutoffTime: Date,
): Promise<boolean> {
  const {rowCount} = await database.query(
    `UPDATE event_retention SET retained_from = greatest(retained_from, $1)
     WHERE (SELECT min(time) FROM events WHERE ${IS_EXPIRED}) IS NOT NULL`,
    [cutoffTime],
  );
  return rowCount === 1;
}

/** Deletes up to `limit` events after `afterKey`, oldest first, and returns their keys in that order. */
export async function deleteExpiredEvents(
  database: Queryable,
  cutoffTime: Date,
  afterKey: EventSortKey | undefined,
  limit: number,
): Promise<EventSortKey[]> {
  const {rows} = await database.query<EventSortKey>(
    `WITH deleted AS (
       DELETE FROM events WHERE id = ANY(ARRAY(
         SELECT id FROM events WHERE ${IS_EXPIRED} AND (time, id) > ($2, $3)
         ORDER BY time, id LIMIT $4 FOR UPDATE SKIP LOCKED
       ))
       RETURNING time, id, change_sequence
     ), stored_sequence AS (
       UPDATE event_retention
       SET max_deleted_sequence = greatest(max_deleted_sequence, (SELECT max(change_sequence) FROM deleted))
     )
     SELECT time, id FROM deleted ORDER BY time, id`,
    [cutoffTime, afterKey?.time ?? '-infinity', afterKey?.id ?? 0, limit],
  );
  return rows;
}

export async function deleteEventCountsBefore(
  database: Queryable,
  cutoffTime: Date,
): Promise<void> {
  await database.query('DELETE FROM event_counts WHERE quarter_hour < $1', [
    cutoffTime,
  ]);
}
