import {z} from 'zod';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {createTextSchema, dateSchema} from '../common/schemas.js';
import {scheduleSchema} from '../schedules/schedule.js';

export const searchPageQuerySchema = z.strictObject({
  ...pageQuerySchema.shape,
  search: createTextSchema(0, 120)
    .optional()
    .describe('Words of the name, or the start of a card number'),
});

export const accessHolderQuerySchema = searchPageQuerySchema
  .extend({
    from: dateSchema
      .optional()
      .describe(
        'First day, in site time. Without a period, the list is of now',
      ),
    to: dateSchema.optional().describe('Last day, inclusive'),
  })
  .refine(({from, to}) => (from === undefined) === (to === undefined), {
    path: ['to'],
    message: 'from and to require each other',
  })
  .refine(({from, to}) => !from || !to || to >= from, {
    path: ['to'],
    message: 'Must not be before from',
  });

const personFields = {
  cardId: z.uuid(),
  firstName: z.string(),
  lastName: z.string(),
  number: z.string(),
  department: z.string().nullable(),
};

const heldGrantSchema = z
  .object({
    accessLevelId: z.uuid(),
    accessLevelName: z.string(),
    scheduleName: z.string(),
    intervals: scheduleSchema.shape.intervals
      .nullable()
      .describe('Null when the history lacks the hours'),
    startedAt: z.iso.datetime(),
    endedAt: z.iso
      .datetime()
      .nullable()
      .describe("In the future for a card's expiry. Null without an end"),
  })
  .meta({id: 'HeldGrant'});

const accessHolderSchema = z
  .object({
    ...personFields,
    photoId: z.uuid().nullable(),
    isDeleted: z.boolean(),
    grants: z.array(heldGrantSchema),
    lastEntryAt: z.iso
      .datetime()
      .nullable()
      .optional()
      .describe(
        'At this door or floor, up to the end of the period. Absent without events.view',
      ),
  })
  .meta({id: 'AccessHolder'});

export const accessHolderPageSchema = createPageSchema(accessHolderSchema)
  .extend({
    coveredFrom: z.iso
      .date()
      .optional()
      .describe('With a period: `from`, or the later start of the history'),
  })
  .meta({id: 'AccessHolderPage'});

export const deletedCardholderSchema = z
  .object({...personFields, deletedAt: z.iso.datetime()})
  .meta({id: 'DeletedCardholder'});

export type SearchPageQuery = z.output<typeof searchPageQuerySchema>;
export type AccessHolderQuery = z.output<typeof accessHolderQuerySchema>;
export type AccessHolder = z.infer<typeof accessHolderSchema>;
export type AccessHolderPage = z.infer<typeof accessHolderPageSchema>;
export type DeletedCardholder = z.infer<typeof deletedCardholderSchema>;
