import {randomUUID} from 'node:crypto';
import {describe, expect, it} from 'vitest';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {createCard, createImage, putPhoto} from './fixtures.js';

const server = shareTestServer();

describe('GET /card-thumbnails', () => {
  it('returns the thumbnails of the cards that have a photo', async () => {
    const {api} = await signInOperator(server);
    const card = await createCard(api);
    await putPhoto(api, card, await createImage().jpeg().toBuffer());
    const cardWithoutPhoto = await createCard(api);
    const photo = await api.get(`/cards/${card.id}/photo?size=thumbnail`);

    const response = await api
      .get('/card-thumbnails')
      .query({cardId: [card.id, cardWithoutPhoto.id, randomUUID()]});

    expect(response.body.items).toEqual([
      {cardId: card.id, jpegBase64: photo.body.toString('base64')},
    ]);
  });

  it.each([
    [0, 400],
    [1, 200],
    [50, 200],
    [51, 400],
  ])('answers %i ids with status %i', async (idCount, expectedStatus) => {
    const {api} = await signInOperator(server, ['events.view']);

    const response = await api
      .get('/card-thumbnails')
      .query({cardId: Array.from({length: idCount}, () => randomUUID())});

    expect(response.status).toBe(expectedStatus);
  });
});
