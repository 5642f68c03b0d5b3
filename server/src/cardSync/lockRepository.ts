import type {Queryable} from '../db/pool.js';

export async function setLockTimeout(
  transaction: Queryable,
  timeoutMs: number,
): Promise<void> {
  await transaction.query("SELECT set_config('lock_timeout', $1, true)", [
    timeoutMs,
  ]);
}

/** Dates the history that the rest of the transaction writes. */
export async function setChangeTime(
  transaction: Queryable,
  time: Date,
): Promise<void> {
  await transaction.query("SELECT set_config('lintel.change_time', $1, true)", [
    time.toISOString(),
  ]);
}

/** Leaves the rows that count cards unlocked, and unchanged, until the commit. */
export async function deferCardCounts(transaction: Queryable): Promise<void> {
  await transaction.query(
    'SET CONSTRAINTS card_count_changes_inserted DEFERRED',
  );
}
