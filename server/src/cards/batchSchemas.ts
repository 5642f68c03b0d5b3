import {z} from 'zod';
import {createIdListSchema, dateSchema} from '../common/schemas.js';
import {
  cardFilterSchema,
  MAX_LEVELS_PER_CARD,
  suspensionReasonSchema,
  timeOfDaySchema,
} from './schemas.js';

export const MAX_BATCH_CARD_COUNT = 10_000;

const levelIdsSchema = createIdListSchema(MAX_LEVELS_PER_CARD).default([]);

// Strict, because a misspelled key would widen the selection or change nothing.
const batchChangeSchema = z
  .discriminatedUnion('type', [
    z
      .strictObject({
        type: z.literal('setExpiry'),
        expiresOn: dateSchema.nullable(),
        expiryTime: timeOfDaySchema.nullish(),
      })
      .refine(
        change => change.expiresOn || !change.expiryTime,
        'expiryTime requires expiresOn',
      ),
    z
      .strictObject({
        type: z.literal('changeLevels'),
        addLevelIds: levelIdsSchema,
        removeLevelIds: levelIdsSchema,
      })
      .refine(
        change =>
          !change.addLevelIds.some(id => change.removeLevelIds.includes(id)),
        'addLevelIds and removeLevelIds must not share an id',
      ),
    z.strictObject({
      type: z.literal('suspend'),
      reason: suspensionReasonSchema.optional(),
    }),
    z.strictObject({type: z.literal('activate')}),
  ])
  .meta({id: 'CardBatchChange'});

const cardSelectionSchema = z
  .union([
    z.strictObject({cardIds: createIdListSchema(MAX_BATCH_CARD_COUNT).min(1)}),
    z.strictObject({
      filter: z
        .strictObject({
          ...cardFilterSchema.shape,
          isWithoutPhoto: z.boolean().optional(),
        })
        .describe('As in GET /cards'),
      excludedCardIds: createIdListSchema(MAX_BATCH_CARD_COUNT).optional(),
    }),
  ])
  .meta({id: 'CardSelection'});

export const cardBatchSchema = z
  .object({
    selection: cardSelectionSchema,
    change: batchChangeSchema,
    expectedDigest: z
      .string()
      .max(100)
      .optional()
      .describe(
        "The preview's digest. Another set of changed cards gives REVISION_CONFLICT.",
      ),
  })
  .meta({id: 'CardBatch'});

export const cardBatchEffectSchema = z
  .object({
    changedCount: z.int(),
    unchangedCount: z.int().describe('Cards that are already as requested'),
    lostCount: z
      .int()
      .describe('Skipped: a lost card is neither suspended nor activated'),
    conflictCount: z
      .int()
      .describe(
        `Skipped: the card would expire before its start, or exceed ${MAX_LEVELS_PER_CARD} levels`,
      ),
    stoppingCount: z
      .int()
      .describe('Changed cards that open doors now and will not'),
    startingCount: z
      .int()
      .describe('Changed cards that open no door now and will'),
    digest: z.string().describe('Identifies the set of changed cards'),
  })
  .meta({id: 'CardBatchEffect'});

export type CardBatch = z.infer<typeof cardBatchSchema>;
export type CardBatchEffect = z.infer<typeof cardBatchEffectSchema>;
