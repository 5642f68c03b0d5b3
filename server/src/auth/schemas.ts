import {z} from 'zod';
import {permissionSchema} from '../authorization/permissions.js';
import {createTextSchema} from '../common/schemas.js';
import {serverInfoSchema} from '../system/serverInfo.js';

export const usernameSchema = createTextSchema(1, 64).toLowerCase();

export const passwordSchema = z.string().min(1).max(256);
export const newPasswordSchema = z.string().min(12).max(256);
export const codeSchema = z.string().min(1).max(64);

export const signInRequestSchema = z
  .object({
    username: usernameSchema,
    password: passwordSchema,
    newPassword: newPasswordSchema
      .optional()
      .describe('After PASSWORD_CHANGE_REQUIRED'),
    code: codeSchema
      .optional()
      .describe('After CODE_REQUIRED or TWO_STEP_SETUP_REQUIRED'),
    device: z
      .object({
        name: createTextSchema(1, 64).describe('Shown in the list of sessions'),
        token: z
          .string()
          .min(1)
          .max(256)
          .optional()
          .describe('The `deviceToken` of the last sign-in on this device'),
      })
      .optional(),
  })
  .meta({id: 'SignInRequest'});

export const sessionSchema = z
  .object({
    operatorId: z.uuid(),
    username: z.string(),
    displayName: z.string(),
    permissions: z.array(permissionSchema),
    siteIds: z.array(z.string()).nullable().describe('Null is all sites'),
    expiresAt: z.iso.datetime(),
    timeZone: z.string().describe('IANA time zone of the site'),
    serverTime: z.iso.datetime(),
    isDatabaseWritable: z
      .boolean()
      .describe('While false, only reading and securing work'),
    ...serverInfoSchema.shape,
  })
  .meta({id: 'Session'});

export const signInResultSchema = z
  .object({
    token: z.string(),
    revocationToken: z
      .string()
      .describe('Can only end this session, through POST /session-revocations'),
    deviceToken: z
      .string()
      .optional()
      .describe('With `device`. Gives this device a failure count of its own.'),
    ...sessionSchema.shape,
  })
  .meta({id: 'SignInResult'});

export const sessionRevocationSchema = z
  .object({revocationToken: z.string().min(1).max(256)})
  .meta({id: 'SessionRevocation'});

export type SignInRequest = z.infer<typeof signInRequestSchema>;
export type Session = z.infer<typeof sessionSchema>;
export type SignInResult = z.infer<typeof signInResultSchema>;
