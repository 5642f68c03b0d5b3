import {getActivity} from '../../dashboard/activity.js';
import {
  activitySchema,
  dashboardCountsSchema,
  siteCountsSchema,
} from '../../dashboard/schemas.js';
import {getDashboardCounts} from '../../dashboard/service.js';
import {getSiteCounts} from '../../dashboard/siteCounts.js';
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
  defineRoute({
    method: 'get',
    path: '/site-counts',
    operationId: 'getSiteCounts',
    summary: "Get the tasks' counts for each of the operator's sites",
    access: 'signedIn',
    status: 200,
    result: siteCountsSchema,
    handle: ({actor, context}) => getSiteCounts(actor, context),
  }),
  defineRoute({
    method: 'get',
    path: '/activity',
    operationId: 'getActivity',
    summary:
      'Get the entries, denials and alarms of the last 24 hours, as of at most 10 s ago',
    access: ['events.view'],
    status: 200,
    result: activitySchema,
    handle: ({actor, context}) => getActivity(actor, context),
  }),
];
