import type supertest from 'supertest';
import {describe, expect, it} from 'vitest';
import type {Lockdown} from '../../src/equipment/lockdownSchemas.js';
import {
  createCard,
  createDoorEntry,
  createSyncedCard,
  postLoan,
  waitForSyncStatus,
} from '../cards/fixtures.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {setDatabaseReadOnly} from '../support/readOnlyDatabase.js';
import {startTestServer, type TestServer} from '../support/testServer.js';
import {enrollCard} from '../support/uhppote/cardSetup.js';
import {startUhppoteServer} from '../support/uhppote/serverFixture.js';

const STAFF_NUMBER = '1001';
const RESPONDER_NUMBER = '1002';
const CONTROLLER_ID = 'c3';

async function startInstallation() {
  const server = await startTestServer();
  const {api} = await signInOperator(server);
  const entries = [createDoorEntry('d12'), createDoorEntry('d18')];
  const {card, level} = await createSyncedCard(
    api,
    {number: STAFF_NUMBER},
    entries,
  );
  const {body: responderLevel} = await api
    .post('/access-levels')
    .send({name: 'Responders', isResponder: true, entries: entries.slice(0, 1)})
    .expect(201);
  const responderCard = await createCard(api, {
    number: RESPONDER_NUMBER,
    accessLevelIds: [level.id, responderLevel.id],
  });
  await waitForSyncStatus(api, responderCard);
  return {server, api, card, responderCard, level, responderLevel};
}

async function postLockdown(
  api: supertest.Agent,
  cardPolicy?: string,
): Promise<Lockdown> {
  return (
    await api
      .post('/lockdowns')
      .send({siteId: 'office', cardPolicy})
      .expect(201)
  ).body;
}

function getDoor({context}: TestServer, doorId = 'd12') {
  return context.equipment.listDoors().find(({id}) => id === doorId);
}

function waitForState(
  server: TestServer,
  state: string | null,
  doorId?: string,
) {
  return expect
    .poll(() => getDoor(server, doorId)?.cardRestrictionState)
    .toBe(state);
}

async function isGranted(
  {simulator}: TestServer,
  cardNumber: string,
  doorId = 'd12',
) {
  return (
    (await simulator.swipeCard(doorId, cardNumber)).type === 'AccessGranted'
  );
}

describe('a responders-only lockdown', () => {
  it('admits only responders, at its site only, until it ends', async () => {
    const {server, api} = await startInstallation();

    const {id} = await postLockdown(api, 'respondersOnly');
    await waitForState(server, 'restricted');

    expect(getDoor(server)?.isSecured).toBe(true);
    expect(await isGranted(server, STAFF_NUMBER)).toBe(false);
    expect(await isGranted(server, RESPONDER_NUMBER)).toBe(true);
    expect(await isGranted(server, STAFF_NUMBER, 'd18')).toBe(true);

    await api.delete(`/lockdowns/${id}`).expect(204);
    await waitForState(server, null);

    expect(await isGranted(server, STAFF_NUMBER)).toBe(true);
  });

  it('is the reason of the denied event and of the access check', async () => {
    const {server, api, card} = await startInstallation();
    await postLockdown(api, 'respondersOnly');
    await waitForState(server, 'restricted');

    await server.simulator.swipeCard('d12', STAFF_NUMBER);

    const events = await api.get('/events').query({cardId: card.id});
    const check = await api.get(`/cards/${card.id}/access-check?doorId=d12`);
    expect(events.body.items).toContainEqual(
      expect.objectContaining({denialReason: 'lockdown'}),
    );
    expect(check.body).toMatchObject({
      isGranted: false,
      denialReason: 'lockdown',
    });
  });

  it('tightens a running lockdown, which then cannot be loosened', async () => {
    const {server, api} = await startInstallation();
    const started = await postLockdown(api);

    await postLockdown(api, 'respondersOnly');
    await server.restart();
    const lockdown = await postLockdown(api, 'allValid');

    expect(started.cardPolicy).toBe('allValid');
    expect(lockdown).toEqual({...started, cardPolicy: 'respondersOnly'});
    await waitForState(server, 'restricted');
    const {body: audit} = await api.get('/audit-entries');
    expect(audit.items).toContainEqual(
      expect.objectContaining({action: 'tightenLockdown'}),
    );
  });

  it("admits a responder's spare and no other", async () => {
    const {server, api, card, responderCard} = await startInstallation();
    await postLockdown(api, 'respondersOnly');

    await postLoan(api, card, {number: '2001'}).expect(200);
    await postLoan(api, responderCard, {number: '2002'}).expect(200);
    await waitForSyncStatus(api, card);
    await waitForSyncStatus(api, responderCard);

    expect(await isGranted(server, '2001')).toBe(false);
    expect(await isGranted(server, '2002')).toBe(true);
  });

  it('holds while the server is stopped', async () => {
    const {server, api} = await startInstallation();
    await postLockdown(api, 'respondersOnly');
    await waitForState(server, 'restricted');

    await server.restart(async () => {
      expect(await isGranted(server, STAFF_NUMBER)).toBe(false);
    });
  });

  it('shows an offline door as not restored, also after a restart', async () => {
    const {server, api} = await startInstallation();
    const {id} = await postLockdown(api, 'respondersOnly');
    await waitForState(server, 'restricted');
    await server.simulator.setControllerOnline(CONTROLLER_ID, false);

    await api.delete(`/lockdowns/${id}`).expect(204);
    await server.restart();

    expect(getDoor(server)?.cardRestrictionState).toBe('restoring');
    await server.simulator.setControllerOnline(CONTROLLER_ID, true);
    await waitForState(server, null);
    expect(await isGranted(server, STAFF_NUMBER)).toBe(true);
  });

  it("follows a change of a level's isResponder, which an update without it keeps", async () => {
    const {server, api, card, level} = await startInstallation();
    await postLockdown(api, 'respondersOnly');
    const path = `/access-levels/${level.id}`;

    const {body: updated} = await api
      .put(path)
      .send({...level, isResponder: true})
      .expect(200);
    await api
      .put(path)
      .send({...updated, isResponder: undefined})
      .expect(200);

    await waitForSyncStatus(api, card);
    expect(await isGranted(server, STAFF_NUMBER)).toBe(true);
  });

  it('is tightened while the database cannot write, and recorded afterwards', async () => {
    const {server, api} = await startInstallation();
    const {databaseUrl} = server.context.config;
    await setDatabaseReadOnly(databaseUrl, true);
    await postLockdown(api);

    const lockdown = await postLockdown(api, 'respondersOnly');
    await waitForState(server, 'restricted');

    expect(lockdown.isRecorded).toBe(false);
    expect(getDoor(server)?.isSecured).toBe(true);
    await setDatabaseReadOnly(databaseUrl, false);
    await expect
      .poll(() => server.context.equipment.listLockdowns()[0]?.isRecorded)
      .toBe(true);
    await server.restart();
    expect(server.context.equipment.listLockdowns()).toMatchObject([
      {cardPolicy: 'respondersOnly'},
    ]);
  });
});

describe('the card counts', () => {
  it("count each valid card once, at the operator's sites", async () => {
    const {server, api, responderLevel} = await startInstallation();
    await createCard(api, {
      expiresOn: '2020-01-01',
      accessLevelIds: [responderLevel.id],
    });
    const {api: warehouseApi} = await signInSiteOperator(server, ['warehouse']);

    const response = await api.get('/lockdown-card-counts');
    const warehouseResponse = await warehouseApi.get('/lockdown-card-counts');

    expect(response.body.items).toEqual([
      {siteId: 'office', allValid: 2, respondersOnly: 1},
      {siteId: 'warehouse', allValid: 2, respondersOnly: 0},
      {siteId: null, allValid: 2, respondersOnly: 1},
    ]);
    expect(warehouseResponse.body.items).toEqual([
      {siteId: 'warehouse', allValid: 2, respondersOnly: 0},
      {siteId: null, allValid: 2, respondersOnly: 0},
    ]);
  });
});

describe('a door on a UHPPOTE controller', () => {
  it('is not secured until the restriction is read back', async () => {
    const {api, controller, server, waitUntilOnline} =
      await startUhppoteServer();
    await waitUntilOnline();
    await enrollCard(api, {number: STAFF_NUMBER});
    controller.setInterceptor(
      ({functionName}) => functionName === 'setTimeProfile',
    );

    await postLockdown(api, 'respondersOnly');
    await server.context.equipment.checkModes();

    expect(getDoor(server, 'front')).toMatchObject({
      state: 'locked',
      isSecured: false,
    });
    controller.setInterceptor();
    await expect.poll(() => getDoor(server, 'front')?.isSecured).toBe(true);
    expect(controller.swipeCard(1, Number(STAFF_NUMBER))).toBe(false);
  });

  it('is not secured while a card without a profile awaits its rewrite', async () => {
    const {api, controller, server, waitUntilOnline, waitUntilQueueIsEmpty} =
      await startUhppoteServer();
    await waitUntilOnline();
    await enrollCard(api, {number: STAFF_NUMBER});
    await waitUntilQueueIsEmpty();
    await server.context.database.query(
      'UPDATE controllers SET reconciled_device = NULL',
    );
    await server.restart(() => {
      controller.findCard(Number(STAFF_NUMBER))?.writeUInt8(1, 12);
      controller.setInterceptor(({functionName}) => functionName === 'getCard');
    });
    await waitUntilOnline();

    await postLockdown(api, 'respondersOnly');
    await server.context.equipment.checkModes();

    expect(getDoor(server, 'front')?.isSecured).toBe(false);
    controller.setInterceptor();
    await expect.poll(() => getDoor(server, 'front')?.isSecured).toBe(true);
    expect(controller.swipeCard(1, Number(STAFF_NUMBER))).toBe(false);
  });
});
