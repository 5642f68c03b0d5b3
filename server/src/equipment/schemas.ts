import {z} from 'zod';

const liveStateShape = {
  updatedAt: z.iso.datetime().describe('When the reported state last changed'),
  revision: z
    .int()
    .describe('Rises with each change; values are not consecutive'),
};

const accessPointShape = {
  unlockScheduleName: z.string().nullable(),
  isOverridden: z
    .boolean()
    .describe("An operator's command replaces the schedule"),
  isLockedDown: z.boolean().describe('The site has an active lockdown'),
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
    unlockUntil: z.iso
      .datetime()
      .nullable()
      .describe('End of the timed unlock in progress'),
    cameraId: z.string().nullable(),
    ...accessPointShape,
    ...liveStateShape,
  })
  .meta({id: 'Door'});

export const floorSchema = z
  .object({
    id: z.string(),
    cabId: z.string(),
    label: z.string(),
    name: z.string(),
    state: z.enum(['secured', 'free', 'schedule']).meta({id: 'FloorState'}),
    isFree: z
      .boolean()
      .describe('The controller last reported that no card is needed'),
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
