import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {EntryEditor} from '../../components/calendar';
import {UnavailableState} from '../../components/common';
import {DetailScreen} from '../../components/layout';
import type {DetailScreenProps} from '../../navigation/routes';
import {useAccessPoints} from '../../queries/accessPoints';
import {useSites} from '../../queries/sites';
import {useCalendarEntries} from '../../queries/calendar';
import {PendingScreen} from './PendingScreen';

export function CalendarEntryScreen({
  route,
  navigation,
}: DetailScreenProps<'CalendarEntry'>) {
  const {t} = useTranslation();
  const {entryId, date} = route.params;
  const entries = useCalendarEntries();
  const sites = useSites();
  const points = useAccessPoints();
  const currentEntry = entries.data?.find(({id}) => id === entryId);
  // A deleted entry stays on the screen, under a notice.
  const [lastEntry, setLastEntry] = useState(currentEntry);
  if (currentEntry && currentEntry !== lastEntry) {
    setLastEntry(currentEntry);
  }
  const title = t(entryId ? 'calendar.entry' : 'calendar.newEntry');

  if (!entries.data || !sites.data || !points.data) {
    return <PendingScreen title={title} queries={[entries, sites, points]} />;
  }
  if (entryId && !lastEntry) {
    return (
      <DetailScreen title={title} isEditor>
        <UnavailableState reason="notFound" />
      </DetailScreen>
    );
  }
  return (
    <EntryEditor
      entry={lastEntry}
      date={date}
      sites={sites.data}
      points={points.data}
      isDeleted={entryId !== undefined && !currentEntry}
      onCreated={createdId => navigation.setParams({entryId: createdId})}
    />
  );
}
