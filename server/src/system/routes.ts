import {z} from 'zod';
import {ProblemError} from '../http/problem.js';
import {defineRoute} from '../http/route.js';
import {isDatabaseReachable} from './repository.js';
import {getServerInfo, serverInfoSchema} from './serverInfo.js';

export const systemRoutes = [
  defineRoute({
    method: 'get',
    path: '/server-info',
    operationId: 'getServerInfo',
    summary: 'Get the API version and the licensed modules',
    access: 'public',
    status: 200,
    result: serverInfoSchema,
    handle: ({context}) => getServerInfo(context),
  }),
  defineRoute({
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the server reaches its database',
    access: 'public',
    status: 200,
    result: z.object({status: z.literal('ok')}),
    handle: async ({context}) => {
      if (!(await isDatabaseReachable(context.database))) {
        throw new ProblemError(
          'DATABASE_UNAVAILABLE',
          'PostgreSQL does not respond',
        );
      }
      return {status: 'ok' as const};
    },
  }),
];
