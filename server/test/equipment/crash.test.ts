import {describe, expect, it} from 'vitest';
import {advanceClockByMinutes} from '../support/clock.js';
import {crashServer} from '../support/crashServer.js';
import {connectConsole, getRelayMode} from '../support/equipment.js';
import {startTestServer} from '../support/testServer.js';

/** Kills the server during a five-minute unlock of door d12, and starts it `downtimeMinutes` later. */
async function crashDuringTimedUnlock(downtimeMinutes: number) {
  const server = await startTestServer();
  const client = await connectConsole(server);
  await crashServer(server, {
    async reachCrashPoint() {
      await client.sendCommand({
        action: 'unlockTimed',
        durationMinutes: 5,
        targetIds: ['d12'],
      });
      await expect
        .poll(() => client.getDoor('d12'))
        .toMatchObject({state: 'unlockedTimed'});
    },
    async afterCrash() {
      // The killed process had its own simulator. A real controller would still be open.
      await server.simulator.adapters.accessControl.setMode('d12', 'open');
      advanceClockByMinutes(downtimeMinutes);
    },
  });
  return {server, client};
}

describe('timed unlock after SIGKILL', {timeout: 90_000}, () => {
  it('continues until its end and then locks', async () => {
    const {server, client} = await crashDuringTimedUnlock(0);
    const doorAfterStart = await client.getDoor('d12');

    advanceClockByMinutes(5);

    expect(doorAfterStart).toMatchObject({state: 'unlockedTimed'});
    await expect.poll(() => getRelayMode(server, 'd12')).toBe('controlled');
  });

  it('locks at start-up when it ended meanwhile', async () => {
    const {server} = await crashDuringTimedUnlock(6);

    await expect.poll(() => getRelayMode(server, 'd12')).toBe('controlled');
  });
});
