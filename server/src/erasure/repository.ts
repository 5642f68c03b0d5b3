import {getOnlyRow, type Queryable} from '../db/pool.js';

export type ErasureTarget = {
  cardId: string;
  /** What replaces the holder's name. */
  erasedName: string;
  /** Matches the holder in the free text of the card's own records. */
  ownPattern: string | null;
  /** Matches the holder in other free text. */
  otherPattern: string | null;
  /** The events whose comments or mute reason may name the holder. */
  mentioningEventIds: string[];
};

/** Call before any erasure, which removes the names that the patterns consist of. It reads every event, so hold no lock. */
export async function findErasureTarget(
  database: Queryable,
  cardId: string,
): Promise<ErasureTarget> {
  return getOnlyRow(
    await database.query<ErasureTarget>(
      `SELECT $1::uuid AS "cardId", get_erased_name() AS "erasedName",
         create_cardholder_pattern($1, true) AS "ownPattern", other_pattern AS "otherPattern", ARRAY(
           SELECT id::text FROM events
           WHERE num_nonnulls(acknowledgement_comment, comments, details ->> 'muteReason') > 0 AND (
             card_id = $1 OR concat_ws(' ', acknowledgement_comment, details ->> 'muteReason') ~* other_pattern
             OR EXISTS (SELECT FROM jsonb_array_elements(comments) AS item WHERE item ->> 'comment' ~* other_pattern)
           )
         ) AS "mentioningEventIds"
       FROM create_cardholder_pattern($1, false) AS other_pattern`,
      [cardId],
    ),
  );
}

/** Keeps new reports from starting until the transaction ends, and returns whether one is running. */
export async function lockReportJobs(transaction: Queryable): Promise<boolean> {
  await transaction.query('LOCK TABLE report_jobs IN EXCLUSIVE MODE');
  const {rows} = await transaction.query(
    "SELECT FROM report_jobs WHERE status = 'running' LIMIT 1",
  );
  return rows.length > 0;
}

/** Reads the names from the card's history, so call it before `eraseCardRecords`. */
export async function eraseAuditValues(
  transaction: Queryable,
  {cardId}: ErasureTarget,
): Promise<void> {
  await transaction.query('SELECT erase_audit_values($1)', [cardId]);
}

export async function eraseCardRecords(
  transaction: Queryable,
  {cardId, erasedName, otherPattern}: ErasureTarget,
): Promise<void> {
  await transaction.query(
    `WITH versions AS (
       UPDATE ended_card_versions SET first_name = split_part($2, ' ', 1), last_name = split_part($2, ' ', 2),
         search_name = fold_search_text($2), department = NULL
       WHERE card_id = $1
     ), assignments AS (
       UPDATE ended_assignments SET search_name = fold_search_text($2) WHERE card_id = $1
     ), lost_numbers AS (
       UPDATE lost_card_numbers SET deleted_cardholder_name = $2 WHERE card_id = $1
     ), loans AS (
       UPDATE ended_loans SET cardholder_name = $2 WHERE card_id = $1
     ), revocations AS (
       UPDATE card_sync_items SET revoked_cardholder_name = $2 WHERE card_id = $1 AND revoked_cardholder_name IS NOT NULL
     ), mutes AS (
       UPDATE alarm_mutes SET reason = erase_matches(reason, $3) WHERE reason ~* $3
     )
     UPDATE roll_call_people SET name = erase_matches(name, $3) WHERE card_id IS NULL AND name ~* $3`,
    [cardId, erasedName, otherPattern],
  );
}

/** Returns the number of the card's events. `transaction` must hold the event writer lock. */
export async function eraseEvents(
  transaction: Queryable,
  {
    cardId,
    erasedName,
    ownPattern,
    otherPattern,
    mentioningEventIds,
  }: ErasureTarget,
): Promise<number> {
  await transaction.query(
    `UPDATE events SET
       acknowledgement_comment = erase_matches(acknowledgement_comment, CASE WHEN card_id = $1 THEN $2 ELSE $3 END),
       comments = (
         SELECT jsonb_agg(erase_field_matches(item, 'comment', CASE WHEN card_id = $1 THEN $2 ELSE $3 END) ORDER BY item_index)
         FROM jsonb_array_elements(comments) WITH ORDINALITY AS items (item, item_index)
       ),
       details = erase_field_matches(details, 'muteReason', $3)
     WHERE id = ANY($4)`,
    [cardId, ownPattern, otherPattern, mentioningEventIds],
  );
  await transaction.query('DELETE FROM event_cardholders WHERE card_id = $1', [
    cardId,
  ]);
  const {rowCount} = await transaction.query(
    'UPDATE events SET cardholder_name = $2 WHERE card_id = $1',
    [cardId, erasedName],
  );
  return rowCount ?? 0;
}

/** A file is compressed, so it deletes every one that is not limited to another cardholder, and returns their number. */
export async function eraseReports(
  transaction: Queryable,
  {cardId, erasedName}: ErasureTarget,
): Promise<number> {
  await transaction.query(
    `WITH schedules AS (DELETE FROM report_schedules WHERE scope -> 'cardholder' ->> 'cardId' = $1)
     UPDATE report_jobs SET scope = jsonb_set(scope, '{cardholder, name}', to_jsonb($2::text))
     WHERE scope -> 'cardholder' ->> 'cardId' = $1`,
    [cardId, erasedName],
  );
  const {rowCount} = await transaction.query(
    `WITH chunks AS (
       DELETE FROM report_file_chunks USING report_jobs
       WHERE id = report_job_id AND coalesce(scope -> 'cardholder' ->> 'cardId', $1) = $1
       RETURNING id
     )
     UPDATE report_jobs SET file_byte_count = NULL, file_expires_at = NULL WHERE id IN (SELECT id FROM chunks)`,
    [cardId],
  );
  return rowCount ?? 0;
}

/** Not by a first name alone: without its stored result, the retry of another card's write would run twice. */
export async function deleteWriteResults(
  transaction: Queryable,
  {cardId, otherPattern}: ErasureTarget,
): Promise<void> {
  await transaction.query(
    'DELETE FROM idempotency_keys WHERE strpos(result::text, $1) > 0 OR result::text ~* $2',
    [cardId, otherPattern],
  );
}

/** `idOrNumber` is a card's id, or a number that it has had. */
export async function findDeletedCards(
  database: Queryable,
  idOrNumber: string,
): Promise<{cardId: string; name: string; number: string}[]> {
  const {rows} = await database.query<{
    cardId: string;
    name: string;
    number: string;
  }>(
    `SELECT card_id AS "cardId", first_name || ' ' || last_name AS name, number FROM ended_card_versions
     WHERE is_deleted AND card_id IN (
       SELECT card_id FROM ended_card_versions WHERE card_id::text = lower($1) OR ltrim(number, '0') = ltrim($1, '0')
     )
     ORDER BY ended_at`,
    [idOrNumber],
  );
  return rows;
}
