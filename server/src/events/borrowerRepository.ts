import type {Queryable} from '../db/pool.js';

export type Borrower = {id: string; cardholderName: string};

/** `isOpenEnded` also matches the number's last loan that ended before `time`. */
export type SpareSwipe = {cardNumber: string; time: Date; isOpenEnded: boolean};

/** Returns the borrower of each swipe that belongs to an ended loan, by the swipe's index. */
export async function findFormerBorrowers(
  database: Queryable,
  swipes: SpareSwipe[],
): Promise<Map<number, Borrower>> {
  // A controller's log has whole seconds.
  const {rows} = await database.query<Borrower & {index: number}>(
    `SELECT position::integer - 1 AS index, card_id AS id, cardholder_name AS "cardholderName"
     FROM unnest($1::numeric[], $2::timestamptz[], $3::boolean[])
       WITH ORDINALITY AS swipe (number, time, is_open_ended, position)
     CROSS JOIN LATERAL (
       SELECT * FROM ended_loans
       WHERE number_value = swipe.number AND started_at < swipe.time + interval '1 second'
       ORDER BY started_at DESC LIMIT 1
     ) AS loan
     WHERE swipe.time < ended_at OR is_open_ended`,
    [
      swipes.map(swipe => swipe.cardNumber),
      swipes.map(swipe => swipe.time),
      swipes.map(swipe => swipe.isOpenEnded),
    ],
  );
  return new Map(rows.map(({index, ...borrower}) => [index, borrower]));
}
