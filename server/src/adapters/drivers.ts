import {z} from 'zod';
import type {AccessControlDriver} from './driver.js';
import {uhppoteDriver} from './uhppote/index.js';

export const driverNameSchema = z.enum(['uhppote']);

export type DriverName = z.infer<typeof driverNameSchema>;

export const DEFAULT_DRIVER_NAME: DriverName = 'uhppote';

export const DRIVERS_BY_NAME: Record<DriverName, AccessControlDriver> = {
  uhppote: uhppoteDriver,
};

export const driverSettingsShape = {
  uhppote: uhppoteDriver.settingsSchema,
} satisfies Record<DriverName, z.ZodType>;
