import type supertest from 'supertest';
import {beforeEach, describe, expect, it, onTestFinished} from 'vitest';
import type {PendingRevocation} from '../../src/cards/revocationSchemas.js';
import type {Card} from '../../src/cards/schemas.js';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createDoorEntry,
  createSyncedCard,
  postReplacement,
  putCard,
} from './fixtures.js';

const [offlineDoor] = demoInstallation.doors;
const onlineDoor = demoInstallation.doors.find(
  door => door.controllerId !== offlineDoor?.controllerId,
);
if (!offlineDoor || !onlineDoor) {
  throw new Error('demoInstallation needs doors on two controllers');
}

const server = shareTestServer();
let api: supertest.Agent;
let card: Card;

const setIsOnline = (isOnline: boolean) =>
  server.simulator.setControllerOnline(offlineDoor.controllerId, isOnline);

beforeEach(async () => {
  ({api} = await signInOperator(server));
  const entries = [offlineDoor, onlineDoor].map(({id}) => createDoorEntry(id));
  ({card} = await createSyncedCard(api, {}, entries));
  await setIsOnline(false);
  onTestFinished(async () => {
    await setIsOnline(true);
  });
});

async function findRevocation(): Promise<PendingRevocation | undefined> {
  const items: PendingRevocation[] = (
    await api.get('/pending-revocations').expect(200)
  ).body.items;
  return items.find(({number}) => number === card.number);
}

describe('a pending revocation', () => {
  it.each<[string, () => PromiseLike<unknown>]>([
    ['deleted', () => api.delete(`/cards/${card.id}`)],
    ['lost', () => putCard(api, card, {state: 'lost'})],
    ['expired', () => putCard(api, card, {expiresOn: '2020-01-01'})],
    ['replaced', () => postReplacement(api, card)],
  ])(
    'lists the offline door of a %s card',
    async (_description, revokeCard) => {
      await revokeCard();

      await expect.poll(findRevocation).toEqual({
        number: card.number,
        cardholderName: 'Sam Marino',
        accessPoints: [{id: offlineDoor.id, name: offlineDoor.name}],
      });
    },
  );

  it('marks its card as pending in the card list', async () => {
    await putCard(api, card, {state: 'lost'});

    const {body} = await api.get('/cards').query({search: card.number});

    expect(body.items[0]).toMatchObject({id: card.id, syncStatus: 'pending'});
  });

  it('is listed after more than a page of cards that were activated again', async () => {
    const entries = [createDoorEntry(offlineDoor.id)];
    await setIsOnline(true);
    const {card: secondCard} = await createSyncedCard(api, {}, entries);
    const {card: lastCard} = await createSyncedCard(api, {}, entries);
    await setIsOnline(false);
    for (const restoredCard of [card, secondCard]) {
      const {body} = await putCard(api, restoredCard, {state: 'suspended'});
      await putCard(api, body, {state: 'active'});
    }
    await putCard(api, lastCard, {state: 'lost'});

    const {body} = await api.get('/pending-revocations').query({limit: 1});

    expect(body.items).toMatchObject([{number: lastCard.number}]);
  });

  it('ends when the controller returns', async () => {
    await api.delete(`/cards/${card.id}`);

    await setIsOnline(true);

    await expect.poll(findRevocation).toBeUndefined();
  });

  it('ends when the card is activated again', async () => {
    const {body: suspendedCard} = await putCard(api, card, {
      state: 'suspended',
    });

    await putCard(api, suspendedCard, {state: 'active'});

    expect(await findRevocation()).toBeUndefined();
  });

  it('does not arise from a new PIN', async () => {
    await putCard(api, card, {pin: '1234'}).expect(200);

    expect(await findRevocation()).toBeUndefined();
  });
});
