import {
  accessCheckQuerySchema,
  accessCheckSchema,
} from '../../accessChecks/schemas.js';
import {checkAccess} from '../../accessChecks/service.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {defineRoute} from '../route.js';

export const accessCheckRoutes = [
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
