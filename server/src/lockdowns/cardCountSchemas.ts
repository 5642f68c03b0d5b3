import {z} from 'zod';

export const lockdownCardCountSchema = z
  .object({
    siteId: z
      .string()
      .nullable()
      .describe("Null for all of the operator's sites together"),
    allValid: z.int(),
    respondersOnly: z.int(),
  })
  .describe(
    'For each card policy, the cards that are valid today and keep a door or floor of the site.',
  )
  .meta({id: 'LockdownCardCount'});

export type LockdownCardCount = z.infer<typeof lockdownCardCountSchema>;
