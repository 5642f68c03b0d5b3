import {describe, expect, it} from 'vitest';
import {advanceClockByMinutes, stepClockByMinutes} from '../support/clock.js';
import {connectConsole, getRelayMode} from '../support/equipment.js';
import {startTestServer} from '../support/testServer.js';

async function stepClockDuringTimedUnlock(minuteCount: number) {
  const server = await startTestServer();
  const operator = await connectConsole(server);
  await operator.executeCommand({
    action: 'unlockTimed',
    targetIds: ['d12'],
    durationMinutes: 1,
  });
  stepClockByMinutes(minuteCount);
  await expect.poll(() => operator.messages).toContainEqual({kind: 'session'});
  return {server, ...operator};
}

describe.each([-60, 20])('a clock step of %i minutes', minuteCount => {
  it('does not extend a timed unlock', async () => {
    const {server} = await stepClockDuringTimedUnlock(minuteCount);

    advanceClockByMinutes(1);

    await expect.poll(() => getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('leaves the console connected and able to send commands', async () => {
    const {api, executeCommand} = await stepClockDuringTimedUnlock(minuteCount);
    const {body: session} = await api.get('/session').expect(200);

    const results = await executeCommand({
      action: 'lock',
      targetIds: ['d12'],
      sentAt: session.serverTime,
    });

    expect(results).toMatchObject([{kind: 'door', state: 'locked'}]);
  });
});
