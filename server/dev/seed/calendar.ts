import type {DateTime} from 'luxon';
import type {AppContext} from '../../src/api/context.js';
import {insertCalendarEntry} from '../../src/calendar/repository.js';
import type {NewCalendarEntry} from '../../src/calendar/schemas.js';

/** Every entry lies at least three days ahead, so that the demo starts on an ordinary day. */
export async function seedCalendar(
  {calendar}: AppContext,
  today: DateTime,
): Promise<void> {
  const earliestDay = today.plus({days: 3});
  const findDay = (weekday: number, weekCount = 0) =>
    earliestDay.plus({
      days: (weekday - earliestDay.weekday + 7) % 7,
      weeks: weekCount,
    });
  const getDate = (day: DateTime) => day.toFormat('yyyy-MM-dd');
  const getHours = (day: DateTime, startHour: number, endHour: number) => ({
    startsAt: day.set({hour: startHour}).toJSDate().toISOString(),
    endsAt: day.set({hour: endHour}).toJSDate().toISOString(),
  });
  const stocktakeDay = findDay(4, 3);

  const entries: NewCalendarEntry[] = [
    {
      name: 'Customer evening',
      kind: 'unlocked',
      accessPointIds: ['d1'],
      ...getHours(findDay(4), 18, 22),
    },
    {
      name: 'Public holiday',
      kind: 'closed',
      siteIds: ['office', 'warehouse'],
      firstDate: getDate(findDay(1)),
      lastDate: getDate(findDay(1)),
    },
    {
      name: 'Floor cleaning',
      kind: 'cardsOnly',
      accessPointIds: ['d3'],
      ...getHours(findDay(5, 1), 12, 14),
    },
    {
      name: 'Stocktake',
      kind: 'closed',
      siteIds: ['warehouse'],
      firstDate: getDate(stocktakeDay),
      lastDate: getDate(stocktakeDay.plus({days: 1})),
    },
  ];
  await calendar.runTransaction(async transaction => {
    for (const entry of entries) {
      await insertCalendarEntry(transaction, entry);
    }
  });
}
