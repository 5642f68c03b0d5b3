import {z} from 'zod';
import {scheduleSchema} from '../access/schedule.js';
import {createPageSchema, createSinglePage} from '../http/pagination.js';
import {defineRoute} from '../http/route.js';

const siteSchema = z
  .object({id: z.string(), name: z.string()})
  .meta({id: 'Site'});

export const siteRoutes = [
  defineRoute({
    method: 'get',
    path: '/sites',
    operationId: 'listSites',
    summary: 'List the buildings',
    access: 'signedIn',
    status: 200,
    result: createPageSchema(siteSchema),
    handle: ({context}) =>
      createSinglePage(context.site.sites.map(({id, name}) => ({id, name}))),
  }),
  defineRoute({
    method: 'get',
    path: '/schedules',
    operationId: 'listSchedules',
    summary: 'List the schedules',
    access: ['levels.view', 'doors.view', 'elevators.view'],
    status: 200,
    result: createPageSchema(scheduleSchema),
    handle: ({context}) => createSinglePage(context.site.schedules),
  }),
];
