import {
  thumbnailQuerySchema,
  thumbnailSchema,
} from '../../cards/thumbnailSchemas.js';
import {listThumbnails} from '../../cards/thumbnailService.js';
import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {defineRoute} from '../route.js';

export const cardThumbnailRoutes = [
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
