import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {commentOnAlarm} from '../../events/commentService.js';
import {
  acknowledgementRequestSchema,
  commentRequestSchema,
  eventChangesQuerySchema,
  eventChangesSchema,
  eventPageSchema,
  eventParamsSchema,
  eventQuerySchema,
  eventSchema,
  eventSourceSchema,
} from '../../events/schemas.js';
import {
  acknowledgeAlarm,
  getEvent,
  listEventChanges,
  listEvents,
  listVisibleEventSources,
} from '../../events/service.js';
import {defineRoute} from '../route.js';

export const eventRoutes = [
  defineRoute({
    method: 'get',
    path: '/events',
    operationId: 'listEvents',
    summary: 'List events, by default newest first',
    access: ['events.view'],
    query: eventQuerySchema,
    status: 200,
    result: eventPageSchema,
    handle: ({actor, context, query}) => listEvents(actor, context, query),
  }),
  // Declared before /events/{id}, which would match this path too.
  defineRoute({
    method: 'get',
    path: '/events/changes',
    operationId: 'listEventChanges',
    summary: 'List the events added or acknowledged after a change sequence',
    access: ['events.view'],
    query: eventChangesQuerySchema,
    status: 200,
    result: eventChangesSchema,
    handle: ({actor, context, query}) =>
      listEventChanges(actor, context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/events/{id}',
    operationId: 'getEvent',
    summary: 'Get an event',
    access: ['events.view'],
    params: eventParamsSchema,
    status: 200,
    result: eventSchema,
    handle: ({actor, context, params}) =>
      getEvent(actor, context.database, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/acknowledgement',
    operationId: 'acknowledgeAlarm',
    summary: 'Acknowledge an alarm',
    access: ['events.acknowledge'],
    params: eventParamsSchema,
    body: acknowledgementRequestSchema,
    isIdempotent: true,
    status: 200,
    result: eventSchema,
    handle: ({actor, context, params, body}) =>
      acknowledgeAlarm(actor, context, {...params, ...body}),
  }),
  defineRoute({
    method: 'post',
    path: '/events/{id}/comments',
    operationId: 'commentOnAlarm',
    summary: 'Add a comment to an acknowledged alarm',
    access: ['events.acknowledge'],
    params: eventParamsSchema,
    body: commentRequestSchema,
    isIdempotent: true,
    status: 200,
    result: eventSchema,
    handle: ({actor, context, params, body}) =>
      commentOnAlarm(actor, context, {...params, ...body}),
  }),
  defineRoute({
    method: 'get',
    path: '/event-sources',
    operationId: 'listEventSources',
    summary: 'List the values of the sourceId filter',
    access: ['events.view'],
    getResultVersion: () => 'constant',
    status: 200,
    result: createPageSchema(eventSourceSchema),
    handle: ({actor, context}) =>
      createSinglePage(listVisibleEventSources(actor, context.installation)),
  }),
];
