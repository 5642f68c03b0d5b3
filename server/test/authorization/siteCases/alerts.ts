import {createRule, postRule} from '../../alerts/fixtures.js';
import {
  OTHER_DOOR_ID,
  OTHER_SITE_ID,
  OWN_SITE_ID,
  type RouteCase,
  type SendRequest,
} from './support.js';

const OTHER_RULE = {siteIds: [OTHER_SITE_ID], doorIds: [OTHER_DOOR_ID]};

function refusesOtherRule(
  createRequest: (path: string, rule: object) => SendRequest,
): RouteCase {
  return {
    async refuses({admin}) {
      const rule = await createRule(admin, OTHER_RULE);
      return createRequest(`/alert-rules/${rule.id}`, rule);
    },
  };
}

export const ALERT_CASES: Record<string, RouteCase> = {
  getAlertChannels: {exemption: 'All sites share the webhooks'},
  listAlertRules: {
    async filters({admin}) {
      await createRule(admin, OTHER_RULE);
      return api => api.get('/alert-rules');
    },
  },
  createAlertRule: {refuses: () => api => postRule(api, OTHER_RULE)},
  updateAlertRule: refusesOtherRule(
    (path, rule) => api =>
      api.put(path).send({...rule, siteIds: [OWN_SITE_ID], doorIds: null}),
  ),
  deleteAlertRule: refusesOtherRule(path => api => api.delete(path)),
  sendTestAlert: refusesOtherRule(path => api => api.post(`${path}/tests`)),
  listAlertMessages: refusesOtherRule(
    path => api => api.get(`${path}/messages`),
  ),
};
