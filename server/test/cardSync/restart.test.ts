import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import type {Installation} from '../../src/installation/definition.js';
import {
  createDoorEntry,
  createSyncedCard,
  getCard,
  putCard,
  waitForSyncStatus,
} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

// Each start reads `site` and `environment` again, so a test edits them while the server is stopped.
let installation: Installation;
let environment: NodeJS.ProcessEnv;
let server: TestServer;
let api: supertest.Agent;

beforeEach(async () => {
  installation = structuredClone(demoInstallation);
  environment = {};
  server = await startTestServer({installation, environment});
  ({api} = await signInOperator(server));
  suppressStatusReports();
});

/** The simulator keeps the original doors, and would report the ones that a test removes. */
function suppressStatusReports() {
  const {accessControl} = server.context.adapters;
  const {start} = accessControl;
  accessControl.start = listener => start({...listener, onStatus: () => {}});
}

function listGrants(controllerId: string) {
  return server.simulator
    .listCredentials(controllerId)
    .flatMap(credential => credential.grants);
}

describe('a start with a changed site definition', () => {
  it("sends a schedule's new hours", async () => {
    const {card} = await createSyncedCard(api, {}, [
      createDoorEntry('d12', 'cleaning'),
    ]);
    const intervals = [{days: ['sun' as const], start: '09:00', end: '10:00'}];

    await server.restart(() => {
      installation.schedules = installation.schedules.map(schedule =>
        schedule.id === 'cleaning' ? {...schedule, intervals} : schedule,
      );
    });
    await waitForSyncStatus(api, card);

    expect(listGrants('c3')).toMatchObject([{schedule: {intervals}}]);
  });

  it('revokes what a removed schedule granted', async () => {
    const {card} = await createSyncedCard(api, {}, [
      createDoorEntry('d12', 'cleaning'),
    ]);

    await server.restart(() => {
      installation.schedules = installation.schedules.filter(
        ({id}) => id !== 'cleaning',
      );
    });
    await waitForSyncStatus(api, card);

    expect(listGrants('c3')).toEqual([]);
  });

  it('moves cards along with a door that changed controller', async () => {
    const {card} = await createSyncedCard(api);

    await server.restart(() => {
      installation.doors = installation.doors.map(door =>
        door.id === 'd12' ? {...door, controllerId: 'c5'} : door,
      );
    });
    await waitForSyncStatus(api, card);

    expect(listGrants('c3')).toEqual([]);
    expect(listGrants('c5')).toMatchObject([{accessPointId: 'd12'}]);
  });

  it('leaves a removed door out of its level', async () => {
    const entries = [createDoorEntry('d11'), createDoorEntry('d12')];
    const {level} = await createSyncedCard(api, {}, entries);

    await server.restart(() => {
      installation.doors = installation.doors.filter(({id}) => id !== 'd12');
    });

    const response = await api.get(`/access-levels/${level.id}`);
    expect(response.body).toMatchObject({doorCount: 1, entries: [entries[0]]});
  });

  it('queues nothing when the definition is the same', async () => {
    const {card} = await createSyncedCard(api);
    await server.simulator.setControllerOnline('c3', false);

    await server.restart();

    expect((await getCard(api, card.id)).syncStatus).toBe('synced');
  });
});

describe('a controller removed from the site definition', () => {
  function removeRoofController() {
    installation.controllers = installation.controllers.filter(
      ({id}) => id !== 'c5',
    );
    installation.doors = installation.doors.filter(
      door => door.controllerId !== 'c5',
    );
  }

  it('leaves no card pending', async () => {
    const {card} = await createSyncedCard(api, {}, [createDoorEntry('d17')]);

    await server.restart(removeRoofController);

    expect((await getCard(api, card.id)).syncStatus).toBe('synced');
  });

  it('loses the cards deleted meanwhile when it is added again', async () => {
    const {card} = await createSyncedCard(api, {}, [createDoorEntry('d17')]);
    await server.restart(removeRoofController);
    await api.delete(`/cards/${card.id}`);

    await server.restart(() => Object.assign(installation, demoInstallation));

    await expect.poll(() => listGrants('c5')).toEqual([]);
  });
});

describe('a start with the wrong PIN_ENCRYPTION_KEY', () => {
  it('leaves an unedited card on its controller', async () => {
    const {card} = await createSyncedCard(api, {pin: '0123'});

    await server.restart(() => {
      environment.PIN_ENCRYPTION_KEY = 'f'.repeat(64);
    });
    await waitForSyncStatus(api, card, 'failed');

    expect(listGrants('c3')).toHaveLength(1);
  });

  it('fails an edited card rather than write it without its PIN', async () => {
    const {card} = await createSyncedCard(api, {pin: '0123'});
    await server.restart(() => {
      environment.PIN_ENCRYPTION_KEY = 'f'.repeat(64);
    });

    await putCard(api, card, {expiresOn: '2099-01-01'});
    await waitForSyncStatus(api, card, 'failed');

    expect((await getCard(api, card.id)).syncFailure?.reason).toBe(
      'pinUnreadable',
    );
    expect(listGrants('c3')).toEqual([]);
  });
});
