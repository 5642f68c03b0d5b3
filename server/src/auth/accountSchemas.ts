import {z} from 'zod';
import {codeSchema, newPasswordSchema, passwordSchema} from './schemas.js';

const accountSessionSchema = z
  .object({
    id: z.uuid(),
    deviceName: z.string().nullable(),
    isCurrent: z.boolean(),
    signedInAt: z.iso.datetime().nullable(),
    lastSeenAt: z.iso.datetime(),
  })
  .meta({id: 'AccountSession'});

export const accountSchema = z
  .object({
    isTwoStepRequired: z.boolean(),
    twoStepEnabledAt: z.iso.datetime().nullable(),
    recoveryCodeCount: z.int().describe('The unused ones'),
    sessions: z.array(accountSessionSchema),
  })
  .meta({id: 'Account'});

export const passwordChangeSchema = z
  .object({currentPassword: passwordSchema, newPassword: newPasswordSchema})
  .meta({id: 'PasswordChange'});

export const reauthenticationSchema = z
  .object({
    password: passwordSchema,
    code: codeSchema
      .optional()
      .describe('Required while two-step sign-in is on'),
  })
  .meta({id: 'Reauthentication'});

export const twoStepConfirmationSchema = z
  .object({code: codeSchema})
  .meta({id: 'TwoStepConfirmation'});

export type Account = z.infer<typeof accountSchema>;
export type PasswordChange = z.infer<typeof passwordChangeSchema>;
export type Reauthentication = z.infer<typeof reauthenticationSchema>;
