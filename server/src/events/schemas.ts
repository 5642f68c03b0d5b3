import {z} from 'zod';
import {denialReasonSchema} from '../access/decideAccess.js';
import {eventTypeSchema} from './eventTypes.js';

export const sourceTypeSchema = z
  .enum(['door', 'card', 'panel', 'floor', 'partition', 'site'])
  .meta({id: 'SourceType'});

export const eventSchema = z
  .object({
    id: z.string(),
    changeSequence: z
      .int()
      .describe(
        'Rises with each new or acknowledged event; values are not consecutive',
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
    cardId: z.uuid().nullable(),
    cardNumber: z.string().nullable(),
    cardholderName: z.string().nullable(),
    cardPhotoId: z.uuid().nullable(),
    denialReason: denialReasonSchema.optional(),
    operatorName: z
      .string()
      .nullable()
      .describe('Operator whose action caused the event'),
    cameraId: z.string().nullable(),
    acknowledged: z.boolean(),
    ackAt: z.iso.datetime().nullable(),
    ackBy: z.string().nullable(),
    ackComment: z.string().nullable(),
  })
  .meta({id: 'SiteEvent'});

export const eventMessageSchema = z
  .object({kind: z.literal('event'), ...eventSchema.shape})
  .meta({id: 'EventMessage'});

export type SiteEvent = z.infer<typeof eventSchema>;
export type SourceType = z.infer<typeof sourceTypeSchema>;
