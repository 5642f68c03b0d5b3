import {
  createOperatorByApi,
  postOperator,
  putOperator,
} from '../../operators/fixtures.js';
import {
  OTHER_SITE_ID,
  OWN_SESSION,
  OWN_SITE_ID,
  type CaseContext,
  type RouteCase,
} from './support.js';

function createOtherOperator({admin}: CaseContext) {
  return createOperatorByApi(admin, {siteIds: [OTHER_SITE_ID]});
}

function defineActionCase(
  method: 'post' | 'put' | 'delete',
  resource: string,
  body?: object,
): RouteCase {
  return {
    async refuses(context) {
      const {id} = await createOtherOperator(context);
      return api => api[method](`/operators/${id}/${resource}`).send(body);
    },
  };
}

export const OPERATOR_CASES: Record<string, RouteCase> = {
  getAccount: OWN_SESSION,
  changePassword: OWN_SESSION,
  createTwoStepSetup: OWN_SESSION,
  enableTwoStep: OWN_SESSION,
  disableTwoStep: OWN_SESSION,
  endOtherSessions: OWN_SESSION,
  endOwnSession: OWN_SESSION,
  listRoles: {exemption: 'Roles are the same in every installation'},
  listOperators: {
    async filters(context) {
      await createOtherOperator(context);
      return api => api.get('/operators');
    },
  },
  createOperator: {
    refuses: () => api => postOperator(api, {siteIds: [OTHER_SITE_ID]}),
  },
  updateOperator: {
    async refuses(context) {
      const operator = await createOtherOperator(context);
      return api => putOperator(api, operator, {siteIds: [OWN_SITE_ID]});
    },
  },
  setOperatorState: defineActionCase('put', 'state', {isDisabled: true}),
  resetPassword: defineActionCase('post', 'password-reset'),
  resetTwoStep: defineActionCase('delete', 'two-step'),
  unlockOperator: defineActionCase('delete', 'lockout'),
  endOperatorSessions: defineActionCase('delete', 'sessions'),
};
