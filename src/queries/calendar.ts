import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {hasErrorCode} from '../api/apiError';
import {
  createCalendarEntries,
  createCalendarEntry,
  deleteCalendarEntry,
  listCalendarEntries,
  listHolidayCountries,
  listPublicHolidays,
  previewCalendarEntry,
  updateCalendarEntry,
  type CalendarEntry,
  type NewCalendarEntry,
} from '../api/calendar';
import type {Page} from '../api/types';
import {CALENDAR_PERMISSIONS, sortEntries} from '../domain/calendar';
import {convertToEntry, type EntryFormValues} from '../domain/calendarForm';
import {isPermitted} from '../domain/capabilities';
import {useLanguage} from '../i18n/useLanguage';
import {PERSISTED_QUERY_OPTIONS} from '../session/offlineCache';
import {useApi, useSession} from '../session/sessionScope';
import {INSTALLATION_QUERY_KEY} from './accessPoints';
import {reloadQueries} from './queryClient';
import {useListCache} from './useListCache';
import {useWrite, type FormSubmission} from './useWrite';

/** Covers the entries and the previews. */
export const CALENDAR_QUERY_KEY = ['calendar'];
const ENTRIES_QUERY_KEY = [...CALENDAR_QUERY_KEY, 'entries'];

export function useCanViewCalendar(): boolean {
  const session = useSession();
  return CALENDAR_PERMISSIONS.some(permission =>
    isPermitted(session, permission),
  );
}

/** In the order of their starts. */
export function useCalendarEntries() {
  const api = useApi();
  const {timeZone} = useSession();
  return useQuery({
    ...PERSISTED_QUERY_OPTIONS,
    queryKey: ENTRIES_QUERY_KEY,
    queryFn: async () => sortEntries(await listCalendarEntries(api), timeZone),
    enabled: useCanViewCalendar(),
  });
}

/** The name changes no effect, so typing it sends no request. */
export function useEntryPreview(
  entry: NewCalendarEntry,
  entryId: string | undefined,
  {isEnabled}: {isEnabled: boolean},
) {
  const api = useApi();
  const request = {entry: {...entry, name: entry.kind}, entryId};
  return useQuery({
    queryKey: [...CALENDAR_QUERY_KEY, 'preview', request],
    queryFn: () => previewCalendarEntry(api, request),
    enabled: isEnabled,
    gcTime: 0,
  });
}

export function useHolidayCountries() {
  const api = useApi();
  const language = useLanguage();
  return useQuery({
    queryKey: ['holidayCountries', language],
    queryFn: () => listHolidayCountries(api, {language}),
    // A change of language would otherwise unmount the picker, and clear its selection.
    placeholderData: keepPreviousData,
  });
}

export function usePublicHolidays(
  country: string | undefined,
  region: string | undefined,
  year: number,
) {
  const api = useApi();
  const language = useLanguage();
  return useQuery({
    queryKey: ['publicHolidays', country, region, year, language],
    queryFn: country
      ? () => listPublicHolidays(api, {country, region, year, language})
      : skipToken,
  });
}

function useEntryCache() {
  const queryClient = useQueryClient();
  const {timeZone} = useSession();
  const {applyWrite, reloadIfOutdated} = useListCache<CalendarEntry>(
    ENTRIES_QUERY_KEY,
    entries => sortEntries(entries, timeZone),
  );
  return {
    applyWrite,
    async onError(error: Error) {
      await reloadIfOutdated(error);
      if (hasErrorCode(error, 'UNKNOWN_CALENDAR_TARGET')) {
        await reloadQueries(queryClient, {queryKey: INSTALLATION_QUERY_KEY});
      }
    },
  };
}

export function useSaveEntry(entryId = 'new') {
  const {applyWrite, onError} = useEntryCache();
  const {timeZone} = useSession();
  return useWrite<
    CalendarEntry,
    FormSubmission<CalendarEntry, EntryFormValues>
  >({
    name: `calendarEntry:${entryId}`,
    send(api, {base, values}) {
      const entry = convertToEntry(values, timeZone);
      return base
        ? updateCalendarEntry(api, base.id, {...entry, revision: base.revision})
        : createCalendarEntry(api, entry);
    },
    onSuccess: entry => applyWrite([entry]),
    onError,
  });
}

export function useDeleteEntry(entryId: string) {
  const {applyWrite, onError} = useEntryCache();
  return useWrite<void>({
    name: `calendarEntryDeletion:${entryId}`,
    send: api => deleteCalendarEntry(api, entryId),
    onSuccess: () => applyWrite([], entryId),
    onError,
  });
}

export function useAddEntries() {
  const {applyWrite, onError} = useEntryCache();
  return useWrite<Page<CalendarEntry>, NewCalendarEntry[]>({
    name: 'calendarEntries',
    send: createCalendarEntries,
    onSuccess: ({items}) => applyWrite(items),
    onError,
  });
}
