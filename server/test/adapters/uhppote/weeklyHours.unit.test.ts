import fc from 'fast-check';
import {describe, expect, it} from 'vitest';
import {
  isScheduleActive,
  WEEKDAYS,
  type Schedule,
} from '../../../src/schedules/schedule.js';
import {convertToWeeklyHours} from '../../../src/adapters/uhppote/weeklyHours.js';
import {OFFICE_HOURS} from '../../support/uhppote/testSiteFile.js';

const START_TIMES = [
  '00:00',
  '00:01',
  '02:00',
  '03:00',
  '05:59',
  '06:00',
  '09:30',
  '10:00',
  '12:00',
  '13:00',
  '18:00',
  '22:00',
  '23:59',
];

const MINUTES_OF_DAY = Array.from({length: 1440}, (_value, minute) =>
  new Date(minute * 60_000).toISOString().slice(11, 16),
);

const intervalArbitrary = fc
  .record({
    days: fc.subarray([...WEEKDAYS], {minLength: 1}),
    start: fc.constantFrom(...START_TIMES),
    end: fc.constantFrom(...START_TIMES, '24:00'),
  })
  .filter(({start, end}) => start !== end);

function createSchedule(intervals: Schedule['intervals']): Schedule {
  return {id: 'schedule', name: 'Schedule', intervals};
}

describe('convertToWeeklyHours', () => {
  it('grants exactly the minutes that the schedules grant', () => {
    const schedulesArbitrary = fc.array(
      fc.array(intervalArbitrary, {maxLength: 3}).map(createSchedule),
      {maxLength: 3},
    );

    fc.assert(
      fc.property(schedulesArbitrary, fc.nat(6), (schedules, weekdayIndex) => {
        const chain = convertToWeeklyHours(schedules);

        const grantedMinutes = MINUTES_OF_DAY.filter(minute =>
          chain.some(
            ({weekdayFlags, segments}) =>
              weekdayFlags[weekdayIndex] &&
              segments.some(({start, end}) => start <= minute && minute <= end),
          ),
        );
        const expectedMinutes = MINUTES_OF_DAY.filter(timeOfDay =>
          schedules.some(schedule =>
            isScheduleActive(schedule, {weekdayIndex, timeOfDay}),
          ),
        );
        expect(grantedMinutes).toEqual(expectedMinutes);
      }),
      {seed: 60000, numRuns: 300},
    );
  });

  it('uses one profile for weekdays with the same hours', () => {
    expect(convertToWeeklyHours([OFFICE_HOURS])).toHaveLength(1);
  });

  it('continues in a second profile after three segments', () => {
    const schedule = createSchedule(
      ['01', '03', '05', '07'].map(hour => ({
        days: ['mon'],
        start: `${hour}:00`,
        end: `${hour}:30`,
      })),
    );

    const chain = convertToWeeklyHours([schedule]);

    expect(chain).toMatchObject([
      {segments: [{start: '01:00'}, {start: '03:00'}, {start: '05:00'}]},
      {segments: Array(3).fill({start: '07:00', end: '07:29'})},
    ]);
  });

  it('needs one profile when shifts cover the whole week', () => {
    const days = [...WEEKDAYS];

    const chain = convertToWeeklyHours([
      createSchedule([{days, start: '06:00', end: '18:00'}]),
      createSchedule([{days, start: '18:00', end: '06:00'}]),
    ]);

    expect(chain).toMatchObject([
      {segments: Array(3).fill({start: '00:00', end: '23:59'})},
    ]);
  });
});
