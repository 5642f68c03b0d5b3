import {randomUUID} from 'node:crypto';
import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {PERMISSIONS_BY_ROLE} from '../../src/authorization/permissions.js';
import type {Lockdown} from '../../src/equipment/lockdownSchemas.js';
import {advanceClockByMinutes, setClock} from '../support/clock.js';
import {
  BEFORE_OFFICE_HOURS,
  connectConsole,
  createCommand,
  DURING_OFFICE_HOURS,
  getRelayMode,
  runModeCheck,
  writeCredentialForAllHours,
  type TestConsole,
} from '../support/equipment.js';
import {startTestServer} from '../support/testServer.js';

async function startInstallation(time = DURING_OFFICE_HOURS) {
  setClock(time);
  const server = await startTestServer();
  return {server, client: await connectConsole(server)};
}

async function lockDownOffice({api}: TestConsole): Promise<Lockdown> {
  const response = await api.post('/lockdowns').send({siteId: 'office'});
  expect(response.status).toBe(201);
  return response.body;
}

describe('starting a lockdown', () => {
  it('secures scheduled, overridden and timed unlocks of its site only', async () => {
    const {server, client} = await startInstallation();
    await client.executeCommand({action: 'unlock', targetIds: ['d2']});
    await client.executeCommand({
      action: 'unlockTimed',
      durationMinutes: 30,
      targetIds: ['d12'],
    });

    await lockDownOffice(client);
    await runModeCheck(server);

    expect(
      ['d1', 'd2', 'd12', 'north-g'].map(id => getRelayMode(server, id)),
    ).toEqual(Array(4).fill('controlled'));
    expect(getRelayMode(server, 'd24')).toBe('open');
  });

  /** Unlocks d12 and blocks that commit, then starts a lockdown. */
  async function startBehindBlockedCommit() {
    const {server, client} = await startInstallation();
    await runModeCheck(server);
    const {events} = server.context;
    let releaseCommit = () => {};
    const blocker = new Promise<void>(resolve => (releaseCommit = resolve));
    onTestFinished(releaseCommit);
    const {runInTransaction} = events;
    vi.spyOn(events, 'runInTransaction').mockImplementation(async operation => {
      await blocker;
      return runInTransaction(operation);
    });
    await client.sendCommand({action: 'unlock', targetIds: ['d12']});
    await expect.poll(() => getRelayMode(server, 'd12')).toBe('open');
    const lockdown = lockDownOffice(client);
    return {server, client, lockdown, releaseCommit};
  }

  it('secures the doors while an earlier commit is blocked', async () => {
    const {server, lockdown, releaseCommit} = await startBehindBlockedCommit();

    await expect.poll(() => getRelayMode(server, 'd1')).toBe('controlled');

    releaseCommit();
    await lockdown;
  });

  it('drops an Unlock that commits after it has started', async () => {
    const {server, client, lockdown, releaseCommit} =
      await startBehindBlockedCommit();
    await expect.poll(() => client.listItems('/lockdowns')).toHaveLength(1);

    releaseCommit();
    await lockdown;
    await runModeCheck(server);

    expect(getRelayMode(server, 'd12')).toBe('controlled');
    expect(await client.getDoor('d12')).toMatchObject({overrideMode: null});
  });

  it('publishes the result of each door and floor', async () => {
    const {client} = await startInstallation();

    await lockDownOffice(client);

    await expect
      .poll(() => client.messages)
      .toEqual(
        expect.arrayContaining([
          expect.objectContaining({
            id: 'd1',
            state: 'locked',
            isLockedDown: true,
          }),
          expect.objectContaining({id: 'north-g', state: 'secured'}),
        ]),
      );
  });

  it('reaches a console without any permission', async () => {
    const {server, client} = await startInstallation();
    const otherClient = await connectConsole(server, []);

    const lockdown = await lockDownOffice(client);

    await expect
      .poll(() => otherClient.messages)
      .toEqual([{kind: 'lockdown', ...lockdown, isActive: true}]);
  });

  it('raises a critical alarm', async () => {
    const {client} = await startInstallation();

    await lockDownOffice(client);

    expect(await client.listEvents()).toMatchObject([
      {type: 'LockdownStarted', priority: 3, operatorName: 'Night desk'},
    ]);
  });

  it('writes an audit entry', async () => {
    const {client} = await startInstallation();

    await lockDownOffice(client);

    expect(await client.listItems('/audit-entries')).toMatchObject([
      {action: 'startLockdown', targetName: 'Head office'},
    ]);
  });

  it('gives simultaneous requests the same lockdown', async () => {
    const {client} = await startInstallation();

    const [first, second] = await Promise.all([
      lockDownOffice(client),
      lockDownOffice(client),
    ]);

    expect(second).toEqual(first);
  });

  it('overrides an unlock that is still awaiting its confirmation', async () => {
    const {server, client} = await startInstallation();
    server.simulator.setConfirmationEnabled(false);
    const commandId = await client.sendCommand({
      action: 'unlock',
      targetIds: ['d12'],
    });
    await expect.poll(server.simulator.countPendingRequests).toBe(1);
    await lockDownOffice(client);

    server.simulator.setConfirmationEnabled(true);

    expect(await client.waitForResults(commandId)).toMatchObject([
      {kind: 'commandReversal', reason: 'lockdown'},
    ]);
    await expect.poll(() => getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('responds 404 to an unknown site', async () => {
    const {client} = await startInstallation();

    const response = await client.api.post('/lockdowns').send({siteId: 'd1'});

    expect(response.status).toBe(404);
  });
});

describe('during a lockdown', () => {
  it('refuses every unlock from an operator who may not end it', async () => {
    const {server, client} = await startInstallation();
    const guard = await connectConsole(server, PERMISSIONS_BY_ROLE.guard);
    await lockDownOffice(client);
    const targetIds = ['d12'];
    const commands = [
      createCommand({action: 'unlock', targetIds}),
      createCommand({action: 'unlockMomentary', targetIds}),
      createCommand({action: 'unlockTimed', durationMinutes: 5, targetIds}),
      createCommand({
        action: 'setFree',
        targetType: 'floor',
        targetIds: ['north-3'],
      }),
    ];

    const responses = await Promise.all(
      commands.map(command => guard.api.post('/commands').send(command)),
    );

    expect(responses.map(({body}) => body.code)).toEqual(
      Array(4).fill('LOCKDOWN_ACTIVE'),
    );
  });

  it('keeps a door locked that is returned to its unlock schedule', async () => {
    const {server, client} = await startInstallation();
    const guard = await connectConsole(server, PERMISSIONS_BY_ROLE.guard);
    await lockDownOffice(client);

    const results = await guard.executeCommand({
      action: 'returnToSchedule',
      targetIds: ['d1'],
    });

    expect(results).toMatchObject([{state: 'locked'}]);
  });

  it('accepts an unlock from an operator who may end it', async () => {
    const {server, client} = await startInstallation();
    await lockDownOffice(client);

    await client.executeCommand({action: 'unlock', targetIds: ['d12']});
    await runModeCheck(server);

    expect(getRelayMode(server, 'd12')).toBe('open');
  });

  it('releases a door for a valid card', async () => {
    const {server, client} = await startInstallation();
    await writeCredentialForAllHours(server, 'd1', '1001');
    await lockDownOffice(client);
    await runModeCheck(server);

    await server.simulator.swipeCard('d1', '1001');
    await runModeCheck(server);

    expect(server.simulator.getAccessPointStatus('d1')).toMatchObject({
      mode: 'controlled',
      isRelayActive: true,
    });
  });

  it('ignores the start of an unlock schedule', async () => {
    const {server, client} = await startInstallation(BEFORE_OFFICE_HOURS);
    await lockDownOffice(client);

    advanceClockByMinutes(10);
    await runModeCheck(server);

    expect(getRelayMode(server, 'd1')).toBe('controlled');
  });

  it('stays in force after a restart', async () => {
    const {server, client} = await startInstallation();
    await client.executeCommand({action: 'unlock', targetIds: ['d1']});
    const lockdown = await lockDownOffice(client);

    await server.restart();
    await runModeCheck(server);

    expect(await client.listItems('/lockdowns')).toEqual([lockdown]);
    expect(getRelayMode(server, 'd1')).toBe('controlled');
  });

  it('secures the doors of a controller that comes back online', async () => {
    const {server, client} = await startInstallation();
    await server.simulator.setControllerOnline('c1', false);
    await lockDownOffice(client);
    const modeWhileOffline = getRelayMode(server, 'd1');

    await server.simulator.setControllerOnline('c1', true);
    await runModeCheck(server);

    expect(modeWhileOffline).toBe('open');
    expect(getRelayMode(server, 'd1')).toBe('controlled');
  });
});

describe('ending a lockdown', () => {
  it('returns every door to its schedule', async () => {
    const {server, client} = await startInstallation();
    const {id} = await lockDownOffice(client);
    await client.executeCommand({action: 'unlock', targetIds: ['d12']});

    await client.api.delete(`/lockdowns/${id}`).expect(204);
    await runModeCheck(server);

    expect(getRelayMode(server, 'd1')).toBe('open');
    expect(getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('keeps a Lock from before it, also across a restart', async () => {
    const {server, client} = await startInstallation();
    await client.executeCommand({action: 'lock', targetIds: ['d1']});
    const {id} = await lockDownOffice(client);

    await client.api.delete(`/lockdowns/${id}`).expect(204);
    await runModeCheck(server);
    const modeBeforeRestart = getRelayMode(server, 'd1');
    await server.restart();

    expect(modeBeforeRestart).toBe('controlled');
    expect(await client.getDoor('d1')).toMatchObject({
      state: 'locked',
      overrideMode: 'controlled',
      isUnlockPlanned: true,
    });
  });

  it('tells the consoles', async () => {
    const {client} = await startInstallation();
    const lockdown = await lockDownOffice(client);

    await client.api.delete(`/lockdowns/${lockdown.id}`);

    await expect
      .poll(() => client.messages)
      .toContainEqual({kind: 'lockdown', ...lockdown, isActive: false});
  });

  it('lasts across a restart', async () => {
    const {server, client} = await startInstallation();
    const {id} = await lockDownOffice(client);
    await client.api.delete(`/lockdowns/${id}`);

    await server.restart();

    expect(await client.listItems('/lockdowns')).toEqual([]);
  });

  it('responds 404 to a lockdown that is not active', async () => {
    const {client} = await startInstallation();

    const response = await client.api.delete(`/lockdowns/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});
