import {listMutes, muteAlarms, unmuteAlarms} from '../../alarmMutes/service.js';
import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {
  alarmGroupPageSchema,
  alarmGroupQuerySchema,
  groupAcknowledgementRequestSchema,
  groupAcknowledgementSchema,
} from '../../events/groupSchemas.js';
import {
  acknowledgeAlarmGroup,
  listAlarmGroups,
} from '../../events/groupService.js';
import {alarmMuteSchema, muteRequestSchema} from '../../events/muteSchemas.js';
import {eventParamsSchema} from '../../events/schemas.js';
import {defineRoute} from '../route.js';

export const alarmRoutes = [
  defineRoute({
    method: 'get',
    path: '/alarm-groups',
    operationId: 'listAlarmGroups',
    summary: 'List the unacknowledged alarms by source and type, worst first',
    access: ['events.view'],
    query: alarmGroupQuerySchema,
    status: 200,
    result: alarmGroupPageSchema,
    handle: ({actor, context, query}) => listAlarmGroups(actor, context, query),
  }),
  defineRoute({
    method: 'post',
    path: '/alarm-groups/{id}/acknowledgement',
    operationId: 'acknowledgeAlarmGroup',
    summary: "Acknowledge a group's alarms up to lastAlarmId",
    access: ['events.acknowledge'],
    params: eventParamsSchema,
    body: groupAcknowledgementRequestSchema,
    isIdempotent: true,
    status: 200,
    result: groupAcknowledgementSchema,
    handle: ({actor, context, params, body}) =>
      acknowledgeAlarmGroup(actor, context, {...params, ...body}),
  }),
  defineRoute({
    method: 'get',
    path: '/alarm-mutes',
    operationId: 'listAlarmMutes',
    summary: 'List the active mutes',
    access: ['events.view'],
    status: 200,
    result: createPageSchema(alarmMuteSchema),
    handle: async ({actor, context}) =>
      createSinglePage(await listMutes(actor, context)),
  }),
  defineRoute({
    method: 'post',
    path: '/alarm-mutes',
    operationId: 'muteAlarms',
    summary: 'Mute one alarm type at one source, or replace that mute',
    access: ['events.acknowledge'],
    body: muteRequestSchema,
    isIdempotent: true,
    status: 201,
    result: alarmMuteSchema,
    handle: ({actor, context, body}) => muteAlarms(actor, context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/alarm-mutes/{id}',
    operationId: 'unmuteAlarms',
    summary: 'End a mute, and raise its alarm if the condition remains',
    access: ['events.acknowledge'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, params}) =>
      unmuteAlarms(actor, context, params.id),
  }),
];
