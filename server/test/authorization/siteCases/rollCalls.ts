import {
  addPerson,
  deletePerson,
  putStatus,
  startNewRollCall,
} from '../../rollCalls/fixtures.js';
import type {RollCall} from '../../../src/rollCalls/schemas.js';
import {
  OTHER_SITE_ID,
  type CaseContext,
  type RouteCase,
  type SendRequest,
} from './support.js';

export const startOtherRollCall = ({admin}: CaseContext) =>
  startNewRollCall(admin);

function refusesRequest(
  createRequest: (rollCall: RollCall) => SendRequest,
): RouteCase {
  return {
    refuses: async context => createRequest(await startOtherRollCall(context)),
  };
}

export const ROLL_CALL_CASES: Record<string, RouteCase> = {
  listRollCalls: {
    async filters(context) {
      await startOtherRollCall(context);
      return api => api.get('/roll-calls');
    },
  },
  startRollCall: {
    refuses: () => api => api.post('/roll-calls').send({siteId: OTHER_SITE_ID}),
  },
  listRollCallPeople: refusesRequest(
    ({id}) =>
      api =>
        api.get(`/roll-calls/${id}/people`),
  ),
  addRollCallPerson: refusesRequest(
    ({id}) =>
      api =>
        api.post(`/roll-calls/${id}/people`).send({name: 'Sam', isSafe: true}),
  ),
  setRollCallPersonStatus: {
    async refuses(context) {
      const rollCall = await startOtherRollCall(context);
      const personId = await addPerson(context.admin, rollCall, 'Sam');
      return api => putStatus(api, rollCall, personId);
    },
  },
  removeRollCallPerson: {
    async refuses(context) {
      const rollCall = await startOtherRollCall(context);
      const personId = await addPerson(context.admin, rollCall, 'Sam');
      return api => deletePerson(api, rollCall, personId);
    },
  },
  getRollCallFile: refusesRequest(
    ({id}) =>
      api =>
        api.get(`/roll-calls/${id}/file?format=csv`),
  ),
  endRollCall: refusesRequest(
    ({id}) =>
      api =>
        api.post(`/roll-calls/${id}/end`).send({}),
  ),
};
