import {createPageSchema} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {
  newReportScheduleSchema,
  reportScheduleSchema,
  reportScheduleStateSchema,
  reportScheduleUpdateSchema,
} from '../../reports/schedules/schemas.js';
import {
  createReportSchedule,
  deleteReportSchedule,
  listReportSchedules,
  setReportScheduleState,
  updateReportSchedule,
} from '../../reports/schedules/service.js';
import {defineRoute} from '../route.js';

export const reportScheduleRoutes = [
  defineRoute({
    method: 'get',
    path: '/report-schedules',
    operationId: 'listReportSchedules',
    summary:
      "List the operator's repeating reports, or all for an administrator",
    access: ['reports.request', 'reports.administer'],
    status: 200,
    result: createPageSchema(reportScheduleSchema),
    handle: ({actor, context}) => listReportSchedules(actor, context),
  }),
  defineRoute({
    method: 'post',
    path: '/report-schedules',
    operationId: 'createReportSchedule',
    summary: 'Repeat a report after each day, week or month',
    access: ['reports.request'],
    body: newReportScheduleSchema,
    isIdempotent: true,
    status: 201,
    result: reportScheduleSchema,
    handle: ({actor, context, body}) =>
      createReportSchedule(actor, context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/report-schedules/{id}',
    operationId: 'updateReportSchedule',
    summary:
      'Change the frequency, format and recipients of a repeating report',
    access: ['reports.request'],
    params: uuidParamsSchema,
    body: reportScheduleUpdateSchema,
    isIdempotent: true,
    status: 200,
    result: reportScheduleSchema,
    handle: ({actor, context, params, body}) =>
      updateReportSchedule(actor, context, params.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/report-schedules/{id}/state',
    operationId: 'setReportScheduleState',
    summary: 'Pause or resume a repeating report',
    access: ['reports.request', 'reports.administer'],
    params: uuidParamsSchema,
    body: reportScheduleStateSchema,
    isIdempotent: true,
    status: 200,
    result: reportScheduleSchema,
    handle: ({actor, context, params, body}) =>
      setReportScheduleState(actor, context, params.id, body.isPaused),
  }),
  defineRoute({
    method: 'delete',
    path: '/report-schedules/{id}',
    operationId: 'deleteReportSchedule',
    summary: 'Delete a repeating report',
    access: ['reports.request', 'reports.administer'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, params}) =>
      deleteReportSchedule(actor, context, params.id),
  }),
];
