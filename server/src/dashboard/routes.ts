import {defineRoute} from '../http/route.js';
import {dashboardCountsSchema} from './schemas.js';
import {getDashboardCounts} from './service.js';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/dashboard-counts',
    operationId: 'getDashboardCounts',
    summary: 'Get the figure of each task that the operator may open',
    access: 'signedIn',
    status: 200,
    result: dashboardCountsSchema,
    handle: ({actor, context}) => getDashboardCounts(actor, context),
  }),
];
