import type {Pool, PoolClient} from 'pg';
import {
  createSerialQueue,
  type SerialQueue,
} from '../concurrency/serialQueue.js';
import {getOnlyRow, runInTransaction, type Queryable} from './pool.js';

/** Keys of every PostgreSQL advisory lock that the server takes. Whoever holds several takes them in this order: `bulkCardWriter`, `cardWriter`, `rollCallWriter`, `eventWriter`. */
export const ADVISORY_LOCK_KEYS = {
  instance: 7_604_001,
  eventWriter: 7_604_002,
  signIn: 7_604_003,
  cardWriter: 7_604_004,
  bulkCardWriter: 7_604_005,
  floorPlanWriter: 7_604_012,
  calendarWriter: 7_604_017,
  rollCallWriter: 7_604_032,
  alertWriter: 7_604_034,
} as const;

type LockName = Exclude<keyof typeof ADVISORY_LOCK_KEYS, 'instance'>;

const queuesByPool = new WeakMap<Pool, Map<LockName, SerialQueue>>();

/**
 * Runs `operation` in a transaction that holds the lock from before any row lock until it ends.
 * Callers wait in memory, not on a connection, so a long transaction cannot exhaust the pool.
 */
export function runInLockedTransaction<Result>(
  pool: Pool,
  lockName: LockName,
  operation: (transaction: PoolClient) => Promise<Result>,
): Promise<Result> {
  return getQueue(pool, lockName).runTask(async () => {
    let completed: {transactionId: string; result: Result} | undefined;
    try {
      return await runInTransaction(pool, async transaction => {
        const transactionId = await acquireLock(transaction, lockName);
        completed = {transactionId, result: await operation(transaction)};
        return completed.result;
      });
    } catch (error) {
      // A COMMIT can take effect and lose its response. The caller would then
      // repeat the write, or keep state in memory that differs from the database.
      if (
        completed &&
        (await hasCommitted(pool, lockName, completed.transactionId))
      ) {
        return completed.result;
      }
      throw error;
    }
  });
}

function getQueue(pool: Pool, lockName: LockName): SerialQueue {
  const queues = queuesByPool.get(pool) ?? new Map<LockName, SerialQueue>();
  const queue = queues.get(lockName) ?? createSerialQueue();
  queuesByPool.set(pool, queues.set(lockName, queue));
  return queue;
}

/** Holds the lock until the transaction ends, and returns the id of the transaction. */
export async function acquireLock(
  transaction: Queryable,
  lockName: LockName,
): Promise<string> {
  return getOnlyRow(
    await transaction.query<{id: string}>(
      'SELECT pg_advisory_xact_lock($1), pg_current_xact_id() AS id',
      [ADVISORY_LOCK_KEYS[lockName]],
    ),
  ).id;
}

/** Takes the lock first, which waits for the transaction in question to end. */
function hasCommitted(
  pool: Pool,
  lockName: LockName,
  transactionId: string,
): Promise<boolean> {
  return runInTransaction(pool, async transaction => {
    await acquireLock(transaction, lockName);
    const result = await transaction.query<{status: string}>(
      'SELECT pg_xact_status($1) AS status',
      [transactionId],
    );
    return getOnlyRow(result).status === 'committed';
  });
}
