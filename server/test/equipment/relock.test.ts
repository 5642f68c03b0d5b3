import {describe, expect, it} from 'vitest';
import {
  advanceClock,
  advanceClockByMinutes,
  setClock,
} from '../support/clock.js';
import {
  BEFORE_OFFICE_HOURS,
  connectConsole,
  DURING_OFFICE_HOURS,
  getRelayMode,
  runModeCheck,
  writeCredentialForAllHours,
} from '../support/equipment.js';
import {startTestServer} from '../support/testServer.js';

const ONE_MINUTE_UNLOCK = {
  action: 'unlockTimed' as const,
  durationMinutes: 1,
  targetIds: ['d12'],
};

async function startInstallation(time = BEFORE_OFFICE_HOURS) {
  setClock(time);
  const server = await startTestServer();
  const client = await connectConsole(server);
  await runModeCheck(server);
  return {server, client, simulator: server.simulator};
}

describe('a controller without the server', () => {
  it('ends a scheduled unlock', async () => {
    const {server, simulator} = await startInstallation(DURING_OFFICE_HOURS);
    await simulator.setControllerOnline('c1', false);
    const modeBefore = getRelayMode(server, 'd1');

    advanceClockByMinutes(7);

    expect([modeBefore, getRelayMode(server, 'd1')]).toEqual([
      'open',
      'controlled',
    ]);
  });

  it('keeps an Unlock that replaced a timed unlock', async () => {
    const {server, client, simulator} = await startInstallation();
    await client.executeCommand(ONE_MINUTE_UNLOCK);
    await client.executeCommand({action: 'unlock', targetIds: ['d12']});
    await simulator.setControllerOnline('c3', false);

    advanceClockByMinutes(5);

    expect(getRelayMode(server, 'd12')).toBe('open');
  });

  it('ends a timed unlock although a late Unlock withdrew its relock', async () => {
    const {server, client, simulator} = await startInstallation();
    await client.executeCommand(ONE_MINUTE_UNLOCK);
    simulator.setConfirmationEnabled(false);
    await client.sendCommand({action: 'unlock', targetIds: ['d12']});
    await expect.poll(simulator.countPendingRequests).toBe(1);
    advanceClock(15_000);
    simulator.setConfirmationEnabled(true);
    await runModeCheck(server);
    await simulator.setControllerOnline('c3', false);

    advanceClockByMinutes(3);

    expect(getRelayMode(server, 'd12')).toBe('controlled');
  });
});

describe('a controller that refuses its relock', () => {
  it('rejects a timed unlock, and the door shows why', async () => {
    const {client, simulator} = await startInstallation();
    simulator.setRelockAvailable(false);

    const results = await client.executeCommand(ONE_MINUTE_UNLOCK);

    expect(results).toMatchObject([{reason: 'relockUnavailable'}]);
    expect(await client.getDoor('d12')).toMatchObject({
      state: 'locked',
      fault: 'relockUnavailable',
    });
  });

  it('keeps a scheduled door secured until it accepts one', async () => {
    const {server, client, simulator} = await startInstallation();
    simulator.setRelockAvailable(false);
    advanceClockByMinutes(5);
    await runModeCheck(server);
    const doorDuringFault = await client.getDoor('d1');

    simulator.setRelockAvailable(true);
    advanceClockByMinutes(1);
    await runModeCheck(server);

    expect([doorDuringFault, await client.getDoor('d1')]).toMatchObject([
      {state: 'locked', fault: 'relockUnavailable'},
      {state: 'unlocked', fault: null},
    ]);
  });

  it('has a door secured that it reports open on connecting', async () => {
    const {server, simulator} = await startInstallation(DURING_OFFICE_HOURS);
    await simulator.setControllerOnline('c1', false);
    simulator.setRelockAvailable(false);

    await simulator.setControllerOnline('c1', true);
    await runModeCheck(server);

    expect(getRelayMode(server, 'd1')).toBe('controlled');
  });
});

describe('a wall clock that steps back one hour', () => {
  async function stepClockDuringUnlock() {
    const installation = await startInstallation();
    await installation.client.executeCommand(ONE_MINUTE_UNLOCK);
    setClock(Date.now() - 3_600_000);
    await runModeCheck(installation.server);
    return installation;
  }

  it('does not extend a timed unlock', async () => {
    const {server} = await stepClockDuringUnlock();

    advanceClockByMinutes(1);
    await runModeCheck(server);

    expect(getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('moves the stored end with it', async () => {
    const {server, client} = await stepClockDuringUnlock();

    await server.restart();

    expect(await client.getDoor('d12')).toMatchObject({
      unlockUntil: expect.stringContaining('T06:56'),
    });
  });

  it('does not delay the alarm of an overdue relock', async () => {
    const {server, client, simulator} = await startInstallation();
    simulator.setRelayStuck('d12', true);
    setClock(Date.now() - 3_600_000);

    advanceClock(30_000);
    await runModeCheck(server);

    expect(await client.listEvents('RelockOverdue')).toMatchObject([
      {sourceId: 'd12'},
    ]);
  });
});

describe('a relay that stays active in controlled mode', () => {
  it('raises no alarm while valid cards keep it active', async () => {
    const {server, client, simulator} = await startInstallation();
    await writeCredentialForAllHours(server, 'd12', '1001');

    for (let swipeCount = 0; swipeCount < 10; swipeCount++) {
      await simulator.swipeCard('d12', '1001');
      advanceClock(4000);
      await runModeCheck(server);
    }

    expect(await client.listEvents('RelockOverdue')).toEqual([]);
  });

  it('keeps a floor from counting as secured', async () => {
    const {client, simulator} = await startInstallation();

    simulator.setRelayStuck('north-5', true);

    expect(await client.getFloor('north-5')).toMatchObject({
      isSecured: false,
      isFree: true,
    });
  });
});
