import {describe, expect, it} from 'vitest';
import {listDuePeriods} from '../../src/reports/schedules/timing.js';
import {
  getPeriod,
  type ReportFrequency,
} from '../../src/sharedRules/reportPeriods.js';

function listDueStarts(
  frequency: ReportFrequency,
  nextPeriodStart: string,
  time: string,
  timeZone = 'UTC',
) {
  return listDuePeriods(
    {frequency, nextPeriodStart},
    new Date(time),
    timeZone,
  ).map(({from}) => from);
}

describe('getPeriod', () => {
  it.each([
    ['daily', '2026-07-01', '2026-07-01', '2026-07-01'],
    ['weekly', '2027-01-03', '2026-12-28', '2027-01-03'],
    ['weekly', '2027-01-04', '2027-01-04', '2027-01-10'],
    ['monthly', '2028-02-29', '2028-02-01', '2028-02-29'],
    ['monthly', '2026-12-31', '2026-12-01', '2026-12-31'],
  ] as const)('returns the %s period of %s', (frequency, date, from, to) => {
    expect(getPeriod(frequency, date)).toEqual({from, to});
  });
});

describe('listDuePeriods', () => {
  it.each([
    ['2026-07-01T12:14:59Z', []],
    ['2026-07-01T12:15:00Z', ['2026-07-01']],
  ])('at %s follows the clock of a site in Auckland', (time, expected) => {
    expect(
      listDueStarts('daily', '2026-07-01', time, 'Pacific/Auckland'),
    ).toEqual(expected);
  });

  it('runs on a day whose clocks skip the run time', () => {
    expect(
      listDueStarts(
        'daily',
        '2026-09-05',
        '2026-09-06T01:15:00-03:00',
        'America/Santiago',
      ),
    ).toEqual(['2026-09-05']);
  });

  it('returns the missed periods, oldest first', () => {
    expect(listDueStarts('monthly', '2026-11-01', '2027-02-10')).toEqual([
      '2026-11-01',
      '2026-12-01',
      '2027-01-01',
    ]);
  });

  it('returns only the latest 31 after a longer downtime', () => {
    const starts = listDueStarts('daily', '2020-01-01', '2026-08-01T12:00:00Z');

    expect([starts[0], starts.at(-1)]).toEqual(['2026-07-01', '2026-07-31']);
  });
});
