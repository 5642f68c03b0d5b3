import sharp from 'sharp';
import type supertest from 'supertest';
import {beforeEach, describe, expect, it} from 'vitest';
import type {Card} from '../../src/cards/schemas.js';
import {signInOperator} from '../support/operators.js';
import {shareTestServer} from '../support/testServer.js';
import {
  createCard,
  createImage,
  getCard,
  putCard,
  putPhoto,
} from './fixtures.js';

const jpeg = await createImage().jpeg().toBuffer();

const server = shareTestServer();
let api: supertest.Agent;
let card: Card;

beforeEach(async () => {
  ({api} = await signInOperator(server));
  card = await createCard(api);
});

async function getStoredMetadata(size = 'full') {
  const response = await api
    .get(`/cards/${card.id}/photo`)
    .query({size})
    .expect('Content-Type', 'image/jpeg');
  return sharp(response.body).metadata();
}

/** Rewrites the dimensions in the JPEG's start-of-frame segment. */
function declareDimensions(image: Buffer, sidePx: number): Buffer {
  const result = Buffer.from(image);
  const frameOffset = result.indexOf(Buffer.from([0xff, 0xc0]));
  result.writeUInt16BE(sidePx, frameOffset + 5);
  result.writeUInt16BE(sidePx, frameOffset + 7);
  return result;
}

describe("a card's photo", () => {
  it.each([
    ['full', 600],
    ['thumbnail', 160],
  ])('is served in %s size at %i px', async (size, sidePx) => {
    await putPhoto(api, card, await createImage(900, 900).jpeg().toBuffer());

    const metadata = await getStoredMetadata(size);

    expect(metadata).toMatchObject({width: sidePx, height: sidePx});
  });

  it('is stored without its GPS data', async () => {
    const upload = await createImage()
      .withExif({IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1'}})
      .jpeg()
      .toBuffer();

    await putPhoto(api, card, upload).expect(200);

    expect((await sharp(upload).metadata()).exif).toBeDefined();
    expect((await getStoredMetadata()).exif).toBeUndefined();
  });

  it('is stored upright', async () => {
    const upload = await createImage(600, 400)
      .withMetadata({orientation: 6})
      .jpeg()
      .toBuffer();

    await putPhoto(api, card, upload);

    expect(await getStoredMetadata()).toMatchObject({width: 400, height: 600});
  });

  it('gets a new photoId with each upload', async () => {
    const first = await putPhoto(api, card, jpeg);

    const second = await putPhoto(api, card, jpeg);

    expect(second.body.photoId).toEqual(expect.any(String));
    expect(second.body.photoId).not.toBe(first.body.photoId);
  });

  it('survives the save of an editor opened before the upload', async () => {
    const upload = await putPhoto(api, card, jpeg);

    const response = await putCard(api, card, {lastName: 'Rossi'});

    expect(response.status).toBe(200);
    expect(response.body.photoId).toBe(upload.body.photoId);
  });

  it('can be removed', async () => {
    await putPhoto(api, card, jpeg);

    await api.delete(`/cards/${card.id}/photo`).expect(204);

    expect((await getCard(api, card.id)).photoId).toBeNull();
    expect((await api.get(`/cards/${card.id}/photo`)).status).toBe(404);
  });

  it('is served to an operator who may only view events', async () => {
    await putPhoto(api, card, jpeg);
    const guard = await signInOperator(server, ['events.view']);

    const response = await guard.api.get(`/cards/${card.id}/photo`);

    expect(response.status).toBe(200);
  });
});

describe('a refused upload', async () => {
  it.each([
    ['a PNG', await createImage().png().toBuffer(), 422, 'INVALID_PHOTO'],
    ['text', Buffer.from('not an image'), 422, 'INVALID_PHOTO'],
    ['a truncated JPEG', jpeg.subarray(0, -600), 422, 'INVALID_PHOTO'],
    ['over 200 KB', Buffer.alloc(200 * 1024 + 1), 413, 'BODY_TOO_LARGE'],
    [
      '60,000 px wide',
      declareDimensions(jpeg, 60_000),
      422,
      'PHOTO_DIMENSIONS_TOO_LARGE',
    ],
  ])(
    'that is %s keeps the stored photo',
    async (_name, bytes, status, code) => {
      const {photoId} = (await putPhoto(api, card, jpeg)).body;

      const response = await putPhoto(api, card, bytes);

      expect(response.body).toMatchObject({status, code});
      expect((await getCard(api, card.id)).photoId).toBe(photoId);
    },
  );
});

describe('expectedPhotoId', () => {
  async function createCardWithPhoto() {
    const card = await createCard(api);
    const photo = await createImage().jpeg().toBuffer();
    const {photoId} = (await putPhoto(api, card, photo)).body;
    return {card, photo, photoId};
  }

  it('lets the photo that was read be replaced', async () => {
    const {card, photo, photoId} = await createCardWithPhoto();

    const response = await putPhoto(api, card, photo).query({
      expectedPhotoId: photoId,
    });

    expect(response.status).toBe(200);
  });

  it('protects a newer photo from an upload', async () => {
    const {card, photo} = await createCardWithPhoto();

    const response = await putPhoto(api, card, photo).query({
      expectedPhotoId: 'none',
    });

    expect(response.body.code).toBe('REVISION_CONFLICT');
  });

  it('protects a newer photo from a removal', async () => {
    const {card, photo, photoId} = await createCardWithPhoto();
    await putPhoto(api, card, photo);

    const response = await api
      .delete(`/cards/${card.id}/photo`)
      .query({expectedPhotoId: photoId});

    expect(response.body.code).toBe('REVISION_CONFLICT');
  });
});
