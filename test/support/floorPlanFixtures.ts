import type {FloorPlan, FloorPlanPin} from '../../src/api/floorPlans';
import type {Schemas} from '../../src/api/types';
import {buildPage} from './builders';
import {DOORS, openDoors} from './doorFixtures';
import {createEquipmentServer} from './equipmentFixtures';
import {pressToggle} from './steps';

export const IMAGE_BYTES = new Uint8Array([0x89, 0x50, 0x4e, 0x47]).buffer;
export const IMAGE_URI = 'data:image/png;base64,iVBORw==';

export function buildPin(targetId: string, x = 0.5): FloorPlanPin {
  return {targetType: 'door', targetId, x, y: 0.5};
}

export function buildFloorPlan(fields?: Partial<FloorPlan>): FloorPlan {
  return {
    id: 'plan-1',
    siteId: 'office',
    name: 'Floor 1',
    image: {id: 'image-1', width: 600, height: 400},
    pins: [buildPin('d12'), buildPin('d8', 0.25)],
    revision: 1,
    ...fields,
  };
}

type Options = {
  doors?: Schemas['Door'][];
  floorPlans?: FloorPlan[];
  session?: Partial<Schemas['Session']>;
};

export function createFloorPlanServer({
  doors = DOORS,
  floorPlans = [buildFloorPlan()],
}: Options = {}) {
  const server = createEquipmentServer({doors});
  server.respond('GET /floor-plans', buildPage(floorPlans));
  for (const {image} of floorPlans) {
    server.respond(`GET /floor-plan-images/${image.id}`, IMAGE_BYTES);
  }
  return server;
}

export async function openFloorPlan(options?: Options) {
  const app = await openDoors(createFloorPlanServer(options), options?.session);
  await pressToggle('radio', 'Plan');
  return app;
}
