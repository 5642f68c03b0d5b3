import {z} from 'zod';
import {createTextSchema, equipmentIdSchema} from '../common/schemas.js';
import {
  isExemptFromClosures,
  isScheduleActive,
  WEEKDAYS,
} from '../sharedRules/weeklySchedule.js';

export {isExemptFromClosures, isScheduleActive, WEEKDAYS};

const scheduleIntervalSchema = z
  .strictObject({
    days: z.array(z.enum(WEEKDAYS).meta({id: 'Weekday'})).min(1),
    start: z
      .string()
      .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Expected HH:mm from 00:00 to 23:59'),
    end: z
      .string()
      .regex(
        /^(([01]\d|2[0-3]):[0-5]\d|24:00)$/,
        'Expected HH:mm from 00:00 to 24:00',
      ),
  })
  .refine(
    interval => interval.start !== interval.end,
    'start and end must differ; a whole day is 00:00 to 24:00',
  )
  .describe(
    'From start (inclusive) to end (exclusive), in local time. An end before the start is on the next day.',
  )
  .meta({id: 'ScheduleInterval'});

export const scheduleSchema = z
  .strictObject({
    id: equipmentIdSchema,
    name: createTextSchema(1, 60),
    intervals: z.array(scheduleIntervalSchema),
    isActiveOnClosedDays: z
      .boolean()
      .optional()
      .describe(
        'Whether it applies on closed days. A round-the-clock schedule always does.',
      ),
  })
  .meta({id: 'Schedule'});

export type Weekday = (typeof WEEKDAYS)[number];
export type ScheduleInterval = z.infer<typeof scheduleIntervalSchema>;
export type Schedule = z.infer<typeof scheduleSchema>;
