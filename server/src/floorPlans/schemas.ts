import {z} from 'zod';
import {revisionSchema} from '../common/revision.js';
import {createTextSchema, equipmentIdSchema} from '../common/schemas.js';
import {
  MAX_FLOOR_PLAN_NAME_LENGTH,
  MAX_FLOOR_PLAN_PIN_COUNT,
} from '../sharedRules/floorPlanLimits.js';

const fractionSchema = z.number().min(0).max(1);

const pinSchema = z
  .object({
    targetType: z.enum(['door', 'camera']),
    targetId: equipmentIdSchema,
    x: fractionSchema.describe("From the image's left edge (0) to its right"),
    y: fractionSchema.describe("From the image's top edge (0) to its bottom"),
  })
  .meta({id: 'FloorPlanPin'});

export const floorPlanImageSchema = z
  .object({id: z.uuid(), width: z.int(), height: z.int()})
  .describe('The content of an id never changes. Sizes are in pixels.')
  .meta({id: 'FloorPlanImage'});

const editableFields = {
  name: createTextSchema(1, MAX_FLOOR_PLAN_NAME_LENGTH),
  imageId: z
    .uuid()
    .toLowerCase()
    .describe("The plan's current image, or one that the operator uploaded"),
  pins: z
    .array(pinSchema)
    .max(MAX_FLOOR_PLAN_PIN_COUNT)
    .refine(
      pins => new Set(pins.map(pin => pin.targetId)).size === pins.length,
      'Expected each targetId at most once',
    ),
};

export const newFloorPlanSchema = z
  .object({siteId: equipmentIdSchema, ...editableFields})
  .meta({id: 'NewFloorPlan'});

export const floorPlanUpdateSchema = z
  .object({...editableFields, revision: revisionSchema})
  .meta({id: 'FloorPlanUpdate'});

export const floorPlanSchema = z
  .object({
    id: z.uuid(),
    siteId: z.string(),
    name: z.string(),
    image: floorPlanImageSchema,
    pins: z.array(pinSchema),
    revision: z.int(),
  })
  .meta({id: 'FloorPlan'});

export const floorPlanMessageSchema = z
  .object({
    kind: z.literal('floorPlan'),
    id: z.uuid(),
    siteId: z.string(),
    floorPlan: floorPlanSchema.optional(),
  })
  .describe(
    'One floor plan changed. `floorPlan` is absent when it was deleted.',
  )
  .meta({id: 'FloorPlanMessage'});

export type FloorPlan = z.infer<typeof floorPlanSchema>;
export type FloorPlanImage = z.infer<typeof floorPlanImageSchema>;
export type FloorPlanMessage = z.infer<typeof floorPlanMessageSchema>;
export type FloorPlanPin = z.infer<typeof pinSchema>;
export type FloorPlanUpdate = z.infer<typeof floorPlanUpdateSchema>;
export type NewFloorPlan = z.infer<typeof newFloorPlanSchema>;
