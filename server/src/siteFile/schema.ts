import {IANAZone} from 'luxon';
import {z} from 'zod';
import {
  DEFAULT_DRIVER_NAME,
  driverNameSchema,
  DRIVERS_BY_NAME,
  driverSettingsShape,
} from '../adapters/drivers.js';
import {
  mediaMtxCameraSchema,
  mediaMtxSettingsSchema,
} from '../adapters/mediamtx/settings.js';
import {
  mqttPartitionSchema,
  mqttSettingsSchema,
} from '../adapters/mqtt/settings.js';
import {wiringSchema} from '../adapters/wiring.js';
import {createTextSchema, equipmentIdSchema} from '../common/schemas.js';
import {scheduleSchema} from '../schedules/schedule.js';
import {webhookEntrySchema} from './webhooks.js';

/** Each has a delivery worker. */
const MAX_WEBHOOK_COUNT = 20;

const identityShape = {id: equipmentIdSchema, name: createTextSchema(1, 60)};

/** Every key besides `id`, `name` and `driver` belongs to the driver, and ends up in `connection`. */
const controllerSchema = z
  .looseObject({
    ...identityShape,
    driver: driverNameSchema.default(DEFAULT_DRIVER_NAME),
  })
  .transform(({id, name, driver, ...driverKeys}, context) => {
    const result = DRIVERS_BY_NAME[driver].connectionSchema.safeParse(
      driverKeys,
      {reportInput: true},
    );
    if (result.success) {
      return {id, name, driver, connection: result.data};
    }
    for (const {path, message, input} of result.error.issues) {
      context.addIssue({code: 'custom', path, message, input});
    }
    return z.NEVER;
  });

const accessPointShape = {
  ...identityShape,
  controllerId: equipmentIdSchema,
  unlockScheduleId: equipmentIdSchema.optional(),
};

const doorSchema = wiringSchema
  .extend({
    ...accessPointShape,
    siteId: equipmentIdSchema,
    cameraId: equipmentIdSchema.optional(),
    isPinRequired: z.boolean().default(false),
    isFirstPersonInRequired: z.boolean().optional(),
    isAssemblyPoint: z.boolean().optional(),
  })
  .refine(door => door.unlockScheduleId || !door.isFirstPersonInRequired, {
    path: ['isFirstPersonInRequired'],
    message: 'Requires unlockScheduleId, since only a scheduled unlock waits',
  })
  .refine(door => door.hasKeypad || !door.isPinRequired, {
    path: ['isPinRequired'],
    message: 'Requires hasKeypad: true, or no PIN would be asked for',
  });

const floorSchema = wiringSchema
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
  sites: z
    .array(
      z.strictObject({
        ...identityShape,
        workingHoursScheduleId: equipmentIdSchema.optional(),
      }),
    )
    .min(1),
  schedules: z.array(scheduleSchema).min(1),
  ...driverSettingsShape,
  controllers: z.array(controllerSchema),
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
  webhooks: z.array(webhookEntrySchema).max(MAX_WEBHOOK_COUNT).default([]),
});

export type SiteFile = z.infer<typeof siteFileSchema>;

export type SiteFileIssue = {
  path: PropertyKey[];
  message: string;
  input?: unknown;
};
