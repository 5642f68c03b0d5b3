import type {Actor} from '../authorization/actor.js';
import {DAY_MS} from '../common/durations.js';
import type {Queryable} from './pool.js';

const RETENTION_MS = DAY_MS;

type StoredWrite = {requestHash: Buffer; result: unknown};

/**
 * Stores the response of a route with `isIdempotent` in the transaction of its write, and returns it.
 * `result` must hold no secret. A concurrent request with the same key fails here and rolls back.
 */
export async function storeWriteResult<Result>(
  transaction: Queryable,
  {idempotency}: Actor,
  result: Result,
): Promise<Result> {
  if (idempotency) {
    await transaction.query(
      'INSERT INTO idempotency_keys (key_hash, request_hash, result, created_at) VALUES ($1, $2, $3, $4)',
      [
        idempotency.keyHash,
        idempotency.requestHash,
        JSON.stringify(result),
        new Date(),
      ],
    );
  }
  return result;
}

export async function findStoredWrite(
  database: Queryable,
  keyHash: Buffer,
): Promise<StoredWrite | undefined> {
  const {rows} = await database.query<StoredWrite>(
    'SELECT request_hash AS "requestHash", result FROM idempotency_keys WHERE key_hash = $1',
    [keyHash],
  );
  return rows[0];
}

export async function deleteExpiredIdempotencyKeys(
  database: Queryable,
): Promise<void> {
  await database.query('DELETE FROM idempotency_keys WHERE created_at < $1', [
    new Date(Date.now() - RETENTION_MS),
  ]);
}
