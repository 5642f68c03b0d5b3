import type {Queryable} from '../db/pool.js';
import {MUTED_PRIORITY} from './eventTypes.js';

export type BlockState = 'lost' | 'suspended';

type Swipe = {cardNumber?: string; cardId?: string; time: Date};

/**
 * Returns the state of each swipe's card at the swipe's time, by the swipe's index. A loss concerns
 * one number, and a suspension the holder, also with a spare.
 */
export async function findBlockStates(
  database: Queryable,
  swipes: Swipe[],
): Promise<Map<number, BlockState>> {
  const {rows} = await database.query<{index: number; state: BlockState}>(
    `SELECT position::integer - 1 AS index, state
     FROM unnest($1::numeric[], $2::uuid[], $3::timestamptz[]) WITH ORDINALITY AS swipe (number, holder_id, time, position)
     CROSS JOIN LATERAL (
       SELECT state FROM card_block_periods
       WHERE (number_value = swipe.number OR (card_id = holder_id AND state = 'suspended'))
         AND started_at <= swipe.time AND swipe.time < ended_at
       ORDER BY state = 'lost' DESC LIMIT 1
     ) AS period`,
    [
      swipes.map(swipe => swipe.cardNumber),
      swipes.map(swipe => swipe.cardId),
      swipes.map(swipe => swipe.time),
    ],
  );
  return new Map(rows.map(({index, state}) => [index, state]));
}

/** `keys` are values of events_denial_index: one card id, or the access points that share a reader. */
type Denial = {keys: string[]; readerSourceIds: string[]; time: Date};

/**
 * Returns the times of the stored denials within `windowMs` of each denial, by its index. A denial
 * with an alarm in that range is left out, which also keeps a flood from being read repeatedly.
 * A muted alarm counts only at its own reader, so that it hides none at another.
 */
export async function findNearbyDenialTimes(
  database: Queryable,
  denials: Denial[],
  windowMs: number,
): Promise<Map<number, Date[]>> {
  const selectNearby = (typeCondition: string) =>
    `SELECT time FROM events WHERE coalesce(card_id::text, source_id) = ANY (keys) AND ${typeCondition}
       AND time BETWEEN denial.time - $2::interval AND denial.time + $2::interval`;
  const {rows} = await database.query<{index: number; times: Date[]}>(
    `SELECT index, ARRAY(${selectNearby("type = 'AccessDenied'")}) AS times
     FROM jsonb_to_recordset($1) AS denial (index integer, keys text[], source_ids text[], time timestamptz)
     WHERE (${selectNearby("type IN ('RepeatedDenials', 'RepeatedUnknownCards')")}
       AND (priority <> ${MUTED_PRIORITY} OR source_id = ANY (source_ids)) LIMIT 1) IS NULL`,
    [
      JSON.stringify(
        denials.map(({keys, readerSourceIds, time}, index) => ({
          index,
          keys,
          source_ids: readerSourceIds,
          time,
        })),
      ),
      `${windowMs} milliseconds`,
    ],
  );
  return new Map(rows.map(({index, times}) => [index, times]));
}
