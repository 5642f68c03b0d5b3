import {describe, expect, it, vi} from 'vitest';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import {advanceClockByMinutes, setClock} from '../support/clock.js';
import {
  BEFORE_OFFICE_HOURS,
  connectConsole,
  DURING_OFFICE_HOURS,
  getRelayMode,
  runModeCheck,
} from '../support/equipment.js';
import {startTestServer} from '../support/testServer.js';

describe.each([
  {type: 'door', id: 'd1'},
  {type: 'floor', id: 'north-1'},
])('unlock schedule of a $type', ({id}) => {
  it('opens at its start', async () => {
    setClock(BEFORE_OFFICE_HOURS);
    const server = await startTestServer();
    const modeBefore = getRelayMode(server, id);

    advanceClockByMinutes(5);

    expect(modeBefore).toBe('controlled');
    await expect.poll(() => getRelayMode(server, id)).toBe('open');
  });

  it('secures at its end what it opened at start-up', async () => {
    setClock(DURING_OFFICE_HOURS);
    const server = await startTestServer();
    await expect.poll(() => getRelayMode(server, id)).toBe('open');

    advanceClockByMinutes(5);

    await expect.poll(() => getRelayMode(server, id)).toBe('controlled');
  });
});

describe('unlock schedule', () => {
  it.each([
    {action: 'lock', time: BEFORE_OFFICE_HOURS, mode: 'controlled'},
    {action: 'unlock', time: DURING_OFFICE_HOURS, mode: 'open'},
  ] as const)(
    'does not end an override by $action at a boundary',
    async ({action, time, mode}) => {
      setClock(time);
      const server = await startTestServer();
      const client = await connectConsole(server);
      await client.executeCommand({action, targetIds: ['d1']});

      advanceClockByMinutes(10);
      await runModeCheck(server);

      expect(getRelayMode(server, 'd1')).toBe(mode);
    },
  );

  it('reaches a controller that was offline at the boundary', async () => {
    setClock(BEFORE_OFFICE_HOURS);
    const server = await startTestServer();
    await server.simulator.setControllerOnline('c1', false);
    advanceClockByMinutes(10);
    await runModeCheck(server);

    await server.simulator.setControllerOnline('c1', true);

    await expect.poll(() => getRelayMode(server, 'd1')).toBe('open');
  });

  it('does not repeat a failed opening', async () => {
    setClock(BEFORE_OFFICE_HOURS);
    const server = await startTestServer();
    const setMode = vi
      .spyOn(server.context.adapters.accessControl, 'setMode')
      .mockRejectedValue(new EquipmentError('unconfirmed', 'No reply'));

    advanceClockByMinutes(10);
    await runModeCheck(server);
    await runModeCheck(server);

    expect(setMode.mock.calls.filter(([id]) => id === 'd1')).toHaveLength(1);
  });
});
