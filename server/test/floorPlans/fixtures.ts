import {randomUUID} from 'node:crypto';
import type supertest from 'supertest';
import type {
  FloorPlan,
  FloorPlanImage,
  FloorPlanPin,
  FloorPlanUpdate,
  NewFloorPlan,
} from '../../src/floorPlans/schemas.js';
import {insertImage} from '../../src/floorPlans/images/repository.js';
import {createImage} from '../cards/fixtures.js';
import type {TestServer} from '../support/testServer.js';

export const SAMPLE_PNG = await createImage(40, 30).png().toBuffer();

export function buildDoorPin(targetId: string, x = 0.5): FloorPlanPin {
  return {targetType: 'door', targetId, x, y: 0.5};
}

export function postImage(api: supertest.Agent, content = SAMPLE_PNG) {
  return api.post('/floor-plan-images').type('image/png').send(content);
}

/** Stores an upload of the operator behind `api`, without the encoding process. */
export async function storeUpload(
  server: TestServer,
  api: supertest.Agent,
): Promise<FloorPlanImage> {
  const {body: session} = await api.get('/session');
  return insertImage(server.context.database, session.operatorId, {
    contentType: 'image/png',
    content: SAMPLE_PNG,
    width: 40,
    height: 30,
  });
}

export async function buildFloorPlan(
  server: TestServer,
  api: supertest.Agent,
  fields?: Partial<NewFloorPlan>,
): Promise<NewFloorPlan> {
  return {
    siteId: 'office',
    name: randomUUID(),
    imageId: (await storeUpload(server, api)).id,
    pins: [buildDoorPin('d12')],
    ...fields,
  };
}

export async function createFloorPlan(
  server: TestServer,
  api: supertest.Agent,
  fields?: Partial<NewFloorPlan>,
): Promise<FloorPlan> {
  const input = await buildFloorPlan(server, api, fields);
  return (await api.post('/floor-plans').send(input).expect(201)).body;
}

export function putFloorPlan(
  api: supertest.Agent,
  floorPlan: FloorPlan,
  changes?: Partial<FloorPlanUpdate>,
) {
  return api
    .put(`/floor-plans/${floorPlan.id}`)
    .send({...floorPlan, imageId: floorPlan.image.id, ...changes});
}
