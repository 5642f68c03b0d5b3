import {dashboardCountsSchema} from '../../dashboard/schemas.js';
import {getDashboardCounts} from '../../dashboard/service.js';
import {defineRoute} from '../route.js';

export const dashboardRoutes = [
  defineRoute({
    method: 'get',
    path: '/dashboard-counts',
    operationId: 'getDashboardCounts',
    summary: 'Get the counts of each task that the operator may open',
    access: 'signedIn',
    status: 200,
    result: dashboardCountsSchema,
    handle: ({actor, context}) => getDashboardCounts(actor, context),
  }),
];
