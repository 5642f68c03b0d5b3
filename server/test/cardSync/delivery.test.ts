import type supertest from 'supertest';
import {beforeEach, describe, expect, it, onTestFinished, vi} from 'vitest';
import {
  EquipmentError,
  type EquipmentFailure,
} from '../../src/adapters/equipmentError.js';
import {
  createCard,
  createDoorEntry,
  createLevel,
  createSyncedCard,
  getCard,
  postImport,
  putCard,
  waitForSyncStatus,
} from '../cards/fixtures.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

let server: TestServer;
let api: supertest.Agent;

beforeEach(async () => {
  server = await startTestServer();
  ({api} = await signInOperator(server));
  // The comparison that follows the start also writes cards, and would consume a test's mocked write.
  await expect.poll(countReconciliations).toBe(0);
});

async function countReconciliations() {
  const {database} = server.context;
  return (await database.query('SELECT FROM card_reconciliations')).rowCount;
}

function spyOnAdapter<Name extends 'writeCredential' | 'deleteCredential'>(
  name: Name,
) {
  return vi.spyOn(server.context.adapters.accessControl, name);
}

function createFailure(failure: EquipmentFailure) {
  return new EquipmentError(failure, `Simulated ${failure}`);
}

/** Keeps the next write unanswered until `release` is called. */
function blockNextWrite() {
  let release = () => {};
  const blockedWrite = new Promise<boolean>(
    resolve => (release = () => resolve(true)),
  );
  onTestFinished(release);
  const writeSpy =
    spyOnAdapter('writeCredential').mockReturnValueOnce(blockedWrite);
  return {writeSpy, release};
}

function importCards(cardCount: number, levelName: string) {
  const rows = Array.from(
    {length: cardCount},
    (_, index) => `${index + 1},Sam,Marino,${levelName}`,
  );
  const file = ['number,first name,last name,levels', ...rows].join('\n');
  return postImport(api, file).expect(200);
}

async function createFailedCard(failure: EquipmentFailure) {
  spyOnAdapter('writeCredential').mockRejectedValueOnce(createFailure(failure));
  const level = await createLevel(api);
  const card = await createCard(api, {accessLevelIds: [level.id]});
  await waitForSyncStatus(api, card, 'failed');
  return card;
}

describe('a card that a controller cannot hold', () => {
  it('shows as failed, with the reason and the controller', async () => {
    const card = await createFailedCard('cardNumberUnsupported');

    expect((await getCard(api, card.id)).syncFailure).toEqual({
      reason: 'cardNumberUnsupported',
      controllerName: 'Secure area panel',
    });
  });

  it('shows as failed in the card list', async () => {
    const {number} = await createFailedCard('cardMemoryFull');

    const {body} = await api.get('/cards').query({search: number});

    expect(body.items).toMatchObject([
      {syncStatus: 'failed', syncFailure: {reason: 'cardMemoryFull'}},
    ]);
  });

  it('is sent again when it is saved', async () => {
    const card = await createFailedCard('cardMemoryFull');

    await putCard(api, card);

    await waitForSyncStatus(api, card);
    expect(server.simulator.listCredentials('c3')).toHaveLength(1);
  });

  it('is synced once it is suspended, as the controller never held it', async () => {
    const card = await createFailedCard('cardNumberUnsupported');
    spyOnAdapter('deleteCredential').mockRejectedValue(
      createFailure('cardNumberUnsupported'),
    );

    await putCard(api, card, {state: 'suspended'});
    await waitForSyncStatus(api, card);

    expect((await getCard(api, card.id)).syncFailure).toBeNull();
  });

  it('does not block the cards queued after it', async () => {
    await createFailedCard('pinUnsupported');

    const {card} = await createSyncedCard(api);

    expect(server.simulator.listCredentials('c3')).toMatchObject([
      {cardNumber: card.number},
    ]);
  });
});

describe('the sync queue', () => {
  it("sends a revocation to a controller that is still deleting a level's cards", async () => {
    const {card: firstCard, level} = await createSyncedCard(api);
    const card = await createCard(api, {accessLevelIds: [level.id]});
    await waitForSyncStatus(api, card);
    const blockedDeletion = new Promise<void>(resolve =>
      onTestFinished(() => resolve()),
    );
    const deleteSpy =
      spyOnAdapter('deleteCredential').mockReturnValueOnce(blockedDeletion);
    await api
      .put(`/access-levels/${level.id}`)
      .send({...level, entries: [createDoorEntry('d1')]})
      .expect(200);
    await expect.poll(() => deleteSpy).toHaveBeenCalled();

    await putCard(api, card, {state: 'lost'}).expect(200);

    await expect
      .poll(() => server.simulator.listCredentials('c3'))
      .toMatchObject([{cardNumber: firstCard.number}]);
  });

  it.each([createFailure('unconfirmed'), new Error('Unexpected')])(
    'repeats a deletion that failed with "%s"',
    async error => {
      const {card} = await createSyncedCard(api);
      spyOnAdapter('deleteCredential').mockRejectedValueOnce(error);

      await api.delete(`/cards/${card.id}`);

      await expect
        .poll(() => server.simulator.listCredentials('c3'))
        .toEqual([]);
    },
  );

  it.each([
    ['an import', 450],
    ['an enrollment', 1],
  ])(
    'sends a revocation while a write of %s is unanswered',
    async (_name, cardCount) => {
      const {card, level} = await createSyncedCard(api);
      const {writeSpy} = blockNextWrite();
      await (cardCount > 1
        ? importCards(cardCount, level.name)
        : createCard(api, {accessLevelIds: [level.id]}));
      await expect.poll(() => writeSpy).toHaveBeenCalled();

      await putCard(api, card, {state: 'lost'});

      await expect
        .poll(() => server.simulator.listCredentials('c3'))
        .toEqual([]);
    },
  );

  it('serves other controllers while one does not answer', async () => {
    const {writeSpy} = blockNextWrite();
    await importCards(1, (await createLevel(api)).name);
    await expect.poll(() => writeSpy).toHaveBeenCalled();

    await createSyncedCard(api, {}, [createDoorEntry('d2')]);

    expect(server.simulator.listCredentials('c1')).toHaveLength(1);
  });

  it('writes all cards again to a controller that lost them', async () => {
    const {card} = await createSyncedCard(api);
    await server.context.adapters.accessControl.deleteCredential(
      'c3',
      card.number,
    );

    await server.context.cardSync.requestReconciliation('c3');

    await expect
      .poll(() => server.simulator.listCredentials('c3'))
      .toHaveLength(1);
  });

  it('is empty once every controller has the cards', async () => {
    const level = await createLevel(api, [
      createDoorEntry('d2'),
      createDoorEntry('d12'),
    ]);

    await importCards(400, level.name);

    const sql =
      'SELECT FROM card_sync_items UNION ALL SELECT FROM card_sync_tasks';
    await expect
      .poll(async () => (await server.context.database.query(sql)).rowCount)
      .toBe(0);
    expect(server.simulator.listCredentials('c1')).toHaveLength(400);
    expect(server.simulator.listCredentials('c3')).toHaveLength(400);
  });
});
