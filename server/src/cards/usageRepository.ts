import {getOnlyRow, type Queryable} from '../db/pool.js';

const EVENTS_PER_STATEMENT = 50_000;
const RECENT_ENTRY_MAX_AGE = "interval '24 hours'";

/** Copies the time of each card's latest granted event to card_usage, and by site to recent_entries. Event ids commit in ascending order. */
export async function updateCardUsage(database: Queryable): Promise<void> {
  let hasMoreEvents = true;
  while (hasMoreEvents) {
    // FOR UPDATE serializes concurrent callers, which could otherwise deadlock on card_usage.
    // least() keeps a controller with a wrong clock from marking a card as used for years.
    const result = await database.query<{eventCount: number}>(
      `WITH new_events AS (
         SELECT id, card_id, site_id, type, time FROM events
         WHERE id > (SELECT last_event_id FROM card_usage_position FOR UPDATE) ORDER BY id LIMIT $1
       ), stored_usage AS (
         UPDATE card_usage SET last_used_at = uses.time
         FROM (
           SELECT card_id, least(max(time), $2) AS time FROM new_events WHERE type = 'AccessGranted' GROUP BY card_id
         ) AS uses
         WHERE card_usage.card_id = uses.card_id AND (last_used_at IS NULL OR last_used_at < uses.time)
       ), stored_entries AS (
         INSERT INTO recent_entries
         SELECT card_id, site_id, least(max(time), $2) FROM new_events
         WHERE type = 'AccessGranted' AND card_id IS NOT NULL AND site_id IS NOT NULL
           AND time > $2::timestamptz - ${RECENT_ENTRY_MAX_AGE}
         GROUP BY 1, 2 ORDER BY 1, 2
         ON CONFLICT (card_id, site_id) DO UPDATE SET last_entry_at = excluded.last_entry_at
         WHERE recent_entries.last_entry_at < excluded.last_entry_at
       ), stored_position AS (
         UPDATE card_usage_position SET last_event_id = (SELECT max(id) FROM new_events)
         WHERE EXISTS (SELECT FROM new_events)
       )
       SELECT count(*)::integer AS "eventCount" FROM new_events`,
      [EVENTS_PER_STATEMENT, new Date()],
    );
    hasMoreEvents = getOnlyRow(result).eventCount === EVENTS_PER_STATEMENT;
  }
  await database.query(
    `DELETE FROM recent_entries WHERE last_entry_at < $1::timestamptz - ${RECENT_ENTRY_MAX_AGE}`,
    [new Date()],
  );
}
