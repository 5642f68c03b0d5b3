import {describe, expect, it, vi} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import type {IntrusionAdapter} from '../../src/adapters/intrusion.js';
import {advanceClockByMinutes, setClock} from '../support/clock.js';
import {
  connectConsole,
  DURING_OFFICE_HOURS,
  getRelayMode,
  runModeCheck,
} from '../support/equipment.js';
import {createDatabaseAtMigration} from '../support/migrations.js';
import {startTestServer} from '../support/testServer.js';

/** An adapter that reports partition p1 in trouble, as one does before it connects. */
function createConnectingAdapter(): IntrusionAdapter {
  return {
    start: async ({onStatus}) =>
      onStatus({partitionId: 'p1', state: 'trouble'}),
    stop: async () => {},
    setPartitionState: () => Promise.reject(new Error('Not connected')),
    isPanelOnline: () => false,
  };
}

describe('graceful shutdown', () => {
  it('secures timed and scheduled unlocks and leaves an unlock override', async () => {
    setClock(DURING_OFFICE_HOURS);
    const server = await startTestServer();
    const client = await connectConsole(server);
    await client.executeCommand({action: 'unlock', targetIds: ['d2']});
    await client.executeCommand({
      action: 'unlockTimed',
      durationMinutes: 30,
      targetIds: ['d12'],
    });
    let modes = {};

    await server.restart(() => {
      modes = {
        timed: getRelayMode(server, 'd12'),
        scheduled: getRelayMode(server, 'd1'),
        overridden: getRelayMode(server, 'd2'),
      };
    });

    expect(modes).toEqual({
      timed: 'controlled',
      scheduled: 'controlled',
      overridden: 'open',
    });
  });

  it('secures a timed unlock that is confirmed after it began', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    server.simulator.setConfirmationEnabled(false);
    const commandId = await client.sendCommand({
      action: 'unlockTimed',
      durationMinutes: 30,
      targetIds: ['d12'],
    });

    const shutdown = server.context.equipment.secureForShutdown();
    server.simulator.setConfirmationEnabled(true);
    await shutdown;

    expect(await client.waitForResults(commandId)).toMatchObject([
      {state: 'unlockedTimed'},
    ]);
    expect(getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('completes when the equipment does not answer', async () => {
    const server = await startTestServer();
    server.simulator.setConfirmationEnabled(false);
    let modeWhileStopped;

    await server.restart(() => {
      modeWhileStopped = getRelayMode(server, 'd24');
    });

    expect(modeWhileStopped).toBe('open');
  });
});

describe('start-up', () => {
  it('keeps an override', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    await client.executeCommand({action: 'lock', targetIds: ['d24']});

    await server.restart();

    expect(await client.getDoor('d24')).toMatchObject({
      state: 'locked',
      isOverridden: true,
    });
  });

  it('keeps an Unlock whose door is still open', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    await client.executeCommand({action: 'unlock', targetIds: ['d12']});

    await server.restart();
    await runModeCheck(server);

    expect(await client.getDoor('d12')).toMatchObject({
      state: 'unlocked',
      overrideMode: 'open',
    });
  });

  it('drops an Unlock whose door is found secured, with an event', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    await client.executeCommand({action: 'unlock', targetIds: ['d12']});

    await server.restart(() =>
      server.simulator.adapters.accessControl.setMode('d12', 'controlled'),
    );
    await runModeCheck(server);

    expect(await client.getDoor('d12')).toMatchObject({
      state: 'locked',
      isOverridden: false,
    });
    expect(await client.listEvents('UnlockDropped')).toMatchObject([
      {sourceId: 'd12'},
    ]);
  });

  it('drops the Unlock beneath a timed unlock of release 1.0', async () => {
    const {database, databaseUrl} = await createDatabaseAtMigration(9);
    await database.query(
      `INSERT INTO sites (id, name) VALUES ('office', 'Office');
       INSERT INTO controllers (id, name) VALUES ('c3', 'Controller');
       INSERT INTO access_points (id, type, name, site_id, controller_id, override_mode, unlock_until)
       VALUES ('d12', 'door', 'Door', 'office', 'c3', 'open', now() + interval '1 hour')`,
    );

    const server = await startTestServer({databaseUrl});
    await runModeCheck(server);

    const client = await connectConsole(server);
    expect(await client.getDoor('d12')).toMatchObject({
      state: 'unlockedTimed',
      overrideMode: null,
    });
  });

  it('drops the override of a door that left the site definition', async () => {
    const installation = {...demoInstallation};
    const server = await startTestServer({installation});
    const client = await connectConsole(server);
    await client.executeCommand({action: 'unlock', targetIds: ['d12']});
    const {accessControl} = server.simulator.adapters;
    vi.spyOn(accessControl, 'start').mockResolvedValueOnce();

    await server.restart(() => (installation.doors = []));
    await server.restart(() => (installation.doors = demoInstallation.doors));

    expect(await client.getDoor('d12')).toMatchObject({isOverridden: false});
  });

  it("keeps the time of a door's last change", async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    const doorBefore = await client.getDoor('d12');

    await server.restart();

    const door = await client.getDoor('d12');
    expect(door).toMatchObject({updatedAt: doorBefore?.updatedAt});
  });

  it("raises a door's revision", async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    const doorBefore = await client.getDoor('d12');

    await server.restart();

    const door = await client.getDoor('d12');
    expect(door?.revision).toBeGreaterThan(Number(doorBefore?.revision));
  });

  it('records no event for equipment in a normal state', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);

    await server.restart();

    expect(await client.listEvents()).toEqual([]);
  });

  it('does not repeat the alarms of unchanged states', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    await server.simulator.setControllerOnline('c5', false);
    server.simulator.setPartitionState('p1', 'alarm');

    await server.restart();
    await server.restart();

    expect(await client.listEvents()).toHaveLength(2);
  });

  it('raises the alarm of a partition that changed while the server was stopped', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);

    await server.restart(() =>
      server.simulator.setPartitionState('p1', 'alarm'),
    );

    await expect
      .poll(() => client.listEvents())
      .toMatchObject([{type: 'IntrusionAlarm', sourceId: 'p1'}]);
  });

  it('raises no trouble alarm while the panel connects', async () => {
    const intrusion = createConnectingAdapter();
    const server = await startTestServer({adapters: {intrusion}});
    const client = await connectConsole(server);

    await server.restart();

    expect(await client.getPartition('p1')).toMatchObject({state: 'trouble'});
    expect(await client.listEvents()).toEqual([]);
  });

  it('raises a trouble alarm when the panel stays unreachable', async () => {
    const intrusion = createConnectingAdapter();
    const server = await startTestServer({adapters: {intrusion}});
    const client = await connectConsole(server);

    advanceClockByMinutes(1);

    await expect
      .poll(() => client.listItems('/events?sourceId=p1'))
      .toMatchObject([{type: 'PartitionTrouble'}]);
  });
});
