import {z} from 'zod';
import {equipmentIdSchema, timestampSchema} from '../common/schemas.js';

const MAX_TARGET_COUNT = 5000;

const ACTIONS_BY_TARGET_TYPE = {
  door: [
    'lock',
    'unlock',
    'unlockTimed',
    'unlockMomentary',
    'returnToSchedule',
  ],
  floor: ['setFree', 'setSecured', 'returnToSchedule'],
  partition: ['arm', 'disarm'],
} as const;

const targetTypeSchema = z
  .enum(['door', 'floor', 'partition'])
  .meta({id: 'CommandTargetType'});

const actionSchema = z
  .enum([...new Set(Object.values(ACTIONS_BY_TARGET_TYPE).flat())])
  .meta({id: 'CommandAction'});

export const commandRequestSchema = z
  .object({
    id: equipmentIdSchema.describe(
      'Unique and chosen by the client. A repeated id executes once.',
    ),
    targetType: targetTypeSchema,
    targetIds: z.array(equipmentIdSchema).min(1).max(MAX_TARGET_COUNT),
    action: actionSchema.describe(
      'Doors: lock, unlock, unlockTimed, unlockMomentary, returnToSchedule. Floors: setFree, setSecured, returnToSchedule. Partitions: arm, disarm.',
    ),
    durationMinutes: z.int().min(1).max(120).optional(),
    sentAt: timestampSchema.describe("Within 10 s of the server's clock"),
  })
  .refine(
    ({targetType, action}) =>
      ACTIONS_BY_TARGET_TYPE[targetType].some(name => name === action),
    {path: ['action'], message: 'Does not apply to this targetType'},
  )
  .refine(
    ({action, durationMinutes}) =>
      (action === 'unlockTimed') === (durationMinutes !== undefined),
    {
      path: ['durationMinutes'],
      message: 'Required for action unlockTimed, and for no other',
    },
  )
  .meta({id: 'CommandRequest'});

export const commandReceiptSchema = z
  .object({
    id: z.string(),
    isRecorded: z
      .boolean()
      .describe(
        'False for a securing command that the database could not store yet',
      ),
  })
  .meta({id: 'CommandReceipt'});

const CANCELLATION_REASONS = [
  'deadlineExceeded',
  'lockdown',
  'superseded',
] as const;

const resultShape = {
  commandId: z.string(),
  targetType: targetTypeSchema,
  targetId: z.string(),
};

export const commandRejectionMessageSchema = z
  .object({
    kind: z.literal('commandRejection'),
    ...resultShape,
    reason: z
      .enum(['offline', 'relockUnavailable', ...CANCELLATION_REASONS])
      .meta({id: 'CommandRejectionReason'}),
  })
  .describe(
    'An accepted command has no effect on this target. Only the session that sent it receives this.',
  )
  .meta({id: 'CommandRejectionMessage'});

export const commandReversalMessageSchema = z
  .object({
    kind: z.literal('commandReversal'),
    ...resultShape,
    reason: z.enum(CANCELLATION_REASONS).meta({id: 'CommandReversalReason'}),
  })
  .describe(
    'A command opened this target too late, and the server undoes it. Only the session that sent it receives this.',
  )
  .meta({id: 'CommandReversalMessage'});

export type CommandRequest = z.infer<typeof commandRequestSchema>;
export type CommandReceipt = z.infer<typeof commandReceiptSchema>;
export type CommandAction = CommandRequest['action'];
export type CommandTargetType = CommandRequest['targetType'];
export type CommandRejectionReason = z.infer<
  typeof commandRejectionMessageSchema
>['reason'];
export type CommandResultMessage = z.infer<
  typeof commandRejectionMessageSchema | typeof commandReversalMessageSchema
>;
