import type supertest from 'supertest';
import {describe, expect, it, vi} from 'vitest';
import {EquipmentError} from '../../src/adapters/equipmentError.js';
import {
  MAIL_SERVER_ID,
  PANEL_ID,
  RECORDER_ID,
} from '../../src/equipmentStatus/inventory.js';
import type {EquipmentItem} from '../../src/equipmentStatus/schemas.js';
import {
  createCard,
  createDoorEntry,
  createLevel,
  createSyncedCard,
  putCard,
  waitForSyncStatus,
} from '../cards/fixtures.js';
import {startServerWithMailSink} from '../reports/support.js';
import {signInOperator, signInSiteOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

const DOOR_ID = 'd12';
const CONTROLLER_ID = 'c3';

async function startFixture() {
  const server = await startTestServer();
  const {api} = await signInOperator(server);
  return {server, api};
}

async function readItems(server: TestServer, api: supertest.Agent) {
  await server.context.equipmentStatus.runChecks();
  const items: EquipmentItem[] = (await api.get('/equipment').expect(200)).body
    .items;
  return Object.fromEntries(items.map(item => [item.id, item]));
}

describe('controllers', () => {
  it('reports the doors, stored cards and clock of an online controller', async () => {
    const {server, api} = await startFixture();
    await createSyncedCard(api);

    const items = await readItems(server, api);

    expect(items[CONTROLLER_ID]).toMatchObject({
      state: 'online',
      servedItems: expect.arrayContaining([
        expect.objectContaining({id: DOOR_ID, type: 'door'}),
      ]),
      controller: {
        pendingChangeCount: 0,
        storedCardCount: 1,
        clockDriftSeconds: 0,
      },
    });
  });

  it('counts the changes that wait for an offline controller, whose memory and clock are unknown', async () => {
    const {server, api} = await startFixture();
    const level = await createLevel(api);
    await readItems(server, api);
    await server.simulator.setControllerOnline(CONTROLLER_ID, false);
    await createCard(api, {accessLevelIds: [level.id]});
    await createCard(api, {accessLevelIds: [level.id]});

    const items = await readItems(server, api);

    expect(items[CONTROLLER_ID]).toMatchObject({
      state: 'offline',
      since: expect.any(String),
      controller: {
        pendingChangeCount: 2,
        storedCardCount: null,
        clockDriftSeconds: null,
      },
    });
    expect(items.c1?.controller?.pendingChangeCount).toBe(0);
  });

  it('reports a full card memory as a fault', async () => {
    const {server, api} = await startFixture();
    const level = await createLevel(api);
    vi.spyOn(
      server.simulator.adapters.accessControl,
      'writeCredential',
    ).mockRejectedValue(new EquipmentError('cardMemoryFull', 'Memory full'));
    const card = await createCard(api, {accessLevelIds: [level.id]});
    await waitForSyncStatus(api, card, 'failed');

    const items = await readItems(server, api);

    expect(items[CONTROLLER_ID]).toMatchObject({
      state: 'fault',
      cause: 'cardsFailed',
      controller: {
        failedCardCount: 1,
        failures: [{reason: 'cardMemoryFull', cardCount: 1}],
      },
    });
  });

  it('names the door that a pending card has lost', async () => {
    const {server, api} = await startFixture();
    const {card} = await createSyncedCard(api, {}, [createDoorEntry(DOOR_ID)]);
    const door = server.context.equipment.findAccessPoint(DOOR_ID);
    await server.simulator.setControllerOnline(CONTROLLER_ID, false);
    await putCard(api, card, {accessLevelIds: []}).expect(200);

    const {body} = await api.get(`/cards/${card.id}/grants`).expect(200);

    expect(body.unsyncedAccessPointNames).toContain(door?.definition.name);
  });
});

describe('video', () => {
  it('shows the cameras of a stopped recorder as unknown', async () => {
    const {server, api} = await startFixture();
    server.simulator.setRecorderOnline(false);

    const items = await readItems(server, api);

    expect(items[RECORDER_ID]?.state).toBe('offline');
    expect(items['dock-camera']?.state).toBe('unknown');
    expect((await api.get('/dashboard-counts')).body).toMatchObject({
      video: {isRecorderOffline: true, offlineCameraCount: 0},
      equipment: {offlineCount: 1, unknownCount: 6},
    });
  });

  it('shows a camera that does not record as offline', async () => {
    const {server, api} = await startFixture();
    server.simulator.setCameraOnline('dock-camera', false);

    const items = await readItems(server, api);

    expect(items['dock-camera']?.state).toBe('offline');
    expect(items['lobby-camera']?.state).toBe('online');
    expect((await api.get('/dashboard-counts')).body).toMatchObject({
      video: {offlineCameraIds: ['dock-camera']},
    });
  });

  it('keeps the start of an outage across a restart', async () => {
    const {server, api} = await startFixture();
    server.simulator.setRecorderOnline(false);
    const earlierItems = await readItems(server, api);

    await server.restart();

    const items = await readItems(server, api);
    expect(items[RECORDER_ID]).toEqual(earlierItems[RECORDER_ID]);
  });
});

it('reports a partition in trouble as a fault of the panel', async () => {
  const {server, api} = await startFixture();
  server.simulator.setPartitionState('p4', 'trouble');

  const items = await readItems(server, api);

  expect(items[PANEL_ID]?.state).toBe('fault');
});

it('follows the mail server going offline', async () => {
  const {server, api, sink} = await startServerWithMailSink();
  const earlierItems = await readItems(server, api);
  await sink.stop();

  const items = await readItems(server, api);

  expect(earlierItems[MAIL_SERVER_ID]?.state).toBe('online');
  expect(items[MAIL_SERVER_ID]?.state).toBe('offline');
});

it("lists only the equipment of the operator's sites", async () => {
  const server = await startTestServer();
  const {api} = await signInSiteOperator(server, ['warehouse']);

  const items = await readItems(server, api);

  expect(Object.keys(items)).toEqual([
    'c6',
    'c7',
    'freight-controller',
    PANEL_ID,
    RECORDER_ID,
    'dock-camera',
    'parking-camera',
    MAIL_SERVER_ID,
  ]);
});
