import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {PROCESS_TEST_OPTIONS} from '../production/siteInstallation.js';
import {
  countControllerConnections,
  expectConsistentState,
  startBusySite,
} from './busySite.js';

describe('a standby', PROCESS_TEST_OPTIONS, () => {
  it('stays idle while the active server runs, until SIGTERM', async () => {
    const site = await startBusySite();
    const connectionCount = countControllerConnections(site);

    const standby = await site.startStandby();
    await site.workload.waitForSavedCards();

    await expect(
      supertest(`http://127.0.0.1:${standby.port}`).get('/health'),
    ).rejects.toThrow('ECONNREFUSED');
    expect(countControllerConnections(site)).toBe(connectionCount);
    expect((await standby.sendSignal('SIGTERM')).exitCode).toBe(0);
  });

  it('takes over behind the proxy when the active server is killed', async () => {
    const site = await startBusySite();
    await site.startStandby();
    await site.workload.waitForSavedCards();

    await site.server.sendSignal('SIGKILL');

    await expectConsistentState(site);
  });
});
