import {describe, expect, it, vi} from 'vitest';
import {acquireInstanceLock} from '../../src/db/instanceLock.js';
import {startDatabaseProxy} from '../support/tcpProxy.js';

async function holdLockThroughProxy() {
  const proxy = await startDatabaseProxy();
  const onLost = vi.fn();
  await acquireInstanceLock(proxy.databaseUrl, onLost, 2000);

  function acquireAsSuccessor() {
    return acquireInstanceLock(proxy.directUrl, () => {}).then(
      lock => lock.release().then(() => true),
      () => false,
    );
  }
  return {proxy, onLost, acquireAsSuccessor};
}

describe('the instance lock', () => {
  it('is reported lost once when its connection closes', async () => {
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
