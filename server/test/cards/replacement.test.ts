import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createCard,
  createImage,
  createSyncedCard,
  getCard,
  postCard,
  postReplacement,
  putCard,
  putPhoto,
  waitForSyncStatus,
} from './fixtures.js';

const server = shareTestServer();
let api: supertest.Agent;

beforeEach(async () => {
  ({api} = await signInOperator(server));
});

describe('replacing a lost card', () => {
  it('keeps the id, photo, PIN and levels', async () => {
    const {card, level} = await createSyncedCard(api, {pin: '0123'});
    const upload = await putPhoto(
      api,
      card,
      await createImage().jpeg().toBuffer(),
    );

    const response = await postReplacement(api, card, '5001');

    expect(response.body).toMatchObject({
      id: card.id,
      number: '5001',
      photoId: upload.body.photoId,
      hasPin: true,
      accessLevelIds: [level.id],
    });
  });

  it.each([
    ['lost', 'active'],
    ['suspended', 'suspended'],
  ] as const)('leaves a %s card %s', async (state, expectedState) => {
    const card = await createCard(api, {state});

    const response = await postReplacement(api, card);

    expect(response.body.state).toBe(expectedState);
  });

  it('opens the door for the new number', async () => {
    const {card} = await createSyncedCard(api);
    const {number} = (await postReplacement(api, card)).body;
    await waitForSyncStatus(api, card);

    const event = await server.simulator.swipeCard('d12', number);

    expect(event.type).toBe('AccessGranted');
  });

  it("records a swipe of the old number as the holder's lost card", async () => {
    const {card} = await createSyncedCard(api);
    await postReplacement(api, card);
    await waitForSyncStatus(api, card);

    await server.simulator.swipeCard('d12', card.number);

    const events = await api.get('/events').query({cardId: card.id});
    expect(events.body.items).toMatchObject([
      {type: 'LostCardUsed'},
      {
        type: 'AccessDenied',
        denialReason: 'cardLost',
        cardholderName: 'Sam Marino',
        cardNumber: card.number,
      },
    ]);
  });

  it('keeps the old number from being given to someone else', async () => {
    const card = await createCard(api);
    await postReplacement(api, card);

    const response = await postCard(api, {number: card.number});

    expect(response.body.code).toBe('CARD_NUMBER_REPORTED_LOST');
  });

  it('keeps a suspension from before the loss', async () => {
    const card = await createCard(api, {state: 'suspended'});
    const {body: lostCard} = await putCard(api, card, {state: 'lost'});

    const response = await postReplacement(api, lostCard);

    expect(response.body.state).toBe('suspended');
  });

  it('changes nothing when the new number is the old one', async () => {
    const card = await createCard(api, {state: 'lost'});

    const response = await postReplacement(api, card, `00${card.number}`);

    expect(response.body.code).toBe('CARD_NUMBER_IN_USE');
    expect(await getCard(api, card.id)).toEqual(card);
  });
});
