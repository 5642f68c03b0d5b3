import {
  commandReceiptSchema,
  commandRequestSchema,
} from '../../commands/schemas.js';
import {submitCommand} from '../../commands/service.js';
import {defineRoute} from '../route.js';

export const commandRoutes = [
  defineRoute({
    method: 'post',
    path: '/commands',
    operationId: 'submitCommand',
    summary:
      "Command doors, floors or partitions, with permission doors.control, elevators.control or intrusion.control. Each target's result follows on the socket.",
    // The service checks the permission, so that a refused attempt reaches the audit trail.
    access: 'signedIn',
    body: commandRequestSchema,
    status: 202,
    result: commandReceiptSchema,
    handle: ({actor, context, body}) => submitCommand(actor, context, body),
  }),
];
