import {z} from 'zod';
import {denialReasonSchema} from '../access/decideAccess.js';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {
  booleanQuerySchema,
  createTextSchema,
  equipmentIdSchema,
  numericIdSchema,
} from '../common/schemas.js';
import {
  timeOrderedQuerySchema,
  timeOrderSchema,
} from '../db/timeOrderedPage.js';
import {eventTypeSchema} from './eventTypes.js';

const sourceTypeSchema = z
  .enum(['door', 'card', 'panel', 'floor', 'partition', 'site'])
  .meta({id: 'SourceType'});

export const eventDetailsSchema = z
  .object({
    controllerTime: z
      .string()
      .describe(
        "The record's impossible time, as YYYY-MM-DDTHH:mm:ss with unvalidated digits. `time` is then the time of arrival.",
      ),
    recordCode: z
      .int()
      .describe("UnknownControllerEvent: the controller's reason code"),
    closureName: z
      .string()
      .describe("AccessDenied with closedDay: the calendar entry's name"),
    lostRecordCount: z.int().describe('EventsOverwritten'),
    accessLevelCount: z.int().describe('LevelEntriesDisabled'),
    scheduleName: z
      .string()
      .describe('LevelEntriesDisabled: the removed schedule'),
    wasGranted: z
      .boolean()
      .describe(
        'LostCardUsed, SuspendedCardUsed: the controller had not received the revocation, and admitted the card',
      ),
    muteReason: z
      .string()
      .describe('An alarm type that was muted, and so has priority 1'),
    afterMute: z
      .enum(['present', 'unknown'])
      .describe(
        'Raised at the end of a mute, because the condition is present or may be',
      ),
  })
  .partial()
  .meta({id: 'EventDetails'});

export const MAX_COMMENT_COUNT = 20;
const MAX_COMMENT_LENGTH = 500;

const alarmCommentSchema = z
  .object({
    time: z.iso.datetime(),
    operatorName: z.string(),
    comment: z.string(),
  })
  .meta({id: 'AlarmComment'});

export const eventSchema = z
  .object({
    id: z.string(),
    changeSequence: z
      .int()
      .describe(
        'Rises with each new, acknowledged or commented event; values are not consecutive',
      ),
    time: z.iso.datetime(),
    type: eventTypeSchema,
    priority: z
      .int()
      .min(0)
      .max(3)
      .describe('0 is low and 3 is critical; 2 and 3 are alarms'),
    sourceType: sourceTypeSchema,
    sourceId: z.string(),
    message: z.string().describe('Name of the source when the event occurred'),
    siteId: z
      .string()
      .nullable()
      .describe(
        'Null when the source has no site. Only operators of all sites see such an event.',
      ),
    cardId: z.uuid().nullable(),
    cardNumber: z.string().nullable(),
    cardholderName: z.string().nullable(),
    cardPhotoId: z.uuid().nullable(),
    denialReason: denialReasonSchema.optional(),
    details: eventDetailsSchema.optional(),
    operatorName: z
      .string()
      .nullable()
      .describe('Operator whose action caused the event'),
    cameraId: z.string().nullable(),
    acknowledged: z.boolean(),
    ackAt: z.iso.datetime().nullable(),
    ackBy: z.string().nullable(),
    ackComment: z.string().nullable(),
    comments: z
      .array(alarmCommentSchema)
      .optional()
      .describe('Added after the acknowledgement, oldest first'),
  })
  .meta({id: 'SiteEvent'});

export const eventMessageSchema = z
  .object({kind: z.literal('event'), ...eventSchema.shape})
  .meta({id: 'EventMessage'});

export const eventParamsSchema = z.object({id: numericIdSchema});

export const eventQuerySchema = timeOrderedQuerySchema.safeExtend({
  order: timeOrderSchema.optional().describe('Defaults to newestFirst'),
  type: z
    .preprocess(
      value => [value].flat().flatMap(text => String(text).split(',')),
      z.array(eventTypeSchema),
    )
    .optional()
    .describe(
      'Any of these types: repeat the parameter, or separate them with commas',
    ),
  sourceType: sourceTypeSchema
    .optional()
    .describe('`card` matches every event in which a card was presented'),
  sourceId: equipmentIdSchema.optional(),
  cardId: z.uuid().optional(),
  siteId: equipmentIdSchema.optional(),
  search: createTextSchema(0, 100)
    .optional()
    .describe(
      "Each word must occur in the event's cardholderName, whatever its case and accents",
    ),
  isAlarm: booleanQuerySchema
    .optional()
    .describe('`true` matches only alarms, acknowledged or not'),
  isUnacknowledged: booleanQuerySchema
    .optional()
    .describe('`true` matches only alarms that nobody has acknowledged'),
});

export const eventPageSchema = createPageSchema(eventSchema)
  .extend({
    changeSequence: z
      .int()
      .describe(
        'The page reflects every change up to this value. Pass it as afterSequence to catch up.',
      ),
  })
  .meta({id: 'EventPage'});

export const eventChangesQuerySchema = z.strictObject({
  afterSequence: z.coerce
    .number()
    .int()
    .min(0)
    .meta({type: 'integer', param: {required: true}}),
  limit: pageQuerySchema.shape.limit,
});

export const eventChangesSchema = z
  .object({
    items: z.array(eventSchema).describe('In ascending changeSequence order'),
    nextCursor: z
      .string()
      .nullable()
      .describe(
        'changeSequence as text while more changes remain, otherwise null',
      ),
    changeSequence: z
      .int()
      .describe(
        'The next afterSequence. Lower than the requested one only after a database restore: reload the list.',
      ),
  })
  .meta({id: 'EventChanges'});

export const acknowledgementRequestSchema = z
  .strictObject({comment: createTextSchema(0, MAX_COMMENT_LENGTH).optional()})
  .meta({id: 'AcknowledgementRequest'});

export const commentRequestSchema = z
  .strictObject({comment: createTextSchema(1, MAX_COMMENT_LENGTH)})
  .meta({id: 'CommentRequest'});

export const eventSourceSchema = z
  .object({id: z.string(), type: sourceTypeSchema, name: z.string()})
  .meta({id: 'EventSource'});

export type EventDetails = z.infer<typeof eventDetailsSchema>;
export type AlarmComment = z.infer<typeof alarmCommentSchema>;
export type EventQuery = z.output<typeof eventQuerySchema>;
export type EventPage = z.infer<typeof eventPageSchema>;
export type EventChangesQuery = z.output<typeof eventChangesQuerySchema>;
export type EventChanges = z.infer<typeof eventChangesSchema>;
export type SecurityEvent = z.infer<typeof eventSchema>;
export type SourceType = z.infer<typeof sourceTypeSchema>;
export type EventMessage = z.infer<typeof eventMessageSchema>;
