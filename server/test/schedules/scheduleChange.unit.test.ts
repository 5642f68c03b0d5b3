import {describe, expect, it} from 'vitest';
import {WEEKDAYS, type ScheduleInterval} from '../../src/schedules/schedule.js';
import {findScheduleChange} from '../../src/schedules/scheduleChange.js';

const MONDAY_NOON = new Date('2026-01-05T12:00:00+01:00');

describe('findScheduleChange', () => {
  it.each<[string, ScheduleInterval[], string | null]>([
    [
      'one interval',
      [{days: ['mon'], start: '08:00', end: '18:00'}],
      '2026-01-05T18:00',
    ],
    [
      'adjoining intervals',
      [
        {days: ['mon'], start: '08:00', end: '18:00'},
        {days: ['mon'], start: '18:00', end: '02:00'},
      ],
      '2026-01-06T02:00',
    ],
    [
      'whole weekdays',
      [{days: WEEKDAYS.slice(0, 5), start: '00:00', end: '24:00'}],
      '2026-01-10T00:00',
    ],
    [
      'the whole week',
      [{days: [...WEEKDAYS], start: '00:00', end: '24:00'}],
      null,
    ],
  ])('finds the end of %s', (_name, intervals, expectedEnd) => {
    const schedule = {id: 'schedule', name: 'Schedule', intervals};

    const end = findScheduleChange(schedule, MONDAY_NOON, 'Europe/Paris');

    expect(end).toEqual(expectedEnd && new Date(`${expectedEnd}+01:00`));
  });
});
