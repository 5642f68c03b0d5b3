import {EventEmitter, once} from 'node:events';
import {describe, expect, it, onTestFinished} from 'vitest';
import {runInLockedTransaction} from '../../src/db/advisoryLocks.js';
import {createPool} from '../../src/db/pool.js';
import {createLogger} from '../../src/runtime/logger.js';
import {startDatabaseProxy} from '../support/tcpProxy.js';

async function createFixture() {
  const proxy = await startDatabaseProxy();

  function openPool() {
    const newPool = createPool(proxy.databaseUrl, createLogger('silent'), 2);
    onTestFinished(() => newPool.end());
    return newPool;
  }
  const pool = openPool();
  await pool.query('CREATE TABLE writes ()');

  return {
    proxy,
    pool,
    openPool,
    insertRow: (database = pool) =>
      runInLockedTransaction(database, 'cardWriter', transaction =>
        transaction.query('INSERT INTO writes DEFAULT VALUES'),
      ),
    countRows: async () => (await pool.query('TABLE writes')).rowCount,
    /** Resolves with a function that ends the transaction. */
    async holdLock() {
      const steps = new EventEmitter();
      const transaction = runInLockedTransaction(pool, 'cardWriter', () => {
        steps.emit('locked');
        return once(steps, 'commit');
      });
      await once(steps, 'locked');
      return async () => {
        steps.emit('commit');
        await transaction;
      };
    },
  };
}

describe('runInLockedTransaction', () => {
  it('leaves the pool to other queries while many callers wait', async () => {
    const {insertRow, countRows, holdLock} = await createFixture();
    const releaseLock = await holdLock();
    const writes = Array.from({length: 20}, () => insertRow());

    const rowCountWhileWaiting = await countRows();
    await releaseLock();
    await Promise.all(writes);

    expect([rowCountWhileWaiting, await countRows()]).toEqual([0, 20]);
  });

  it('makes a caller on another pool wait', async () => {
    const {pool, openPool, insertRow, holdLock} = await createFixture();
    const releaseLock = await holdLock();

    const write = insertRow(openPool());

    await expect
      .poll(() =>
        pool.query(
          "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'advisory'",
        ),
      )
      .toMatchObject({rowCount: 1});
    await Promise.all([releaseLock(), write]);
  });

  it('resolves when COMMIT takes effect and its response is lost', async () => {
    const {proxy, insertRow, countRows} = await createFixture();
    proxy.dropReplyTo(/COMMIT/);

    await insertRow();

    expect(proxy.hasDroppedReply()).toBe(true);
    expect(await countRows()).toBe(1);
  });

  it('rejects when COMMIT fails', async () => {
    const {pool} = await createFixture();

    const write = runInLockedTransaction(pool, 'cardWriter', transaction =>
      transaction.query(
        `CREATE TABLE pairs (id int UNIQUE INITIALLY DEFERRED);
         INSERT INTO pairs VALUES (1), (1)`,
      ),
    );

    await expect(write).rejects.toThrow('duplicate key');
  });
});
