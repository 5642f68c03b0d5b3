import {IANAZone} from 'luxon';
import {z} from 'zod';
import {
  mediaMtxCameraSchema,
  mediaMtxSettingsSchema,
} from '../adapters/mediamtx/settings.js';
import {
  mqttPartitionSchema,
  mqttSettingsSchema,
} from '../adapters/mqtt/settings.js';
import {
  connectionSettingsSchema,
  networkSettingsSchema,
  wiringSettingsSchema,
} from '../adapters/uhppote/settings.js';
import {createTextSchema, equipmentIdSchema} from '../common/schemas.js';
import {scheduleSchema} from '../schedules/schedule.js';

const identityShape = {id: equipmentIdSchema, name: createTextSchema(1, 60)};

const accessPointShape = {
  ...identityShape,
  controllerId: equipmentIdSchema,
  unlockScheduleId: equipmentIdSchema.optional(),
};

const doorSchema = wiringSettingsSchema.extend({
  ...accessPointShape,
  siteId: equipmentIdSchema,
  cameraId: equipmentIdSchema.optional(),
});

const floorSchema = wiringSettingsSchema
  .pick({relayNumber: true, unlockSeconds: true, hasKeypad: true})
  .extend({...accessPointShape, label: createTextSchema(1, 4)});

const elevatorCabSchema = z.strictObject({
  ...identityShape,
  siteId: equipmentIdSchema,
  floors: z.array(floorSchema).min(1),
});

const partitionSchema = mqttPartitionSchema.extend({
  ...identityShape,
  siteId: equipmentIdSchema,
  cameraId: equipmentIdSchema.optional(),
});

const cameraSchema = mediaMtxCameraSchema.extend({
  ...identityShape,
  siteId: equipmentIdSchema,
});

export const siteFileSchema = z.strictObject({
  timeZone: z
    .string()
    .refine(
      name => IANAZone.isValidZone(name),
      'Expected an IANA time zone such as "Europe/London"',
    ),
  sites: z.array(z.strictObject(identityShape)).min(1),
  schedules: z.array(scheduleSchema).min(1),
  uhppote: networkSettingsSchema.prefault({}),
  controllers: z.array(connectionSettingsSchema.extend(identityShape)),
  doors: z.array(doorSchema),
  elevatorCabs: z.array(elevatorCabSchema).default([]),
  intrusion: z
    .strictObject({
      mqtt: mqttSettingsSchema,
      partitions: z.array(partitionSchema).min(1),
    })
    .optional(),
  video: z
    .strictObject({
      mediamtx: mediaMtxSettingsSchema,
      cameras: z.array(cameraSchema).min(1),
    })
    .optional(),
});

export type SiteFile = z.infer<typeof siteFileSchema>;

export type SiteFileIssue = {
  path: PropertyKey[];
  message: string;
  input?: unknown;
};
