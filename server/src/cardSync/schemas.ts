import {z} from 'zod';

export const syncFailureReasonSchema = z
  .enum([
    'cardNumberUnsupported',
    'pinUnsupported',
    'pinUnreadable',
    'cardMemoryFull',
    'scheduleMemoryFull',
  ])
  .meta({id: 'SyncFailureReason'});

export const cardMessageSchema = z.object({
  kind: z.literal('card'),
  id: z.uuid(),
  change: z.enum(['created', 'updated', 'deleted', 'syncStatus']),
});

export const cardListMessageSchema = z
  .object({kind: z.literal('cardList')})
  .describe('Many cards changed; any card that the client holds may be stale.')
  .meta({id: 'CardListMessage'});

export type SyncFailureReason = z.infer<typeof syncFailureReasonSchema>;
export type CardMessage = z.infer<typeof cardMessageSchema>;
export type CardListMessage = z.infer<typeof cardListMessageSchema>;
