import {z} from 'zod';
import {usernameSchema} from '../auth/schemas.js';
import {permissionSchema, roleSchema} from '../authorization/permissions.js';
import {revisionSchema} from '../common/revision.js';
import {
  createSetSchema,
  createTextSchema,
  equipmentIdSchema,
} from '../common/schemas.js';

export const displayNameSchema = createTextSchema(1, 50);

const MAX_SET_LENGTH = 1000;

export const newOperatorSchema = z
  .object({
    username: usernameSchema,
    displayName: displayNameSchema,
    roles: createSetSchema(roleSchema, MAX_SET_LENGTH),
    siteIds: createSetSchema(equipmentIdSchema, MAX_SET_LENGTH)
      .min(1)
      .nullable()
      .describe('Null is all sites'),
    permissions: createSetSchema(permissionSchema, MAX_SET_LENGTH)
      .optional()
      .describe('In addition to those of `roles`. Omit it to keep them.'),
    isTwoStepRequired: z
      .boolean()
      .optional()
      .describe('Applies from the next sign-in. Omit it to keep it.'),
  })
  .meta({id: 'NewOperator'});

export const operatorUpdateSchema = z
  .object({...newOperatorSchema.shape, revision: revisionSchema})
  .meta({id: 'OperatorUpdate'});

export const operatorStateChangeSchema = z
  .object({isDisabled: z.boolean()})
  .meta({id: 'OperatorStateChange'});

export const operatorSchema = z
  .object({
    id: z.uuid(),
    revision: z.int().describe('Counts changes of the fields of NewOperator'),
    username: z.string(),
    displayName: z.string(),
    roles: z.array(roleSchema),
    permissions: z.array(permissionSchema),
    siteIds: z.array(z.string()).nullable(),
    isTwoStepRequired: z.boolean(),
    state: z
      .enum(['active', 'locked', 'disabled'])
      .describe('`locked`: on unknown devices, or on a known one'),
    lockedUntil: z.iso.datetime().nullable(),
    temporaryPasswordExpiresAt: z.iso.datetime().nullable(),
    twoStepEnabledAt: z.iso.datetime().nullable(),
    lastSignInAt: z.iso.datetime().nullable(),
    sessionCount: z.int(),
    isManageable: z
      .boolean()
      .describe('False when the operator has a permission that you lack'),
  })
  .meta({id: 'Operator'});

export const operatorWithPasswordSchema = z
  .object({
    ...operatorSchema.shape,
    temporaryPassword: z
      .string()
      .nullable()
      .describe(
        'Never stored, so null in the response to a repeated Idempotency-Key',
      ),
  })
  .meta({id: 'OperatorWithPassword'});

export const roleDefinitionSchema = z
  .object({id: roleSchema, permissions: z.array(permissionSchema)})
  .meta({id: 'RoleDefinition'});

export type OperatorFields = z.infer<typeof newOperatorSchema>;
export type OperatorView = z.infer<typeof operatorSchema>;
export type OperatorWithPassword = z.infer<typeof operatorWithPasswordSchema>;
