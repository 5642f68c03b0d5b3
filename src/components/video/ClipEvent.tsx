import {useTranslation} from 'react-i18next';
import type {SecurityEvent} from '../../api/events';
import {useOpenLinkedDetail} from '../../navigation/useOpenLinkedDetail';
import {useIsPermitted} from '../../session/sessionScope';
import {EventButton, EventSummary} from '../events';

/** The clip's event with its action buttons. */
export function ClipEvent({event}: {event: SecurityEvent}) {
  const {t} = useTranslation();
  const openDetail = useOpenLinkedDetail();
  const canGoToDoor =
    useIsPermitted('doors.view') && event.sourceType === 'door';
  return (
    <EventSummary
      event={event}
      onPress={() =>
        openDetail({name: 'EventDetail', params: {eventId: event.id}})
      }
      extraAction={
        canGoToDoor && (
          <EventButton
            isCompact
            variant="secondary"
            icon="door"
            label={t('video.goToDoor')}
            onPress={() =>
              openDetail({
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
