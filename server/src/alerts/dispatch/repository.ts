import {getOnlyRow, type Queryable} from '../../db/pool.js';
import type {AlertGroup} from '../schemas.js';

/** An entry that was scheduled this far in the future is due at once, because the clock has stepped back. */
const MIN_CLOCK_STEP_MS = 30_000;

export type AlertStep = 'initial' | 'escalation';

export type QueueEntry = {
  ruleId: string;
  step: AlertStep;
  eventId: string;
  isLate: boolean;
  /** Flood control has postponed the entry to a summary. */
  isDeferred: boolean;
  dueAt: Date;
};

export type DueGroup = Pick<QueueEntry, 'ruleId' | 'step' | 'isDeferred'> & {
  /** Set only for critical events, so that one cardholder's duress never postpones another's. */
  cardId: string | null;
  eventIds: string[];
  content: AlertGroup;
};

export async function insertQueueEntries(
  transaction: Queryable,
  entries: QueueEntry[],
): Promise<void> {
  if (entries.length === 0) {
    return;
  }
  await transaction.query({
    name: 'insertAlertQueueEntries',
    text: `INSERT INTO alert_queue (rule_id, step, event_id, is_late, is_deferred, due_at, scheduled_at)
       SELECT *, CASE WHEN "dueAt" > $2 THEN $2 END FROM json_to_recordset($1) AS entry ("ruleId" uuid, step text, "eventId" bigint,
         "isLate" boolean, "isDeferred" boolean, "dueAt" timestamptz)`,
    values: [JSON.stringify(entries), new Date()],
  });
}

/** The bounds of due_at and scheduled_at. */
function getDueBounds(now: Date): Date[] {
  return [now, new Date(now.getTime() + MIN_CLOCK_STEP_MS)];
}

export async function hasDueEntries(
  database: Queryable,
  now: Date,
): Promise<boolean> {
  const result = await database.query<{isDue: boolean}>(
    'SELECT (min(due_at) <= $1 OR max(scheduled_at) > $2) IS TRUE AS "isDue" FROM alert_queue',
    getDueBounds(now),
  );
  return getOnlyRow(result).isDue;
}

type GroupRow = Omit<DueGroup, 'content'> &
  Omit<AlertGroup, 'firstTime' | 'lastTime'> & {
    firstTime: Date;
    lastTime: Date;
  };

/** Deletes the entries that are due, and returns them in groups. The second step omits acknowledged alarms. */
export async function takeDueGroups(
  transaction: Queryable,
  now: Date,
): Promise<DueGroup[]> {
  // LIMIT keeps each event an index lookup, whatever the statistics of alert_queue say.
  const {rows} = await transaction.query<GroupRow>(
    `WITH due AS (DELETE FROM alert_queue WHERE due_at <= $1 OR scheduled_at > $2 RETURNING *)
     SELECT rule_id AS "ruleId", step, is_deferred AS "isDeferred", is_late AS "isLate", type, priority,
       source_id AS "sourceId", site_id AS "siteId", CASE WHEN priority = 3 THEN card_id END AS "cardId",
       max(source_name) AS "sourceName", count(*)::integer AS "eventCount",
       min(time) AS "firstTime", max(time) AS "lastTime", max(id) AS "lastEventId", array_agg(id) AS "eventIds"
     FROM due CROSS JOIN LATERAL (
       SELECT id, time, type, priority, source_id, source_name, site_id, card_id, acknowledged_at
       FROM events WHERE id = event_id LIMIT 1
     ) AS event
     WHERE step = 'initial' OR acknowledged_at IS NULL
     GROUP BY 1, 2, 3, 4, 5, 6, 7, 8, 9`,
    getDueBounds(now),
  );
  return rows.map(({ruleId, step, isDeferred, cardId, eventIds, ...row}) => ({
    ruleId,
    step,
    isDeferred,
    cardId,
    eventIds,
    content: {
      ...row,
      firstTime: row.firstTime.toISOString(),
      lastTime: row.lastTime.toISOString(),
    },
  }));
}
