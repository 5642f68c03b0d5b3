import {StackActions, useNavigation} from '@react-navigation/native';
import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import type {SiteEvent} from '../../api/events';
import type {EventFilter} from '../../domain/event';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import {useLiveEventList} from '../../queries/eventLists';
import {useConnectionStatus} from '../../realtime/hooks';
import {EmptyPanel, ErrorBanner, RowGroup, SkeletonRows} from '../common';
import {getOmittedDetail} from './eventPresentation';
import {EventRow} from './EventRow';

type Props = {
  filter: EventFilter;
  eventCount: number;
  /** Events of this date at the site show their time to the second. */
  exactTimeDate?: string;
};

/** The newest few events that match `filter`, live, as one group of rows. */
export function ShortEventList({filter, eventCount, exactTimeDate}: Props) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatRecentTime, getSiteDate} = useFormatter();
  const isOffline = useConnectionStatus() === 'offline';
  const {list, error, olderPageError, refetch, loadOlder} = useLiveEventList(
    filter,
    {capacity: eventCount},
  );
  useServerTime();
  const openEvent = useCallback(
    ({id}: SiteEvent) =>
      navigation.dispatch(StackActions.push('EventDetail', {eventId: id})),
    [navigation],
  );

  if (list?.events.length) {
    return (
      <RowGroup>
        {list.events.map(event => (
          <EventRow
            key={event.id}
            event={event}
            timeText={
              getSiteDate(event.time) === exactTimeDate
                ? undefined
                : formatRecentTime(event.time)
            }
            omittedDetail={getOmittedDetail(filter)}
            onPress={openEvent}
          />
        ))}
      </RowGroup>
    );
  }
  const isComplete = list?.hasMore === false;
  if (isComplete || isOffline) {
    return (
      <EmptyPanel
        message={t(
          isComplete ? 'events.recent.none' : 'events.recent.noneOffline',
        )}
      />
    );
  }
  return (error ?? olderPageError) ? (
    <ErrorBanner
      error={error ?? olderPageError}
      onRetry={error ? refetch : loadOlder}
    />
  ) : (
    <SkeletonRows rowCount={3} />
  );
}
