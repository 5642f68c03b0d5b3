import type {Schedule} from '../../src/api/accessPoints';
import type {Schemas} from '../../src/api/types';
import {
  addMonths,
  listMonthWeeks,
} from '../../src/components/calendar/monthModel';
import {describeNextChange} from '../../src/components/schedules/planText';
import {listDaySegments} from '../../src/components/schedules/weekModel';
import {isExemptFromClosures} from '../../src/generated/weeklySchedule';
import {createI18n} from '../../src/i18n/createI18n';
import {createFormatter, getDateLocale} from '../../src/i18n/formatter';
import {ALWAYS, OFFICE_HOURS} from '../support/levelBuilders';

describe('month grid', () => {
  it('starts its weeks on the first weekday of the locale', () => {
    const firstDates = [1, 0].map(firstWeekday =>
      listMonthWeeks('2027-01', firstWeekday).map(([date]) => date),
    );

    expect(firstDates).toEqual([
      ['2026-12-28', '2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25'],
      [
        '2026-12-27',
        '2027-01-03',
        '2027-01-10',
        '2027-01-17',
        '2027-01-24',
        '2027-01-31',
      ],
    ]);
  });

  it('moves across the end of a year', () => {
    expect(addMonths('2027-01', -1)).toBe('2026-12');
  });
});

describe('week picture', () => {
  it("continues Sunday's night on Monday", () => {
    const schedule: Schedule = {
      id: 'night',
      name: 'Night',
      intervals: [{days: ['sun'], start: '22:00', end: '06:00'}],
    };

    expect([
      listDaySegments(schedule, 6),
      listDaySegments(schedule, 0),
    ]).toEqual([[{start: 1320, end: 1440}], [{start: 0, end: 360}]]);
  });

  it('exempts round-the-clock and marked schedules from closed days', () => {
    const schedules = [
      ALWAYS,
      OFFICE_HOURS,
      {...OFFICE_HOURS, isActiveOnClosedDays: true},
    ];

    expect(schedules.map(isExemptFromClosures)).toEqual([true, false, true]);
  });
});

describe('next change, on a Saturday', () => {
  const {t} = createI18n('en');
  const formatter = createFormatter({
    t,
    dateLocale: getDateLocale('en', []),
    timeZone: 'Europe/London',
    getServerTime: () => Date.parse('2027-01-16T12:00:00Z'),
  });
  const UNLOCK: Schemas['PlannedChange'] = {
    time: '2027-01-19T08:00:00Z',
    mode: 'open',
    cause: {kind: 'schedule', name: 'Office hours'},
    closure: null,
  };
  const closure = {
    name: 'Public holiday',
    firstDate: '2027-01-18',
    lastDate: '2027-01-18',
  };

  it.each<[string, Schemas['PlannedMode'], Partial<Schemas['PlannedChange']>]>([
    ['Unlocks Tuesday 08:00; closed Monday', 'controlled', {closure}],
    ['Unlocks Sat 23 Jan 08:00', 'controlled', {time: '2027-01-23T08:00:00Z'}],
    [
      'Locks today 18:00',
      'open',
      {time: '2027-01-16T18:00:00Z', mode: 'controlled'},
    ],
    [
      'Unlocks with the first card before today 18:00',
      'awaitingCard',
      {time: '2027-01-16T18:00:00Z', mode: 'controlled'},
    ],
  ])('reads "%s"', (expectedText, mode, fields) => {
    const plan = {mode, cause: null, nextChange: {...UNLOCK, ...fields}};

    expect(describeNextChange(t, formatter, 'door', plan)).toBe(expectedText);
  });
});
