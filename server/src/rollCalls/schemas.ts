import {z} from 'zod';
import {pageQuerySchema} from '../common/pagination.js';
import {
  booleanQuerySchema,
  createTextSchema,
  equipmentIdSchema,
  languageSchema,
  timestampSchema,
} from '../common/schemas.js';
import {reportFormatSchema} from '../reports/schemas.js';

const DEFAULT_HOUR_COUNT = 12;
const MAX_HOUR_COUNT = 72;
const MAX_NAME_LENGTH = 100;
const MAX_PAGE_SIZE = 1000;

export const rollCallSchema = z
  .object({
    id: z.uuid(),
    siteId: z.string(),
    siteName: z.string(),
    since: z.iso
      .datetime()
      .describe('Lists everyone who was granted entry from this time on'),
    startedAt: z.iso.datetime(),
    startedBy: z.string(),
    endedAt: z.iso.datetime().nullable(),
    endedBy: z.string().nullable(),
    personCount: z.int(),
    safeCount: z.int(),
    offlineDoorNames: z
      .array(z.string())
      .describe(
        'The doors and cabs whose controller is offline, or was at the end. Their latest swipes are unknown.',
      ),
    revision: z.int().describe('Rises with each change, of a person too'),
  })
  .meta({id: 'RollCall'});

const rollCallPersonSchema = z
  .object({
    id: z.string(),
    revision: z.int(),
    status: z
      .enum(['missing', 'safe', 'reentered', 'removed'])
      .describe(
        'reentered: granted entry after safeAt, and so missing again. removed: added by mistake, and in no count.',
      ),
    name: z.string().optional().describe('Absent for a number with no holder'),
    cardId: z.uuid().optional(),
    cardNumber: z.string().optional().describe('Present without a name'),
    photoId: z.uuid().optional(),
    addedBy: z.string().optional(),
    lastDoorName: z.string().optional(),
    lastEntryAt: z.iso.datetime().optional(),
    safeAt: z.iso.datetime().optional(),
    markedBy: z.string().optional().describe('The operator who set the status'),
    assemblyPointName: z.string().optional(),
  })
  .meta({id: 'RollCallPerson'});

export const rollCallChangeSchema = z
  .object({
    rollCall: rollCallSchema,
    afterRevision: z
      .int()
      .describe(
        '`people` holds the changes after this revision. A client that is further behind lists the people.',
      ),
    people: z.array(rollCallPersonSchema),
  })
  .meta({id: 'RollCallChange'});

export const rollCallMessageSchema = z
  .object({kind: z.literal('rollCall'), ...rollCallChangeSchema.shape})
  .meta({id: 'RollCallMessage'});

export const rollCallRequestSchema = z
  .strictObject({
    siteId: equipmentIdSchema,
    hourCount: z
      .int()
      .min(1)
      .max(MAX_HOUR_COUNT)
      .default(DEFAULT_HOUR_COUNT)
      .describe('How far before its start the roll call looks for entries'),
    rollCallId: z
      .uuid()
      .optional()
      .describe(
        'The roll call to extend. Unless it is running at the site, the request starts none and gets ROLL_CALL_ENDED',
      ),
  })
  .meta({id: 'RollCallRequest'});

export const rollCallQuerySchema = pageQuerySchema.extend({
  isRunning: booleanQuerySchema.optional(),
});

export const peopleQuerySchema = z.strictObject({
  afterRevision: z.coerce
    .number()
    .int()
    .min(0)
    .max(2 ** 31 - 1)
    .default(0),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(50),
});

export const peoplePageSchema = z
  .object({
    rollCall: rollCallSchema,
    items: z
      .array(rollCallPersonSchema)
      .describe('In ascending revision order'),
    nextCursor: z
      .string()
      .nullable()
      .describe(
        'The next afterRevision as text. After the last page it is rollCall.revision.',
      ),
  })
  .meta({id: 'RollCallPeoplePage'});

export const personParamsSchema = z.object({
  id: z.uuid(),
  personId: equipmentIdSchema,
});

export const personStatusRequestSchema = z
  .strictObject({
    isSafe: z.boolean(),
    lastEntryAt: timestampSchema
      .nullable()
      .optional()
      .describe(
        'The value that the operator saw. After a later entry, the person is not marked safe.',
      ),
  })
  .meta({id: 'RollCallStatusRequest'});

export const newPersonSchema = z
  .strictObject({
    name: createTextSchema(1, MAX_NAME_LENGTH),
    isSafe: z.boolean(),
  })
  .meta({id: 'NewRollCallPerson'});

export const endRequestSchema = z
  .strictObject({
    missingCount: z
      .int()
      .min(0)
      .optional()
      .describe(
        'The count that the operator confirmed. With more people missing, the roll call keeps running.',
      ),
  })
  .meta({id: 'RollCallEndRequest'});

export const fileQuerySchema = z.strictObject({
  format: reportFormatSchema,
  language: languageSchema.default('en'),
});

export type FileQuery = z.output<typeof fileQuerySchema>;
export type RollCall = z.infer<typeof rollCallSchema>;
export type RollCallPerson = z.infer<typeof rollCallPersonSchema>;
export type RollCallChange = z.infer<typeof rollCallChangeSchema>;
export type RollCallMessage = z.infer<typeof rollCallMessageSchema>;
export type RollCallRequest = z.output<typeof rollCallRequestSchema>;
export type RollCallQuery = z.output<typeof rollCallQuerySchema>;
export type PeopleQuery = z.output<typeof peopleQuerySchema>;
export type PeoplePage = z.infer<typeof peoplePageSchema>;
export type PersonParams = z.infer<typeof personParamsSchema>;
export type PersonStatusRequest = z.infer<typeof personStatusRequestSchema>;
export type NewPerson = z.infer<typeof newPersonSchema>;
