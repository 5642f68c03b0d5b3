import {z} from 'zod';
import {equipmentIdSchema, timestampSchema} from '../common/schemas.js';
import {scheduleSchema} from '../schedules/schedule.js';

export const cardAccessSchema = z
  .object({
    levels: z.array(
      z.object({
        id: z.uuid(),
        name: z.string(),
        grants: z
          .array(
            z.object({
              schedule: scheduleSchema,

              doorNames: z.array(z.string()),
              floorNames: z.array(z.string()),
            }),
          )
          .describe("One element per schedule, for the operator's sites"),
      }),
    ),
    unsyncedAccessPointNames: z
      .array(z.string())
      .describe(
        "The doors and floors whose controller lacks the card's last change",
      ),
  })
  .meta({id: 'CardAccess'});

export type CardAccess = z.infer<typeof cardAccessSchema>;

export const unknownCardQuerySchema = z.object({
  doorId: equipmentIdSchema,
  since: timestampSchema,
});

export const unknownCardSchema = z
  .object({doorId: z.string(), number: z.string(), time: z.iso.datetime()})
  .meta({id: 'UnknownCard'});

export type UnknownCardQuery = z.infer<typeof unknownCardQuerySchema>;
export type UnknownCard = z.infer<typeof unknownCardSchema>;
