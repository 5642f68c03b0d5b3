import type supertest from 'supertest';
import type {
  CalendarEntry,
  ClosedEntry,
  NewCalendarEntry,
  TimedEntry,
} from '../../src/calendar/schemas.js';

/** A Monday. The demo site's time zone is then UTC. */
export const MONDAY = '2027-01-11';

export const getInstant = (timeOfDay: string, date = MONDAY) =>
  `${date}T${timeOfDay}:00.000Z`;

export function buildClosedEntry(
  fields: Partial<ClosedEntry> = {},
): ClosedEntry {
  return {
    id: 'closed',
    revision: 1,
    name: 'Snow day',
    kind: 'closed',
    siteIds: ['office'],
    firstDate: MONDAY,
    lastDate: MONDAY,
    ...fields,
  };
}

export function buildTimedEntry(
  kind: TimedEntry['kind'],
  [start, end]: [string, string],
  fields: Partial<TimedEntry> = {},
): TimedEntry {
  return {
    id: kind,
    revision: 1,
    name: kind === 'unlocked' ? 'Open house' : 'Floor cleaning',
    kind,
    accessPointIds: ['d1'],
    startsAt: getInstant(start),
    endsAt: getInstant(end),
    ...fields,
  };
}

export function postEntry(api: supertest.Agent, entry: NewCalendarEntry) {
  return api.post('/calendar-entries').send(entry);
}

export async function createEntry(
  api: supertest.Agent,
  entry: NewCalendarEntry,
): Promise<CalendarEntry> {
  return (await postEntry(api, entry).expect(201)).body;
}
