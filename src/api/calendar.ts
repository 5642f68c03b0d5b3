import type {ApiClient} from './client';
import type {Page, QueryOf, ResultOf, Schemas} from './types';
import type {WriteClient} from './writeClient';

export type CalendarEntry = Schemas['CalendarEntry'];
export type NewCalendarEntry = Schemas['NewCalendarEntry'];
export type CalendarPreview = Schemas['CalendarPreview'];
export type PublicHoliday = Schemas['PublicHoliday'];

export async function listCalendarEntries(api: ApiClient) {
  const {data} =
    await api.get<ResultOf<'listCalendarEntries'>>('/calendar-entries');
  return data.items;
}

export async function createCalendarEntry(
  api: WriteClient,
  entry: NewCalendarEntry,
) {
  const {data} = await api.post<CalendarEntry>('/calendar-entries', entry);
  return data;
}

export async function createCalendarEntries(
  api: WriteClient,
  entries: NewCalendarEntry[],
) {
  const {data} = await api.post<Page<CalendarEntry>>(
    '/calendar-entry-batches',
    {entries},
  );
  return data;
}

export async function updateCalendarEntry(
  api: WriteClient,
  entryId: string,
  update: Schemas['CalendarEntryUpdate'],
) {
  const {data} = await api.put<CalendarEntry>(
    `/calendar-entries/${entryId}`,
    update,
  );
  return data;
}

export async function deleteCalendarEntry(api: WriteClient, entryId: string) {
  await api.delete(`/calendar-entries/${entryId}`);
}

export async function previewCalendarEntry(
  api: ApiClient,
  request: Schemas['CalendarPreviewRequest'],
) {
  const {data} = await api.post<CalendarPreview>('/calendar-previews', request);
  return data;
}

export async function listHolidayCountries(
  api: ApiClient,
  params: QueryOf<'listHolidayCountries'>,
) {
  const {data} = await api.get<ResultOf<'listHolidayCountries'>>(
    '/holiday-countries',
    {params},
  );
  return data.items;
}

export async function listPublicHolidays(
  api: ApiClient,
  params: QueryOf<'listPublicHolidays'>,
) {
  const {data} = await api.get<ResultOf<'listPublicHolidays'>>(
    '/public-holidays',
    {params},
  );
  return data.items;
}
