import {getPresetRange} from '../../src/domain/dateRange';

describe('getPresetRange', () => {
  it.each([
    ['yesterday', '2028-02-29', '2028-02-29'],
    ['last7Days', '2028-02-24', '2028-03-01'],
    ['thisMonth', '2028-03-01', '2028-03-01'],
    ['lastMonth', '2028-02-01', '2028-02-29'],
    ['lastQuarter', '2027-10-01', '2027-12-31'],
    ['lastYear', '2027-01-01', '2027-12-31'],
  ] as const)('gives %s on 1 March of a leap year', (preset, from, to) => {
    expect(getPresetRange(preset, '2028-03-01')).toEqual({from, to});
  });
});
