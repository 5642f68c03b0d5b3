import {describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {insertCalendarEntry} from '../../src/calendar/repository.js';
import {createDoorEntry, createSyncedCard} from '../cards/fixtures.js';
import {advanceClockByMinutes, setClock} from '../support/clock.js';
import {
  connectConsole,
  getRelayMode,
  runModeCheck,
} from '../support/equipment.js';
import {startTestServer} from '../support/testServer.js';
import {
  buildClosedEntry,
  buildTimedEntry,
  createEntry,
  getInstant,
} from './fixtures.js';

const STAFF_ENTRANCE_UNLOCK = buildTimedEntry('unlocked', ['09:00', '09:10'], {
  accessPointIds: ['d2'],
});

async function startInstallation(installation = demoInstallation) {
  setClock(getInstant('09:00'));
  const server = await startTestServer({installation});
  const client = await connectConsole(server);
  await runModeCheck(server);
  async function checkMode(doorId: string) {
    await runModeCheck(server);
    return getRelayMode(server, doorId);
  }
  return {server, client, api: client.api, checkMode};
}

describe('a closed entry', () => {
  it('locks a scheduled door at once, and tells the next unlock', async () => {
    const {api, client, checkMode} = await startInstallation();

    await createEntry(api, buildClosedEntry());

    expect(await checkMode('d1')).toBe('controlled');
    expect((await client.getDoor('d1'))?.plan).toMatchObject({
      cause: {kind: 'closed', name: 'Snow day'},
      nextChange: {time: getInstant('08:00', '2027-01-12')},
    });
  });
});

describe('an unlocked entry', () => {
  it('yields to a lockdown, and outlasts it and a restart', async () => {
    const {server, api, checkMode} = await startInstallation();
    await createEntry(api, STAFF_ENTRANCE_UNLOCK);
    const modes = [await checkMode('d2')];

    const {body: lockdown} = await api
      .post('/lockdowns')
      .send({siteId: 'office'});
    modes.push(await checkMode('d2'));
    await api.delete(`/lockdowns/${lockdown.id}`).expect(204);
    await server.restart();
    modes.push(await checkMode('d2'));

    expect(modes).toEqual(['open', 'controlled', 'open']);
  });

  it("ends by the controller's relock without the server", async () => {
    const {server, api, checkMode} = await startInstallation();
    await createEntry(api, STAFF_ENTRANCE_UNLOCK);
    const modeBefore = await checkMode('d2');
    await server.simulator.setControllerOnline('c1', false);

    advanceClockByMinutes(12);

    expect([modeBefore, getRelayMode(server, 'd2')]).toEqual([
      'open',
      'controlled',
    ]);
  });

  it('loses a door that has left the site file', async () => {
    const {server} = await startInstallation();
    await server.context.calendar.runTransaction(async transaction => {
      await transaction.query(
        `INSERT INTO access_points (id, type, name, site_id, controller_id)
         VALUES ('old-door', 'door', 'Old door', 'office', 'c1')`,
      );
      await insertCalendarEntry(transaction, {
        ...STAFF_ENTRANCE_UNLOCK,
        accessPointIds: ['old-door', 'd2'],
      });
    });

    await server.restart();

    expect(server.context.calendar.listEntries()).toMatchObject([
      {accessPointIds: ['d2']},
    ]);
  });
});

describe('a cards-only entry', () => {
  it("moves the controller's relock to its start", async () => {
    const {server, api, checkMode} = await startInstallation();
    await createEntry(api, buildTimedEntry('cardsOnly', ['09:10', '10:00']));
    const modeBefore = await checkMode('d1');
    await server.simulator.setControllerOnline('c1', false);

    advanceClockByMinutes(12);

    expect([modeBefore, getRelayMode(server, 'd1')]).toEqual([
      'open',
      'controlled',
    ]);
  });
});

describe('a first-person-in door', () => {
  it('unlocks with a granted card only, and stays unlocked after a restart', async () => {
    const {server, api, checkMode} = await startInstallation({
      ...demoInstallation,
      doors: demoInstallation.doors.map(door => ({
        ...door,
        isFirstPersonInRequired: door.id === 'd1',
      })),
    });
    const {card} = await createSyncedCard(api, {}, [createDoorEntry('d1')]);

    await server.simulator.swipeCard('d1', '999');
    const modes = [await checkMode('d1')];
    await server.simulator.swipeCard('d1', card.number);
    modes.push(await checkMode('d1'));
    await server.restart();
    modes.push(await checkMode('d1'));

    expect(modes).toEqual(['controlled', 'open', 'open']);
  });
});
