import {z} from 'zod';

const plannedModeSchema = z
  .enum(['open', 'awaitingCard', 'controlled'])
  .describe(
    'awaitingCard: the schedule is active, and the door unlocks with the first granted card.',
  )
  .meta({id: 'PlannedMode'});

const planCauseSchema = z
  .object({
    kind: z.enum(['cardsOnly', 'unlocked', 'closed', 'schedule']),
    name: z.string().describe('Of the calendar entry or the weekly schedule'),
  })
  .meta({id: 'PlanCause'});

const plannedChangeSchema = z
  .object({
    time: z.iso.datetime(),
    mode: plannedModeSchema,
    cause: planCauseSchema.describe('What starts or ends at time'),
    closure: z
      .object({
        name: z.string(),
        firstDate: z.iso.date(),
        lastDate: z.iso.date(),
      })
      .nullable()
      .describe('The first closed entry that prevents an earlier unlock'),
  })
  .meta({id: 'PlannedChange'});

export const planStatusSchema = z
  .object({
    mode: plannedModeSchema,
    cause: z.union([planCauseSchema, z.null()]),
    nextChange: z.union([plannedChangeSchema, z.null()]),
  })
  .describe(
    'What the calendar and the weekly schedule require. An override and a lockdown take precedence.',
  )
  .meta({id: 'PlanStatus'});

export type PlannedChange = z.infer<typeof plannedChangeSchema>;
export type PlanStatus = z.infer<typeof planStatusSchema>;
export type PlannedState = Pick<PlanStatus, 'mode' | 'cause'>;
