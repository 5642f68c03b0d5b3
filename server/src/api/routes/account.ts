import {
  accountSchema,
  passwordChangeSchema,
  reauthenticationSchema,
  twoStepConfirmationSchema,
} from '../../auth/accountSchemas.js';
import {
  changePassword,
  createTwoStepSetup,
  disableTwoStep,
  enableTwoStep,
  endOwnSessions,
  getAccount,
} from '../../auth/accountService.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {twoStepSetupSchema} from '../../common/twoStepSetup.js';
import {defineRoute} from '../route.js';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/account',
    operationId: 'getAccount',
    summary: 'Get your sessions and the state of your second step',
    access: 'signedIn',
    status: 200,
    result: accountSchema,
    handle: ({actor, context}) => getAccount(actor, context),
  }),
  defineRoute({
    method: 'post',
    path: '/account/password',
    operationId: 'changePassword',
    summary: 'Change your password and end your other sessions',
    access: 'signedIn',
    body: passwordChangeSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, body}) => changePassword(actor, context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/account/two-step-setup',
    operationId: 'createTwoStepSetup',
    summary: 'Create a key and recovery codes, valid once confirmed',
    access: 'signedIn',
    body: reauthenticationSchema,
    status: 201,
    result: twoStepSetupSchema,
    handle: ({actor, context, body}) =>
      createTwoStepSetup(actor, context, body),
  }),
  defineRoute({
    method: 'post',
    path: '/account/two-step-confirmation',
    operationId: 'enableTwoStep',
    summary: 'Confirm the latest key with a code, and end your other sessions',
    access: 'signedIn',
    body: twoStepConfirmationSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, body}) =>
      enableTwoStep(actor, context, body.code),
  }),
  defineRoute({
    method: 'post',
    path: '/account/two-step-removal',
    operationId: 'disableTwoStep',
    summary: 'Turn two-step sign-in off, unless it is required',
    access: 'signedIn',
    body: reauthenticationSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, body}) => disableTwoStep(actor, context, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/account/sessions',
    operationId: 'endOtherSessions',
    summary: 'End all your sessions except this one',
    access: 'signedIn',
    status: 204,
    handle: ({actor, context}) => endOwnSessions(actor, context),
  }),
  defineRoute({
    method: 'delete',
    path: '/account/sessions/{id}',
    operationId: 'endOwnSession',
    summary: 'End one of your sessions',
    access: 'signedIn',
    params: uuidParamsSchema,
    status: 204,
    handle: ({actor, context, params}) =>
      endOwnSessions(actor, context, params.id),
  }),
];
