import {z} from 'zod';
import {hasSiteAccess} from '../../authorization/siteAccess.js';
import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {scheduleSchema} from '../../schedules/schedule.js';
import {defineRoute} from '../route.js';

const siteSchema = z
  .object({id: z.string(), name: z.string()})
  .meta({id: 'Site'});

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
      createSinglePage(
        context.installation.sites
          .filter(({id}) => hasSiteAccess(actor, id))
          .map(({id, name}) => ({id, name})),
      ),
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
