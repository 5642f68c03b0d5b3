import {describe, expect, it} from 'vitest';
import {
  listHolidayCountries,
  listPublicHolidays,
} from '../../src/calendar/holidays.js';

const YEAR = {year: 2027, language: 'en'} as const;

describe('public holidays', () => {
  it("include a region's own and omit observances", async () => {
    const holidays = await listPublicHolidays({
      ...YEAR,
      country: 'GB',
      region: 'SCT',
    });

    const dates = holidays.map(({firstDate}) => firstDate);
    expect(dates).toContain('2027-08-02');
    expect(dates).not.toContain('2027-06-20');
  });

  it('span several days where the holiday does', async () => {
    expect(await listPublicHolidays({...YEAR, country: 'AE'})).toContainEqual(
      expect.objectContaining({
        firstDate: '2027-03-09',
        lastDate: '2027-03-11',
      }),
    );
  });

  it('omit a half day', async () => {
    const holidays = await listPublicHolidays({...YEAR, country: 'IS'});

    expect(holidays.map(({firstDate}) => firstDate)).not.toContain(
      '2027-12-24',
    );
  });

  it.each([{country: 'ZZ'}, {country: 'GB', region: 'ZZ'}])(
    'are refused for %o',
    async location => {
      await expect(
        listPublicHolidays({...YEAR, ...location}),
      ).rejects.toMatchObject({code: 'NOT_FOUND'});
    },
  );

  it("mark the time zone's country, named in the language", async () => {
    const countries = await listHolidayCountries('Europe/London', 'fr');

    expect(countries.filter(({isLocal}) => isLocal)).toMatchObject([
      {code: 'GB', name: 'Royaume-Uni'},
    ]);
  });
});
