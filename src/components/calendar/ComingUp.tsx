import {useTranslation} from 'react-i18next';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useCalendarEntries} from '../../queries/calendar';
import {
  EmptyPanel,
  RowGroup,
  Section,
  SkeletonRows,
  TextButton,
} from '../common';
import {CalendarEntryRow} from './CalendarEntryRow';
import {useUpcomingEntries} from './useUpcomingEntries';

const MAX_ROW_COUNT = 2;

/** The next calendar entries, on Home. */
export function ComingUp() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const {error} = useCalendarEntries();
  const entries = useUpcomingEntries();

  function renderContent() {
    if (!entries) {
      return error ? (
        <EmptyPanel message={t('calendar.unavailable')} />
      ) : (
        <SkeletonRows rowCount={1} />
      );
    }
    return entries.length === 0 ? (
      <EmptyPanel message={t('calendar.empty.readOnly')} />
    ) : (
      <RowGroup>
        {entries.slice(0, MAX_ROW_COUNT).map(entry => (
          <CalendarEntryRow key={entry.id} entry={entry} />
        ))}
      </RowGroup>
    );
  }

  return (
    <Section
      title={t('calendar.comingUp')}
      action={
        <TextButton
          label={t('areas.Calendar')}
          onPress={() => openArea('Calendar')}
        />
      }
    >
      {renderContent()}
    </Section>
  );
}
