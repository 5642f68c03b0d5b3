import {onTestFinished} from 'vitest';
import {createCommand} from '../../support/equipment.js';
import {storeEvent} from '../../support/events.js';
import {
  filtersList,
  OTHER_DOOR_ID,
  OTHER_SITE_ID,
  type CaseContext,
  type RouteCase,
} from './support.js';

const PLAYBACK_TOKEN = {
  exemption: 'Needs a token of createPlayback, which ends with the site',
};

function endLockdownsAfterTest({admin, server}: CaseContext) {
  onTestFinished(async () => {
    for (const {id} of server.context.equipment.listLockdowns()) {
      await admin.delete(`/lockdowns/${id}`);
    }
  });
}

export async function startOtherLockdown(context: CaseContext) {
  endLockdownsAfterTest(context);
  const {body} = await context.admin
    .post('/lockdowns')
    .send({siteId: OTHER_SITE_ID})
    .expect(201);
  return String(body.id);
}

export const EQUIPMENT_CASES: Record<string, RouteCase> = {
  listSites: filtersList('/sites'),
  listSchedules: {exemption: 'All sites share the schedules'},
  listEquipment: filtersList('/equipment'),
  listDoors: filtersList('/doors'),
  listElevatorCabs: filtersList('/elevator-cabs'),
  listPartitions: filtersList('/partitions'),
  listAccessPoints: filtersList('/access-points'),
  getDashboardCounts: {
    async filters({server}) {
      await storeEvent(server, {sourceId: OTHER_DOOR_ID});
      return api => api.get('/dashboard-counts');
    },
  },
  getSiteCounts: filtersList('/site-counts'),
  getActivity: filtersList('/activity'),
  submitCommand: {
    refuses: () => api =>
      api
        .post('/commands')
        .send(createCommand({action: 'lock', targetIds: [OTHER_DOOR_ID]})),
  },
  listLockdowns: {
    async filters(context) {
      await startOtherLockdown(context);
      return api => api.get('/lockdowns');
    },
  },
  listLockdownCardCounts: {
    filters: async () => api => api.get('/lockdown-card-counts'),
  },
  startLockdown: {
    refuses(context) {
      endLockdownsAfterTest(context);
      return api => api.post('/lockdowns').send({siteId: OTHER_SITE_ID});
    },
  },
  endLockdown: {
    async refuses(context) {
      const id = await startOtherLockdown(context);
      return api => api.delete(`/lockdowns/${id}`);
    },
  },
  listCameras: filtersList('/cameras'),
  createPlayback: {
    refuses: () => api => api.post('/cameras/lobby-camera/playback').send({}),
  },
  getPlayerPage: PLAYBACK_TOKEN,
  getClip: PLAYBACK_TOKEN,
  getLiveFile: PLAYBACK_TOKEN,
};
