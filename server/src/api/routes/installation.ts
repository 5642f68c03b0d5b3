import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {listSites, siteSchema} from '../../installation/sites.js';
import {scheduleSchema} from '../../schedules/schedule.js';
import {defineRoute} from '../route.js';

export const installationRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites',
    operationId: 'listSites',
    summary: "List the operator's sites",
    access: 'signedIn',
    status: 200,
    result: createPageSchema(siteSchema),
    handle: ({actor, context}) =>
      createSinglePage(listSites(actor, context.installation)),
  }),
  defineRoute({
    method: 'get',
    path: '/schedules',
    operationId: 'listSchedules',
    summary: 'List the schedules',
    access: [
      'levels.view',
      'doors.view',
      'elevators.view',
      'calendar.edit',
      'alerts.edit',
    ],
    status: 200,
    result: createPageSchema(scheduleSchema),
    handle: ({context}) => createSinglePage(context.installation.schedules),
  }),
];
