import type {CalendarEntry, CalendarPreview} from '../../src/api/calendar';
import type {Schemas} from '../../src/api/types';
import {buildPage} from './builders';
import {createFakeServer, type FakeServer} from './fakeServer';
import {serveInstallation} from './levelFixtures';
import {renderSignedInApp} from './renderApp';
import {openArea} from './steps';

export const HOLIDAY: Schemas['ClosedEntry'] = {
  id: 'holiday',
  revision: 1,
  name: 'Public holiday',
  kind: 'closed',
  siteIds: ['office', 'warehouse'],
  firstDate: '2027-01-18',
  lastDate: '2027-01-18',
};

export const EVENING: Schemas['TimedEntry'] = {
  id: 'evening',
  revision: 1,
  name: 'Customer evening',
  kind: 'unlocked',
  accessPointIds: ['d1'],
  startsAt: '2027-01-14T18:00:00.000Z',
  endsAt: '2027-01-14T22:00:00.000Z',
};

const PREVIEW: CalendarPreview = {
  accessPointIds: ['d1', 'd3'],
  refusedCards: {cardCount: 241, levelNames: ['All staff']},
  workingCards: {cardCount: 25, levelNames: ['Security']},
  overlaps: [{entryId: EVENING.id, precedence: 'higher'}],
};

export function serveEntries(
  server: FakeServer,
  entries: CalendarEntry[],
): void {
  server.respond('GET /calendar-entries', buildPage(entries));
}

export async function renderAppWithCalendar(
  session?: Partial<Schemas['Session']>,
) {
  const server = createFakeServer();
  serveInstallation(server);
  serveEntries(server, [HOLIDAY, EVENING]);
  server.respond(
    'GET /sites',
    buildPage([
      {id: 'office', name: 'Head office'},
      {id: 'warehouse', name: 'Warehouse'},
    ]),
  );
  server.respond('POST /calendar-previews', PREVIEW);
  server.respond('POST /calendar-entries', ({body}) =>
    Object.assign({id: 'new-entry', revision: 1}, body),
  );
  return renderSignedInApp({server, session});
}

export async function openCalendar(session?: Partial<Schemas['Session']>) {
  const app = await renderAppWithCalendar(session);
  await openArea('Calendar');
  return app;
}
