import {describe, expect, it, onTestFinished, vi} from 'vitest';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import {advanceClock, setClock} from '../support/clock.js';
import {
  connectConsole,
  createCommand,
  DURING_OFFICE_HOURS,
  getRelayMode,
  runModeCheck,
} from '../support/equipment.js';
import {startTestServer} from '../support/testServer.js';

type OpeningAction = 'unlock' | 'unlockTimed' | 'unlockMomentary';

const LOCK = {action: 'lock' as const, targetIds: ['d12']};

/** Sends a command to door d12 that the equipment receives, and answers on `confirmRequests`. */
async function startWithheldCommand(action: OpeningAction = 'unlock') {
  const server = await startTestServer();
  const client = await connectConsole(server);
  const confirmRequests = () => server.simulator.setConfirmationEnabled(true);
  server.simulator.setConfirmationEnabled(false);
  onTestFinished(confirmRequests);
  const commandId = await client.sendCommand({
    action,
    targetIds: ['d12'],
    durationMinutes: action === 'unlockTimed' ? 5 : undefined,
  });
  await expect.poll(server.simulator.countPendingRequests).toBe(1);
  return {server, client, commandId, confirmRequests};
}

describe('an opening that is confirmed after its deadline', () => {
  it.each(['unlock', 'unlockTimed', 'unlockMomentary'] as const)(
    'is undone and stores nothing: %s',
    async action => {
      const {server, client, commandId, confirmRequests} =
        await startWithheldCommand(action);
      advanceClock(35_000);

      confirmRequests();

      expect(await client.waitForResults(commandId)).toMatchObject([
        {kind: 'commandReversal', reason: 'deadlineExceeded'},
      ]);
      await runModeCheck(server);
      expect(await client.getDoor('d12')).toMatchObject({
        isSecured: true,
        isOverridden: false,
      });
    },
  );

  it('is logged with its operator', async () => {
    const {client, confirmRequests} = await startWithheldCommand();
    advanceClock(35_000);

    confirmRequests();

    await expect
      .poll(() => client.listItems('/events?sourceId=d12'))
      .toMatchObject([
        {type: 'UnlockReverted'},
        {type: 'DoorUnlocked', operatorName: 'Night desk'},
      ]);
  });

  it('is undone although the wall clock stepped back meanwhile', async () => {
    const {client, commandId, confirmRequests} = await startWithheldCommand();
    advanceClock(35_000);
    setClock(Date.now() - 3_600_000);

    confirmRequests();

    expect(await client.waitForResults(commandId)).toMatchObject([
      {kind: 'commandReversal'},
    ]);
  });
});

describe('a Lock', () => {
  it('is carried out behind a pending unlock, also after its own deadline', async () => {
    const {client, confirmRequests} = await startWithheldCommand();
    const lockId = await client.sendCommand(LOCK);
    advanceClock(35_000);

    confirmRequests();

    expect(await client.waitForResults(lockId)).toMatchObject([
      {state: 'locked', overrideMode: 'controlled'},
    ]);
  });

  it("cancels another operator's unlocks, in transit or waiting", async () => {
    const {server, client, commandId, confirmRequests} =
      await startWithheldCommand();
    const waitingId = await client.sendCommand({...LOCK, action: 'unlock'});
    await (await connectConsole(server)).sendCommand(LOCK);

    confirmRequests();

    expect([
      ...(await client.waitForResults(commandId)),
      ...(await client.waitForResults(waitingId)),
    ]).toMatchObject([
      {kind: 'commandReversal', reason: 'superseded'},
      {kind: 'commandRejection', reason: 'superseded'},
    ]);
  });

  it('cancels an unlock that it overtook on the network', async () => {
    const client = await connectConsole(await startTestServer());
    const sentAt = new Date(Date.now() - 1000).toISOString();
    const unlock = createCommand({...LOCK, action: 'unlock', sentAt});
    await client.executeCommand(LOCK);

    const results = await client.executeCommand(unlock);

    expect(results).toMatchObject([{reason: 'superseded'}]);
  });

  it('is repeated when it is unconfirmed', async () => {
    setClock(DURING_OFFICE_HOURS);
    const server = await startTestServer();
    const client = await connectConsole(server);
    await runModeCheck(server);
    vi.spyOn(
      server.context.adapters.accessControl,
      'setMode',
    ).mockRejectedValueOnce(new EquipmentError('unconfirmed', 'No reply'));

    await client.sendCommand({action: 'lock', targetIds: ['d1']});

    await expect.poll(() => getRelayMode(server, 'd1')).toBe('controlled');
  });
});

describe('a momentary unlock in transit when a lockdown starts', () => {
  it('is confirmed, logged and ended', async () => {
    const {server, client, commandId, confirmRequests} =
      await startWithheldCommand('unlockMomentary');
    await client.api.post('/lockdowns').send({siteId: 'office'}).expect(201);

    confirmRequests();

    expect(await client.waitForResults(commandId)).toMatchObject([
      {kind: 'door', state: 'unlocked'},
    ]);
    expect(await client.listEvents('DoorUnlockedMomentary')).toHaveLength(1);
    await runModeCheck(server);
    expect(await client.getDoor('d12')).toMatchObject({isSecured: true});
  });
});

describe('an unconfirmed unlock', () => {
  it('is logged once the door turns out to be open', async () => {
    const {server, client, confirmRequests} = await startWithheldCommand();
    server.simulator.dropPendingRequests();
    confirmRequests();
    await runModeCheck(server);

    await server.simulator.adapters.accessControl.setMode('d12', 'open');

    await expect
      .poll(() => client.listEvents('DoorUnlocked'))
      .toMatchObject([{operatorName: 'Night desk'}]);
  });
});
