import {z} from 'zod';
import {revisionSchema} from '../common/revision.js';
import {
  createSetSchema,
  createTextSchema,
  dateSchema,
  equipmentIdSchema,
  timestampSchema,
} from '../common/schemas.js';

export const MAX_NAME_LENGTH = 60;
const MAX_TARGET_COUNT = 2000;
const MAX_BATCH_SIZE = 100;

const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);

const targetIdsSchema = createSetSchema(
  equipmentIdSchema,
  MAX_TARGET_COUNT,
).min(1);

/** In UTC with milliseconds, so that two instants compare as strings. */
const instantSchema = timestampSchema.overwrite(text =>
  Number.isNaN(Date.parse(text)) ? text : new Date(text).toISOString(),
);

const closedFields = {
  name: nameSchema,
  kind: z.literal('closed'),
  siteIds: targetIdsSchema,
  firstDate: dateSchema,
  lastDate: dateSchema.describe('Inclusive, in local time'),
};

const timedFields = {
  name: nameSchema,
  kind: z.enum(['unlocked', 'cardsOnly']),
  accessPointIds: targetIdsSchema.describe('Ids of doors and floors'),
  startsAt: instantSchema,
  endsAt: instantSchema.describe('Exclusive'),
};

const identityFields = {
  id: z.uuid(),
  revision: z.int(),
  hasOtherSites: z
    .boolean()
    .optional()
    .describe(
      "It also has targets beyond the operator's sites. Those are omitted, and the operator cannot change it.",
    ),
};

const closedEntrySchema = z
  .object({...identityFields, ...closedFields})
  .meta({id: 'ClosedEntry'});

const timedEntrySchema = z
  .object({...identityFields, ...timedFields})
  .meta({id: 'TimedEntry'});

export const calendarEntrySchema = z
  .discriminatedUnion('kind', [closedEntrySchema, timedEntrySchema])
  .meta({id: 'CalendarEntry'});

export const newCalendarEntrySchema = z
  .discriminatedUnion('kind', [z.object(closedFields), z.object(timedFields)])
  .meta({id: 'NewCalendarEntry'});

export const calendarEntryUpdateSchema = z
  .discriminatedUnion('kind', [
    z.object({...closedFields, revision: revisionSchema}),
    z.object({...timedFields, revision: revisionSchema}),
  ])
  .meta({id: 'CalendarEntryUpdate'});

export const calendarEntryBatchSchema = z
  .object({entries: z.array(newCalendarEntrySchema).min(1).max(MAX_BATCH_SIZE)})
  .meta({id: 'CalendarEntryBatch'});

export const calendarMessageSchema = z
  .object({kind: z.literal('calendar')})
  .describe('GET /calendar-entries may have changed.')
  .meta({id: 'CalendarMessage'});

export type CalendarMessage = z.infer<typeof calendarMessageSchema>;
export type CalendarEntryUpdate = z.infer<typeof calendarEntryUpdateSchema>;
export type ClosedEntry = z.infer<typeof closedEntrySchema>;
export type TimedEntry = z.infer<typeof timedEntrySchema>;
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;
export type NewCalendarEntry = z.infer<typeof newCalendarEntrySchema>;
