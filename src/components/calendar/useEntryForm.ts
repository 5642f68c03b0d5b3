import {yupResolver} from '@hookform/resolvers/yup';
import {useMemo, useState} from 'react';
import type {CalendarEntry} from '../../api/calendar';
import {
  createEmptyValues,
  createEntryFormSchema,
  findEntryRangeProblem,
  getEntryFormValues,
  mergeEntryValues,
  type EntryFormValues,
} from '../../domain/calendarForm';
import {addDaysToDate} from '../../domain/localTime';
import {useFormatter} from '../../i18n/useFormatter';
import {useSaveEntry} from '../../queries/calendar';
import {useSession, useSessionScope} from '../../session/sessionScope';
import {useRevisionedForm, type FormModel} from '../editor';

type Options = {
  entry: CalendarEntry | undefined;
  /** The day of a new entry. Defaults to tomorrow, so that an unedited date closes nothing at once. */
  date: string | undefined;
  siteIds: string[];
  onCreated: (entryId: string) => void;
};

export type EntryForm = ReturnType<typeof useEntryForm>;

export function useEntryForm({entry, date, siteIds, onCreated}: Options) {
  const {timeZone} = useSession();
  const {getServerTime} = useSessionScope();
  const today = useFormatter().getLocalDate();
  const [emptyValues] = useState(() =>
    createEmptyValues(date ?? addDaysToDate(today, 1), siteIds),
  );
  const model = useMemo(
    (): FormModel<CalendarEntry, EntryFormValues> => ({
      kind: 'calendarEntry',
      resolver: yupResolver(createEntryFormSchema({timeZone, getServerTime})),
      getValues: record =>
        record
          ? getEntryFormValues(record, emptyValues, timeZone)
          : emptyValues,
      getName: ({name}) => name,
      mergeValues: mergeEntryValues,
    }),
    [timeZone, getServerTime, emptyValues],
  );
  const form = useRevisionedForm({
    model,
    record: entry,
    write: useSaveEntry(entry?.id),
    onCreated,
  });

  return {
    ...form,
    rangeProblem: findEntryRangeProblem(form.values, {timeZone, getServerTime}),
    isSubmitted: form.methods.formState.submitCount > 0,
    setField: form.methods.setValue,
  };
}
