import {z} from 'zod';
import {createPageSchema, createSinglePage} from '../../common/pagination.js';
import {uuidParamsSchema} from '../../common/schemas.js';
import {
  getFloorPlanImageFile,
  uploadFloorPlanImage,
} from '../../floorPlans/images/service.js';
import {getListVersion} from '../../floorPlans/listVersion.js';
import {
  floorPlanImageSchema,
  floorPlanSchema,
  floorPlanUpdateSchema,
  newFloorPlanSchema,
} from '../../floorPlans/schemas.js';
import {
  createFloorPlan,
  deleteFloorPlan,
  listFloorPlans,
  updateFloorPlan,
} from '../../floorPlans/service.js';
import {
  MAX_FLOOR_PLAN_UPLOAD_BYTE_COUNT,
  MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS,
} from '../../sharedRules/floorPlanLimits.js';
import {defineRoute} from '../route.js';

export const floorPlanRoutes = [
  defineRoute({
    method: 'get',
    path: '/floor-plans',
    operationId: 'listFloorPlans',
    summary: 'List the floor plans with their pins',
    access: ['doors.view', 'plans.edit'],
    getResultVersion: getListVersion,
    status: 200,
    result: createPageSchema(floorPlanSchema),
    handle: async ({actor, context}) =>
      createSinglePage(await listFloorPlans(actor, context)),
  }),
  defineRoute({
    method: 'post',
    path: '/floor-plans',
    operationId: 'createFloorPlan',
    summary: 'Create a floor plan from an uploaded image',
    access: ['plans.edit'],
    body: newFloorPlanSchema,
    isIdempotent: true,
    status: 201,
    result: floorPlanSchema,
    handle: ({actor, context, body}) => createFloorPlan(actor, context, body),
  }),
  defineRoute({
    method: 'put',
    path: '/floor-plans/{id}',
    operationId: 'updateFloorPlan',
    summary: "Change a floor plan's name, image and pins",
    access: ['plans.edit'],
    params: uuidParamsSchema,
    body: floorPlanUpdateSchema,
    isIdempotent: true,
    status: 200,
    result: floorPlanSchema,
    handle: ({actor, context, params, body}) =>
      updateFloorPlan(actor, context, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/floor-plans/{id}',
    operationId: 'deleteFloorPlan',
    summary: 'Delete a floor plan and its image',
    access: ['plans.edit'],
    params: uuidParamsSchema,
    isIdempotent: true,
    status: 204,
    handle: ({actor, context, params}) =>
      deleteFloorPlan(actor, context, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/floor-plan-images',
    operationId: 'uploadFloorPlanImage',
    summary: `Upload a PNG or JPEG of up to ${MAX_FLOOR_PLAN_UPLOAD_MEGAPIXELS} megapixels for a floor plan`,
    access: ['plans.edit'],
    body: z.instanceof(Buffer),
    rawBody: {
      contentType: 'image/png',
      otherContentType: 'image/jpeg',
      maxByteCount: MAX_FLOOR_PLAN_UPLOAD_BYTE_COUNT,
    },
    status: 201,
    result: floorPlanImageSchema,
    handle: ({actor, context, body}) =>
      uploadFloorPlanImage(actor, context, body),
  }),
  defineRoute({
    method: 'get',
    path: '/floor-plan-images/{id}',
    operationId: 'getFloorPlanImage',
    summary: "Read a floor plan's image, or an upload of one's own",
    access: ['doors.view', 'plans.edit'],
    params: uuidParamsSchema,
    status: 200,
    rawResultContentTypes: ['image/png', 'image/jpeg'],
    async handle({actor, context, params, response}) {
      const file = await getFloorPlanImageFile(actor, context, params.id);
      response.type(file.contentType).send(file.content);
    },
  }),
];
