import {z} from 'zod';
import {equipmentIdSchema} from '../common/schemas.js';

const cardPolicySchema = z
  .enum(['allValid', 'respondersOnly'])
  .describe(
    'Which cards still work. respondersOnly: those of levels with isResponder, at the doors and hours of these levels.',
  )
  .meta({id: 'CardPolicy'});

export const lockdownRequestSchema = z
  .object({
    siteId: equipmentIdSchema,
    cardPolicy: cardPolicySchema.default('allValid'),
  })
  .meta({id: 'LockdownRequest'});

export const lockdownSchema = z
  .object({
    id: z.uuid(),
    siteId: z.string(),
    siteName: z.string(),
    startedAt: z.iso.datetime(),
    startedBy: z.string(),
    cardPolicy: cardPolicySchema,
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

export type LockdownRequest = z.infer<typeof lockdownRequestSchema>;
export type Lockdown = z.infer<typeof lockdownSchema>;
export type LockdownMessage = z.infer<typeof lockdownMessageSchema>;
