import {z} from 'zod';
import {denialReasonSchema} from '../access/decideAccess.js';
import {cardNumberSchema} from '../cards/schemas.js';
import {equipmentIdSchema, timestampSchema} from '../common/schemas.js';
import {scheduleSchema} from '../schedules/schedule.js';

export const MAX_OTHER_GRANT_COUNT = 5;

export const accessCheckQuerySchema = z.object({
  doorId: equipmentIdSchema.describe('The id of a door or a floor'),
  time: timestampSchema.optional().describe('Defaults to now'),
  cardNumber: cardNumberSchema
    .optional()
    .describe(
      "The number presented, from a denied event. It can be one that the holder no longer has. Defaults to the card's number.",
    ),
});

const grantSchema = z
  .object({
    accessLevelId: z.uuid(),
    accessLevelName: z.string(),
    schedule: scheduleSchema,
    isActive: z.boolean().describe('Whether it applies at time'),
    denialReason: denialReasonSchema
      .optional()
      .describe('Why not: outsideSchedule, closedDay or lockdown'),
  })
  .meta({id: 'AccessCheckGrant'});

export const accessCheckSchema = z
  .object({
    isGranted: z.boolean(),
    denialReason: denialReasonSchema.optional(),
    closureName: z
      .string()
      .optional()
      .describe("With closedDay: the calendar entry's name"),
    unlockCause: z
      .enum(['schedule', 'calendar', 'override'])
      .optional()
      .describe(
        'Present when the door is unlocked at time, so that it opens whatever isGranted says. For a past time only the unlock schedule and the calendar count.',
      ),
    time: z.iso.datetime(),
    doorName: z.string(),
    cardholderName: z.string(),
    cardNumber: z.string(),
    validFrom: z.iso.date().nullable(),
    expiresOn: z.iso.date().nullable(),
    isSynced: z
      .boolean()
      .describe('False while a controller may still decide differently'),
    grants: z
      .array(grantSchema)
      .describe("The card's levels that include this door, by name"),
    otherGrants: z
      .array(grantSchema)
      .describe(
        `After noAccessLevel, outsideSchedule, closedDay or lockdown, up to ${MAX_OTHER_GRANT_COUNT} other levels that allow this door at time, those with the fewest doors and floors first. Empty without levels.view.`,
      ),
  })
  .meta({id: 'AccessCheck'});

export type AccessCheckQuery = z.infer<typeof accessCheckQuerySchema>;
export type AccessCheck = z.infer<typeof accessCheckSchema>;
