import {
  createMute,
  getGroup,
  postGroupAcknowledgement,
  postMute,
} from '../../alarms/fixtures.js';
import {createEvent} from '../../support/events.js';
import {OTHER_DOOR_ID, type CaseContext, type RouteCase} from './support.js';

async function createOtherGroup({server, admin}: CaseContext) {
  await server.context.events.ingest([createEvent({sourceId: OTHER_DOOR_ID})]);
  return getGroup(admin, OTHER_DOOR_ID);
}

export const createOtherMute = ({admin}: CaseContext) =>
  createMute(admin, {sourceId: OTHER_DOOR_ID});

export const ALARM_CASES: Record<string, RouteCase> = {
  listAlarmGroups: {
    async filters(context) {
      await createOtherGroup(context);
      return api => api.get('/alarm-groups');
    },
  },
  acknowledgeAlarmGroup: {
    async refuses(context) {
      const group = await createOtherGroup(context);
      return api => postGroupAcknowledgement(api, group);
    },
  },
  listAlarmMutes: {
    async filters(context) {
      await createOtherMute(context);
      return api => api.get('/alarm-mutes');
    },
  },
  muteAlarms: {refuses: () => api => postMute(api, {sourceId: OTHER_DOOR_ID})},
  unmuteAlarms: {
    async refuses(context) {
      const {id} = await createOtherMute(context);
      return api => api.delete(`/alarm-mutes/${id}`);
    },
  },
};
