import {z} from 'zod';
import {cardStateSchema} from '../access/decideAccess.js';
import {cardNumberSchema, cardSchema} from './schemas.js';

export const lostNumberParamsSchema = z.object({number: cardNumberSchema});

export const lostNumberSchema = z
  .object({
    number: z.string(),
    cardId: z.uuid(),
    cardholderName: z.string(),
    isCardDeleted: z.boolean(),
    restoredState: cardStateSchema
      .nullable()
      .describe(
        'The state that the card gets when it is found. Null when the card has another number or is deleted.',
      ),
  })
  .meta({id: 'LostNumber'});

export const cardRecoverySchema = z
  .object({
    card: cardSchema
      .optional()
      .describe("The holder's card, unless it is deleted"),
  })
  .meta({id: 'CardRecovery'});

export const pendingRevocationSchema = z
  .object({
    number: z.string().describe('Without leading zeros'),
    cardholderName: z.string(),
    accessPoints: z
      .array(z.object({id: z.string(), name: z.string()}))
      .describe('The doors and floors that the number can still open'),
  })
  .meta({id: 'PendingRevocation'});

export type LostNumber = z.infer<typeof lostNumberSchema>;
export type CardRecovery = z.infer<typeof cardRecoverySchema>;
export type PendingRevocation = z.infer<typeof pendingRevocationSchema>;
