import {
  OTHER_SITE_ID,
  OWN_SITE_ID,
  type CaseContext,
  type RouteCase,
} from './support.js';

const DATE = `${new Date().getFullYear() + 1}-06-01`;
const OTHER_ENTRY = {
  name: 'Closed',
  kind: 'closed',
  siteIds: [OTHER_SITE_ID],
  firstDate: DATE,
  lastDate: DATE,
};
const PUBLIC_HOLIDAYS = {exemption: 'Lists the holidays of countries'};

async function createOtherEntry({admin}: CaseContext) {
  return (await admin.post('/calendar-entries').send(OTHER_ENTRY).expect(201))
    .body;
}

function refusesPost(path: string, body: object): RouteCase {
  return {refuses: () => api => api.post(path).send(body)};
}

export const CALENDAR_CASES: Record<string, RouteCase> = {
  listCalendarEntries: {
    async filters(context) {
      await createOtherEntry(context);
      return api => api.get('/calendar-entries');
    },
  },
  createCalendarEntry: refusesPost('/calendar-entries', OTHER_ENTRY),
  createCalendarEntries: refusesPost('/calendar-entry-batches', {
    entries: [OTHER_ENTRY],
  }),
  previewCalendarEntry: refusesPost('/calendar-previews', {entry: OTHER_ENTRY}),
  updateCalendarEntry: {
    async refuses(context) {
      const entry = await createOtherEntry(context);
      return api =>
        api
          .put(`/calendar-entries/${entry.id}`)
          .send({...entry, siteIds: [OWN_SITE_ID]});
    },
  },
  deleteCalendarEntry: {
    async refuses(context) {
      const {id} = await createOtherEntry(context);
      return api => api.delete(`/calendar-entries/${id}`);
    },
  },
  listHolidayCountries: PUBLIC_HOLIDAYS,
  listPublicHolidays: PUBLIC_HOLIDAYS,
};
