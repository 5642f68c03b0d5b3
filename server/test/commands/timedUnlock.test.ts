import {describe, expect, it, vi} from 'vitest';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import {advanceClockByMinutes, setClock} from '../support/clock.js';
import {
  BEFORE_OFFICE_HOURS,
  connectConsole,
  DURING_OFFICE_HOURS,
  getRelayMode,
  runModeCheck,
  type TestConsole,
} from '../support/equipment.js';
import {startTestServer} from '../support/testServer.js';

function unlockForMinutes(
  client: TestConsole,
  doorId: string,
  durationMinutes: number,
) {
  return client.executeCommand({
    action: 'unlockTimed',
    durationMinutes,
    targetIds: [doorId],
  });
}

/** Unlocks door d12 for two minutes. */
async function startTimedUnlock() {
  setClock(BEFORE_OFFICE_HOURS);
  const server = await startTestServer();
  const client = await connectConsole(server);
  const results = await unlockForMinutes(client, 'd12', 2);
  return {server, client, results};
}

describe('timed unlock', () => {
  it('reports its end time', async () => {
    const {results} = await startTimedUnlock();

    expect(results).toMatchObject([
      {
        state: 'unlockedTimed',
        unlockUntil: expect.stringContaining('2027-01-11T07:57'),
      },
    ]);
  });

  it('locks the door at its end', async () => {
    const {client} = await startTimedUnlock();

    advanceClockByMinutes(2);

    await expect
      .poll(() => client.getDoor('d12'))
      .toMatchObject({state: 'locked', unlockUntil: null, isOverridden: false});
  });

  it('records the relock as an event without an operator', async () => {
    const {client} = await startTimedUnlock();

    advanceClockByMinutes(2);

    await expect
      .poll(() => client.listEvents('DoorLocked'))
      .toMatchObject([{sourceId: 'd12', operatorName: null}]);
  });

  it('restores a lock that overrides the unlock schedule', async () => {
    setClock(DURING_OFFICE_HOURS);
    const client = await connectConsole(await startTestServer());
    await client.executeCommand({action: 'lock', targetIds: ['d1']});
    await unlockForMinutes(client, 'd1', 1);

    advanceClockByMinutes(1);

    await expect
      .poll(() => client.getDoor('d1'))
      .toMatchObject({state: 'locked', isOverridden: true});
  });

  it('replaces an Unlock, and then returns to the schedule', async () => {
    const {server, client} = await startTimedUnlock();
    await client.executeCommand({action: 'unlock', targetIds: ['d12']});
    await unlockForMinutes(client, 'd12', 1);

    advanceClockByMinutes(1);
    await runModeCheck(server);

    expect(await client.getDoor('d12')).toMatchObject({
      state: 'locked',
      isOverridden: false,
    });
  });

  it('is canceled by a later command', async () => {
    const {server, client} = await startTimedUnlock();
    await client.executeCommand({action: 'unlock', targetIds: ['d12']});

    advanceClockByMinutes(3);
    await runModeCheck(server);

    expect(getRelayMode(server, 'd12')).toBe('open');
  });

  it('resumes after a restart before its end', async () => {
    const {server, client} = await startTimedUnlock();

    await server.restart();

    await expect
      .poll(() => client.getDoor('d12'))
      .toMatchObject({state: 'unlockedTimed'});
  });

  it('repeats the relock until the equipment confirms it', async () => {
    const {server} = await startTimedUnlock();
    const error = new EquipmentError('unconfirmed', 'The reply was lost');
    vi.spyOn(server.context.adapters.accessControl, 'setMode')
      .mockRejectedValueOnce(error)
      .mockRejectedValueOnce(error);

    advanceClockByMinutes(2);

    await expect.poll(() => getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('relocks when an offline controller returns', async () => {
    const {server} = await startTimedUnlock();
    await server.simulator.setControllerOnline('c3', false);
    advanceClockByMinutes(2);
    await runModeCheck(server);

    await server.simulator.setControllerOnline('c3', true);

    await expect.poll(() => getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('raises one critical alarm when the relock is overdue', async () => {
    const {server, client} = await startTimedUnlock();
    await server.simulator.setControllerOnline('c3', false);

    for (const minuteCount of [2, 1, 1]) {
      advanceClockByMinutes(minuteCount);
      await runModeCheck(server);
    }
    await server.restart();

    expect(await client.listEvents('RelockOverdue')).toMatchObject([
      {sourceId: 'd12', priority: 3},
    ]);
  });
});
