import {
  sessionRevocationSchema,
  sessionSchema,
  signInRequestSchema,
  signInResultSchema,
} from '../../auth/schemas.js';
import {
  describeSession,
  revokeSession,
  signOut,
} from '../../auth/sessionService.js';
import {signIn} from '../../auth/signInService.js';
import {defineRoute} from '../route.js';

export const authRoutes = [
  defineRoute({
    method: 'post',
    path: '/sign-in',
    operationId: 'signIn',
    summary: 'Start a session',
    access: 'public',
    body: signInRequestSchema,
    status: 200,
    result: signInResultSchema,
    handle: ({context, body, request}) =>
      signIn(context, request.ip ?? '', body),
  }),
  defineRoute({
    method: 'get',
    path: '/session',
    operationId: 'getSession',
    summary: 'Get the current operator, permissions and server clock',
    access: 'signedIn',
    status: 200,
    result: sessionSchema,
    handle: ({actor, context}) => describeSession(actor, context),
  }),
  defineRoute({
    method: 'post',
    path: '/sign-out',
    operationId: 'signOut',
    summary: 'End the session and close its sockets',
    access: 'signedIn',
    status: 204,
    handle: ({actor, context}) => signOut(actor, context),
  }),
  defineRoute({
    method: 'post',
    path: '/session-revocations',
    operationId: 'revokeSession',
    summary: 'End a session without its token',
    access: 'public',
    body: sessionRevocationSchema,
    status: 204,
    handle: ({context, body}) => revokeSession(context, body.revocationToken),
  }),
];
