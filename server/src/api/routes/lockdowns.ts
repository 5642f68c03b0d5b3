import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {
  lockdownRequestSchema,
  lockdownSchema,
} from '../../equipment/lockdownSchemas.js';
import {lockdownCardCountSchema} from '../../lockdowns/cardCountSchemas.js';
import {
  endLockdown,
  listLockdownCardCounts,
  listLockdowns,
  startLockdown,
} from '../../lockdowns/service.js';
import {defineRoute} from '../route.js';

export const lockdownRoutes = [
  defineRoute({
    method: 'get',
    path: '/lockdowns',
    operationId: 'listLockdowns',
    summary: 'List the active lockdowns',
    access: 'signedIn',
    status: 200,
    result: createPageSchema(lockdownSchema),
    handle: ({actor, context}) =>
      createSinglePage(listLockdowns(actor, context)),
  }),
  defineRoute({
    method: 'get',
    path: '/lockdown-card-counts',
    operationId: 'listLockdownCardCounts',
    summary: 'Count the cards that would still work in a lockdown',
    access: ['lockdown.start'],
    status: 200,
    result: createPageSchema(lockdownCardCountSchema),
    handle: async ({actor, context}) =>
      createSinglePage(await listLockdownCardCounts(actor, context)),
  }),
  defineRoute({
    method: 'post',
    path: '/lockdowns',
    operationId: 'startLockdown',
    summary:
      'Secure every door and floor of a site, or tighten or get its active lockdown',
    access: ['lockdown.start'],
    body: lockdownRequestSchema,
    status: 201,
    result: lockdownSchema,
    handle: ({actor, context, body}) => startLockdown(actor, context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/lockdowns/{id}',
    operationId: 'endLockdown',
    summary:
      "End a lockdown and return its site's doors and floors to schedule",
    access: ['lockdown.end'],
    params: uuidParamsSchema,
    status: 204,
    handle: ({actor, context, params}) =>
      endLockdown(actor, context, params.id),
  }),
];
