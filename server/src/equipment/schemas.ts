import {z} from 'zod';
import {planStatusSchema} from '../calendar/planSchemas.js';

const liveStateShape = {
  updatedAt: z.iso.datetime().describe('When the reported state last changed'),
  revision: z
    .int()
    .describe('Rises with each change; values are not consecutive'),
};

const accessPointModeSchema = z
  .enum(['controlled', 'open'])
  .meta({id: 'AccessPointMode'});

const accessPointFaultSchema = z
  .enum(['relockUnavailable', 'notAdopted'])
  .describe(
    'relockUnavailable: the controller refused its own relock, so timed and scheduled unlocks do not open. ' +
      "notAdopted: the controller holds another system's cards, and counts as offline until `site adopt`.",
  )
  .meta({id: 'AccessPointFault'});

const cardRestrictionStateSchema = z
  .enum(['restricting', 'restricted', 'restoring'])
  .describe(
    'restricted: the controller has confirmed a responders-only lockdown. ' +
      'restricting and restoring: it has not yet confirmed its start or its end.',
  )
  .meta({id: 'CardRestrictionState'});

const accessPointShape = {
  controllerName: z.string(),
  unlockScheduleName: z.string().nullable(),
  unlockScheduleId: z.string().nullable(),
  plan: planStatusSchema,
  isUnlockPlanned: z
    .boolean()
    .describe('It would be open now without an override and a lockdown'),
  isOverridden: z
    .boolean()
    .describe("An operator's command replaces the schedule"),
  overrideMode: z
    .union([accessPointModeSchema, z.null()])
    .describe(
      'The override without an end, which applies again after a timed unlock',
    ),
  reportedMode: z
    .union([accessPointModeSchema, z.null()])
    .describe('The last known setting, also while offline'),
  isLockedDown: z.boolean().describe('The site has an active lockdown'),
  isSecured: z
    .boolean()
    .describe(
      'Online, with the relay off and no open contact. In a responders-only lockdown, also restricted.',
    ),
  cardRestrictionState: z.union([cardRestrictionStateSchema, z.null()]),
  fault: z.union([accessPointFaultSchema, z.null()]),
};

const doorStateSchema = z
  .enum([
    'locked',
    'unlocked',
    'unlockedTimed',
    'forced',
    'heldOpen',
    'offline',
  ])
  .meta({id: 'DoorState'});

export const doorSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    siteId: z.string(),
    siteName: z.string(),
    state: doorStateSchema,
    isContactOpen: z
      .boolean()
      .nullable()
      .describe('As last reported. Null without a door contact.'),
    unlockUntil: z.iso
      .datetime()
      .nullable()
      .describe('End of the timed unlock in progress'),
    cameraId: z.string().nullable(),
    ...accessPointShape,
    ...liveStateShape,
  })
  .meta({id: 'Door'});

const floorSchema = z
  .object({
    id: z.string(),
    cabId: z.string(),
    siteId: z.string(),
    label: z.string(),
    name: z.string(),
    state: z.enum(['secured', 'free', 'schedule']).meta({id: 'FloorState'}),
    isFree: z
      .boolean()
      .describe('The relay was last reported active, so no card is needed'),
    isOffline: z.boolean(),
    ...accessPointShape,
    ...liveStateShape,
  })
  .meta({id: 'Floor'});

export const elevatorCabSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    siteId: z.string(),
    siteName: z.string(),
    floors: z.array(floorSchema).describe('Top floor first'),
  })
  .meta({id: 'ElevatorCab'});

export const partitionSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    siteId: z.string(),
    siteName: z.string(),
    state: z
      .enum(['armed', 'disarmed', 'alarm', 'trouble'])
      .describe('A partition in trouble rejects commands')
      .meta({id: 'PartitionState'}),
    cameraId: z.string().nullable(),
    ...liveStateShape,
  })
  .meta({id: 'Partition'});

export const accessPointSummarySchema = z
  .object({
    id: z.string(),
    type: z.enum(['door', 'floor']),
    name: z.string().describe("A floor's name omits its cab and label"),
    siteId: z.string(),
    siteName: z.string(),
    cabId: z.string().nullable(),
    cabName: z.string().nullable(),
    label: z.string().nullable(),
  })
  .meta({id: 'AccessPoint'});

const commandIdSchema = z
  .string()
  .optional()
  .describe('The command that this state confirms, whatever the revision');

export const doorMessageSchema = z
  .object({
    kind: z.literal('door'),
    ...doorSchema.shape,
    commandId: commandIdSchema,
  })
  .meta({id: 'DoorMessage'});

export const floorMessageSchema = z
  .object({
    kind: z.literal('floor'),
    ...floorSchema.shape,
    commandId: commandIdSchema,
  })
  .meta({id: 'FloorMessage'});

export const partitionMessageSchema = z
  .object({
    kind: z.literal('partition'),
    ...partitionSchema.shape,
    commandId: commandIdSchema,
  })
  .meta({id: 'PartitionMessage'});

export type AccessPointFault = z.infer<typeof accessPointFaultSchema>;
export type CardRestrictionState = z.infer<typeof cardRestrictionStateSchema>;
export type Door = z.infer<typeof doorSchema>;
export type DoorState = z.infer<typeof doorStateSchema>;
export type Floor = z.infer<typeof floorSchema>;
export type ElevatorCab = z.infer<typeof elevatorCabSchema>;
export type Partition = z.infer<typeof partitionSchema>;
export type AccessPointSummary = z.infer<typeof accessPointSummarySchema>;
export type AccessPointMessage = z.infer<
  typeof doorMessageSchema | typeof floorMessageSchema
>;
export type PartitionMessage = z.infer<typeof partitionMessageSchema>;
