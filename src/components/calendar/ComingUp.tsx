import {useTranslation} from 'react-i18next';
import {useOpenArea} from '../../navigation/useOpenArea';
import {useAccessPoints} from '../../queries/accessPoints';
import {useCalendarEntries} from '../../queries/calendar';
import {useSelectedSite} from '../../queries/sites';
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

/** The next calendar entries of the selected site, on Home. */
export function ComingUp() {
  const {t} = useTranslation();
  const openArea = useOpenArea();
  const {error} = useCalendarEntries();
  const {site} = useSelectedSite();
  const {data: accessPoints} = useAccessPoints();
  const siteAccessPointIds = accessPoints
    ?.filter(({siteId}) => siteId === site?.id)
    .map(({id}) => id);
  const entries = useUpcomingEntries()?.filter(
    entry =>
      !site ||
      (entry.kind === 'closed'
        ? entry.siteIds.includes(site.id)
        : entry.accessPointIds.some(
            id => siteAccessPointIds?.includes(id) ?? true,
          )),
  );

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
