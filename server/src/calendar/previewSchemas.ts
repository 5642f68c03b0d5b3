import {z} from 'zod';
import {newCalendarEntrySchema} from './schemas.js';

export const previewRequestSchema = z
  .object({
    entry: newCalendarEntrySchema,
    entryId: z.uuid().optional().describe('The entry that it would replace'),
  })
  .meta({id: 'CalendarPreviewRequest'});

const cardGroupSchema = z
  .object({
    cardCount: z.int(),
    levelNames: z
      .array(z.string())
      .describe(
        'Largest level first. Empty without levels.view or cards.view.',
      ),
  })
  .meta({id: 'CalendarCardGroup'});

export const previewSchema = z
  .object({
    accessPointIds: z
      .array(z.string())
      .describe('The doors and floors whose planned mode the entry changes'),
    workingCards: z
      .union([cardGroupSchema, z.null()])
      .describe(
        'closed: the cards that still open something at the sites. cardsOnly: those that open one of the targets at the start. Null for unlocked.',
      ),
    refusedCards: z
      .union([cardGroupSchema, z.null()])
      .describe('The other cards that have access there at other times'),
    overlaps: z
      .array(
        z
          .object({
            entryId: z.uuid(),
            precedence: z
              .enum(['higher', 'equal', 'lower'])
              .describe('Of that entry, compared with the previewed one'),
          })
          .meta({id: 'CalendarOverlap'}),
      )
      .describe('The entries that share a time and a door or floor with it'),
  })
  .meta({id: 'CalendarPreview'});

export type PreviewRequest = z.infer<typeof previewRequestSchema>;
export type CalendarPreview = z.infer<typeof previewSchema>;
