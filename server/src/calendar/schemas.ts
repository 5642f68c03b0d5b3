import {z} from 'zod';
import {
  createTextSchema,
  dateSchema,
  equipmentIdSchema,
  timestampSchema,
} from '../common/schemas.js';

const MAX_TARGET_COUNT = 2000;

const nameSchema = createTextSchema(1, 60);

const targetIdsSchema = z
  .array(equipmentIdSchema)
  .min(1)
  .max(MAX_TARGET_COUNT)
  .overwrite(ids => [...new Set(ids)]);

const closedFields = {
  name: nameSchema,
  kind: z.literal('closed'),
  siteIds: targetIdsSchema,
  firstDate: dateSchema,
  lastDate: dateSchema.describe('Inclusive, in site time'),
};

const timedFields = {
  name: nameSchema,
  kind: z.enum(['unlocked', 'cardsOnly']),
  accessPointIds: targetIdsSchema.describe('Ids of doors and floors'),
  startsAt: timestampSchema,
  endsAt: timestampSchema.describe('Exclusive'),
};

const identityFields = {id: z.uuid(), revision: z.int()};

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

export type ClosedEntry = z.infer<typeof closedEntrySchema>;
export type TimedEntry = z.infer<typeof timedEntrySchema>;
export type CalendarEntry = z.infer<typeof calendarEntrySchema>;
export type NewCalendarEntry = z.infer<typeof newCalendarEntrySchema>;
