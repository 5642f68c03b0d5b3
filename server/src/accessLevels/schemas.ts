import {z} from 'zod';
import {revisionSchema} from '../common/revision.js';
import {
  createIdListSchema,
  createTextSchema,
  equipmentIdSchema,
} from '../common/schemas.js';

const MAX_ENTRY_COUNT = 2000;
const MAX_ASSIGNMENT_COUNT = 1000;

const entrySchema = z
  .object({
    targetType: z.enum(['door', 'floor']),
    targetId: equipmentIdSchema,
    scheduleId: equipmentIdSchema,
  })
  .meta({id: 'AccessLevelEntry'});

const disabledEntrySchema = z
  .object({
    ...entrySchema.shape,
    targetName: z.string(),
    scheduleName: z.string(),
    isTargetMissing: z
      .boolean()
      .describe('False when only the schedule is missing'),
  })
  .meta({id: 'DisabledEntry'});

export const disabledEntryParamsSchema = z.object({
  id: z.uuid(),
  targetId: equipmentIdSchema,
});

export const accessLevelSummarySchema = z
  .object({
    id: z.uuid(),
    name: z.string(),
    isResponder: z.boolean(),
    doorCount: z.int(),
    floorCount: z.int(),
    cardCount: z.int(),
    disabledEntryCount: z.int(),
    otherSites: z
      .enum(['some', 'only'])
      .optional()
      .describe(
        "Present when the level reaches beyond the operator's sites, in part or wholly. The operator can then neither edit nor assign it, and does not receive the entries of other sites.",
      ),
    revision: z.int().describe('Rises with each edit, except an assignment'),
  })
  .meta({id: 'AccessLevelSummary'});

export const accessLevelSchema = z
  .object({
    ...accessLevelSummarySchema.shape,
    entries: z.array(entrySchema),
    disabledEntries: z
      .array(disabledEntrySchema)
      .describe(
        'Entries whose door, floor or schedule has left the site file. They grant nothing. An update keeps each, unless `entries` has its targetId.',
      ),
  })
  .meta({id: 'AccessLevel'});

const accessLevelFields = {
  name: createTextSchema(1, 40),
  isResponder: z
    .boolean()
    .optional()
    .describe(
      'Whether its entries still apply in a responders-only lockdown. An update without it keeps the value.',
    ),
  entries: z
    .array(entrySchema)
    .min(1)
    .max(MAX_ENTRY_COUNT)
    .refine(
      entries =>
        new Set(entries.map(entry => entry.targetId)).size === entries.length,
      'Expected each targetId at most once',
    ),
};

export const newAccessLevelSchema = z
  .object(accessLevelFields)
  .meta({id: 'NewAccessLevel'});

export const accessLevelUpdateSchema = z
  .object({...accessLevelFields, revision: revisionSchema})
  .meta({id: 'AccessLevelUpdate'});

export const assignmentChangeSchema = z
  .object({
    addCardIds: createIdListSchema(MAX_ASSIGNMENT_COUNT).default([]),
    removeCardIds: createIdListSchema(MAX_ASSIGNMENT_COUNT).default([]),
  })
  .refine(
    ({addCardIds, removeCardIds}) =>
      !addCardIds.some(id => removeCardIds.includes(id)),
    'addCardIds and removeCardIds must not share an id',
  )
  .meta({id: 'AssignmentChange'});

export const accessLevelMessageSchema = z
  .object({
    kind: z.literal('accessLevel'),
    id: z.uuid(),
    change: z.enum(['created', 'updated', 'deleted']),
  })
  .describe('An access level or its number of cards changed.')
  .meta({id: 'AccessLevelMessage'});

export type AccessLevelEntry = z.infer<typeof entrySchema>;
export type DisabledEntry = z.infer<typeof disabledEntrySchema>;
export type AccessLevelSummary = z.infer<typeof accessLevelSummarySchema>;
export type AccessLevel = z.infer<typeof accessLevelSchema>;
export type NewAccessLevel = z.infer<typeof newAccessLevelSchema>;
export type AccessLevelUpdate = z.infer<typeof accessLevelUpdateSchema>;
export type AssignmentChange = z.infer<typeof assignmentChangeSchema>;
export type AccessLevelMessage = z.infer<typeof accessLevelMessageSchema>;
