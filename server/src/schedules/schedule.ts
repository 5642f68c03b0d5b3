import {z} from 'zod';
import type {LocalTime} from '../common/localTime.js';
import {createTextSchema, equipmentIdSchema} from '../common/schemas.js';

export const WEEKDAYS = [
  'mon',
  'tue',
  'wed',
  'thu',
  'fri',
  'sat',
  'sun',
] as const;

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

export function isScheduleActive(
  schedule: Schedule,
  {weekdayIndex, timeOfDay}: LocalTime,
): boolean {
  return isActiveAt(schedule, weekdayIndex, timeOfDay);
}

function isActiveAt(
  schedule: Schedule,
  weekdayIndex: number,
  timeOfDay: string,
): boolean {
  return schedule.intervals.some(({days, start, end}) => {
    const startsToday = days.some(day => day === WEEKDAYS.at(weekdayIndex));
    if (start < end) {
      return startsToday && timeOfDay >= start && timeOfDay < end;
    }
    const startedYesterday = days.some(
      day => day === WEEKDAYS.at(weekdayIndex - 1),
    );
    return (
      (startsToday && timeOfDay >= start) ||
      (startedYesterday && timeOfDay < end)
    );
  });
}

/** A gap starts at an interval's end, so testing those times and midnight covers the week. */
export function isRoundTheClock(schedule: Schedule): boolean {
  const timesOfDay = schedule.intervals
    .map(({end}) => end)
    .filter(end => end !== '24:00')
    .concat('00:00');
  return WEEKDAYS.every((_weekday, weekdayIndex) =>
    timesOfDay.every(timeOfDay =>
      isActiveAt(schedule, weekdayIndex, timeOfDay),
    ),
  );
}
