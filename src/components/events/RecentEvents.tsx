import {useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {SiteEvent} from '../../api/events';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import {useLiveEventList} from '../../queries/eventLists';
import {useIsOnline} from '../../realtime/hooks';
import {useIsPermitted} from '../../session/sessionScope';
import {colors} from '../../theme';
import {
  AppText,
  ErrorBanner,
  Panel,
  RowGroup,
  Section,
  SkeletonRows,
  TextButton,
} from '../common';
import {getOmittedDetail} from './eventPresentation';
import {EventRow} from './EventRow';
import {useOpenEventsArea} from './useOpenEventsArea';

type Props = {
  /** Titles the screen that "See all" opens. Without it, "See all" opens the Events area. */
  title?: string;
  sourceId?: string;
  cardId?: string;
  eventCount?: number;
};

/** A live section with the newest events of a source, a card or the site. Absent without the permission. */
export function RecentEvents({title, sourceId, cardId, eventCount = 5}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openEventsArea = useOpenEventsArea();
  if (!useIsPermitted('events.view')) {
    return null;
  }
  return (
    <Section
      title={t('events.recent.title')}
      action={
        <TextButton
          label={t('common.seeAll')}
          onPress={() =>
            title === undefined
              ? openEventsArea({})
              : navigation.navigate('EventHistory', {title, sourceId, cardId})
          }
        />
      }
    >
      <RecentEventRows
        sourceId={sourceId}
        cardId={cardId}
        eventCount={eventCount}
      />
    </Section>
  );
}

function RecentEventRows({eventCount, ...filter}: Omit<Props, 'title'>) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRecentTime} = useFormatter();
  const isOnline = useIsOnline();
  const {list, error, olderPageError, refetch, loadOlder} = useLiveEventList(
    filter,
    {capacity: eventCount},
  );
  useServerTime();
  const openEvent = useCallback(
    ({id}: SiteEvent) => navigation.navigate('EventDetail', {eventId: id}),
    [navigation],
  );

  if (list?.events.length) {
    return (
      <RowGroup>
        {list.events.map(event => (
          <EventRow
            key={event.id}
            event={event}
            timeText={formatRecentTime(event.time)}
            omittedDetail={getOmittedDetail(filter)}
            onPress={openEvent}
          />
        ))}
      </RowGroup>
    );
  }
  const isComplete = list?.hasMore === false;
  if (isComplete || !isOnline) {
    return (
      <Panel>
        <AppText variant="secondary" color={colors.foregroundSecondary}>
          {t(isComplete ? 'events.recent.none' : 'events.recent.noneOffline')}
        </AppText>
      </Panel>
    );
  }
  return (error ?? olderPageError) ? (
    <ErrorBanner
      error={error ?? olderPageError}
      action={
        <TextButton
          label={t('common.tryAgain')}
          onPress={error ? refetch : loadOlder}
        />
      }
    />
  ) : (
    <SkeletonRows rowCount={3} />
  );
}
