import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {equipmentIdSchema, numericIdSchema} from '../common/schemas.js';
import {
  acknowledgementRequestSchema,
  eventQuerySchema,
  eventSchema,
} from './schemas.js';

const groupIdSchema = z.string().describe('Stable for a source, type and site');
const revisionSchema = z.int().describe('Rises with each change of the group');

const alarmGroupSchema = z
  .object({
    id: groupIdSchema,
    revision: revisionSchema,
    ...eventSchema.pick({
      type: true,
      priority: true,
      sourceType: true,
      sourceId: true,
      siteId: true,
    }).shape,
    sourceName: z.string(),
    severity: z
      .int()
      .describe(
        'The priority, except 5 for fire and 4 for duress and emergency calls. Groups are ordered by severity, lastTime and id, all descending.',
      ),
    count: z.int(),
    firstTime: z.iso.datetime(),
    lastTime: z.iso.datetime(),
    lastAlarmId: z
      .string()
      .describe(
        'Covers the `count` alarms and none that arrives later, whatever its time',
      ),
    wasGranted: z
      .boolean()
      .describe('Whether any of the alarms has `details.wasGranted`'),
    latestAlarm: eventSchema,
  })
  .describe('The unacknowledged alarms of one type at one source')
  .meta({id: 'AlarmGroup'});

export const alarmGroupQuerySchema = z.strictObject({
  ...pageQuerySchema.shape,
  type: eventQuerySchema.shape.type,
  sourceType: eventQuerySchema.shape.sourceType,
  sourceId: equipmentIdSchema.optional(),
});

export const alarmGroupPageSchema = createPageSchema(alarmGroupSchema).meta({
  id: 'AlarmGroupPage',
});

export const groupAcknowledgementRequestSchema = acknowledgementRequestSchema
  .extend({
    lastAlarmId: numericIdSchema.describe(
      'From the group as the operator saw it',
    ),
  })
  .meta({id: 'GroupAcknowledgementRequest'});

const alarmGroupChangeSchema = z.object({
  id: groupIdSchema,
  revision: revisionSchema,
  siteId: eventSchema.shape.siteId,
  group: z
    .union([alarmGroupSchema, z.null()])
    .describe('Null when every alarm of the group is acknowledged'),
});

export const groupAcknowledgementSchema = alarmGroupChangeSchema
  .extend({acknowledgedCount: z.int()})
  .meta({id: 'GroupAcknowledgement'});

export const alarmGroupMessageSchema = alarmGroupChangeSchema
  .extend({kind: z.literal('alarmGroup')})
  .describe('Sent after a change, at most twice a second for each group.')
  .meta({id: 'AlarmGroupMessage'});

export const bulkAcknowledgementMessageSchema = z
  .object({
    kind: z.literal('bulkAcknowledgement'),
    eventIds: z.array(z.string()),
    ...eventSchema.pick({
      changeSequence: true,
      siteId: true,
      ackAt: true,
      ackBy: true,
      ackComment: true,
    }).shape,
  })
  .describe(
    'Replaces the event messages of more than 100 alarms that were acknowledged together, for a socket whose handshake has mergeAcknowledgements.',
  )
  .meta({id: 'BulkAcknowledgementMessage'});

export type AlarmGroup = z.infer<typeof alarmGroupSchema>;
export type AlarmGroupChange = z.infer<typeof alarmGroupChangeSchema>;
export type AlarmGroupQuery = z.output<typeof alarmGroupQuerySchema>;
export type AlarmGroupMessage = z.infer<typeof alarmGroupMessageSchema>;
export type GroupAcknowledgement = z.infer<typeof groupAcknowledgementSchema>;
export type GroupAcknowledgementRequest = z.output<
  typeof groupAcknowledgementRequestSchema
>;
export type BulkAcknowledgementMessage = z.infer<
  typeof bulkAcknowledgementMessageSchema
>;
