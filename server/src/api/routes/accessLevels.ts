import {deleteDisabledEntry} from '../../accessLevels/disabledEntries.js';
import {
  accessLevelSchema,
  accessLevelSummarySchema,
  accessLevelUpdateSchema,
  assignmentChangeSchema,
  disabledEntryParamsSchema,
  newAccessLevelSchema,
} from '../../accessLevels/schemas.js';
import {
  createAccessLevel,
  deleteAccessLevel,
  getAccessLevel,
  listAccessLevels,
  updateAccessLevel,
} from '../../accessLevels/service.js';
import {changeAssignments} from '../../cards/assignmentService.js';
import {createPageSchema} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {defineRoute} from '../route.js';

export const accessLevelRoutes = [
  defineRoute({
    method: 'get',
    path: '/access-levels',
    operationId: 'listAccessLevels',
    summary: 'List the access levels, by name',
    access: ['levels.view', 'cards.view'],
    status: 200,
    result: createPageSchema(accessLevelSummarySchema),
    handle: ({actor, context}) => listAccessLevels(actor, context.database),
  }),
  defineRoute({
    method: 'post',
    path: '/access-levels',
    operationId: 'createAccessLevel',
    summary: 'Create an access level',
    access: ['levels.edit'],
    body: newAccessLevelSchema,
    isIdempotent: true,
    status: 201,
    result: accessLevelSchema,
    handle: ({actor, context, body}) => createAccessLevel(actor, context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/access-levels/{id}',
    operationId: 'getAccessLevel',
    summary: 'Read an access level with its entries',
    access: ['levels.view'],
    params: uuidParamsSchema,
    status: 200,
    result: accessLevelSchema,
    handle: ({actor, context, params}) =>
      getAccessLevel(actor, context.database, params.id),
  }),
  defineRoute({
    method: 'put',
    path: '/access-levels/{id}',
    operationId: 'updateAccessLevel',
    summary: 'Edit an access level',
    access: ['levels.edit'],
    params: uuidParamsSchema,
    body: accessLevelUpdateSchema,
    isIdempotent: true,
    status: 200,
    result: accessLevelSchema,
    handle: ({actor, context, params, body}) =>
      updateAccessLevel(actor, context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/access-levels/{id}',
    operationId: 'deleteAccessLevel',
    summary: 'Delete an access level that no card has',
    access: ['levels.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, params}) =>
      deleteAccessLevel(actor, context, params.id),
  }),
  defineRoute({
    method: 'delete',
    path: '/access-levels/{id}/disabled-entries/{targetId}',
    operationId: 'deleteDisabledEntry',
    summary: 'Delete a disabled entry, so that it cannot return',
    access: ['levels.edit'],
    params: disabledEntryParamsSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, params}) =>
      deleteDisabledEntry(actor, context, params.id, params.targetId),
  }),
  defineRoute({
    method: 'post',
    path: '/access-levels/{id}/assignments',
    operationId: 'changeAssignments',
    summary: 'Assign an access level to cards and remove it from others',
    access: ['levels.assign'],
    params: uuidParamsSchema,
    body: assignmentChangeSchema,
    isIdempotent: true,
    status: 200,
    result: accessLevelSchema,
    handle: ({actor, context, params, body}) =>
      changeAssignments(actor, context, params.id, body),
  }),
];
