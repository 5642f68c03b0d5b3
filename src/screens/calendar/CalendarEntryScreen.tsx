import {useTranslation} from 'react-i18next';
import {EntryEditor} from '../../components/calendar';
import {PendingScreen, useListedRecord} from '../../components/editor';
import type {DetailScreenProps} from '../../navigation/routes';
import {useAccessPoints} from '../../queries/accessPoints';
import {useSites} from '../../queries/sites';
import {useCalendarEntries} from '../../queries/calendar';

export function CalendarEntryScreen({
  route,
  navigation,
}: DetailScreenProps<'CalendarEntry'>) {
  const {t} = useTranslation();
  const {entryId, date} = route.params;
  const entries = useCalendarEntries();
  const sites = useSites();
  const points = useAccessPoints();
  const {record, isDeleted} = useListedRecord(entries.data, entryId);
  const title = t(entryId ? 'calendar.entry' : 'calendar.newEntry');

  if (!entries.data || !sites.data || !points.data || (entryId && !record)) {
    return <PendingScreen title={title} queries={[entries, sites, points]} />;
  }
  return (
    <EntryEditor
      entry={record}
      date={date}
      sites={sites.data}
      points={points.data}
      isDeleted={isDeleted}
      onCreated={createdId => navigation.setParams({entryId: createdId})}
    />
  );
}
