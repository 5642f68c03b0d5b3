import {useTranslation} from 'react-i18next';
import type {EventType} from '../../api/events';
import {useSelectedSite} from '../../queries/sites';
import {Section, TextButton} from '../common';
import {ShortEventList} from '../events';
import {useOpenEventsArea} from '../events/useOpenEventsArea';

const EVENT_COUNT = 4;
const SWIPE_TYPES: EventType[] = ['AccessGranted', 'AccessDenied'];

/** The newest swipes at the selected site. */
export function LatestEntries() {
  const {t} = useTranslation();
  const openEventsArea = useOpenEventsArea();
  const {site} = useSelectedSite();
  return (
    <Section
      title={t('home.latestEntries')}
      action={
        <TextButton
          label={t('common.seeAll')}
          onPress={() => openEventsArea({types: SWIPE_TYPES})}
        />
      }
    >
      <ShortEventList
        key={site?.id}
        filter={{type: SWIPE_TYPES, siteId: site?.id}}
        eventCount={EVENT_COUNT}
      />
    </Section>
  );
}
