import {
  PERMISSIONS_BY_ROLE,
  roleSchema,
} from '../../authorization/permissions.js';
import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {
  newOperatorSchema,
  operatorSchema,
  operatorStateChangeSchema,
  operatorUpdateSchema,
  operatorWithPasswordSchema,
  roleDefinitionSchema,
} from '../../operators/schemas.js';
import {
  createOperator,
  endOperatorSessions,
  listOperators,
  resetPassword,
  resetTwoStep,
  setOperatorState,
  unlockOperator,
  updateOperator,
} from '../../operators/service.js';
import {defineRoute} from '../route.js';

export const operatorRoutes = [
  defineRoute({
    method: 'get',
    path: '/roles',
    operationId: 'listRoles',
    summary: 'List the roles with their permissions',
    access: ['operators.edit'],
    status: 200,
    result: createPageSchema(roleDefinitionSchema),
    handle: () =>
      createSinglePage(
        roleSchema.options.map(id => ({
          id,
          permissions: PERMISSIONS_BY_ROLE[id],
        })),
      ),
  }),
  defineRoute({
    method: 'get',
    path: '/operators',
    operationId: 'listOperators',
    summary: 'List the operators whose sites lie within yours, by username',
    access: ['operators.edit'],
    status: 200,
    result: createPageSchema(operatorSchema),
    handle: async ({actor, context}) =>
      createSinglePage(await listOperators(actor, context)),
  }),
  defineRoute({
    method: 'post',
    path: '/operators',
    operationId: 'createOperator',
    summary: 'Create an operator with a temporary password',
    access: ['operators.edit'],
    body: newOperatorSchema,
    isIdempotent: true,
    status: 201,
    result: operatorWithPasswordSchema,
    handle: ({actor, context, body}) => createOperator(actor, context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/operators/{id}',
    operationId: 'updateOperator',
    summary: 'Edit an operator',
    access: ['operators.edit'],
    params: uuidParamsSchema,
    body: operatorUpdateSchema,
    isIdempotent: true,
    status: 200,
    result: operatorSchema,
    handle: ({actor, context, params, body}) =>
      updateOperator(actor, context, params, body),
  }),
  defineRoute({
    method: 'put',
    path: '/operators/{id}/state',
    operationId: 'setOperatorState',
    summary: 'Disable an operator, which ends the sessions, or enable one',
    access: ['operators.edit'],
    params: uuidParamsSchema,
    body: operatorStateChangeSchema,
    isIdempotent: true,
    status: 200,
    result: operatorSchema,
    handle: ({actor, context, params, body}) =>
      setOperatorState(actor, context, params, body),
  }),
  defineRoute({
    method: 'post',
    path: '/operators/{id}/password-reset',
    operationId: 'resetPassword',
    summary:
      'Set a temporary password, unlock the operator and end the sessions',
    access: ['operators.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 200,
    result: operatorWithPasswordSchema,
    handle: ({actor, context, params}) => resetPassword(actor, context, params),
  }),
  defineRoute({
    method: 'delete',
    path: '/operators/{id}/two-step',
    operationId: 'resetTwoStep',
    summary: 'Remove the second step, unlock the operator and end the sessions',
    access: ['operators.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 200,
    result: operatorSchema,
    handle: ({actor, context, params}) => resetTwoStep(actor, context, params),
  }),
  defineRoute({
    method: 'delete',
    path: '/operators/{id}/lockout',
    operationId: 'unlockOperator',
    summary: "End an operator's lockouts",
    access: ['operators.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 200,
    result: operatorSchema,
    handle: ({actor, context, params}) =>
      unlockOperator(actor, context, params),
  }),
  defineRoute({
    method: 'delete',
    path: '/operators/{id}/sessions',
    operationId: 'endOperatorSessions',
    summary: "End an operator's sessions",
    access: ['operators.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 200,
    result: operatorSchema,
    handle: ({actor, context, params}) =>
      endOperatorSessions(actor, context, params),
  }),
];
