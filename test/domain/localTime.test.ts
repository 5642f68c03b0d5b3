import {
  addDaysToDate,
  convertFromLocalDateTime,
  convertToLocalDateTime,
  OLDER_ZONE_BY_TIME_ZONE,
} from '../../src/domain/localTime';

describe.each([
  ['Europe/London', '2027-03-28T00:59:59.000Z', '2027-03-28', '00:59:59'],
  ['Europe/London', '2027-03-28T01:00:00.000Z', '2027-03-28', '02:00:00'],
  ['America/New_York', '2027-01-11T03:30:00.000Z', '2027-01-10', '22:30:00'],
  ['America/New_York', '2027-03-14T07:30:00.000Z', '2027-03-14', '03:30:00'],
  ['Asia/Kathmandu', '2027-01-10T18:15:00.000Z', '2027-01-11', '00:00:00'],
])('in %s at %s', (timeZone, instant, date, time) => {
  it('converts to the site clock', () => {
    expect(convertToLocalDateTime(instant, timeZone)).toEqual({date, time});
  });

  it('converts from the site clock', () => {
    expect(convertFromLocalDateTime({date, time}, timeZone).toISOString()).toBe(
      instant,
    );
  });
});

describe('addDaysToDate', () => {
  it('counts a leap day', () => {
    expect(addDaysToDate('2028-03-01', -1)).toBe('2028-02-29');
  });
});

describe('a time zone that the device lacks', () => {
  const WINTER = '2027-01-11T12:00:00Z';
  const SUMMER = '2027-07-11T12:00:00Z';

  afterEach(() => jest.restoreAllMocks());

  it('is replaced by its older name', () => {
    jest.spyOn(Intl, 'DateTimeFormat').mockImplementationOnce(() => {
      throw new RangeError('Invalid timezone name!');
    });

    expect(convertToLocalDateTime(SUMMER, 'Europe/Kyiv').time).toBe('15:00:00');
  });

  it("is replaced by the device's zone when it has no older name", () => {
    const deviceTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

    expect(convertToLocalDateTime(SUMMER, 'Europe/Unknown')).toEqual(
      convertToLocalDateTime(SUMMER, deviceTimeZone),
    );
  });

  it.each(Object.entries(OLDER_ZONE_BY_TIME_ZONE))(
    '%s shows the same times as %s',
    (timeZone, olderZone) => {
      for (const instant of [WINTER, SUMMER]) {
        expect(convertToLocalDateTime(instant, olderZone)).toEqual(
          convertToLocalDateTime(instant, timeZone),
        );
      }
    },
  );
});
