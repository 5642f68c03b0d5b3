import {z} from 'zod';
import {MAX_PHOTO_BYTE_COUNT} from '../../cards/photoEncoding.js';
import {
  photoPreconditionSchema,
  photoQuerySchema,
  thumbnailQuerySchema,
  thumbnailSchema,
} from '../../cards/photoSchemas.js';
import {
  getCardPhoto,
  listThumbnails,
  removeCardPhoto,
  setCardPhoto,
} from '../../cards/photoService.js';
import {cardSchema} from '../../cards/schemas.js';
import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {defineRoute} from '../route.js';

export const cardPhotoRoutes = [
  defineRoute({
    method: 'get',
    path: '/cards/{id}/photo',
    operationId: 'getCardPhoto',
    summary: "Read a card's photo: up to 600 px, or 160 px as a thumbnail",
    access: ['cards.view', 'cards.lookup', 'events.view'],
    params: uuidParamsSchema,
    query: photoQuerySchema,
    status: 200,
    rawResultContentTypes: ['image/jpeg'],
    async handle({context, params, query, response}) {
      const photo = await getCardPhoto(context, params.id, query.size);
      response.type('image/jpeg').send(photo);
    },
  }),
  defineRoute({
    method: 'put',
    path: '/cards/{id}/photo',
    operationId: 'setCardPhoto',
    summary: "Set a card's photo",
    access: ['cards.edit'],
    params: uuidParamsSchema,
    query: photoPreconditionSchema,
    body: z.instanceof(Buffer),
    rawBody: {contentType: 'image/jpeg', maxByteCount: MAX_PHOTO_BYTE_COUNT},
    isIdempotent: true,
    status: 200,
    result: cardSchema,
    handle: ({actor, context, params, query, body}) =>
      setCardPhoto(actor, context, params.id, body, query),
  }),
  defineRoute({
    method: 'delete',
    path: '/cards/{id}/photo',
    operationId: 'removeCardPhoto',
    summary: "Remove a card's photo",
    access: ['cards.edit'],
    params: uuidParamsSchema,
    query: photoPreconditionSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, params, query}) =>
      removeCardPhoto(actor, context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/card-thumbnails',
    operationId: 'listCardThumbnails',
    summary: 'List the 160 px photos of those of the cards that have one',
    access: ['cards.view', 'cards.lookup', 'events.view', 'rollCall.run'],
    query: thumbnailQuerySchema,
    status: 200,
    result: createPageSchema(thumbnailSchema),
    handle: async ({context, query}) =>
      createSinglePage(await listThumbnails(context, query.cardId)),
  }),
];
