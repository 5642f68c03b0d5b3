import type {LocalTime} from '../common/localTime.js';
import type {Queryable} from '../db/pool.js';

/** `isOutsideTimes` of sharedRules/validityPeriod.ts, for the date $1 and the time of day $2. */
const IS_OUTSIDE_TIMES = `(
  valid_from_time IS NOT NULL AND (valid_from, valid_from_time) > ($1, $2)
  OR expiry_time IS NOT NULL AND (expires_on, expiry_time) <= ($1, $2)
)`;

/** Returns active cards whose start or end time has been crossed since they were last queued. */
export async function findCardIdsWithCrossedTime(
  database: Queryable,
  {date, timeOfDay}: LocalTime,
  limit: number,
): Promise<string[]> {
  const {rows} = await database.query<{id: string}>(
    `WITH timed_cards AS MATERIALIZED (
       SELECT id FROM cards
       WHERE (valid_from_time IS NOT NULL OR expiry_time IS NOT NULL) AND state = 'active'
         AND is_outside_times <> ${IS_OUTSIDE_TIMES}
     )
     SELECT id FROM timed_cards LIMIT $3`,
    [date, timeOfDay, limit],
  );
  return rows.map(row => row.id);
}

export async function updateOutsideTimes(
  transaction: Queryable,
  {date, timeOfDay}: LocalTime,
  cardIds: string[],
): Promise<void> {
  await transaction.query(
    `UPDATE cards SET is_outside_times = ${IS_OUTSIDE_TIMES} WHERE id = ANY($3)`,
    [date, timeOfDay, cardIds],
  );
}
