import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import {setClock} from '../support/clock.js';
import {
  connectConsole,
  getRelayMode,
  runModeCheck,
  writeCredentialForAllHours,
} from '../support/equipment.js';
import {startTestServer} from '../support/testServer.js';

/** Sends an unlock to door d12 that the equipment receives and does not answer. */
async function startWithheldUnlock() {
  const server = await startTestServer();
  const client = await connectConsole(server);
  server.simulator.setConfirmationEnabled(false);
  onTestFinished(() => server.simulator.setConfirmationEnabled(true));
  const commandId = await client.sendCommand({
    action: 'unlock',
    targetIds: ['d12'],
  });
  await expect.poll(server.simulator.countPendingRequests).toBe(1);
  return {server, client, commandId};
}

describe('command confirmation', () => {
  it("is not given by someone's swipe", async () => {
    const {server, client, commandId} = await startWithheldUnlock();
    await writeCredentialForAllHours(server, 'd12', '1001');

    await server.simulator.swipeCard('d12', '1001');

    await expect
      .poll(() => client.messages)
      .toContainEqual(expect.objectContaining({id: 'd12', state: 'unlocked'}));
    expect(client.listResults(commandId)).toEqual([]);
  });

  it('is published when the equipment answers before the deadline', async () => {
    const {server, client, commandId} = await startWithheldUnlock();

    server.simulator.setConfirmationEnabled(true);

    expect(await client.waitForResults(commandId)).toMatchObject([
      {state: 'unlocked'},
    ]);
  });

  it('rejects a command whose deadline passes before its transmission', async () => {
    const {server, client} = await startWithheldUnlock();
    const commandId = await client.sendCommand({
      action: 'unlockMomentary',
      targetIds: ['d12'],
    });
    setClock(Date.now() + 20_000);

    server.simulator.setConfirmationEnabled(true);

    expect(await client.waitForResults(commandId)).toMatchObject([
      {kind: 'commandRejection', reason: 'deadlineExceeded'},
    ]);
  });

  it('never repeats an unconfirmed unlock', async () => {
    const {server} = await startWithheldUnlock();

    server.simulator.dropPendingRequests();
    server.simulator.setConfirmationEnabled(true);
    await runModeCheck(server);

    expect(getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('secures a door that an unconfirmed unlock did open', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    const {accessControl} = server.context.adapters;
    const {setMode} = accessControl;
    vi.spyOn(accessControl, 'setMode').mockImplementationOnce(
      async (...parameters) => {
        await setMode(...parameters);
        throw new EquipmentError('unconfirmed', 'The reply was lost');
      },
    );

    await client.sendCommand({action: 'unlock', targetIds: ['d12']});

    await expect
      .poll(() =>
        client.messages.filter(
          message => message.kind === 'door' && message.id === 'd12',
        ),
      )
      .toMatchObject([{state: 'unlocked'}, {state: 'locked'}]);
  });

  it('never applies an unlock that was sent while the controller was offline', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    await server.simulator.setControllerOnline('c3', false);
    await client.executeCommand({action: 'unlock', targetIds: ['d12']});

    await server.simulator.setControllerOnline('c3', true);
    await runModeCheck(server);

    expect(getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('is not delayed by a pending request to another controller', async () => {
    const server = await startTestServer();
    const client = await connectConsole(server);
    const {accessControl} = server.context.adapters;
    vi.spyOn(accessControl, 'pulseRelay').mockReturnValueOnce(
      new Promise(() => {}),
    );
    await client.sendCommand({action: 'unlockMomentary', targetIds: ['d17']});

    const results = await client.executeCommand({
      action: 'unlock',
      targetIds: ['d12'],
    });

    expect(results).toMatchObject([{state: 'unlocked'}]);
  });

  it('is published for each of 1,000 doors', async () => {
    const doors = Array.from({length: 1000}, (_, index) => ({
      id: `door-${index}`,
      name: `Door ${index}`,
      siteId: 'office',
      controllerId: `c${(index % 7) + 1}`,
    }));
    const server = await startTestServer({
      installation: {...demoInstallation, doors},
    });
    const client = await connectConsole(server);

    const results = await client.executeCommand({
      action: 'unlock',
      targetIds: doors.map(({id}) => id),
    });

    expect(results).toMatchObject(doors.map(({id}) => ({id, kind: 'door'})));
  });
});
