import {beforeAll, describe, expect, it} from 'vitest';
import {demoInstallation} from '../../dev/demoInstallation.js';
import {ALL_SITES} from '../../src/authorization/siteAccess.js';
import {listFloorPlans} from '../../src/floorPlans/service.js';
import {
  MAX_FLOOR_PLAN_COUNT_PER_SITE,
  MAX_FLOOR_PLAN_UPLOAD_BYTE_COUNT,
} from '../../src/sharedRules/floorPlanLimits.js';
import {
  signInOperator,
  signInSiteOperator,
  type SignedInOperator,
} from '../support/operators.js';
import {connectSocket} from '../support/sockets.js';
import {shareTestServer} from '../support/testServer.js';
import {
  buildDoorPin,
  buildFloorPlan,
  createFloorPlan,
  postImage,
  putFloorPlan,
  SAMPLE_PNG,
  storeUpload,
} from './fixtures.js';

const server = shareTestServer();
let api: SignedInOperator['api'];
let token: string;

beforeAll(async () => {
  ({api, token} = await signInOperator(server));
});

const getImage = (imageId: string, client = api) =>
  client.get(`/floor-plan-images/${imageId}`);

async function postFloorPlan(fields: Parameters<typeof buildFloorPlan>[2]) {
  return api
    .post('/floor-plans')
    .send(await buildFloorPlan(server, api, fields));
}

describe('an upload', () => {
  it('is encoded, and readable by its uploader', async () => {
    const {body: image} = await postImage(api).expect(201);

    const response = await getImage(image.id);

    expect(image).toMatchObject({width: 40, height: 30});
    expect(response.type).toBe('image/png');
  });

  it.each([
    ['a PDF', Buffer.from('%PDF-1.7'), 'INVALID_IMAGE'],
    ['a truncated PNG', SAMPLE_PNG.subarray(0, 60), 'INVALID_IMAGE'],
    [
      'a body over the limit',
      Buffer.alloc(MAX_FLOOR_PLAN_UPLOAD_BYTE_COUNT + 1),
      'BODY_TOO_LARGE',
    ],
  ])('of %s is refused', async (_name, content, expectedCode) => {
    expect((await postImage(api, content)).body.code).toBe(expectedCode);
  });

  it('is neither readable nor usable by another operator', async () => {
    const other = await signInOperator(server);
    const {id: imageId} = await storeUpload(server, other.api);

    expect((await getImage(imageId)).status).toBe(404);
    expect((await postFloorPlan({imageId})).body.code).toBe(
      'UNKNOWN_FLOOR_PLAN_IMAGE',
    );
  });

  it('deletes the oldest unused upload beyond five, and no used one', async () => {
    const {image: usedImage} = await createFloorPlan(server, api);
    const oldestUpload = await storeUpload(server, api);
    for (let index = 0; index < 4; index++) {
      await storeUpload(server, api);
    }

    await postImage(api).expect(201);

    expect((await getImage(oldestUpload.id)).status).toBe(404);
    expect((await getImage(usedImage.id)).status).toBe(200);
  });
});

describe('a floor plan', () => {
  it("is listed, with its image, for another operator of the plan's site", async () => {
    const floorPlan = await createFloorPlan(server, api);
    const other = await signInSiteOperator(server, ['office']);

    const {body} = await other.api.get('/floor-plans');

    expect(body.items).toContainEqual(floorPlan);
    expect((await getImage(floorPlan.image.id, other.api)).body).toEqual(
      SAMPLE_PNG,
    );
  });

  it('reaches the consoles whole in one message', async () => {
    const {messages} = await connectSocket(server, token);

    const floorPlan = await createFloorPlan(server, api);

    await expect
      .poll(() => messages)
      .toContainEqual(expect.objectContaining({kind: 'floorPlan', floorPlan}));
  });

  it.each([
    ["another site's door", [buildDoorPin('d18')], 'UNKNOWN_PIN_TARGET'],
    [
      'a camera as a door',
      [buildDoorPin('lobby-camera')],
      'UNKNOWN_PIN_TARGET',
    ],
    [
      'one door twice',
      [buildDoorPin('d1'), buildDoorPin('d1')],
      'INVALID_REQUEST',
    ],
    ['a pin outside the image', [buildDoorPin('d1', 1.01)], 'INVALID_REQUEST'],
  ])('with %s is refused', async (_name, pins, expectedCode) => {
    expect((await postFloorPlan({pins})).body.code).toBe(expectedCode);
  });

  it('needs a name that is unique in its site, in any letter case', async () => {
    await createFloorPlan(server, api, {name: 'Ground floor'});

    const {body} = await postFloorPlan({name: 'GROUND FLOOR'});

    expect(body.code).toBe('FLOOR_PLAN_NAME_IN_USE');
  });

  it("cannot take another plan's image", async () => {
    const {image} = await createFloorPlan(server, api);

    const {body} = await postFloorPlan({imageId: image.id});

    expect(body.code).toBe('UNKNOWN_FLOOR_PLAN_IMAGE');
  });

  it("is refused beyond the site's limit", async () => {
    const fields = {siteId: 'warehouse', pins: []};
    for (let index = 0; index < MAX_FLOOR_PLAN_COUNT_PER_SITE; index++) {
      await createFloorPlan(server, api, fields);
    }

    expect((await postFloorPlan(fields)).body.code).toBe(
      'TOO_MANY_FLOOR_PLANS',
    );
  });

  it('refuses an update of an outdated revision', async () => {
    const floorPlan = await createFloorPlan(server, api);
    await putFloorPlan(api, floorPlan, {pins: []}).expect(200);

    const {body} = await putFloorPlan(api, floorPlan);

    expect(body.code).toBe('REVISION_CONFLICT');
  });

  it('deletes the image that an update replaces', async () => {
    const floorPlan = await createFloorPlan(server, api);
    const {id: imageId} = await storeUpload(server, api);

    await putFloorPlan(api, floorPlan, {imageId}).expect(200);

    expect((await getImage(floorPlan.image.id)).status).toBe(404);
  });

  it('is deleted with its image', async () => {
    const floorPlan = await createFloorPlan(server, api);

    await api.delete(`/floor-plans/${floorPlan.id}`).expect(204);

    const {body} = await api.get('/floor-plans');
    expect(body.items).not.toContainEqual(floorPlan);
    expect((await getImage(floorPlan.image.id)).status).toBe(404);
  });

  it('audits added and moved pins by name', async () => {
    const floorPlan = await createFloorPlan(server, api);

    await putFloorPlan(api, floorPlan, {
      pins: [buildDoorPin('d12', 0.1), buildDoorPin('d1')],
    });

    const {body} = await api.get(`/audit-entries?targetId=${floorPlan.id}`);
    expect(body.items[0]).toMatchObject({
      action: 'updateFloorPlan',
      before: {pins: ['Server room']},
      after: {pins: ['Front lobby', 'Server room'], movedPins: ['Server room']},
    });
  });

  it('is listed as changed after an earlier list was cached', async () => {
    const floorPlan = await createFloorPlan(server, api);
    await api.get('/floor-plans').expect(200);

    const {body: changedPlan} = await putFloorPlan(api, floorPlan, {pins: []});

    const {body} = await api.get('/floor-plans');
    expect(body.items).toContainEqual(changedPlan);
  });

  it('omits the pin of a door that the site file moved to another site', async () => {
    const {id} = await createFloorPlan(server, api);
    const doors = demoInstallation.doors.map(door => ({
      ...door,
      siteId: 'warehouse',
    }));

    const floorPlans = await listFloorPlans(ALL_SITES, {
      database: server.context.database,
      installation: {...demoInstallation, doors},
    });

    expect(floorPlans.find(floorPlan => floorPlan.id === id)?.pins).toEqual([]);
  });
});
