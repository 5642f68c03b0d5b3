import {defineRoute} from '../http/route.js';
import {uuidParamsSchema} from '../http/schemas.js';
import {accessCheckQuerySchema, accessCheckSchema} from './schemas.js';
import {checkAccess} from './service.js';

export const accessRoutes = [
  defineRoute({
    method: 'get',
    path: '/cards/{id}/access-check',
    operationId: 'checkAccess',
    summary:
      'Explain whether a card opens a door; events.view suffices for a card that has been denied',
    access: ['cards.view', 'events.view'],
    params: uuidParamsSchema,
    query: accessCheckQuerySchema,
    status: 200,
    result: accessCheckSchema,
    handle: ({actor, context, params, query}) =>
      checkAccess(actor, context, params.id, query),
  }),
];
