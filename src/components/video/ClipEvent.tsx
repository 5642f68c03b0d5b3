import {useTranslation} from 'react-i18next';
import type {SiteEvent} from '../../api/events';
import {useIsPermitted} from '../../session/sessionScope';
import {EventButton, EventSummary} from '../events';
import {useLeavePlayer} from './useLeavePlayer';

/** The event that a clip shows, with the actions that follow from watching it. */
export function ClipEvent({event}: {event: SiteEvent}) {
  const {t} = useTranslation();
  const leavePlayer = useLeavePlayer();
  const canGoToDoor =
    useIsPermitted('doors.view') && event.sourceType === 'door';
  return (
    <EventSummary
      event={event}
      onPress={() =>
        leavePlayer({name: 'EventDetail', params: {eventId: event.id}})
      }
      extraAction={
        canGoToDoor && (
          <EventButton
            isCompact
            variant="secondary"
            icon="door"
            label={t('video.goToDoor')}
            onPress={() =>
              leavePlayer({
                name: 'DoorDetail',
                params: {doorId: event.sourceId},
              })
            }
          />
        )
      }
    />
  );
}
