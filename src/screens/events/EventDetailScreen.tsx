import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import {MuteEventButton} from '../../components/alarms';
import {
  QueryPlaceholder,
  Skeleton,
  SkeletonBlock,
} from '../../components/common';
import {EventDetail} from '../../components/events';
import {DetailScreen, ScrollContent} from '../../components/layout';
import {RollCallButton} from '../../components/rollCall';
import {isEvacuationAlarm} from '../../domain/event';
import type {DetailScreenProps} from '../../navigation/routes';
import {useEvent} from '../../queries/events';

export function EventDetailScreen({route}: DetailScreenProps<'EventDetail'>) {
  const {t} = useTranslation();
  const eventQuery = useEvent(route.params.eventId);
  // A cached copy is shown offline, but not after the server has refused the event.
  const event = hasErrorCode(eventQuery.error, 'NOT_PERMITTED', 'NOT_FOUND')
    ? undefined
    : eventQuery.data;

  return (
    <DetailScreen title={event?.message ?? t('events.detail.title')}>
      <ScrollContent onRefresh={eventQuery.refetch}>
        {event ? (
          <EventDetail
            key={event.id}
            event={event}
            actions={
              <>
                {isEvacuationAlarm(event) && (
                  <RollCallButton siteId={event.siteId} />
                )}
                <MuteEventButton event={event} />
              </>
            }
          />
        ) : (
          <QueryPlaceholder
            query={eventQuery}
            skeleton={
              <Skeleton>
                <SkeletonBlock height={232} />
                <SkeletonBlock height={124} />
              </Skeleton>
            }
          />
        )}
      </ScrollContent>
    </DetailScreen>
  );
}
