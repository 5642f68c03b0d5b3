import {z} from 'zod';
import {createTextSchema, equipmentIdSchema} from '../common/schemas.js';
import {
  MAX_MUTE_DURATION_MINUTES,
  MAX_MUTE_REASON_LENGTH,
  MUTABLE_EVENT_TYPES,
} from '../sharedRules/alarmMutes.js';
import {eventTypeSchema} from './eventTypes.js';

const siteIdsSchema = z
  .array(z.string())
  .nullable()
  .describe("The source's sites. Changing the mute takes all of them.");

export const alarmMuteSchema = z
  .object({
    id: z.uuid(),
    sourceId: z.string(),
    sourceName: z.string(),
    siteIds: siteIdsSchema,
    type: eventTypeSchema,
    reason: z.string(),
    operatorName: z.string(),
    startedAt: z.iso.datetime(),
    endsAt: z.iso.datetime(),
  })
  .meta({id: 'AlarmMute'});

export const muteRequestSchema = z
  .strictObject({
    sourceId: equipmentIdSchema,
    type: eventTypeSchema.describe(
      `One of ${MUTABLE_EVENT_TYPES.join(', ')}; otherwise ALARM_NOT_MUTABLE`,
    ),
    durationMinutes: z.int().min(1).max(MAX_MUTE_DURATION_MINUTES),
    reason: createTextSchema(1, MAX_MUTE_REASON_LENGTH),
  })
  .meta({id: 'MuteRequest'});

export const alarmMuteMessageSchema = z
  .object({
    kind: z.literal('alarmMute'),
    id: z.uuid(),
    siteIds: siteIdsSchema,
    mute: z
      .union([alarmMuteSchema, z.null()])
      .describe('Null when the mute has ended'),
  })
  .meta({id: 'AlarmMuteMessage'});

export type AlarmMute = z.infer<typeof alarmMuteSchema>;
export type MuteRequest = z.output<typeof muteRequestSchema>;
export type AlarmMuteMessage = z.infer<typeof alarmMuteMessageSchema>;
