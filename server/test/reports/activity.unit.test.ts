import {describe, expect, it} from 'vitest';
import {listAxisValues} from '../../src/reports/activity/chart.js';
import {formatWorkingRanges} from '../../src/reports/activity/workingHours.js';
import type {Schedule} from '../../src/schedules/schedule.js';

describe('listAxisValues', () => {
  it.each([
    [0, [0, 1]],
    [3, [0, 1, 2, 3]],
    [130, [0, 50, 100, 150]],
    [22_000, [0, 10_000, 20_000, 30_000]],
  ])('covers %d with round values', (maxValue, expected) => {
    expect(listAxisValues(maxValue)).toEqual(expected);
  });
});

describe('formatWorkingRanges', () => {
  it('includes a night shift that began before the period', () => {
    const schedule: Schedule = {
      id: 'night',
      name: 'Night',
      intervals: [{days: ['sun'], start: '22:00', end: '06:00'}],
    };

    expect(
      formatWorkingRanges(schedule, {from: '2026-07-06', to: '2026-07-06'}),
    ).toBe('{[2026-07-05 22:00,2026-07-06 06:00)}');
  });
});
