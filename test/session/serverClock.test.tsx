import {buildSession} from '../support/builders';
import {openDoor} from '../support/doorFixtures';
import {listCommands} from '../support/equipmentFixtures';
import type {FakeServer} from '../support/fakeServer';
import {advanceTime, confirmAction, deliverMessages} from '../support/steps';

const HOUR_MS = 60 * 60_000;

function setServerClockOffset(server: FakeServer, offsetMs: number) {
  server.respond('GET /session', () =>
    buildSession({serverTime: new Date(Date.now() + offsetMs).toISOString()}),
  );
}

/** Returns by how many whole seconds the command's `sentAt` is ahead of the device's clock. */
async function sendCommand(server: FakeServer): Promise<number> {
  await confirmAction('Unlock');
  const sentTime = Date.parse(listCommands(server)[0]?.sentAt ?? '');
  return Math.round((sentTime - Date.now()) / 1000);
}

describe("a command's sentAt", () => {
  it("follows a step of the server's clock", async () => {
    const server = await openDoor();
    setServerClockOffset(server, -HOUR_MS);

    await deliverMessages(server, {kind: 'session'});

    expect(await sendCommand(server)).toBe(-3600);
  });

  it("ignores a step of the device's clock", async () => {
    const server = await openDoor();
    jest.setSystemTime(Date.now() + 30_000);
    setServerClockOffset(server, -30_000);

    await deliverMessages(server);

    expect(await sendCommand(server)).toBe(-30);
  });

  it('follows a step although the first request for the session failed', async () => {
    const server = await openDoor();
    server.refuse('GET /session', 'DATABASE_UNAVAILABLE');
    await deliverMessages(server, {kind: 'session'});
    setServerClockOffset(server, -HOUR_MS);

    await advanceTime(5000);
    await deliverMessages(server);

    expect(await sendCommand(server)).toBe(-3600);
  });
});
