import {z} from 'zod';
import {cardStateSchema} from '../access/decideAccess.js';
import {hasOrderedDates} from '../sharedRules/validityPeriod.js';
import {syncFailureReasonSchema} from '../cardSync/schemas.js';
import {createPageSchema, pageQuerySchema} from '../common/pagination.js';
import {revisionSchema} from '../common/revision.js';
import {
  createIdListSchema,
  booleanQuerySchema,
  createTextSchema,
  dateSchema,
} from '../common/schemas.js';

export const MAX_NAME_LENGTH = 50;
const MAX_DEPARTMENT_LENGTH = 100;
const MAX_NOTES_LENGTH = 1000;
export const MAX_LEVELS_PER_CARD = 100;
export const MAX_COUNTED_CARDS = 2000;
/** Lower, because a search can read many rows for each match. */
export const MAX_COUNTED_SEARCH_MATCHES = 200;

export const cardNumberSchema = z
  .string()
  .regex(/^\d{1,20}$/, 'Expected 1 to 20 digits');

const cardholderNameSchema = createTextSchema(1, MAX_NAME_LENGTH);

export const timeOfDaySchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected a time from 00:00 to 23:59');

export const pinSchema = z
  .string()
  .regex(/^\d{4,6}$/, 'Expected 4 to 6 digits');
export const notesSchema = createTextSchema(1, MAX_NOTES_LENGTH);
export const departmentSchema = createTextSchema(1, MAX_DEPARTMENT_LENGTH);
export const suspensionReasonSchema = createTextSchema(1, 200);
export const cardEmailSchema = createTextSchema(1, 254).regex(
  /^[^\s@]+@[^\s@]+\.[^\s@]+$/,
  'Expected an e-mail address',
);

export const cardSchema = z
  .object({
    id: z.uuid(),
    number: z.string(),
    firstName: z.string(),
    lastName: z.string(),
    state: cardStateSchema,
    displayState: z
      .enum([...cardStateSchema.options, 'notYetValid'])
      .describe('The state at the current local time')
      .meta({id: 'CardDisplayState'}),
    stateBeforeLoss: cardStateSchema
      .optional()
      .describe(
        'The state that a replacement or a recovery restores, by default active',
      ),
    lostNumbers: z
      .array(z.string())
      .optional()
      .describe(
        "The holder's former numbers that are blocked as lost, without leading zeros",
      ),
    validFrom: z.iso.date().nullable(),
    validFromTime: z.string().optional(),
    expiresOn: z.iso.date().nullable(),
    expiryTime: z.string().optional(),
    department: z.string().optional(),
    email: z.string().optional(),
    notes: z.string().optional(),
    suspensionReason: z.string().optional(),
    loan: z
      .object({number: z.string(), endsAt: z.iso.datetime()})
      .optional()
      .describe("The spare number that works in place of the card's own"),
    lastUsedAt: z.iso
      .datetime()
      .optional()
      .describe(
        'The last granted access, up to 2 minutes late. No socket message announces it.',
      ),
    createdAt: z.iso.datetime().optional(),
    accessLevelIds: z.array(z.uuid()),
    hasPin: z.boolean(),
    pinRevision: z
      .int()
      .optional()
      .describe('The revision that last changed the PIN, if an edit has'),
    photoId: z.uuid().nullable().describe('Changes with each new photo'),
    syncStatus: z
      .enum(['synced', 'pending', 'failed'])
      .meta({id: 'SyncStatus'}),
    syncFailure: z
      .object({reason: syncFailureReasonSchema, controllerName: z.string()})
      .nullable()
      .describe('Set when syncStatus is failed. Saving the card retries.'),
    revision: z
      .int()
      .describe(
        'Rises with each edit, except a photo, a sync status, lostNumbers or lastUsedAt',
      ),
    updatedAt: z.iso.datetime(),
  })
  .meta({id: 'Card'});

export const cardPageSchema = createPageSchema(cardSchema)
  .extend({
    total: z
      .object({count: z.int(), isCapped: z.boolean()})
      .nullable()
      .describe(
        'Matching cards; with isCapped there are more than count. Null after the first page.',
      ),
  })
  .meta({id: 'CardPage'});

const dayCountSchema = z.coerce.number().int().min(1).max(3650);

export const cardFilterSchema = z.object({
  search: createTextSchema(0, 120).optional(),
  state: cardStateSchema
    .optional()
    .describe(
      'Matches displayState; active includes notYetValid, and lost includes a lost card that has expired',
    ),
  accessLevelId: z.uuid().optional(),
  department: departmentSchema.optional(),
  expiresWithinDays: dayCountSchema
    .optional()
    .describe(
      'Matches active cards whose expiresOn is from today to this many days ahead',
    ),
  unusedForDays: dayCountSchema
    .optional()
    .describe(
      'Matches cards that have existed, and opened nothing, for this many days',
    ),
});

export const cardListQuerySchema = pageQuerySchema.extend({
  ...cardFilterSchema.shape,
  isWithoutPhoto: booleanQuerySchema
    .optional()
    .describe('`true` matches only cards that have no photo'),
});

/** In an update, null clears one of these and leaving it out keeps it. */
const optionalCardFields = {
  validFromTime: timeOfDaySchema
    .nullish()
    .describe('The local time on validFrom at which the card starts to work'),
  expiryTime: timeOfDaySchema
    .nullish()
    .describe('The local time on expiresOn at which the card stops working'),
  department: departmentSchema.nullish(),
  email: cardEmailSchema.nullish(),
  notes: notesSchema.nullish(),
  suspensionReason: suspensionReasonSchema
    .nullish()
    .describe('Cleared when the suspension ends'),
};

const cardFields = {
  ...optionalCardFields,
  number: cardNumberSchema,
  firstName: cardholderNameSchema,
  lastName: cardholderNameSchema,
  state: cardStateSchema,
  validFrom: dateSchema.nullable(),
  expiresOn: dateSchema.nullable(),
  accessLevelIds: createIdListSchema(MAX_LEVELS_PER_CARD),
  pin: pinSchema
    .nullish()
    .describe('Write-only. Null removes the PIN; leaving it out keeps it.'),
};

const DATE_ORDER_ISSUE = {
  path: ['expiresOn'],
  message: 'Expected a date on or after validFrom',
};

export const newCardSchema = z
  .object({
    id: z
      .uuid()
      .toLowerCase()
      .optional()
      .describe(
        'Makes a retry safe: the card that the operator created with this id is returned unchanged.',
      ),
    ...cardFields,
    state: cardFields.state.default('active'),
    validFrom: cardFields.validFrom.default(null),
    expiresOn: cardFields.expiresOn.default(null),
    accessLevelIds: cardFields.accessLevelIds.default([]),
  })
  .refine(hasOrderedDates, DATE_ORDER_ISSUE)
  .meta({id: 'NewCard'});

export const cardUpdateSchema = z
  .object({...cardFields, revision: revisionSchema})
  .refine(hasOrderedDates, DATE_ORDER_ISSUE)
  .meta({id: 'CardUpdate'});

export const cardReplacementSchema = z
  .object({number: cardNumberSchema, revision: revisionSchema})
  .meta({id: 'CardReplacement'});

export type Card = z.infer<typeof cardSchema>;
export type CardPage = z.infer<typeof cardPageSchema>;
export type CardListQuery = z.infer<typeof cardListQuerySchema>;
export type CardCriteria = Omit<CardListQuery, 'cursor' | 'limit'>;
export type NewCard = z.infer<typeof newCardSchema>;
export type CardUpdate = z.infer<typeof cardUpdateSchema>;
export type CardReplacement = z.infer<typeof cardReplacementSchema>;
