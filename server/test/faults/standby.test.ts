import supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import {PROCESS_TEST_OPTIONS} from '../production/installation.js';
import {
  countControllerConnections,
  expectConsistentState,
  startBusyInstallation,
} from './busyInstallation.js';

describe('a standby', PROCESS_TEST_OPTIONS, () => {
  it('stays idle while the active server runs, until SIGTERM', async () => {
    const installation = await startBusyInstallation();
    const connectionCount = countControllerConnections(installation);

    const standby = await installation.startStandby();
    await installation.workload.waitForSavedCards();

    await expect(
      supertest(`http://127.0.0.1:${standby.port}`).get('/health'),
    ).rejects.toThrow('ECONNREFUSED');
    expect(countControllerConnections(installation)).toBe(connectionCount);
    expect((await standby.sendSignal('SIGTERM')).exitCode).toBe(0);
  });

  it('takes over behind the proxy when the active server is killed', async () => {
    const installation = await startBusyInstallation();
    await installation.startStandby();
    await installation.workload.waitForSavedCards();

    await installation.server.sendSignal('SIGKILL');

    await expectConsistentState(installation);
  });
});
