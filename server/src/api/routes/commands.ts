import {
  commandReceiptSchema,
  commandRequestSchema,
} from '../../commands/schemas.js';
import {
  PERMISSION_BY_TARGET_TYPE,
  submitCommand,
} from '../../commands/service.js';
import {defineRoute} from '../route.js';

export const commandRoutes = [
  defineRoute({
    method: 'post',
    path: '/commands',
    operationId: 'submitCommand',
    summary:
      "Command doors, floors or partitions. Each target's confirmation or rejection follows on the socket.",
    access: Object.values(PERMISSION_BY_TARGET_TYPE),
    body: commandRequestSchema,
    status: 202,
    result: commandReceiptSchema,
    handle: ({actor, context, body}) => submitCommand(actor, context, body),
  }),
];
