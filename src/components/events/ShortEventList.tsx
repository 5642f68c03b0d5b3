import {useTranslation} from 'react-i18next';
import type {EventFilter} from '../../domain/event';
import {useIsOnScreen} from '../../hooks/useIsOnScreen';
import {useServerTime} from '../../hooks/useServerTime';
import {useFormatter} from '../../i18n/useFormatter';
import {useLiveEventList} from '../../queries/eventLists';
import {useConnectionStatus} from '../../session/connectionHooks';
import {EmptyPanel, ErrorBanner, RowGroup, SkeletonRows} from '../common';
import {ArrivalAnimation} from './ArrivalAnimation';
import {getOmittedDetail} from './eventPresentation';
import {EventRow} from './EventRow';
import {useOpenEvent} from './useOpenEvent';

type Props = {filter: EventFilter; eventCount: number};

/** The newest few events that match `filter`, live, as one group of rows. */
export function ShortEventList({filter, eventCount}: Props) {
  const {t} = useTranslation();
  const openEvent = useOpenEvent();
  const {formatRecentTime} = useFormatter();
  const isOffline = useConnectionStatus() === 'offline';
  const {list, error, olderPageError, refetch, loadOlder} = useLiveEventList(
    filter,
    {capacity: eventCount, isOffScreen: !useIsOnScreen()},
  );
  useServerTime();

  if (list?.events.length) {
    return (
      <RowGroup>
        {list.events.map(event => (
          <ArrivalAnimation key={event.id} event={event}>
            <EventRow
              event={event}
              timeText={formatRecentTime(event.time)}
              omittedDetail={getOmittedDetail(filter)}
              onPress={openEvent}
            />
          </ArrivalAnimation>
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
