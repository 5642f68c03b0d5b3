import {z} from 'zod';
import {equipmentIdSchema} from '../common/schemas.js';

export const lockdownRequestSchema = z
  .object({siteId: equipmentIdSchema})
  .meta({id: 'LockdownRequest'});

export const lockdownSchema = z
  .object({
    id: z.uuid(),
    siteId: z.string(),
    siteName: z.string(),
    startedAt: z.iso.datetime(),
    startedBy: z.string(),
    isRecorded: z
      .boolean()
      .describe(
        'False while the lockdown is in effect and the database could not store it yet',
      ),
  })
  .meta({id: 'Lockdown'});

export const lockdownMessageSchema = z
  .object({
    kind: z.literal('lockdown'),
    ...lockdownSchema.shape,
    isActive: z.boolean(),
  })
  .meta({id: 'LockdownMessage'});

export type Lockdown = z.infer<typeof lockdownSchema>;
export type LockdownMessage = z.infer<typeof lockdownMessageSchema>;
