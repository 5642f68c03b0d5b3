import {describe, expect, it} from 'vitest';
import {getScheduleState, type Closure} from '../../src/schedules/closures.js';
import {WEEKDAYS, type Schedule} from '../../src/schedules/schedule.js';

const HOLIDAY: Closure = {
  id: 'holiday',
  name: 'Public holiday',
  siteIds: ['office'],
  firstDate: '2027-01-18',
  lastDate: '2027-01-18',
};

function createDailySchedule(...ranges: [string, string][]): Schedule {
  return {
    id: 'daily',
    name: 'Daily',
    intervals: ranges.map(([start, end]) => ({
      days: [...WEEKDAYS],
      start,
      end,
    })),
  };
}

function getStateOnHoliday(
  schedule: Schedule,
  timeOfDay: string,
  siteId = 'office',
) {
  return getScheduleState(schedule, [HOLIDAY], siteId, {
    date: '2027-01-18',
    weekdayIndex: 0,
    timeOfDay,
  });
}

describe('a schedule on a closed day', () => {
  const daytime = createDailySchedule(['08:00', '18:00']);
  const nightShift = createDailySchedule(['22:00', '06:00']);

  it('is inactive and names the closure', () => {
    expect(getStateOnHoliday(daytime, '09:00')).toEqual({
      isActive: false,
      closure: HOLIDAY,
    });
  });

  it('names no closure outside its hours', () => {
    expect(getStateOnHoliday(daytime, '19:00')).toEqual({
      isActive: false,
      closure: null,
    });
  });

  it('is active at another site', () => {
    expect(getStateOnHoliday(daytime, '09:00', 'warehouse').isActive).toBe(
      true,
    );
  });

  it('is active with isActiveOnClosedDays', () => {
    const schedule = {...daytime, isActiveOnClosedDays: true};

    expect(getStateOnHoliday(schedule, '09:00').isActive).toBe(true);
  });

  it('is active when its intervals together cover the week', () => {
    const schedule = createDailySchedule(
      ['06:00', '22:00'],
      ['22:00', '06:00'],
    );

    expect(getStateOnHoliday(schedule, '09:00').isActive).toBe(true);
  });

  it('is inactive when its week has a gap of one minute', () => {
    const schedule = createDailySchedule(['00:00', '23:59']);

    expect(getStateOnHoliday(schedule, '09:00').isActive).toBe(false);
  });

  it('ends an overnight interval at midnight', () => {
    expect(getStateOnHoliday(nightShift, '00:00').isActive).toBe(false);
  });

  it('resumes an overnight interval at the following midnight', () => {
    const localTime = {date: '2027-01-19', weekdayIndex: 1, timeOfDay: '00:00'};

    expect(
      getScheduleState(nightShift, [HOLIDAY], 'office', localTime).isActive,
    ).toBe(true);
  });
});
