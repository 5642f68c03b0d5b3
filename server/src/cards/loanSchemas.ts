import {z} from 'zod';
import {revisionSchema} from '../common/revision.js';
import {timestampSchema} from '../common/schemas.js';
import {cardNumberSchema} from './schemas.js';

export const MAX_LOAN_DAY_COUNT = 31;

export const newLoanSchema = z
  .object({
    number: cardNumberSchema.describe('The spare number'),
    endsAt: timestampSchema
      .optional()
      .describe(
        `At most ${MAX_LOAN_DAY_COUNT} days ahead. Defaults to the next local midnight.`,
      ),
    revision: revisionSchema,
  })
  .meta({id: 'NewLoan'});

export const loanEndQuerySchema = z.object({
  number: cardNumberSchema
    .optional()
    .describe(
      'The spare that the client last read. Another gives REVISION_CONFLICT.',
    ),
});

export type NewLoan = z.infer<typeof newLoanSchema>;
