import {
  alertChannelsSchema,
  alertMessageSchema,
  alertRuleSchema,
  alertRuleUpdateSchema,
  newAlertRuleSchema,
} from '../../alerts/schemas.js';
import {
  createAlertRule,
  deleteAlertRule,
  getAlertChannels,
  listAlertMessages,
  listAlertRules,
  sendTestAlert,
  updateAlertRule,
} from '../../alerts/service.js';
import {createPageSchema, pageQuerySchema} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {defineRoute} from '../route.js';

export const alertRoutes = [
  defineRoute({
    method: 'get',
    path: '/alert-channels',
    operationId: 'getAlertChannels',
    summary: "List the site file's webhooks, and say whether mail is set up",
    access: ['alerts.edit'],
    status: 200,
    result: alertChannelsSchema,
    handle: ({context}) => getAlertChannels(context),
  }),
  defineRoute({
    method: 'get',
    path: '/alert-rules',
    operationId: 'listAlertRules',
    summary: 'List the alert rules, each with what keeps it from working',
    access: ['alerts.edit'],
    status: 200,
    result: createPageSchema(alertRuleSchema),
    handle: ({actor, context}) => listAlertRules(actor, context),
  }),
  defineRoute({
    method: 'post',
    path: '/alert-rules',
    operationId: 'createAlertRule',
    summary: 'Create an alert rule. Also needs events.view.',
    access: ['alerts.edit'],
    body: newAlertRuleSchema,
    isIdempotent: true,
    status: 201,
    result: alertRuleSchema,
    handle: ({actor, context, body}) => createAlertRule(actor, context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/alert-rules/{id}',
    operationId: 'updateAlertRule',
    summary: 'Edit an alert rule. Also needs events.view.',
    access: ['alerts.edit'],
    params: uuidParamsSchema,
    body: alertRuleUpdateSchema,
    isIdempotent: true,
    status: 200,
    result: alertRuleSchema,
    handle: ({actor, context, params, body}) =>
      updateAlertRule(actor, context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/alert-rules/{id}',
    operationId: 'deleteAlertRule',
    summary: 'Delete an alert rule, with its log and its pending deliveries',
    access: ['alerts.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, params}) =>
      deleteAlertRule(actor, context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/alert-rules/{id}/tests',
    operationId: 'sendTestAlert',
    summary: "Queue a test message for all of a rule's recipients",
    access: ['alerts.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 202,
    result: alertMessageSchema,
    handle: ({actor, context, params}) =>
      sendTestAlert(actor, context, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/alert-rules/{id}/messages',
    operationId: 'listAlertMessages',
    summary:
      "List a rule's messages with their deliveries, newest first. Also needs events.view.",
    access: ['alerts.edit'],
    params: uuidParamsSchema,
    query: pageQuerySchema,
    status: 200,
    result: createPageSchema(alertMessageSchema),
    handle: ({actor, context, params, query}) =>
      listAlertMessages(actor, context, params.id, query),
  }),
];
