import {z} from 'zod';

/** How a door or floor is connected to its controller. A driver's `wiringLimitsSchema` narrows the ranges. */
export const wiringSchema = z.strictObject({
  relayNumber: z.int().min(1),
  unlockSeconds: z.int().min(1).default(5),
  hasKeypad: z.boolean().default(false),
  hasDoorContact: z.boolean().default(false),
  heldOpenSeconds: z.int().min(5).max(3600).default(30),
});

export type Wiring = z.infer<typeof wiringSchema> & {
  accessPointId: string;
  siteId: string;
};
