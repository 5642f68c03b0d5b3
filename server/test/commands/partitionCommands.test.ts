import {describe, expect, it, vi} from 'vitest';
import {connectConsole} from '../support/equipment.js';
import {shareTestServer, startTestServer} from '../support/testServer.js';

const server = shareTestServer();

describe('partition commands', () => {
  it('confirms arming', async () => {
    const client = await connectConsole(server);

    const results = await client.executeCommand({
      targetType: 'partition',
      action: 'arm',
      targetIds: ['p1'],
    });

    expect(results).toMatchObject([{kind: 'partition', state: 'armed'}]);
  });

  it('records arming as one event that names the operator', async () => {
    const client = await connectConsole(await startTestServer());

    await client.executeCommand({
      targetType: 'partition',
      action: 'arm',
      targetIds: ['p1'],
    });

    await expect
      .poll(() => client.listItems('/events?sourceId=p1'))
      .toMatchObject([{type: 'PartitionArmed', operatorName: 'Night desk'}]);
  });

  it('disarms a partition in alarm', async () => {
    const client = await connectConsole(server);
    server.simulator.setPartitionState('p2', 'alarm');

    const results = await client.executeCommand({
      targetType: 'partition',
      action: 'disarm',
      targetIds: ['p2'],
    });

    expect(results).toMatchObject([{state: 'disarmed'}]);
  });

  it('rejects a command to a partition in trouble', async () => {
    const client = await connectConsole(server);
    server.simulator.setPartitionState('p3', 'trouble');

    const results = await client.executeCommand({
      targetType: 'partition',
      action: 'disarm',
      targetIds: ['p3'],
    });

    expect(results).toMatchObject([{targetId: 'p3', reason: 'offline'}]);
  });

  it('disarms during the exit delay of an earlier command', async () => {
    const client = await connectConsole(server);
    const target = {targetType: 'partition' as const, targetIds: ['p4']};
    vi.spyOn(
      server.simulator.adapters.intrusion,
      'setPartitionState',
    ).mockReturnValueOnce(new Promise(() => {}));
    await client.sendCommand({...target, action: 'arm'});

    const results = await client.executeCommand({...target, action: 'disarm'});

    expect(results).toMatchObject([{state: 'disarmed'}]);
  });
});
