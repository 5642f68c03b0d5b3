import {describe, expect, it, vi} from 'vitest';
import {
  acquireInstanceLock,
  waitForInstanceLock,
} from '../../src/db/instanceLock.js';
import {createLogger} from '../../src/runtime/logger.js';
import {
  hasServerPrograms,
  startDatabaseCluster,
} from '../faults/databaseCluster.js';
import {createEmptyDatabase} from '../support/emptyDatabase.js';
import {startDatabaseProxy} from '../support/tcpProxy.js';

async function holdLockThroughProxy() {
  const proxy = await startDatabaseProxy();
  const onLost = vi.fn();
  const {loss} = await acquireInstanceLock(proxy.databaseUrl, 2000);
  void loss.then(onLost);

  function acquireAsSuccessor() {
    return acquireInstanceLock(proxy.directUrl).then(
      lock => lock.release().then(() => true),
      () => false,
    );
  }
  return {proxy, onLost, acquireAsSuccessor};
}

describe('the instance lock', () => {
  it('is reported lost when its connection closes', async () => {
    const {proxy, onLost, acquireAsSuccessor} = await holdLockThroughProxy();

    proxy.setState('refusing');

    await expect.poll(acquireAsSuccessor).toBe(true);
    expect(onLost).toHaveBeenCalledOnce();
  });

  it('passes to a successor only after a silent loss was reported', async () => {
    const {proxy, onLost, acquireAsSuccessor} = await holdLockThroughProxy();

    proxy.setState('silent');

    await expect.poll(acquireAsSuccessor, {interval: 250}).toBe(true);
    expect(onLost).toHaveBeenCalledOnce();
  });
});

describe('waiting for the instance lock', () => {
  const logger = createLogger('silent');

  it('continues after a lost connection', async () => {
    const proxy = await startDatabaseProxy();
    const activeLock = await acquireInstanceLock(proxy.directUrl);
    const write = vi.fn();
    const standbyLock = waitForInstanceLock(
      proxy.databaseUrl,
      createLogger('warn', {write}),
    );
    proxy.setState('refusing');
    await expect.poll(() => write).toHaveBeenCalled();

    proxy.setState('open');
    await activeLock.release();

    await expect(
      standbyLock.then(lock => lock.release()),
    ).resolves.toBeUndefined();
  });

  it('fails for an unknown role', async () => {
    const url = new URL(await createEmptyDatabase());
    url.username = 'unknown_role';

    await expect(waitForInstanceLock(url.href, logger)).rejects.toThrow(
      'Cannot use PostgreSQL',
    );
  });

  it.skipIf(!hasServerPrograms)('fails on a replica', async () => {
    const cluster = await startDatabaseCluster();
    await cluster.stop('fast');
    await cluster.startAsReplica();

    await expect(
      waitForInstanceLock(cluster.databaseUrl, logger),
    ).rejects.toThrow('It must name the primary');
  });
});
