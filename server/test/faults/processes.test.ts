import {describe, expect, it} from 'vitest';
import {
  installSite,
  PROCESS_TEST_OPTIONS,
} from '../production/siteInstallation.js';
import {advanceClockByMinutes} from '../support/clock.js';
import {createCommand} from '../support/equipment.js';
import {startDatabaseProxy} from '../support/tcpProxy.js';
import {
  countControllerConnections,
  countVaultUnlocks,
  createVaultUnlock,
  expectConsistentState,
  startBusySite,
  VAULT_RELAY_NUMBER,
} from './busySite.js';
import {hasServerPrograms, startDatabaseCluster} from './databaseCluster.js';

const LOCK_LOSS_EXIT = {
  exitCode: 1,
  errorOutput: expect.stringMatching(/^Lost the PostgreSQL connection.*\n$/),
};

describe('a busy site', PROCESS_TEST_OPTIONS, () => {
  it('recovers from SIGKILL, without the command that was in transit', async () => {
    const site = await startBusySite();
    // The controller's network loses every unlock, so only a repeat after the restart could open the door.
    site.controller.setInterceptor(
      request => request.functionName === 'setDoorControl',
    );
    await site.api.post('/commands').send(createVaultUnlock()).expect(202);
    await expect.poll(() => countVaultUnlocks(site)).toBeGreaterThan(0);

    await site.server.sendSignal('SIGKILL');
    await site.workload.waitForSwipes();
    site.controller.setInterceptor();
    const unlockCount = countVaultUnlocks(site);
    await site.startServer();

    await expectConsistentState(site);
    expect(countVaultUnlocks(site)).toBe(unlockCount);
  });

  it.skipIf(!hasServerPrograms).each([
    ['restart', 'fast'],
    ['crash', 'immediate'],
  ] as const)('recovers from a %s of PostgreSQL', async (_fault, mode) => {
    const cluster = await startDatabaseCluster();
    const site = await startBusySite(cluster.databaseUrl);

    await cluster.stop(mode);
    await site.workload.waitForSwipes();
    await cluster.start();
    const exit = await site.server.exit;
    await site.startServer();

    expect(exit).toEqual(LOCK_LOSS_EXIT);
    await expectConsistentState(site);
  });

  it('secures a timed unlock before it exits when PostgreSQL goes silent', async () => {
    const databaseLink = await startDatabaseProxy();
    const {api, controller, liveConsole, server} = await startBusySite(
      databaseLink.databaseUrl,
    );
    const command = createCommand({
      action: 'unlockTimed',
      targetIds: ['vault'],
      durationMinutes: 30,
    });
    await api.post('/commands').send(command).expect(202);
    await expect
      .poll(() => liveConsole.getDoorState('vault'))
      .toBe('unlockedTimed');

    databaseLink.setState('silent');

    expect(await server.exit).toEqual(LOCK_LOSS_EXIT);
    expect(controller.isRelayActive(VAULT_RELAY_NUMBER)).toBe(false);
  });

  it('keeps one owner when a second instance starts', async () => {
    const site = await startBusySite();
    const connectionCount = countControllerConnections(site);

    const exit = await site.spawnInstance().exit;

    expect(exit).toEqual({
      exitCode: 1,
      errorOutput:
        'Another Lintel server is already running on this database.\n',
    });
    expect(countControllerConnections(site)).toBe(connectionCount);
    await expectConsistentState(site);
  });
});

describe('a killed server', PROCESS_TEST_OPTIONS, () => {
  it('leaves a door that is secured within 2 minutes of the end of its unlock', async () => {
    const {controller, startServer} = await installSite();
    const server = await startServer();
    const command = createCommand({
      action: 'unlockTimed',
      targetIds: ['front'],
      durationMinutes: 1,
    });
    await server.api.post('/commands').send(command).expect(202);
    await expect.poll(() => controller.isRelayActive(1)).toBe(true);

    await server.sendSignal('SIGKILL');
    advanceClockByMinutes(3);

    expect(controller.isRelayActive(1)).toBe(false);
  });
});
