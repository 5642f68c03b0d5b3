import {z} from 'zod';
import {checkHealth} from '../../system/health.js';
import {getServerInfo, serverInfoSchema} from '../../system/serverInfo.js';
import {defineRoute} from '../route.js';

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
    summary: 'Check that the server reaches its database and can write to it',
    access: 'public',
    status: 200,
    result: z.object({status: z.literal('ok')}),
    handle: ({context}) => checkHealth(context),
  }),
];
