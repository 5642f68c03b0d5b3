import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {
  createCard,
  createCardNumber,
  createDoorEntry,
  createLevel,
  createSyncedCard,
  getCard,
  postAssignments,
  putCard,
  waitForSyncStatus,
} from '../cards/fixtures.js';
import {setClock} from '../support/clock.js';
import {signInOperator} from '../support/operators.js';
import {startTestServer, type TestServer} from '../support/testServer.js';

let server: TestServer;
let api: supertest.Agent;

beforeEach(async () => {
  server = await startTestServer();
  ({api} = await signInOperator(server));
});

async function isGranted(cardNumber: string, doorId = 'd12') {
  const event = await server.simulator.swipeCard(doorId, cardNumber);
  return event.type === 'AccessGranted';
}

describe('a change to a card', () => {
  it('reaches only the controllers of its levels', async () => {
    const {card} = await createSyncedCard(api);

    expect(await isGranted(card.number)).toBe(true);
    expect(server.simulator.listCredentials('c1')).toEqual([]);
  });

  it.each([
    {state: 'suspended'},
    {state: 'lost'},
    {state: 'expired'},
    {expiresOn: '2020-01-01'},
    {validFrom: '2999-01-01'},
  ] as const)('to %j denies the next swipe', async changes => {
    const {card} = await createSyncedCard(api);

    await putCard(api, card, changes);
    await waitForSyncStatus(api, card);

    expect(await isGranted(card.number)).toBe(false);
  });

  it('that deletes it denies the next swipe', async () => {
    const {card} = await createSyncedCard(api);

    await api.delete(`/cards/${card.id}`);

    await expect.poll(() => isGranted(card.number)).toBe(false);
  });

  it('that renumbers it revokes the old number', async () => {
    const {card} = await createSyncedCard(api);
    const number = createCardNumber();

    await putCard(api, card, {number});
    await waitForSyncStatus(api, card);

    expect(await isGranted(card.number)).toBe(false);
    expect(await isGranted(number)).toBe(true);
  });

  it('that only adds leading zeros keeps it working', async () => {
    const {card} = await createSyncedCard(api);

    await putCard(api, card, {number: `00${card.number}`}).expect(200);
    await waitForSyncStatus(api, card);

    expect(await isGranted(card.number)).toBe(true);
  });

  it("that sets today as its expiry keeps it working until the site's midnight", async () => {
    setClock('2027-03-28T22:55:00Z');
    const operator = await signInOperator(server);
    const {card} = await createSyncedCard(operator.api, {
      expiresOn: '2027-03-28',
    });
    const isGrantedBeforeMidnight = await isGranted(card.number);

    setClock('2027-03-28T23:00:00Z');

    expect(isGrantedBeforeMidnight).toBe(true);
    expect(await isGranted(card.number)).toBe(false);
  });

  it("that sets today as its expiry shows it as expired from the site's midnight", async () => {
    setClock('2027-03-28T23:00:00Z');
    const operator = await signInOperator(server);

    const card = await createCard(operator.api, {expiresOn: '2027-03-28'});

    expect(card.displayState).toBe('expired');
  });
});

describe('a change to a level', () => {
  it("moves its cards to the new door's controller", async () => {
    const {card, level} = await createSyncedCard(api);

    await api
      .put(`/access-levels/${level.id}`)
      .send({...level, entries: [createDoorEntry('d2')]});
    await waitForSyncStatus(api, card);

    expect(await isGranted(card.number, 'd2')).toBe(true);
    expect(server.simulator.listCredentials('c3')).toEqual([]);
  });

  it('that removes a card keeps what its other levels grant', async () => {
    const {card, level} = await createSyncedCard(api);
    const otherLevel = await createLevel(api, [createDoorEntry('d11')]);
    await postAssignments(api, otherLevel, {addCardIds: [card.id]});

    await postAssignments(api, level, {removeCardIds: [card.id]});
    await waitForSyncStatus(api, card);

    expect(await isGranted(card.number, 'd11')).toBe(true);
    expect(await isGranted(card.number, 'd12')).toBe(false);
  });

  it('reaches a card that is assigned at the same moment', async () => {
    const level = await createLevel(api);
    const card = await createCard(api);

    await Promise.all([
      postAssignments(api, level, {addCardIds: [card.id]}),
      api
        .put(`/access-levels/${level.id}`)
        .send({...level, entries: [createDoorEntry('d2')]}),
    ]);
    await waitForSyncStatus(api, card);

    expect(await isGranted(card.number, 'd2')).toBe(true);
    expect(await isGranted(card.number, 'd12')).toBe(false);
  });
});

describe('while a controller is offline', () => {
  async function suspendCardAndRestart() {
    const {card} = await createSyncedCard(api);
    await server.simulator.setControllerOnline('c3', false);
    await putCard(api, card, {state: 'suspended'}).expect(200);
    await server.restart();
    return card;
  }

  it('a revocation stays pending across a restart', async () => {
    const card = await suspendCardAndRestart();

    expect((await getCard(api, card.id)).syncStatus).toBe('pending');
  });

  it('a revocation from before a restart applies when the controller returns', async () => {
    const card = await suspendCardAndRestart();

    await server.simulator.setControllerOnline('c3', true);
    await waitForSyncStatus(api, card);

    expect(await isGranted(card.number)).toBe(false);
  });

  it('a deletion stays queued across a restart', async () => {
    const {card} = await createSyncedCard(api);
    await server.simulator.setControllerOnline('c3', false);
    await api.delete(`/cards/${card.id}`);
    await server.restart();

    await server.simulator.setControllerOnline('c3', true);

    await expect.poll(() => server.simulator.listCredentials('c3')).toEqual([]);
  });

  it('the other controllers receive a revocation', async () => {
    const entries = [createDoorEntry('d2'), createDoorEntry('d12')];
    const {card} = await createSyncedCard(api, {}, entries);
    await server.simulator.setControllerOnline('c1', false);

    await putCard(api, card, {state: 'suspended'});

    await expect.poll(() => isGranted(card.number, 'd12')).toBe(false);
    expect((await getCard(api, card.id)).syncStatus).toBe('pending');
  });

  it("a deleted card's number can pass to a new card, which then gets only its own access", async () => {
    const {card} = await createSyncedCard(api);
    const level = await createLevel(api, [createDoorEntry('d11')]);
    await server.simulator.setControllerOnline('c3', false);
    await api.delete(`/cards/${card.id}`);
    const newCard = await createCard(api, {
      number: card.number,
      accessLevelIds: [level.id],
    });

    await server.simulator.setControllerOnline('c3', true);
    await waitForSyncStatus(api, newCard);

    expect(await isGranted(card.number, 'd11')).toBe(true);
    expect(await isGranted(card.number, 'd12')).toBe(false);
  });

  it("a new card is pending until the previous holder's access is gone", async () => {
    const {card} = await createSyncedCard(api);
    await server.simulator.setControllerOnline('c3', false);
    await api.delete(`/cards/${card.id}`);

    const newCard = await createCard(api, {number: card.number});

    expect(newCard.syncStatus).toBe('pending');
  });

  it('a corrected name leaves the card synced', async () => {
    const {card} = await createSyncedCard(api);
    await server.simulator.setControllerOnline('c3', false);

    const response = await putCard(api, card, {lastName: 'Rossi'});

    expect(response.body.syncStatus).toBe('synced');
  });
});
