import {setImmediate} from 'node:timers/promises';
import {DateTime} from 'luxon';
import {DAY_MS} from '../common/durations.js';
import {createNotFoundProblem} from '../common/problem.js';
import type {
  HolidayCountry,
  HolidayQuery,
  PublicHoliday,
} from './holidaySchemas.js';
import {MAX_NAME_LENGTH} from './schemas.js';

/** Imported on first use, because its data adds about 25 MB to a process. */
async function loadHolidays() {
  return (await import('date-holidays')).default;
}

function listByName(
  namesByCode: Record<string, string> | undefined,
  language: string,
) {
  const collator = new Intl.Collator(language);
  return Object.entries(namesByCode ?? {})
    .map(([code, name]) => ({code, name}))
    .sort((first, second) => collator.compare(first.name, second.name));
}

export async function listHolidayCountries(
  timeZone: string,
  language: string,
): Promise<HolidayCountry[]> {
  const Holidays = await loadHolidays();
  const catalog = new Holidays();
  // The library names most countries only in their own language and in English.
  const displayNames = new Intl.DisplayNames(language, {type: 'region'});
  const namesByCode = Object.fromEntries(
    Object.entries(catalog.getCountries(language)).map(([code, name]) => [
      code,
      displayNames.of(code) ?? name,
    ]),
  );
  const countries: HolidayCountry[] = [];
  for (const country of listByName(namesByCode, language)) {
    countries.push({
      ...country,
      isLocal: new Holidays(country.code).getTimezones().includes(timeZone),
      regions: listByName(catalog.getStates(country.code, language), language),
    });
    // All countries together take about 200 ms, for which no door command may wait.
    await setImmediate();
  }
  return countries;
}

/** Omits half-day holidays, since a closed entry covers whole days. */
export async function listPublicHolidays({
  country,
  region,
  year,
  language,
}: HolidayQuery): Promise<PublicHoliday[]> {
  const Holidays = await loadHolidays();
  const catalog = new Holidays();
  if (!Object.hasOwn(catalog.getCountries(), country)) {
    throw createNotFoundProblem('country', country);
  }
  if (region && !Object.hasOwn(catalog.getStates(country) ?? {}, region)) {
    throw createNotFoundProblem('region', region);
  }
  const holidays = new Holidays(
    {country, state: region},
    {languages: [language, 'en'], types: ['public', 'bank']},
  );
  const holidaysByRange = new Map<string, PublicHoliday>();
  for (const {date, name, start, end} of holidays.getHolidays(year)) {
    // `date` is local, and also right for a holiday that starts at the previous sunset.
    const firstDate = date.slice(0, 10);
    const dayCount = Math.round((end.getTime() - start.getTime()) / DAY_MS);
    if (dayCount > 0 && date.startsWith('00:00', 11)) {
      const lastDate = DateTime.fromISO(firstDate, {
        zone: 'utc',
        locale: 'en-US',
      })
        .plus({days: dayCount - 1})
        .toFormat('yyyy-MM-dd');
      holidaysByRange.set(`${firstDate}/${lastDate}`, {
        name: name.slice(0, MAX_NAME_LENGTH),
        firstDate,
        lastDate,
      });
    }
  }
  return [...holidaysByRange.values()];
}
