import {
  buildFloorPlan,
  createFloorPlan,
  putFloorPlan,
} from '../../floorPlans/fixtures.js';
import type {CaseContext, RouteCase} from './support.js';

export function createOtherFloorPlan({server, admin}: CaseContext) {
  return createFloorPlan(server, admin);
}

export const FLOOR_PLAN_CASES: Record<string, RouteCase> = {
  listFloorPlans: {
    async filters(context) {
      await createOtherFloorPlan(context);
      return api => api.get('/floor-plans');
    },
  },
  createFloorPlan: {
    async refuses({server, admin}) {
      const input = await buildFloorPlan(server, admin);
      return api => api.post('/floor-plans').send(input);
    },
  },
  updateFloorPlan: {
    async refuses(context) {
      const floorPlan = await createOtherFloorPlan(context);
      return api => putFloorPlan(api, floorPlan);
    },
  },
  deleteFloorPlan: {
    async refuses(context) {
      const {id} = await createOtherFloorPlan(context);
      return api => api.delete(`/floor-plans/${id}`);
    },
  },
  getFloorPlanImage: {
    async refuses(context) {
      const {image} = await createOtherFloorPlan(context);
      return api => api.get(`/floor-plan-images/${image.id}`);
    },
  },
  uploadFloorPlanImage: {
    exemption: 'An upload has no site until a plan uses it',
  },
};
