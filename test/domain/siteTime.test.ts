import {
  addDaysToDate,
  convertFromSiteClock,
  convertToSiteClock,
} from '../../src/domain/siteTime';

describe.each([
  ['Europe/London', '2027-03-28T00:59:59.000Z', '2027-03-28', '00:59:59'],
  ['Europe/London', '2027-03-28T01:00:00.000Z', '2027-03-28', '02:00:00'],
  ['America/New_York', '2027-01-11T03:30:00.000Z', '2027-01-10', '22:30:00'],
  ['America/New_York', '2027-03-14T07:30:00.000Z', '2027-03-14', '03:30:00'],
  ['Asia/Kathmandu', '2027-01-10T18:15:00.000Z', '2027-01-11', '00:00:00'],
])('in %s at %s', (timeZone, instant, date, time) => {
  it('converts to the site clock', () => {
    expect(convertToSiteClock(instant, timeZone)).toEqual({date, time});
  });

  it('converts from the site clock', () => {
    expect(convertFromSiteClock({date, time}, timeZone).toISOString()).toBe(
      instant,
    );
  });
});

describe('addDaysToDate', () => {
  it('counts a leap day', () => {
    expect(addDaysToDate('2028-03-01', -1)).toBe('2028-02-29');
  });
});
