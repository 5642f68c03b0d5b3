import {z} from 'zod';
import {createPageSchema} from '../../common/pagination.js';
import {equipmentIdSchema} from '../../common/schemas.js';
import {
  accessHolderPageSchema,
  accessHolderQuerySchema,
  deletedCardholderSchema,
  searchPageQuerySchema,
} from '../../history/schemas.js';
import {
  listAccessHolders,
  listDeletedCardholders,
} from '../../history/service.js';
import {defineRoute} from '../route.js';

export const historyRoutes = [
  defineRoute({
    method: 'get',
    path: '/access-points/{id}/cardholders',
    operationId: 'listAccessHolders',
    summary:
      'List who has access to a door or floor, or had it in a period, by name',
    access: ['cards.view'],
    params: z.object({id: equipmentIdSchema}),
    query: accessHolderQuerySchema,
    status: 200,
    result: accessHolderPageSchema,
    handle: ({actor, context, params, query}) =>
      listAccessHolders(actor, context, params.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/deleted-cardholders',
    operationId: 'listDeletedCardholders',
    summary: 'List the holders of deleted cards, by name',
    access: ['cards.view'],
    query: searchPageQuerySchema,
    status: 200,
    result: createPageSchema(deletedCardholderSchema),
    handle: ({context, query}) => listDeletedCardholders(context, query),
  }),
];
